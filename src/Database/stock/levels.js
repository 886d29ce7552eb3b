import { ONE } from "../../Rules/arithmetic.js";
import { withUndated } from "../../Rules/stock/batches.js";
import { openFold } from "../../Rules/stock/fold.js";
import { newHolding } from "../../Rules/stock/holding.js";
import { costOf } from "../../Rules/stock/stock.js";
import { IN_LIST, list } from "../connection.js";
import { holdingOfLevel, readPrices, readTails } from "./stored.js";

const levelsOf = (db, columns, locationId, productIds) =>
    db.all(
        `SELECT productId, ${columns} FROM levels WHERE locationId = ? AND productId ${IN_LIST}`,
        [locationId, list(productIds)],
    );

/** Maps each product id to its holding at a location. One that never moved there has only a cost. */
export const holdingsAt = async (db, locationId, productIds) => {
    const rows = await levelsOf(db, "qty, value, more", locationId, productIds);
    const holdings = new Map(rows.map(row => [row.productId, holdingOfLevel(row)]));
    const unmoved = productIds.filter(id => !holdings.has(id));
    const dated = await readPrices(db, new Map(unmoved.map(id => [id, 0])));
    for (const id of unmoved) {
        const place = { locationId, holding: newHolding(), prices: dated.get(id) ?? [] };
        openFold(place.prices.filter(price => price.origin)).end(place);
        holdings.set(id, place.holding);
    }
    return holdings;
};

/**
 * Maps each product id to its `qty`, `batches` (undated stock last), `value` and rounded `unitCost` at
 * a location. `costOf` takes the whole of it, and gives the exact cost of a quantity.
 */
export const stockAt = async (db, locationId, productIds) => {
    const holdings = await holdingsAt(db, locationId, productIds);
    const stockOf = ({ level: qty, batches, value, costBasis }) => {
        const unitCost = costOf({ costBasis }, ONE);
        return { qty, batches: withUndated(batches, qty), value, unitCost, costBasis };
    };
    return new Map(productIds.map(id => [id, stockOf(holdings.get(id))]));
};

/** The holding of each `{ productId, at }` at its own moment. */
export const holdingsThen = async (db, locationId, items) => {
    const moments = new Map(items.map(({ productId, at }) => [productId, at]));
    const places = await levelsOf(db, "locationId, last", locationId, moments.keys());
    const tails = await readTails(
        db,
        places.map(place => ({ ...place, since: moments.get(place.productId) + 1 })),
    );
    // Each tail ends with the last movement up to the moment, if there is one.
    const then = tails.filter(({ movement }) => movement.at <= moments.get(movement.productId));
    const holdings = new Map(then.map(({ movement, holding }) => [movement.productId, holding]));
    return items.map(({ productId }) => holdings.get(productId) ?? newHolding());
};

export const levelsAt = async (db, locationId, items) =>
    (await holdingsThen(db, locationId, items)).map(holding => holding.level);

/** Which of these products have any movement. */
export const movedProducts = async (db, productIds) => {
    const sql = `SELECT DISTINCT productId FROM levels WHERE productId ${IN_LIST}`;
    return new Set((await db.all(sql, [list(productIds)])).map(row => row.productId));
};

/** Whether any of these products has been counted at a location after the moment `at`. */
export const isCountedSince = async (db, locationId, productIds, at) => {
    const sql = `SELECT 1 FROM movements
        WHERE type = 'count' AND productId ${IN_LIST} AND at > ? AND locationId = ? LIMIT 1`;
    return Boolean(await db.get(sql, [list(productIds), at, locationId]));
};

/** Maps product ids to the quantity sold at a location, less returns, from the date `from` on. */
export const soldSince = async (db, locationId, productIds, from) => {
    const rows = await db.all(
        `SELECT productId, sum(sold) AS sold FROM movements
        WHERE date >= ? AND locationId = ? AND sold <> 0 AND +productId ${IN_LIST} GROUP BY productId`,
        [from, locationId, list(productIds)],
    );
    return new Map(rows.map(row => [row.productId, Math.max(0, row.sold)]));
};
