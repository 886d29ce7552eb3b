import { isClosedOver } from "../../Database/counter/tillPeriod.js";
import { linkedDocuments } from "../../Database/documents.js";
import { dropItem, enqueue, requeue, UNACCEPTED } from "../../Database/outbox.js";
import { findRow } from "../../Database/rows.js";
import { worldOf } from "../../Database/world.js";
import { sum } from "../../Rules/arithmetic.js";
import { newId } from "../../Rules/ids.js";
import { runOperation } from "../../Rules/records/operations.js";
import { OPERATIONS } from "../../Rules/records/registry.js";
import { insist, Refusal } from "../../Rules/Refusal.js";
import { handedBack, paymentFor } from "../../Rules/sync/handedBack.js";
import { need, toolsFor } from "../act.js";
import { saveLocation } from "../business/business.js";
import { pagedSql } from "../paging.js";
import { archiveRefusedProduct } from "../products/twins.js";

const wholeDocument = id =>
    `(SELECT body FROM documents WHERE documents.id = ${id} AND kind <> 'partial')`;

const ITEM = `SELECT seq, id, op, coalesce(remark, state) AS state, attempts, lastError, payload,
    ${wholeDocument("outbox.id")} AS document, ${wholeDocument("payload ->> 'corrects'")} AS corrected
    FROM outbox`;

const FORBIDDEN = 403;

/** What would get a flagged item through, besides trying again. Nothing mends a lack of access. */
const remediesOf = ({ op, state, error, payload, document, corrected }) => {
    const mendable = state === "refused" && error.status !== FORBIDDEN;
    const pastLimit = ["productLimit", "locationLimit"].includes(error?.code);
    const parts = mendable || state === "doubled" ? handedBack(document, corrected) : [];
    return {
        edit: (mendable && OPERATIONS[op].kind) || null,
        archive:
            mendable &&
            Boolean(OPERATIONS[op].kind) &&
            (pastLimit || (op === "saveProduct" && payload.isNew)),
        payOut: sum(parts, ([, amount]) => Math.max(0, amount)),
        payIn: sum(parts, ([, amount]) => Math.max(0, -amount)),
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
        corrected: JSON.parse(stored.corrected),
    };
    return { ...item, remedies: remediesOf(item) };
};

/** Staff see that other people's work waits, and nothing of what it is. */
const forStaff = staffId => stored => {
    const item = itemOf(stored);
    return item.payload.staffId === staffId
        ? item
        : { ...item, document: null, payload: { at: item.payload.at } };
};

/** Syncs, and throws whatever went wrong. */
export const syncNow = async shop => {
    await shop.sync.run();
    if (shop.sync.status.lastError) throw shop.sync.status.lastError;
};

/**
 * What the server has not accepted yet, with what needs an answer first: `{ seq, op, state, attempts,
 * error, payload, document, remedies: { edit (the kind of row), archive, payOut, payIn (amounts) } }`.
 */
export const listOutbox = (shop, options = {}) =>
    pagedSql(
        shop.db,
        options,
        `${ITEM} WHERE seq IN (SELECT seq FROM outbox WHERE ${UNACCEPTED}
            UNION ALL SELECT seq FROM outbox WHERE remark = 'doubled')
        ORDER BY outbox.state = 'pending', outbox.state = 'waiting', seq`,
        [],
        shop.can("useSettings") ? itemOf : forStaff(shop.personId),
    );

/** Only what the server has said it does not hold can be changed, and only between syncs. */
const withFlagged = (shop, seq, work) =>
    shop.sync.exclusively(() =>
        shop.books.change(
            async change => {
                need(shop, "useSettings");
                const stored = await change.tx.get(`${ITEM} WHERE seq = ?`, [seq]);
                insist(["refused", "waiting", "doubled"].includes(stored?.state), "notFlagged");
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

/** Records as payments the money of a void, return or correction that stays out of the books. */
export const bookHandedBack = async (shop, change, { doc, corrected }, fields) => {
    const { stamp, number } = toolsFor(shop, change);
    const contact = await findRow(change.tx, "contact", doc.contactId ?? null);
    for (const part of handedBack(doc, corrected)) {
        const now = stamp(doc);
        const payload = {
            ...{ ...now, number: number("P"), ...fields },
            ...paymentFor(doc, part, { contact, date: now.date }),
        };
        const payment = { id: newId(payload.at), op: "payment", payload };
        await enqueue(change, payment, await runOperation(worldOf(change.tx, shop), payment));
    }
};

/** Fixes a void, return or correction that clashed: it is withdrawn, and its money is booked as payments. */
export const bookAsPayment = (shop, seq) =>
    withFlagged(shop, seq, async (change, { id, remedies, document: doc, corrected }) => {
        insist(remedies.payOut + remedies.payIn > 0, "notReversible");
        const outsideTill = (await isClosedOver(change.tx, shop, seq)) || undefined;
        await dropItem(change, seq);
        await bookHandedBack(shop, change, { doc, corrected }, { insteadOf: id, outsideTill });
    });

/** The user has read that this device's file had gone back in time. */
export const dismissWentBack = shop => shop.books.change(({ meta }) => (meta.wentBack = false));
