import * as v from "valibot";
import { sum } from "../arithmetic.js";
import { entriesOf } from "../entries.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { insist } from "../Refusal.js";
import * as p from "./parts.js";

const ledgerFields = {
    ...p.stamp,
    number: p.number,
    locationId: f.id,
    contactName: v.optional(f.name),
    amount: f.positiveAmount,
    settles: f.list(
        v.object({ id: f.recordId, contactId: f.id, amount: f.amount }),
        LIMITS.billsPerEntry,
    ),
};

const checkAccounts = async (world, { contactId, party, settles, amount, locationId }) => {
    await p.permitAt(world, locationId, { money: true });
    insist(sum(settles, bill => bill.amount) <= amount, "amountsDisagree");
    insist(new Set(settles.map(bill => bill.id)).size === settles.length, "amountsDisagree");
    for (const id of new Set([contactId, ...settles.map(bill => bill.contactId)])) {
        await p.checkParty(world, id, party);
    }
};

export const payment = {
    schema: v.object({
        ...ledgerFields,
        contactId: f.maybe(f.id),
        party: f.maybe(f.party),
        direction: v.picklist(["in", "out"], "required"),
        method: f.method,
        due: v.optional(f.date),
        reference: p.note,
        balanceBefore: v.optional(f.signedAmount),
    }),
    async run(world, id, payload) {
        const { contactId, party, direction } = payload;
        const fromCustomer = party === "customer" && direction === "in";
        p.permit(world, fromCustomer ? "takePayments" : "recordMoney");
        insist(Boolean(contactId) === Boolean(party), "wrongParty");
        await checkAccounts(world, payload);
        return { documents: [p.record(world, id, "payment", payload)] };
    },
};

/** Two devices can write off one debt; together they may clear no more than each bill. */
const checkClearable = async (world, share) => {
    const bill = await world.document(share.id);
    insist(bill, world.isServer ? "waiting" : "notFound");
    insist(!(await p.isReversed(world, bill.id)), "alreadyReversed");
    const earlier = await p.standing(world, bill.id, "writeOff");
    const shares = earlier.flatMap(doc => doc.settles).filter(other => other.id === bill.id);
    const billed = entriesOf(bill).find(entry => entry.contactId === share.contactId)?.amount ?? 0;
    insist(sum([...shares, share], one => one.amount) <= billed, "writeOffTooLarge", {}, "amount");
};

export const writeOff = {
    schema: v.object({ ...ledgerFields, contactId: f.id, party: f.party, reason: p.note }),
    async run(world, id, payload) {
        p.permit(world, "editContacts");
        await checkAccounts(world, payload);
        const cleared = sum(payload.settles, bill => bill.amount);
        insist(cleared === payload.amount, "writeOffTooLarge", {}, "amount");
        for (const share of payload.settles) await checkClearable(world, share);
        return { documents: [p.record(world, id, "writeOff", payload)] };
    },
};
