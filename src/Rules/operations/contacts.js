import * as v from "valibot";
import * as f from "../fields.js";
import { partId } from "../ids.js";
import { dueDate } from "../ledger.js";
import { LIMITS } from "../limits.js";
import { contactFields } from "../records.js";
import { insist } from "../Refusal.js";
import * as p from "./parts.js";
import { editOf, editRecord, saving } from "./saving.js";

const opening = v.optional(v.object({ amount: f.signedAmount, date: f.date }));

const openingRecord = (world, id, stamp, contact, { amount, date }) =>
    p.record(world, partId(id, "opening"), "opening", {
        ...p.stampFrom(stamp),
        date,
        due: dueDate(date, contact),
        contactId: contact.id,
        contactName: contact.name,
        party: contact.kind,
        amount,
    });

/** One opening balance is in force: the latest, whichever reaches the server first. */
const replaceOpening = async (world, id, payload, contact) => {
    const fresh = openingRecord(world, id, payload, contact, payload.opening);
    const all = [...(await p.standing(world, contact.id, "opening")), fresh];
    const outdated = all.sort((a, b) => a.at - b.at).slice(0, -1);
    for (const old of outdated) await p.checkNotWrittenOff(world, old.id, "opening");
    return [fresh, ...outdated.map(old => p.reversalOf(world, old, payload, null))];
};

const isPlainNewCustomer = ({ isNew, patch, opening: balance }) =>
    isNew &&
    patch.kind === "customer" &&
    !balance &&
    [patch.creditLimit, patch.termsDays].every(value => value === undefined || value === null);

export const saveContact = saving({
    kind: "contact",
    fields: { ...contactFields, kind: f.party },
    required: ["name", "kind"],
    extra: { opening },
    allow: (world, payload) =>
        p.permit(world, isPlainNewCustomer(payload) ? "addCustomers" : "editContacts"),
    async check(world, next, current, payload, id) {
        insist(!current || (payload.patch.kind ?? current.kind) === current.kind, "wrongParty");
        return payload.opening && replaceOpening(world, id, payload, next);
    },
});

export const importContacts = {
    schema: v.object({
        ...p.stamp,
        party: f.party,
        contacts: f.list(
            v.object({
                id: f.id,
                patch: v.object({ ...v.partial(v.object(contactFields)).entries, name: f.name }),
                opening,
            }),
            LIMITS.importChunk,
        ),
    }),
    async run(world, id, payload) {
        p.permit(world, "editContacts");
        const { party, at } = payload;
        // Imported ids derive from the contact itself, so a file imported on two devices meets here.
        const ids = payload.contacts.map(contact => contact.id);
        const known = await world.rowsById("contact", ids);
        const taken = new Set(known.filter(row => !row.standIn).map(row => row.id));
        const fresh = payload.contacts.filter(({ id: own }) => !taken.has(own) && taken.add(own));
        const summary = { ...p.stampFrom(payload), party, count: fresh.length };
        const rows = fresh.map(contact => ({
            ...contact,
            patch: { ...contact.patch, kind: party },
        }));
        const standIns = new Set(known.map(row => row.id));
        const openings = [];
        for (const { id: own, patch, opening: balance } of rows.filter(row => row.opening)) {
            const contact = { ...patch, id: own };
            const stamped = { ...p.stampFrom(payload), opening: balance };
            // Someone may have given the stand-in an opening balance meanwhile.
            if (standIns.has(own))
                openings.push(...(await replaceOpening(world, own, stamped, contact)));
            else openings.push(openingRecord(world, own, payload, contact, balance));
        }
        return {
            documents: [p.record(world, id, "import", summary), ...openings],
            edits: rows.map(row => ({
                ...editOf(world, "contact", row.id, row.patch, at),
                isNew: true,
            })),
        };
    },
};

const closesLoop = async (world, contact, into) => {
    let step = into;
    const seen = new Set();
    while (step && step.id !== contact.id && !seen.has(step.id)) {
        seen.add(step.id);
        step = step.mergedInto && (await world.row("contact", step.mergedInto));
    }
    return step?.id === contact.id;
};

/** With `intoId` null it undoes the merge. */
export const mergeContact = {
    schema: v.object({ ...p.stamp, contactId: f.id, intoId: v.nullable(f.id) }),
    async run(world, id, payload) {
        p.permit(world, "editContacts");
        const contact = p.present(world, await world.row("contact", payload.contactId));
        const into = payload.intoId && p.present(world, await world.row("contact", payload.intoId));
        insist(!into || into.kind === contact.kind, "wrongParty");
        const dropped = await closesLoop(world, contact, into);
        insist(!dropped || world.isServer, "mergeLoop");
        const fields = { ...payload, contactName: contact.name, intoName: into?.name, dropped };
        const edit = editOf(
            world,
            "contact",
            contact.id,
            { mergedInto: payload.intoId },
            payload.at,
        );
        return { documents: [p.record(world, id, "merge", fields)], edits: dropped ? [] : [edit] };
    },
};

export const remindContact = {
    schema: v.object({ ...p.stamp, contactId: f.id }),
    async run(world, id, payload) {
        p.permit(world, "takePayments");
        const row = p.present(world, await world.row("contact", payload.contactId));
        insist(row.kind === "customer", "wrongParty");
        const patch = { remindedAt: payload.at };
        return {
            documents: [
                editRecord(world, id, payload, { kind: "contact", row, patch, isNew: false }),
            ],
            edits: [editOf(world, "contact", row.id, patch, payload.at)],
        };
    },
};
