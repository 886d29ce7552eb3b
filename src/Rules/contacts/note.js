import * as v from "valibot";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { dayTotals } from "../money/totals.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { posting, settling } from "./entries.js";
import { checkAccounts, ledgerFields } from "./settlement.js";

const note = {
    schema: v.strictObject({
        ...ledgerFields,
        contactId: f.id,
        party: f.party,
        amount: f.signedAmount,
        due: v.optional(f.date),
        reason: f.requiredText(LIMITS.text),
    }),
    needs: "editContacts",
    async run(world, id, payload) {
        insist(payload.amount !== 0, "aboveZero", {}, "amount");
        await checkAccounts(world, { ...payload, amount: Math.max(0, -payload.amount) });
        return { documents: [p.newDocument(world, id, "note", payload)] };
    },
};

/** Changes a balance with no goods or money: a charge if its amount is above zero, else a credit note. */
export default {
    kind: "note",
    group: "money",
    sheet: "notes",
    operations: { note },
    entries: doc => (doc.amount > 0 ? posting(doc, doc.amount) : settling(doc, -doc.amount)),
    // What a customer is charged is a gain, and what a supplier charges is a loss.
    totals: doc => dayTotals(doc, { notes: doc.party === "customer" ? doc.amount : -doc.amount }),
    reversal: { needs: "editContacts" },
};
