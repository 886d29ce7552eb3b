/** Adds rows of `{ date, locationId, measure, key, amount }`, times `sign`, to the day totals. */
export const addToDays = ({ tx }, totals, sign = 1) => {
    const sums = new Map();
    for (const { date, locationId, measure, key = "", amount } of totals) {
        const name = `${date} ${locationId} ${measure} ${key}`;
        if (!sums.has(name)) sums.set(name, [date, locationId, measure, key, 0]);
        sums.get(name)[4] += sign * amount;
    }
    const add = "ON CONFLICT DO UPDATE SET amount = amount + excluded.amount";
    return tx.runValues("INSERT INTO days", [...sums.values()], add);
};
