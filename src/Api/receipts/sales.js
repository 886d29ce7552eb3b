import { IN_LIST, LIMIT, list } from "../../Database/connection.js";
import { accountOf } from "../../Database/contacts/accounts.js";
import { byPerson } from "../../Database/counter/people.js";
import { bodyOf } from "../../Database/rows.js";
import { takingsDifference } from "../../Rules/selling/pricing.js";
import { remainingQuantities } from "../../Rules/selling/returns.js";
import { searchContacts } from "../contacts/contacts.js";
import { BY_CONTACT } from "../contacts/history.js";
import { getDocument, IS_REVERSED, STATUS_COLUMNS, withStatus } from "../documents.js";
import { paged, within } from "../paging.js";

const KINDS = ["sale", "return"];
/** "42", "a42" and "A-0042" find a sale, and "R42", "A-R0042" or "42" a return. */
const NUMBERS = {
    sale: /^(?:([a-z\d.]+)-|([a-z\d]*[a-z]))?(\d{1,9})$/i,
    return: /^(?:([a-z\d.]+)-r|([a-z\d]*)r)?(\d{1,9})$/i,
};
const BY_NUMBER = {
    sale: `documents INDEXED BY salesByCounter WHERE kind = 'sale'
        AND CAST(substr(number, instr(number, '-') + 1) AS INTEGER) = ?`,
    return: `documents WHERE kind = 'return'
        AND CAST(substr(number, instr(number, '-') + 2) AS INTEGER) = ?`,
};

const customersMatching = async (shop, query) => {
    // A short number is inside many phone numbers, so it means a sale and not a customer.
    if (/^\d{1,4}$/.test(query)) return [];
    const ids = [];
    for (const filter of ["all", "archived"]) {
        const { items } = await searchContacts(shop, { kind: "customer", query, filter });
        for (const { id } of items) ids.push(...(await accountOf(shop.db, id)).contactIds);
    }
    return ids;
};

/** The documents of one kind that have the number typed, or belong to one of `contactIds`. */
const matching = (kind, query, contactIds) => {
    const [, dashed, bare, counter = null] = NUMBERS[kind].exec(query) ?? [];
    // The start of a device's prefix will do, so "B-42" finds B7KQ-0042.
    const prefix = (dashed ?? bare ?? "").toUpperCase();
    return {
        params: [counter && Number(counter), prefix, list(contactIds)],
        sql: `key IN (SELECT key FROM ${BY_NUMBER[kind]} AND instr(number, ?) = 1
            UNION ALL SELECT key FROM ${BY_CONTACT} WHERE contactId ${IN_LIST} AND kind = '${kind}')`,
    };
};

/** Whether a sale has come back: "whole", "part" or null. */
const returnedOf = (sale, returns) => {
    if (returns.length === 0) return null;
    const known = returns.filter(one => !one.partial);
    return remainingQuantities(sale, known).some(qty => qty > 0) ? "part" : "whole";
};

const withFates = async (shop, docs) => {
    const linked = await shop.db.all(
        `SELECT targetId, links.kind, body FROM links CROSS JOIN documents ON id = documentId
        WHERE targetId ${IN_LIST} AND +links.kind IN ('return', 'void') AND NOT ${IS_REVERSED}`,
        [list(docs.map(doc => doc.id))],
    );
    return docs.map(doc => {
        const its = kind =>
            linked.filter(link => link.targetId === doc.id && link.kind === kind).map(bodyOf);
        return { ...doc, returned: returnedOf(doc, its("return")), reversal: its("void")[0] };
    });
};

/**
 * A page of the sales and returns of `{ from, to, locationId, personId, query }`, newest first. Each has
 * its status, its `reversal` and whether it was `returned`. Cashiers and staff get their own, of today.
 */
export const listSales = async (shop, options) => {
    const seesAll = shop.can("seeAllSales");
    const today = shop.today();
    const filter = seesAll ? options : { from: today, to: today, personId: shop.personId };
    const query = options.query?.trim();
    const contactIds = query && (await customersMatching(shop, query));
    const conditions = KINDS.map(kind => [
        within(shop, filter),
        byPerson(filter.personId),
        query ? matching(kind, query, contactIds) : { sql: `kind = '${kind}'`, params: [] },
    ]);
    // SQLite merges the two kinds as it reads their index, so a page reads no more than it shows.
    const merged = conditions
        .map(all => all.map(one => one.sql).join(" AND "))
        .map(where => `SELECT key, date, at FROM documents WHERE ${where}`)
        .join(" UNION ALL ");
    const order = "ORDER BY date DESC, at DESC, key DESC";
    const sql = `SELECT ${STATUS_COLUMNS} FROM documents
        WHERE key IN (SELECT key FROM (${merged} ${order} ${LIMIT} OFFSET ?)) ${order}`;
    const params = conditions.flat().flatMap(one => one.params);
    const read = ({ limit, offset }) => shop.db.all(sql, [...params, limit, offset]);
    const page = await paged(options, read, withStatus(shop));
    return { ...page, items: await withFates(shop, page.items) };
};

/**
 * A sale or a return as `getDocument` gives it, and whether it was `returned`. A correction has the
 * `difference` that it took or handed back, by method.
 */
export const getReceipt = async (shop, id) => {
    const doc = await getDocument(shop, id);
    if (!doc || doc.partial) return doc;
    const corrected = doc.corrects && (await getDocument(shop, doc.corrects));
    return {
        ...doc,
        returned: returnedOf(doc, doc.returns),
        difference: corrected?.tenders && takingsDifference(doc, corrected),
    };
};
