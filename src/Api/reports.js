import { amountOf, sum } from "../Rules/arithmetic.js";
import { cashOf, profitOf, TOTALS } from "../Rules/totals.js";
import { need } from "./act.js";
import { within } from "./paging.js";

// Every report takes `{ from, to, locationId }`, and reads day totals rather than sales.

export const SUMS = TOTALS.map(name => `coalesce(sum(${name}), 0) AS ${name}`).join(", ");

const totalsIn = (shop, { sql, params }) =>
    shop.db.get(`SELECT ${SUMS} FROM days WHERE ${sql}`, params);

/** `{ name, amount }` for each value of `column`, largest first. */
export const expensesBy = (shop, column, { sql, params }) =>
    shop.db.all(
        `SELECT ${column} AS name, sum(amount) AS amount FROM expenses
        WHERE archived = 0 AND ${sql} GROUP BY 1 ORDER BY 2 DESC`,
        params,
    );

const stockLossesIn = async (shop, { sql, params }) => {
    const { lost } = await shop.db.get(
        `SELECT coalesce(sum(cost), 0) AS lost FROM movements INDEXED BY movementsLost
        WHERE type IN ('adjust', 'count') AND ${sql}`,
        params,
    );
    const drifts = await shop.db.all(
        `SELECT drift, unitCost FROM counts WHERE drift <> 0 AND ${sql}`,
        params,
    );
    return lost - sum(drifts, count => amountOf(count.drift, count.unitCost));
};

/** The day totals, with `expenses` (and `byCategory`), `stockLosses` and the three profit figures. */
export const getProfitAndLoss = async (shop, filter) => {
    need(shop, "seeReports");
    const scope = within(shop, filter);
    const [totals, byCategory, stockLosses] = await Promise.all([
        totalsIn(shop, scope),
        expensesBy(shop, "category", scope),
        stockLossesIn(shop, scope),
    ]);
    const expenses = sum(byCategory, category => category.amount);
    return {
        ...totals,
        byCategory,
        expenses,
        stockLosses,
        ...profitOf(totals, expenses, stockLosses),
    };
};

export const getCashPosition = async (shop, filter = {}) => {
    need(shop, "seeReports");
    const scope = within(shop, filter);
    const [totals, spent] = await Promise.all([
        totalsIn(shop, scope),
        expensesBy(shop, "method", scope),
    ]);
    return cashOf(totals, Object.fromEntries(spent.map(({ name, amount }) => [name, amount])));
};
