import { slicesOf } from "../../Rules/lists.js";
import { newHolding } from "../../Rules/stock/holding.js";
import { IN_LIST, list } from "../connection.js";
import { holdingOfLevel, readLevels, restOfHolding } from "./stored.js";
import { rowOfSums, saveSums } from "./sums.js";

// A long transaction moves the same products again and again, so it keeps their places in memory, and
// reads and writes each one's level once.

const SAVED_AT_ONCE = 256;

export const NONE = Object.freeze([]);

/** What waits to be folded. */
export const nothingPosted = () => ({
    /** The movements of each document that was posted. */
    posted: new Map(),
    /** The ids of the stored documents that were taken back. */
    removed: new Set(),
    /** For each product whose dated cost prices have changed, the moment of the earliest change. */
    repriced: new Map(),
});

/** What a transaction knows of stock. It starts with the places of the `previous` one, if given. */
export const newStockChange = previous => ({
    /** Those that this transaction has touched. */
    places: [],
    byLocation: previous?.byLocation ?? new Map(),
    /** How many stored movements the last fold had to fold again. */
    refolded: 0,
    /** The places that wait to be folded. */
    disturbed: [],
    ...nothingPosted(),
});

// One literal, since a first sync is several times slower with objects that are spread together.
const newPlace = (productId, locationId) => ({
    productId,
    locationId,
    /** Its row in `levels` as the transaction began, and the moment to which that was folded. */
    stored: null,
    storedAt: -Infinity,
    /** What has been added to that row's sums, for each month, and the one that it is `adding` to. */
    added: [],
    adding: null,
    /** That row's sums once they are saved, until a later transaction touches it. */
    saved: null,
    holding: null,
    /** The highest level that movements after its stored ones have brought it to. */
    peak: 0,
    /** The key of its latest movement. */
    last: null,
    /** The moment of the latest movement or dated price that its holding has met. */
    foldedAt: -Infinity,
    /** The moment from which it is to be folded, if any, and the `tail` and `prices` that follow that. */
    since: null,
    tail: null,
    prices: NONE,
});

export const placeFor = ({ places, byLocation }, { productId, locationId }) => {
    const products =
        byLocation.get(locationId) ?? byLocation.set(locationId, new Map()).get(locationId);
    let place = products.get(productId);
    if (!place) {
        place = newPlace(productId, locationId);
        products.set(productId, place);
        places.push(place);
    } else if (place.saved) {
        const { saved: stored, foldedAt: storedAt } = place;
        Object.assign(place, { stored, storedAt, saved: null, peak: 0 });
        places.push(place);
    }
    return place;
};

/** Notes that a movement's place must be folded from the moment `since` on. */
export const disturb = (stock, movement, since = movement.at) => {
    const place = placeFor(stock, movement);
    if (place.since === null) stock.disturbed.push(place);
    if (place.since === null || since < place.since) place.since = since;
};

/** Gives each disturbed place its holding. A product's new price disturbs all its places. */
export const loadPlaces = async (tx, stock) => {
    if (stock.repriced.size > 0) {
        const sql = `SELECT productId, locationId FROM levels WHERE productId ${IN_LIST}`;
        const stocked = await tx.all(sql, [list(stock.repriced.keys())]);
        for (const { productId, locationId } of [...stocked, ...stock.places]) {
            const at = stock.repriced.get(productId);
            if (at !== undefined) disturb(stock, { productId, locationId, at });
        }
    }
    const unread = stock.disturbed.filter(place => !place.holding);
    if (unread.length === 0) return;
    for (const stored of await readLevels(tx, unread)) {
        const { last, foldedAt } = stored;
        const holding = holdingOfLevel(stored);
        Object.assign(placeFor(stock, stored), {
            stored,
            storedAt: foldedAt,
            holding,
            last,
            foldedAt,
        });
    }
    for (const place of unread) place.holding ??= newHolding();
};

const saveLevels = async (tx, places) => {
    await saveSums(tx, places);
    await tx.runValues(
        "INSERT OR REPLACE INTO levels",
        places.map(place => {
            const { holding, foldedAt, last } = place;
            const more = JSON.stringify(restOfHolding(holding)) ?? null;
            const sums = rowOfSums(place, place.saved);
            return [...sums, holding.batches[0]?.expiry ?? null, foldedAt, last, more];
        }),
    );
};

export const savePlaces = async (tx, { places: all, byLocation }) => {
    // In the order of the tables' keys, so that each page is visited once.
    const places = all
        .filter(place => place.last)
        .sort((a, b) => (a.productId < b.productId ? -1 : 1));
    for (const some of slicesOf(places, SAVED_AT_ONCE)) await saveLevels(tx, some);
    for (const { productId, locationId, stored } of all.filter(place => !place.last)) {
        byLocation.get(locationId).delete(productId);
        if (!stored) continue;
        for (const table of ["levels", "monthEnds"]) {
            const sql = `DELETE FROM ${table} WHERE productId = ? AND locationId = ?`;
            await tx.run(sql, [productId, locationId]);
        }
    }
};
