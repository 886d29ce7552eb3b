import { minus } from "../../Rules/arithmetic.js";
import { CURRENCIES, decimalsOf } from "../../Rules/currencies.js";
import { formatMoney, scaleDigits } from "../../Rules/numbers.js";
import { latinNumerals, readDigits, sameDigits } from "../../Rules/numerals.js";
import { Refusal, insist } from "../../Rules/Refusal.js";

const LONGEST_AMOUNT = 60;
const SPREADSHEET_DIGITS = 15;
// Sums of floating-point numbers leave dust far below any currency's smallest unit.
const DUST_DECIMALS = 6;
// From here on, a spreadsheet shows an exponent because it has dropped digits.
const SHORTENED_FROM = 1e11;
const THOUSANDTHS = 3;
// The signs that may stand before and after a number's digits.
const POSITIVE = ["|", "+|"];
const NEGATIVE = ["-|", "|-", "(|)"];

// How people write their own currency, besides its code and its sign.
const WRITTEN_AS = {
    NGN: "n # naira",
    GHS: "₵ ¢ gh¢ ghc",
    KES: "ksh kshs sh shs",
    TZS: "tsh tshs sh shs",
    UGX: "ush ushs sh shs",
    XOF: "f cfa fcfa",
    XAF: "f cfa fcfa",
    ETB: "br birr",
    ZMW: "k",
    MWK: "k mk",
    EGP: "le £ جم",
    MAD: "dh dhs",
    AED: "dh dhs دإ",
    SAR: "sr رس",
    KWD: "kd دك",
    INR: "rs ₨",
    PKR: "rs ₨",
    LKR: "rs ₨",
    NPR: "rs ₨ रू",
    BDT: "tk",
    PHP: "p",
    PEN: "s/",
    JPY: "円",
    CNY: "元 rmb",
    CHF: "fr",
    EUR: "euro euros",
};

const signKey = sign => sign.normalize("NFKC").replace(/[\s.]/g, "").toLowerCase();

const isCurrency = sign => /\p{Sc}/u.test(sign) || CURRENCIES.includes(sign.trim().toUpperCase());

const signsOf = currency => {
    const symbol = formatMoney(0, { currency, locale: "en" }).replace(/[\d.]/g, "");
    const bare = /\p{Sc}/u.exec(symbol)?.[0] ?? symbol;
    const national = [1, 2].map(letters => currency.slice(0, letters) + bare);
    const written = WRITTEN_AS[currency]?.split(" ") ?? [];
    return new Set(["", currency, symbol, bare, ...national, ...written].map(signKey));
};

