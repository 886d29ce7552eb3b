import { MOST_BARCODES, MOST_PACKS } from "../../Rules/products/product";

// A form's values are flat, so each level's price is a field of its own.

export const levelField = level => `prices.${level.id}`;

const byLevel = (levels, valueOf) =>
    Object.fromEntries(levels.map(level => [levelField(level), valueOf(level)]));

export const levelTypes = levels => byLevel(levels, () => "amount");

export const levelValues = (levels, prices) => byLevel(levels, ({ id }) => prices?.[id] ?? null);

/** A product's or pack's `prices` after the form. Those of levels that are not on it stay. */
export const levelPrices = (levels, values, before) => {
    const typed = levels.map(level => [level.id, values[levelField(level)]]);
    const all = Object.entries({ ...before, ...Object.fromEntries(typed) });
    return Object.fromEntries(all.filter(([, price]) => price));
};

const BLANK = {
    name: "",
    price: null,
    cost: null,
    barcode: "",
    sku: "",
    unit: "",
    categoryId: null,
    reorderLevel: null,
    taxable: true,
    tracksExpiry: false,
    photoId: null,
    packs: [],
    barcodes: [],
    taxRate: null,
    taxCode: "",
    tracksStock: true,
};

const TYPES = {
    price: "amount",
    cost: "amount",
    reorderLevel: "quantity",
    stock: "quantity",
    taxRate: "rate",
};

const numbered = (count, entryOf) => Array.from({ length: count }, (_, n) => entryOf(n));

/** A fault in one pack or further barcode is shown beneath its list. */
const aliases = Object.fromEntries([
    ...numbered(MOST_PACKS, n => [`packs.${n}.barcode`, "packs"]),
    ...numbered(MOST_BARCODES, n => [`barcodes.${n}`, "barcodes"]),
    ["stock.0.qty", "stock"],
    ["stock.0.expiry", "expiry"],
]);

/** The options of `useForm` for a product, saved or not. */
export const formFor = (product, levels) => ({
    initial: {
        ...Object.fromEntries(
            Object.entries(BLANK).map(([name, blank]) => [name, product[name] ?? blank]),
        ),
        ...levelValues(levels, product.prices),
        price: product.price || null,
        asksPrice: product.price === 0,
        stock: null,
        expiry: null,
    },
    types: { ...TYPES, ...levelTypes(levels) },
    aliases,
});

/** What to save: all of a new product's values, and of a saved one those that were `changed`. */
export const fieldsFrom = ({ values, changed }, product, levels) => {
    const given = product.id ? changed : values;
    const fields = Object.fromEntries(Object.entries(given).filter(([name]) => name in BLANK));
    if ("price" in given || "asksPrice" in given)
        fields.price = values.asksPrice ? 0 : values.price;
    if (levels.some(level => levelField(level) in given)) {
        fields.prices = levelPrices(levels, values, product.prices);
    }
    if (fields.barcodes) fields.barcodes = fields.barcodes.filter(code => code.trim());
    for (const name of ["cost", "reorderLevel"]) if (fields[name] === null) fields[name] = 0;
    return fields;
};

/** Whether a product has anything that stands under "More". */
export const usesMore = ({ packs, barcodes, prices, price, taxRate, taxCode, tracksStock }) =>
    Boolean(packs?.length || barcodes?.length || Object.keys(prices ?? {}).length || taxCode) ||
    price === 0 ||
    Number.isInteger(taxRate) ||
    tracksStock === false;
