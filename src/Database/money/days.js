import { monthOf } from "../../Rules/money/totals.js";

// `months` repeats the day totals by month, so that a long period is added up from few rows. It holds
// only the months before `meta.openMonth`, the latest one, so today's sale never writes to it.

/** The sums that a change has yet to write, and a tree of Maps that finds each by its key. */
export const newDaysChange = () => ({ sums: [], tree: new Map(), last: null });

const branch = (map, key) => map.get(key) ?? map.set(key, new Map()).get(key);

const gather = (days, totals, sign) => {
    const { sums, tree } = days;
    for (const { date, locationId, measure, key = "", amount } of totals) {
        // Totals come in long runs of one day and location.
        if (date !== days.last?.date || locationId !== days.last.locationId) {
            days.last = { date, locationId, byMeasure: branch(branch(tree, date), locationId) };
        }
        const byKey = branch(days.last.byMeasure, measure);
        let own = byKey.get(key);
        if (!own) {
            own = { date, locationId, measure, key, amount: 0 };
            byKey.set(key, own);
            sums.push(own);
        }
        own.amount += sign * amount;
    }
    return sums;
};

const addTo = (tx, table, sums) =>
    tx.runValues(
        `INSERT INTO ${table}`,
        sums.map(Object.values),
        "ON CONFLICT DO UPDATE SET amount = amount + excluded.amount",
    );

const openMonth = async ({ tx, meta }, month) => {
    await tx.run(
        `INSERT OR REPLACE INTO months SELECT substr(date, 1, 8) || '01', locationId, measure, key,
            sum(amount) FROM days WHERE date >= ? AND date < ? GROUP BY 1, 2, 3, 4`,
        [meta.openMonth ?? "", month],
    );
    meta.openMonth = month;
};

/** Adds rows of `{ date, locationId, measure, key, amount }`, times `sign`, when the change ends. */
export const addToDays = (change, totals, sign = 1) => void gather(change.days, totals, sign);

export const saveDays = async change => {
    const { tx, meta, days } = change;
    const open = meta.openMonth ?? "";
    const past = [];
    let latest = open;
    for (const row of days.sums) {
        if (row.date < open) past.push({ ...row, date: monthOf(row.date) });
        else if (row.date > latest) latest = row.date;
    }
    await addTo(tx, "days", days.sums);
    if (past.length > 0) await addTo(tx, "months", gather(newDaysChange(), past, 1));
    if (latest && monthOf(latest) > open) await openMonth(change, monthOf(latest));
};
