import { findRows } from "../../Database/rows.js";
import { levelsAt, stockAt } from "../../Database/stock/levels.js";
import { LIMITS } from "../../Rules/limits.js";
import { insist } from "../../Rules/Refusal.js";
import { costOf, sellingOrder, takeBatches } from "../../Rules/stock/stock.js";
import { act, mustFind, needHistory } from "../act.js";

// Where stock leaves, an `expiry` picks the batch that it leaves first. Null picks undated stock.

export const checkExpiry = (product, expiry, field) =>
    insist(expiry || !product.tracksExpiry, "expiryNeeded", { name: product.name }, field);

const checkTracked = (product, field) =>
    insist(product.tracksStock, "keepsNoStock", { name: product.name }, field);

/** An action on one product at one location. `build` gets the product and its stock there. */
const moveStock = (shop, op, { id, productId, locationId, qty }, build) =>
    act(
        shop,
        op,
        async ({ tx, stamp }) => {
            const product = await mustFind(tx, "product", productId, "productId");
            checkTracked(product, "productId");
            const stock = (await stockAt(tx, locationId, [productId])).get(productId);
            const when = stamp();
            const fit = sellingOrder(stock.batches, when.date);
            const own = await build({ tx, product, stock, fit });
            return { ...when, locationId, productId, name: product.name, qty, ...own };
        },
        id,
    );

/** `qty` is signed. Stock that is added to a product that tracks expiry needs its `expiry`. */
export const adjustStock = (shop, input) =>
    moveStock(shop, "adjust", input, ({ product, stock }) => {
        const { qty, reason, note, expiry } = input;
        if (!(qty > 0)) return { reason, note, batches: takeBatches(stock.batches, -qty, expiry) };
        checkExpiry(product, expiry, "expiry");
        return { reason, note, batches: expiry ? [{ expiry, qty }] : undefined };
    });

export const transferStock = (shop, input) =>
    moveStock(shop, "transfer", input, ({ stock, fit }) => ({
        toLocationId: input.toLocationId,
        value: Number.isInteger(input.qty) ? costOf(stock, input.qty) : 0,
        batches: takeBatches(fit, input.qty, input.expiry),
    }));

/** What is made keeps the dates of what is used. `targetExpiry` is for what is made of undated stock. */
export const convertStock = (shop, input) =>
    moveStock(shop, "convert", input, async ({ tx, fit }) => {
        const { targetId, targetQty, targetExpiry } = input;
        const target = await mustFind(tx, "product", targetId, "targetId");
        checkTracked(target, "targetId");
        const batches = takeBatches(fit, input.qty, input.expiry);
        return {
            targetId,
            targetName: target.name,
            targetQty,
            batches,
            expiry: targetExpiry ?? undefined,
        };
    });

/** Gives one product's stock to its twin at each of the member's locations, also below zero. */
export const moveStockToTwin = async (shop, { fromId, intoId }) => {
    for (const { id: locationId } of shop.locations) {
        const { qty: level } = (await stockAt(shop.db, locationId, [fromId])).get(fromId);
        if (level === 0) continue;
        // What was sold beyond the level really came from the twin's stock.
        const [productId, targetId] = level > 0 ? [fromId, intoId] : [intoId, fromId];
        const qty = Math.abs(level);
        await convertStock(shop, { locationId, productId, qty, targetId, targetQty: qty });
    }
};

const countLines = async (tx, locationId, typed, { at: now, date }) => {
    const products = await findRows(
        tx,
        "product",
        typed.map(line => line.productId),
    );
    const lines = typed.map(line => ({ ...line, at: Math.min(line.at ?? now, now) }));
    const levels = await levelsAt(tx, locationId, lines);
    return lines.map(({ productId, counted, at, expiry }, n) => {
        const product = products.get(productId);
        insist(product, "notFound", {}, `lines.${n}.productId`);
        checkTracked(product, `lines.${n}.productId`);
        const { name } = product;
        const isFit = expiry >= date;
        const isFound = counted > levels[n];
        insist(!(expiry && isFound) || isFit, "foundExpired", { name }, `lines.${n}.expiry`);
        return { productId, name, at, counted, expected: levels[n], expiry: isFit ? expiry : null };
    });
};

/**
 * `lines` are `{ productId, counted, at, expiry }`, where `at` is the `shop.now()` at which it was
 * typed. Stock that is found takes `expiry`, or else joins the earliest batch that is fit to sell.
 */
export const submitCount = async (shop, { locationId, lines }) => {
    needHistory(shop);
    insist(lines.length > 0, "noLines");
    const documents = [];
    for (let start = 0; start < lines.length; start += LIMITS.lines) {
        const typed = lines.slice(start, start + LIMITS.lines);
        const build = async ({ tx, stamp }) => {
            const when = stamp();
            return { ...when, locationId, lines: await countLines(tx, locationId, typed, when) };
        };
        documents.push(await act(shop, "count", build));
    }
    return documents;
};
