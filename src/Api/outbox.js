import { findDocument } from "../Database/documents.js";
import { dropItem, enqueue, requeue, UNACCEPTED } from "../Database/outbox.js";
import { findRow } from "../Database/rows.js";
import { worldOf } from "../Database/world.js";
import { METHODS } from "../Rules/fields.js";
import { newId } from "../Rules/ids.js";
import { OPERATIONS, runOperation } from "../Rules/operations/index.js";
import { insist, Refusal } from "../Rules/Refusal.js";
import { takings } from "../Rules/sale.js";
import { toolsFor } from "./act.js";
import { pagedSql } from "./paging.js";

const itemOf = stored => ({
    ...stored,
    payload: JSON.parse(stored.payload),
    error: stored.lastError && Refusal.from(JSON.parse(stored.lastError)),
    document: JSON.parse(stored.document),
});

const ITEM = `SELECT seq, id, op, state, attempts, lastError, payload,
    (SELECT body FROM documents WHERE documents.id = outbox.id) AS document FROM outbox`;

/** The money that a void or a return gave back, by method. */
export const handedBack = doc => {
    if (doc?.kind === "return") return doc.refund > 0 ? [[doc.method, doc.refund]] : [];
    if (doc?.kind !== "void") return [];
    const kept = takings(doc.target);
    return METHODS.filter(method => kept[method] > 0).map(method => [method, kept[method]]);
};

/** What the server has not accepted yet, refused first: `{ seq, op, state, attempts, error, payload, document }`. */
export const listOutbox = (shop, options = {}) =>
    pagedSql(
        shop.db,
        options,
        `${ITEM} WHERE ${UNACCEPTED} ORDER BY state = 'pending', seq`,
        [],
        itemOf,
    );

/** Only what the server has said it does not hold can be changed, and only between syncs. */
const withFlagged = (shop, seq, work) =>
    shop.sync.exclusively(() =>
        shop.store.change(
            async change => {
                const stored = await change.tx.get(`${ITEM} WHERE seq = ?`, [seq]);
                insist(["refused", "waiting"].includes(stored?.state), "notFlagged");
                return work(change, itemOf(stored));
            },
            { isLocal: true },
        ),
    );

export const retryItem = (shop, seq) =>
    withFlagged(shop, seq, change => requeue(change, "seq = ?", [seq]));

const isUsed = async (tx, { seq, payload }) =>
    Boolean(
        await tx.get(
            `SELECT 1 FROM outbox WHERE seq > ? AND instr(payload, ?)
                AND payload ->> 'rowId' IS NOT ? LIMIT 1`,
            [seq, JSON.stringify(payload.rowId), payload.rowId],
        ),
    );

/** Gives an item up, with all that it did on this device. */
export const discardItem = (shop, seq) =>
    withFlagged(shop, seq, async (change, item) => {
        const { tx } = change;
        const { isNew, rowId } = item.payload;
        if (isNew) {
            const row = await findRow(tx, OPERATIONS[item.op].kind, rowId);
            insist(!(await isUsed(tx, item)), "inUse", { name: row?.name ?? row?.number });
            const sql = `SELECT seq FROM outbox WHERE seq > ? AND payload ->> 'rowId' = ? AND ${UNACCEPTED}`;
            for (const edit of await tx.all(sql, [seq, rowId])) await dropItem(change, edit.seq);
        }
        await dropItem(change, seq);
    });

/** Fixes a void or return that clashed: it is withdrawn, and the money that left is a payment out. */
export const bookAsPaymentOut = (shop, seq) =>
    withFlagged(shop, seq, async (change, item) => {
        const doc = await findDocument(change.tx, item.id);
        const amounts = handedBack(doc);
        insist(amounts.length > 0, "notReversible");
        await dropItem(change, seq);
        const { stamp, number } = toolsFor(shop, change);
        const { locationId, contactId, date } = doc;
        for (const [method, amount] of amounts) {
            const payload = {
                ...stamp(doc),
                ...{ date, number: number("P"), locationId, direction: "out", amount, method },
                ...{
                    contactId,
                    party: contactId && "customer",
                    reference: doc.number,
                    settles: [],
                },
                contactName: (doc.target ?? doc).contactName,
            };
            const payment = { id: newId(payload.at), op: "payment", payload };
            await enqueue(change, payment, await runOperation(worldOf(change.tx, shop), payment));
        }
    });
