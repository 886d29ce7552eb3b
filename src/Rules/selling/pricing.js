import { HUNDRED_PERCENT, scale, sum } from "../arithmetic.js";
import { LIMITS } from "../limits.js";
import { amountAt } from "../products/packs.js";
import { insist } from "../Refusal.js";
import { spread } from "../spread.js";
import { rateOf, taxOn } from "./tax.js";

/** What a line comes to before its discount. A return's line records that itself. */
export const lineAmount = line => line.amount ?? amountAt(line, line.unitPrice);

export const lineNet = line => lineAmount(line) - line.discount;

/** `percent` is in thousandths, like a tax rate. */
export const percentOf = (amount, percent) => scale(amount, percent, HUNDRED_PERCENT);

/** What a line earns once any tax inside its price is taken out. */
export const lineRevenue = (line, taxing) => {
    const net = lineNet(line);
    return taxing.pricesIncludeTax ? net - taxOn(net, rateOf(line, taxing) ?? 0, taxing) : net;
};

/** Spreads a discount on the whole sale over its lines. Each one's `share` adds to its `discount`. */
export const withSaleDiscount = (lines, saleDiscount) => {
    if (!saleDiscount) return lines;
    const shares = spread(saleDiscount, lines.map(lineNet));
    return lines.map((line, n) =>
        shares[n] ? { ...line, discount: line.discount + shares[n], share: shares[n] } : line,
    );
};

export const roundedTo = (amount, step) => (step > 0 ? scale(amount, 1, step) * step : amount);

/** The figures of a sale from its sums. `taxed` maps each rate to what the lines at it come to. */
export const priceSums = ({ subtotal, discount, taxed }, taxing) => {
    const { pricesIncludeTax, roundTo } = taxing;
    const taxes = [];
    for (const [rate, amount] of taxed) {
        if (amount === 0) continue;
        const tax = taxOn(amount, rate, taxing);
        taxes.push({ rate, base: amount - (pricesIncludeTax ? tax : 0), tax });
    }
    taxes.sort((a, b) => a.rate - b.rate);
    const tax = sum(taxes, one => one.tax);
    const exact = subtotal - discount + (pricesIncludeTax ? 0 : tax);
    const total = roundedTo(exact, roundTo);
    return { subtotal, discount, tax, taxes, rounding: total - exact, total };
};

/** Adds a line (`sign` 1) to sums, or takes it off (-1), in place. */
export const addLine = (sums, line, sign, taxing) => {
    const { taxed } = sums;
    const amount = lineAmount(line);
    const rate = rateOf(line, taxing);
    sums.subtotal += sign * amount;
    sums.discount += sign * line.discount;
    if (rate !== null) taxed.set(rate, (taxed.get(rate) ?? 0) + sign * (amount - line.discount));
    return sums;
};

export const sumsOf = (lines, taxing) => {
    const sums = { subtotal: 0, discount: 0, taxed: new Map() };
    for (const line of lines) addLine(sums, line, 1, taxing);
    return sums;
};

export const priceLines = (lines, taxing) => priceSums(sumsOf(lines, taxing), taxing);

export const tendered = tenders => sum(Object.values(tenders));

/** `tenders.cash` is what was handed over; cash beyond the total is change. */
export const settleTenders = (total, tenders) => {
    const given = tendered(tenders);
    const paid = Math.min(total, given);
    return { paid, change: given - paid, credit: total - paid };
};

/** A sale's lines and figures, or the refusal that names what is wrong with it. */
export const checkSale = sale => {
    sale.lines.forEach((line, index) => {
        const fits = line.discount <= lineAmount(line);
        insist(fits, "discountTooLarge", {}, `lines.${index}.discount`);
    });
    const fits = !sale.saleDiscount || sale.saleDiscount <= sum(sale.lines, lineNet);
    insist(fits, "saleDiscountTooLarge", {}, "discount");
    const lines = withSaleDiscount(sale.lines, sale.saleDiscount);
    const figures = priceLines(lines, sale);
    insist(Math.max(figures.subtotal, figures.total) <= LIMITS.amount, "tooLarge");
    insist(tendered(sale.tenders) - (sale.tenders.cash ?? 0) <= figures.total, "overpaidByCard");
    const { paid, change, credit } = settleTenders(figures.total, sale.tenders);
    insist(credit === 0 || sale.contactId, "creditNeedsCustomer", {}, "customerId");
    return { lines, ...figures, paid, change };
};

/** What the till kept of each tender. */
export const takings = sale => ({ ...sale.tenders, cash: (sale.tenders.cash ?? 0) - sale.change });

/** What a correction takes (above zero) or hands back (below), for each method where they differ. */
export const takingsDifference = (sale, corrected) => {
    const [now, before] = [takings(sale), takings(corrected)];
    return Object.fromEntries(
        Object.keys({ ...before, ...now })
            .map(method => [method, (now[method] ?? 0) - (before[method] ?? 0)])
            .filter(([, amount]) => amount !== 0),
    );
};

/** The ways a sale was paid, credit included. */
export const methodsOf = sale => {
    const kept = takings(sale);
    return [
        ...Object.keys(kept).filter(m => kept[m] > 0),
        ...(sale.paid < sale.total ? ["credit"] : []),
    ];
};
