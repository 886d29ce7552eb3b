import { findRows } from "../../Database/rows.js";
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

/**
 * Calls `raise({ low, expiring })` with all that has come up in a burst of changes, so that a sync
 * or a count that leaves fifty products low is one alert. Returns the function that stops it.
 */
export const watchStock = (shop, { raise, onError, gatherMs = 600 }) => {
    const low = [];
    let timer = null;
    let stopped = false;
    let looking = Promise.resolve();
    const look = async () => {
        timer = null;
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
        soon();
    });
    soon();
    return () => {
        stopped = true;
        unsubscribe();
        clearTimeout(timer);
    };
};
