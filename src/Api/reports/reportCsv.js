import { cellNumbers, CSV_START, csvLines } from "../../Files/spreadsheet.js";
import { needHistory } from "../act.js";
import { needProReports } from "./reports.js";

/**
 * A CSV in parts: its `start`, and `linesOf(rows)`. `columns` are `{ key, heading, type }`, where
 * `cell(row)` may stand for the key. A type of "money" or "quantity" gives a plain number.
 */
export const csvWriter = (shop, columns) => {
    needProReports(shop);
    needHistory(shop);
    const numbers = cellNumbers(shop.business.currency);
    const cellsOf = row =>
        columns.map(({ key, type, cell }) => {
            const value = cell ? cell(row) : row[key];
            return numbers[type] ? numbers[type](value) : value;
        });
    return {
        start: CSV_START + csvLines([columns.map(column => column.heading)]),
        linesOf: rows => (rows.length > 0 ? csvLines(rows.map(cellsOf)) : ""),
    };
};

export const reportCsv = (shop, { columns, rows }) => {
    const { start, linesOf } = csvWriter(shop, columns);
    return start + linesOf(rows);
};
