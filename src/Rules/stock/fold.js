import { inTimeOrder, lineOf, placeOf } from "./movements.js";
import { followPrice, step } from "./steps.js";

// Levels, batches, values and costs are never recorded. They follow from each product's movements in
// time order, by this one fold, so they do not depend on who synced first.

/** The types of movement that change how an earlier one is folded. */
export const REACHES_BACK = ["void", "reversal", "restate"];

/** What a step may ask about other movements. `referring` are those with an origin, in time order. */
const openPast = referring => {
    const lines = new Map(referring.map(({ origin }) => [origin, null]));
    const undone = new Set();
    const restated = new Map();
    for (const { type, origin, value } of referring) {
        if (type === "restate") restated.set(origin, value);
        else if (REACHES_BACK.includes(type)) undone.add(origin);
    }
    const lastCounts = new Map();
    const originOf = ({ origin }) => lines.get(origin);

    return {
        /** `{ movement, outcome, back }`, where `back` is how much of it has been returned so far. */
        originOf,
        isUndone: movement => undone.size > 0 && undone.has(lineOf(movement)),
        statedValue: movement => restated.get(lineOf(movement)) ?? movement.value ?? 0,

        isCountedSinceOrigin(movement) {
            const [count, origin] = [lastCounts.get(placeOf(movement)), originOf(movement)];
            return Boolean(count && origin) && inTimeOrder(count, origin.movement) > 0;
        },

        remember(movement, outcome) {
            if (lines.size === 0 || movement.type === "price") return;
            if (movement.type === "count") lastCounts.set(placeOf(movement), movement);
            const sale = movement.back && !outcome.undone && originOf(movement);
            if (sale) sale.back += movement.back;
            const line = lineOf(movement);
            if (lines.has(line)) lines.set(line, { movement, outcome, back: 0 });
        },
    };
};

const apply = (holding, movement, past) => {
    const { level, value } = holding;
    const { sold = 0, revenue = 0, price } = movement;
    const outcome = { qty: 0, value: 0, sold, revenue, cost: 0, uncosted: 0 };
    if (price) followPrice(holding, price);
    step(holding, outcome, movement, past);
    outcome.qty = holding.level - level;
    outcome.value = holding.value - value;
    past.remember(movement, outcome);
    return outcome;
};

/**
 * Folds movements over places. A place is `{ locationId, holding, prices }`, where `prices` are its
 * product's movements of no location that the holding has yet to meet, in time order. `referring`
 * holds every movement to come that has an origin.
 *
 * `report(place, movement, outcome)` is told what each did: the change in `qty` and `value`; what
 * counts as `sold`, `revenue` and `cost` of goods sold; the revenue that is `uncosted` (less, when
 * earlier sales get their cost); and the `batches` that came or went.
 */
export const openFold = (referring, report = () => {}) => {
    const past = openPast([...referring].sort(inTimeOrder));
    const pricesMet = new Map();

    const meetPrices = (place, until) => {
        const { prices, holding, locationId } = place;
        if (prices.length === 0) return;
        let n = pricesMet.get(place) ?? 0;
        for (; n < prices.length && (!until || inTimeOrder(prices[n], until) < 0); n++) {
            const movement = { ...prices[n], locationId };
            const outcome = apply(holding, movement, past);
            if (outcome.qty || outcome.value || outcome.uncosted) report(place, movement, outcome);
        }
        pricesMet.set(place, n);
    };

    return {
        /** Tells a fold that starts midway about an earlier movement that later ones refer to. */
        remember: past.remember,

        /** Movements come in time order, across all the places that conversions connect. */
        add(place, movement) {
            meetPrices(place, movement);
            report(place, movement, apply(place.holding, movement, past));
        },

        /** Brings a place's holding up to the present, once it has had all its movements. */
        end: place => meetPrices(place),
    };
};
