import { DAY_MS } from "../../Rules/dates.js";

// Format 2 knew no recoveries, so its payments and write-offs give rise to none, and every balance
// stays as it was. A later payment can still recover such a write-off.
const withoutRecovery = record => (record.contactId ? { ...record, noRecovery: true } : record);

// A payment with an earlier date recorded the balance of the day on which it was entered. A day and a
// half after its midnight in UTC, a date has ended in every time zone.
const payment = ({ balanceBefore, ...rest }) =>
    withoutRecovery(
        rest.at - Date.parse(rest.date) > 1.5 * DAY_MS ? rest : { ...rest, balanceBefore },
    );

// An entry named its bills without amounts, and gave each as much as it could take.
const entry = ({ bills, reverses, ...rest }) => ({
    ...rest,
    ...(bills && { shares: bills.map(id => [id, -rest.amount]) }),
    ...(reverses && { reverses }),
    ...(["payment", "writeOff"].includes(rest.kind) && { noRecovery: true }),
});

const credits = { payment, writeOff: withoutRecovery };

export default {
    documents: credits,
    payloads: credits,
    partial: doc => ({ ...doc, entries: doc.entries.map(entry) }),
};
