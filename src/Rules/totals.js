import { minus, sum } from "./arithmetic.js";
import { METHODS } from "./fields.js";
import { lineCost, takings } from "./sale.js";

/** The figures that are added up for each day and location. */
export const TOTALS = [
    "saleCount",
    "sales",
    "returns",
    "discount",
    "tax",
    "taxBase",
    "cost",
    "credit",
    "writeOffs",
    ...METHODS.flatMap(method => [`${method}Sales`, `${method}In`, `${method}Out`]),
];

const negated = figures =>
    Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, minus(value)]));

const undo = doc => {
    const figures = FIGURES[doc.target.kind]?.(doc.target);
    return figures && negated(figures);
};

const FIGURES = {
    sale: doc => {
        const kept = takings(doc);
        return {
            saleCount: 1,
            sales: doc.total,
            discount: doc.discount,
            tax: doc.tax,
            taxBase: doc.taxBase,
            cost: sum(doc.lines, lineCost),
            credit: doc.total - doc.paid,
            cashSales: kept.cash,
            cardSales: kept.card,
            transferSales: kept.transfer,
        };
    },
    return: doc => ({
        returns: doc.total,
        ...negated({
            sales: doc.total,
            tax: doc.tax,
            taxBase: doc.taxBase,
            cost: doc.restock ? doc.cost : 0,
            credit: doc.total - doc.refund,
            ...(doc.refund > 0 && { [`${doc.method}Sales`]: doc.refund }),
        }),
    }),
    payment: doc => ({ [doc.method + (doc.direction === "in" ? "In" : "Out")]: doc.amount }),
    // A debt that a supplier forgives is a gain.
    writeOff: doc => ({ writeOffs: doc.party === "customer" ? doc.amount : -doc.amount }),
    void: undo,
    reversal: undo,
};

/** What a record adds to a day, or null. A void takes its sale out of the sale's own day. */
export const totalsOf = doc => {
    const figures = !doc.partial && FIGURES[doc.kind]?.(doc);
    if (!figures) return null;
    const date = doc.kind === "void" ? doc.target.date : doc.date;
    return { date, locationId: doc.locationId, figures };
};

export const grossProfitOf = ({ sales, tax, cost }) => sales - tax - cost;

export const profitOf = (totals, expenses, stockLosses) => {
    const grossProfit = grossProfitOf(totals);
    const profit = grossProfit - expenses;
    return { grossProfit, profit, afterLosses: profit - stockLosses - totals.writeOffs };
};

/** `expenses` holds the amount spent by each method. */
export const cashOf = (totals, expenses) => {
    const byMethod = METHODS.map(method => {
        const flows = {
            sales: totals[`${method}Sales`],
            paymentsIn: totals[`${method}In`],
            paymentsOut: totals[`${method}Out`],
            expenses: expenses[method] ?? 0,
        };
        const net = flows.sales + flows.paymentsIn - flows.paymentsOut - flows.expenses;
        return { method, ...flows, net };
    });
    const all = name => sum(byMethod, line => line[name]);
    const cardAndTransferSales = all("sales") - totals.cashSales;
    return {
        position: all("net") - cardAndTransferSales,
        cashSales: totals.cashSales,
        paymentsIn: all("paymentsIn"),
        paymentsOut: all("paymentsOut"),
        expenses: all("expenses"),
        cardAndTransferSales,
        byMethod,
    };
};
