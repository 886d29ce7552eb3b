import moment from "moment";

const day = date => date.format("YYYY-MM-DD");
const monthBefore = today => today.subtract(1, "month");

const SPANS = {
    today: today => [today(), today()],
    yesterday: today => [today().subtract(1, "day"), today().subtract(1, "day")],
    week: today => [today().subtract(6, "days"), today()],
    month: today => [today().startOf("month"), today()],
    lastMonth: today => [
        monthBefore(today()).startOf("month"),
        monthBefore(today()).endOf("month"),
    ],
    year: today => [today().startOf("year"), today()],
};

export const PRESETS = Object.keys(SPANS);

/** The dates that a preset covers, both included. "all" has neither. */
export const periodOf = (preset, today) => {
    const [from, to] = SPANS[preset]?.(() => moment.utc(today)).map(day) ?? [];
    return { preset, from, to };
};
