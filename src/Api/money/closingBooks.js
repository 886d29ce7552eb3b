import * as v from "valibot";
import * as f from "../../Rules/fields.js";
import { checkChosenDate } from "../../Rules/records/time.js";
import { insist } from "../../Rules/Refusal.js";
import { saveBusiness } from "../business/business.js";

/** Closes the books up to a date, yesterday at the latest. An earlier date opens the days after it. */
export const closeBooks = async (shop, input) => {
    const { date } = f.parse(v.object({ date: f.date }), input);
    insist(date < shop.today(), "closeTooLate", {}, "date");
    checkChosenDate({ business: { closedThrough: null } }, date, shop.today());
    return saveBusiness(shop, { closedThrough: date });
};

export const reopenBooks = shop => saveBusiness(shop, { closedThrough: null });
