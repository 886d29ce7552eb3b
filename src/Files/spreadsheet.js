import { decimalsOf } from "../Rules/currencies.js";

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

// A spreadsheet would drop these codes' leading zeros, or round them to 5.90123E+12.
const LONG_CODE = /^(0\d+|\d{12,})$/;

/** Marks text that a spreadsheet would run or rewrite, so that it stays text. */
const asText = text => (FORMULA.test(text) || LONG_CODE.test(text) ? `'${text}` : text);

// All text is quoted. Where a semicolon or a tab separates cells, it could otherwise start a cell of its own.
const asCell = value => {
    if (value === null || value === undefined) return "";
    if (typeof value === "number" || typeof value === "boolean") return value;
    const text = asText(String(value));
    return `"${text.includes('"') ? text.replaceAll('"', '""') : text}"`;
};

/** The byte order mark, which is how a spreadsheet learns that the text is UTF-8. */
export const CSV_START = "\ufeff";

/** One or more lines of CSV, from arrays of cells. */
export const csvLines = lines => {
    let text = "";
    for (const cells of lines) {
        for (let n = 0; n < cells.length; n++)
            text += n > 0 ? `,${asCell(cells[n])}` : asCell(cells[n]);
        text += "\r\n";
    }
    return text;
};

// The quotient is the double nearest to the decimal, and so prints as exactly that decimal.
const decimal = unit => value => (value === null || value === undefined ? null : value / unit);

/** Turn stored integers into the numbers that a spreadsheet should hold. */
export const cellNumbers = currency => ({
    money: decimal(10 ** decimalsOf(currency)),
    quantity: decimal(1000),
});
