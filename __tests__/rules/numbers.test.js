import fc from "fast-check";
import { CURRENCIES, currencyOfCountry } from "../../src/Rules/currencies.js";
import * as numbers from "../../src/Rules/numbers.js";
import { refusalOf } from "../support/importing.js";

const { amountText, formatMoney, parseAmount, parseQuantity, parseRate, quantityText } = numbers;
const LOCALES = ["en-NG", "en-IN", "de-DE", "de-CH", "fr-FR", "ar-EG", "fa-IR", "bn-BD", "pt-BR"];

test.each([
    ["1,250.50", "en", "USD", 125050],
    ["1,250", "en", "USD", 125000],
    ["12,5", "en", "USD", 1250],
    ["12,34,567.8", "en-IN", "INR", 123456780],
    ["1.250,50", "de", "EUR", 125050],
    ["1.250", "de", "EUR", 125000],
    ["12.5", "de", "EUR", 1250],
    ["1\u202f250,5", "fr", "EUR", 125050],
    ["1’250.05", "de-CH", "CHF", 125005],
    ["١٬٢٥٠٫٥", "ar-EG", "EGP", 125050],
    ["௧௨", "ta", "INR", 1200],
    ["1.250", "en", "KWD", 1250],
    ["12.00", "en", "JPY", 12],
    ["1.15", "en", "USD", 115],
    ["−.5", "en", "USD", -50],
    ["5.", "en", "USD", 500],
    ["-0", "en", "USD", 0],
    ["  ", "en", "USD", null],
])("reads %s in %s as %s %s", (text, locale, currency, minor) => {
    expect(parseAmount(text, { locale, currency })).toBe(minor);
});

test.each([
    ["1,250", "en", "KWD", "numberAmbiguous"],
    ["1.250", "en", "USD", "numberAmbiguousOrTooPrecise"],
    ["1,000", "de", "JPY", "numberAmbiguousOrTooPrecise"],
    ["0.125", "en", "USD", "numberTooPrecise"],
    ["12.5", "en", "UGX", "numberNotWhole"],
    ["1".repeat(16), "en", "JPY", "numberTooLarge"],
    ...["1,2,3", "12 5", "1e3", "1_000", "--1", "-", ".", "ten", "0x10"].map(text => [
        text,
        "en",
        "USD",
        "numberUnreadable",
    ]),
])("refuses %s in %s and %s", (text, locale, currency, code) => {
    expect(refusalOf(() => parseAmount(text, { locale, currency }))).toBe(code);
});

test("reads quantities and rates in thousandths", () => {
    expect(parseQuantity("1,250", { locale: "de" })).toBe(1250);
    expect(refusalOf(() => parseQuantity("1,250", { locale: "en" }))).toBe("numberAmbiguous");
    expect(parseRate("7.25 %", { locale: "en" })).toBe(7250);
});

test("formats with narrow signs and ISO decimals", () => {
    expect(formatMoney(125050, { currency: "NGN", locale: "en-US" })).toBe("₦1,250.50");
    expect(formatMoney(-0, { currency: "USD", locale: "en" })).toBe("$0.00");
    expect(formatMoney(1250, { currency: "IQD", locale: "en" })).toMatch(/1\.250$/);
    expect(numbers.formatQuantity(1250500, { locale: "de" })).toBe("1.250,5");
    expect(numbers.decimalText(-5, 2)).toBe("-0.05");
    expect(quantityText(100000, { locale: "en" })).toBe("100");
});

test("knows each country's currency", () => {
    expect(["ng", "IN", "ZZ", undefined].map(currencyOfCountry)).toEqual([
        "NGN",
        "INR",
        null,
        null,
    ]);
    expect(CURRENCIES).toEqual(expect.arrayContaining(["KES", "XOF", "KWD"]));
});

const settings = fc.record({
    locale: fc.constantFrom(...LOCALES),
    currency: fc.constantFrom("NGN", "JPY", "KWD"),
});

test("editable text reads back as its value", () => {
    const values = fc.oneof(fc.nat(20_000), fc.integer({ min: -(10 ** 13), max: 10 ** 13 }));
    const property = fc.property(values, settings, (value, options) => {
        expect(parseAmount(amountText(value, options), options)).toBe(value);
        expect(parseQuantity(quantityText(value, options), options)).toBe(value);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
});

test("any text gives a safe integer, a blank or a refusal", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."001259.,,' -+e٫٬٣\u200f%") });
    const property = fc.property(texts, settings, (text, options) => {
        for (const parse of [parseAmount, parseQuantity, parseRate]) {
            refusalOf(() => expect(Number.isSafeInteger(parse(text, options) ?? 0)).toBe(true));
        }
    });
    fc.assert(property, { seed: 2, numRuns: 5000 });
});
