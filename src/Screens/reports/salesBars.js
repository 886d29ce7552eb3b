import moment from "moment";
import { daysBetween } from "../../Rules/dates.js";

const UNITS = [
    { unit: "day", upToDays: 45, key: "YYYY-MM-DD", label: "D MMM" },
    { unit: "month", upToDays: 3 * 366, key: "YYYY-MM", label: "MMM YYYY" },
    { unit: "year", upToDays: Infinity, key: "YYYY", label: "YYYY" },
];

/** Sales by day, month or year, whichever suits the period. Those with no sales keep their place. */
export const salesBars = (rows, { from, to }) => {
    const days = rows.filter(({ period }) => period >= from && period <= to);
    const { unit, key, label } = UNITS.find(one => daysBetween(from, to) < one.upToDays);
    const bars = new Map();
    const at = moment.utc((unit === "year" && days.at(-1)?.period) || from).startOf(unit);
    for (; !at.isAfter(moment.utc(to)); at.add(1, unit))
        bars.set(at.format(key), { label: at.format(label), amount: 0 });
    for (const { period, sales } of days) bars.get(period.slice(0, key.length)).amount += sales;
    return { unit, bars: [...bars.values()] };
};
