import * as v from "valibot";
import { sum } from "../../../Rules/arithmetic.js";
import * as f from "../../../Rules/fields.js";
import { LIMITS } from "../../../Rules/limits.js";
import { productFields } from "../../../Rules/products/product.js";
import { insist } from "../../../Rules/Refusal.js";
import {
    createCellReader,
    filledIn,
    flagOf,
    isTotal,
    join,
    oneLine,
    plain,
    reason,
    shorten,
} from "../cells.js";
import { createFigureReader } from "./figures.js";
import { withSecondUnit } from "./packs.js";
import { barcodesIn, categoryIn, codeIn, cut, flagIn, taxRateIn, ungrouped } from "./values.js";

const SCHEMA = v.partial(
    v.looseObject({ ...productFields, cost: f.amount, packs: v.any(), barcodes: v.any() }),
);
const LONGEST_UNIT = 20;
const PUNCTUATION = /^[ -/:-@[-`{-~]*$/;
const NO_VARIANT = /^(default title|regular)$/i;

const nameWith = (base, variants, note) => {
    const ending = cut(variants.map(variant => `, ${variant}`).join(""), LIMITS.name * 0.75);
    if (base.length + ending.length > LIMITS.name) note("importNameCut", { limit: LIMITS.name });
    return cut(base, LIMITS.name - ending.length) + ending;
};

/**
 * An entry is `{ name, product, stock, notes }`. The product has only the fields that its row gives,
 * with all its `barcodes` in one list, a `category` by name, and packs that have no id yet.
 */
export const createReader = ({ columns, app }, { kind, business }) => {
    const reader = createCellReader({ columns, kind, business });
    const { all, cellAt, column, columnsOf, text } = reader;
    const figures = createFigureReader(reader, app);
    const flag = (cells, one) => one && flagIn(cellAt(cells, one), one);
    const categories = [...columnsOf("category")].sort((a, b) => a.rank - b.rank);
    // The rows that variants continue, by their handle. The latest is also under "".
    const parents = new Map();

    const taxOf = cells => {
        const marks = columnsOf("taxColumn").map(one => ({ ...one, isOn: flag(cells, one) }));
        const charged = marks.filter(({ isOn }) => isOn);
        if (charged.length > 0)
            return { taxable: true, taxRate: sum(charged, one => one.rate ?? business.taxRate) };
        if (marks.some(({ isOn }) => isOn === false)) return { taxable: false };
        const cell = cellAt(cells, column("taxRate"));
        // A column headed "VAT" holds either rates, or yes and no.
        const isTaxed = /\d/.test(cell) ? undefined : flagOf(cell);
        const taxRate = isTaxed === undefined ? taxRateIn(cell, Boolean(app)) : undefined;
        return {
            taxable: flag(cells, column("taxable")) ?? isTaxed ?? (taxRate > 0 || undefined),
            taxRate,
        };
    };

    /** What a product's variants have in common. */
    const sharedOf = cells => {
        const isActive = flag(cells, column("active"));
        const named = categories.map(one =>
            categoryIn(oneLine(plain(cellAt(cells, one))), one, app),
        );
        return filledIn({
            name: text(cells, "name"),
            category: cut(named.find(Boolean) ?? "", LIMITS.name),
            // Square adds a unit's precision in brackets.
            unit: cut(text(cells, "unit").replace(/ ?\([.\d]+\)$/, ""), LONGEST_UNIT),
            ...taxOf(cells),
            taxCode: ungrouped(codeIn(cellAt(cells, column("taxCode"))) ?? ""),
            tracksStock: flag(cells, column("tracksStock")),
            tracksExpiry: flag(cells, column("tracksExpiry")),
            archived:
                flag(cells, column("archived")) ?? (isActive === undefined ? null : !isActive),
        });
    };

    const codesOf = (cells, note) => {
        const whole = (cell, read) =>
            read(cell, app) ?? note("importCodeShortened", { value: shorten(cell) });
        const barcodes = all(cells, "barcode").flatMap(cell => whole(cell, barcodesIn) ?? []);
        return { sku: whole(cellAt(cells, column("sku")), codeIn), barcodes };
    };

    const read = ({ cells }) => {
        const notes = [];
        const note = (code, params) => void notes.push(reason(code, params));
        const handle = text(cells, "handle").toLowerCase();
        const isNamed = text(cells, "name") !== "";
        if (!isNamed && all(cells, "price").length === 0) {
            return { status: "skipped", name: "", notes: [reason("importNoNameOrPrice")] };
        }
        // A faulty row's variants must not continue the product above it.
        if (isNamed) parents.set(handle, {}).set("", {});
        const own = sharedOf(cells);
        if (isNamed) parents.set(handle, own).set("", own);
        const given = Object.assign(
            {},
            parents.get(handle) ?? parents.get(""),
            own,
            codesOf(cells, note),
        );
        insist(!PUNCTUATION.test(given.name ?? ""), "importNoName", {}, "name");
        insist(
            given.sku ||
                given.barcodes.length > 0 ||
                !isTotal(isNamed ? given.name : cells.find(Boolean)),
            "importTotalRow",
        );

        const variants = all(cells, "variant").map(cell => oneLine(plain(cell)));
        const name = nameWith(
            given.name,
            variants.filter(one => one && !NO_VARIANT.test(one)),
            note,
        );
        const expiry = figures.expiry(cells);
        Object.assign(given, figures.fields(cells, given.unit, note), { name });
        const { product, stock } = withSecondUnit(
            { product: given, stock: figures.stock(cells, given.unit, expiry, note) },
            cut(text(cells, "secondUnit"), LONGEST_UNIT),
            figures.quantity(cells, column("conversion")),
        );
        if (expiry) product.tracksExpiry = true;
        // Shopify leaves its tracker blank for goods that are not counted.
        if (app === "shopify" && column("tracksStock")) {
            product.tracksStock = text(cells, "tracksStock") !== "" || stock.length > 0;
        }
        const isUntracked = product.tracksStock === false;
        if (isUntracked && stock.length > 0) note("importStockUntracked");
        const includesTax = flag(cells, column("includesTax"));
        if (product.taxRate > 0 && includesTax === !business.pricesIncludeTax) {
            note(includesTax ? "importPriceWithTax" : "importPriceWithoutTax");
        }
        for (const { qty } of stock) f.parse(f.qty, qty);
        return {
            name,
            product: f.parse(SCHEMA, filledIn(product)),
            stock: isUntracked ? [] : stock,
            notes,
        };
    };

    return {
        read,
        nameOf: ({ cells }) => join([text(cells, "name"), ...all(cells, "variant")], ", "),
    };
};
