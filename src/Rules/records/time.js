import moment from "moment";
import { addDays, dayOf, daysBetween, earlier } from "../dates.js";
import { insist, Refusal } from "../Refusal.js";

/** Nobody enters paper older than this, so such a date is a slip of the finger. */
const OLDEST_DAYS = 20 * 366;

/** The values for the words of the refusal `booksClosed`. */
export const closedBooksOf = ({ closedThrough }) => ({
    date: moment.utc(closedThrough).format("D MMM YYYY"),
});

/** The device keeps the books closed. What it recorded before it knew of that still arrives. */
export const checkOpen = ({ isServer, business }, date, field = "date") => {
    if (isServer || !business.closedThrough || date > business.closedThrough) return;
    throw new Refusal("booksClosed", closedBooksOf(business), field);
};

/** Checks a date that someone chose, on the device where they chose it. */
export const checkChosenDate = (world, date, today, field = "date") => {
    if (world.isServer) return;
    insist(date <= today, "futureDate", {}, field);
    insist(daysBetween(date, today) <= OLDEST_DAYS, "impossibleYear", {}, field);
    checkOpen(world, date, field);
};

/**
 * What was recorded ahead of the server's time takes the moment at which the server heard of it, with
 * that business date. Its due date moves by as many days.
 */
export const heardAt = (payload, at, timeZone) => {
    if (payload.at <= at && payload.enteredAt) return { ...payload, enteredAt: at };
    const date = earlier(payload.date, dayOf(at, timeZone));
    const due = payload.due && addDays(payload.due, daysBetween(payload.date, date));
    return {
        ...payload,
        at,
        date,
        ...(due && { due }),
        ...(payload.enteredAt && { enteredAt: at }),
    };
};
