import assert from "node:assert/strict";
import { strToU8 } from "fflate";
import { readImportFile, runImport } from "../../../src/Api/importing/importing.js";
import { saveProduct } from "../../../src/Api/products/products.js";
import { declareSame } from "../../../src/Api/products/twins.js";
import { levelsInUse } from "../../../src/Rules/products/product.js";
import { holdingsAt } from "../../../src/Database/stock/levels.js";
import { keysOf } from "../../../src/Rules/products/codes.js";

export const trade = (shop, choices) => {
    const { any, between, oneIn, pick, product, qty, expiry, locationId } = choices;

    const productFields = () => ({ sku: `SKU-${between(1, 12)}`, price: between(100, 400) });
    const prices = price =>
        Object.fromEntries(levelsInUse(shop.business).map(({ id }) => [id, price]));
    const further = () =>
        pick([
            {
                packs: [
                    {
                        id: "box",
                        name: "Box",
                        size: pick([6000, 24_000]),
                        price: 999,
                        prices: prices(899),
                    },
                ],
            },
            { prices: prices(between(50, 99)) },
            { taxRate: pick([null, 0, 5000, 18_000]) },
            { tracksStock: oneIn(2) },
            { price: 0 },
        ]);

    const add = () =>
        saveProduct(shop, {
            ...{
                ...productFields(),
                ...further(),
                name: "Goods",
                cost: 40,
                tracksExpiry: oneIn(2),
            },
            stock: oneIn(2) ? { locationId, qty: qty(), expiry: expiry() } : undefined,
        });

    const edit = async () =>
        saveProduct(shop, {
            id: await product(),
            ...pick([productFields(), further(), { cost: between(20, 70) }]),
        });

    // Devices draw their rows from one short list, so that their imports meet on the server.
    const importing = (kind, headings, rowOf) => async () => {
        const bytes = strToU8(
            [headings, rowOf(between(10, 16)), rowOf(between(10, 16))].join("\n"),
        );
        const file = await readImportFile(shop, { name: "list.csv", bytes, kind });
        return runImport(shop, {
            file,
            locationId,
            choices: { picks: { 2: pick(["skip", "update"]) } },
        });
    };

    return [
        [2, add],
        [2, edit],
        [1, async () => declareSame(shop, (await any("products", "base = 'null'")) ?? "")],
        [
            1,
            importing(
                "product",
                "Name,SKU,Category,Price,Cost,Stock",
                n => `Listed ${n},SKU-${n},Aisle ${n % 2},${between(1, 4)},1,${n}`,
            ),
        ],
        [1, importing("customer", "Name,Balance", n => `Listed ${n},${between(1, 2)}`)],
    ];
};

/** No two products share a code, and just those that track stock keep any. */
export const check = async (shop, { rows: { product: products } }) => {
    const keys = products.flatMap(keysOf);
    assert.equal(new Set(keys).size, keys.length, "two products share a code");
    const ids = products.map(({ id }) => id);
    for (const location of shop.locations) {
        const holdings = await holdingsAt(shop.db, location.id, ids);
        for (const { id, tracksStock } of products) {
            const { level, untracked } = holdings.get(id);
            assert.ok(
                tracksStock ? !untracked : level === 0,
                "stock is kept for the wrong product",
            );
        }
    }
};
