import { amountOf, ONE, scale } from "../arithmetic.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { receiveLines } from "../purchasing/delivery.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { costed, goods } from "./goods.js";
import { move } from "./movements.js";

const convert = {
    schema: p.stockPayload({
        ...goods,
        qty: f.positiveQty,
        targetId: f.id,
        targetName: f.name,
        targetQty: f.positiveQty,
    }),
    needs: "manageStock",
    async run(world, id, payload) {
        const [source] = await costed(world, payload, [payload]);
        const { targetId, targetQty, at } = payload;
        insist(targetId !== source.productId, "sameProduct", {}, "targetId");
        const targetCost = scale(amountOf(source.qty, source.unitCost), ONE, targetQty);
        insist(targetCost <= LIMITS.amount, "tooLarge", {}, "targetQty");
        const made = { productId: targetId, qty: targetQty, unitCost: targetCost };
        const { edits } = await receiveLines(world, [made], at);
        return {
            documents: [p.newDocument(world, id, "convert", { ...source, targetCost })],
            edits,
        };
    },
};

/** What a conversion makes keeps the expiry dates of what it used, in proportion. */
const convertedBatches = ({ batches, qty, targetQty }) => {
    let used = 0;
    return batches
        ?.map(batch => {
            const before = scale(used, targetQty, qty);
            used += batch.qty;
            return { expiry: batch.expiry, qty: scale(used, targetQty, qty) - before };
        })
        .filter(batch => batch.qty > 0);
};

export default {
    kind: "convert",
    group: "stock",
    sheet: "movements",
    operations: { convert },
    movements: doc => {
        const batches = convertedBatches(doc);
        const made = { productId: doc.targetId, unitCost: doc.targetCost, batches };
        return [
            ...move(doc, "convert_out", doc, -doc.qty),
            ...move(doc, "convert_in", made, doc.targetQty),
        ];
    },
};
