import { minus } from "../arithmetic.js";
import { posting } from "../contacts/entries.js";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { eachLine, sentBack } from "../stock/movements.js";
import { goods, totalOf } from "./delivery.js";
import { leftToSendBack } from "./purchasing.js";

const checkLeft = async (world, { deliveryId, lines }) => {
    const came = p.present(world, await world.document(deliveryId));
    insist(came.kind === "delivery", "notReversible");
    insist(!(await p.isReversed(world, deliveryId)), "alreadyReversed");
    const left = leftToSendBack(came, await p.inForce(world, deliveryId, "supplierReturn"));
    const room = new Map(left.map(line => [line.productId, line.qty]));
    lines.forEach(({ productId, name, qty }, index) => {
        room.set(productId, (room.get(productId) ?? 0) - qty);
        insist(room.get(productId) >= 0, "sendBackTooMuch", { name }, `lines.${index}.qty`);
    });
};

const supplierReturn = {
    schema: p.stockPayload({
        number: p.number,
        contactId: f.id,
        contactName: f.name,
        deliveryId: f.maybe(f.id),
        lines: f.lines({ ...goods, batches: f.batches }),
        reason: p.note,
    }),
    needs: "manageStock",
    async run(world, id, payload) {
        await p.permitAt(world, payload.locationId);
        await p.checkParty(world, payload.contactId, "supplier");
        for (const line of payload.lines) p.checkBatches(line.batches, line.qty);
        if (payload.deliveryId) await checkLeft(world, payload);
        const fields = { ...payload, party: "supplier", total: totalOf(payload.lines) };
        return { documents: [p.newDocument(world, id, "supplierReturn", fields)] };
    },
};

export default {
    kind: "supplierReturn",
    group: "stock",
    sheet: "purchases",
    operations: { supplierReturn },
    movements: eachLine((doc, line, index) =>
        sentBack(doc, line, { index, value: lineCost(line) }),
    ),
    entries: doc => posting(doc, minus(doc.total), doc.deliveryId && { bills: [doc.deliveryId] }),
    links: doc => (doc.deliveryId ? [doc.deliveryId] : []),
    reversal: { needs: "manageStock" },
};
