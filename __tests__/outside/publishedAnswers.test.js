import { readFileSync } from "node:fs";
import { barcodeKey, scanKeys } from "../../src/Rules/products/barcodes.js";
import { CURRENCIES, decimalsOf } from "../../src/Rules/currencies.js";
import { parseAmount, parseQuantity, parseRate } from "../../src/Rules/numbers.js";
import { priceLines } from "../../src/Rules/selling/pricing.js";
import { taxOn } from "../../src/Rules/selling/tax.js";

const answers = name =>
    JSON.parse(readFileSync(new URL(`../../../shared/data/answers/${name}.json`, import.meta.url)));

describe("barcodes", () => {
    const { from_zxing: codes, upc_e_to_upc_a_from_biip: expansions } = answers("barcodes");

    test.each(codes)("$format $text has its GTIN as its key", ({ text, upc_a: full = text }) => {
        expect(barcodeKey(text)).toBe(full.padStart(14, "0"));
    });

    test.each(Object.entries(expansions))("UPC-E %s is UPC-A %s", (short, full) => {
        expect(barcodeKey(short)).toBe(`00${full}`);
    });

    test.each(answers("gs1").scans)("GS1 scan %# from $source gives $gtin", ({ scan, gtin }) => {
        expect(scanKeys(scan)[0]).toBe(gtin);
    });
});

describe("ISO 4217", () => {
    const groups = Object.entries(answers("iso4217_minor_units")).filter(([key]) => key !== "-");

    test.each(groups)("currencies with %s decimals", (decimals, currencies) => {
        expect(currencies.filter(code => decimalsOf(code) !== Number(decimals))).toEqual([]);
    });

    test("every currency on offer is a current one", () => {
        const current = groups.flatMap(([, currencies]) => currencies);
        expect(CURRENCIES.filter(code => !current.includes(code))).toEqual([]);
    });
});

describe("tax", () => {
    const examples = answers("tax_rounding");
    const locale = "en";
    const CURRENCY_OF_STEP = { 1: "JPY", 0.01: "EUR" };
    const comparable = examples.odoo_single_rate.filter(
        example =>
            example.matches_rounding_the_tax_half_up && CURRENCY_OF_STEP[example.rounding_step],
    );

    test.each(comparable)("$quantity × $unit_price at $rate_percent has tax $tax", example => {
        const currency = CURRENCY_OF_STEP[example.rounding_step];
        const money = text => parseAmount(text, { currency, locale });
        const qty = parseQuantity(example.quantity, { locale });
        const line = { qty, unitPrice: money(example.unit_price), discount: 0, taxable: true };
        const taxing = {
            taxRate: parseRate(example.rate_percent, { locale }),
            pricesIncludeTax: example.price_includes_tax,
        };
        expect(priceLines([line], taxing)).toMatchObject({
            taxes: [{ base: money(example.net) }],
            tax: money(example.tax),
            total: money(example.gross),
        });
    });

    test.each(examples.en16931_tax_on_invoice_subtotal)(
        "$taxable $currency at $rate_percent has tax $tax",
        ({ currency, taxable, rate_percent: rate, tax }) => {
            const money = text => parseAmount(text, { currency, locale });
            expect(taxOn(money(taxable), parseRate(rate, { locale }))).toBe(money(tax));
        },
    );
});
