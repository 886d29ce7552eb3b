import * as v from "valibot";
import * as f from "../fields.js";
import { partId } from "../ids.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { contactFields } from "./contact.js";
import { openingBy, openingDocument, openingField, replaceOpening } from "./opening.js";

const importContacts = {
    schema: v.strictObject({
        ...p.stamp,
        party: f.party,
        contacts: f.list(
            v.strictObject({
                id: f.id,
                /** The row changes a contact that was there before. */
                isKnown: f.flag,
                patch: v.partial(v.strictObject(contactFields)),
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
        const { party, at, contacts } = payload;
        const stored = await world.rowsById(
            "contact",
            contacts.map(contact => contact.id),
        );
        const known = new Map(stored.map(row => [row.id, row]));
        const stamp = p.stampFrom(payload);
        const openings = [];
        const edits = new Map();

        for (const [n, { id: own, isKnown, patch: given, opening }] of contacts.entries()) {
            const current = known.get(own);
            // Imported ids derive from the row, so a file imported on two devices meets here.
            if (edits.has(own) || (!isKnown && current && !current.standIn)) continue;
            if (isKnown) insist(p.present(world, current).kind === party, "wrongParty");
            else insist(given.name, "required", {}, "name");
            const patch = isKnown ? given : { ...given, kind: party };
            edits.set(own, { kind: "contact", id: own, patch, at, isNew: !isKnown });
            if (!opening) continue;
            const contact = { ...current, ...patch, id: own };
            const ownId = isKnown ? partId(id, n) : own;
            // Someone may have given a stand-in an opening balance meanwhile.
            if (current)
                openings.push(
                    ...(await replaceOpening(world, ownId, { ...stamp, opening }, contact)),
                );
            else openings.push(openingDocument(world, ownId, stamp, contact, opening));
        }
        const count = [...edits.values()].filter(edit => edit.isNew).length;
        const summary = { ...stamp, party, count, changed: edits.size - count };
        return {
            documents: [p.newDocument(world, id, "import", summary), ...openings],
            edits: [...edits.values()],
        };
    },
};

/** What one chunk of an import did: the `count` of contacts that it added, and how many it `changed`. */
export default {
    kind: "import",
    group: "changes",
    sheet: "activity",
    operations: { importContacts },
};
