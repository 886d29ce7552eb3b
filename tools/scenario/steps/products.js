import { readFile } from "node:fs/promises";
import path from "node:path";
import { readImportFile, runImport } from "../../../src/Api/importing/importing.js";
import {
    findBySku,
    getProduct,
    saveProduct,
    searchProducts,
} from "../../../src/Api/products/products.js";
import { newId } from "../../../src/Rules/ids.js";
import { everyPage, levelId, pick, thousandths } from "../parts.js";

const pricesOf = (shop, prices) =>
    prices &&
    Object.fromEntries(Object.entries(prices).map(([name, price]) => [levelId(shop, name), price]));

const packsOf = (shop, packs, known) =>
    packs?.map(({ name, size, price = 0, barcode = null, prices = {} }) => ({
        id: known?.packs.find(pack => pack.name === name)?.id ?? newId(),
        ...{ name, size: thousandths(size), price, barcode, prices: pricesOf(shop, prices) },
    }));

export const actions = {
    async product({ shop }, step) {
        const { sku, name, barcode, cost, price, taxable, tracksExpiry, archived } = step;
        const known = await findBySku(shop, sku);
        return saveProduct(shop, {
            ...(known ? { id: known.id, name } : { sku, name: name ?? sku }),
            ...{ barcode, cost, price, taxable, tracksExpiry, archived },
            tracksStock: step.tracksStock,
            reorderLevel: thousandths(step.reorderLevel),
            taxRate: thousandths(step.taxRate),
            prices: pricesOf(shop, step.prices),
            packs: packsOf(shop, step.packs, known),
        });
    },

    async import({ shop, folder, locationId }, { file: name, kind = "customer" }) {
        const bytes = await readFile(path.resolve(folder, name));
        const file = await readImportFile(shop, { name, bytes, kind });
        return runImport(shop, { file, locationId });
    },
};

export const reads = {
    products: async ({ shop }, { query }) =>
        (await everyPage(searchProducts, shop, { query })).map(found => found.sku).sort(),

    async product({ shop, locationId }, { sku, name }) {
        const found = sku
            ? await findBySku(shop, sku)
            : (await everyPage(searchProducts, shop, { query: name })).find(
                  product => product.name === name,
              );
        if (!found) return null;
        const product = await getProduct(shop, found.id, locationId);
        return { ...pick(product, ["name", "price", "cost"]), stock: product.qty / 1000 };
    },
};
