import { findDocument } from "../Database/documents.js";
import { bodyOf } from "../Database/rows.js";
import { billStatus } from "../Rules/contacts/ledger.js";
import { reversalId } from "../Rules/ids.js";
import { madeBy } from "../Rules/records/stamp.js";

// The plus makes SQLite look the target up once, instead of once for each kind.
export const IS_REVERSED = `EXISTS (SELECT 1 FROM links
    WHERE targetId = documents.id AND +links.kind IN ('void', 'reversal'))`;

export const WRITTEN_OFF = "(SELECT open FROM writtenOff WHERE writtenOff.id = documents.id)";

/** The columns that `withStatus` needs of the documents table. */
export const STATUS_COLUMNS = `documents.body, outboxSeq, ${IS_REVERSED} AS reversed,
    ${WRITTEN_OFF} AS writtenOff,
    (SELECT open FROM bills WHERE bills.id = documents.id AND accountId =
        (SELECT coalesce(rootId, contacts.id) FROM contacts WHERE contacts.id = documents.contactId)) AS open`;

/**
 * Gives a document what has become of it: `reversed`, what is still `open` on it and what is
 * `writtenOff`, and for a sale or delivery its `status`: paid, partPaid, unpaid, overdue, writtenOff or
 * voided (null while loading).
 */
export const statusAdder = shop => {
    const { historyReady } = shop;
    const today = shop.today();
    return (doc, { reversed, open, writtenOff }) => {
        doc.reversed = reversed === 1;
        doc.open = open ?? 0;
        doc.writtenOff = writtenOff ?? 0;
        if (doc.kind !== "sale" && doc.kind !== "delivery") return doc;
        const known = historyReady || doc.paid === doc.total;
        doc.status = doc.reversed ? "voided" : known ? billStatus(doc, today) : null;
        return doc;
    };
};

/** A whole document with its status, and whether it is `unsynced`. */
export const withStatus = shop => {
    const addStatus = statusAdder(shop);
    return stored => addStatus({ ...bodyOf(stored), unsynced: stored.outboxSeq !== null }, stored);
};

/** Staff at an owner's phone hold every document, and may still open only their own, as a cashier may. */
export const mayOpen = (shop, doc) =>
    !doc.partial && (madeBy(doc) === shop.personId || shop.can("seeAllSales"));

/** A sale's returns, without any that the server has cancelled after a restore. */
export const standingReturns = async (db, saleId) => {
    const sql = `SELECT body FROM links AS own CROSS JOIN documents ON id = own.documentId
        WHERE own.targetId = ? AND +own.kind = 'return' AND NOT ${IS_REVERSED} ORDER BY at`;
    return (await db.all(sql, [saleId])).map(bodyOf);
};

/** Also has its `reversal` and its `returns`. It is `partial` if it may not be opened here. */
export const getDocument = async (shop, id) => {
    const stored = await shop.db.get(`SELECT ${STATUS_COLUMNS} FROM documents WHERE id = ?`, [id]);
    if (!stored) return null;
    const own = withStatus(shop)(stored);
    const { kind, date, reversed } = own;
    if (!mayOpen(shop, own))
        return { id, kind, date, reversed, partial: true, reversal: null, returns: [] };
    return {
        ...own,
        reversal: reversed ? await findDocument(shop.db, reversalId(id)) : null,
        returns: await standingReturns(shop.db, id),
    };
};
