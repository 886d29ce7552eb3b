import { amountOf } from "../arithmetic.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";

export const goods = { productId: f.id, name: f.name, batches: f.batches };

/** Checks lines that move stock at one location, and gives each its product's cost. */
export const costed = async (world, { locationId, at }, lines, qtyOf = line => line.qty) => {
    await p.permitAt(world, locationId);
    const ids = lines.map(line => line.productId);
    const costs = await world.costsAt(ids, at);
    return lines.map((line, n) => {
        const unitCost = costs[n] ?? 0;
        p.checkBatches(line.batches, qtyOf(line));
        insist(amountOf(Math.abs(qtyOf(line)), unitCost) <= LIMITS.amount, "tooLarge", {}, "qty");
        return { ...line, unitCost };
    });
};
