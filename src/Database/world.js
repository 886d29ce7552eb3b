import { findDocument, linkedDocuments } from "./documents.js";
import { KINDS } from "./areas.js";
import { codeOwners } from "./products/codes.js";
import { allRows, findRow, findRows } from "./rows.js";

/** This device's view of the books, as operations ask for it (see Rules/records/operations.js). */
export const worldOf = (tx, { member, business }) => ({
    isServer: false,
    member,
    business,
    row: (kind, id) => findRow(tx, kind, id),
    rows: kind => allRows(tx, kind),
    rowsById: async (kind, ids) => [...(await findRows(tx, kind, ids)).values()],
    partyOf: async id => (await tx.get("SELECT kind FROM contacts WHERE id = ?", [id]))?.kind,
    document: id => findDocument(tx, id),
    linked: id => linkedDocuments(tx, id),

    async activeCount(kind) {
        const sql = `SELECT count(*) AS count FROM ${KINDS[kind].table} WHERE archived = 0`;
        return (await tx.get(sql)).count;
    },

    codeOwners: keys => codeOwners(tx, keys),

    hasAmounts: async () => Boolean(await tx.get("SELECT 1 FROM meta WHERE name = 'hasAmounts'")),
});
