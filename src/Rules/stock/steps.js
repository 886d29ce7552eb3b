import { ONE, scale } from "../arithmetic.js";
import { convertedBatches, NO_BATCHES, tidied, withUndated } from "./batches.js";
import { bringIn, madeUpFor, missingSoFar, newHolding, revalue, takeOut } from "./holding.js";
import { costOf, isExpired, sellingOrder, sliceBatches } from "./stock.js";

// What each type of movement does to a holding. A step takes the `holding`, the `outcome` to fill in,
// the `movement`, and `past`, which answers questions about other movements (see fold.js).

const oneBatch = (expiry, qty) => (expiry ? [{ expiry, qty }] : NO_BATCHES);

const takeFit = (holding, outcome, { qty, batches = NO_BATCHES, date }) =>
    takeOut(holding, outcome, { qty: -qty, batches, order: held => sellingOrder(held, date) });

const enter = (holding, outcome, goods) => {
    bringIn(holding, outcome, goods);
    holding.entered = true;
};

const leaveOut = outcome => Object.assign(outcome, { undone: true, sold: 0, revenue: 0 });

const sell = (holding, outcome, movement, past) => {
    const qty = -movement.qty;
    const cost = costOf(holding, qty);
    const beyond = movement.untracked ? 0 : qty - Math.max(0, Math.min(qty, holding.level));
    // The goods of a voided sale are away until the void, but it counts in no total.
    if (past.isUndone(movement)) leaveOut(outcome);
    else outcome.cost = cost;
    if (beyond > 0) outcome.beyond = [missingSoFar(holding), beyond];
    if (holding.costBasis.value === 0) {
        outcome.uncosted = outcome.revenue;
        if (beyond > 0) {
            const before = holding.uncosted ?? { qty: 0, revenue: 0 };
            const revenue = before.revenue + scale(outcome.revenue, beyond, qty);
            holding.uncosted = { qty: before.qty + beyond, revenue };
        }
    }
    if (!movement.untracked) takeFit(holding, outcome, movement);
};

/**
 * The `value` and `batches` with which `qty` more of a sale's line comes back. A line that was sold
 * beyond the level has no value of its own: it comes back at the present unit cost.
 */
const comingBack = (holding, movement, qty, past) => {
    const sale = past.originOf(movement);
    if (!sale) return { qty, batches: movement.batches };
    const { outcome, back: before } = sale;
    const whole = -sale.movement.qty;
    const [from, beyond] = outcome.beyond ?? [0, 0];
    const left = withUndated(outcome.batches ?? [], whole - beyond);
    if (beyond > 0) left.push(...madeUpFor(holding, from, beyond));
    const cost = outcome.qty === 0 ? outcome.cost : -outcome.value;
    const remains = back => scale(cost, Math.max(0, whole - back), whole);
    return {
        qty,
        batches: tidied(sliceBatches(left, before, qty) ?? []),
        // What is still missing of the line was never there, and takes no batch with it.
        undatedFirst: beyond > 0,
        value: outcome.beyond ? undefined : remains(before) - remains(before + qty),
    };
};

const restock = (holding, outcome, { untracked }, goods) => {
    outcome.cost -= goods.value ?? costOf(holding, goods.qty);
    if (!untracked) bringIn(holding, outcome, goods);
};

const takeBack = (holding, outcome, movement, past) => {
    const goods = comingBack(holding, movement, movement.back, past);
    const isStillUncosted = (goods.value ?? holding.costBasis.value) === 0;
    const sale = past.originOf(movement)?.outcome;
    if (isStillUncosted && sale?.uncosted > 0) {
        outcome.uncosted = outcome.revenue;
        if (sale.beyond && holding.uncosted) {
            const revenue = Math.max(0, holding.uncosted.revenue + outcome.revenue);
            holding.uncosted = { ...holding.uncosted, revenue };
        }
    }
    if (movement.qty > 0) restock(holding, outcome, movement, goods);
};

const voidSale = (holding, outcome, movement, past) => {
    if (movement.untracked) return;
    restock(holding, outcome, movement, comingBack(holding, movement, movement.qty, past));
    // What the goods cost as they left was never counted, so only a difference from it remains.
    outcome.cost -= past.originOf(movement)?.outcome.value ?? 0;
};

/** The sending side of what crosses locations notes when the other side was told another value. */
const checkStated = (outcome, movement, value, past) => {
    if (value !== past.statedValue(movement)) outcome.restate = value;
};

