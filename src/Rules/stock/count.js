import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { costed, goods } from "./goods.js";
import { correct, eachLine } from "./movements.js";

const count = {
    schema: p.stockPayload({
        lines: f.lines({
            ...goods,
            at: f.moment,
            counted: f.qty,
            expected: f.signedQty,
            expiry: f.maybe(f.date),
        }),
    }),
    heard: payload => ({
        ...payload,
        lines: payload.lines.map(line => ({ ...line, at: Math.min(line.at, payload.at) })),
    }),
    needs: "manageStock",
    async run(world, id, payload) {
        const lines = await costed(world, payload, payload.lines, l => l.counted - l.expected);
        insist(new Set(lines.map(l => l.productId)).size === lines.length, "repeatedLine");
        insist(
            lines.every(line => line.at <= payload.at),
            "futureDate",
        );
        return {
            documents: [p.newDocument(world, id, "count", { ...payload, reason: "count", lines })],
        };
    },
};

export default {
    kind: "count",
    group: "stock",
    sheet: "counts",
    operations: { count },
    movements: eachLine((doc, line) =>
        line.counted === line.expected ? [] : correct(doc, line, line.counted - line.expected),
    ),
    counts: doc =>
        doc.lines.map(({ productId, at, counted, expiry, unitCost }) => ({
            productId,
            locationId: doc.locationId,
            at,
            counted,
            expiry,
            unitCost,
        })),
};
