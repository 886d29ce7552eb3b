import { addDays, daysBetween, earlier } from "../../Rules/dates.js";
import { placeOf } from "../../Rules/stock/movements.js";
import { IN_LIST, list } from "../connection.js";
import { groupBy } from "../groupBy.js";

// A place's row in `levels` holds the sums of all its movements, and the `month` of the latest. When it
// first moves in a later month, those sums are copied to `monthEnds`. So a sale writes no totals of
// its own, and any period's figures are the difference of two rows, give or take a few days.

const noSums = month => ({ month, qty: 0, value: 0, sold: 0, revenue: 0, cost: 0, uncosted: 0 });

const add = (sums, { qty, value, sold, revenue, cost, uncosted }, sign) => {
    sums.qty += sign * qty;
    sums.value += sign * value;
    sums.sold += sign * sold;
    sums.revenue += sign * revenue;
    sums.cost += sign * cost;
    sums.uncosted += sign * uncosted;
};

/** Notes an outcome in `place.added`, which holds what is yet to be saved, in runs of one month. */
export const addToSums = (place, month, outcome, sign) => {
    if (place.adding?.month !== month) place.added.push((place.adding = noSums(month)));
    add(place.adding, outcome, sign);
};

const copyOf = (sums, month = sums.month) => {
    const copy = noSums(month);
    if (sums) add(copy, sums, 1);
    return copy;
};

const withAdded = (stored, added) => {
    const ends = stored.map(end => copyOf(end));
    for (const sums of added) {
        const { month } = sums;
        const n = ends.findLastIndex(end => end.month <= month);
        if (ends[n]?.month !== month) ends.splice(n + 1, 0, copyOf(ends[n], month));
        for (const end of ends) if (end.month >= month) add(end, sums, 1);
    }
    return ends;
};

/** The values with which a row of `levels` or `monthEnds` starts. */
export const rowOfSums = ({ productId, locationId }, sums) => {
    const { month, qty, value, sold, revenue, cost, uncosted } = sums;
    return [productId, locationId, month, qty, value, sold, revenue, cost, uncosted];
};

/** Writes the places' month ends. Each keeps its latest sums as `saved`, for its row in `levels`. */
export const saveSums = async (tx, places) => {
    const late = places.filter(({ stored, added }) =>
        added.some(sums => sums.month < stored?.month),
    );
    const sql = `SELECT * FROM monthEnds WHERE productId ${IN_LIST} ORDER BY month`;
    const past = late.length > 0 ? await tx.all(sql, [list(late.map(p => p.productId))]) : [];
    const pastEnds = groupBy(past, placeOf);
    const monthEnds = [];
    for (const place of places) {
        const earlierEnds = (past.length > 0 && pastEnds.get(placeOf(place))) || [];
        const ends = withAdded(place.stored ? [...earlierEnds, place.stored] : [], place.added);
        Object.assign(place, { saved: ends.pop(), added: [], adding: null });
        for (const end of ends) monthEnds.push(rowOfSums(place, end));
    }
    await tx.runValues("INSERT OR REPLACE INTO monthEnds", monthEnds);
};

/** A period this short is quicker to add up from its own movements. */
const FEW_DAYS = 20;

/**
 * The query that gives each product's sum of `columns` from one date to another. `from` may be left
 * out, `here` is the SQL condition for the locations, and `today` is where the movements end.
 */
export const sumsQuery = (columns, { from, to, today }, here) => {
    const select = (sign, table, rest, ...params) => ({
        sql: `SELECT ${table}.productId, ${columns.map(name => `${sign}${table}.${name} AS ${name}`)}
            FROM ${rest}`,
        params: [...here.params, ...params],
    });
    const counting = `movements m WHERE ${here.sql} AND (${columns.join(" OR ")})`;
    const moved = (sign, first, last) =>
        select(sign, "m", `${counting} AND date BETWEEN ? AND ?`, first, last);
    const levels = `(SELECT * FROM levels WHERE ${here.sql}) l`;
    const ofPlace = table =>
        `${table}.productId = l.productId AND ${table}.locationId = l.locationId`;
    const lastEnd = `${levels} CROSS JOIN monthEnds e ON ${ofPlace("e")} AND e.month =
        (SELECT max(month) FROM monthEnds x WHERE ${ofPlace("x")} AND month <= ?) WHERE l.month > ?`;
    const throughMonth = (sign, month) => [
        select(sign, "l", `${levels} WHERE month <= ?`, month),
        select(sign, "e", lastEnd, month, month),
    ];
    // Up to a date is up to the nearer end of a month, with or without the days between.
    const through = (sign, opposite, date) => {
        const month = date.slice(0, 7);
        const day = Number(date.slice(8));
        const daysAfter = earlier(30 - day, daysBetween(date, today));
        return day < daysAfter
            ? [
                  ...throughMonth(sign, addDays(date, -day).slice(0, 7)),
                  moved(sign, `${month}-01`, date),
              ]
            : [...throughMonth(sign, month), moved(opposite, addDays(date, 1), `${month}-31`)];
    };
    const parts =
        from && daysBetween(from, to) < FEW_DAYS
            ? [moved("+", from, to)]
            : [...through("+", "-", to), ...(from ? through("-", "+", addDays(from, -1)) : [])];
    return {
        sql: `SELECT productId, ${columns.map(name => `sum(${name}) AS ${name}`)}
            FROM (${parts.map(part => part.sql).join(" UNION ALL ")}) GROUP BY productId`,
        params: parts.flatMap(part => part.params),
    };
};
