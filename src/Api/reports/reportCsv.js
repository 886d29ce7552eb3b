import { cellNumbers, CSV_START, csvLines } from "../../Files/spreadsheet.js";
import { needHistory } from "../act.js";
import { needProReports } from "./reports.js";

/** `columns` are `{ key, heading, type }`. A type of "money" or "quantity" gives a plain number. */
export const reportCsv = (shop, { columns, rows }) => {
    needProReports(shop);
    needHistory(shop);
    const numbers = cellNumbers(shop.business.currency);
    const cell = (row, { key, type }) => (numbers[type] ? numbers[type](row[key]) : row[key]);
    const headings = columns.map(column => column.heading);
    const lines = rows.map(row => columns.map(column => cell(row, column)));
    return CSV_START + csvLines([headings, ...lines]);
};
