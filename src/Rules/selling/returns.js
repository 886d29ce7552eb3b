import { scale, sum } from "../arithmetic.js";
import { only } from "../records/only.js";
import { insist } from "../Refusal.js";
import { spread } from "../spread.js";
import { sliceBatches } from "../stock/stock.js";
import { lineAmount, lineRevenue, priceLines } from "./pricing.js";

/** How much of each of a sale's lines has not come back yet. */
export const remainingQuantities = (sale, returns) => {
    const left = sale.lines.map(line => line.qty);
    for (const { lines } of returns) for (const { line, qty } of lines) left[line] -= qty;
    return left;
};

/** Rounding could make the discount on part of a free line more than its amount. */
const partOf = (line, qty) => {
    const part = { ...line, qty };
    return { ...part, discount: Math.min(scale(line.discount, qty, line.qty), lineAmount(part)) };
};

const AS_SOLD = [
    ...["productId", "name", "unit", "pack", "unitPrice"],
    ...["taxable", "taxRate", "taxCode", "untracked"],
];

/**
 * Prices a return as the sale, less earlier returns, less what the customer keeps. However a sale
 * comes back, its returns therefore add up to exactly what it charged.
 */
export const priceReturn = (sale, earlier, picked) => {
    const left = remainingQuantities(sale, earlier);
    const lines = picked.map(({ line, qty, value }, index) => {
        const sold = sale.lines[line];
        insist(sold, "invalid", { path: `lines.${index}.line` });
        insist(qty <= left[line], "returnTooMuch", { name: sold.name }, `lines.${index}.qty`);
        const before = partOf(sold, left[line]);
        const after = partOf(sold, left[line] - qty);
        const batches = sliceBatches(sold.batches, sold.qty - left[line], qty);
        left[line] -= qty;
        return {
            line,
            ...only(sold, AS_SOLD),
            qty,
            amount: lineAmount(before) - lineAmount(after),
            discount: before.discount - after.discount,
            revenue: lineRevenue(before, sale) - lineRevenue(after, sale),
            batches,
            value,
        };
    });
    const keptLines = sale.lines.map((line, index) => partOf(line, left[index]));
    const others = [...earlier, priceLines(keptLines, sale)];
    const share = figure => Math.max(0, figure(sale) - sum(others, figure));
    const taxes = sale.taxes
        .map(({ rate }) => {
            const atRate = key => doc => doc.taxes.find(one => one.rate === rate)?.[key] ?? 0;
            return { rate, base: share(atRate("base")), tax: share(atRate("tax")) };
        })
        .filter(({ base, tax }) => base > 0 || tax > 0);
    const paid = { total: share(doc => doc.total), tax: sum(taxes, one => one.tax) };
    return asPaid(sale, { lines, taxes }, paid);
};

/**
 * A priced return's figures, made to add up to the `total` and `tax` that were paid back. Those differ
 * by rounding when two devices each priced a return without sight of the other's.
 */
export const asPaid = (sale, { lines, taxes }, { total, tax }) => {
    const subtotal = sum(lines, lineAmount);
    const discount = sum(lines, line => line.discount);
    const rated = tax > 0 && !taxes.some(one => one.tax > 0) ? withTopRate(sale, taxes) : taxes;
    const shares = spread(
        tax,
        rated.map(one => one.tax),
    );
    return {
        ...{ lines, subtotal, discount, tax, total },
        taxes: rated.map((one, n) => ({ ...one, tax: shares[n] })),
        rounding: total - (subtotal - discount + (sale.pricesIncludeTax ? 0 : tax)),
    };
};

/** Tax that rounding left at no rate goes to the sale's highest. */
const withTopRate = (sale, taxes) => {
    const rate = sale.taxes.at(-1)?.rate ?? sale.taxRate;
    const base = taxes.find(one => one.rate === rate)?.base ?? 0;
    return [...taxes.filter(one => one.rate !== rate), { rate, base, tax: 1 }];
};

/** Whether rounding explains how what was `paid` differs from a return `priced` after `earlier` ones. */
export const returnIsNear = (sale, earlier, priced, paid) => {
    const all = [...earlier, priced];
    const slack = 8 * sum(all, one => one.lines.length + 1);
    const steps = (sale.roundTo ?? 0) * all.length;
    return (
        Math.abs(priced.total - paid.total) <= slack + steps &&
        Math.abs(priced.tax - paid.tax) <= slack
    );
};

/** A return first clears what is open on its bill; only the rest can be paid back. */
export const refundOf = (total, openOnBill, method) =>
    method === "account" ? 0 : total - Math.min(total, openOnBill);
