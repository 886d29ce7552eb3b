import { can, reaches } from "../business/roles.js";
import { stockEffectsFor } from "../stock/movements.js";
import * as effects from "./effects.js";
import { only } from "./only.js";
import { DOCUMENTS, ROWS } from "./registry.js";
import { STAMP_FIELDS } from "./stamp.js";

// What of each record a member's device is sent. Null means nothing. A member who may not see costs
// gets a kind only if its module lists `cashierFields`, and then only those fields.

const OF_ANY_DOCUMENT = ["id", "kind", "userId", ...STAMP_FIELDS];
const OF_ANY_ROW = ["id", "createdAt", "updatedAt", "archived"];

/** Only what levels and balances need, built field by field so that nothing else can leak. */
const effectsOnly = (doc, member) => {
    const mayKnow = doc.party === "customer" || can(member, "seeSuppliers");
    const entries = mayKnow ? effects.entriesOf(doc) : [];
    const stock = stockEffectsFor(member, doc, effects);
    const isEmpty = [entries, ...Object.values(stock)].every(list => list.length === 0);
    if (isEmpty && !DOCUMENTS[doc.kind].concerns?.(member, doc)) return null;
    const { id, kind, at, date, reverses } = doc;
    const links = can(member, "refund") && !reverses ? effects.linksOf(doc) : [];
    const known = { id, kind, at, date, reverses, ...DOCUMENTS[kind].tells?.(doc) };
    return { ...known, ...(links.length > 0 && { links }), partial: true, entries, ...stock };
};

export const documentFor = (member, doc) => {
    const { locations, cashierFields, isForCashier, shownTo } = DOCUMENTS[doc.kind];
    const here = (locations?.(doc) ?? [doc.locationId]).some(id => !id || reaches(member, id));
    if (here && can(member, "seeCosts")) return shownTo?.(member, doc) ?? doc;
    const isOwn = doc.userId === member.userId && (isForCashier?.(doc) ?? true);
    if (here && isOwn && cashierFields) return only(doc, [...OF_ANY_DOCUMENT, ...cashierFields]);
    return effectsOnly(doc, member);
};

export const rowFor = (member, kind, row) => {
    const { cashierFields, isFor, isLocated, shownTo } = ROWS[kind];
    const seesCosts = can(member, "seeCosts");
    if (!(seesCosts || cashierFields) || (isFor && !isFor(member, row))) return null;
    // A row that has moved to another location is sent as gone, so that the old copy is dropped.
    if (isLocated && !reaches(member, row.locationId)) return { id: row.id, gone: true };
    if (!seesCosts) return only(row, [...OF_ANY_ROW, ...cashierFields]);
    return shownTo?.(member, row) ?? row;
};

export const seesEverything = member => member.role === "owner";
