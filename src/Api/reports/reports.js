import { groupBy } from "../../Database/groupBy.js";
import { sum } from "../../Rules/arithmetic.js";
import { isPro } from "../../Rules/business/plans.js";
import { reaches } from "../../Rules/business/roles.js";
import { categoryKey } from "../../Rules/money/expense.js";
import { cashOf, grossProfitOf, profitOf, taxOf } from "../../Rules/money/totals.js";
import { insist } from "../../Rules/Refusal.js";
import { need } from "../act.js";
import { within } from "../paging.js";
import { totalsByDay, totalsByMonth, totalsIn } from "./totals.js";

// Every report takes `{ from, to, locationId }`, and reads day totals rather than sales.

export const needProReports = shop => {
    need(shop, "seeReports");
    insist(isPro(shop.business), "needsPro");
};

/** `{ name, amount }` for each value of `column`, largest first. */
const expensesBy = (shop, column, filter) => {
    const { sql, params } = within(shop, filter);
    return shop.db.all(
        `SELECT ${column} AS name, sum(amount) AS amount FROM expenses
        WHERE archived = 0 AND ${sql} GROUP BY 1 ORDER BY 2 DESC`,
        params,
    );
};

/** Two devices may each have spelt a category their own way. */
const joinSpellings = categories =>
    [...groupBy(categories, ({ name }) => categoryKey(name)).values()]
        .map(same => ({ name: same[0].name, amount: sum(same, one => one.amount) }))
        .sort((a, b) => b.amount - a.amount);

/** The day totals, with `expenses` (and `byCategory`) and the figures of `profitOf`. */
export const getProfitAndLoss = async (shop, filter) => {
    need(shop, "seeReports");
    const [totals, spent] = await Promise.all([
        totalsIn(shop, filter),
        expensesBy(shop, "category", filter),
    ]);
    const expenses = sum(spent, category => category.amount);
    return { ...totals, byCategory: joinSpellings(spent), expenses, ...profitOf(totals, expenses) };
};

export const getCashPosition = async (shop, filter = {}) => {
    need(shop, "seeReports");
    const [totals, spent] = await Promise.all([
        totalsIn(shop, filter),
        expensesBy(shop, "method", filter),
    ]);
    return cashOf(totals, Object.fromEntries(spent.map(({ name, amount }) => [name, amount])));
};

const breakdown = async (shop, filter, totalsByPeriod, figuresOf, measures) => {
    const [totals, rows] = await Promise.all([
        totalsIn(shop, filter),
        totalsByPeriod(shop, filter),
    ]);
    const withFigures = one => Object.assign(one, figuresOf(one));
    return {
        totals: withFigures(totals),
        rows: rows.filter(row => measures.some(name => row[name] !== 0)).map(withFigures),
    };
};

/** `{ totals, rows }`, with a row for each day that had a sale, a return or a cost of goods sold. */
export const getDailySummary = async (shop, filter) => {
    need(shop, "seeReports");
    const figuresOf = day => ({ grossProfit: grossProfitOf(day) });
    return breakdown(shop, filter, totalsByDay, figuresOf, ["saleCount", "returns", "cost"]);
};

/** `{ totals, rows }` by month, each with the figures of `taxOf`. */
export const getTaxReport = async (shop, filter) => {
    needProReports(shop);
    return breakdown(shop, filter, totalsByMonth, taxOf, ["saleCount", "returns", "taxPaid"]);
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
