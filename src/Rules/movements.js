import { amountOf, minus, scale, sum } from "./arithmetic.js";
import { lineCost, lineRevenue } from "./sale.js";

/** How far a clock that is set by the network may run ahead of the server's. */
const CLOCK_SLACK_MS = 5000;

const momentOf = (doc, at = doc.at) => Math.min(at, doc.latestAt ?? at);

/**
 * One line's movements: one for each batch and one for undated stock. The line's money (`sold`,
 * `revenue`, and `cost` spent) rides on the first.
 */
const move = (doc, type, line, qty, extra) => {
    const dated = line.batches ?? [];
    const undated = Math.abs(qty) - sum(dated, batch => batch.qty);
    const parts = undated > 0 || qty === 0 ? [...dated, { expiry: null, qty: undated }] : dated;
    return parts.map((part, index) => ({
        type,
        productId: line.productId,
        locationId: extra?.locationId ?? doc.locationId,
        date: doc.date,
        at: momentOf(doc, line.at),
        qty: qty < 0 ? minus(part.qty) : part.qty,
        expiry: part.expiry,
        unitCost: line.unitCost ?? 0,
        sold: index === 0 ? (extra?.sold ?? 0) : 0,
        revenue: index === 0 ? (extra?.revenue ?? 0) : 0,
        cost: index === 0 ? (extra?.cost ?? 0) : 0,
    }));
};

const correct = (doc, line, qty) =>
    move(doc, doc.kind, line, qty, { cost: amountOf(minus(qty), line.unitCost) });

/** What a conversion makes keeps the expiry dates of what it used, in proportion. */
const convertedBatches = ({ batches, qty, targetQty }) => {
    let used = 0;
    return batches
        ?.map(batch => {
            const before = scale(used, targetQty, qty);
            used += batch.qty;
            return { expiry: batch.expiry, qty: scale(used, targetQty, qty) - before };
        })
        .filter(batch => batch.qty > 0);
};

const NO_MONEY = { sold: 0, revenue: 0, cost: 0 };

/** The goods come back now, while the takings leave the day on which they were counted. */
const undo = doc =>
    movementsOf(doc.target).flatMap(was => {
        const back = { ...was, ...NO_MONEY, type: doc.kind, at: momentOf(doc) };
        const goods = { ...back, date: doc.date, qty: minus(was.qty) };
        if (was.sold === 0) return [goods];
        const money = { sold: -was.sold, revenue: minus(was.revenue), cost: minus(was.cost) };
        return [goods, { ...back, ...money, qty: 0, expiry: null }];
    });

// Not flatMap, which is much slower, and a first sync runs this for every sale.
const eachLine = moveLine => doc => [].concat(...doc.lines.map(line => moveLine(doc, line)));

const MOVEMENTS = {
    sale: eachLine((doc, line) =>
        move(doc, "sale", line, -line.qty, {
            sold: line.qty,
            revenue: lineRevenue(line, doc),
            cost: lineCost(line),
        }),
    ),
    return: eachLine((doc, line) => {
        const money = { sold: -line.qty, revenue: minus(line.revenue) };
        return doc.restock
            ? move(doc, "return", line, line.qty, { ...money, cost: minus(line.cost) })
            : move(doc, "return", { ...line, batches: [] }, 0, money);
    }),
    delivery: eachLine((doc, line) => {
        const batches = line.expiry ? [{ expiry: line.expiry, qty: line.qty }] : [];
        return move(doc, "receive", { ...line, batches }, line.qty);
    }),
    supplierReturn: eachLine((doc, line) => move(doc, "supplier_return", line, -line.qty)),
    count: eachLine((doc, line) =>
        line.counted === line.expected ? [] : correct(doc, line, line.counted - line.expected),
    ),
    adjust: doc => correct(doc, doc, doc.qty),
    transfer: doc => [
        ...move(doc, "transfer_out", doc, -doc.qty),
        ...move(doc, "transfer_in", doc, doc.qty, { locationId: doc.toLocationId }),
    ],
    convert: doc => {
        const batches = convertedBatches(doc);
        const made = { productId: doc.targetId, unitCost: doc.targetCost, batches };
        return [
            ...move(doc, "convert_out", doc, -doc.qty),
            ...move(doc, "convert_in", made, doc.targetQty),
        ];
    },
    void: undo,
    reversal: undo,
};

export const movementsOf = doc =>
    doc.partial ? doc.movements : (MOVEMENTS[doc.kind]?.(doc) ?? []);

/**
 * The moments at which a level is known for certain. Whatever the movements before one add up to,
 * the level there is `counted`; the gap is its drift, and falls on the batch `expiry`.
 */
export const countsOf = doc => {
    if (doc.kind !== "count") return [];
    if (doc.partial) return doc.counts;
    return doc.lines.map(({ productId, at, counted, expiry, unitCost }) => ({
        productId,
        locationId: doc.locationId,
        at: momentOf(doc, at),
        counted,
        expiry,
        unitCost,
    }));
};

const movesStock = doc => Object.hasOwn(MOVEMENTS, doc.kind);

/**
 * Goods moved no later than the server heard of it. A count from a clock that runs ahead would
 * otherwise swallow the sales that follow it, and a sale would come off again after a count.
 */
export const heardAt = (doc, now) => {
    const latestAt = now + CLOCK_SLACK_MS;
    return doc.at > latestAt && movesStock(doc) ? { ...doc, latestAt } : doc;
};

/** The latest moment at which any of the server's documents moved stock, or else `since`. */
export const lastMoved = (docs, since = 0) =>
    docs.reduce((last, doc) => (movesStock(doc) ? Math.max(last, momentOf(doc)) : last), since);
