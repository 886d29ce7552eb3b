import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { billLine, checkBill, priceOfLines } from "./bill.js";
import { receivedEdit } from "./delivery.js";

const orderFields = {
    number: f.requiredText(40),
    supplierId: f.id,
    locationId: f.id,
    lines: v.pipe(
        f.lines(billLine),
        v.check(all => new Set(all.map(l => l.productId)).size === all.length, "repeatedLine"),
    ),
    expectedDate: v.nullable(f.date),
    status: v.picklist(["draft", "sent", "cancelled"]),
};

const defaults = { status: "draft", received: {} };

export const OPEN_ORDER_STATUSES = ["draft", "sent", "partial"];

export const hasArrivals = order => Object.values(order.received).some(Boolean);

/** What has yet to arrive of an order, each line with the `price` at which it was ordered. */
export const outstandingLines = ({ lines, received }) =>
    lines
        .map(line => {
            const { productId, name, pack } = line;
            const qty = line.qty - (received[productId] ?? 0);
            return { productId, name, pack, qty, price: priceOfLines([line]) };
        })
        .filter(line => line.qty > 0);

export const isOverReceived = ({ lines, received }) =>
    lines.some(line => received[line.productId] > line.qty);

export const orderStatus = ({ status, lines, received }) => {
    const arrived = line => received[line.productId] ?? 0;
    if (lines.every(line => arrived(line) >= line.qty)) return "received";
    return status !== "cancelled" && lines.some(line => arrived(line) > 0) ? "partial" : status;
};

/** The edit that works out again what has been received of an order, from its deliveries. */
export const receivedAfresh = async (world, order) => {
    const lines = (await p.inForce(world, order.id, "delivery")).flatMap(doc => doc.lines);
    return receivedEdit({ ...order, received: {} }, lines, 1, order.createdAt);
};

const saveOrder = saving({
    kind: "order",
    fields: orderFields,
    defaults,
    required: ["supplierId", "locationId", "lines", "number"],
    needs: "manageStock",
    async check(world, next, current) {
        await p.checkLocations(world, next, current);
        await p.checkParty(world, next.supplierId, "supplier");
        const keepsSupplier = !current || next.supplierId === current.supplierId;
        insist(keepsSupplier || !hasArrivals(current), "orderSupplierFixed", {}, "supplierId");
        checkBill(next);
    },
    async catchUp(world, order) {
        const edit = await receivedAfresh(world, order);
        return hasArrivals(edit.patch) ? [edit] : [];
    },
});

export default { kind: "order", defaults, operations: { saveOrder }, isLocated: true };
