import { IN_LIST, LIMIT, list } from "../../Database/connection.js";
import { findRows } from "../../Database/rows.js";
import { stockAt } from "../../Database/stock/levels.js";
import { addDays } from "../../Rules/dates.js";
import { offerOf } from "../../Rules/selling/cart.js";
import { IS_REVERSED } from "../documents.js";
import { BY_CONTACT, historyScope } from "../contacts/history.js";
import { searchProducts, stockedProduct, WITH_LEVEL } from "../products/products.js";

const BEST_SELLERS = { count: 8, days: 30, lines: 1000 };
const SALES_FOR_LAST_PRICE = 200;

/** The products most often on the latest lines sold here, so older history is never read. */
const listBestSellers = async (shop, locationId) => {
    const { count, days, lines } = BEST_SELLERS;
    const rows = await shop.db.all(
        `SELECT ${WITH_LEVEL} FROM (
            SELECT productId AS soldId, count(*) AS times FROM (
                SELECT productId FROM movements
                WHERE date >= ? AND locationId = ? AND sold > 0
                ORDER BY date DESC, documentId DESC ${LIMIT}
            ) GROUP BY productId
        ) CROSS JOIN products ON id = soldId
        WHERE archived = 0 ORDER BY times DESC, sortName ${LIMIT}`,
        [locationId, addDays(shop.today(), -days), locationId, lines, count],
    );
    return rows.map(row => ({ ...stockedProduct(row), bestSeller: true }));
};

/** A page of products for the till. Until it is searched or filtered, best sellers come first. */
export const listTillProducts = async (shop, options) => {
    if (options.query?.trim() || options.categoryId) return searchProducts(shop, options);
    const best = await listBestSellers(shop, options.locationId);
    const others = { sql: `id NOT ${IN_LIST}`, params: [list(best.map(({ id }) => id))] };
    const page = await searchProducts(shop, options, others);
    return options.offset ? page : { ...page, items: [...best, ...page.items] };
};

/**
 * The `unitPrice` and `date` at which the customer last bought each product or pack on their latest
 * sales, by `offerOf`. Free goods set no price.
 */
export const getLastPrices = async (shop, customerId) => {
    const { sql, params } = await historyScope(shop, { contactId: customerId });
    const rows = await shop.db.all(
        `SELECT date, (
            SELECT json_group_array(json_extract(value, '$.productId', '$.pack', '$.unitPrice'))
            FROM json_each(body, '$.lines')
        ) AS lines FROM documents WHERE key IN (
            SELECT key FROM ${BY_CONTACT} WHERE ${sql} ORDER BY date DESC, at DESC ${LIMIT}
        ) AND NOT ${IS_REVERSED} ORDER BY at DESC, id DESC`,
        [...params, "sale", SALES_FOR_LAST_PRICE],
    );
    const prices = {};
    for (const { date, lines } of rows) {
        for (const [productId, pack, unitPrice] of JSON.parse(lines)) {
            if (productId && unitPrice > 0)
                prices[offerOf({ productId, pack })] ??= { unitPrice, date };
        }
    }
    return prices;
};

export const productIdsOf = lines => [
    ...new Set(lines.map(line => line.productId).filter(Boolean)),
];

export const getProducts = (shop, lines) => findRows(shop.db, "product", productIdsOf(lines));

/** Today's products by id, each with its `qty` and `batches` at the location, and its `costs` there. */
export const getCartProducts = async (shop, ids, locationId) => {
    const products = await findRows(shop.db, "product", ids);
    const stock = await stockAt(shop.db, locationId, ids);
    const seesCosts = shop.can("seeCosts");
    return Object.fromEntries(
        [...products].map(([id, product]) => {
            const { qty, batches } = stock.get(id);
            return [id, { ...product, qty, batches, costs: seesCosts ? stock.get(id) : null }];
        }),
    );
};
