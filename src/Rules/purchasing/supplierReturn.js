import { minus } from "../arithmetic.js";
import { posting } from "../contacts/entries.js";
import * as f from "../fields.js";
import { dayTotals } from "../money/totals.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { sentBack } from "../stock/movements.js";
import { billLine, billTax, checkBill, claimedTax, lineValues } from "./bill.js";
import { leftToSendBack, linesBeyond } from "./sendingBack.js";

const checkLeft = async (world, { deliveryId, lines, moreThanCame }) => {
    const came = p.present(world, await world.document(deliveryId));
    insist(came.kind === "delivery", "notReversible");
    insist(!(await p.isReversed(world, deliveryId)), "alreadyReversed");
    if (moreThanCame) return;
    const left = leftToSendBack(came, await p.inForce(world, deliveryId, "supplierReturn"));
    const [line] = linesBeyond(lines, left);
    insist(!line, "sendBackTooMuch", { name: line?.name }, `lines.${lines.indexOf(line)}.qty`);
};

const supplierReturn = {
    schema: p.stockPayload({
        number: p.number,
        contactId: f.id,
        contactName: f.name,
        deliveryId: f.maybe(f.id),
        lines: f.lines({ ...billLine, batches: f.batches, untracked: f.flag }),
        ...billTax,
        /** Whoever sent it back knew that it is more than came. */
        moreThanCame: f.flag,
        reason: p.note,
    }),
    needs: "manageStock",
    async run(world, id, payload) {
        await p.permitAt(world, payload.locationId);
        await p.checkParty(world, payload.contactId, "supplier");
        for (const line of payload.lines) p.checkBatches(line.batches, line.qty);
        if (payload.deliveryId) await checkLeft(world, payload);
        const fields = { ...payload, party: "supplier", total: checkBill(payload) };
        return { documents: [p.newDocument(world, id, "supplierReturn", fields)] };
    },
};

export default {
    kind: "supplierReturn",
    group: "stock",
    sheet: "purchases",
    operations: { supplierReturn },
    movements: doc =>
        lineValues(doc).flatMap((value, index) =>
            sentBack(doc, doc.lines[index], { index, value }),
        ),
    totals: doc => dayTotals(doc, { taxPaid: minus(claimedTax(doc)) }),
    entries: doc => posting(doc, minus(doc.total), doc.deliveryId && { bills: [doc.deliveryId] }),
    links: doc => (doc.deliveryId ? [doc.deliveryId] : []),
    reversal: { needs: "manageStock" },
};
