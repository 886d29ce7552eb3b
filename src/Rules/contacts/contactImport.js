import * as v from "valibot";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { contactFields } from "./contact.js";
import { openingBy, openingDocument, openingField, replaceOpening } from "./opening.js";

const importContacts = {
    schema: v.strictObject({
        ...p.stamp,
        party: f.party,
        contacts: f.list(
            v.strictObject({
                id: f.id,
                patch: v.strictObject({
                    ...v.partial(v.strictObject(contactFields)).entries,
                    name: f.name,
                }),
                opening: openingField,
            }),
            LIMITS.importChunk,
        ),
    }),
    heard: payload => ({
        ...payload,
        contacts: payload.contacts.map(one => ({
            ...one,
            opening: openingBy(payload.date, one.opening),
        })),
    }),
    needs: "editContacts",
    async run(world, id, payload) {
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
            else openings.push(openingDocument(world, own, payload, contact, balance));
        }
        return {
            documents: [p.newDocument(world, id, "import", summary), ...openings],
            edits: rows.map(row => ({
                kind: "contact",
                id: row.id,
                patch: row.patch,
                at,
                isNew: true,
            })),
        };
    },
};

export default {
    kind: "import",
    group: "changes",
    sheet: "activity",
    operations: { importContacts },
};
