import { reaches } from "../Rules/business/roles.js";
import { IN_LIST, list } from "./connection.js";
import { findDocument, linkedDocuments } from "./documents.js";
import { KINDS } from "./areas.js";
import { codeOwner, codeOwners } from "./products/codes.js";
import { allRows, findRow, findRows } from "./rows.js";

/** This device's view of the books, as operations ask for it (see Rules/operations/index.js). */
export const worldOf = (tx, { member, business }) => ({
    isServer: false,
    member,
    business,
    row: (kind, id) => findRow(tx, kind, id),
    rows: kind => allRows(tx, kind),
    rowsById: async (kind, ids) => [...(await findRows(tx, kind, ids)).values()],
    document: id => findDocument(tx, id),
    linked: id => linkedDocuments(tx, id),

    async activeCount(kind) {
        const sql = `SELECT count(*) AS count FROM ${KINDS[kind].table} WHERE archived = 0`;
        return (await tx.get(sql)).count;
    },

    codeOwner: (key, exceptId) => codeOwner(tx, key, exceptId),
    codeOwners: keys => codeOwners(tx, keys),

    async costsAt(ids) {
        const products = await findRows(tx, "product", ids);
        return ids.map(id => products.get(id)?.cost);
    },

    async valuations(ids) {
        const products = await findRows(tx, "product", ids);
        const found = new Map(ids.map(id => [id, { cost: products.get(id)?.cost ?? 0, stock: 0 }]));
        for (const level of await tx.all(`SELECT * FROM levels WHERE productId ${IN_LIST}`, [
            list(ids),
        ])) {
            if (reaches(member, level.locationId)) found.get(level.productId).stock += level.qty;
        }
        return found;
    },

    async hasAmounts() {
        const tables = ["products", "contacts", "expenses", "days"];
        const sql = `SELECT ${tables.map(table => `EXISTS (SELECT 1 FROM ${table})`).join(" OR ")} AS any`;
        return (await tx.get(sql)).any === 1;
    },
});