// Splits "(₦1,250.50)" into its digits, and what stands before and after them.
const splitAmount = cell => {
    if (cell.length > LONGEST_AMOUNT) return null;
    const text = latinNumerals(cell).replace(/(\/[-=]|[.,]-{1,2})$/, "");
    const match = /^(\D*)(\d(?:[\d.,' \u066b\u066c]*\d)?(?:e[-+]?\d+)?)(\D*)$/i.exec(text);
    if (!match) return null;
    const [, before, digits, after] = match;
    // The point belongs to the number in "$.50", and to the currency in "Rs.50".
    return /(^|[^\p{L}\p{M}])[.,\u066b]$/u.test(before)
        ? { before: before.slice(0, -1), digits: before.slice(-1) + digits, after }
        : { before, digits, after };
};

const digitsOfNumber = number => {
    const size = Math.abs(number);
    const wholeDigits = size.toFixed(0).length;
    if (size >= 10 ** SPREADSHEET_DIGITS) throw new Refusal("numberTooLarge");
    const places = Math.max(0, Math.min(DUST_DECIMALS, SPREADSHEET_DIGITS - wholeDigits));
    return readDigits(size.toFixed(places), ".");
};

const digitsOfText = (digits, mark) => {
    if (!/e/i.test(digits)) return readDigits(digits, mark);
    const number = /^\d([.,]\d+)?e/i.test(digits) ? Number(digits.replace(",", ".")) : NaN;
    return number < SHORTENED_FROM ? digitsOfNumber(number) : null;
};

/** The decimal marks under which a cell is an amount, and whether the choice changes its value. */
export const markEvidence = cell => {
    const digits = typeof cell === "string" && /[.,]/.test(cell) && splitAmount(cell)?.digits;
    if (!digits || /e/i.test(digits)) return null;
    const [point, comma] = [readDigits(digits, "."), readDigits(digits, ",")];
    if (point && comma) return sameDigits(point, comma) ? null : [".", ","];
    if (!point && !comma) return null;
    return [point ? "." : ","];
};

/** Without `onRounded`, further decimals are refused. With it they are rounded, and it is called. */
const scaled = ({ whole, fraction }, decimals, negative, onRounded) => {
    if (!onRounded || !/[1-9]/.test(fraction.slice(decimals))) {
        return scaleDigits({ whole, fraction }, decimals, negative);
    }
    onRounded();
    const cut = scaleDigits({ whole, fraction: fraction.slice(0, decimals) }, decimals, false);
    const size = fraction[decimals] >= "5" ? cut + 1 : cut;
    return negative ? minus(size) : size;
};

/** A filled cell's plain number, rounded to thousandths. */
export const readThousandths = (cell, mark) => {
    const rounded = (digits, negative) => scaled(digits, THOUSANDTHS, negative, () => {});
    if (typeof cell === "number") return rounded(digitsOfNumber(cell), cell < 0);
    const parts = splitAmount(cell);
    const signs = parts && `${parts.before}|${parts.after}`.replace(/ /g, "");
    const digits = parts && digitsOfText(parts.digits, mark);
    insist(digits && [...POSITIVE, ...NEGATIVE].includes(signs), "importNotANumber");
    return rounded(digits, NEGATIVE.includes(signs));
};

/**
 * Gives `read(cell, mark, heading, onRounded)`: a filled cell's amount in minor units, positive for
 * a debt.
 */
export const createAmountReader = ({ currency, kind }) => {
    const decimals = decimalsOf(currency);
    const ownSigns = signsOf(currency);
    // In the shop's books, a customer's debt is a debit and a debt to a supplier is a credit.
    const negativeSide = kind === "supplier" ? "dr" : "cr";

    const checkSign = sign => {
        if (sign === "" || ownSigns.has(signKey(sign))) return;
        throw new Refusal(isCurrency(sign) ? "importOtherCurrency" : "importNotAnAmount", {
            currency,
        });
    };

    return (cell, mark, heading, onRounded) => {
        const stated = /\(([A-Z]{3}|\p{Sc})\)/u.exec(heading.slice(0, LONGEST_AMOUNT))?.[1];
        if (stated && isCurrency(stated)) checkSign(stated);
        if (typeof cell === "number")
            return scaled(digitsOfNumber(cell), decimals, cell < 0, onRounded);
        const parts = splitAmount(cell);
        if (!parts) {
            // Accounting formats show zero as a dash, after the currency's sign.
            const rest = latinNumerals(cell).replace(/-+|^nil$/i, "");
            if (rest === latinNumerals(cell)) throw new Refusal("importNotAnAmount");
            checkSign(rest);
            return 0;
        }
        const side = /\b(dr|cr)\.?$/i.exec(parts.after);
        const around = `${parts.before}|${parts.after.slice(0, side?.index)}`;
        const signs = around.replace(/[^-+()|]/g, "");
        const negative = NEGATIVE.includes(signs);
        const digits = digitsOfText(parts.digits, mark);
        if (!digits || !(negative ? !side : POSITIVE.includes(signs))) {
            throw new Refusal("importNotAnAmount");
        }
        around
            .replace(/[-+()]/g, "")
            .split("|")
            .forEach(checkSign);
        const isBelowZero = negative || side?.[1].toLowerCase() === negativeSide;
        return scaled(digits, decimals, isBelowZero, onRounded);
    };
};
