import { need } from "../act.js";
import { STATUS_COLUMNS, withStatus } from "../documents.js";
import { pagedSql, within } from "../paging.js";

/** A page of `{ from, to, locationId }`'s payments and their reversals, newest first. */
export const listPayments = async (shop, options) => {
    need(shop, "recordMoney");
    const { sql, params } = within(shop, options);
    const select = `SELECT ${STATUS_COLUMNS}, date, at FROM documents INDEXED BY documentsByKind`;
    const query = `${select} WHERE kind = 'payment' AND ${sql}
        UNION ALL ${select} WHERE kind = 'reversal' AND ${sql} AND body ->> '$.target.kind' = 'payment'
        ORDER BY date DESC, at DESC`;
    return pagedSql(shop.db, options, query, [...params, ...params], withStatus(shop));
};
