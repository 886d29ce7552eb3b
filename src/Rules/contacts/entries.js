import { minus, sum } from "../arithmetic.js";
import { leavesOwnDay } from "../records/undoing.js";

/**
 * A ledger entry stands alone, so that a member who may not see its document still gets the balance.
 * Besides the fields here it may have:
 *
 * - `shares`: `[billId, amount]` for each bill that a credit names. A write-off's share also says how
 *   much of the bill had been claimed by then (see bills.js).
 * - `beyond`: the part of a payment that no open bill took, unless that is an advance.
 * - `noRecovery`: it never gives rise to a recovery.
 * - `paid`: what was paid at the till on a sale whose rest is this bill.
 * - `reverses`: the entry that it undoes, and `mistake` if that entry is to leave its own day.
 */
const entry = (doc, amount, extra) => ({
    id: doc.id,
    contactId: doc.contactId,
    kind: doc.kind,
    number: doc.number ?? null,
    amount,
    date: doc.date,
    at: doc.at,
    due: amount > 0 ? (doc.due ?? doc.date) : null,
    ...extra,
});

/**
 * A document's one entry, or none if it has no contact or the amount is zero. All of a credit goes to
 * `extra.bills`, as far as they are open.
 */
export const posting = (doc, amount, extra) => {
    if (!doc.contactId || amount === 0) return [];
    const { bills, ...fields } = extra ?? {};
    if (bills) fields.shares = bills.map(id => [id, -amount]);
    if (doc.kind === "sale" && doc.paid > 0) fields.paid = doc.paid;
    return [entry(doc, amount, fields)];
};

const shareOf = ({ id, amount, claimed }) => (claimed ? [id, amount, claimed] : [id, amount]);

/**
 * The entries of a credit of `amount` that records its shares. While contacts are merged it may settle
 * bills of several of them. Each share is posted to its bill's own contact, so that it stays with the
 * bill after an unmerge.
 */
export const settling = (doc, amount = doc.amount) => {
    const rest = amount - sum(doc.settles, share => share.amount);
    const recovers = doc.kind === "payment" && !doc.advance && !doc.noRecovery;
    const contactIds = new Set([doc.contactId, ...doc.settles.map(share => share.contactId)]);
    return [...contactIds].flatMap(contactId => {
        const own = doc.settles.filter(share => share.contactId === contactId);
        const unnamed = contactId === doc.contactId ? rest : 0;
        return posting(doc, minus(unnamed + sum(own, share => share.amount)), {
            contactId,
            ...(own.length > 0 && { shares: own.map(shareOf) }),
            ...(recovers && unnamed > 0 && { beyond: unnamed }),
            ...(doc.noRecovery && { noRecovery: true }),
        });
    });
};

export const undoneEntries = (doc, entries) =>
    entries.map(was =>
        entry(doc, -was.amount, {
            contactId: was.contactId,
            due: null,
            reverses: was.id,
            ...(leavesOwnDay(doc) && { date: was.date, mistake: true }),
        }),
    );
