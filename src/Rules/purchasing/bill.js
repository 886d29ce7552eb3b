import * as v from "valibot";
import { scale, sum } from "../arithmetic.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { amountAt, packField, sizeOf } from "../products/packs.js";
import { insist } from "../Refusal.js";
import { spread } from "../spread.js";

// The arithmetic of a supplier's bill, which deliveries, goods sent back and orders share.

/** A line has either a `unitCost`, for one unit or one pack, or an `amount` for all of it. */
export const billLine = {
    productId: f.id,
    name: f.name,
    pack: packField,
    qty: f.positiveQty,
    unitCost: v.optional(f.amount),
    amount: v.optional(f.amount),
};

export const billTax = { tax: v.optional(f.amount), taxClaimed: f.flag };

/** Whether this business claims back the tax on its suppliers' bills. */
export const claimsTax = ({ taxRate, taxNumber }) => Boolean(taxRate || taxNumber);

export const lineAmount = line => line.amount ?? amountAt(line, line.unitCost);

export const linesTotal = lines => sum(lines, lineAmount);

/** All that came on a line, free goods included. */
export const qtyWithFree = line => line.qty + (line.free ?? 0);

export const billTotal = ({ lines, discount = 0, charges = 0, tax = 0 }) =>
    linesTotal(lines) - discount + charges + tax;

export const claimedTax = bill => (bill.taxClaimed ? (bill.tax ?? 0) : 0);

/** What each line's goods cost: its amount, and its share of whatever else is not claimed back. */
export const lineValues = bill => {
    const amounts = bill.lines.map(lineAmount);
    const shares = spread(billTotal(bill) - claimedTax(bill) - sum(amounts), amounts);
    return amounts.map((amount, index) => amount + shares[index]);
};

/** A bill's total, or the refusal that names what is wrong with it. */
export const checkBill = bill => {
    const { lines, discount = 0, charges = 0 } = bill;
    lines.forEach((line, index) => {
        insist(qtyWithFree(line) > 0, "aboveZero", {}, `lines.${index}.qty`);
        const hasOnePrice = (line.amount === undefined) !== (line.unitCost === undefined);
        insist(hasOnePrice, "costOrAmount", {}, `lines.${index}.unitCost`);
    });
    const total = billTotal(bill);
    insist(total + discount <= LIMITS.amount, "tooLarge");
    insist(discount <= linesTotal(lines) + charges, "billDiscountTooLarge", {}, "discount");
    return total;
};

// A `price` is an `amount` for a `qty`, so that 2,000 for 7 stays exact. One that nobody charged,
// such as the average cost, says `isEstimate`.

/** The cost of one of a line's units or packs at a price, rounded. */
export const costOfOne = (line, price) => scale(sizeOf(line), price.amount, price.qty);

/** A line's `unitCost` at a price, or its `amount` where a rounded cost would change that. */
export const atPrice = (line, price) => {
    const unitCost = costOfOne(line, price);
    const amount = scale(line.qty, price.amount, price.qty);
    return price.isEstimate || amountAt(line, unitCost) === amount ? { unitCost } : { amount };
};

/** What lines of one product were charged at. Free goods do not lower it. */
export const priceOfLines = lines => {
    const paidFor = lines.filter(line => line.qty > 0);
    const [only] = paidFor;
    if (paidFor.length === 1 && only.amount === undefined)
        return { amount: only.unitCost, qty: sizeOf(only) };
    return {
        amount: linesTotal(lines),
        qty: sum(paidFor, line => line.qty) || sum(lines, qtyWithFree),
    };
};
