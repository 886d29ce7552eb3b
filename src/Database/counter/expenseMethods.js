import { bodyOf, findRow } from "../rows.js";

const LATER_EDITS = `SELECT body FROM documents WHERE kind = 'edit' AND date >= ?
    AND body ->> 'entityId' = ? AND body ->> 'method' IS NOT NULL ORDER BY date DESC, at DESC`;

export const lacksMethod = doc => doc.entity === "expense" && doc.isNew && !doc.method;

/**
 * The record of an expense that was added before the upgrade does not say how it was paid. It takes
 * that from the expense as it stood before the first edit that does say.
 */
export const withMethod = async (db, doc) => {
    const edits = (await db.all(LATER_EDITS, [doc.date, doc.entityId])).map(bodyOf);
    const expense = await findRow(db, "expense", doc.entityId);
    const { amount, method, archived } = Object.assign({}, expense, ...edits.map(e => e.before));
    return archived ? doc : { ...doc, amount, method };
};
