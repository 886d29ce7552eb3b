import countryToCurrency from "country-to-currency";

// ISO 4217's minor units, where they are not 2. Intl cannot supply them: it gives the digits that
// people usually show (none for IDR or IQD), and those change between system versions.
const CODES_BY_DECIMALS = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
};

const DECIMALS = new Map(
    Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
        codes.split(" ").map(code => [code, Number(decimals)]),
    ),
);

// The list still has the guilder that XCG replaced in 2025.
const CURRENCY_OF = new Map(
    Object.entries(countryToCurrency).map(([country, code]) => [
        country,
        code === "ANG" ? "XCG" : code,
    ]),
);

// Legal tender beside the main currency of their country.
const SECOND_CURRENCIES = ["BTN", "LSL", "NAD", "PAB", "SVC", "VED", "ZWG"];

/** The codes that a business may keep its books in, in alphabetical order. */
export const CURRENCIES = [...new Set([...CURRENCY_OF.values(), ...SECOND_CURRENCIES])].sort();

export const decimalsOf = currency => DECIMALS.get(currency) ?? 2;

/** The currency of a two-letter country code, or null. */
export const currencyOfCountry = country => CURRENCY_OF.get(country?.toUpperCase()) ?? null;
