import * as v from "valibot";
import { FREE_LIMITS, isPro } from "../business/plans.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { applyEdit } from "../records/edits.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { namesakeOf } from "./category.js";
import { keysOf, withoutTakenCodes } from "./codes.js";
import { figureDocuments, openingStock } from "./openingFigures.js";
import { productDefaults, productFields } from "./product.js";

// Another device may have taken a code, or the plan's last places, since the preview. Refusing would
// hold back a whole chunk for one row, so that row loses the code or is archived, and Activity says so.

/** How many more active products the plan takes. */
export const roomForProducts = async world =>
    isPro(world.business) ? Infinity : FREE_LIMITS.products - (await world.activeCount("product"));

/** The edits that add a chunk's categories, and the `ids` of those that are there under their name. */
const placeCategories = async (world, { categories, at }) => {
    const known = categories.length > 0 ? [...(await world.rows("category"))] : [];
    const ids = new Map();
    const edits = [];
    for (const { id, name } of categories) {
        const current = known.find(one => one.id === id);
        const other = namesakeOf(known, { id, name });
        if (other) ids.set(id, other.id);
        if (other || (current && !current.archived)) continue;
        const patch = current ? { name, archived: false } : { name };
        edits.push({ kind: "category", id, patch, at, isNew: !current });
        known.unshift({ id, name });
    }
    return { ids, edits };
};

/** The fields to change so that a product has none of the codes in `taken`, or null if it has none. */
const recoding = (next, current, taken) => {
    const held = current ? keysOf(current) : [];
    const clashing = keysOf(next).filter(key => taken.has(key) && !held.includes(key));
    if (clashing.length === 0) return null;
    return withoutTakenCodes(next, new Set(clashing), current?.sku);
};

const importProducts = {
    schema: p.datedPayload({
        categories: f.list(v.strictObject({ id: f.id, name: f.name }), LIMITS.importChunk),
        products: f.list(
            v.strictObject({
                id: f.id,
                isNew: v.boolean(),
                patch: v.partial(v.strictObject(productFields)),
                cost: v.optional(f.amount),
                stock: openingStock,
            }),
            LIMITS.importChunk,
        ),
    }),
    needs: "manageProducts",
    async run(world, id, payload) {
        const { products, at } = payload;
        const stored = await world.rowsById(
            "product",
            products.map(line => line.id),
        );
        const known = new Map(stored.map(row => [row.id, row]));
        const owners = await world.codeOwners(products.flatMap(({ patch }) => keysOf(patch)));
        const taken = new Set(owners.keys());
        const { ids: categoryIds, edits } = await placeCategories(world, payload);
        const tally = { added: 0, changed: 0, recoded: 0, archived: 0 };
        const saved = [];
        let room = await roomForProducts(world);

        for (const { id: own, isNew, patch: given, cost, stock } of products) {
            const current = known.get(own);
            // Imported ids derive from the row, so a file imported on two devices meets here.
            if (isNew && current) continue;
            if (isNew) insist(given.name && given.sku, "required");
            else p.present(world, current);
            const edit = { kind: "product", id: own, patch: { ...given }, at, isNew };
            const wanted = applyEdit(current, edit, productDefaults);
            if (categoryIds.has(given.categoryId))
                edit.patch.categoryId = categoryIds.get(given.categoryId);
            const recoded = recoding(wanted, current, taken);
            Object.assign(edit.patch, recoded);
            if (recoded) tally.recoded += 1;
            if (p.becomesActive(wanted, current) && (room -= 1) < 0) {
                insist(world.isServer, "productLimit", { limit: FREE_LIMITS.products });
                edit.patch.archived = true;
                tally.archived += 1;
            }
            const product = Object.assign(wanted, edit.patch);
            for (const key of keysOf(product)) taken.add(key);
            known.set(own, product);
            tally[isNew ? "added" : "changed"] += 1;
            edits.push(edit);
            saved.push({ product, current, patch: given, cost, stock });
        }
        const summary = p.newDocument(world, id, "productImport", {
            ...p.stampFrom(payload),
            ...tally,
        });
        return {
            documents: [summary, ...(await figureDocuments(world, id, payload, saved))],
            edits,
        };
    },
};

/** What one chunk of an import did: how many products it `added`, `changed`, `recoded` and `archived`. */
export default {
    kind: "productImport",
    group: "changes",
    sheet: "activity",
    operations: { importProducts },
};
