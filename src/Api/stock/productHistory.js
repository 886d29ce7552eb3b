import { findRow } from "../../Database/rows.js";
import { stockAt } from "../../Database/stock/levels.js";
import { folded, hasKey } from "../../Database/stock/stored.js";
import { PAGE } from "../paging.js";

/** What a member may be shown of the stock that `stockAt` gives. */
export const shownStock = (shop, stock) =>
    shop.can("seeCosts") ? stock : { qty: stock.qty, batches: stock.batches };

/** A product with its `stock` at each of the member's locations, or null. */
export const getProductStock = async (shop, id) => {
    const product = await findRow(shop.db, "product", id);
    if (!product) return null;
    const stockIn = async ({ id: locationId, name }) => {
        const stock = (await stockAt(shop.db, locationId, [id])).get(id);
        return { locationId, locationName: name, ...shownStock(shop, stock) };
    };
    return { ...product, stock: await Promise.all(shop.locations.map(stockIn)) };
};

const PAGE_OF_MOVEMENTS = `WITH RECURSIVE page AS (
        SELECT m.*, 1 AS position FROM (SELECT ? AS start, * FROM levels) l
        CROSS JOIN movements m ON ${hasKey("coalesce(start, last)", "l.locationId")}
        WHERE l.productId = ? AND l.locationId = ?
    UNION ALL
        SELECT m.*, position + 1 FROM page
        CROSS JOIN movements m ON ${hasKey("page.previous", "page.locationId")}
        WHERE position < ${PAGE}
    )
    SELECT page.*, d.kind, d.number, c.body ->> 'name' AS contactName,
        json_remove(d.body, '$.lines', '$.target', '$.movements') AS document
    FROM page CROSS JOIN documents d ON d.id = documentId LEFT JOIN contacts c ON c.id = contactId
    ORDER BY position`;

/** These change nothing at their place, and only help to work out another movement. */
const UNLISTED = ["restate", "return_away"];

/** Who or what is at the other end of a movement, and the id of the record to open for it. */
const detailsOf = ({ kind, number, contactName, document }) => {
    if (kind === "partial") return {};
    const { id, reverses, reason, note, name, targetName, ...doc } = JSON.parse(document);
    const isOfReturn = kind === "reversal" && doc.party === "customer";
    return {
        ...{
            recordId: isOfReturn ? null : (reverses ?? id),
            number,
            reason,
            note,
            sourceName: name,
            targetName,
        },
        contactName: contactName ?? doc.contactName,
        fromLocationId: doc.locationId,
        toLocationId: doc.toLocationId,
    };
};

/**
 * A page of a product's movements at a location, newest first, each with the `level` after it. A
 * cashier is told only what moved and when.
 */
export const listMovements = async (shop, { productId, locationId, offset }) => {
    const rows = await shop.db.all(PAGE_OF_MOVEMENTS, [offset || null, productId, locationId]);
    const items = rows.map(folded).flatMap(({ movement, outcome, holding, row }) => {
        const { type, documentId, n, at, date } = movement;
        const untracked =
            movement.untracked || (holding.untracked && type !== "untrack") || undefined;
        if (UNLISTED.includes(type) || (type === "price" && !shop.can("seeCosts"))) return [];
        const { undone } = outcome;
        const qty = untracked || undone ? movement.qty : outcome.qty;
        const seen = { id: `${documentId}/${n}`, type, at, date, qty, undone, untracked };
        const details = shop.can("seeCosts") && { value: outcome.value, ...detailsOf(row) };
        return [{ ...seen, level: holding.level, ...details }];
    });
    return { items, next: rows.at(-1)?.previous ?? null };
};
