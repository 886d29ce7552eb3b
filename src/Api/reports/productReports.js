import { IN_LIST, LIMIT, list } from "../../Database/connection.js";
import { sumsQuery } from "../../Database/stock/sums.js";
import { sum } from "../../Rules/arithmetic.js";
import { addDays, ALL_TIME } from "../../Rules/dates.js";
import { insist } from "../../Rules/Refusal.js";
import { SLOW_MOVER_DAYS } from "../../Rules/stock/stock.js";
import { valueChanges } from "../../Rules/stock/valueTotals.js";
import { need } from "../act.js";
import { atLocations, within } from "../paging.js";
import { needProReports } from "./reports.js";
import { totalsIn } from "./totals.js";

// Each report takes `{ from, to, locationId }`. With a `limit`, it gives only that many of its rows.

const NAMES = "body ->> 'name' AS name, body ->> 'sku' AS sku, body ->> 'unit' AS unit";

const sumsOf = (shop, columns, { from, to, locationId }) =>
    sumsQuery(
        columns,
        { from, to: to ?? ALL_TIME.to, today: shop.today() },
        atLocations(shop, locationId),
    );

/** The products that meet `where`, with their names and their sums of `columns`, largest `by` first. */
const listProducts = (shop, { limit = -1, ...filter }, { columns, shown = columns, where, by }) => {
    const { sql, params } = sumsOf(shop, columns, filter);
    return shop.db.all(
        `SELECT ranked.*, ${NAMES} FROM (
            SELECT productId AS id, ${shown} FROM (${sql}) WHERE ${where} ORDER BY ${by} DESC ${LIMIT}
        ) ranked LEFT JOIN products USING (id) ORDER BY ranked.${by} DESC, sortName`,
        [...params, limit],
    );
};

/**
 * What was sold with no cost in the period, and did not get one within it: the `revenue` in all, the
 * part of it that was `amountOnly` lines, and `rows` with each product's part as `uncosted`.
 */
export const getUncostedSales = async (shop, filter) => {
    need(shop, "seeReports");
    const totals = await totalsIn(shop, filter);
    const amountOnly = Math.max(0, totals.amountOnly ?? 0);
    const query = { columns: ["uncosted"], where: "uncosted > 0", by: "uncosted" };
    const rows = totals.uncosted ? await listProducts(shop, filter, query) : [];
    return { revenue: amountOnly + sum(rows, row => row.uncosted), amountOnly, rows };
};

export const TOP_SORTS = ["revenue", "grossProfit", "sold"];

/** The products sold in the period, less returns, by `sort`. Revenue is before tax. */
export const getTopProducts = async (shop, { sort = "revenue", ...filter }) => {
    need(shop, "seeReports");
    insist(TOP_SORTS.includes(sort), "invalid", { path: "sort" });
    const rows = await listProducts(shop, filter, {
        columns: ["sold", "revenue", "cost", "uncosted"],
        shown: "sold, revenue, revenue - cost AS grossProfit, max(0, uncosted) AS uncosted",
        where: "sold OR revenue OR cost",
        by: sort,
    });
    return { rows };
};

/** How the stock's value went from `opening` to `closing`, and each product's `qty` and `value` then. */
export const getStockValue = async (shop, { from, ...until }) => {
    need(shop, "seeReports");
    const changesIn = async filter => valueChanges(await totalsIn(shop, filter));
    const held = { columns: ["qty", "value"], where: "qty OR value", by: "value" };
    const [changes, ever, rows] = await Promise.all([
        changesIn({ ...until, from }),
        changesIn(until),
        listProducts(shop, until, held),
    ]);
    const closing = sum(Object.values(ever));
    return { opening: closing - sum(Object.values(changes)), ...changes, closing, rows };
};

/** The ids of the products sold in a period, and of those that they are converted from. */
const sellingIn = async (shop, filter) => {
    const [recently, ever] = [within(shop, filter), within(shop, { ...filter, from: undefined })];
    const rows = await shop.db.all(
        `WITH RECURSIVE made AS MATERIALIZED (
            SELECT DISTINCT body ->> 'productId' AS sourceId, body ->> 'targetId' AS id
            FROM documents WHERE kind = 'convert' AND ${ever.sql}
        ), selling (id) AS (
            SELECT productId FROM movements WHERE ${recently.sql} AND sold > 0
            UNION SELECT sourceId FROM selling JOIN made USING (id)
        ) SELECT id FROM selling`,
        [...ever.params, ...recently.params],
    );
    return new Set(rows.map(row => row.id));
};

/**
 * Products that were in stock both before and after the 60 days up to `to`, and did not sell in them,
 * with the most money tied up first. `since` is the first of those days.
 */
export const getSlowMovers = async (shop, { to = shop.today(), locationId }) => {
    needProReports(shop);
    const since = addDays(to, 1 - SLOW_MOVER_DAYS);
    const stockedOn = async date => {
        const { sql, params } = sumsOf(shop, ["qty", "value"], { to: date, locationId });
        const rows = await shop.db.all(`SELECT * FROM (${sql}) WHERE qty > 0`, params);
        return new Map(rows.map(({ productId, ...stock }) => [productId, stock]));
    };
    const [before, after] = [await stockedOn(addDays(since, -1)), await stockedOn(to)];
    const selling = await sellingIn(shop, { from: since, to, locationId });
    const slow = [...after.keys()].filter(id => before.has(id) && !selling.has(id));
    const products = await shop.db.all(
        `SELECT id, ${NAMES} FROM products WHERE id ${IN_LIST} AND +archived = 0 ORDER BY sortName`,
        [list(slow)],
    );
    const rows = products
        .map(product => ({ ...product, ...after.get(product.id) }))
        .sort((a, b) => b.value - a.value);
    return { since, to, value: sum(rows, row => row.value), rows };
};
