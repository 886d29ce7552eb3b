import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { checkGoods, goods } from "./goods.js";
import { move } from "./movements.js";

const transfer = {
    // It records its value, since the receiving location cannot work that out.
    schema: p.stockPayload({ ...goods, qty: f.positiveQty, toLocationId: f.id, value: f.amount }),
    needs: "manageStock",
    async run(world, id, payload) {
        await checkGoods(world, payload);
        const { locationId, toLocationId } = payload;
        insist(toLocationId !== locationId, "sameLocation", {}, "toLocationId");
        p.present(world, await world.row("location", toLocationId));
        await p.checkWritable(world, toLocationId);
        return { documents: [p.newDocument(world, id, "transfer", payload)] };
    },
};

export default {
    kind: "transfer",
    group: "stock",
    sheet: "stock-changes",
    operations: { transfer },
    movements: doc => [
        move(doc, 0, "transfer_out", doc, -doc.qty, { value: doc.value }),
        move(doc, 0, "transfer_in", doc, doc.qty, {
            value: doc.value,
            locationId: doc.toLocationId,
        }),
    ],
    locations: doc => [doc.locationId, doc.toLocationId],
};
