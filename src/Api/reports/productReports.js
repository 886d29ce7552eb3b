import { IN_LIST, LIMIT, list } from "../../Database/connection.js";
import { groupBy } from "../../Database/groupBy.js";
import { bodyOf } from "../../Database/rows.js";
import { sumsQuery } from "../../Database/stock/sums.js";
import { sum } from "../../Rules/arithmetic.js";
import { addDays, ALL_TIME } from "../../Rules/dates.js";
import { insist } from "../../Rules/Refusal.js";
import { SLOW_MOVER_DAYS } from "../../Rules/stock/stock.js";
import { valueChanges } from "../../Rules/stock/valueTotals.js";
import { need } from "../act.js";
import { atLocations, inBatches, within } from "../paging.js";
import { needProReports } from "./reports.js";
import { totalsIn } from "./totals.js";

// Each report takes `{ from, to, locationId }`. With a `limit`, it gives only that many of its rows.

/** Each column of each row costs a driver more than parsing does, so a long list comes as one value. */
const allAsOne = async (db, names, sql, params) => {
    const fields = names.map(name => `'${name}', ${name}`);
    return bodyOf(
        await db.get(
            `SELECT json_group_array(json_object(${fields})) AS body FROM (${sql})`,
            params,
        ),
    );
};

const NAMES_AT_ONCE = 1000;

/** Adds each product's `name`, `sku`, `unit`, `sortName` and whether it is `archived`. */
const withNames = (db, rows) =>
    inBatches(rows, NAMES_AT_ONCE, async batch => {
        const products = await allAsOne(
            db,
            ["id", "name", "sku", "unit", "sortName", "archived"],
            `SELECT id, body ->> 'name' AS name, body ->> 'sku' AS sku, body ->> 'unit' AS unit,
                sortName, archived FROM products WHERE id ${IN_LIST}`,
            [list(batch.map(row => row.id))],
        );
        const byId = new Map(products.map(product => [product.id, product]));
        return batch.map(row => Object.assign(row, byId.get(row.id)));
    });

/** A sale gets its turn at the database between two slices of this many products at a location. */
const PLACES_AT_ONCE = 2500;

/** Joins what `read({ sql, params })` makes of each slice's query for its products' sums of `columns`. */
const readSums = async (shop, columns, { from, to, locationId }, read) => {
    const period = { from, to: to ?? ALL_TIME.to, today: shop.today() };
    const here = atLocations(shop, locationId);
    const parts = [];
    for (let after = ""; after !== undefined;) {
        const last = await shop.db.get(
            `SELECT productId FROM levels WHERE productId > ? ORDER BY productId LIMIT 1 OFFSET ${PLACES_AT_ONCE}`,
            [after],
        );
        const slice = {
            sql: `${here.sql} AND productId > ?${last ? " AND productId <= ?" : ""}`,
            params: [...here.params, after, ...(last ? [last.productId] : [])],
        };
        parts.push(await read(sumsQuery(columns, period, slice)));
        after = last?.productId;
    }
    return parts.flat();
};

const largestFirst = by => (a, b) => b[by] - a[by] || (a.sortName < b.sortName ? -1 : 1);

/**
 * The products that meet `where`, with their names and their sums of `columns`, largest `by` first.
 * `shown` gives other figures in their place, as SQL by name.
 */
const listProducts = async (shop, { limit, ...filter }, { columns, shown, where, by }) => {
    const names = shown ? Object.keys(shown) : columns;
    const figures = names.map(name => `${shown?.[name] ?? name} AS ${name}`);
    const rows = await readSums(shop, columns, filter, ({ sql, params }) =>
        allAsOne(
            shop.db,
            ["id", ...names],
            `SELECT productId AS id, ${figures} FROM (${sql}) WHERE ${where} ORDER BY ${by} DESC ${LIMIT}`,
            [...params, limit ?? -1],
        ),
    );
    const largest = rows.sort((a, b) => b[by] - a[by]).slice(0, limit);
    return (await withNames(shop.db, largest)).sort(largestFirst(by));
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
        shown: {
            sold: "sold",
            revenue: "revenue",
            grossProfit: "revenue - cost",
            uncosted: "max(0, uncosted)",
        },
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

/** Maps product ids to their `qty`, `value` and all that they had `sold`, less returns, by the end of `to`. */
const stockedOn = async (shop, filter) => {
    const columns = ["qty", "value", "sold"];
    const rows = await readSums(shop, columns, filter, ({ sql, params }) =>
        allAsOne(shop.db, ["productId", ...columns], sql, params),
    );
    return new Map(rows.map(row => [row.productId, row]));
};

/** Maps product ids to how much of them customers brought back in a period. */
const returnedIn = async (shop, filter) => {
    const { sql, params } = within(shop, filter);
    const rows = await shop.db.all(
        `SELECT productId, -sum(sold) AS qty
        FROM (SELECT id, date AS day FROM documents WHERE kind = 'return' AND ${sql})
        CROSS JOIN movements ON date = day AND documentId = id GROUP BY productId`,
        params,
    );
    return new Map(rows.map(row => [row.productId, row.qty]));
};

/** These ids, and those of the products that they have ever been converted from. */
const withSources = async (shop, ids, filter) => {
    const { sql, params } = within(shop, filter);
    const made = await shop.db.all(
        `SELECT DISTINCT body ->> 'productId' AS sourceId, body ->> 'targetId' AS id
        FROM documents WHERE kind = 'convert' AND ${sql}`,
        params,
    );
    const sources = groupBy(made, ({ id }) => id);
    const all = new Set(ids);
    for (const id of all) for (const { sourceId } of sources.get(id) ?? []) all.add(sourceId);
    return all;
};

/**
 * Products that were in stock both before and after the 60 days up to `to`, and did not sell in them,
 * with the most money tied up first. `since` is the first of those days.
 */
export const getSlowMovers = async (shop, { to = shop.today(), locationId }) => {
    needProReports(shop);
    const since = addDays(to, 1 - SLOW_MOVER_DAYS);
    const before = await stockedOn(shop, { to: addDays(since, -1), locationId });
    const after = await stockedOn(shop, { to, locationId });
    const returned = await returnedIn(shop, { from: since, to, locationId });
    const hasSold = id =>
        after.get(id).sold + (returned.get(id) ?? 0) > (before.get(id)?.sold ?? 0);
    const selling = await withSources(shop, [...after.keys()].filter(hasSold), { to, locationId });
    const slow = [...after]
        .filter(([id, { qty }]) => qty > 0 && before.get(id)?.qty > 0 && !selling.has(id))
        .map(([id, { qty, value }]) => ({ id, qty, value }));
    const rows = (await withNames(shop.db, slow))
        .filter(product => product.archived === 0)
        .sort(largestFirst("value"));
    return { since, to, value: sum(rows, row => row.value), rows };
};
