import { amountOf, HUNDRED_PERCENT, scale, sum } from "../arithmetic.js";
import { LIMITS } from "../limits.js";
import { insist } from "../Refusal.js";

export const lineAmount = line => amountOf(line.qty, line.unitPrice);

export const lineNet = line => lineAmount(line) - line.discount;

export const lineCost = line => amountOf(line.qty, line.unitCost ?? 0);

/** `percent` is in thousandths, like a tax rate. */
export const percentDiscount = (line, percent) => scale(lineAmount(line), percent, HUNDRED_PERCENT);

export const taxOn = (base, { taxRate, pricesIncludeTax }) =>
    scale(base, taxRate, HUNDRED_PERCENT + (pricesIncludeTax ? taxRate : 0));

/** What a line earns once any tax inside its price is taken out. */
export const lineRevenue = (line, taxing) =>
    lineNet(line) - (taxing.pricesIncludeTax && line.taxable ? taxOn(lineNet(line), taxing) : 0);

/** The figures of a sale from its sums; `base` is what its taxable lines come to. */
export const priceSums = ({ subtotal, discount, base }, taxing) => {
    const tax = taxOn(base, taxing);
    const included = taxing.pricesIncludeTax ? tax : 0;
    const total = subtotal - discount + tax - included;
    return { subtotal, discount, tax, taxBase: base - included, total };
};

/** `taxing` is { taxRate, pricesIncludeTax }: the business, or a sale's own copy of them. */
export const priceLines = (lines, taxing) => {
    let subtotal = 0;
    let discount = 0;
    let base = 0;
    for (const line of lines) {
        const amount = lineAmount(line);
        subtotal += amount;
        discount += line.discount;
        if (line.taxable) base += amount - line.discount;
    }
    return priceSums({ subtotal, discount, base }, taxing);
};

export const tendered = tenders => sum(Object.values(tenders));

/** `tenders.cash` is what was handed over; cash beyond the total is change. */
export const settleTenders = (total, tenders) => {
    const given = tendered(tenders);
    const paid = Math.min(total, given);
    return { paid, change: given - paid, credit: total - paid };
};

/** A sale's figures, or the refusal that names what is wrong with it. */
export const checkSale = sale => {
    sale.lines.forEach((line, index) => {
        const fits = line.discount <= lineAmount(line);
        insist(fits, "discountTooLarge", {}, `lines.${index}.discount`);
    });
    const figures = priceLines(sale.lines, sale);
    const largest = Math.max(figures.subtotal, figures.total, sum(sale.lines, lineCost));
    insist(largest <= LIMITS.amount, "tooLarge");
    insist(tendered(sale.tenders) - (sale.tenders.cash ?? 0) <= figures.total, "overpaidByCard");
    const { paid, change, credit } = settleTenders(figures.total, sale.tenders);
    insist(credit === 0 || sale.contactId, "creditNeedsCustomer", {}, "customerId");
    return { ...figures, paid, change };
};

/** What the till kept of each tender. */
export const takings = sale => ({ ...sale.tenders, cash: (sale.tenders.cash ?? 0) - sale.change });

/** The ways a sale was paid, credit included. */
export const methodsOf = sale => {
    const kept = takings(sale);
    return [
        ...Object.keys(kept).filter(m => kept[m] > 0),
        ...(sale.paid < sale.total ? ["credit"] : []),
    ];
};
