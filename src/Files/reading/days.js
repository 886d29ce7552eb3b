import { latinNumerals } from "../../Rules/numerals.js";

const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;
const SERIAL_OF_2100 = 73_051;
const LONGEST_DATE = 60;
const MONTHS =
    "january february march april may june july august september october november december".split(
        " ",
    );

/** The date of a spreadsheet's day number, or null outside 1970 to 2099. */
export const dayOfSerial = serial =>
    serial >= SERIAL_OF_1970 && serial < SERIAL_OF_2100
        ? new Date((Math.floor(serial) - SERIAL_OF_1970) * DAY_MS).toISOString().slice(0, 10)
        : null;

const dayOf = (year, month, day) => {
    if (!/^(\d\d|19\d\d|20\d\d)$/.test(year) || !(month >= 1 && month <= 12)) return null;
    const moment = new Date(Date.UTC(year.length === 2 ? `20${year}` : year, month - 1, day));
    const real = moment.getUTCDate() === Number(day) && moment.getUTCMonth() === month - 1;
    return real ? moment.toISOString().slice(0, 10) : null;
};

const monthOf = word => MONTHS.findIndex(month => month.startsWith(word)) + 1;

/** A cell's date when days come first or, with `order` "monthFirst", months. Null if it has none. */
export const readDay = (cell, order) => {
    if (String(cell).length > LONGEST_DATE) return null;
    const text = latinNumerals(String(cell)).toLowerCase();
    if (/^\d{5}(\.\d+)?$/.test(text)) return dayOfSerial(Number(text));
    const [a, b, c, extra] = text
        .replace(/[t ]\d\d?:\d\d.*$/, "")
        .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, "")
        .replace(/(\d)(st|nd|rd|th)\b/, "$1")
        .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
        .split(/[-/., ]+/)
        .filter(Boolean);
    if (!c || extra) return null;
    const month = part => (/^[a-z]{3,}$/.test(part) ? monthOf(part) : Number(part));
    if (/^\d{4}$/.test(a)) return dayOf(a, month(b), c);
    const monthFirst = /^[a-z]/.test(a) || (order === "monthFirst" && !/^[a-z]/.test(b));
    return monthFirst ? dayOf(c, month(a), b) : dayOf(c, month(b), a);
};

/** The last day of a month written as on a medicine: 03/2027, 03/27, Mar-27 or 2027-03. Else null. */
export const readMonthEnd = cell => {
    const text = latinNumerals(String(cell)).toLowerCase();
    const [, a, b] = /^(\d{4}|\d\d?|[a-z]{3,9})[-/. ]+(\d{4}|\d\d)$/.exec(text) ?? [];
    if (!a || typeof cell === "number") return null;
    const [year, month] = /^\d{4}$/.test(a) ? [a, b] : [b, monthOf(a) || a];
    return [31, 30, 29, 28].map(day => dayOf(year, Number(month), day)).find(Boolean) ?? null;
};

/** The orders under which a cell is a date, or null if the order makes no difference. */
export const orderEvidence = cell => {
    const [dayFirst, monthFirst] = [readDay(cell, "dayFirst"), readDay(cell, "monthFirst")];
    if (dayFirst === monthFirst) return null;
    return [dayFirst && "dayFirst", monthFirst && "monthFirst"].filter(Boolean);
};
