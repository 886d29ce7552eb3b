import { CURRENCIES, decimalsOf } from "../../src/Rules/currencies.js";
import { formatMoney } from "../../src/Rules/numbers.js";

const byIntl = (locale, currency, value) =>
    new Intl.NumberFormat(locale, {
        ...{ style: "currency", currency, currencyDisplay: "narrowSymbol" },
        minimumFractionDigits: decimalsOf(currency),
    }).format(value);

const inApp = (locale, currency, value) =>
    formatMoney(value * 10 ** decimalsOf(currency), { currency, locale });

test.each(["en-US", "en-GB", "en-IN", "en-NG"])(
    "in %s, every currency has the sign that a browser gives it",
    locale => {
        const differing = CURRENCIES.map(currency => [
            inApp(locale, currency, -1234),
            byIntl(locale, currency, -1234),
        ]);
        expect(differing.filter(([ours, theirs]) => ours !== theirs)).toEqual([]);
    },
);

test.each([
    ["en-KE", "KES"],
    ["de-DE", "NGN"],
    ["fr-SN", "XOF"],
    ["bn-BD", "BDT"],
    ["es-MX", "MXN"],
])("%s keeps its own way with %s", (locale, currency) => {
    expect(inApp(locale, currency, 1234)).toBe(byIntl(locale, currency, 1234));
});
