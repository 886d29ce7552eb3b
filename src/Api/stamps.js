import { IN_LIST, list } from "../Database/connection.js";
import { dayOf, endOfDay, later } from "../Rules/dates.js";
import * as f from "../Rules/fields.js";
import { DOCUMENTS } from "../Rules/records/registry.js";
import { checkChosenDate } from "../Rules/records/time.js";
import { insist } from "../Rules/Refusal.js";

/** Two good clocks differ by less. A record that is further ahead had a wrong one. */
const CLOCK_SLACK_MS = 5 * 60_000;

// A new product's opening stock is kept as a count, but is not the day's stock count.
const LAST_COUNT = `SELECT (SELECT min(value ->> 'at') FROM json_each(body, '$.lines')) AS at
    FROM documents WHERE kind = 'count' AND date = ? AND locationId = ?
    AND body ->> 'reason' IS NOT 'opening' ORDER BY documents.at DESC LIMIT 1`;

/** A day's earlier-dated records take a millisecond each of this, and so keep the order of their entry. */
const DATED_ROOM_MS = 500;

const LAST_TAKEN = `SELECT max(at) AS taken FROM documents
    WHERE kind ${IN_LIST} AND date = ? AND at BETWEEN ? AND ?`;

/** The ways to say when an action counts, inside its transaction. */
export const stampsFor = (shop, { tx, meta }) => {
    const { timeZone, currency } = shop.business;
    const { staffId, lent } = shop.member;
    const maker = staffId && { staffId, ...(lent && { approved: true }) };

    /** Now, or just after the record that the action refers to if another clock put that a little later. */
    const stamp = (after = { at: 0 }) => {
        const now = shop.now();
        const at = after.at - now < CLOCK_SLACK_MS ? later(now, after.at + 1) : now;
        meta.lastRecordAt = at;
        return { at, date: dayOf(at, timeZone), deviceId: meta.prefix, currency, ...maker };
    };

    /** The moment of an earlier record, for the action that takes its place. */
    const stampAs = ({ at, date }) => {
        const now = stamp();
        return { ...now, at, date, enteredAt: now.at };
    };

    /**
     * A date that someone chose, or now without one. An earlier day's record counts at the end of that
     * day, but before the day's last stock count at `locationId`, and never before `after`.
     */
    const stampOn = async (chosen, { locationId, after } = {}) => {
        const now = stamp(after);
        if (!chosen || chosen === now.date) return now;
        const date = f.parse(f.date, chosen);
        insist(shop.can("giveDates"), "forbidden");
        checkChosenDate(shop, date, now.date);
        const count = locationId && (await tx.get(LAST_COUNT, [date, locationId]));
        const last = count ? count.at - 1 : endOfDay(date, timeZone);
        const first = last - DATED_ROOM_MS;
        const { taken } = await tx.get(LAST_TAKEN, [
            list(Object.keys(DOCUMENTS)),
            date,
            first,
            last,
        ]);
        const at = taken ? Math.min(taken + 1, last) : first;
        const following = after?.date === date ? later(at, after.at + 1) : at;
        const uncounted = locationId && !count && { beforeCount: true };
        return { ...now, at: following, date, enteredAt: now.at, ...uncounted };
    };

    return { stamp, stampAs, stampOn };
};
