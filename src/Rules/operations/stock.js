import * as v from "valibot";
import { amountOf, ONE, scale } from "../arithmetic.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { insist } from "../Refusal.js";
import { ADJUST_REASONS } from "../stock.js";
import * as p from "./parts.js";
import { receiveLines } from "./purchasing.js";

const goods = { productId: f.id, name: f.name, batches: f.batches };

/** Checks lines that move stock at one location, and gives each its product's cost. */
const costed = async (world, { locationId, at }, lines, qtyOf = line => line.qty) => {
    p.permit(world, "manageStock");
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

export const adjust = {
    schema: p.stockPayload({
        ...goods,
        qty: v.pipe(f.signedQty, v.notValue(0, "notZero")),
        reason: v.picklist(ADJUST_REASONS, "required"),
        note: p.note,
    }),
    async run(world, id, payload) {
        const [fields] = await costed(world, payload, [payload]);
        return { documents: [p.record(world, id, "adjust", fields)] };
    },
};

export const transfer = {
    schema: p.stockPayload({ ...goods, qty: f.positiveQty, toLocationId: f.id }),
    async run(world, id, payload) {
        const [fields] = await costed(world, payload, [payload]);
        const { locationId, toLocationId } = payload;
        insist(toLocationId !== locationId, "sameLocation", {}, "toLocationId");
        p.present(world, await world.row("location", toLocationId));
        await p.checkWritable(world, toLocationId);
        return { documents: [p.record(world, id, "transfer", fields)] };
    },
};

export const convert = {
    schema: p.stockPayload({
        ...goods,
        qty: f.positiveQty,
        targetId: f.id,
        targetName: f.name,
        targetQty: f.positiveQty,
    }),
    async run(world, id, payload) {
        const [source] = await costed(world, payload, [payload]);
        const { targetId, targetQty, at } = payload;
        insist(targetId !== source.productId, "sameProduct", {}, "targetId");
        const targetCost = scale(amountOf(source.qty, source.unitCost), ONE, targetQty);
        insist(targetCost <= LIMITS.amount, "tooLarge", {}, "targetQty");
        const made = { productId: targetId, qty: targetQty, unitCost: targetCost };
        const { edits } = await receiveLines(world, [made], at);
        return { documents: [p.record(world, id, "convert", { ...source, targetCost })], edits };
    },
};

export const count = {
    schema: p.stockPayload({
        lines: f.lines({
            ...goods,
            at: f.moment,
            counted: f.qty,
            expected: f.signedQty,
            expiry: f.maybe(f.date),
        }),
    }),
    async run(world, id, payload) {
        const lines = await costed(world, payload, payload.lines, l => l.counted - l.expected);
        insist(new Set(lines.map(l => l.productId)).size === lines.length, "repeatedLine");
        insist(
            lines.every(line => line.at <= payload.at),
            "futureDate",
        );
        return {
            documents: [p.record(world, id, "count", { ...payload, reason: "count", lines })],
        };
    },
};
