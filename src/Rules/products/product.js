import * as v from "valibot";
import { FREE_LIMITS } from "../business/plans.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { nameKey } from "../search.js";
import { checkCodes } from "./codes.js";
import { figureDocuments, openingStock } from "./openingFigures.js";

export const MOST_PACKS = 10;
export const MOST_BARCODES = 20;

export const levelsInUse = ({ priceLevels = [] }) => priceLevels.filter(level => !level.archived);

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

const isNamesake = (a, b) => a.id !== b.id && nameKey(a.name) === nameKey(b.name);

/** A pack as it will be saved beside a product's other `packs`. */
export const checkedPack = (given, packs) => {
    const checked = f.parse(pack, given);
    insist(!packs.some(other => isNamesake(checked, other)), "packNameTaken", {}, "name");
    return checked;
};

export const productFields = {
    name: f.name,
    sku: f.requiredText(LIMITS.code),
    barcode: f.optionalText(LIMITS.code),
    /** Further barcodes for one unit. */
    barcodes: f.list(f.requiredText(LIMITS.code), MOST_BARCODES),
    packs: v.pipe(
        f.list(pack, MOST_PACKS),
        v.check(packs => !packs.some(a => packs.some(b => isNamesake(a, b))), "packNameTaken"),
    ),
    categoryId: v.nullable(f.id),
    unit: f.optionalText(20),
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

export const productDefaults = {
    barcodes: [],
    packs: [],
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
    defaults: productDefaults,
    required: ["name", "sku"],
    // Cost and stock are no fields of the product: each writes a document of its own.
    extra: { cost: v.optional(f.amount), stock: openingStock },
    needs: "manageProducts",
    async check(world, next, current, payload, id) {
        await checkCodes(world, next, current);
        if (p.becomesActive(next, current)) {
            await p.checkRoom(world, "product", FREE_LIMITS.products, "productLimit");
        }
        const { patch, cost, stock } = payload;
        return figureDocuments(world, id, payload, [
            { product: next, current, patch, cost, stock },
        ]);
    },
});

export default {
    kind: "product",
    defaults: productDefaults,
    operations: { saveProduct },
    cashierFields: [
        ...["name", "sku", "barcode", "categoryId", "unit", "price", "taxable", "reorderLevel"],
        ...["tracksExpiry", "photoId", "barcodes", "prices", "taxRate", "taxCode", "tracksStock"],
        { packs: ["id", "name", "size", "price", "barcode", "prices"] },
    ],
};
