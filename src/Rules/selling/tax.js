import { HUNDRED_PERCENT, scale } from "../arithmetic.js";

// `taxing` is how a sale is taxed and rounded: `{ taxRate, pricesIncludeTax, gst, roundTo }`.
// A sale and its returns each keep their own copy of these fields.

const stateOf = taxNumber => /^\d\d/.exec(taxNumber?.trim() ?? "")?.[0];

/** India's GST is in "halves" (CGST and SGST) within a state, and "whole" (IGST) between states. */
const gstOf = (business, customer) => {
    if (business.country !== "IN" || !business.taxNumber) return undefined;
    const state = stateOf(customer?.taxNumber);
    return state && state !== stateOf(business.taxNumber) ? "whole" : "halves";
};

/** How the business taxes a sale to `customer`, who may be nobody. */
export const taxingOf = (business, customer) => ({
    taxRate: business.taxRate,
    pricesIncludeTax: business.pricesIncludeTax,
    gst: gstOf(business, customer),
    roundTo: business.roundTo ?? undefined,
});

export const taxingFrom = ({ taxRate, pricesIncludeTax, gst, roundTo }) => {
    return { taxRate, pricesIncludeTax, gst, roundTo };
};

/** The rate at which a line is taxed, or null if it is not. */
export const rateOf = (line, taxing) => (line.taxable ? (line.taxRate ?? taxing.taxRate) : null);

/** The tax on, or inside, `amount`. CGST and SGST are each rounded by themselves. */
export const taxOn = (amount, rate, { pricesIncludeTax, gst } = {}) => {
    const parts = gst === "halves" ? 2 : 1;
    return parts * scale(amount, rate, parts * (HUNDRED_PERCENT + (pricesIncludeTax ? rate : 0)));
};

/** The taxes that a sale or return shows: `{ name, rate, base, tax }`, named tax, cgst, sgst or igst. */
export const taxParts = ({ taxes, gst }) =>
    taxes
        .filter(({ rate }) => rate > 0)
        .flatMap(({ rate, base, tax }) =>
            gst === "halves"
                ? ["cgst", "sgst"].map(name => ({ name, rate: rate / 2, base, tax: tax / 2 }))
                : [{ name: gst ? "igst" : "tax", rate, base, tax }],
        );

/** The day totals `tax` and `taxBase` of a sale (`sign` 1) or a return (-1), by rate. */
export const taxTotals = ({ taxes }, sign) => ({
    tax: taxes.map(({ rate, tax }) => [String(rate), sign * tax]),
    taxBase: taxes.map(({ rate, base }) => [String(rate), sign * base]),
});
