import business from "./sheets/business.js";
import contacts from "./sheets/contacts.js";
import counter from "./sheets/counter.js";
import money from "./sheets/money.js";
import products from "./sheets/products.js";
import purchasing from "./sheets/purchasing.js";
import selling from "./sheets/selling.js";
import stock from "./sheets/stock.js";
import sync from "./sheets/sync.js";

const AREAS = [selling, stock, business, products, purchasing, money, contacts, counter, sync];

/**
 * The export's files. Those of sales come first, since they are packed while the rest are written.
 * Each has `columns` and a `source`, which is "documents", "movements", "levels" or a kind of row.
 * It has a line for each record of its `kinds`, or of any, or for each of their `parts`.
 */
export const sheetsOf = (numbers, facts) =>
    Object.assign({}, ...AREAS.map(sheets => sheets(numbers, facts)));

export const SHEET_NAMES = Object.keys(sheetsOf({}, {}));

export const linesOf = ({ kinds, parts = record => [record], columns }, records) => {
    const cells = Object.values(columns);
    const lines = [];
    for (const record of records) {
        if (kinds && !kinds.includes(record.kind)) continue;
        for (const part of parts(record)) lines.push(cells.map(cell => cell(part, record)));
    }
    return lines;
};
