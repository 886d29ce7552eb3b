import { levelsAt, stockAt } from "../../Database/stock/levels.js";
import { findRows } from "../../Database/rows.js";
import { newId } from "../../Rules/ids.js";
import { LIMITS } from "../../Rules/limits.js";
import { insist } from "../../Rules/Refusal.js";
import { sellingOrder, takeFrom } from "../../Rules/stock/stock.js";
import { act, mustFind, needHistory } from "../act.js";

export const checkExpiry = (product, expiry, field) =>
    insist(expiry || !product.tracksExpiry, "expiryNeeded", { name: product.name }, field);

/** An action on one product at one location. `build` gets the product and its batches there. */
const moveStock = (shop, op, { id, productId, locationId, qty }, build) =>
    act(
        shop,
        op,
        async ({ tx, stamp }) => {
            const product = await mustFind(tx, "product", productId, "productId");
            const { batches } = (await stockAt(tx, locationId, [productId])).get(productId);
            const when = stamp();
            const own = await build({
                tx,
                product,
                batches,
                fit: sellingOrder(batches, when.date),
            });
            return { ...when, locationId, productId, name: product.name, qty, ...own };
        },
        id,
    );

/** `qty` is signed. Stock that is added to a product that tracks expiry needs its `expiry`. */
export const adjustStock = (shop, input) =>
    moveStock(shop, "adjust", input, ({ product, batches }) => {
        const { qty, reason, note, expiry } = input;
        if (!(qty > 0)) return { reason, note, batches: takeFrom(batches, -qty) };
        checkExpiry(product, expiry, "expiry");
        return { reason, note, batches: expiry ? [{ expiry, qty }] : undefined };
    });

export const transferStock = (shop, input) =>
    moveStock(shop, "transfer", input, ({ fit }) => ({
        toLocationId: input.toLocationId,
        batches: takeFrom(fit, input.qty),
    }));

export const convertStock = (shop, input) =>
    moveStock(shop, "convert", input, async ({ tx, fit }) => ({
        targetId: input.targetId,
        targetName: (await mustFind(tx, "product", input.targetId, "targetId")).name,
        targetQty: input.targetQty,
        batches: takeFrom(fit, input.qty),
    }));

const countLines = async (tx, locationId, typed, { id, at: now }) => {
    const ids = typed.map(line => line.productId);
    const products = await findRows(tx, "product", ids);
    const stock = await stockAt(tx, locationId, ids);
    const moments = typed.map(line => ({
        ...line,
        at: Math.min(line.at ?? now, now),
        documentId: id,
    }));
    const levels = await levelsAt(tx, locationId, moments);
    return moments.map(({ productId, counted, at }, n) => {
        const { batches } = stock.get(productId);
        const surplus = counted - levels[n];
        // What is found joins the earliest batch; what is missing leaves from the earliest on.
        const expiry = batches[0]?.expiry ?? null;
        const found = expiry ? [{ expiry, qty: surplus }] : undefined;
        const moved = surplus > 0 ? found : takeFrom(batches, -surplus);
        const { name } = products.get(productId) ?? {};
        return { productId, name, batches: moved, at, counted, expected: levels[n], expiry };
    });
};

/** `lines` are `{ productId, counted, at }`, where `at` is the `shop.now()` at which it was typed. */
export const submitCount = async (shop, { locationId, lines }) => {
    needHistory(shop);
    insist(lines.length > 0, "noLines");
    const documents = [];
    for (let start = 0; start < lines.length; start += LIMITS.lines) {
        const id = newId(shop.now());
        const typed = lines.slice(start, start + LIMITS.lines);
        const build = async ({ tx, stamp }) => {
            const when = stamp();
            return {
                ...when,
                locationId,
                lines: await countLines(tx, locationId, typed, { id, ...when }),
            };
        };
        documents.push(await act(shop, "count", build, id));
    }
    return documents;
};
