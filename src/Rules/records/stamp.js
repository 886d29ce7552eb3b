import * as v from "valibot";
import { CURRENCIES } from "../currencies.js";
import * as f from "../fields.js";

/** What every action carries: when it counts, where it was made, and by whom. */
export const stamp = {
    at: f.moment,
    date: f.date,
    deviceId: f.requiredText(20),
    /** When it was really entered, if it was given an earlier date. */
    enteredAt: v.optional(f.moment),
    /** The currency that the device showed. */
    currency: v.optional(v.picklist(CURRENCIES, "badCurrency")),
    /** The staff member at the counter, if it was not the signed-in member. */
    staffId: v.optional(f.id),
    /** That the member approved it for them, by PIN. */
    approved: f.flag,
};

export const STAMP_FIELDS = Object.keys(stamp);

export const stampFrom = ({ at, date, deviceId, enteredAt, currency, staffId, approved }) => {
    return { at, date, deviceId, enteredAt, currency, staffId, approved };
};

/** When a record was really made, whatever date it was given. */
export const madeAt = doc => doc.enteredAt ?? doc.at;

/** The id of whoever made a record: a staff member's own, or a member's user id. */
export const madeBy = doc => doc.staffId ?? doc.userId;
