import * as v from "valibot";
import * as f from "../../Rules/fields.js";
import { sell } from "../selling/selling.js";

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
