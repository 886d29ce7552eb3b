import { columnsOf, field, flag, ofRecord, timeOf } from "../columns.js";
import { ONE } from "../../../src/Rules/arithmetic.js";
import { withUndated } from "../../../src/Rules/stock/batches.js";
import { costOf } from "../../../src/Rules/stock/stock.js";

/** A line for each batch that moved. The movement's money stands on the first, so the columns add up. */
const batchesMoved = ({ outcome: { qty, value, cost, batches } }) => {
    if (!(qty || value || cost)) return [];
    if (!batches) return [{ qty, value, cost }];
    const moved = withUndated(batches, Math.abs(qty)).map(batch => {
        return { ...batch, qty: Math.sign(qty) * batch.qty };
    });
    const [first = { qty }, ...rest] = moved;
    return [{ ...first, value, cost }, ...rest];
};

const ofMovement = columns => ofRecord(columns, ({ movement }) => movement);

export default (numbers, facts) => {
    const { money, quantity, nameAt, heading } = columnsOf(numbers, facts);
    const place = {
        "Product id": field("productId"),
        Product: nameAt("productId"),
        Location: nameAt("locationId"),
    };
    const made = { Date: field("date"), "Time (UTC)": timeOf, By: heading.By };
    return {
        movements: {
            source: "movements",
            parts: batchesMoved,
            columns: {
                ...ofMovement({
                    "Record id": field("documentId"),
                    Date: field("date"),
                    Type: field("type"),
                    ...place,
                }),
                Quantity: quantity("qty"),
                Expiry: field("expiry"),
                "Change in value": money("value"),
                "Cost of goods sold": money("cost"),
                ...ofMovement({ Reason: field("reason") }),
            },
        },
        "stock-changes": {
            source: "documents",
            kinds: ["adjust", "transfer", "convert"],
            columns: {
                Id: field("id"),
                ...made,
                Kind: field("kind"),
                ...place,
                Quantity: quantity("qty"),
                To: nameAt("toLocationId"),
                "Converted into": field("targetName"),
                "Quantity made": quantity("targetQty"),
                Reason: field("reason"),
                Note: field("note"),
            },
        },
        counts: {
            source: "documents",
            kinds: ["count"],
            parts: field("lines"),
            columns: {
                "Time (UTC)": timeOf,
                ...ofRecord({ Location: heading.Location }),
                Product: field("name"),
                Expected: quantity("expected"),
                Counted: quantity("counted"),
                "Expiry of stock found": field("expiry"),
            },
        },
        stock: {
            source: "levels",
            columns: {
                ...place,
                Quantity: ({ holding }) => numbers.quantity(holding.level),
                "Unit cost": ({ holding }) => numbers.money(costOf(holding, ONE)),
                Value: ({ holding }) => numbers.money(holding.value),
            },
        },
        batches: {
            source: "levels",
            parts: ({ holding }) => holding.batches,
            columns: { ...ofRecord(place), Expiry: field("expiry"), Quantity: quantity("qty") },
        },
        "cost-prices": {
            source: "documents",
            kinds: ["costPrice"],
            parts: field("lines"),
            columns: {
                ...ofRecord(made),
                "Product id": field("productId"),
                Product: field("name"),
                Cost: money("cost"),
                "Stopped tracking stock": flag("stopsTracking"),
                "Started tracking stock": flag("startsTracking"),
                ...ofRecord({ "Only at": doc => doc.locationIds?.map(facts.nameOf).join("; ") }),
            },
        },
        restatements: {
            source: "documents",
            kinds: ["restatement"],
            columns: {
                ...made,
                "Record id": field("targetId"),
                ...place,
                To: nameAt("toLocationId"),
                Value: money("value"),
            },
        },
    };
};
