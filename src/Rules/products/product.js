import * as v from "valibot";
import { FREE_LIMITS } from "../business/plans.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { checkCodes } from "./codes.js";

export const MOST_PACKS = 10;
export const MOST_BARCODES = 20;

/** A price for each price level that has one of its own. */
const prices = v.pipe(v.record(f.id, f.amount), v.maxEntries(LIMITS.namedOptions, "tooMany"));

const pack = v.strictObject({
    id: f.id,
    name: f.requiredText(40),
    /** In thousandths of the product's own unit. */
    size: f.positiveQty,
    price: f.amount,
    barcode: v.optional(f.optionalText(LIMITS.code), null),
    prices: v.optional(prices, () => ({})),
});

export const productFields = {
    name: f.name,
    sku: f.requiredText(LIMITS.code),
    barcode: f.optionalText(LIMITS.code),
    /** Further barcodes for one unit. */
    barcodes: f.list(f.requiredText(LIMITS.code), MOST_BARCODES),
    packs: f.list(pack, MOST_PACKS),
    categoryId: v.nullable(f.id),
    unit: f.optionalText(20),
    cost: f.amount,
    /** 0 is no price, and the till asks for one. */
    price: f.amount,
    prices,
    taxable: v.boolean(),
    /** Without one, a taxable product has the business's rate. */
    taxRate: v.nullable(f.rate),
    taxCode: f.optionalText(20),
    tracksStock: v.boolean(),
    reorderLevel: f.qty,
    tracksExpiry: v.boolean(),
    photoId: v.nullable(f.id),
    archived: v.boolean(),
};

const defaults = {
    barcodes: [],
    packs: [],
    cost: 0,
    price: 0,
    prices: {},
    taxable: true,
    tracksStock: true,
    reorderLevel: 0,
    tracksExpiry: false,
};

const saveProduct = saving({
    kind: "product",
    fields: productFields,
    defaults,
    required: ["name", "sku"],
    needs: "manageProducts",
    async check(world, next, current) {
        await checkCodes(world, next, current);
        if (p.becomesActive(next, current)) {
            await p.checkRoom(world, "product", FREE_LIMITS.products, "productLimit");
        }
    },
});

export default {
    kind: "product",
    defaults,
    operations: { saveProduct },
    cashierFields: [
        ...["name", "sku", "barcode", "categoryId", "unit", "price", "taxable", "reorderLevel"],
        ...["tracksExpiry", "photoId", "barcodes", "prices", "taxRate", "taxCode", "tracksStock"],
        { packs: ["id", "name", "size", "price", "barcode", "prices"] },
    ],
};
