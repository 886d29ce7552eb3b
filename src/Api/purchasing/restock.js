import { NOT_REVERSED } from "../../Database/documents.js";
import { findRows } from "../../Database/rows.js";
import { addDays } from "../../Rules/dates.js";
import { outstandingLines } from "../../Rules/purchasing/purchasing.js";
import { RESTOCK_DAYS, restockQty } from "../../Rules/stock/stock.js";
import { IS_LOW } from "../stock/inventory.js";
import { saveOrder } from "./orders.js";
import { stockedProduct, WITH_LEVEL } from "../products/products.js";
import { openOrdersAt } from "./purchases.js";

/** A longer order cannot be checked on a phone. What is left over stays suggested. */
export const RESTOCK_ORDER_LINES = 100;

const LAST_SUPPLIER = `(SELECT coalesce(rootId, contactId) FROM movements
    CROSS JOIN documents ON documents.id = documentId CROSS JOIN contacts ON contacts.id = contactId
    WHERE productId = products.id AND type = 'receive' AND documents.${NOT_REVERSED}
    ORDER BY movements.at DESC LIMIT 1)`;

const recentSales = async (shop, locationId) => {
    const rows = await shop.db.all(
        `SELECT productId, sum(sold) AS sold FROM movements
        WHERE date > ? AND locationId = ? AND sold <> 0 GROUP BY productId`,
        [addDays(shop.today(), -RESTOCK_DAYS), locationId],
    );
    return new Map(rows.map(row => [row.productId, Math.max(0, row.sold)]));
};

const onOrderAt = async (shop, locationId) => {
    const waiting = new Map();
    for (const { productId, qty } of (await openOrdersAt(shop, locationId)).flatMap(
        outstandingLines,
    )) {
        waiting.set(productId, (waiting.get(productId) ?? 0) + qty);
    }
    return waiting;
};

/**
 * Low products with a `suggested` quantity, best sellers first, in `groups` by their last supplier
 * (null for those that have had none). `covered` counts those that open orders already see to.
 */
export const getRestock = async (shop, locationId) => {
    const rows = await shop.db.all(
        `SELECT ${WITH_LEVEL}, ${LAST_SUPPLIER} AS supplierId FROM products
        WHERE archived = 0 AND ${IS_LOW} ORDER BY sortName`,
        [locationId, locationId],
    );
    const sales = await recentSales(shop, locationId);
    const waiting = await onOrderAt(shop, locationId);
    const wanted = rows
        .map(stored => {
            const product = stockedProduct(stored);
            const sold = sales.get(product.id) ?? 0;
            const onOrder = waiting.get(product.id) ?? 0;
            const suggested = restockQty({ ...product, sold, onOrder });
            return { ...product, sold, onOrder, suggested, supplierId: stored.supplierId };
        })
        .filter(product => product.suggested > 0)
        .sort((a, b) => b.sold - a.sold);
    const ids = [...new Set(wanted.map(product => product.supplierId).filter(Boolean))];
    const suppliers = await findRows(shop.db, "contact", ids);
    const groups = [...ids, null]
        .map(id => ({
            supplier: suppliers.get(id) ?? null,
            products: wanted.filter(product => product.supplierId === id),
        }))
        .filter(group => group.products.length > 0);
    return { groups, covered: rows.length - wanted.length };
};

export const draftRestockOrder = (shop, { locationId, supplierId, products }) =>
    saveOrder(shop, {
        locationId,
        supplierId,
        lines: products
            .slice(0, RESTOCK_ORDER_LINES)
            .map(product => ({ productId: product.id, qty: product.suggested })),
    });
