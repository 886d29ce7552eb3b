import { minus, sum } from "../arithmetic.js";

/** An entry stands alone, so that a member who may not see its record still gets the balance. */
const entry = (doc, amount, extra) => ({
    id: doc.id,
    contactId: doc.contactId,
    kind: doc.kind,
    number: doc.number ?? null,
    amount,
    date: doc.date,
    at: doc.at,
    due: amount > 0 ? (doc.due ?? doc.date) : null,
    bills: null,
    reverses: null,
    ...extra,
});

/** A document's one entry, or none if it has no contact or the amount is zero. */
export const posting = (doc, amount, extra) =>
    doc.contactId && amount !== 0 ? [entry(doc, amount, extra)] : [];

/**
 * A credit that names bills. While contacts are merged it may settle bills of several of them;
 * each share is posted to its bill's own contact, so that it stays with the bill after an unmerge.
 */
export const settling = doc => {
    const shareOf = bill => bill.amount;
    const elsewhere = doc.settles.filter(bill => bill.contactId !== doc.contactId);
    const contactIds = new Set([doc.contactId, ...elsewhere.map(bill => bill.contactId)]);
    return [...contactIds].flatMap(contactId => {
        const own = doc.settles.filter(bill => bill.contactId === contactId);
        const amount =
            contactId === doc.contactId ? doc.amount - sum(elsewhere, shareOf) : sum(own, shareOf);
        const bills = own.length > 0 ? own.map(bill => bill.id) : null;
        return posting(doc, minus(amount), { contactId, bills });
    });
};

export const undoneEntries = (doc, entries) =>
    entries.map(was =>
        entry(doc, -was.amount, {
            contactId: was.contactId,
            // A corrected opening balance is corrected from its own day on.
            date: was.kind === "opening" ? was.date : doc.date,
            due: null,
            reverses: was.id,
        }),
    );
