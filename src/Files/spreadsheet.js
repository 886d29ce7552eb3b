import Papa from "papaparse";
import { decimalsOf } from "../Rules/currencies.js";

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

// A spreadsheet would drop these codes' leading zeros, or round them to 5.90123E+12.
const LONG_CODE = /^(0\d+|\d{12,})$/;

/** Marks text that a spreadsheet would run or rewrite, so that it stays text. Numbers pass. */
const asCell = value =>
    typeof value === "string" && (FORMULA.test(value) || LONG_CODE.test(value))
        ? `'${value}`
        : value;

// Where a semicolon or a tab separates cells, an unquoted one would let text start a cell of its own.
const quotes = value => typeof value === "string";

/** The byte order mark, which is how a spreadsheet learns that the text is UTF-8. */
export const CSV_START = "\ufeff";

/** One or more lines of CSV, from arrays of cells. */
export const csvLines = lines =>
    `${Papa.unparse(
        lines.map(cells => cells.map(asCell)),
        { quotes },
    )}\r\n`;

// The quotient is the double nearest to the decimal, and so prints as exactly that decimal.
const decimal = unit => value => (value === null || value === undefined ? null : value / unit);

/** Turn stored integers into the numbers that a spreadsheet should hold. */
export const cellNumbers = currency => ({
    money: decimal(10 ** decimalsOf(currency)),
    quantity: decimal(1000),
});
