import { minus, sum } from "./arithmetic.js";
import { usualDirection } from "./ledger.js";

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

/**
 * A credit that names bills. While contacts are merged it may settle bills of several of them;
 * each share is posted to its bill's own contact, so that it stays with the bill after an unmerge.
 */
const settling = doc => {
    const shareOf = bill => bill.amount;
    const elsewhere = doc.settles.filter(bill => bill.contactId !== doc.contactId);
    const contactIds = new Set([doc.contactId, ...elsewhere.map(bill => bill.contactId)]);
    return [...contactIds].map(contactId => {
        const own = doc.settles.filter(bill => bill.contactId === contactId);
        const amount =
            contactId === doc.contactId ? doc.amount - sum(elsewhere, shareOf) : sum(own, shareOf);
        const bills = own.length > 0 ? own.map(bill => bill.id) : null;
        return entry(doc, minus(amount), { contactId, bills });
    });
};

const undo = doc =>
    entriesOf(doc.target).map(was =>
        entry(doc, -was.amount, {
            contactId: was.contactId,
            // A corrected opening balance is corrected from its own day on.
            date: was.kind === "opening" ? was.date : doc.date,
            due: null,
            reverses: was.id,
        }),
    );

const ENTRIES = {
    sale: doc => [entry(doc, doc.total - doc.paid)],
    return: doc => [entry(doc, doc.refund - doc.total, { bills: [doc.saleId] })],
    delivery: doc => [entry(doc, doc.total)],
    supplierReturn: doc => [
        entry(doc, minus(doc.total), doc.deliveryId && { bills: [doc.deliveryId] }),
    ],
    opening: doc => [entry(doc, doc.amount)],
    payment: doc =>
        doc.direction === usualDirection(doc.party) ? settling(doc) : [entry(doc, doc.amount)],
    writeOff: settling,
    void: undo,
    reversal: undo,
};

/** The ledger entries that a record posts. Positive raises the balance. */
export const entriesOf = doc => {
    if (doc.partial) return doc.entries;
    if (!doc.contactId) return [];
    return ENTRIES[doc.kind]?.(doc).filter(posted => posted.amount !== 0) ?? [];
};

/** The ids under which rules look a record up: what it fills, returns, clears, replaces or reverses. */
export const linksOf = doc => {
    if (doc.reverses) return [doc.reverses];
    if (doc.partial) return doc.links ?? [];
    if (doc.kind === "return") return [doc.saleId];
    if (doc.kind === "supplierReturn") return doc.deliveryId ? [doc.deliveryId] : [];
    if (doc.kind === "delivery") return doc.orderId ? [doc.orderId] : [];
    if (doc.kind === "opening") return [doc.contactId];
    return doc.kind === "writeOff" ? [...new Set(doc.settles.map(bill => bill.id))] : [];
};
