import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";

/** The end of the chain of merges from `into`, or `contact` if the chain comes back to it. */
const chainEnd = async (world, contact, into) => {
    let step = into;
    const seen = new Set();
    while (step?.mergedInto && step.id !== contact.id && !seen.has(step.id)) {
        seen.add(step.id);
        step = await world.row("contact", step.mergedInto);
    }
    return step;
};

/** With `intoId` null it undoes the merge. */
const mergeContact = {
    schema: v.strictObject({ ...p.stamp, contactId: f.id, intoId: v.nullable(f.id) }),
    needs: "editContacts",
    async run(world, id, payload) {
        const contact = p.present(world, await world.row("contact", payload.contactId));
        const into = payload.intoId && p.present(world, await world.row("contact", payload.intoId));
        insist(!into || into.kind === contact.kind, "wrongParty");
        const kept = await chainEnd(world, contact, into);
        const dropped = kept?.id === contact.id;
        insist(!dropped || world.isServer, "mergeLoop");
        const fields = { ...payload, contactName: contact.name, intoName: into?.name, dropped };
        const edit = (row, patch) => ({ kind: "contact", id: row.id, patch, at: payload.at });
        const edits = [edit(contact, { mergedInto: payload.intoId })];
        // Someone who is still trading must not vanish behind an archived name.
        if (kept?.archived && !contact.archived) edits.push(edit(kept, { archived: false }));
        return {
            documents: [p.newDocument(world, id, "merge", fields)],
            edits: dropped ? [] : edits,
        };
    },
};

const PHONES = ["phone", "phone2"];
const DETAILS = [
    ...["person", "email", "address", "area", "taxNumber", "notes"],
    ...["creditLimit", "termsDays", "levelId"],
];

const isBlank = value => (value ?? "") === "";

/** The details of `others`, which were merged into `kept`, for the fields that it leaves blank. */
export const borrowedDetails = (kept, others) => {
    const borrowed = {};
    for (const name of DETAILS.filter(one => isBlank(kept[one]))) {
        const lender = others.find(other => !isBlank(other[name]));
        if (lender) borrowed[name] = lender[name];
    }
    const phonesOf = contact => PHONES.map(name => contact[name]).filter(Boolean);
    const spare = [...new Set(others.flatMap(phonesOf))].filter(
        one => !phonesOf(kept).includes(one),
    );
    for (const name of PHONES) if (!kept[name] && spare.length > 0) borrowed[name] = spare.shift();
    return borrowed;
};

export default { kind: "merge", group: "changes", sheet: "activity", operations: { mergeContact } };
