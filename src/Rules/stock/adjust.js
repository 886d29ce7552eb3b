import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { checkGoods, goods } from "./goods.js";
import { move } from "./movements.js";
import { ADJUST_REASONS } from "./stock.js";

const adjust = {
    schema: p.stockPayload({
        ...goods,
        qty: v.pipe(f.signedQty, v.notValue(0, "notZero")),
        reason: v.picklist(ADJUST_REASONS, "required"),
        note: p.note,
    }),
    needs: "manageStock",
    async run(world, id, payload) {
        await checkGoods(world, payload);
        return { documents: [p.newDocument(world, id, "adjust", payload)] };
    },
};

export default {
    kind: "adjust",
    group: "stock",
    sheet: "stock-changes",
    operations: { adjust },
    movements: doc => [move(doc, 0, "adjust", doc, doc.qty)],
};
