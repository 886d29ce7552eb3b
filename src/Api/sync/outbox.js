import { linkedDocuments } from "../../Database/documents.js";
import { dropItem, enqueue, requeue, UNACCEPTED } from "../../Database/outbox.js";
import { findRow } from "../../Database/rows.js";
import { worldOf } from "../../Database/world.js";
import { sum } from "../../Rules/arithmetic.js";
import { METHODS } from "../../Rules/money/methods.js";
import { newId } from "../../Rules/ids.js";
import { dueDate } from "../../Rules/contacts/ledger.js";
import { OPERATIONS } from "../../Rules/records/registry.js";
import { runOperation } from "../../Rules/records/operations.js";
import { insist, Refusal } from "../../Rules/Refusal.js";
import { takings } from "../../Rules/selling/pricing.js";
import { toolsFor } from "../act.js";
import { saveLocation } from "../business/business.js";
import { pagedSql } from "../paging.js";
import { archiveRefusedProduct } from "../products/twins.js";

const ITEM = `SELECT seq, id, op, state, attempts, lastError, payload,
    (SELECT body FROM documents WHERE documents.id = outbox.id AND kind <> 'partial') AS document
    FROM outbox`;

/** The money that a void or a return gave back, by method. */
const handedBack = doc => {
    if (doc?.kind === "return") return doc.refund > 0 ? [[doc.method, doc.refund]] : [];
    if (doc?.kind !== "void") return [];
    const kept = takings(doc.target);
    return METHODS.filter(method => kept[method] > 0).map(method => [method, kept[method]]);
};

const FORBIDDEN = 403;

/** What would get a refused item through, besides trying again. Nothing mends a lack of access. */
const remediesOf = ({ op, state, error, payload, document }) => {
    const mendable = state === "refused" && error.status !== FORBIDDEN;
    const pastLimit = ["productLimit", "locationLimit"].includes(error?.code);
    return {
        edit: (mendable && OPERATIONS[op].kind) || null,
        archive: mendable && (pastLimit || (op === "saveProduct" && payload.isNew)),
        payOut: mendable ? sum(handedBack(document), ([, amount]) => amount) : 0,
    };
};

const itemOf = stored => {
    const item = {
        ...stored,
        payload: JSON.parse(stored.payload),
        // A failure of the device itself, such as a locked keystore, has no code.
        error:
            stored.lastError &&
            Refusal.from({ code: "serverFault", ...JSON.parse(stored.lastError) }),
        document: JSON.parse(stored.document),
    };
    return { ...item, remedies: remediesOf(item) };
};

/** Syncs, and throws whatever went wrong. */
export const syncNow = async shop => {
    await shop.sync.run();
    if (shop.sync.status.lastError) throw shop.sync.status.lastError;
};

/**
 * What the server has not accepted yet, refused first: `{ seq, op, state, attempts, error, payload,
 * document, remedies: { edit (the kind of row), archive, payOut (an amount) } }`.
 */
export const listOutbox = (shop, options = {}) =>
    pagedSql(
        shop.db,
        options,
        `${ITEM} WHERE ${UNACCEPTED} ORDER BY state <> 'refused', state = 'pending', seq`,
        [],
        itemOf,
    );

/** Only what the server has said it does not hold can be changed, and only between syncs. */
const withFlagged = (shop, seq, work) =>
    shop.sync.exclusively(() =>
        shop.books.change(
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

export const retryRefused = shop =>
    shop.books.change(change => requeue(change, "state = 'refused'"), { isLocal: true });

/** Gets a refused product or location onto the server, for the sake of the records that use it. */
export const saveAsArchived = async (shop, seq) => {
    const stored = await shop.db.get(`${ITEM} WHERE seq = ?`, [seq]);
    insist(stored && itemOf(stored).remedies.archive, "notFlagged");
    const id = JSON.parse(stored.payload).rowId;
    if (stored.op === "saveLocation") return saveLocation(shop, { id, archived: true });
    return archiveRefusedProduct(shop, id);
};

const isUsed = async (tx, rowId) => {
    const mentions = ["documents", "products", "orders", "expenses"].map(
        table => `SELECT 1 FROM ${table} WHERE instr(body, ?) AND body ->> 'entityId' IS NULL`,
    );
    const params = mentions.map(() => JSON.stringify(rowId));
    return Boolean(await tx.get(`${mentions.join(" UNION ALL ")} LIMIT 1`, params));
};

/** Gives an item up, with all that it did on this device. */
export const discardItem = (shop, seq) =>
    withFlagged(shop, seq, async (change, item) => {
        const { tx } = change;
        const { isNew, rowId } = item.payload;
        // A void or a return left behind would go on undoing a sale that is no longer there.
        const dependents = await linkedDocuments(tx, item.id);
        insist(dependents.length === 0, "hasDependents");
        if (isNew) {
            const row = await findRow(tx, OPERATIONS[item.op].kind, rowId);
            const sql = `SELECT seq FROM outbox WHERE seq > ? AND payload ->> 'rowId' = ? AND ${UNACCEPTED}`;
            for (const edit of await tx.all(sql, [seq, rowId])) await dropItem(change, edit.seq);
            // Checked once the row's own opening balance has gone. A refusal rolls everything back.
            await dropItem(change, seq);
            insist(!(await isUsed(tx, rowId)), "inUse", { name: row?.name ?? row?.number });
        } else {
            await dropItem(change, seq);
        }
    });

/** Fixes a void or return that clashed: it is withdrawn, and the money that left is a payment out. */
export const bookAsPaymentOut = (shop, seq) =>
    withFlagged(shop, seq, async (change, item) => {
        insist(item.remedies.payOut > 0, "notReversible");
        const doc = item.document;
        await dropItem(change, seq);
        const { stamp, number } = toolsFor(shop, change);
        const { locationId, contactId, date } = doc;
        const contact = await findRow(change.tx, "contact", contactId);
        for (const [method, amount] of handedBack(doc)) {
            const payload = {
                ...stamp(doc),
                ...{ date, number: number("P"), locationId, direction: "out", amount, method },
                ...{
                    contactId,
                    party: contactId && "customer",
                    due: contact ? dueDate(date, contact) : undefined,
                    reference: doc.number,
                    settles: [],
                },
                contactName: (doc.target ?? doc).contactName,
            };
            const payment = { id: newId(payload.at), op: "payment", payload };
            await enqueue(change, payment, await runOperation(worldOf(change.tx, shop), payment));
        }
    });
