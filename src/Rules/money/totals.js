import { minus, sum } from "../arithmetic.js";
import { METHODS } from "./methods.js";
import { leavesOwnDay } from "../records/undoing.js";

// Day totals are rows of date, location, measure and key, so a payment method or a tax rate is data.

/**
 * A document's rows of day totals. Each of `figures` is a measure's amount, or its amount for each key,
 * as an object or as pairs.
 */
export const dayTotals = ({ date, locationId }, figures) => {
    const rows = [];
    const add = (measure, key, amount) => {
        if (amount) rows.push({ date, locationId, measure, key, amount });
    };
    for (const measure in figures) {
        const figure = figures[measure];
        if (typeof figure !== "object") add(measure, "", figure);
        else if (Array.isArray(figure))
            for (const [key, amount] of figure) add(measure, key, amount);
        else for (const key in figure) add(measure, key, figure[key]);
    }
    return rows;
};

/** A month's totals are dated on its first day. */
export const monthOf = date => `${date.slice(0, 8)}01`;

export const undoneTotals = (doc, totals) =>
    totals.map(was => ({
        ...was,
        date: leavesOwnDay(doc) ? was.date : doc.date,
        amount: minus(was.amount),
    }));

/** What stands beneath profit, in order, and whether each measure adds to it or takes from it. */
const BENEATH_PROFIT = {
    stockLosses: -1,
    stockGains: 1,
    writeOffs: -1,
    recoveries: 1,
    notes: 1,
    tillDifference: 1,
};

/**
 * The measures that reports read. `takings`, `paidIn` and `paidOut` are keyed by method, and `tax`
 * and `taxBase` by rate. `uncosted` is the revenue of what was sold with no cost.
 */
const MEASURES = [
    ...["saleCount", "sales", "returns", "discount", "credit", "rounding", "cost", "uncosted"],
    ...["tax", "taxBase", "taxPaid", "takings", "paidIn", "paidOut"],
    ...Object.keys(BENEATH_PROFIT),
];

/** Adds rows up: each measure's sum, and in `by` its amount for each key. */
export const addUp = rows => {
    const totals = { by: {} };
    for (const measure of MEASURES) [totals[measure], totals.by[measure]] = [0, {}];
    for (const { measure, key, amount } of rows) {
        totals[measure] = (totals[measure] ?? 0) + amount;
        const keyed = (totals.by[measure] ??= {});
        if (key) keyed[key] = (keyed[key] ?? 0) + amount;
    }
    return totals;
};

export const grossProfitOf = ({ sales, tax, cost }) => sales - tax - cost;

/** `beneath` lists what stands between `profit` and `afterLosses`. A gain's `amount` is positive. */
export const profitOf = (totals, expenses) => {
    const grossProfit = grossProfitOf(totals);
    const profit = grossProfit - expenses;
    const beneath = Object.entries(BENEATH_PROFIT)
        .filter(([measure]) => totals[measure] !== 0)
        .map(([measure, sign]) => ({ measure, amount: sign * totals[measure] }));
    return { grossProfit, profit, beneath, afterLosses: profit + sum(beneath, one => one.amount) };
};

/** `byRate` has each rate above 0, lowest first. Its `base`, `taxed` and `untaxed` are before tax. */
export const taxOf = ({ sales, rounding, tax, taxPaid, by }) => {
    const byRate = Object.keys({ ...by.taxBase, ...by.tax })
        .map(key => ({ rate: Number(key), base: by.taxBase[key] ?? 0, tax: by.tax[key] ?? 0 }))
        .filter(({ rate }) => rate > 0)
        .sort((a, b) => a.rate - b.rate);
    const taxed = sum(byRate, one => one.base);
    return { byRate, taxed, untaxed: sales - rounding - tax - taxed, taxDue: tax - taxPaid };
};

/** `expenses` holds the amount spent by each method. */
export const cashOf = (totals, expenses) => {
    const { takings, paidIn, paidOut } = totals.by;
    const used = [takings, paidIn, paidOut, expenses].flatMap(Object.keys);
    const cashSales = takings.cash ?? 0;
    const byMethod = [...new Set([...METHODS, ...used])].map(method => {
        const flows = {
            sales: takings[method] ?? 0,
            paymentsIn: paidIn[method] ?? 0,
            paymentsOut: paidOut[method] ?? 0,
            expenses: expenses[method] ?? 0,
        };
        const net = flows.sales + flows.paymentsIn - flows.paymentsOut - flows.expenses;
        return { method, ...flows, net };
    });
    const all = name => sum(byMethod, line => line[name]);
    const cardAndTransferSales = all("sales") - cashSales;
    return {
        position: all("net") - cardAndTransferSales,
        cashSales,
        paymentsIn: all("paymentsIn"),
        paymentsOut: all("paymentsOut"),
        expenses: all("expenses"),
        cardAndTransferSales,
        byMethod,
    };
};
