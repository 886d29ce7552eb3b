import { changesOf, editsOfList, NAMED_LISTS, withChange } from "./namedLists.js";

// Editable records ("rows") change by edits, field by field.

/** When a field was last set. Only edited fields carry a stamp, and any edit beats a stand-in. */
export const stampOf = (row, field) => row.stamps?.[field] ?? (row.standIn ? 0 : row.createdAt);

/**
 * The contact that a document names, for as long as the real one is refused or has not arrived, so
 * that what they owe is listed on every device.
 */
export const standInFor = ({ contactId, contactName, number, party, at }) => ({
    kind: "contact",
    id: contactId,
    patch: { kind: party, name: contactName ?? number, standIn: true },
    at,
});

/** A row takes its stand-in's place, and keeps what people have changed on that meanwhile. */
const replaceStandIn = (standIn, row) => {
    const { stamps = {} } = standIn;
    const edited = Object.fromEntries(Object.keys(stamps).map(field => [field, standIn[field]]));
    return { ...row, ...edited, stamps, updatedAt: Math.max(row.updatedAt, standIn.updatedAt) };
};

/** Lays an edit over a row, field by field; the later stamp wins. Without a row it makes one. */
export const applyEdit = (row, edit, defaults) => {
    const { id, patch, at, isNew } = edit;
    if (!row) return { id, ...defaults, ...patch, createdAt: at, updatedAt: at };
    if (row.standIn && isNew) return replaceStandIn(row, applyEdit(null, edit, defaults));
    const next = { ...row, stamps: { ...row.stamps }, updatedAt: Math.max(row.updatedAt, at) };
    for (const [field, value] of Object.entries(patch)) {
        if (NAMED_LISTS.includes(field)) {
            for (const change of changesOf(field, value)) {
                if (at < next.stamps[change.stampName]) continue;
                next[field] = withChange(next[field], change);
                next.stamps[change.stampName] = at;
            }
        } else if (at >= stampOf(row, field)) {
            next[field] = value;
            next.stamps[field] = at;
        }
    }
    return next;
};

const BOOKKEEPING = ["id", "createdAt", "updatedAt", "stamps", "standIn"];

/** Two copies of one row become one: each field is taken from `other` where it was set later there. */
export const mergeRows = (row, other) => {
    if (!row) return other;
    if (row.standIn && !other.standIn) return mergeRows(other, row);
    const touched =
        other.updatedAt > row.updatedAt ? applyEdit(row, { patch: {}, at: other.updatedAt }) : row;
    const isLater = field => stampOf(other, field) > stampOf(row, field);
    const ofFields = Object.keys(other)
        .filter(field => ![...BOOKKEEPING, ...NAMED_LISTS].includes(field) && isLater(field))
        .map(field => ({ patch: { [field]: other[field] }, at: stampOf(other, field) }));
    const ofLists = NAMED_LISTS.flatMap(list => editsOfList(other, list, isLater));
    return [...ofFields, ...ofLists].reduce((merged, edit) => applyEdit(merged, edit), touched);
};

/** An edit that follows from other records, and so always takes effect. */
export const derivedEdit = (kind, id, patch, at) => ({ kind, id, patch, at, derived: true });

/** The stamp with which an edit meets its row. */
export const effectiveStamp = (row, edit) =>
    edit.derived && row
        ? Math.max(edit.at, ...Object.keys(edit.patch).map(field => stampOf(row, field)))
        : edit.at;
