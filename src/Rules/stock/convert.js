import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { checkGoods, goods } from "./goods.js";
import { lineOf, move } from "./movements.js";

const convert = {
    schema: p.stockPayload({
        ...goods,
        qty: f.positiveQty,
        targetId: f.id,
        targetName: f.name,
        targetQty: f.positiveQty,
        /** The date of what is made from undated stock. */
        expiry: v.optional(f.date),
    }),
    needs: "manageStock",
    async run(world, id, payload) {
        await checkGoods(world, payload);
        insist(payload.targetId !== payload.productId, "sameProduct", {}, "targetId");
        return { documents: [p.newDocument(world, id, "convert", payload)] };
    },
};

export default {
    kind: "convert",
    group: "stock",
    sheet: "stock-changes",
    operations: { convert },
    movements(doc) {
        const { qty, targetId, targetQty, expiry } = doc;
        const used = move(doc, 0, "convert_out", doc, -qty, { targetId });
        const from = { origin: lineOf(used), expiry };
        return [used, move(doc, 1, "convert_in", { productId: targetId }, targetQty, from)];
    },
};
