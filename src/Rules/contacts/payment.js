import * as v from "valibot";
import * as f from "../fields.js";
import { dayTotals } from "../money/totals.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { posting, settling } from "./entries.js";
import { usualDirection } from "./ledger.js";
import { checkAccounts, ledgerFields } from "./settlement.js";

/**
 * A payment `insteadOf` a refused record is one too many once an owner's device has given that record
 * back. Returns its reversal then. Another device's void of the same sale has the same id, and is not it.
 */
export const needlessPayment = (world, payment, record) =>
    record?.deviceId === payment.deviceId
        ? [p.reversalOf(world, payment, { ...payment, mistake: true }, null)]
        : [];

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
        /** It books the money of this void, return or correction, which stayed out of the books. */
        insteadOf: v.optional(f.recordId),
        /** That money is in an earlier close of this till, or left another till. */
        outsideTill: f.flag,
    }),
    needs: ({ party, direction }) =>
        party === "customer" && direction === "in" ? "takePayments" : "recordMoney",
    movesMoney: () => true,
    async run(world, id, payload) {
        const { contactId, party } = payload;
        insist(Boolean(contactId) === Boolean(party), "wrongParty");
        await checkAccounts(world, payload);
        const doc = p.newDocument(world, id, "payment", payload);
        const replaced = doc.insteadOf && (await world.document(doc.insteadOf));
        return { documents: [doc, ...needlessPayment(world, doc, replaced)] };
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
    links: doc => (doc.insteadOf ? [doc.insteadOf] : []),
    reversal: {
        needs: "recordMoney",
        // A till's difference is undone by reversing its close.
        check: (_world, doc) => insist(!doc.closeId, "notReversible"),
    },
    isForCashier: doc => doc.party === "customer",
    cashierFields: [
        ...["number", "locationId", "party", "contactId", "contactName", "direction", "amount"],
        ...["method", "reference", "settles", "due", "balanceBefore", "advance", "noRecovery"],
        "outsideTill",
    ],
};
