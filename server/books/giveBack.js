import * as v from "valibot";
import { versionOf } from "../../src/Protocol/cursor.js";
import { ROLES } from "../../src/Rules/business/roles.js";
import { dayOf } from "../../src/Rules/dates.js";
import * as f from "../../src/Rules/fields.js";
import { newId } from "../../src/Rules/ids.js";
import { mergeRows } from "../../src/Rules/records/edits.js";
import { entriesOf, linksOf, movementsOf, totalsOf } from "../../src/Rules/records/effects.js";
import { DOCUMENTS, ROWS } from "../../src/Rules/records/registry.js";
import { afterGivingBack } from "../../src/Rules/sync/givenBack.js";
import { recodings, settleClashes } from "../../src/Rules/sync/givenBackClashes.js";
import { takeMemberBack } from "../team/givenBack.js";
import { changeTeam } from "../team/memberships.js";
import { checkCursor, markAt, newestMark } from "./marks.js";
import { inChunks } from "./sealedRecords.js";

// These records were judged when they first arrived, and an owner may write anything to their own
// books. So they are only checked for what every device needs in order to take them in.

const hasEffects = doc => {
    try {
        return [movementsOf, entriesOf, totalsOf, linksOf].every(of => Array.isArray(of(doc)));
    } catch {
        return false;
    }
};

/** Passes on the record itself, whose fields keep their order. */
const shaped = entries => {
    const shape = v.looseObject(entries);
    return v.custom(record => v.is(shape, record));
};

export const givenDocument = v.pipe(
    shaped({
        id: v.pipe(v.string(), v.regex(/^[\w.:-]{1,200}$/)),
        kind: v.picklist(Object.keys(DOCUMENTS)),
        at: f.moment,
        date: f.date,
        partial: v.optional(v.never()),
    }),
    v.check(hasEffects),
);

export const anyRow = entries =>
    shaped({ id: f.recordId, createdAt: f.moment, updatedAt: f.moment, ...entries });

const text = v.string();
const NEEDED = {
    member: { email: text, role: v.picklist(ROLES), locationIds: v.array(f.id), status: text },
    product: { name: text, sku: text },
    contact: { name: text, kind: f.party },
};

export const givenRow = v.variant(
    "kind",
    Object.keys(ROWS).map(kind => v.object({ kind: v.literal(kind), row: anyRow(NEEDED[kind]) })),
);

/** Which of these documents, or photos, the server lacks. */
export const compare = (vault, member, { cursor, ids, arePhotos }) =>
    vault.snapshot(async db => {
        const { businessId } = member;
        const keys = await vault.keysFor(businessId);
        const mark = await newestMark(db, businessId);
        await checkCursor({ db, keys, member, version: versionOf(mark) }, cursor);
        const stored = new Set();
        await inChunks(ids, async chunk => {
            const found = await db
                .selectFrom(arePhotos ? "photos" : "documents")
                .select("id")
                .where("businessId", "=", businessId)
                .where("id", "in", chunk)
                .execute();
            for (const { id } of found) stored.add(id);
        });
        const now = vault.timeOf(businessId).now();
        return { lacking: ids.filter(id => !stored.has(id)), mark, now };
    });

/** Returns the rows that have changed. */
const takeRows = async (vault, team, owner, rows) => {
    const { books } = team;
    const taken = [];
    for (const { kind, row } of rows) {
        if (kind === "member") {
            await takeMemberBack(vault, team, row);
            continue;
        }
        const current = await books.row(kind, row.id);
        if (kind === "business" && !current) continue;
        const merged = mergeRows(
            current,
            kind === "business" ? { ...row, ownerId: owner.userId } : row,
        );
        if (merged === current) continue;
        await books.putRow(kind, merged);
        taken.push({ kind, id: row.id });
    }
    return taken;
};

/** A code may pass from one product to another while rows come back, so this waits until they all have. */
const settleCodes = async (books, { userId }) => {
    for (const { id, patch, keepers } of recodings(await books.rows("product"))) {
        await books.change({ userId, kind: "product", id, patch });
        for (const [keeperId, key] of keepers) await books.records.moveCodes(keeperId, [], [key]);
    }
};

const takeBack = async (vault, team, owner, given) => {
    const { books } = team;
    const rows = await takeRows(vault, team, owner, given.rows);
    const stored = await books.records.storedAmong(given.documents.map(doc => doc.id));
    const documents = given.documents.filter(({ id }) => !stored.has(id) && stored.add(id));
    await books.write({ documents, edits: [] });
    const orderIds = rows.filter(({ kind }) => kind === "order").map(({ id }) => id);
    const world = { ...books, member: owner };
    const mended = await afterGivingBack(world, { documents, orderIds });
    await books.write(mended);
    const settling = await settleClashes(world, [...documents, ...mended.documents]);
    await books.write({ documents: settling, edits: [] });
    return rows.length + documents.length;
};

/** Takes from an owner's device the rows and documents that the server lacks, and logs that it did. */
export const giveBack = (vault, owner, given) =>
    vault.transaction(async trx => {
        const { businessId, userId } = owner;
        const keys = await vault.keysFor(businessId);
        const version = await changeTeam(vault, trx, owner, async team => {
            const { records, now: at, row } = team.books;
            const before = records.version;
            await checkCursor({ db: trx, keys, member: owner, version: before }, given.cursor);
            const count = await takeBack(vault, team, owner, given);
            if (records.version > before) {
                const date = dayOf(at, (await row("business", businessId)).timeZone);
                records.appendDocument({
                    id: newId(at),
                    kind: "givenBack",
                    userId,
                    at,
                    date,
                    count,
                });
            }
            if (given.endsProducts) await settleCodes(team.books, owner);
            return records.version;
        });
        return {
            mark: await markAt(trx, businessId, version),
            now: vault.timeOf(businessId).now(),
        };
    });
