import { HUNDRED_PERCENT } from "../arithmetic.js";
import { decimalsOf } from "../currencies.js";
import { LIMITS } from "../limits.js";
import { insist } from "../Refusal.js";
import { lineAmount, lineCost, lineNet, lineRevenue, percentOf } from "./pricing.js";
import { rateOf } from "./tax.js";
import { isExpired, sellingOrder, takeFrom } from "../stock/stock.js";

export const ONE = 1000;
export const NO_SUMS = { subtotal: 0, discount: 0, taxed: {} };

/** A line keeps the price at which it was rung up, whatever happens to the product afterwards. */
export const lineOf = ({ id, name, unit, price, taxable }) => ({
    ...{ productId: id, name, unit, taxable },
    ...{ qty: 0, unitPrice: price, listPrice: price, discount: 0, percent: null },
});

/** A `percent` discount follows the line's amount; a fixed one is cut down to it. */
export const changeLine = (before, changes) => {
    const line = { ...before, ...changes };
    insist(line.qty > 0, "aboveZero", {}, "qty");
    insist(line.qty <= LIMITS.qty && lineAmount(line) <= LIMITS.amount, "tooLarge", {}, "qty");
    insist(line.percent <= HUNDRED_PERCENT, "discountTooLarge", {}, "percent");
    if (line.percent) return { ...line, discount: percentOf(lineAmount(line), line.percent) };
    insist((changes.discount ?? 0) <= lineAmount(line), "discountTooLarge", {}, "discount");
    return { ...line, discount: Math.min(line.discount, lineAmount(line)) };
};

/** Running sums, so that a long cart is not added up again at each scan. `sign` is 1 or -1. */
export const withLine = (sums, line, sign, taxing) => {
    if (!line) return sums;
    const rate = rateOf(line, taxing);
    const { taxed } = sums;
    return {
        subtotal: sums.subtotal + sign * lineAmount(line),
        discount: sums.discount + sign * line.discount,
        taxed:
            rate === null ? taxed : { ...taxed, [rate]: (taxed[rate] ?? 0) + sign * lineNet(line) },
    };
};

/** `product` has its `qty` and `batches` at the till, and a `cost` unless a cashier is asking. */
export const lineWarnings = (line, product, { today, taxing }) => {
    const batches = product.batches.map(batch => ({ ...batch }));
    const taken = takeFrom(sellingOrder(batches, today), line.qty) ?? [];
    const found = {
        short: line.qty > product.qty,
        expired: taken.some(batch => isExpired(batch, today)),
        belowCost: lineRevenue(line, taxing) < lineCost({ ...line, unitCost: product.cost }),
    };
    return Object.keys(found).filter(warning => found[warning]);
};

/** How far past their limit `credit` more would take a customer; 0 when within it. */
export const overLimit = ({ balance, creditLimit }, credit) =>
    Number.isInteger(creditLimit) ? Math.max(0, balance + credit - creditLimit) : 0;

const NOTES = [1, 5];

/** The three round sums that a customer is most likely to hand over for `total`. */
export const quickCash = (total, currency) => {
    const amounts = new Set();
    for (let unit = 10 ** decimalsOf(currency); amounts.size < 3; unit *= 10) {
        for (const note of NOTES.map(size => size * unit).filter(size => size * 50 > total)) {
            const amount = Math.ceil((total || 1) / note) * note;
            if (amount > total) amounts.add(amount);
        }
    }
    return [...amounts].slice(0, 3);
};

/** What is handed over for a way of paying, from the amounts typed. Blank cash is the exact sum. */
export const tendersFor = (way, total, typed) =>
    ({
        cash: { cash: typed.received ?? total },
        card: { card: total },
        transfer: { transfer: total },
        credit: { cash: typed.deposit ?? 0 },
        split: { cash: typed.cash ?? 0, card: typed.card ?? 0, transfer: typed.transfer ?? 0 },
    })[way];
