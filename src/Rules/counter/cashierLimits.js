import { HUNDRED_PERCENT, ONE, scale } from "../arithmetic.js";
import { can } from "../business/roles.js";
import { amountAt, sizeOf } from "../products/packs.js";
import { Refusal } from "../Refusal.js";

/** A price that was typed lower is a discount too. */
const isWithin = (line, mostDiscount) => {
    const listed = amountAt(line, line.listPrice || line.unitPrice);
    const givenAway = listed - amountAt(line, line.unitPrice) + line.discount;
    // Selling by amount takes off less than a thousandth of the unit, and spreading a discount
    // over the lines can put one minor unit more on any of them.
    const slack = Math.max(Math.ceil(line.unitPrice / sizeOf(line)) - 1, line.share ? 1 : 0);
    return givenAway <= scale(listed, mostDiscount, HUNDRED_PERCENT) + slack;
};

const breachOn = (line, { fixedPrices, mostDiscount }) => {
    const { productId, name, listPrice, unitPrice } = line;
    if (fixedPrices && !productId) return new Refusal("amountLimit", { name });
    if (fixedPrices && listPrice && listPrice !== unitPrice)
        return new Refusal("priceLimit", { name });
    if (mostDiscount === undefined || isWithin(line, mostDiscount)) return null;
    return new Refusal("discountLimit", { name, most: mostDiscount / ONE });
};

/**
 * Refuses a sale that passes the owner's limits on cashiers and staff. Only the till asks: the
 * server refuses no sale. `lines` are the sale's own, `overLimit` is how far it takes the customer
 * past their credit limit, and `expired` names the lines that take expired stock. The Refusal lists
 * all of the sale's `breaches`, since one approval allows them all.
 */
export const checkCashierLimits = ({ member, business }, { lines, overLimit, expired = [] }) => {
    const limits = business.cashierLimits;
    if (!limits || can(member, "passLimits")) return;
    const breaches = [
        limits.keepCreditLimits && overLimit > 0 && new Refusal("creditLimitKept"),
        ...expired.map(name => limits.noExpiredStock && new Refusal("expiredLimit", { name })),
        ...lines.map(line => breachOn(line, limits)),
    ].filter(Boolean);
    const [first] = breaches;
    if (first) throw Object.assign(new Refusal(first.code, first.params), { breaches });
};
