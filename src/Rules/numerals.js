// The zero of each script whose digits a keyboard or a spreadsheet may produce.
const ZEROS = [
    0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6,
    0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0x1810, 0x1c50, 0xff10,
];

const LATIN = new Map([
    ...ZEROS.flatMap(zero =>
        [..."0123456789"].map((digit, step) => [String.fromCharCode(zero + step), digit]),
    ),
    ...[..."\u2010\u2011\u2012\u2013\u2014\u2212\uff0d"].map(dash => [dash, "-"]),
    ...[..."\u00a0\u2007\u2009\u202f\u3000"].map(space => [space, " "]),
    // Invisible direction marks, which come along when a number is copied from a chat.
    ...[..."\u061c\u200b\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069"].map(
        mark => [mark, ""],
    ),
    ["\uff0b", "+"],
    ["\uff0c", ","],
    ["\uff0e", "."],
    ["\u060c", ","],
    ["\u2019", "'"],
]);

/** The text with its digits, signs and spaces in their ASCII forms, trimmed. */
export const latinNumerals = text =>
    text.replace(/[\u0080-\uffff]/g, letter => LATIN.get(letter) ?? letter).trim();

const ARABIC_DECIMAL_MARK = "\u066b";
const GROUP_MARK = { ".": /[, '\u066c]/g, ",": /[. '\u066c]/g };
// Thousands, or India's lakhs and crores.
const WHOLE = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

/**
 * An unsigned number's `{ whole, fraction }` digits if `mark` is its decimal mark, or null if it
 * cannot be read that way.
 */
export const readDigits = (text, mark) => {
    const [whole, fraction = "", extra] = text.replace(ARABIC_DECIMAL_MARK, mark).split(mark);
    if (extra !== undefined || !/^\d*$/.test(fraction) || whole.includes("_")) return null;
    const grouped = whole.replace(GROUP_MARK[mark], "_");
    if (!WHOLE.test(grouped) || whole + fraction === "") return null;
    return { whole: grouped.replace(/_/g, ""), fraction };
};

export const sameDigits = (a, b) => a.whole === b.whole && a.fraction === b.fraction;
