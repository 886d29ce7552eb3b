import { transferStock } from "../../../src/Api/stock/stock.js";
import { MANAGERS } from "../items.js";
import { addProduct } from "../shop.js";

export default async ({ shop, here: { locationId }, stamp, product, otherLocationId }) => {
    const named = { productId: product.id, name: product.name };
    const goods = { locationId, ...named, qty: 1000 };
    const sent = await transferStock(shop, { ...goods, toLocationId: otherLocationId });
    return {
        adjust: [
            MANAGERS,
            { ...goods, reason: "loss", batches: [{ expiry: "2030-01-01", qty: 500 }] },
        ],
        transfer: [MANAGERS, { ...goods, toLocationId: otherLocationId, value: 50 }],
        restate: [MANAGERS, { targetId: sent.id, line: 0, value: 60 }],
        convert: [
            MANAGERS,
            { ...goods, targetId: (await addProduct(shop)).id, targetName: "Bag", targetQty: 2000 },
        ],
        count: [
            MANAGERS,
            { locationId, lines: [{ ...named, at: stamp.at, counted: 3000, expected: 1000 }] },
        ],
    };
};
