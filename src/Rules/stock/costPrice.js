import { ONE } from "../arithmetic.js";
import { partId } from "../ids.js";
import * as p from "../records/parts.js";
import { move, priced } from "./movements.js";

// Cost prices that were typed, kept with their moment. Each line is `{ productId, name }` and one of:
//   cost           sets the unit cost at `locationIds` (everywhere, without them) from that moment
//   cost, first    a new product's cost, which also holds for sales that are given an earlier date
//   stopsTracking  the product keeps no stock from then on, so its level and value go
//   startsTracking the product keeps stock again

const linesFor = ({ productId, name, isNew, cost, tracksStock }) => {
    if (isNew) return cost > 0 ? [{ productId, name, cost, first: true }] : [];
    return [
        ...(tracksStock === false ? [{ productId, name, stopsTracking: true }] : []),
        ...(tracksStock ? [{ productId, name, startsTracking: true }] : []),
        ...(Number.isInteger(cost) ? [{ productId, name, cost }] : []),
    ];
};

/**
 * The document, if any, that goes with saving products in the action `id`. Each of `saved` is
 * `{ productId, name, isNew, cost, tracksStock }`, with the last two only if they were set.
 */
export const costPriceDocuments = (world, id, stamp, saved) => {
    const lines = saved.flatMap(linesFor);
    if (lines.length === 0) return [];
    const { role, locationIds } = world.member;
    const fields = { ...p.stampFrom(stamp), lines, ...(role !== "owner" && { locationIds }) };
    return [p.newDocument(world, partId(id, "cost"), "costPrice", fields)];
};

const movementOf = (doc, line, n) => {
    if (line.stopsTracking) return move(doc, n, "untrack", line, 0, { locationId: null });
    if (line.startsTracking) return move(doc, n, "track", line, 0, { locationId: null });
    const from = line.first ? { at: 0 } : { typed: true, locationIds: doc.locationIds };
    return priced(doc, n, line, { value: line.cost, per: ONE, ...from });
};

export default {
    kind: "costPrice",
    group: "stock",
    sheet: "cost-prices",
    movements: doc => doc.lines.map((line, n) => movementOf(doc, line, n)),
};
