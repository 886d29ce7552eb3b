import { findRows } from "../../Database/rows.js";
import { groupBy } from "../../Database/groupBy.js";
import { stockAt } from "../../Database/stock/levels.js";
import { isLow } from "../../Rules/stock/stock.js";
import { readDraft, writeDraft } from "../drafts.js";
import { listExpiringBatches } from "./inventory.js";

const ANNOUNCED = "alerts/expiring";

const keyOf = ({ locationId, productId, expiry }) => [locationId, productId, expiry].join(" ");

/** The expiring batches that this device has not been given before, each with its `product`. */
export const takeNewlyExpiring = async shop => {
    if (!shop.historyReady) return [];
    const batches = [];
    for (const { id: locationId } of shop.locations) {
        for (const batch of await listExpiringBatches(shop, locationId))
            batches.push({ ...batch, locationId });
    }
    const announced = new Set(await readDraft(shop, ANNOUNCED));
    const fresh = batches.filter(batch => !announced.has(keyOf(batch)));
    if (fresh.length === 0) return [];
    await writeDraft(shop, ANNOUNCED, batches.map(keyOf));
    const products = await findRows(
        shop.db,
        "product",
        fresh.map(batch => batch.productId),
    );
    return fresh.map(batch => ({ ...batch, product: products.get(batch.productId) }));
};

/** Those of an alert's `{ product, locationId, expiry }` that are still low, or still have that batch. */
export const stillAlarming = async (shop, items) => {
    const idsOf = some => some.map(item => item.product.id);
    const products = await findRows(shop.db, "product", idsOf(items));
    const stock = new Map();
    for (const [locationId, there] of groupBy(items, item => item.locationId)) {
        stock.set(locationId, await stockAt(shop.db, locationId, idsOf(there)));
    }
    return items.filter(({ product: { id }, locationId, expiry }) => {
        const { archived, tracksStock, reorderLevel } = products.get(id) ?? {};
        const { qty, batches } = stock.get(locationId).get(id);
        if (archived || !tracksStock) return false;
        return expiry ? batches.some(batch => batch.expiry === expiry) : isLow(qty, reorderLevel);
    });
};

/**
 * Calls `raise({ low, expiring })` with all that has come up in a burst of changes, so that a sync
 * or a count that leaves fifty products low is one alert. `changed()` is called after each such burst.
 * Returns the function that stops it.
 */
export const watchStock = (shop, { raise, changed, onError, gatherMs = 600 }) => {
    const low = [];
    let timer = null;
    let stopped = false;
    let hasChanged = false;
    let looking = Promise.resolve();
    const look = async () => {
        timer = null;
        const wasChanged = hasChanged;
        hasChanged = false;
        if (wasChanged) await changed?.();
        const expiring = await takeNewlyExpiring(shop);
        if (low.length + expiring.length > 0) raise({ low: low.splice(0), expiring });
    };
    const soon = () => {
        timer ??= setTimeout(() => {
            looking = looking.then(look).catch(error => stopped || onError(error));
        }, gatherMs);
    };
    // Any event will do for expiry: an idle shop's sync status is what notices a new day.
    const unsubscribe = shop.subscribe(event => {
        if (event.type === "lowStock") low.push(event);
        if (event.type === "change") hasChanged = true;
        soon();
    });
    soon();
    return () => {
        stopped = true;
        unsubscribe();
        clearTimeout(timer);
    };
};
