import { scale, sum } from "../arithmetic.js";

// A batch is `{ expiry, qty }`. Lists of them hold dated stock alone, earliest first, unless they
// come from `withUndated`.

export const NO_BATCHES = Object.freeze([]);

const total = batches => sum(batches, batch => batch.qty);

/** A copy of the dated batches of `qty`, followed by its undated rest (expiry null) if it has one. */
export const withUndated = (batches, qty) =>
    [...batches, { expiry: null, qty: qty - total(batches) }]
        .filter(batch => batch.qty > 0)
        .map(batch => ({ ...batch }));

/** The dated stock of a list in any order, as one batch for each date. */
export const tidied = batches => {
    const sums = new Map();
    for (const { expiry, qty } of batches) {
        if (expiry && qty > 0) sums.set(expiry, (sums.get(expiry) ?? 0) + qty);
    }
    return [...sums.keys()].sort().map(expiry => ({ expiry, qty: sums.get(expiry) }));
};

/** What a conversion makes keeps the dates of what it used, in proportion. The rest takes `expiry`. */
export const convertedBatches = (used, usedQty, madeQty, expiry) => {
    let counted = 0;
    const made = withUndated(used, usedQty).map(batch => {
        const before = scale(counted, madeQty, usedQty);
        counted += batch.qty;
        return { expiry: batch.expiry ?? expiry, qty: scale(counted, madeQty, usedQty) - before };
    });
    return tidied(made);
};
