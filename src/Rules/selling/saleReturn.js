import * as v from "valibot";
import { sum } from "../arithmetic.js";
import { can, reaches } from "../business/roles.js";
import { posting } from "../contacts/entries.js";
import * as f from "../fields.js";
import { dayTotals } from "../money/totals.js";
import { only } from "../records/only.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { eachLine, returned } from "../stock/movements.js";
import { asPaid, priceReturn, returnIsNear } from "./returns.js";
import { taxingFrom, taxTotals } from "./tax.js";

const BUYER = ["party", "contactId", "contactName", "contactAddress", "contactTaxNumber"];

const saleReturn = {
    schema: p.stockPayload({
        number: p.number,
        saleId: f.id,
        lines: f.lines({
            line: f.counter,
            qty: f.positiveQty,
            /** What the goods had cost, if they come back at another location than they left. */
            value: v.optional(f.signedAmount),
        }),
        restock: v.boolean(),
        method: v.union([f.method, v.literal("account")]),
        reference: v.optional(f.name),
        total: f.amount,
        tax: f.amount,
        refund: f.amount,
        reason: p.note,
    }),
    needs: "refund",
    movesMoney: () => true,
    async run(world, id, payload) {
        await p.permitAt(world, payload.locationId, { money: true });
        const sold = p.present(world, await world.document(payload.saleId));
        insist(sold.kind === "sale", "notReversible");
        p.permitReach(world, sold.locationId);
        insist(!(await p.isReversed(world, sold.id)), "saleVoided");
        await p.checkNotWrittenOff(world, sold.id);

        const earlier = await p.inForce(world, sold.id, "return");
        const priced = priceReturn(sold, earlier, payload.lines);
        const { total, refund, method } = payload;
        const near = returnIsNear(sold, earlier, priced, payload);
        insist(near && refund <= (method === "account" ? 0 : total), "amountsDisagree");
        insist(sold.contactId || refund === total, "accountNeedsCustomer", {}, "method");

        const fields = {
            ...{ ...payload, ...asPaid(sold, priced, payload) },
            ...{ ...only(sold, BUYER), ...taxingFrom(sold) },
            ...{ saleNumber: sold.number, saleDate: sold.date, saleLocationId: sold.locationId },
        };
        return { documents: [p.newDocument(world, id, "return", fields)] };
    },
};

export default {
    kind: "return",
    group: "selling",
    sheet: "returns",
    operations: { saleReturn },
    movements: eachLine((doc, line, index) =>
        returned(doc, line, { index, revenue: line.revenue }),
    ),
    entries: doc => posting(doc, doc.refund - doc.total, { bills: [doc.saleId] }),
    totals: doc =>
        dayTotals(doc, {
            returns: doc.total,
            sales: -doc.total,
            amountOnly: -sum(doc.lines, line => (line.productId ? 0 : line.revenue)),
            rounding: -doc.rounding,
            ...taxTotals(doc, -1),
            credit: doc.refund - doc.total,
            takings: { [doc.method]: -doc.refund },
        }),
    links: doc => [doc.saleId],
    // Whoever could pay a sale back must learn that another branch has done so.
    concerns: (member, doc) => can(member, "refund") && reaches(member, doc.saleLocationId),
};
