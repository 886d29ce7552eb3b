import { costedLines } from "./deliveries.js";
import { saveRow } from "../saving.js";

/** Creates a purchase order or, given `id`, edits it. Sending and cancelling set its `status`. */
export const saveOrder = (shop, order) =>
    saveRow(shop, "saveOrder", order, async ({ tx, number }, current, fields) => ({
        fields: {
            ...fields,
            number: current?.number ?? number("O"),
            lines: fields.lines && (await costedLines(tx, fields.lines)),
        },
    }));
