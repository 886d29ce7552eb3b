import { decimalsOf } from "./currencies.js";
import { signOf } from "./currencySigns.js";
import { latinNumerals, readDigits, sameDigits } from "./numerals.js";
import { Refusal } from "./Refusal.js";

const THOUSANDTHS = 3;
// Up to 15 digits survive the division that Intl needs for display.
const MOST_DIGITS = 15;
const LONGEST_TEXT = 60;

const cached = make => {
    const made = new Map();
    return (...args) => {
        const key = args.join();
        if (!made.has(key)) made.set(key, make(...args));
        return made.get(key);
    };
};

const currencyFormat = (locale, currency) =>
    new Intl.NumberFormat(locale, {
        style: "currency",
        currency,
        minimumFractionDigits: decimalsOf(currency),
        maximumFractionDigits: decimalsOf(currency),
    });

/** The locale's own sign stands, but its "NGN" or "CA$" becomes the short sign that shops write. */
const moneyWriter = cached((locale, currency) => {
    const format = currencyFormat(locale, currency);
    const sign = signOf(currency);
    const shown = /[^\p{Nd}\s\u200e\u200f.,\u066b]+/u.exec(format.format(0))?.[0] ?? sign;
    if (shown === sign || !(shown === currency || shown.endsWith(sign)))
        return value => format.format(value);
    const touchesDigits =
        !/\p{L}$/u.test(sign) &&
        ["USD", "EUR", "AUD"].some(code =>
            /[$€]\p{Nd}/u.test(currencyFormat(locale, code).format(0)),
        );
    const long =
        touchesDigits && format.format(0).includes(`${shown}\u00a0`) ? `${shown}\u00a0` : shown;
    return value => format.format(value).replace(long, () => sign);
});

const quantityFormat = cached(
    locale => new Intl.NumberFormat(locale, { maximumFractionDigits: THOUSANDTHS }),
);

/** "." or ",". Found from a formatted number, since iOS has no formatToParts. */
const decimalMarkOf = cached(locale =>
    quantityFormat(locale).format(1.5).includes(",") ? "," : ".",
);

/** The integer that `{ whole, fraction }` digits make with `decimals` places, never rounded. */
export const scaleDigits = ({ whole, fraction }, decimals, negative) => {
    if (/[1-9]/.test(fraction.slice(decimals))) {
        throw new Refusal(decimals ? "numberTooPrecise" : "numberNotWhole", { decimals });
    }
    const digits = (whole + fraction.slice(0, decimals).padEnd(decimals, "0")).replace(/^0+/, "");
    if (digits.length > MOST_DIGITS) throw new Refusal("numberTooLarge");
    return negative && digits ? -Number(digits) : Number(digits);
};

const parseScaled = (typed, decimals, locale) => {
    const text = latinNumerals(String(typed ?? ""));
    if (text === "") return null;
    if (text.length > LONGEST_TEXT) throw new Refusal("numberUnreadable");

    const unsigned = text.replace(/^[-+] */, "");
    const mark = decimalMarkOf(locale);
    const local = readDigits(unsigned, mark);
    const foreign = readDigits(unsigned, mark === "." ? "," : ".");
    if (!local && !foreign) throw new Refusal("numberUnreadable");

    // Only texts like 1,250 read both ways. The locale's reading stands if it is a fraction that
    // fits, or if the other reading is a fraction that does not.
    if (local && foreign && !sameDigits(local, foreign)) {
        const fractionFits = decimals >= THOUSANDTHS;
        if (fractionFits !== (local.fraction !== "")) {
            const [asFraction, asWhole] = local.fraction ? [local, foreign] : [foreign, local];
            throw new Refusal(fractionFits ? "numberAmbiguous" : "numberAmbiguousOrTooPrecise", {
                text: unsigned,
                whole: asWhole.whole,
                fraction: `${asFraction.whole}${mark}${asFraction.fraction}`,
                decimals,
            });
        }
    }
    return scaleDigits(local ?? foreign, decimals, text.startsWith("-"));
};

/** Typed money in minor units, or null for a blank. Throws a Refusal where it would have to guess. */
export const parseAmount = (text, { currency, locale }) =>
    parseScaled(text, decimalsOf(currency), locale);

/** A typed quantity in thousandths, or null for a blank. */
export const parseQuantity = (text, { locale } = {}) => parseScaled(text, THOUSANDTHS, locale);

/** A typed percentage, with or without its sign, in thousandths of a percent. */
export const parseRate = (text, options) =>
    parseQuantity(String(text ?? "").replace(/[%\u066a]\s*$|^%/, ""), options);

// Adding zero turns -0, which Intl would print with its sign, into 0.
export const formatMoney = (minor, { currency, locale }) =>
    moneyWriter(locale, currency)(minor / 10 ** decimalsOf(currency) + 0);

export const formatQuantity = (thousandths, { locale } = {}) =>
    quantityFormat(locale).format(thousandths / 10 ** THOUSANDTHS + 0);

/** A scaled integer with a decimal point and no grouping: (-1250, 2) is "-12.50". */
export const decimalText = (value, decimals) => {
    const digits = String(Math.abs(value)).padStart(decimals + 1, "0");
    const point = digits.length - decimals;
    const fraction = decimals ? `.${digits.slice(point)}` : "";
    return `${value < 0 ? "-" : ""}${digits.slice(0, point)}${fraction}`;
};

const editableText = (value, decimals, locale, needlessZeros) => {
    if (value === null || value === undefined) return "";
    return decimalText(value, decimals)
        .replace(needlessZeros, "")
        .replace(".", decimalMarkOf(locale));
};

/** Text for a field, which parseAmount reads back as `minor`: "12", "12.50", or "" for null. */
export const amountText = (minor, { currency, locale }) =>
    editableText(minor, decimalsOf(currency), locale, /\.0+$/);

/** Text for a field, which parseQuantity and parseRate read back as `thousandths`. */
export const quantityText = (thousandths, { locale } = {}) =>
    editableText(thousandths, THOUSANDTHS, locale, /\.?0{1,3}$/);
