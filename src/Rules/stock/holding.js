import { minus, ONE, scale, sum } from "../arithmetic.js";
import { NO_BATCHES, tidied, withUndated } from "./batches.js";
import { costOf, cutOff, takeFrom } from "./stock.js";

// A holding is the state of one product at one location. These are the few things that can happen to
// it. Each changes it in place, and adds any cost of goods sold that arises to the movement's `outcome`.

export const newHolding = () => ({
    level: 0,
    value: 0,
    /** The dated part of a level above zero. */
    batches: NO_BATCHES,
    /** The exact unit cost: `per` thousandths cost `value`. */
    costBasis: { value: 0, per: ONE },
    /** Until it has a unit cost of its own, it follows the product's dated cost prices. */
    hasOwnCost: false,
    /** Whether any has been received or counted here. */
    entered: false,
    /** The `qty` and `revenue` of what was sold beyond the level with no cost at all. */
    uncosted: null,
    /**
     * Goods sold before they were received are made up for in their order. Once a dated batch has done
     * so, this has the latest `batches` that did, and the quantity `upTo` which they reach.
     */
    madeUpFrom: null,
    /** Whether its product has stopped tracking stock. */
    untracked: false,
});

const MADE_UP_KEPT = 8;

const setUnitCost = (holding, value, per) => {
    holding.costBasis.value = value;
    holding.costBasis.per = per;
    holding.hasOwnCost = true;
};

/** A value left with no stock, or of the wrong sign, is cost of goods sold. */
const shift = (holding, outcome, qty, value) => {
    holding.level += qty;
    holding.value += value;
    if (holding.value !== 0 && Math.sign(holding.value) !== Math.sign(holding.level)) {
        outcome.cost += holding.value;
        holding.value = 0;
    }
    if (holding.level > 0) setUnitCost(holding, holding.value, holding.level);
};

/** What a batch lacks comes off the next ones, and after those off the earlier ones. */
const takeNamed = (held, named) => {
    const taken = [];
    const take = (wanted, from) => {
        for (const batch of from) {
            const qty = Math.min(batch.qty, wanted.qty);
            batch.qty -= qty;
            wanted.qty -= qty;
            taken.push({ expiry: batch.expiry, qty });
        }
    };
    for (const wanted of named) {
        const own = held.filter(batch => batch.expiry === wanted.expiry);
        take(wanted, own);
    }
    for (const wanted of named) {
        const isNext = batch => wanted.expiry && (!batch.expiry || batch.expiry > wanted.expiry);
        take(wanted, [...held.filter(isNext), ...held]);
    }
    return taken;
};

/**
 * Takes `qty` out, with its share of the value unless a `value` is given. It leaves the `batches`
 * that are named, or else those that come first in the list that `order` makes.
 */
export const takeOut = (
    holding,
    outcome,
    { qty, value = costOf(holding, qty), batches, order },
) => {
    if (holding.batches.length > 0) {
        const all = withUndated(holding.batches, holding.level);
        const held = order?.(all) ?? all;
        const taken = batches ? takeNamed(held, withUndated(batches, qty)) : takeFrom(held, qty);
        outcome.batches = tidied(taken ?? []);
        holding.batches = tidied(held);
    }
    shift(holding, outcome, -qty, -value);
};

/** `qty` of the goods that are missing have arrived, so that share of them no longer waits for a cost. */
const settleUncosted = (holding, outcome, qty, hasCost) => {
    const { uncosted, level } = holding;
    const revenue = hasCost ? scale(uncosted.revenue, qty, -level) : 0;
    const left = uncosted.qty - scale(uncosted.qty, qty, -level);
    outcome.uncosted -= revenue;
    holding.uncosted = left > 0 ? { qty: left, revenue: uncosted.revenue - revenue } : null;
};

/** How many goods have gone missing so far, counted as `madeUpFrom` counts them. */
export const missingSoFar = ({ madeUpFrom, level }) =>
    (madeUpFrom?.upTo ?? 0) + Math.max(0, -level);

/** The batches that have made up for the `qty` goods that went missing after the first `from`. */
export const madeUpFor = ({ madeUpFrom }, from, qty) => {
    const { upTo = 0, batches = [] } = madeUpFrom ?? {};
    const kept = batches.map(batch => ({ ...batch }));
    const start = upTo - sum(kept, batch => batch.qty);
    // What is too old to be remembered goes with the oldest batch that is.
    if (from < start) kept[0].qty += start - from;
    else cutOff(kept, from - start);
    return cutOff(kept, qty);
};

const makeUp = (holding, taken) => {
    if (!holding.madeUpFrom && !taken.some(batch => batch.expiry)) return;
    const { upTo = 0, batches = [] } = holding.madeUpFrom ?? {};
    holding.madeUpFrom = {
        upTo: upTo + sum(taken, batch => batch.qty),
        batches: [...batches, ...taken].slice(-MADE_UP_KEPT),
    };
};

/**
 * Brings `qty` in, at the present unit cost unless a `value` is given. Below zero they first cost the
 * goods that were missing, and the difference from what had been assumed is cost of goods sold. The
 * earliest batches make up for those, or with `undatedFirst` the rest.
 */
export const bringIn = (
    holding,
    outcome,
    { qty, value: given, batches = NO_BATCHES, undatedFirst },
) => {
    const value = given ?? costOf(holding, qty);
    const missing = Math.min(qty, Math.max(0, -holding.level));
    let difference = 0;
    if (missing > 0) {
        const assumed = scale(minus(holding.value), missing, -holding.level);
        difference = scale(value, missing, qty) - assumed;
        outcome.cost += difference;
        if (holding.uncosted) settleUncosted(holding, outcome, missing, value > 0);
    }
    if (batches.length > 0 || (missing > 0 && holding.madeUpFrom)) {
        const arriving = withUndated(batches, qty);
        if (undatedFirst && !arriving.at(-1).expiry) arriving.unshift(arriving.pop());
        if (missing > 0) makeUp(holding, cutOff(arriving, missing));
        holding.batches = tidied([...holding.batches, ...arriving]);
        if (batches.length > 0) outcome.batches = batches;
    }
    if (given !== undefined) setUnitCost(holding, value, qty);
    shift(holding, outcome, qty, value - difference);
};

/** A typed cost price revalues the stock held, and costs what was sold beyond it with no cost. */
export const revalue = (holding, outcome, { value, per }) => {
    setUnitCost(holding, value, per);
    if (holding.level > 0)
        shift(holding, outcome, 0, costOf(holding, holding.level) - holding.value);
    if (!holding.uncosted || value === 0) return;
    const cost = costOf(holding, holding.uncosted.qty);
    holding.value -= cost;
    outcome.cost += cost;
    outcome.uncosted -= holding.uncosted.revenue;
    holding.uncosted = null;
};
