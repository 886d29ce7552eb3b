const GTIN_LENGTH = 14;
// What a scanner may put first to name the symbology, such as ]d2 for GS1 DataMatrix.
const SYMBOLOGY = /^\][A-Za-z]\d/;
const TOO_SHORT_FOR_GTIN = /^[\w-]{1,7}$/;
const GROUP_SEPARATOR = "\u001d";

// GS1 elements that need no separator after them: their whole length, by their first two digits.
const FIXED_LENGTHS = new Map([
    ["00", 20],
    ["20", 4],
    ["41", 16],
    ...["01", "02", "03"].map(prefix => [prefix, 16]),
    ...["11", "12", "13", "15", "16", "17"].map(prefix => [prefix, 8]),
    ...["31", "32", "33", "34", "35", "36"].map(prefix => [prefix, 10]),
]);

const checksOut = digits =>
    [...digits].reverse().reduce((sum, digit, at) => sum + digit * (at % 2 ? 3 : 1), 0) % 10 === 0;

const expandUpcE = code => {
    const [system, a, b, c, d, e, rule, check] = code;
    if (rule <= "2") return `${system}${a}${b}${rule}0000${c}${d}${e}${check}`;
    if (rule === "3") return `${system}${a}${b}${c}00000${d}${e}${check}`;
    if (rule === "4") return `${system}${a}${b}${c}${d}00000${e}${check}`;
    return `${system}${a}${b}${c}${d}${e}0000${rule}${check}`;
};

// Eight digits can be both a UPC-E and an EAN-8. On goods, a leading 0 means UPC-E.
const fullForms = code => {
    if (/^0\d{7}$/.test(code)) return [expandUpcE(code), code];
    if (/^1\d{7}$/.test(code)) return [code, expandUpcE(code)];
    return /^(\d{8}|\d{12,14})$/.test(code) ? [code] : [];
};

const gtinAmongElements = text => {
    // Keyboard-style scanners are often set to type | for the separator.
    for (const run of text.replace(/\|/g, GROUP_SEPARATOR).split(GROUP_SEPARATOR)) {
        let at = 0;
        while (FIXED_LENGTHS.has(run.slice(at, at + 2))) {
            const element = run.slice(at, at + FIXED_LENGTHS.get(run.slice(at, at + 2)));
            if (/^01\d{14}$/.test(element)) return element.slice(2);
            at += element.length;
        }
    }
    return null;
};

const gs1Gtin = text =>
    /\(01\) ?(\d{14})/.exec(text)?.[1] ??
    /^https?:\/\/\S*?\/01\/(\d{8,14})(?:[/?#]|$)/i.exec(text)?.[1] ??
    gtinAmongElements(text);

/** The keys to look a scan up by, the likeliest first. None for a blank. */
export const scanKeys = scan => {
    const text = String(scan ?? "").trim();
    if (TOO_SHORT_FOR_GTIN.test(text)) return [text];
    const code = text.replace(SYMBOLOGY, "");
    const gtins = fullForms(code.length > GTIN_LENGTH ? (gs1Gtin(code) ?? code) : code)
        .filter(checksOut)
        .map(gtin => gtin.padStart(GTIN_LENGTH, "0"));
    return [...new Set([...gtins, code, text])].filter(Boolean);
};

/** One key for all forms of a code: its GTIN-14 if it has one, else its text. Null for a blank. */
export const barcodeKey = text => scanKeys(text)[0] ?? null;

/** What a product keeps of a scan: of a GS1 code only the GTIN, since lot and expiry change. */
export const barcodeOfScan = scan => {
    const code = scan.trim().replace(SYMBOLOGY, "");
    const gtin = gs1Gtin(code);
    return gtin && checksOut(gtin) ? gtin : code;
};
