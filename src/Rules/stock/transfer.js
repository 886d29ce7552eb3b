import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { costed, goods } from "./goods.js";
import { move } from "./movements.js";

const transfer = {
    schema: p.stockPayload({ ...goods, qty: f.positiveQty, toLocationId: f.id }),
    needs: "manageStock",
    async run(world, id, payload) {
        const [fields] = await costed(world, payload, [payload]);
        const { locationId, toLocationId } = payload;
        insist(toLocationId !== locationId, "sameLocation", {}, "toLocationId");
        p.present(world, await world.row("location", toLocationId));
        await p.checkWritable(world, toLocationId);
        return { documents: [p.newDocument(world, id, "transfer", fields)] };
    },
};

export default {
    kind: "transfer",
    group: "stock",
    sheet: "movements",
    operations: { transfer },
    movements: doc => [
        ...move(doc, "transfer_out", doc, -doc.qty),
        ...move(doc, "transfer_in", doc, doc.qty, { locationId: doc.toLocationId }),
    ],
    locations: doc => [doc.locationId, doc.toLocationId],
};
