import * as v from "valibot";
import { sum } from "../arithmetic.js";
import { posting } from "../contacts/entries.js";
import * as f from "../fields.js";
import { partId } from "../ids.js";
import { LIMITS } from "../limits.js";
import { derivedEdit } from "../records/edits.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { lineCost, tendered } from "../selling/pricing.js";
import { eachLine, received } from "../stock/movements.js";
import { costAfterReceiving, costAfterUndoing } from "../stock/stock.js";

export const goods = { productId: f.id, name: f.name, qty: f.positiveQty, unitCost: f.amount };

export const totalOf = lines => {
    const total = sum(lines, lineCost);
    insist(total <= LIMITS.amount, "tooLarge");
    return total;
};

const valuationsOf = (world, lines) => world.valuations(lines.map(line => line.productId));

const costEdits = (valuations, at) =>
    [...valuations].map(([id, { cost }]) => derivedEdit("product", id, { cost }, at));

/** Averages each line into its product's cost. The line remembers enough to be undone. */
export const receiveLines = async (world, lines, at) => {
    const valuations = await valuationsOf(world, lines);
    const received = lines.map(line => {
        const before = valuations.get(line.productId);
        const cost = costAfterReceiving(before, line.qty, line.unitCost);
        const stock = before.stock + line.qty;
        valuations.set(line.productId, { cost, stock });
        return { ...line, costBefore: before.cost, costAfter: cost, stockAfter: stock };
    });
    return { lines: received, edits: costEdits(valuations, at) };
};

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

const undoDeliveryEdits = async (world, doc, { at }) => {
    const valuations = await valuationsOf(world, doc.lines);
    for (const line of [...doc.lines].reverse()) {
        const now = valuations.get(line.productId);
        const cost = costAfterUndoing(now, line);
        valuations.set(line.productId, { cost, stock: now.stock - line.qty });
    }
    return [...costEdits(valuations, at), ...(await orderEdits(world, doc, -1, at))];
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
                reference: doc.invoiceNumber,
                settles: contactId ? [{ id: doc.id, contactId, amount }] : [],
            });
        });

const delivery = {
    schema: p.stockPayload({
        number: p.number,
        contactId: f.maybe(f.id),
        contactName: v.optional(f.name),
        due: v.optional(f.date),
        invoiceNumber: p.note,
        orderId: f.maybe(f.id),
        lines: f.lines({ ...goods, expiry: f.maybe(f.date) }),
        tenders: f.tenders,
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
        const total = totalOf(payload.lines);
        insist(paid <= total, "overpaidDelivery", {}, "paid");
        const { lines, edits } = await receiveLines(world, payload.lines, payload.at);
        const party = payload.contactId && "supplier";
        const doc = p.newDocument(world, id, "delivery", { ...payload, party, lines, total });
        return {
            documents: [doc, ...spotPayments(world, doc)],
            edits: [...edits, ...(await orderEdits(world, doc, 1, doc.at))],
        };
    },
};

export default {
    kind: "delivery",
    group: "stock",
    sheet: "purchases",
    operations: { delivery },
    movements: eachLine((doc, line, index) =>
        received(doc, line, { index, qty: line.qty, value: lineCost(line) }),
    ),
    entries: doc => posting(doc, doc.total),
    links: doc => (doc.orderId ? [doc.orderId] : []),
    reversal: {
        needs: "manageStock",
        check: async (world, { id }) =>
            insist(await p.noneInForce(world, id, "supplierReturn"), "deliveryHasReturn"),
        edits: undoDeliveryEdits,
    },
};
