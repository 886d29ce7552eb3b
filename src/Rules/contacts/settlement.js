import * as v from "valibot";
import { sum } from "../arithmetic.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";

// What payments, write-offs and notes share.

export const ledgerFields = {
    ...p.stamp,
    number: p.number,
    locationId: f.id,
    contactName: v.optional(f.name),
    amount: f.positiveAmount,
    /** Its share of each bill that it reached when it was made. bills.js explains `claimed`. */
    settles: f.list(
        v.strictObject({
            id: f.recordId,
            contactId: f.id,
            amount: f.amount,
            claimed: v.optional(f.amount),
        }),
        LIMITS.billsPerEntry,
    ),
};

export const checkAccounts = async (world, { contactId, party, settles, amount, locationId }) => {
    await p.permitAt(world, locationId, { money: true });
    insist(sum(settles, bill => bill.amount) <= amount, "amountsDisagree");
    insist(new Set(settles.map(bill => bill.id)).size === settles.length, "amountsDisagree");
    for (const id of new Set([contactId, ...settles.map(bill => bill.contactId)])) {
        await p.checkParty(world, id, party);
    }
};
