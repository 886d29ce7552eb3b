import { groupBy } from "../../Database/groupBy.js";
import { addDays, earlier } from "../../Rules/dates.js";
import { addUp, monthOf } from "../../Rules/money/totals.js";
import { atLocations, rangeOf, within } from "../paging.js";

// Each of these takes `{ from, to, locationId }`, any of which may be left out.

const SUMS = "measure, key, sum(amount) AS amount";

const dayRows = (shop, filter) => {
    const { sql, params } = within(shop, filter);
    return { sql: `days WHERE ${sql}`, params };
};

/** The period's whole months from the month totals, and only the days at its two ends. */
const fewestRows = (shop, filter) => {
    const [from, to] = rangeOf(filter);
    const first = monthOf(addDays(monthOf(addDays(from, -1)), 31));
    const end = earlier(monthOf(addDays(to, 1)), shop.books.meta.openMonth ?? "");
    if (first >= end) return dayRows(shop, filter);
    const at = atLocations(shop, filter.locationId);
    const part = table => `SELECT * FROM ${table} WHERE date >= ? AND date < ? AND ${at.sql}`;
    return {
        sql: `(${["days", "months", "days"].map(part).join(" UNION ALL ")})`,
        params: [
            [from, first],
            [first, end],
            [end, addDays(to, 1)],
        ].flatMap(range => [...range, ...at.params]),
    };
};

/** A period's totals, as `addUp` gives them. The caller checks who may see them. */
export const totalsIn = async (shop, filter) => {
    const { sql, params } = fewestRows(shop, filter);
    return addUp(await shop.db.all(`SELECT ${SUMS} FROM ${sql} GROUP BY 1, 2`, params));
};

const totalsBy = (period, rowsOf) => async (shop, filter) => {
    const { sql, params } = rowsOf(shop, filter);
    const rows = await shop.db.all(
        `SELECT ${period} AS period, ${SUMS} FROM ${sql} GROUP BY 1, 2, 3`,
        params,
    );
    return [...groupBy(rows, row => row.period)]
        .map(([name, own]) => Object.assign(addUp(own), { period: name }))
        .sort((a, b) => (a.period < b.period ? 1 : -1));
};

/** The totals of each day, with its date as `period`, newest first. */
export const totalsByDay = totalsBy("date", dayRows);

export const totalsByMonth = totalsBy("substr(date, 1, 7)", fewestRows);
