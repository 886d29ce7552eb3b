import * as v from "valibot";
import { FREE_LIMITS } from "../business/plans.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { codesOf } from "./codes.js";

export const productFields = {
    name: f.name,
    sku: f.requiredText(LIMITS.code),
    barcode: f.optionalText(LIMITS.code),
    categoryId: v.nullable(f.id),
    unit: f.optionalText(20),
    cost: f.amount,
    price: f.amount,
    taxable: v.boolean(),
    reorderLevel: f.qty,
    tracksExpiry: v.boolean(),
    photoId: v.nullable(f.id),
    archived: v.boolean(),
};

const defaults = { cost: 0, taxable: true, reorderLevel: 0, tracksExpiry: false };

const saveProduct = saving({
    kind: "product",
    fields: productFields,
    defaults,
    required: ["name", "sku", "price"],
    needs: "manageProducts",
    async check(world, next, current) {
        for (const { field, key } of codesOf(next)) {
            if (current && next[field] === current[field]) continue;
            const owner = await world.codeOwner(key, next.id);
            insist(!owner, `${field}Taken`, { code: next[field], name: owner?.name }, field);
        }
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
        ...["tracksExpiry", "photoId"],
    ],
};
