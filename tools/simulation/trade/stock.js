import {
    adjustStock,
    convertStock,
    submitCount,
    transferStock,
} from "../../../src/Api/stock/stock.js";
import { saveProduct } from "../../../src/Api/products/products.js";
import { stockAt } from "../../../src/Database/stock/levels.js";

export { check } from "./stockCheck.js";

export const trade = (shop, choices) => {
    const { between, pick, product, qty, goods, expiry, locationId } = choices;

    /** Some goods here, and now and then the batch that they are to leave. */
    const picked = async () => {
        const some = await goods();
        const stock = await stockAt(shop.db, locationId, [some.productId]);
        const batch = pick([{}, ...stock.get(some.productId).batches]);
        return { productId: some.productId, qty: some.qty, locationId, expiry: batch.expiry };
    };
    const adjust = async sign => {
        const some = await picked();
        const dated = sign > 0 && { expiry: expiry() };
        return adjustStock(shop, { ...some, ...dated, qty: sign * some.qty, reason: "other" });
    };
    const transfer = async () =>
        transferStock(shop, { ...(await picked()), toLocationId: pick(shop.allLocations).id });
    const convert = async () => {
        const made = { targetId: await product(), targetQty: qty(), targetExpiry: expiry() };
        return convertStock(shop, { ...(await picked()), ...made });
    };
    const count = async () => {
        const at = shop.now() - between(0, 3) * 60_000;
        const lines = [{ productId: await product(), counted: qty(), at }];
        return submitCount(shop, { locationId, lines });
    };

    return [
        [2, () => adjust(pick([1, -1]))],
        [2, transfer],
        [1, convert],
        [3, count],
        [1, async () => saveProduct(shop, { id: await product(), cost: between(0, 900) })],
    ];
};

// A month whose movements were all taken back leaves its end behind, which changes no figure.
export const caches = {
    levels: "SELECT productId, locationId, qty, value, sold, revenue, cost, uncosted, expiry, last, more FROM levels",
    monthEnds: `SELECT * FROM monthEnds e WHERE (qty, value, sold, revenue, cost, uncosted) <> (
        SELECT total(qty), total(value), total(sold), total(revenue), total(cost), total(uncosted)
        FROM movements WHERE productId = e.productId AND locationId = e.locationId
            AND date <= e.month || '-31')`,
};
