import { sum, weightedMean } from "../arithmetic.js";

export const EXPIRING_DAYS = 30;
export const SLOW_MOVER_DAYS = 60;
export const RESTOCK_DAYS = 30;
export const ADJUST_REASONS = ["damage", "loss", "correction", "other"];

const byExpiry = (a, b) => (a.expiry < b.expiry ? -1 : 1);

/**
 * The batches on the shelf, earliest first and undated (expiry null) last, from the level and the
 * plain sum of movements for each expiry date. What was oversold from one comes off the next, so
 * they always add up to the level, or to nothing when that is negative.
 */
export const batchesOf = (level, sums) => {
    const undated = { expiry: null, qty: level - sum(sums, batch => batch.qty) };
    const all = [...sums.map(({ expiry, qty }) => ({ expiry, qty })).sort(byExpiry), undated];
    let short = 0;
    // The second lap takes what the last batches could not cover from the first ones.
    for (const batch of [...all, ...all]) {
        const left = batch.qty - short;
        short = Math.max(0, -left);
        batch.qty = Math.max(0, left);
    }
    return all.filter(batch => batch.qty > 0);
};

export const isExpired = (batch, today) => batch.expiry !== null && batch.expiry < today;

/** Goods fit to sell go first, then undated stock, and expired stock last. */
export const sellingOrder = (batches, today) => [
    ...batches.filter(batch => !isExpired(batch, today)),
    ...batches.filter(batch => isExpired(batch, today)),
];

/** Takes a quantity out of `batches` in their order, and returns the dated part of what it took. */
export const takeFrom = (batches, qty) => {
    const taken = [];
    let wanted = qty;
    for (const batch of batches) {
        const part = Math.min(batch.qty, wanted);
        batch.qty -= part;
        wanted -= part;
        if (part > 0 && batch.expiry) taken.push({ expiry: batch.expiry, qty: part });
    }
    return taken.length > 0 ? taken : undefined;
};

/** The dated part of `qty`, counted from `skip` into a line's batches. */
export const sliceBatches = (batches = [], skip, qty) => {
    const rest = batches.map(batch => ({ ...batch }));
    takeFrom(rest, skip);
    return takeFrom(rest, qty);
};

export const costAfterReceiving = ({ stock, cost }, qty, unitCost) =>
    stock <= 0 ? unitCost : weightedMean(stock, cost, qty, unitCost);

/** Takes a mistyped delivery line back out of the average cost. */
export const costAfterUndoing = ({ stock, cost }, line) => {
    const receivedSince = cost !== line.costAfter || stock > line.stockAfter;
    if (!receivedSince) return line.costBefore;
    const without = stock > line.qty ? weightedMean(stock, cost, -line.qty, line.unitCost) : 0;
    return without > 0 ? without : cost;
};

export const isLow = (qty, reorderLevel) => qty <= reorderLevel;

export const fellLow = (before, after, reorderLevel) =>
    !isLow(before, reorderLevel) && isLow(after, reorderLevel);

/** Whole units that cover another month like the last one and still leave it above its level. */
export const restockQty = ({ qty, reorderLevel, sold, onOrder }) => {
    const wanted = reorderLevel + Math.max(sold, reorderLevel, 1000) - qty - onOrder;
    return Math.max(0, Math.ceil(wanted / 1000) * 1000);
};

/** Orders movements and counts: by time, then by record. */
export const comesAfter = (a, b) => a.at > b.at || (a.at === b.at && a.documentId > b.documentId);
