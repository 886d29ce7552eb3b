import * as v from "valibot";
import { posting } from "../contacts/entries.js";
import * as f from "../fields.js";
import { partId } from "../ids.js";
import { dayTotals } from "../money/totals.js";
import { derivedEdit } from "../records/edits.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { tendered } from "../selling/pricing.js";
import { received } from "../stock/movements.js";
import { billLine, billTax, checkBill, claimedTax, lineValues, qtyWithFree } from "./bill.js";

export const receivedEdit = (order, lines, sign, at) => {
    const received = new Map(Object.entries(order.received));
    for (const { productId, qty } of lines) {
        received.set(productId, Math.max(0, (received.get(productId) ?? 0) + sign * qty));
    }
    return derivedEdit("order", order.id, { received: Object.fromEntries(received) }, at);
};

const orderEdits = async (world, { orderId, lines }, sign, at) => {
    const order = orderId && (await world.row("order", orderId));
    return order ? [receivedEdit(order, lines, sign, at)] : [];
};

/** Money paid on the spot is a payment of its own, which outlives a reversal of the delivery. */
const spotPayments = (world, doc) =>
    Object.keys(doc.tenders)
        .filter(method => doc.tenders[method] > 0)
        .map(method => {
            const { contactId, contactName, locationId, number, party } = doc;
            const amount = doc.tenders[method];
            return p.newDocument(world, partId(doc.id, method), "payment", {
                ...p.stampFrom(doc),
                ...{ number, locationId, contactId, contactName, party, amount, method },
                direction: "out",
                reference: doc.reference ?? doc.invoiceNumber,
                settles: contactId ? [{ id: doc.id, contactId, amount }] : [],
            });
        });

const delivery = {
    schema: p.stockPayload({
        ...p.slipFields,
        number: p.number,
        contactId: f.maybe(f.id),
        contactName: v.optional(f.name),
        due: v.optional(f.date),
        invoiceNumber: p.note,
        orderId: f.maybe(f.id),
        lines: f.lines({
            ...billLine,
            qty: f.qty,
            free: v.optional(f.qty),
            expiry: f.maybe(f.date),
            untracked: f.flag,
        }),
        discount: v.optional(f.amount),
        charges: v.optional(f.amount),
        ...billTax,
        photoId: v.optional(f.id),
        tenders: f.tenders,
        /** The reference of what was paid on the spot, such as a cheque's number. */
        reference: v.optional(f.shortText),
    }),
    needs: "manageStock",
    movesMoney: payload => tendered(payload.tenders) > 0,
    async run(world, id, payload) {
        const paid = tendered(payload.tenders);
        await p.permitAt(world, payload.locationId, { money: paid > 0 });
        await p.checkParty(world, payload.contactId, "supplier");
        const order = payload.orderId && (await world.row("order", payload.orderId));
        // Money that was paid does not wait for its order, which counts the goods when it arrives.
        if (payload.orderId && !(paid > 0 && world.isServer)) p.present(world, order);
        if (order) p.permitReach(world, order.locationId);
        const total = checkBill(payload);
        insist(paid <= total, "overpaidDelivery", {}, "paid");
        const party = payload.contactId && "supplier";
        const doc = p.newDocument(world, id, "delivery", { ...payload, party, total });
        return {
            documents: [doc, ...spotPayments(world, doc)],
            edits: await orderEdits(world, doc, 1, doc.at),
        };
    },
};

export default {
    kind: "delivery",
    group: "stock",
    sheet: "purchases",
    operations: { delivery },
    movements: doc =>
        lineValues(doc).flatMap((value, index) => {
            const line = doc.lines[index];
            return received(doc, line, { index, qty: qtyWithFree(line), value });
        }),
    totals: doc => dayTotals(doc, { taxPaid: claimedTax(doc) }),
    entries: doc => posting(doc, doc.total),
    links: doc => (doc.orderId ? [doc.orderId] : []),
    reversal: {
        needs: "manageStock",
        check: async (world, { id }) =>
            insist(await p.noneInForce(world, id, "supplierReturn"), "deliveryHasReturn"),
        edits: (world, doc, { at }) => orderEdits(world, doc, -1, at),
    },
};
