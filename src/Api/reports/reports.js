import { groupBy } from "../../Database/groupBy.js";
import { sum } from "../../Rules/arithmetic.js";
import { isPro } from "../../Rules/business/plans.js";
import { insist } from "../../Rules/Refusal.js";
import { reaches } from "../../Rules/business/roles.js";
import { addUp, cashOf, grossProfitOf, profitOf } from "../../Rules/money/totals.js";
import { need } from "../act.js";
import { within } from "../paging.js";

// Every report takes `{ from, to, locationId }`, and reads day totals rather than sales.

const SUMS = "measure, key, sum(amount) AS amount";

export const needProReports = shop => {
    need(shop, "seeReports");
    insist(isPro(shop.business), "needsPro");
};

const totalsIn = async (shop, { sql, params }) =>
    addUp(await shop.db.all(`SELECT ${SUMS} FROM days WHERE ${sql} GROUP BY 1, 2`, params));

/** `{ name, amount }` for each value of `column`, largest first. */
const expensesBy = (shop, column, { sql, params }) =>
    shop.db.all(
        `SELECT ${column} AS name, sum(amount) AS amount FROM expenses
        WHERE archived = 0 AND ${sql} GROUP BY 1 ORDER BY 2 DESC`,
        params,
    );

/** The day totals, with `expenses` (and `byCategory`) and the figures of `profitOf`. */
export const getProfitAndLoss = async (shop, filter) => {
    need(shop, "seeReports");
    const scope = within(shop, filter);
    const [totals, byCategory] = await Promise.all([
        totalsIn(shop, scope),
        expensesBy(shop, "category", scope),
    ]);
    const expenses = sum(byCategory, category => category.amount);
    return { ...totals, byCategory, expenses, ...profitOf(totals, expenses) };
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

/** The day totals for each `period`, an SQL expression of the date, newest first. */
const totalsByPeriod = async (shop, period, { sql, params }) => {
    const rows = await shop.db.all(
        `SELECT ${period} AS period, ${SUMS} FROM days WHERE ${sql} GROUP BY 1, 2, 3 ORDER BY 1 DESC`,
        params,
    );
    return [...groupBy(rows, row => row.period)]
        .map(([name, own]) => ({ period: name, ...addUp(own) }))
        .filter(totals => totals.saleCount !== 0 || totals.returns !== 0);
};

const breakdown = async (shop, filter, period, withFigures) => {
    const scope = within(shop, filter);
    const [totals, rows] = await Promise.all([
        totalsIn(shop, scope),
        totalsByPeriod(shop, period, scope),
    ]);
    return { totals: withFigures(totals), rows: rows.map(withFigures) };
};

/** `{ totals, rows }`, with a row for each day that had a sale or a return. */
export const getDailySummary = async (shop, filter) => {
    need(shop, "seeReports");
    return breakdown(shop, filter, "date", day => ({ ...day, grossProfit: grossProfitOf(day) }));
};

/** `{ totals, rows }` by month. `taxBase` and `untaxed` are sales before tax. */
export const getTaxReport = async (shop, filter) => {
    needProReports(shop);
    return breakdown(shop, filter, "substr(date, 1, 7)", month => ({
        ...month,
        untaxed: month.sales - month.tax - month.taxBase,
    }));
};

/** Each location's profit and loss, best seller first. A closed one shows only if it traded. */
export const getBranchComparison = async (shop, filter) => {
    needProReports(shop);
    const locations = shop.allLocations.filter(
        ({ id }) => reaches(shop.member, id) && id === (filter.locationId ?? id),
    );
    const branches = await Promise.all(
        locations.map(async ({ id, name, archived }) => ({
            ...{ id, name, archived },
            ...(await getProfitAndLoss(shop, { ...filter, locationId: id })),
        })),
    );
    const rows = branches
        .filter(branch => !branch.archived || branch.saleCount || branch.returns || branch.expenses)
        .sort((a, b) => b.sales - a.sales);
    return { rows };
};
