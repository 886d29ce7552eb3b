import { accountOf } from "../../Database/contacts/accounts.js";
import { IN_LIST, LIMIT, list } from "../../Database/connection.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { addDays } from "../../Rules/dates.js";
import { searchContacts } from "../contacts/contacts.js";
import { STATUS_COLUMNS, withStatus } from "../documents.js";
import { BY_CONTACT, historyScope } from "../contacts/history.js";
import { pagedSql, within } from "../paging.js";
import { getProduct, searchProducts, stockedProduct, WITH_LEVEL } from "../products/products.js";

const BEST_SELLERS = { count: 8, days: 30, lines: 1000 };
const SALES_FOR_LAST_PRICE = 200;

/** The products most often on the latest lines sold here, so older history is never read. */
const listBestSellers = async (shop, locationId) => {
    const { count, days, lines } = BEST_SELLERS;
    const rows = await shop.db.all(
        `SELECT ${WITH_LEVEL} FROM (
            SELECT productId AS soldId, -sum(sign(qty)) AS times FROM (
                SELECT productId, qty FROM movements
                WHERE date >= ? AND locationId = ? AND type IN ('sale', 'void') AND qty <> 0
                ORDER BY date DESC, documentId DESC ${LIMIT}
            ) GROUP BY productId
        ) CROSS JOIN products ON id = soldId
        WHERE archived = 0 AND times > 0 ORDER BY times DESC, sortName ${LIMIT}`,
        [locationId, addDays(shop.today(), -days), locationId, lines, count],
    );
    return rows.map(row => ({ ...stockedProduct(row), bestSeller: true }));
};

/** A page of products for the till. Until it is searched or filtered, best sellers come first. */
export const listShelf = async (shop, options) => {
    if (options.query?.trim() || options.categoryId) return searchProducts(shop, options);
    const best = await listBestSellers(shop, options.locationId);
    const others = { sql: `id NOT ${IN_LIST}`, params: [list(best.map(({ id }) => id))] };
    const page = await searchProducts(shop, options, others);
    return options.offset ? page : { ...page, items: [...best, ...page.items] };
};

/** The `unitPrice` and `date` of this product on the customer's latest sales, or null. */
export const getLastPrice = async (shop, { customerId, productId }) => {
    const { sql, params } = await historyScope(shop, { contactId: customerId });
    const stored = await shop.db.get(
        `SELECT body FROM documents WHERE key IN (
            SELECT key FROM ${BY_CONTACT} WHERE ${sql} ORDER BY date DESC, at DESC ${LIMIT}
        ) AND instr(body, ?) AND ${NOT_REVERSED} ORDER BY date DESC, at DESC LIMIT 1`,
        [...params, "sale", SALES_FOR_LAST_PRICE, `"productId":${JSON.stringify(productId)}`],
    );
    if (!stored) return null;
    const { lines, date } = bodyOf(stored);
    return { date, unitPrice: lines.find(line => line.productId === productId).unitPrice };
};

/** What a cart line is checked against: its `product` with stock, and what was `lastPaid`. */
export const getLineFacts = async (shop, { productId, locationId, customerId }) => ({
    product: await getProduct(shop, productId, locationId),
    lastPaid: customerId ? await getLastPrice(shop, { customerId, productId }) : null,
});

const SALE_NUMBER = /^(?:([a-z\d.]+)-|([a-z]+))?(\d{1,9})$/i;

/** Sales with the number typed ("42" finds A-0042), and those of the customers that match. */
const matching = async (shop, query) => {
    const [, dashed, bare, counter = null] = SALE_NUMBER.exec(query) ?? [];
    const prefix = (dashed ?? bare ?? "").toUpperCase();
    const ids = [];
    for (const filter of ["all", "archived"]) {
        const { items } = await searchContacts(shop, { kind: "customer", query, filter });
        for (const { id } of items) ids.push(...(await accountOf(shop.db, id)).contactIds);
    }
    return {
        // A short number is inside many phone numbers, so it means a sale and not a customer.
        params: [
            counter && Number(counter),
            prefix && `${prefix}-`,
            list(/^\d{1,4}$/.test(query) ? [] : ids),
        ],
        sql: `key IN (
            SELECT key FROM documents INDEXED BY salesByCounter WHERE kind = 'sale'
                AND CAST(substr(number, instr(number, '-') + 1) AS INTEGER) = ? AND instr(number, ?) = 1
            UNION ALL SELECT key FROM ${BY_CONTACT} WHERE contactId ${IN_LIST} AND kind = 'sale')`,
    };
};

/** A page of `{ from, to, query }`'s sales, newest first. A cashier gets their own, of today. */
export const listSales = async (shop, options) => {
    const seesAll = shop.can("seeAllSales");
    const query = options.query?.trim();
    const conditions = [
        within(shop, seesAll ? options : { from: shop.today(), to: shop.today() }),
        !seesAll && { sql: "userId = ?", params: [shop.userId] },
        query ? await matching(shop, query) : { sql: "kind = 'sale'", params: [] },
    ].filter(Boolean);
    const sql = `SELECT ${STATUS_COLUMNS} FROM documents
        WHERE ${conditions.map(one => one.sql).join(" AND ")} ORDER BY date DESC, at DESC`;
    const params = conditions.flatMap(one => one.params);
    return pagedSql(shop.db, options, sql, params, withStatus(shop));
};
