import { scale, sum } from "../arithmetic.js";
import { insist } from "../Refusal.js";
import { lineCost, lineRevenue, priceLines } from "./pricing.js";
import { sliceBatches } from "../stock/stock.js";

/** How much of each of a sale's lines has not come back yet. */
export const remainingQuantities = (sale, returns) => {
    const left = sale.lines.map(line => line.qty);
    for (const { lines } of returns) for (const { line, qty } of lines) left[line] -= qty;
    return left;
};

const partOf = (line, qty) => ({ ...line, qty, discount: scale(line.discount, qty, line.qty) });

const figuresOf = (lines, sale) => ({ ...priceLines(lines, sale), cost: sum(lines, lineCost) });

/**
 * Prices a return as the sale, less earlier returns, less what the customer keeps. However a sale
 * comes back, its returns therefore add up to exactly what it charged.
 */
export const priceReturn = (sale, earlier, picked) => {
    const left = remainingQuantities(sale, earlier);
    const lines = picked.map(({ line, qty }, index) => {
        const sold = sale.lines[line];
        insist(sold, "invalid", { path: `lines.${index}.line` });
        insist(qty <= left[line], "returnTooMuch", { name: sold.name }, `lines.${index}.qty`);
        const before = partOf(sold, left[line]);
        const after = partOf(sold, left[line] - qty);
        const batches = sliceBatches(sold.batches, sold.qty - left[line], qty);
        left[line] -= qty;
        return {
            line,
            productId: sold.productId,
            name: sold.name,
            qty,
            unitPrice: sold.unitPrice,
            unitCost: sold.unitCost,
            revenue: lineRevenue(before, sale) - lineRevenue(after, sale),
            cost: lineCost(before) - lineCost(after),
            batches,
        };
    });
    const keptLines = sale.lines.map((line, index) => partOf(line, left[index]));
    const whole = figuresOf(sale.lines, sale);
    const kept = figuresOf(keptLines, sale);
    const share = key => Math.max(0, whole[key] - sum(earlier, one => one[key]) - kept[key]);
    return {
        lines,
        total: share("total"),
        tax: share("tax"),
        taxBase: share("taxBase"),
        cost: share("cost"),
    };
};

/** How far rounding can move a return that was priced without sight of the others. */
export const roundingSlack = returns => 4 * sum(returns, one => one.lines.length + 1);

/** A return first clears what is open on its bill; only the rest can be paid back. */
export const refundOf = (total, openOnBill, method) =>
    method === "account" ? 0 : total - Math.min(total, openOnBill);
