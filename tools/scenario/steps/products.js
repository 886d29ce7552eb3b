import { readFile } from "node:fs/promises";
import path from "node:path";
import { previewImport, readContactFile, runImport } from "../../../src/Api/importing/importing.js";
import { findBySku, saveProduct, searchProducts } from "../../../src/Api/products/products.js";
import { everyPage, pick, thousandths } from "../parts.js";

export const actions = {
    async product({ shop }, step) {
        const { sku, name, barcode, cost, price, taxable, tracksExpiry, archived } = step;
        const known = await findBySku(shop, sku);
        return saveProduct(shop, {
            ...(known ? { id: known.id, name } : { sku, name: name ?? sku }),
            ...{ barcode, cost, price, taxable, tracksExpiry, archived },
            reorderLevel: thousandths(step.reorderLevel),
        });
    },

    async import({ shop, folder }, { file: name, kind = "customer" }) {
        const file = await readContactFile({
            name,
            bytes: await readFile(path.join(folder, name)),
        });
        return runImport(shop, { preview: await previewImport(shop, { file, kind }) });
    },
};

export const reads = {
    products: async ({ shop }, { query }) =>
        (await everyPage(searchProducts, shop, { query })).map(found => found.sku).sort(),

    product: async ({ shop }, step) =>
        pick(await findBySku(shop, step.sku), ["name", "price", "cost"]),
};
