import { HUNDRED_PERCENT, ONE, scale } from "../arithmetic.js";
import { can } from "../business/roles.js";
import { amountAt, sizeOf } from "../products/packs.js";
import { insist } from "../Refusal.js";

/** The codes of the refusals that the member's PIN can overrule. */
export const LIMIT_CODES = ["priceLimit", "discountLimit", "creditLimitKept", "expiredLimit"];

/** A price that was typed lower is a discount too. */
const isWithin = (line, mostDiscount) => {
    const listed = amountAt(line, line.listPrice || line.unitPrice);
    const givenAway = listed - amountAt(line, line.unitPrice) + line.discount;
    // Selling by amount takes off less than a thousandth of the unit, and spreading a discount
    // over the lines can put one minor unit more on any of them.
    const slack = Math.max(Math.ceil(line.unitPrice / sizeOf(line)) - 1, line.share ? 1 : 0);
    return givenAway <= scale(listed, mostDiscount, HUNDRED_PERCENT) + slack;
};

/**
 * Refuses a sale that passes the owner's limits on cashiers and staff. Only the till asks: the
 * server refuses no sale. `lines` are the sale's own, `overLimit` is how far it takes the customer
 * past their credit limit, and `expired` names the lines that take expired stock.
 */
export const checkCashierLimits = ({ member, business }, { lines, overLimit, expired = [] }) => {
    if (!business.cashierLimits || can(member, "passLimits")) return;
    const { fixedPrices, mostDiscount, keepCreditLimits, noExpiredStock } = business.cashierLimits;
    for (const line of lines) {
        const { name, listPrice, unitPrice } = line;
        insist(!(fixedPrices && listPrice && listPrice !== unitPrice), "priceLimit", { name });
        if (mostDiscount === undefined) continue;
        insist(isWithin(line, mostDiscount), "discountLimit", { name, most: mostDiscount / ONE });
    }
    insist(!(keepCreditLimits && overLimit > 0), "creditLimitKept");
    insist(!(noExpiredStock && expired.length > 0), "expiredLimit", { name: expired[0] });
};
