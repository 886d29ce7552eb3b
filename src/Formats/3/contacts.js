// Format 2 knew no recoveries, so its payments and write-offs give rise to none, and every balance
// stays as it was. A later payment can still recover such a write-off.
const withoutRecovery = record => (record.contactId ? { ...record, noRecovery: true } : record);

// An entry named its bills without amounts, and gave each as much as it could take.
const entry = ({ bills, reverses, ...rest }) => ({
    ...rest,
    ...(bills && { shares: bills.map(id => [id, -rest.amount]) }),
    ...(reverses && { reverses }),
    ...(["payment", "writeOff"].includes(rest.kind) && { noRecovery: true }),
});

const credits = { payment: withoutRecovery, writeOff: withoutRecovery };

export default {
    documents: credits,
    payloads: credits,
    partial: doc => ({ ...doc, entries: doc.entries.map(entry) }),
};
