import Papa from "papaparse";
import { asCell, cellNumbers } from "../Rules/spreadsheet.js";
import { needHistory } from "./act.js";
import { needProReports } from "./reports.js";

// This is how a spreadsheet learns that the text is UTF-8.
const BYTE_ORDER_MARK = "\ufeff";

/** `columns` are `{ key, heading, type }`. A type of "money" or "quantity" gives a plain number. */
export const reportCsv = (shop, { columns, rows }) => {
    needProReports(shop);
    needHistory(shop);
    const numbers = cellNumbers(shop.business.currency);
    const cell = (row, { key, type }) => (numbers[type] ?? asCell)(row[key]);
    const table = {
        fields: columns.map(column => column.heading),
        data: rows.map(row => columns.map(column => cell(row, column))),
    };
    // Where a semicolon separates cells, an unquoted one would let text start a cell of its own.
    return BYTE_ORDER_MARK + Papa.unparse(table, { quotes: value => typeof value === "string" });
};
