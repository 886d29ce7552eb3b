import { amountOf, sum } from "../../Rules/arithmetic.js";
import { addDays } from "../../Rules/dates.js";
import { SLOW_MOVER_DAYS } from "../../Rules/stock/stock.js";
import { need } from "../act.js";
import { atLocations, within } from "../paging.js";
import { needProReports } from "./reports.js";

const NAMES = "body ->> 'name' AS name, body ->> 'sku' AS sku, body ->> 'unit' AS unit";

/** Every product sold in the period, less returns, by `sort`: revenue (before tax), grossProfit or sold. */
export const getTopProducts = async (shop, { sort = "revenue", ...filter }) => {
    need(shop, "seeReports");
    const { sql, params } = within(shop, filter);
    const rows = await shop.db.all(
        `SELECT productId AS id, ${NAMES}, sold, revenue, grossProfit FROM (
            SELECT productId, sum(sold) AS sold, sum(revenue) AS revenue,
                sum(revenue - cost) AS grossProfit
            FROM movements WHERE ${sql} AND sold <> 0 GROUP BY productId
        ) LEFT JOIN products ON products.id = productId
        WHERE sold <> 0 OR revenue <> 0 OR grossProfit <> 0 ORDER BY sortName`,
        params,
    );
    return { rows: rows.sort((a, b) => b[sort] - a[sort]) };
};

/**
 * Products in stock at the end of the period that had not sold in the 60 days up to it, with the
 * most money tied up first. `since` is the first of those days.
 */
export const getSlowMovers = async (shop, { to = shop.today(), locationId }) => {
    needProReports(shop);
    const since = addDays(to, 1 - SLOW_MOVER_DAYS);
    const here = atLocations(shop, locationId);
    const recently = within(shop, { from: since, to, locationId });
    const stocked = await shop.db.all(
        `SELECT id, ${NAMES}, body ->> 'cost' AS cost, qty FROM (
            SELECT productId, sum(qty) AS qty FROM (
                SELECT productId, qty FROM levels WHERE ${here.sql}
                UNION ALL SELECT productId, -qty FROM movements WHERE date > ? AND ${here.sql}
                UNION ALL SELECT productId, -drift FROM counts
                    WHERE drift <> 0 AND date > ? AND ${here.sql}
            ) GROUP BY productId
        ) JOIN products ON id = productId
        WHERE archived = 0 AND qty > 0 AND id NOT IN (
            SELECT productId FROM movements WHERE ${recently.sql} AND type IN ('sale', 'void')
            GROUP BY productId HAVING sum(sold) > 0
        ) ORDER BY sortName`,
        [...here.params, to, ...here.params, to, ...here.params, ...recently.params],
    );
    const rows = stocked
        .map(({ cost, ...product }) => ({ ...product, value: amountOf(product.qty, cost) }))
        .sort((a, b) => b.value - a.value);
    return { since, to, value: sum(rows, row => row.value), rows };
};
