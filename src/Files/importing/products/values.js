import { ONE } from "../../../Rules/arithmetic.js";
import { LIMITS } from "../../../Rules/limits.js";
import { latinNumerals } from "../../../Rules/numerals.js";
import { barcodeKey } from "../../../Rules/products/barcodes.js";
import { insist } from "../../../Rules/Refusal.js";
import { readThousandths } from "../../reading/amounts.js";
import { flagOf, oneLine, plain, shorten } from "../cells.js";

// What single cells of a product list mean.

const MOST_EXACT = 1e15;

/** The digits of a code that a spreadsheet wrote in thousands, or else the text as it is. */
export const ungrouped = text =>
    /^[1-9]\d{0,2}(([,.' ]\d{3})+|(,\d\d)+,\d{3})([.,]00?)?$/.test(latinNumerals(text))
        ? text.replace(/[.,]00?$/, "").replace(/\D/g, "")
        : text;

/** A code without what exports and spreadsheets add to it, or null if a spreadsheet cut its digits. */
export const codeIn = (cell, app) => {
    if (typeof cell === "number") return cell < MOST_EXACT ? String(cell) : null;
    const text = oneLine(plain(cell)).replace(/^'/, "");
    if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) return null;
    // Elsewhere than in Loyverse, which numbers its items, "100.200" may be a SKU as it stands.
    const code = app === "loyverse" || text.includes(",") ? ungrouped(text) : text;
    return code.replace(/^(\d{3,})[.,]00?$/, "$1");
};

/** The barcodes of a cell that may list several, or null if a spreadsheet cut its digits. */
export const barcodesIn = (cell, app) => {
    const text = codeIn(cell);
    if (text === null) return null;
    return ungrouped(text)
        .split(/[,;|]/)
        .map(code => code.trim().replace(/^(ean|upc|gtin|isbn|asin):/i, ""))
        .filter(code => !/^0*$/.test(code) && code.length <= LIMITS.code)
        .flatMap(code => {
            // A spreadsheet drops the zeros that a UPC starts with, and its check digit shows that.
            const padded = code.padStart(12, "0");
            return app !== "shopPos" && /^\d{10,11}$/.test(code) && barcodeKey(padded) !== padded
                ? [code, padded]
                : [code];
        });
};

// A spreadsheet's error, such as #REF!, is no blank.
const isBlank = text => plain(text) === "" && !text.startsWith("#");

/** A rate such as 16, "7.5%", "GST@12%" or "Exempt", in thousandths of a percent. */
export const taxRateIn = (cell, isPercent) => {
    const text = latinNumerals(String(cell));
    if (/^(exempt(ed)?|none|nil( rated)?|zero( rated?)?|no tax|non[- ]?taxable)$/i.test(text))
        return 0;
    if (isBlank(text)) return undefined;
    const digits = /^[\p{L} @(]*(\d+(?:[.,]\d+)?(?:e[-+]\d+)?)[ %)]*$/iu.exec(text)?.[1];
    const params = { value: shorten(cell) };
    insist(digits, "importNotARate", params, "taxRate");
    const rate = readThousandths(digits.replace(",", "."), ".");
    // 0.16 may be a rate, or a spreadsheet's way to hold 16%.
    insist(
        rate === 0 || rate >= ONE || isPercent || text.includes("%"),
        "importNotARate",
        params,
        "taxRate",
    );
    return rate;
};

const WORDS = {
    taxable: [/^taxable$/i, /^(exempt|non[- ]?taxable)$/i],
    tracksStock: [/^(inventory|shopify)$/i, /service|^(sales|purchases|sales and purchases)$/i],
    archived: [/^(archived|inactive)$/i, /^active$/i],
    active: [/^(active|enabled)$/i, /^(inactive|archived|disabled|discontinued|deleted)$/i],
};

// These columns also hold words that decide nothing, such as Shopify's "draft".
const OPEN_ENDED = /type|status|tracker/i;

/** True or false for a yes-or-no column's cell, or undefined if it does not say. */
export const flagIn = (cell, { field, heading }) => {
    const text = plain(cell);
    const word = WORDS[field]?.findIndex(pattern => pattern.test(text)) ?? -1;
    const flag = word < 0 ? flagOf(text) : word === 0;
    const isRead = flag !== undefined || isBlank(String(cell)) || OPEN_ENDED.test(heading);
    insist(isRead, "importNotAFlag", { value: shorten(cell), heading }, field);
    return flag;
};

/** Shopify and Square write a category as a path, and Square may list several. */
export const categoryIn = (text, { heading }, app) => {
    if (!["shopify", "square"].includes(app)) return text;
    const first = /^categories$/i.test(heading) ? text.split(", ")[0] : text;
    const name = first
        .split(" > ")
        .at(-1)
        .replace(/ \([A-Z\d]{24}\)$/, "");
    return name === "Uncategorized" ? "" : name;
};

/** Text cut to a length, never through the middle of a character. */
export const cut = (text, length) =>
    text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, "")}…`;
