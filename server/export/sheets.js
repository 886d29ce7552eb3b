import { documentSheets } from "./documentSheets.js";
import { closingSheets, rowSheets } from "./rowSheets.js";

/**
 * The export's files, in the order that they are made. Each has `columns` and a `source`, which is
 * "documents", "levels" or a kind of row. It has a line for each record of its `kinds`, or of any,
 * or for each of their `parts`.
 */
export const sheetsOf = (numbers, facts) => ({
    ...rowSheets(numbers, facts),
    ...documentSheets(numbers, facts),
    ...closingSheets(numbers, facts),
});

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
