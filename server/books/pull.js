import { versionOf, writeCursor } from "../../src/Protocol/cursor.js";
import { writePage, writeRow } from "../../src/Protocol/pullPage.js";
import { PULL_PAGE } from "../../src/Rules/limits.js";
import { documentFor, rowFor, seesEverything } from "../../src/Rules/records/visibility.js";
import { checkCursor, newestMark, scopeKey } from "./marks.js";

const FETCH = 250;

const outside = runs => eb =>
    eb.and(runs.map(([after, upTo]) => eb("version", "<=", after).or("version", ">", upTo)));

/** Reads what `query` finds after version `from`, for as long as the page has `room`. */
const fill = async (room, query, [from, version], textOf) => {
    const texts = [];
    const isFull = () => room.records <= 0 || room.bytes <= 0;
    let position = from;
    while (position < version && !isFull()) {
        const found = await query()
            .where("version", ">", position)
            .orderBy("version")
            .limit(FETCH)
            .execute();
        for (const stored of found) {
            if (isFull()) return { texts, position };
            const text = textOf(stored);
            if (text) texts.push(text);
            room.records -= 1;
            room.bytes -= stored.sealed.length;
            position = stored.version;
        }
        if (found.length < FETCH) position = version;
    }
    return { texts, position };
};

/**
 * One page of what a member's device lacks, as JSON text. Editable rows come before history, so that
 * a new device can sell while the rest loads. An owner's records are passed on without being parsed.
 * `skip` lists the runs of versions whose documents the device has, having pushed them itself.
 */
export const pull = (vault, member, { cursor, skip = [], limit = PULL_PAGE.most }) =>
    vault.snapshot(async db => {
        const { businessId } = member;
        const keys = await vault.keysFor(businessId);
        const mark = await newestMark(db, businessId);
        const version = versionOf(mark);
        await checkCursor({ db, keys, member, version }, cursor);

        const records = Math.min(limit, PULL_PAGE.most);
        const room = { records, bytes: records * PULL_PAGE.bytesEach };
        const from = cursor ?? { rows: 0, documents: 0 };
        const own = table =>
            db.selectFrom(table).select(["version", "sealed"]).where("businessId", "=", businessId);
        const visible = (stored, project) => {
            const text = keys.unseal(stored.sealed);
            if (seesEverything(member)) return text;
            const view = project(JSON.parse(text));
            return view && JSON.stringify(view);
        };

        const ownRows = () => own("rows").select("kind");
        const rows = await fill(room, ownRows, [from.rows, version], stored => {
            const text = visible(stored, row => rowFor(member, stored.kind, row));
            return text && writeRow(stored.kind, text);
        });
        // A new device opens its till on the last rows, so a long history starts on the next page.
        if (from.documents === 0 && rows.texts.length > 0 && version > records) room.records = 0;
        const wanted = () => own("documents").where(outside(skip));
        const documents = await fill(room, wanted, [from.documents, version], stored =>
            visible(stored, doc => documentFor(member, doc)),
        );

        const reached = { rows: rows.position, documents: documents.position };
        return writePage({
            cursor: writeCursor({ scope: scopeKey(keys, member), ...reached, mark }),
            more: reached.rows < version || reached.documents < version,
            now: vault.timeOf(businessId).now(),
            rows: rows.texts,
            documents: documents.texts,
        });
    });
