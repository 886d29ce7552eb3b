import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";

// What suppliers have brought and taken back. A supplier is taken with those merged into them.

/** SQL for a row of `supplies` whose document has not been reversed. */
export const STANDS = `NOT EXISTS (SELECT 1 FROM links
    WHERE targetId = supplies.documentId AND +links.kind = 'reversal')`;

const OF_SUPPLIER = `productId = ? AND ${STANDS}
    AND (supplierId = ? OR supplierId IN (SELECT id FROM contacts WHERE rootId = ?))`;

/** The latest delivery in which a supplier brought a product. */
export const lastDelivery = async (db, supplierId, productId) => {
    const stored = await db.get(
        `SELECT body FROM documents WHERE id = (SELECT documentId FROM supplies
            WHERE qty > 0 AND ${OF_SUPPLIER} ORDER BY at DESC, documentId DESC LIMIT 1)`,
        [productId, supplierId, supplierId],
    );
    return stored ? bodyOf(stored) : null;
};

/** How much of a product a supplier has brought, less what went back to them. */
export const qtySupplied = async (db, supplierId, productId) => {
    const sql = `SELECT coalesce(sum(qty), 0) AS qty FROM supplies WHERE ${OF_SUPPLIER}`;
    return (await db.get(sql, [productId, supplierId, supplierId])).qty;
};

/** The documents of a kind that refer to a delivery or an order and still stand, oldest first. */
export const linkedInForce = async (db, id, kind) => {
    const sql = `SELECT body FROM links CROSS JOIN documents ON id = documentId
        WHERE targetId = ? AND documents.kind = ? AND ${NOT_REVERSED} ORDER BY at`;
    return (await db.all(sql, [id, kind])).map(bodyOf);
};
