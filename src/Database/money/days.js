import { monthOf } from "../../Rules/money/totals.js";

// `months` repeats the day totals by month, so that a long period is added up from few rows. It holds
// only the months before `meta.openMonth`, the latest one, so today's sale never writes to it.

const addTo = (tx, table, totals, sign) => {
    const sums = new Map();
    for (const { date, locationId, measure, key = "", amount } of totals) {
        const name = `${date} ${locationId} ${measure} ${key}`;
        if (!sums.has(name)) sums.set(name, [date, locationId, measure, key, 0]);
        sums.get(name)[4] += sign * amount;
    }
    const add = "ON CONFLICT DO UPDATE SET amount = amount + excluded.amount";
    return tx.runValues(`INSERT INTO ${table}`, [...sums.values()], add);
};

const openMonth = async ({ tx, meta }, month) => {
    await tx.run(
        `INSERT OR REPLACE INTO months SELECT substr(date, 1, 8) || '01', locationId, measure, key,
            sum(amount) FROM days WHERE date >= ? AND date < ? GROUP BY 1, 2, 3, 4`,
        [meta.openMonth ?? "", month],
    );
    meta.openMonth = month;
};

/** Adds rows of `{ date, locationId, measure, key, amount }`, times `sign`, to the day totals. */
export const addToDays = async (change, totals, sign = 1) => {
    const { tx, meta } = change;
    const open = meta.openMonth ?? "";
    const past = [];
    let latest = open;
    for (const row of totals) {
        if (row.date < open) past.push({ ...row, date: monthOf(row.date) });
        else if (row.date > latest) latest = row.date;
    }
    await addTo(tx, "days", totals, sign);
    if (past.length > 0) await addTo(tx, "months", past, sign);
    if (latest && monthOf(latest) > open) await openMonth(change, monthOf(latest));
};
