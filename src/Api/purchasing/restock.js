import { findRows } from "../../Database/rows.js";
import { soldSince } from "../../Database/stock/levels.js";
import { addDays } from "../../Rules/dates.js";
import { sizeOf } from "../../Rules/products/packs.js";
import { outstandingLines } from "../../Rules/purchasing/order.js";
import { RESTOCK_DAYS, restockQty } from "../../Rules/stock/stock.js";
import { need } from "../act.js";
import { IS_LOW } from "../stock/inventory.js";
import { saveOrder } from "./orders.js";
import { stockedProduct, WITH_LEVEL } from "../products/products.js";
import { openOrdersAt } from "./purchases.js";
import { STANDS } from "./supplies.js";

/** A longer order cannot be checked on a phone. What is left over stays suggested. */
export const RESTOCK_ORDER_LINES = 100;

const LAST_SUPPLY = `(SELECT json_array(supplier.id, packId) FROM supplies
    CROSS JOIN contacts ON contacts.id = supplierId
    CROSS JOIN contacts AS supplier ON supplier.id = coalesce(contacts.rootId, contacts.id)
    WHERE productId = products.id AND qty > 0 AND supplier.archived = 0 AND ${STANDS}
    ORDER BY supplies.at DESC, documentId DESC LIMIT 1)`;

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
 * who is not archived (null if there is none). What last came in a `pack` is suggested in whole packs.
 * `covered` counts the products that open orders already see to.
 */
export const getRestock = async (shop, locationId) => {
    need(shop, "seeSuppliers");
    const rows = await shop.db.all(
        `SELECT ${WITH_LEVEL}, ${LAST_SUPPLY} AS supply FROM products
        WHERE archived = 0 AND ${IS_LOW} ORDER BY sortName`,
        [locationId, locationId],
    );
    const low = rows.map(stored => [stockedProduct(stored), JSON.parse(stored.supply ?? "[]")]);
    const lowIds = low.map(([{ id }]) => id);
    const sales = await soldSince(
        shop.db,
        locationId,
        lowIds,
        addDays(shop.today(), 1 - RESTOCK_DAYS),
    );
    const waiting = await onOrderAt(shop, locationId);
    const wanted = low
        .map(([product, [supplierId = null, packId]]) => {
            const sold = sales.get(product.id) ?? 0;
            const onOrder = waiting.get(product.id) ?? 0;
            const pack = product.packs.find(({ id }) => id === packId);
            const size = sizeOf({ pack });
            const suggested = Math.ceil(restockQty({ ...product, sold, onOrder }) / size) * size;
            return { ...product, sold, onOrder, suggested, pack, supplierId };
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
            .map(({ id, suggested, pack }) => ({ productId: id, qty: suggested, pack })),
    });
