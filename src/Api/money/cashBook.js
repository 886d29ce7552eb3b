import { byPerson } from "../../Database/counter/people.js";
import { reversalId } from "../../Rules/ids.js";
import { need } from "../act.js";
import { IS_REVERSED, STATUS_COLUMNS, withStatus } from "../documents.js";
import { pagedSql, within } from "../paging.js";
import { totalsIn } from "../reports/totals.js";

// Each of these takes `{ from, to, locationId, personId }`, and a `query` for a number or reference.

/** SQL for whether a document has been reversed as entered by mistake. */
export const IS_MISTAKE = `EXISTS (SELECT 1 FROM documents AS undoing
    WHERE undoing.id = documents.id || '${reversalId("")}' AND undoing.body ->> 'mistake')`;

/** SQL for the reversal of a payment that bounced or was handed back, which counts on its own day. */
export const IS_BOUNCE = `kind = 'reversal' AND body ->> '$.target.kind' = 'payment'
    AND body ->> 'mistake' IS NULL`;

const HAS_TEXT = `instr(lower(number || ' ' ||
    coalesce(body ->> 'reference', body ->> '$.target.reference', '')), lower(?))`;

const paymentsIn = (shop, filter) => {
    need(shop, "recordMoney");
    const [scope, person] = [within(shop, filter), byPerson(filter.personId)];
    const text = filter.query?.trim();
    return {
        from: `FROM documents INDEXED BY documentsByKind WHERE ${scope.sql} AND ${person.sql}
            ${text ? `AND ${HAS_TEXT}` : ""}`,
        params: [...scope.params, ...person.params, ...(text ? [text] : [])],
    };
};

/** A page of payments, newest first. One that bounced has a second line, and a mistake has none. */
export const listPayments = async (shop, options) => {
    const { from, params } = paymentsIn(shop, options);
    const select = `SELECT ${STATUS_COLUMNS}, ${IS_MISTAKE} AS isMistake, date, at ${from}`;
    const query = `${select} AND kind = 'payment'
        UNION ALL ${select} AND ${IS_BOUNCE} ORDER BY date DESC, at DESC`;
    const toDocument = withStatus(shop);
    return pagedSql(shop.db, options, query, [...params, ...params], stored => ({
        ...toDocument(stored),
        isMistake: stored.isMistake === 1,
    }));
};

/** All that was `paidIn` and `paidOut`. One person's figures leave out what has been reversed since. */
export const getPaymentTotals = async (shop, filter) => {
    const { from, params } = paymentsIn(shop, filter);
    if (!filter.personId) {
        const { paidIn, paidOut } = await totalsIn(shop, filter);
        return { paidIn, paidOut };
    }
    const rows = await shop.db.all(
        `SELECT body ->> 'direction' AS direction, sum(total) AS amount ${from}
        AND kind = 'payment' AND NOT ${IS_REVERSED} GROUP BY 1`,
        params,
    );
    const paid = direction => rows.find(row => row.direction === direction)?.amount ?? 0;
    return { paidIn: paid("in"), paidOut: paid("out") };
};
