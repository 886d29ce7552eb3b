import { qtyWithFree } from "../../Rules/purchasing/bill.js";
import { searchText } from "../../Rules/search.js";

const isPurchase = doc =>
    (doc.kind === "delivery" || doc.kind === "supplierReturn") && !doc.partial;

/** A table of `rowsOf(doc)` for each delivery and return to a supplier. A row starts with its `key`. */
const cache = (table, key, rowsOf) => ({
    tables: [table],
    async post({ tx }, docs, sign) {
        const rows = docs.filter(isPurchase).flatMap(rowsOf);
        if (sign > 0) return tx.runValues(`INSERT INTO ${table}`, rows);
        const sql = `DELETE FROM ${table} WHERE ${key.map(name => `${name} = ?`).join(" AND ")}`;
        for (const row of rows) await tx.run(sql, row.slice(0, key.length));
    },
});

/** Who supplied each product, and when. What went back to them has a `qty` below zero. */
export const supplies = cache("supplies", ["productId", "at", "documentId", "n"], doc =>
    (doc.contactId ? doc.lines : []).map((line, n) => {
        const qty = doc.kind === "delivery" ? qtyWithFree(line) : -line.qty;
        return [line.productId, doc.at, doc.id, n, doc.contactId, qty, line.pack?.id ?? null];
    }),
);

/** What the Deliveries screen lists and searches. */
export const deliveryList = cache(
    "deliveries",
    ["kind", "locationId", "date", "at", "documentId"],
    ({ kind, locationId, date, at, id, contactId, lines, ...doc }) => {
        const own = [doc.number, doc.invoiceNumber, doc.reference, doc.contactName];
        const search = searchText([...own, ...lines.map(line => line.name)]);
        return [[kind, locationId, date, at, id, contactId, search]];
    },
);
