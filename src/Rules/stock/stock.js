import { scale } from "../arithmetic.js";

export const EXPIRING_DAYS = 30;
export const SLOW_MOVER_DAYS = 60;
export const RESTOCK_DAYS = 30;
export const ADJUST_REASONS = ["damage", "loss", "correction", "other"];

export const isExpired = (batch, today) => batch.expiry !== null && batch.expiry < today;

/** Goods fit to sell go first, then undated stock, and expired stock last. */
export const sellingOrder = (batches, today) => [
    ...batches.filter(batch => !isExpired(batch, today)),
    ...batches.filter(batch => isExpired(batch, today)),
];

/** Takes a quantity out of `batches` in their order, and returns what it took. */
export const cutOff = (batches, qty) => {
    const taken = [];
    let wanted = qty;
    for (const batch of batches) {
        const part = Math.min(batch.qty, wanted);
        batch.qty -= part;
        wanted -= part;
        if (part > 0) taken.push({ expiry: batch.expiry, qty: part });
    }
    return taken;
};

/** The same, but returns only the dated part, if there is one. */
export const takeFrom = (batches, qty) => {
    const dated = cutOff(batches, qty).filter(batch => batch.expiry);
    return dated.length > 0 ? dated : undefined;
};

/** As `takeFrom`, starting with the batch of `expiry` (null is undated stock) if one is given. */
export const takeBatches = (batches, qty, expiry) =>
    takeFrom([...batches.filter(batch => batch.expiry === expiry), ...batches], qty);

/** The dated part of `qty`, counted from `skip` into a line's batches. */
export const sliceBatches = (batches = [], skip, qty) => {
    const rest = batches.map(batch => ({ ...batch }));
    takeFrom(rest, skip);
    return takeFrom(rest, qty);
};

/** What a quantity costs, exactly, where `per` thousandths of the stock cost `value`. */
export const costOf = ({ costBasis }, qty) => scale(costBasis.value, qty, costBasis.per);

export const isLow = (qty, reorderLevel) => qty <= reorderLevel;

export const fellLow = (before, after, reorderLevel) =>
    !isLow(before, reorderLevel) && isLow(after, reorderLevel);

/** Whole units that cover another month like the last one and still leave it above its level. */
export const restockQty = ({ qty, reorderLevel, sold, onOrder }) => {
    const wanted = reorderLevel + Math.max(sold, reorderLevel, 1000) - qty - onOrder;
    return Math.max(0, Math.ceil(wanted / 1000) * 1000);
};
