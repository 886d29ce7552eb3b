import { IMPORT_LIMITS } from "../reading/limits.js";

const LONGEST_HEADING = 120;

/** Chinese and Japanese headings have brackets and signs of their own. */
export const withPlainSigns = heading =>
    heading.replace(/[（）［］％]/g, sign => sign.normalize("NFKC"));

/** A heading as plain lower-case words, without anything in brackets. */
export const headingWords = heading =>
    typeof heading !== "string" || heading.length > LONGEST_HEADING
        ? ""
        : heading
              .normalize("NFKD")
              .replace(/[\u0300-\u036f]/g, "")
              .replace(/WhatsApp/g, "whatsapp")
              .replace(/([a-z])([A-Z])/g, "$1 $2")
              .toLowerCase()
              .replace(/([a-z])(\d)/g, "$1 $2")
              .replace(/(\d)([a-z]{3})/g, "$1 $2")
              .replace(/\[.*\]|\(.*?\)/g, " ")
              .replace(/[^\p{L}\p{M}\d]+/gu, " ")
              .trim()
              .normalize("NFC");

/**
 * Gives `recognise(heading)`: its `{ field, rank }`, or null. `headings` lists each field's patterns,
 * the best first, and a lower rank is better. What `prefix` matches may stand before any of them.
 */
export const createRecogniser = (headings, prefix) => {
    const patterns = Object.entries(headings).flatMap(([field, sources]) =>
        sources.map((source, rank) => ({ field, rank, pattern: new RegExp(`^(?:${source})$`) })),
    );
    const matching = words => patterns.find(({ pattern }) => pattern.test(words));
    return heading => {
        const words = headingWords(heading);
        const match = words && (matching(words) ?? matching(words.replace(prefix, "")));
        return match ? { field: match.field, rank: match.rank } : null;
    };
};

/** How many different fields a row's cells name. */
export const fieldsNamedBy = (cells, recognise) =>
    new Set(cells.map(cell => recognise(cell)?.field).filter(Boolean)).size;

/**
 * The row near the top that looks most like a header, the first of equals, or null. Scoring keeps a
 * title like "Customers", or a letterhead with its own "Phone", from passing for the header.
 */
export const findHeader = (rows, { headerScore }) => {
    let best = null;
    rows.slice(0, IMPORT_LIMITS.headerRows).forEach(({ cells }, index) => {
        const score = headerScore(cells.slice(0, IMPORT_LIMITS.columns));
        if (score > (best?.score ?? 0)) best = { index, score, cells };
    });
    return best;
};

/** Of several columns for a field that takes one, the best named keeps it. */
export const keepBest = (columns, repeatable) =>
    columns.map(column => {
        const { field, rank, at } = column;
        const isBetter = other =>
            other.field === field && (other.rank < rank || (other.rank === rank && other.at < at));
        const beaten = field && !repeatable.includes(field) && columns.some(isBetter);
        return beaten ? { ...column, field: null } : column;
    });

/** A question for the preview, with the answer that `choices` holds for it, else `suggested`. */
export const question = (choices, { suggested = null, ...asked }) => {
    const chosen = asked.options.find(({ value }) => value === choices[asked.key]);
    return { ...asked, answer: chosen ? chosen.value : suggested };
};
