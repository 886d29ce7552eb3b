import * as v from "valibot";
import { earlier } from "../dates.js";
import * as f from "../fields.js";
import { partId } from "../ids.js";
import * as p from "../records/parts.js";
import { posting } from "./entries.js";
import { dueDate } from "./ledger.js";

export const openingField = v.optional(v.strictObject({ amount: f.signedAmount, date: f.date }));

/** An opening balance from a clock that ran ahead is dated no later than the server's day. */
export const openingBy = (today, opening) =>
    opening && { ...opening, date: earlier(opening.date, today) };

export const openingDocument = (world, id, stamp, contact, { amount, date }) =>
    p.newDocument(world, partId(id, "opening"), "opening", {
        ...p.stampFrom(stamp),
        date,
        due: dueDate(date, contact),
        contactId: contact.id,
        contactName: contact.name,
        party: contact.kind,
        amount,
    });

/** One opening balance is in force: the latest, whichever reaches the server first. */
export const replaceOpening = async (world, id, payload, contact) => {
    const fresh = openingDocument(world, id, payload, contact, payload.opening);
    const all = [...(await p.inForce(world, contact.id, "opening")), fresh];
    const outdated = all.sort((a, b) => a.at - b.at).slice(0, -1);
    for (const old of outdated) await p.checkNotWrittenOff(world, old.id, "opening");
    // A correction keeps the place that the first figure had among its day's bills.
    const corrected = outdated.find(old => old !== fresh && old.date === fresh.date);
    if (corrected) fresh.since = corrected.since ?? corrected.at;
    return [fresh, ...outdated.map(old => p.reversalOf(world, old, payload, null))];
};

/** An opening balance is written by saving or importing its contact. */
export default {
    kind: "opening",
    group: "money",
    sheet: "ledger",
    entries: doc => posting(doc, doc.amount, { at: doc.since ?? doc.at }),
    links: doc => [doc.contactId],
};
