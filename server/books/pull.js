import { PULL_PAGE } from "../../src/Rules/limits.js";
import { writePage } from "../../src/Protocol/pullPage.js";
import { scopeOf } from "../../src/Rules/business/roles.js";
import { documentFor, rowFor, seesEverything } from "../../src/Rules/records/visibility.js";

const FETCH = 250;

export const CURSOR = /^(\w*)\.(\w+)\.(\d{1,15})\.(\d{1,15})$/;

/** A cursor from another epoch or scope says nothing about these records: start again. */
const positionsOf = (cursor, epoch, scope) => {
    const [, fromEpoch, fromScope, rows, documents] = CURSOR.exec(cursor ?? "") ?? [];
    const usable = fromEpoch === epoch && fromScope === scope;
    return usable ? [Number(rows), Number(documents)] : [0, 0];
};

/**
 * One page of what a member's device lacks, as JSON text. Editable rows come before history, so that
 * a new device can sell while the rest loads. An owner's records are passed on without being parsed.
 */
export const pull = async (vault, member, cursor, limit = PULL_PAGE.most) => {
    const { db } = vault;
    const { businessId, userId, role, locationIds } = member;
    const keys = await vault.keysFor(businessId);
    const epoch = await vault.epoch();
    const scope = keys.hash(scopeOf(member)).slice(0, 12);
    const { version } = await db
        .selectFrom("businesses")
        .select("version")
        .where("id", "=", businessId)
        .executeTakeFirstOrThrow();

    const records = Math.min(Number(limit), PULL_PAGE.most);
    const room = { records, bytes: records * PULL_PAGE.bytesEach };

    const visible = (stored, project) => {
        const text = keys.unseal(stored.sealed);
        if (seesEverything(member)) return text;
        const view = project(JSON.parse(text));
        return view && JSON.stringify(view);
    };

    // A row that was edited after `version` was read has left its old place, so it is sent from its
    // new one. The device would otherwise settle its own accepted edit against an older copy.
    const read = async (table, columns, from, textOf) => {
        const texts = [];
        let position = from;
        while (position < version && room.records > 0 && room.bytes > 0) {
            const page = await db
                .selectFrom(table)
                .select(columns)
                .where("businessId", "=", businessId)
                .where("version", ">", position)
                .$if(table === "documents", query => query.where("version", "<=", version))
                .orderBy("version")
                .limit(FETCH)
                .execute();
            for (const stored of page) {
                if (room.records <= 0 || room.bytes <= 0) return { texts, position };
                const text = textOf(stored);
                if (text) texts.push(text);
                room.records -= 1;
                room.bytes -= stored.sealed.length;
                position = Math.min(stored.version, version);
            }
            if (page.length < FETCH) position = version;
        }
        return { texts, position };
    };

    const [rowsFrom, documentsFrom] = positionsOf(cursor, epoch, scope);
    const rows = await read("rows", ["kind", "version", "sealed"], rowsFrom, stored => {
        const text = visible(stored, row => rowFor(member, stored.kind, row));
        return text && `{"kind":"${stored.kind}","row":${text}}`;
    });
    const documents = await read("documents", ["version", "sealed"], documentsFrom, stored =>
        visible(stored, doc => documentFor(member, doc)),
    );

    return writePage({
        cursor: [epoch, scope, rows.position, documents.position].join("."),
        more: rows.position < version || documents.position < version,
        moreRows: rows.position < version,
        progress: version === 0 ? 1 : documents.position / version,
        epoch,
        scope,
        version,
        now: vault.timeOf(businessId).now(),
        member: { userId, role, locationIds },
        rows: rows.texts,
        documents: documents.texts,
    });
};
