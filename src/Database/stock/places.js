import { newHolding } from "../../Rules/stock/holding.js";
import { placeOf } from "../../Rules/stock/movements.js";
import { IN_LIST, list } from "../connection.js";
import { holdingOfLevel, readLevels, restOfHolding } from "./stored.js";
import { saveSums } from "./sums.js";

// A long transaction moves the same products again and again, so it keeps their places in memory, and
// reads and writes each one's level once.

/** What a transaction knows of stock. */
export const newStockChange = () => ({
    places: new Map(),
    // The rest is what waits to be folded.
    disturbed: new Set(),
    /** The movements of each document that was posted. */
    posted: new Map(),
    /** The ids of the stored documents that were taken back. */
    removed: new Set(),
    /** For each product whose dated cost prices have changed, the moment of the earliest change. */
    repriced: new Map(),
});

/** Notes that a place must be folded from the moment `at` on. */
export const disturb = (stock, { productId, locationId, at }) => {
    const name = placeOf({ productId, locationId });
    let place = stock.places.get(name);
    if (!place) {
        place = {
            ...{ name, productId, locationId, since: at, tail: null, prices: [], added: [] },
            ...{ stored: null, holding: null, last: null, foldedAt: -1 },
        };
        stock.places.set(name, place);
    }
    if (at < place.since) place.since = at;
    stock.disturbed.add(place);
};

/** Gives each disturbed place its holding. A product's new price disturbs all its places. */
export const loadPlaces = async (tx, stock) => {
    if (stock.repriced.size > 0) {
        const sql = `SELECT productId, locationId FROM levels WHERE productId ${IN_LIST}`;
        const stocked = await tx.all(sql, [list(stock.repriced.keys())]);
        for (const { productId, locationId } of [...stocked, ...stock.places.values()]) {
            const at = stock.repriced.get(productId);
            if (at !== undefined) disturb(stock, { productId, locationId, at });
        }
    }
    const unread = [...stock.disturbed].filter(place => !place.holding);
    if (unread.length === 0) return;
    for (const stored of await readLevels(tx, unread)) {
        const { last, foldedAt } = stored;
        const holding = holdingOfLevel(stored);
        Object.assign(stock.places.get(placeOf(stored)), { stored, holding, last, foldedAt });
    }
    for (const place of unread) place.holding ??= newHolding();
};

export const savePlaces = async (tx, stock) => {
    const all = [...stock.places.values()];
    const places = all.filter(place => place.last);
    const sums = await saveSums(tx, places);
    await tx.runValues(
        "INSERT OR REPLACE INTO levels",
        places.map(({ holding, foldedAt, last }, n) => {
            const more = JSON.stringify(restOfHolding(holding)) ?? null;
            return [...sums[n], holding.batches[0]?.expiry ?? null, foldedAt, last, more];
        }),
    );
    for (const { productId, locationId } of all.filter(place => place.stored && !place.last)) {
        for (const table of ["levels", "monthEnds"]) {
            const sql = `DELETE FROM ${table} WHERE productId = ? AND locationId = ?`;
            await tx.run(sql, [productId, locationId]);
        }
    }
};
