import * as v from "valibot";
import { sum } from "../arithmetic.js";
import * as f from "../fields.js";
import { dayTotals } from "../money/totals.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { settling } from "./entries.js";
import { checkAccounts, ledgerFields } from "./settlement.js";

export const billedTo = (contactId, bill, { entriesOf }) =>
    entriesOf(bill).find(entry => entry.contactId === contactId)?.amount ?? 0;

export const writtenOffOf = (bill, writeOffs) =>
    sum(
        writeOffs.flatMap(doc => doc.settles).filter(share => share.id === bill.id),
        share => share.amount,
    );

/** Two devices can write off one debt; together they may clear no more than each bill. */
const checkClearable = async (world, share, effects) => {
    const bill = await world.document(share.id);
    insist(bill, world.isServer ? "waiting" : "notFound");
    insist(!(await p.isReversed(world, bill.id)), "alreadyReversed");
    const earlier = await p.inForce(world, bill.id, "writeOff");
    const cleared = writtenOffOf(bill, earlier) + share.amount;
    insist(cleared <= billedTo(share.contactId, bill, effects), "writeOffTooLarge", {}, "amount");
};

const writeOff = {
    schema: v.strictObject({
        ...ledgerFields,
        contactId: f.id,
        party: f.party,
        reason: p.note,
        noRecovery: f.flag,
    }),
    needs: "editContacts",
    async run(world, id, payload, effects) {
        await checkAccounts(world, payload);
        const cleared = sum(payload.settles, bill => bill.amount);
        insist(cleared === payload.amount, "writeOffTooLarge", {}, "amount");
        for (const share of payload.settles) await checkClearable(world, share, effects);
        return { documents: [p.newDocument(world, id, "writeOff", payload)] };
    },
};

export default {
    kind: "writeOff",
    group: "money",
    sheet: "ledger",
    operations: { writeOff },
    entries: doc => settling(doc),
    // A debt that a supplier forgives is a gain.
    totals: doc =>
        dayTotals(doc, { writeOffs: doc.party === "customer" ? doc.amount : -doc.amount }),
    links: doc => [...new Set(doc.settles.map(bill => bill.id))],
    reversal: { needs: "editContacts" },
};
