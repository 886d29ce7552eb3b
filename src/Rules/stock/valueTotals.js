import { dayTotals } from "../money/totals.js";

// Every change in the stock's value goes into exactly one measure of the day totals, so that a
// period's opening value and its measures always add up to its closing value.

const ARRIVING = ["receive", "transfer_in", "convert_in"];
const CORRECTING = ["adjust", "count"];
const REVALUING = ["price", "untrack"];

/** The measures for the part of a change in value that is not cost of goods sold. */
const measuresOf = (type, { qty, value, cost, neverEntered = 0 }) => {
    const change = value + cost;
    if (ARRIVING.includes(type)) return { stockIn: change };
    if (REVALUING.includes(type)) return { revalued: change };
    if (type === "reversal") return { neverEntered: change };
    if (!CORRECTING.includes(type)) return { otherStockOut: -change };
    return qty > 0 ? { neverEntered, stockGains: change - neverEntered } : { stockLosses: -change };
};

/** What a folded movement adds to the day totals. */
export const valueTotals = (movement, outcome) => {
    const { value, cost, uncosted } = outcome;
    const totals = dayTotals(movement, { cost, uncosted: Math.max(0, uncosted) });
    if (value + cost === 0) return totals;
    return [...totals, ...dayTotals(movement, measuresOf(movement.type, outcome))];
};

/** The lines of the Stock value report, each signed, from a period's day totals. */
export const valueChanges = totals => {
    const { stockIn = 0, cost = 0, otherStockOut = 0, stockLosses = 0 } = totals;
    const { stockGains: gains = 0, neverEntered = 0, revalued = 0 } = totals;
    const [goodsOut, losses] = [0 - cost - otherStockOut, 0 - stockLosses];
    return { goodsIn: stockIn, goodsOut, losses, gains, neverEntered, revalued };
};
