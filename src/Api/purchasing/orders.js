import { saveRow } from "../saving.js";
import { billLineOf, lastPrice, productsOfLines } from "./lines.js";

const orderLines = async (tx, { locationId, supplierId, lines }) => {
    const made = [];
    for (const [index, product] of (await productsOfLines(tx, locationId, lines)).entries()) {
        made.push(billLineOf(product, lines[index], await lastPrice(tx, supplierId, product)));
    }
    return made;
};

/**
 * Creates a purchase order or, given `id`, edits it. Sending and cancelling set its `status`. A line
 * with no cost takes what that supplier last charged.
 */
export const saveOrder = (shop, order) =>
    saveRow(shop, "saveOrder", order, async ({ tx, number }, current, fields) => ({
        fields: {
            ...fields,
            number: current?.number ?? number("O"),
            lines: fields.lines && (await orderLines(tx, { ...current, ...fields })),
        },
    }));
