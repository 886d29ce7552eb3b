import { accountOf } from "../../Database/contacts/accounts.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { reaches } from "../../Rules/business/roles.js";
import { IS_REVERSED, statusAdder } from "../documents.js";
import { pagedSql, rangeOf } from "../paging.js";

const KINDS = {
    customer: { bought: "sale", returned: "return" },
    supplier: { bought: "delivery", returned: "supplierReturn" },
};

/** The SQL condition for an account's documents of one kind in a period; the kind is bound last. */
export const historyScope = async (shop, { contactId, ...period }) => {
    const { id: accountId, kind, contactIds: ids } = await accountOf(shop.db, contactId);
    return {
        ...KINDS[kind],
        accountId,
        sql: `contactId IN (${ids.map(() => "?")}) AND date BETWEEN ? AND ? AND kind = ?`,
        params: [...ids, ...rangeOf(period)],
    };
};

export const BY_CONTACT = "documents INDEXED BY documentsByContact";

/**
 * A page of `{ contactId, from, to }`'s sales or deliveries, newest first, voided ones included:
 * `{ id, kind, number, date, total, lineCount, invoiceNumber, open, reversed, status }`.
 */
export const listHistory = async (shop, options) => {
    const { sql, params, bought, accountId } = await historyScope(shop, options);
    // Each column of each row costs a driver more than the search does, so a row comes as one.
    const query = `SELECT json_array(id, number, date, total, json_array_length(body, '$.lines'), open,
            due, ${IS_REVERSED}${bought === "delivery" ? ", body ->> 'invoiceNumber'" : ""}) AS body
        FROM ${BY_CONTACT} LEFT JOIN (SELECT id, open, due FROM bills WHERE accountId = ?) USING (id)
        WHERE ${sql} ORDER BY date DESC, at DESC`;
    const addStatus = statusAdder(shop);
    return pagedSql(shop.db, options, query, [accountId, ...params, bought], row => {
        const [id, number, date, total, lineCount, open, due, reversed, invoiceNumber] =
            bodyOf(row);
        const doc = { id, kind: bought, number, date, total, lineCount, due, invoiceNumber };
        return addStatus(doc, { reversed, open });
    });
};

/** Their `count`, and their `total` less returns. Voids do not count. */
export const getHistoryTotals = async (shop, options) => {
    const { sql, params, bought, returned } = await historyScope(shop, options);
    const query = `SELECT count(*) AS count, coalesce(sum(total), 0) AS total
        FROM ${BY_CONTACT} WHERE ${sql} AND ${NOT_REVERSED}`;
    const all = await shop.db.get(query, [...params, bought]);
    const back = await shop.db.get(query, [...params, returned]);
    return { count: all.count, total: all.total - back.total, returned: back.total };
};

/** A page of an account's payments and write-offs, newest first, as ledger entries with a `method`. */
export const listAccountPayments = async (shop, options) => {
    const { contactIds: ids } = await accountOf(shop.db, options.contactId);
    const sql = `SELECT id, kind, number, date, sum(amount) AS amount,
            (SELECT body ->> 'method' FROM documents WHERE documents.id = entries.id) AS method,
            EXISTS (SELECT 1 FROM links WHERE targetId = entries.id AND links.kind = 'reversal') AS reversed
        FROM entries WHERE contactId IN (${ids.map(() => "?")}) AND date BETWEEN ? AND ?
            AND kind IN ('payment', 'writeOff')
        GROUP BY date, at, id ORDER BY date DESC, at DESC, id DESC`;
    const params = [...ids, ...rangeOf(options)];
    return pagedSql(shop.db, options, sql, params, row => ({
        ...row,
        reversed: row.reversed === 1,
    }));
};

/** Why this member's purchase history is only a part: "ownSales", "ownLocations" or null. */
export const historyGap = async shop => {
    if (!shop.can("seeAllSales")) return "ownSales";
    const locations = await shop.db.all("SELECT id FROM locations");
    return locations.every(({ id }) => reaches(shop.member, id)) ? null : "ownLocations";
};
