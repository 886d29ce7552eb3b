import { inZone, zoneNamed } from "./timeZones.js";

export const DAY_MS = 86_400_000;

const midnight = date => Date.parse(`${date}T00:00:00Z`);

/** The calendar date in UTC. Business dates lie within a day of it. */
export const utcDayOf = at => new Date(at).toISOString().slice(0, 10);

/** The business date of a moment. */
export const dayOf = (at, timeZone) => utcDayOf(at - zoneNamed(timeZone).utcOffset(at) * 60_000);

export const addDays = (date, days) => utcDayOf(midnight(date) + days * DAY_MS);

export const daysBetween = (from, to) => (midnight(to) - midnight(from)) / DAY_MS;

export const isDate = text =>
    /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
    (text.slice(8) <= "28" || utcDayOf(midnight(text)) === text);

export const isTimeZone = name => zoneNamed(name) !== null;

export const later = (a, b) => (a > b ? a : b);

export const earlier = (a, b) => (a < b ? a : b);

/** The last moment of a business date. */
export const endOfDay = (date, timeZone) => inZone(date, timeZone).endOf("day").valueOf();

/** A range that holds every date, for queries whose range is left open. */
export const ALL_TIME = { from: "1000-01-01", to: "2999-12-31" };
