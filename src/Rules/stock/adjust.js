import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { costed, goods } from "./goods.js";
import { correct } from "./movements.js";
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
        const [fields] = await costed(world, payload, [payload]);
        return { documents: [p.newDocument(world, id, "adjust", fields)] };
    },
};

export default {
    kind: "adjust",
    group: "stock",
    sheet: "movements",
    operations: { adjust },
    movements: doc => correct(doc, doc, doc.qty),
};
