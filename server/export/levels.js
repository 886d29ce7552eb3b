import { setImmediate as breathe } from "node:timers/promises";
import { countsOf, movementsOf } from "../../src/Rules/records/effects.js";
import { comesAfter } from "../../src/Rules/stock/stock.js";

const LEVELS_AT_ONCE = 500;

/**
 * Works out stock levels: each is its last count plus the movements after it. That count may be
 * among the last documents to arrive, so movements are set aside until all have been seen.
 */
export const openLevels = db => {
    db.exec(`
        create table moves (batch text);
        create table levels (
            productId text, locationId text, qty integer, at integer, documentId text,
            primary key (productId, locationId)
        ) without rowid`);
    db.function("comesAfter", (at, documentId, countAt, countId) =>
        Number(comesAfter({ at, documentId }, { at: countAt, documentId: countId })),
    );
    const putMoves = db.prepare("insert into moves values (?)");
    const getMoves = db.prepare("select batch from moves where rowid = ?").pluck();
    const count = db.prepare(`
        insert into levels values (@productId, @locationId, @counted, @at, @documentId)
        on conflict do update set qty = @counted, at = @at, documentId = @documentId
        where not comesAfter(at, documentId, @at, @documentId)`);
    const move = db.prepare(`
        insert into levels (productId, locationId, qty) values (?, ?, ?)
        on conflict do update set qty = qty + excluded.qty
        where at is null or comesAfter(?, ?, at, documentId)`);
    const after = db.prepare(`
        select productId, locationId, qty from levels where (productId, locationId) > (?, ?)
        order by productId, locationId limit ${LEVELS_AT_ONCE}`);
    let batches = 0;

    return {
        addDocuments(docs) {
            const moves = [];
            for (const doc of docs) {
                for (const counted of countsOf(doc)) count.run({ ...counted, documentId: doc.id });
                for (const { productId, locationId, qty, at } of movementsOf(doc)) {
                    moves.push([productId, locationId, qty, at, doc.id]);
                }
            }
            batches = putMoves.run(JSON.stringify(moves)).lastInsertRowid;
        },

        /** Pages of `{ productId, locationId, qty }`, once every document has been added. */
        async *pages() {
            for (let batch = 1; batch <= batches; batch++) {
                for (const values of JSON.parse(getMoves.get(batch))) move.run(values);
                await breathe();
            }
            for (let page = after.all("", ""); page.length > 0;) {
                yield page;
                page = after.all(page.at(-1).productId, page.at(-1).locationId);
                await breathe();
            }
        },
    };
};
