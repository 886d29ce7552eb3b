import assert from "node:assert/strict";
import {
    adjustStock,
    convertStock,
    submitCount,
    transferStock,
} from "../../../src/Api/stock/stock.js";
import { stockAt } from "../../../src/Database/stock/levels.js";
import { sum } from "../../../src/Rules/arithmetic.js";
import { reaches } from "../../../src/Rules/business/roles.js";
import { countsOf, movementsOf } from "../../../src/Rules/records/effects.js";

export const trade = (shop, choices) => {
    const { between, pick, product, qty, goods, expiry, locationId } = choices;

    return [
        [
            2,
            async () =>
                adjustStock(shop, {
                    ...{
                        locationId,
                        productId: await product(),
                        reason: "other",
                        expiry: expiry(),
                    },
                    qty: qty() * pick([1, -1]),
                }),
        ],
        [
            1,
            async () =>
                transferStock(shop, {
                    ...(await goods()),
                    locationId,
                    toLocationId: pick(shop.allLocations).id,
                }),
        ],
        [
            1,
            async () =>
                convertStock(shop, {
                    ...(await goods()),
                    locationId,
                    targetId: await product(),
                    targetQty: qty(),
                }),
        ],
        [
            3,
            async () => {
                const at = shop.now() - between(0, 3) * 60_000;
                return submitCount(shop, {
                    locationId,
                    lines: [{ productId: await product(), counted: qty(), at }],
                });
            },
        ],
    ];
};

/** Levels are those that a plain replay of the documents gives. */
export const check = async (shop, { documents }) => {
    const events = documents
        .flatMap(doc =>
            [...movementsOf(doc), ...countsOf(doc)].map(event => ({ ...event, id: doc.id })),
        )
        .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id)));
    const levels = new Map();
    for (const { productId, locationId, qty, counted } of events) {
        const place = `${productId} ${locationId}`;
        levels.set(place, counted ?? (levels.get(place) ?? 0) + qty);
    }
    for (const [place, level] of levels) {
        const [productId, locationId] = place.split(" ");
        if (!reaches(shop.member, locationId)) continue;
        const { qty, batches } = (await stockAt(shop.db, locationId, [productId])).get(productId);
        assert.deepEqual(
            [qty, sum(batches, b => b.qty)],
            [level, Math.max(0, level)],
            "a level is wrong",
        );
    }
};

export const caches = {
    levels: "SELECT * FROM levels WHERE qty <> 0",
    lots: "SELECT * FROM lots WHERE qty <> 0",
};
