import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { lineOf, move } from "./movements.js";

// A transfer, or a return at another branch, records its value for the receiving location. When a
// late or reversed record changes that value, a restatement gives the new one. The latest stands.

const restate = {
    schema: p.datedPayload({ targetId: f.id, line: f.counter, value: f.amount }),
    needs: "manageStock",
    async run(world, id, payload, { movementsOf }) {
        const target = await world.document(payload.targetId);
        // The sending side of a return may hold only its effects.
        if (!target) p.present(world, target);
        const [from, to] = movementsOf(target).filter(({ n }) => n === payload.line);
        insist(["transfer_out", "return_away"].includes(from?.type), "invalid", { path: "line" });
        p.permitReach(world, from.locationId);
        const fields = {
            ...payload,
            at: Math.max(payload.at, from.at + 1),
            productId: from.productId,
            name: (await world.row("product", from.productId))?.name,
            locationId: from.locationId,
            toLocationId: to?.locationId,
        };
        return { documents: [p.newDocument(world, id, "restatement", fields)] };
    },
};

const locations = doc => [doc.locationId, doc.toLocationId].filter(Boolean);

export default {
    kind: "restatement",
    group: "stock",
    sheet: "restatements",
    operations: { restate },
    locations,
    links: doc => [doc.targetId],
    movements(doc) {
        const origin = lineOf({ documentId: doc.targetId, n: doc.line });
        return locations(doc).map(locationId =>
            move(doc, 0, "restate", doc, 0, { locationId, origin, value: doc.value }),
        );
    },
};
