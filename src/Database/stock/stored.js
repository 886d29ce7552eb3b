import { NO_BATCHES } from "../../Rules/stock/batches.js";
import { inTimeOrder } from "../../Rules/stock/movements.js";
import { list } from "../connection.js";
import { groupBy } from "../groupBy.js";

// How the fold of Rules/stock/fold.js is kept, so that it can go on from any movement.
//
//   movements   each movement, its outcome, and the holding after it, in the order of dates
//   costPrices  the movements that have no location
//   levels      each place's holding now, and its sums over all time (see sums.js)
//
// An index of movements by product would cost a sale one more page for every line. Instead a level
// names its `last` movement, and each movement the `previous` one at its place.

/** A JSON list. Dates and ids hold nothing that needs escaping. */
export const keyOf = ({ date, documentId, n }) => `["${date}","${documentId}",${n}]`;

/** The SQL condition for the movement `m` that has a `key` at a location. */
export const hasKey = (key, locationId) =>
    `m.date = ${key} ->> 0 AND m.documentId = ${key} ->> 1 AND m.n = ${key} ->> 2
    AND m.locationId = ${locationId}`;

/** What a holding has beyond its level and value. Most have nothing. */
export const restOfHolding = holding => {
    const { level, batches, entered, madeUpFrom, costBasis, hasOwnCost, uncosted } = holding;
    const rest = [batches, entered, madeUpFrom];
    if (level <= 0) {
        const untracked = holding.untracked ? [true] : [];
        return [...rest, costBasis.value, costBasis.per, hasOwnCost, uncosted, ...untracked];
    }
    return batches.length > 0 || !entered || madeUpFrom ? rest : undefined;
};

const holdingFrom = (level, value, rest) => {
    const [batches, entered, madeUpFrom, ...below] = rest ?? [NO_BATCHES, true, null];
    const [cost, per, hasOwnCost, uncosted, untracked = false] =
        level > 0 ? [value, level, true, null] : below;
    const costBasis = { value: cost, per };
    return {
        level,
        value,
        batches,
        costBasis,
        hasOwnCost,
        entered,
        uncosted,
        madeUpFrom,
        untracked,
    };
};

export const holdingOfLevel = ({ qty, value, more }) => holdingFrom(qty, value, JSON.parse(more));

const moreOf = (movement, outcome, holding) => {
    const rest = restOfHolding(holding);
    const { batches, undone, beyond, neverEntered, restate } = outcome;
    // The row's columns say all but the price of a plain sale.
    const isPlain =
        outcome.qty === movement.qty && !(movement.batches || movement.slipAt || undone);
    if (movement.type === "sale" && isPlain) {
        const { price } = movement;
        const unusual = batches || beyond ? { batches, beyond } : undefined;
        return price || unusual || rest ? JSON.stringify({ price, outcome: unusual, rest }) : null;
    }
    const { type: _1, productId: _2, locationId: _3, date: _4, ...own } = movement;
    const { at: _5, documentId: _6, n: _7, ...given } = own;
    return JSON.stringify({
        given: { ...given, revenue: given.revenue || undefined },
        outcome: { batches, undone, beyond, neverEntered, restate },
        rest,
    });
};

/** The values of a row of `movements`. */
export const movementRow = (movement, outcome, holding, previous) => {
    const { date, documentId, n, locationId, productId, at, type } = movement;
    const { qty, value, sold, revenue, cost, uncosted } = outcome;
    const more = moreOf(movement, outcome, holding);
    // prettier-ignore
    return [
        date, documentId, n, locationId, productId, at, type,
        qty, value, sold, revenue, cost, uncosted,
        holding.level, holding.value, previous, more,
    ];
};

/** A row of `movements` as `{ movement, outcome, holding, row }`. */
export const folded = row => {
    const { type, productId, locationId, date, at, documentId, n } = row;
    const { qty, value, sold, revenue, cost, uncosted } = row;
    const {
        price,
        given = { qty, price, sold, revenue },
        outcome,
        rest,
    } = JSON.parse(row.more) ?? {};
    return {
        movement: { type, productId, locationId, date, at, documentId, n, ...given },
        outcome: { qty, value, sold, revenue, cost, uncosted, ...outcome },
        holding: holdingFrom(row.levelAfter, row.valueAfter, rest),
        row,
    };
};

/** The rows of `levels` for these `{ productId, locationId }`. */
export const readLevels = (db, places) =>
    db.all(
        `SELECT levels.* FROM json_each(?) place
        CROSS JOIN levels ON productId = place.value ->> 0 AND locationId = place.value ->> 1`,
        [list(places.map(({ productId, locationId }) => [productId, locationId]))],
    );

const TAILS = `WITH RECURSIVE tail AS (
        SELECT m.*, place.value ->> 2 AS since FROM json_each(?) place
        CROSS JOIN movements m ON ${hasKey("place.value ->> 0", "place.value ->> 1")}
    UNION ALL
        SELECT m.*, since FROM tail
        CROSS JOIN movements m ON ${hasKey("tail.previous", "tail.locationId")}
        WHERE tail.at >= since
    ) SELECT * FROM tail`;

/**
 * For each `{ locationId, last, since }`, its movements from the moment `since` on and the one before
 * those, newest first.
 */
export const readTails = async (db, places) => {
    const wanted = places.filter(({ last }) => last).map(p => [p.last, p.locationId, p.since]);
    return wanted.length > 0 ? (await db.all(TAILS, [list(wanted)])).map(folded) : [];
};

/** Maps product ids to their movements of no location. `since` maps them to the first moment wanted. */
export const readPrices = async (db, since) => {
    if (since.size === 0) return new Map();
    const rows = await db.all(
        `SELECT body FROM json_each(?) product
        CROSS JOIN costPrices ON productId = product.value ->> 0 AND at >= product.value ->> 1`,
        [list(since)],
    );
    const prices = rows.map(({ body }) => JSON.parse(body)).sort(inTimeOrder);
    return groupBy(prices, price => price.productId);
};

/** The stored movements that `referring` ones ask about: their origins, and what became of those. */
export const readOrigins = async (db, referring) => {
    if (referring.length === 0) return [];
    const origins = [...new Set(referring.map(({ origin }) => origin))];
    const counted = referring.filter(one => one.despiteCounts).map(one => one.productId);
    // A return that was restated is an origin too, and must still count once.
    const rows = await db.all(
        `SELECT m.* FROM json_each(?) line CROSS JOIN documents d ON d.id = line.value ->> 0
            CROSS JOIN movements m ON m.date = d.date AND documentId = d.id AND n = line.value ->> 1
        UNION SELECT m.* FROM json_each(?) origin CROSS JOIN movements m INDEXED BY movementsReturned
            ON m.type IN ('return', 'return_away') AND more ->> '$.given.origin' = origin.value
        UNION ALL SELECT m.* FROM json_each(?) product
            CROSS JOIN movements m ON m.type = 'count' AND productId = product.value`,
        [list(origins.map(origin => origin.split("/"))), list(origins), list(new Set(counted))],
    );
    return rows.map(folded).sort((a, b) => inTimeOrder(a.movement, b.movement));
};
