import * as v from "valibot";
import { ONE } from "../../Rules/arithmetic.js";
import * as f from "../../Rules/fields.js";
import { priceLines } from "../../Rules/selling/pricing.js";
import { taxingOf } from "../../Rules/selling/tax.js";
import { sell } from "../selling/selling.js";

export const debtTotal = (shop, customer, amount) =>
    priceLines(
        [{ qty: ONE, unitPrice: amount, discount: 0, taxable: true }],
        taxingOf(shop.business, customer),
    ).total;

const DEBT = v.object({ amount: f.positiveAmount, note: f.name });

/** Writes an amount and a note against a customer, as a credit sale with no product. */
export const writeDebt = async (shop, { id, contactId, locationId, date, ...debt }) => {
    const { amount, note } = f.parse(DEBT, debt);
    return sell(shop, {
        id,
        locationId,
        date,
        customerId: contactId,
        lines: [{ amount, name: note }],
    });
};
