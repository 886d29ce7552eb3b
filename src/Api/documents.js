import { linkedDocuments } from "../Database/documents.js";
import { bodyOf } from "../Database/rows.js";
import { billStatus } from "../Rules/ledger.js";

/** The columns that `withStatus` needs of the documents table. */
export const STATUS_COLUMNS = `documents.body, outboxSeq,
    EXISTS (SELECT 1 FROM links WHERE targetId = documents.id AND links.kind IN ('void', 'reversal')) AS reversed,
    (SELECT open FROM bills WHERE bills.id = documents.id AND accountId =
        (SELECT coalesce(rootId, contacts.id) FROM contacts WHERE contacts.id = documents.contactId)) AS open`;

/**
 * A document with what has become of it: `reversed`, what is still `open` on it, `unsynced`, and for
 * a sale or delivery its `status`: paid, partPaid, unpaid, overdue or voided (null while loading).
 */
export const withStatus = shop => {
    const today = shop.today();
    return stored => {
        const doc = bodyOf(stored);
        doc.reversed = stored.reversed === 1;
        doc.open = stored.open ?? 0;
        doc.unsynced = stored.outboxSeq !== null;
        if (doc.kind !== "sale" && doc.kind !== "delivery") return doc;
        const known = shop.historyReady || doc.paid === doc.total;
        doc.status = doc.reversed ? "voided" : known ? billStatus(doc, today) : null;
        return doc;
    };
};

/** Also has its `reversal` and its `returns`. It is `partial` if this member gets only its effects. */
export const getDocument = async (shop, id) => {
    const stored = await shop.db.get(`SELECT ${STATUS_COLUMNS} FROM documents WHERE id = ?`, [id]);
    if (!stored) return null;
    const linked = await linkedDocuments(shop.db, id);
    return {
        ...withStatus(shop)(stored),
        reversal: linked.find(doc => doc.reverses) ?? null,
        returns: linked.filter(doc => doc.kind === "return"),
    };
};
