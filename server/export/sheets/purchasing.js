import { columnsOf, field, flag, ofRecord } from "../columns.js";
import { lineAmount, linesTotal, lineValues } from "../../../src/Rules/purchasing/bill.js";
import { orderStatus } from "../../../src/Rules/purchasing/order.js";

const PURCHASES = { source: "documents", kinds: ["delivery", "supplierReturn"] };

const valuedLines = doc => lineValues(doc).map((value, index) => ({ ...doc.lines[index], value }));

export default (numbers, facts) => {
    const { money, quantity, nameAt, heading } = columnsOf(numbers, facts);
    // Quantities are in the product's own unit. With a pack, the cost is that of one pack.
    const goods = {
        "Product id": field("productId"),
        Product: field("name"),
        Quantity: quantity("qty"),
        Pack: line => line.pack?.name,
        "Pack size": line => numbers.quantity(line.pack?.size),
        "Unit cost": money("unitCost"),
        Amount: line => numbers.money(lineAmount(line)),
    };
    const bill = { ...heading, Kind: field("kind"), "Supplier's invoice": field("invoiceNumber") };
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
        "purchase-bills": {
            ...PURCHASES,
            columns: {
                ...bill,
                Goods: doc => numbers.money(linesTotal(doc.lines)),
                Discount: money("discount"),
                Charges: money("charges"),
                Tax: money("tax"),
                "Tax claimed back": flag("taxClaimed"),
                Total: money("total"),
                Due: field("due"),
                Reason: field("reason"),
                Photo: field("photoId"),
            },
        },
        purchases: {
            ...PURCHASES,
            parts: valuedLines,
            columns: {
                ...ofRecord(bill),
                ...goods,
                Free: quantity("free"),
                "Cost with its share of the bill": money("value"),
                Expiry: line => line.expiry ?? line.batches?.map(batch => batch.expiry).join(" "),
            },
        },
    };
};
