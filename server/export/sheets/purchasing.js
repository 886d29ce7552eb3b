import { columnsOf, field, ofRecord } from "../columns.js";
import { orderStatus } from "../../../src/Rules/purchasing/order.js";

export default (numbers, facts) => {
    const { nameAt, goods, heading } = columnsOf(numbers, facts);
    return {
        "purchase-orders": {
            source: "order",
            parts: field("lines"),
            columns: {
                ...ofRecord({
                    Number: field("number"),
                    Supplier: nameAt("supplierId"),
                    Location: nameAt("locationId"),
                    Status: orderStatus,
                    Expected: field("expectedDate"),
                }),
                ...goods,
                Received: (line, order) => numbers.quantity(order.received[line.productId] ?? 0),
            },
        },
        purchases: {
            source: "documents",
            kinds: ["delivery", "supplierReturn"],
            parts: field("lines"),
            columns: {
                ...ofRecord({
                    ...heading,
                    Kind: field("kind"),
                    "Supplier's invoice": field("invoiceNumber"),
                }),
                ...goods,
                Expiry: field("expiry"),
            },
        },
    };
};
