import * as f from "../fields.js";
import { partId } from "../ids.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { move } from "./movements.js";

const count = {
    schema: p.stockPayload({
        lines: f.lines({
            productId: f.id,
            name: f.name,
            /** When the figure was typed. It fixes the level at that moment. */
            at: f.moment,
            counted: f.qty,
            /** The level as the counting device knew it, which only Activity and the export show. */
            expected: f.signedQty,
            /** The date of any stock that is found. */
            expiry: f.maybe(f.date),
        }),
    }),
    heard: payload => ({
        ...payload,
        lines: payload.lines.map(line => ({ ...line, at: Math.min(line.at, payload.at) })),
    }),
    needs: "manageStock",
    async run(world, id, payload) {
        const { locationId, lines } = payload;
        await p.permitAt(world, locationId);
        insist(new Set(lines.map(l => l.productId)).size === lines.length, "repeatedLine");
        insist(
            lines.every(line => line.at <= payload.at),
            "futureDate",
        );
        return { documents: [p.newDocument(world, id, "count", { ...payload, reason: "count" })] };
    },
};

/**
 * The documents that give products their opening stock, `{ productId, name, locationId, qty, expiry }`,
 * as parts of the action `id`. They are first counts, so they are outside profit and never add up twice.
 */
export const openingStockDocuments = async (world, id, stamp, stock) => {
    const held = stock.filter(({ qty }) => qty > 0);
    const documents = [];
    for (const locationId of new Set(held.map(line => line.locationId))) {
        p.permit(world, "manageStock");
        await p.permitAt(world, locationId);
        const lines = held
            .filter(line => line.locationId === locationId)
            .map(({ productId, name, qty, expiry = null }) => {
                return { productId, name, at: stamp.at, counted: qty, expected: 0, expiry };
            });
        const fields = { ...p.stampFrom(stamp), locationId, reason: "opening", lines };
        const ownId = partId(id, `stock${documents.length}`);
        documents.push(p.newDocument(world, ownId, "count", fields));
    }
    return documents;
};

export default {
    kind: "count",
    group: "stock",
    sheet: "counts",
    operations: { count },
    movements: doc =>
        doc.lines.map(({ productId, at, counted, expiry }, n) =>
            move(doc, n, "count", { productId }, 0, {
                at,
                counted,
                expiry,
                ...(doc.reason === "opening" && { opening: true }),
            }),
        ),
};
