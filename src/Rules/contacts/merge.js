import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";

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
const mergeContact = {
    schema: v.strictObject({ ...p.stamp, contactId: f.id, intoId: v.nullable(f.id) }),
    needs: "editContacts",
    async run(world, id, payload) {
        const contact = p.present(world, await world.row("contact", payload.contactId));
        const into = payload.intoId && p.present(world, await world.row("contact", payload.intoId));
        insist(!into || into.kind === contact.kind, "wrongParty");
        const dropped = await closesLoop(world, contact, into);
        insist(!dropped || world.isServer, "mergeLoop");
        const fields = { ...payload, contactName: contact.name, intoName: into?.name, dropped };
        const edit = {
            kind: "contact",
            id: contact.id,
            patch: { mergedInto: payload.intoId },
            at: payload.at,
        };
        return {
            documents: [p.newDocument(world, id, "merge", fields)],
            edits: dropped ? [] : [edit],
        };
    },
};

export default { kind: "merge", group: "changes", sheet: "activity", operations: { mergeContact } };
