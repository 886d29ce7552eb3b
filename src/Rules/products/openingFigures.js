import * as v from "valibot";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { costPriceDocuments } from "../stock/costPrice.js";
import { openingStockDocuments } from "../stock/count.js";

/** What a product starts with: a line for each location and batch. */
export const openingStock = v.optional(
    f.list(
        v.strictObject({ locationId: f.id, qty: f.positiveQty, expiry: f.maybe(f.date) }),
        LIMITS.batchesPerLine,
    ),
);

/** Opening stock is counted, so each further batch is counted together with those before it. */
const countsOf = ({ product, stock = [] }) => {
    const held = {};
    return stock.map(({ locationId, qty, expiry }) => {
        held[locationId] = (held[locationId] ?? 0) + qty;
        return {
            productId: product.id,
            name: product.name,
            locationId,
            qty: held[locationId],
            expiry,
        };
    });
};

/**
 * The cost prices and opening stock that go with saving products in the action `id`. Each of `saved`
 * is `{ product, current, patch, cost, stock }`: what it becomes, what it was, and what was given for it.
 */
export const figureDocuments = async (world, id, stamp, saved) => {
    const priced = saved.map(({ product, current, patch, cost }) => ({
        productId: product.id,
        name: product.name,
        isNew: !current,
        cost,
        tracksStock: patch.tracksStock,
    }));
    const counts = saved.filter(({ product }) => product.tracksStock).flatMap(countsOf);
    return [
        ...costPriceDocuments(world, id, stamp, priced),
        ...(await openingStockDocuments(world, id, stamp, counts)),
    ];
};
