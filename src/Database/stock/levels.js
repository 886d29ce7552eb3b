import { addDays, utcDayOf } from "../../Rules/dates.js";
import { countsOf, movementsOf } from "../../Rules/records/effects.js";
import { batchesOf, comesAfter } from "../../Rules/stock/stock.js";
import { IN_LIST, list } from "../connection.js";
import { groupBy } from "../groupBy.js";

// A level is the sum of its movements and of its counts' drifts. A count fixes the level at its
// moment, so a movement that turns up before a count changes that count's drift instead of the level.

export const placeOf = item => `${item.productId} ${item.locationId}`;

const ADD_QTY = "ON CONFLICT DO UPDATE SET qty = qty + excluded.qty";
const COUNT_KEY = "productId = ? AND locationId = ? AND at = ? AND documentId = ?";
const keyOf = count => [count.productId, count.locationId, count.at, count.documentId];

const earliest = items => items.reduce((at, item) => Math.min(at, item.at), Infinity);

const groupByPlace = items => groupBy(items, placeOf);

const countsSince = async (tx, at) =>
    groupByPlace(await tx.all("SELECT * FROM counts WHERE at >= ? ORDER BY at, documentId", [at]));

/**
 * What one transaction does to levels. A long one moves the same products again and again, so their
 * sums are written by `save`, which must come before any level is read.
 */
export const levelShifts = tx => {
    const locations = new Map();
    const all = () => [...locations.values()].flatMap(products => [...products.values()]);
    return {
        /** `{ productId, locationId, qty }`, with the sum of the whole transaction. */
        all,

        add({ productId, locationId }, qty) {
            if (!locations.has(locationId)) locations.set(locationId, new Map());
            const products = locations.get(locationId);
            const shifted = products.get(productId);
            if (shifted) shifted.qty += qty;
            else products.set(productId, { productId, locationId, qty, saved: null });
        },

        save() {
            const unsaved = all().filter(({ qty, saved }) => qty !== saved);
            const rows = unsaved.map(one => [
                one.productId,
                one.locationId,
                one.qty - (one.saved ?? 0),
            ]);
            for (const one of unsaved) one.saved = one.qty;
            return tx.runValues("INSERT INTO levels", rows, ADD_QTY);
        },

        forget: () => locations.clear(),
    };
};

/** Adds moves, times `sign`, to levels and lots, through any count that was made after them. */
const shift = async (change, moves, sign) => {
    if (moves.length === 0) return;
    const { tx } = change;
    const counts = await countsSince(tx, earliest(moves));
    const lots = [];
    const drifted = new Set();
    for (const move of moves) {
        const { productId, locationId, expiry } = move;
        const qty = sign * move.qty;
        if (expiry) lots.push([productId, locationId, expiry, qty]);
        const later = counts.size > 0 ? counts.get(placeOf(move)) : null;
        const count = later?.find(one => !comesAfter(move, one));
        change.levels.add(move, count ? 0 : qty);
        if (!count) continue;
        count.drift -= qty;
        if (count.expiry) lots.push([productId, locationId, count.expiry, -qty]);
        drifted.add(count);
    }
    for (const count of drifted) {
        await tx.run(`UPDATE counts SET drift = ? WHERE ${COUNT_KEY}`, [
            count.drift,
            ...keyOf(count),
        ]);
    }
    await tx.runValues("INSERT INTO lots", lots, ADD_QTY);
};

/** Each item's level at its own moment: today's level, less all that has happened since. */
export const levelsAt = async (db, locationId, items) => {
    const ids = list(items.map(item => item.productId));
    const since = earliest(items);
    const mine = `locationId = ? AND productId ${IN_LIST}`;
    const levels = await db.all(`SELECT * FROM levels WHERE ${mine}`, [locationId, ids]);
    const now = new Map(levels.map(level => [level.productId, level.qty]));
    const changes = groupByPlace(
        await db.all(
            `SELECT productId, locationId, at, documentId, qty FROM movements
                WHERE date >= ? AND at >= ? AND ${mine}
            UNION ALL SELECT productId, locationId, at, documentId, drift FROM counts
                WHERE at >= ? AND ${mine}`,
            [addDays(utcDayOf(since), -2), since, locationId, ids, since, locationId, ids],
        ),
    );
    return items.map(item =>
        (changes.get(placeOf({ ...item, locationId })) ?? [])
            .filter(later => comesAfter(later, item))
            .reduce((qty, later) => qty - later.qty, now.get(item.productId) ?? 0),
    );
};

const addCounts = async (change, doc) => {
    const counts = countsOf(doc).map(count => ({ ...count, documentId: doc.id }));
    if (counts.length === 0) return;
    await change.levels.save();
    const before = await levelsAt(change.tx, counts[0].locationId, counts);
    const drifts = counts.map((count, n) => ({ ...count, qty: count.counted - before[n] }));
    await shift(change, drifts, 1);
    await change.tx.runValues(
        "INSERT INTO counts",
        drifts.map(count => [
            ...keyOf(count),
            doc.date,
            count.expiry,
            count.unitCost ?? 0,
            count.qty,
        ]),
    );
};

const removeCounts = async (change, doc) => {
    const drifts = [];
    for (const count of countsOf(doc)) {
        const key = keyOf({ ...count, documentId: doc.id });
        const stored = await change.tx.get(`SELECT * FROM counts WHERE ${COUNT_KEY}`, key);
        await change.tx.run(`DELETE FROM counts WHERE ${COUNT_KEY}`, key);
        drifts.push({ ...stored, qty: stored.drift });
    }
    await shift(change, drifts, -1);
};

/** Posts (sign 1) or takes back (sign -1) the stock effects of documents. */
export const postStock = async (change, docs, sign) => {
    const rows = [];
    const moves = [];
    for (const doc of docs) {
        movementsOf(doc).forEach((movement, n) => {
            const { date, at, type, productId, locationId, qty, expiry } = movement;
            const { sold = 0, revenue = 0, cost = 0 } = movement;
            rows.push([date, doc.id, n, at, type, productId, locationId, qty, sold, revenue, cost]);
            moves.push({ productId, locationId, at, documentId: doc.id, expiry, qty });
        });
    }
    const counts = docs.filter(doc => doc.kind === "count");
    if (sign > 0) {
        await change.tx.runValues("INSERT INTO movements", rows);
        await shift(change, moves, sign);
        for (const doc of counts) await addCounts(change, doc);
    } else {
        for (const doc of counts) await removeCounts(change, doc);
        const sql = "DELETE FROM movements WHERE date = ? AND documentId = ? AND n = ?";
        for (const row of rows) await change.tx.run(sql, row.slice(0, 3));
        await shift(change, moves, sign);
    }
};

/** Maps each product id to its `qty` and `batches` at a location. */
export const stockAt = async (db, locationId, productIds) => {
    const rows = await db.all(
        `SELECT levels.productId, levels.qty AS level, lots.expiry, lots.qty FROM levels
        LEFT JOIN lots ON lots.productId = levels.productId AND lots.locationId = levels.locationId
            AND lots.qty <> 0
        WHERE levels.locationId = ? AND levels.productId ${IN_LIST}`,
        [locationId, list(productIds)],
    );
    const groups = groupByPlace(rows.map(row => ({ ...row, locationId })));
    return new Map(
        productIds.map(productId => {
            const own = groups.get(placeOf({ productId, locationId })) ?? [];
            const qty = own[0]?.level ?? 0;
            return [
                productId,
                {
                    qty,
                    batches: batchesOf(
                        qty,
                        own.filter(lot => lot.expiry),
                    ),
                },
            ];
        }),
    );
};