const find = (holding, outcome, qty, batches) => {
    const neverEntered = holding.entered ? Math.min(qty, Math.max(0, -holding.level)) : qty;
    outcome.neverEntered = scale(costOf(holding, qty), neverEntered, qty);
    bringIn(holding, outcome, { qty, batches });
};

const count = (holding, outcome, { counted, expiry, date }) => {
    const qty = counted - holding.level;
    const fit = holding.batches.find(batch => !isExpired(batch, date));
    if (qty > 0) find(holding, outcome, qty, oneBatch(expiry ?? fit?.expiry, qty));
    if (qty < 0) takeOut(holding, outcome, { qty: -qty });
    holding.entered = true;
};

/** A reversed delivery or return counts as if it had never been entered. */
const unlessUndone = step => (holding, outcome, movement, past) => {
    if (past.isUndone(movement)) leaveOut(outcome);
    else step(holding, outcome, movement, past);
};

export const followPrice = (holding, value, per = ONE) => {
    if (!holding.hasOwnCost) holding.costBasis = { value, per };
};

const STEPS = {
    sale: sell,
    return: unlessUndone(takeBack),
    void: voidSale,
    count,

    return_away: unlessUndone((holding, outcome, movement, past) => {
        if (movement.value === undefined) return;
        const { value, qty } = comingBack(holding, movement, movement.back, past);
        checkStated(outcome, movement, value ?? costOf(holding, qty), past);
    }),

    return_in: unlessUndone((holding, outcome, movement, past) => {
        const goods = { ...movement, value: past.statedValue(movement) };
        if (movement.qty > 0) restock(holding, outcome, movement, goods);
    }),

    receive: unlessUndone((holding, outcome, movement) => {
        const { untracked, value, qty } = movement;
        if (!untracked) enter(holding, outcome, movement);
        else if (holding.level <= 0 && value > 0) holding.costBasis = { value, per: qty };
    }),

    supplier_return: unlessUndone((holding, outcome, movement) => {
        const { untracked, qty, value, batches = NO_BATCHES } = movement;
        if (!untracked) takeOut(holding, outcome, { qty: -qty, value, batches });
    }),

    /** One marked `despiteCounts` moves its goods even though a count has since fixed the level. */
    reversal(holding, outcome, movement, past) {
        if (!movement.despiteCounts || !past.isCountedSinceOrigin(movement)) return;
        const { qty, batches } = movement;
        if (qty > 0) bringIn(holding, outcome, { qty, batches });
        if (qty < 0) takeOut(holding, outcome, { qty: -qty, batches });
    },

    adjust(holding, outcome, { qty, batches = NO_BATCHES }) {
        if (qty > 0) find(holding, outcome, qty, batches);
        else takeOut(holding, outcome, { qty: -qty, batches });
    },

    transfer_out(holding, outcome, movement, past) {
        checkStated(outcome, movement, costOf(holding, -movement.qty), past);
        takeFit(holding, outcome, movement);
    },

    transfer_in: (holding, outcome, movement, past) =>
        enter(holding, outcome, { ...movement, value: past.statedValue(movement) }),

    convert_out: takeFit,

    convert_in(holding, outcome, movement, past) {
        const used = past.originOf(movement).outcome;
        const { qty, expiry } = movement;
        const batches = convertedBatches(used.batches ?? [], -used.qty || qty, qty, expiry);
        enter(holding, outcome, { qty, value: 0 - used.value, batches });
    },

    price: unlessUndone((holding, outcome, movement) => {
        const { typed, locationIds, locationId, value, per } = movement;
        if (typed && (locationIds?.includes(locationId) ?? true))
            revalue(holding, outcome, movement);
        else followPrice(holding, value, per);
    }),

    untrack: holding =>
        Object.assign(holding, newHolding(), { costBasis: holding.costBasis, untracked: true }),

    track: holding => (holding.untracked = false),

    restate() {},
};

/** These do nothing but move stock. */
const ONLY_STOCK = [
    ...["count", "adjust", "reversal"],
    ...["transfer_out", "transfer_in", "convert_out", "convert_in"],
];

/**
 * A device may not have heard that a product has stopped tracking stock, so the fold goes by the
 * holding too. Goods that left no stock come back to none.
 */
export const step = (holding, outcome, movement, past) => {
    const { type } = movement;
    const leftNone =
        (type === "return" || type === "void") && past.originOf(movement)?.outcome.qty === 0;
    if (!holding.untracked && !leftNone) STEPS[type](holding, outcome, movement, past);
    else if (!ONLY_STOCK.includes(type))
        STEPS[type](holding, outcome, { ...movement, untracked: true }, past);
};
