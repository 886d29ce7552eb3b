import { decimalsOf } from "./currencies.js";
import { decimalText } from "./numbers.js";

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

// A spreadsheet would drop these codes' leading zeros, or round them to 5.90123E+12.
const LONG_CODE = /^(0\d+|\d{12,})$/;

/** Marks text that a spreadsheet would run or rewrite, so that it stays text. Numbers pass. */
export const asCell = value =>
    typeof value === "string" && (FORMULA.test(value) || LONG_CODE.test(value))
        ? `'${value}`
        : value;

const decimal = (value, decimals) =>
    value === null || value === undefined ? null : Number(decimalText(value, decimals));

/** Turn stored integers into the numbers that a spreadsheet should hold. */
export const cellNumbers = currency => ({
    money: minor => decimal(minor, decimalsOf(currency)),
    quantity: thousandths => decimal(thousandths, 3),
});
