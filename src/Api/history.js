import { contactIdsOf } from "../Database/accounts.js";
import { NOT_REVERSED } from "../Database/documents.js";
import { readAccount } from "./contacts.js";
import { STATUS_COLUMNS, withStatus } from "./documents.js";
import { pagedSql, rangeOf } from "./paging.js";

const KINDS = {
    customer: { bought: "sale", returned: "return" },
    supplier: { bought: "delivery", returned: "supplierReturn" },
};

/** The SQL condition for an account's documents of one kind in a period; the kind is bound last. */
export const historyScope = async (shop, { contactId, ...period }) => {
    const account = await readAccount(shop.db, contactId);
    const ids = await contactIdsOf(shop.db, account.id);
    return {
        ...KINDS[account.kind],
        sql: `contactId IN (${ids.map(() => "?")}) AND date BETWEEN ? AND ? AND kind = ?`,
        params: [...ids, ...rangeOf(period)],
    };
};

export const BY_CONTACT = "documents INDEXED BY documentsByContact";

/** A page of `{ contactId, from, to }`'s sales or deliveries, newest first, voided ones included. */
export const listHistory = async (shop, options) => {
    const { sql, params, bought } = await historyScope(shop, options);
    const query = `SELECT ${STATUS_COLUMNS} FROM ${BY_CONTACT} WHERE ${sql} ORDER BY date DESC, at DESC`;
    return pagedSql(shop.db, options, query, [...params, bought], withStatus(shop));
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
