import * as v from "valibot";
import * as f from "../fields.js";
import { dayTotals } from "../money/totals.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { posting, settling } from "./entries.js";
import { usualDirection } from "./ledger.js";
import { checkAccounts, ledgerFields } from "./settlement.js";

const payment = {
    schema: v.strictObject({
        ...ledgerFields,
        contactId: f.maybe(f.id),
        party: f.maybe(f.party),
        direction: v.picklist(["in", "out"], "required"),
        method: f.method,
        due: v.optional(f.date),
        reference: p.note,
        balanceBefore: v.optional(f.signedAmount),
        /** What is beyond its shares is kept as credit, and recovers no write-off. */
        advance: f.flag,
        noRecovery: f.flag,
    }),
    needs: ({ party, direction }) =>
        party === "customer" && direction === "in" ? "takePayments" : "recordMoney",
    movesMoney: () => true,
    async run(world, id, payload) {
        const { contactId, party } = payload;
        insist(Boolean(contactId) === Boolean(party), "wrongParty");
        await checkAccounts(world, payload);
        return { documents: [p.newDocument(world, id, "payment", payload)] };
    },
};

export default {
    kind: "payment",
    group: "money",
    sheet: "payments",
    operations: { payment },
    entries: doc =>
        doc.direction === usualDirection(doc.party) ? settling(doc) : posting(doc, doc.amount),
    totals: doc =>
        dayTotals(doc, {
            [doc.direction === "in" ? "paidIn" : "paidOut"]: { [doc.method]: doc.amount },
        }),
    reversal: {
        needs: "recordMoney",
        // A till's difference is undone by reversing its close.
        check: (_world, doc) => insist(!doc.closeId, "notReversible"),
    },
    isForCashier: doc => doc.party === "customer",
    cashierFields: [
        ...["number", "locationId", "party", "contactId", "contactName", "direction", "amount"],
        ...["method", "reference", "settles", "due", "balanceBefore", "advance", "noRecovery"],
    ],
};
