import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { receivedEdit } from "./delivery.js";

const orderFields = {
    number: f.requiredText(40),
    supplierId: f.id,
    locationId: f.id,
    lines: v.pipe(
        f.lines({ productId: f.id, name: f.name, qty: f.positiveQty, unitCost: f.amount }),
        v.check(all => new Set(all.map(l => l.productId)).size === all.length, "repeatedLine"),
    ),
    expectedDate: v.nullable(f.date),
    status: v.picklist(["draft", "sent", "cancelled"]),
};

const defaults = { status: "draft", received: {} };

export const orderStatus = ({ status, lines, received }) => {
    const arrived = line => received[line.productId] ?? 0;
    if (lines.every(line => arrived(line) >= line.qty)) return "received";
    return status !== "cancelled" && lines.some(line => arrived(line) > 0) ? "partial" : status;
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
    },
    async catchUp(world, order) {
        const lines = (await p.inForce(world, order.id, "delivery")).flatMap(doc => doc.lines);
        return lines.length > 0 ? [receivedEdit(order, lines, 1, order.createdAt)] : [];
    },
});

export default { kind: "order", defaults, operations: { saveOrder }, isLocated: true };
