import { hashPin } from "../../Rules/counter/pins.js";
import { saveRow } from "../saving.js";

/** Adds one of the staff or, given `id`, changes their `name` or `pin`, or archives them. */
export const saveStaff = async (shop, { pin, ...staff }) =>
    saveRow(shop, "saveStaff", { ...staff, pin: pin ? hashPin(pin) : undefined });

/** `id` is the member's row: one's own, or anyone's for the owner. It needs no connection. */
export const nameMember = (shop, { id, name }) => saveRow(shop, "nameMember", { id, name });

/** The staff who can take this device's counter. An accountant's device has none. */
export const staffHere = shop =>
    shop.can("sell") ? shop.people.filter(({ isStaff, gone }) => isStaff && !gone) : [];
