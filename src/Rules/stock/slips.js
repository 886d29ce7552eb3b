import { DAY_MS } from "../dates.js";
import { inTimeOrder, placeOf } from "./movements.js";

// A slip is a sale or a delivery that was given an earlier date. It counts before that day's last stock
// count. A device that knew of no count put it in the day's last second, and its movements have that
// moment as `slipAt`. Should a count turn up, they are folded in the second before it instead.

const SECOND_MS = 1000;

/** The day on which clocks go back is this long. */
const LONGEST_DAY_MS = (DAY_MS * 25) / 24;

/** A correction's void takes the slip's own moment, and moves with it. Any other void comes later. */
export const isSlip = ({ at, slipAt }) => at <= slipAt;

export const isStockCount = ({ type, opening }) => type === "count" && !opening;

/** Names a movement's place and date. */
export const placeDayOf = movement => `${placeOf(movement)} ${movement.date}`;

/** A slip's movement at the moment when it counts, given that of the last count of its place and date. */
export const placedSlip = (movement, countAt) => {
    const { slipAt } = movement;
    const isCounted = countAt <= slipAt && slipAt - countAt < LONGEST_DAY_MS;
    return { ...movement, at: isCounted ? countAt - SECOND_MS + (slipAt % SECOND_MS) : slipAt };
};

/** The earliest moment from which a movement can change the fold of its place. */
export const foldsFrom = movement =>
    movement.slipAt || isStockCount(movement)
        ? (movement.slipAt ?? movement.at) - LONGEST_DAY_MS - SECOND_MS
        : movement.at;

/** Sorts movements for the fold, with each slip in its place. */
export const inFoldOrder = movements => {
    if (!movements.some(isSlip)) return movements.sort(inTimeOrder);
    const counts = movements.filter(isStockCount).sort(inTimeOrder);
    const lastCounts = new Map(counts.map(count => [placeDayOf(count), count.at]));
    return movements
        .map(one => (isSlip(one) ? placedSlip(one, lastCounts.get(placeDayOf(one))) : one))
        .sort(inTimeOrder);
};
