import { need } from "./act.js";
import { STATUS_COLUMNS, withStatus } from "./documents.js";
import { pagedSql, within } from "./paging.js";

/** A page of `{ from, to, locationId }`'s payments, newest first, reversed ones included. */
export const listPayments = async (shop, options) => {
    need(shop, "recordMoney");
    const { sql, params } = within(shop, options);
    const query = `SELECT ${STATUS_COLUMNS} FROM documents INDEXED BY documentsByKind
        WHERE kind = 'payment' AND ${sql} ORDER BY date DESC, at DESC`;
    return pagedSql(shop.db, options, query, params, withStatus(shop));
};
