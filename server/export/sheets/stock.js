import { columnsOf, field, ofRecord, timeOf } from "../columns.js";
import { movementsOf } from "../../../src/Rules/records/effects.js";

export default (numbers, facts) => {
    const { quantity, nameAt, goods, heading } = columnsOf(numbers, facts);
    return {
        movements: {
            source: "documents",
            parts: doc => movementsOf(doc).filter(movement => movement.qty !== 0),
            columns: {
                ...ofRecord({ "Record id": field("id") }),
                Date: field("date"),
                Location: nameAt("locationId"),
                Type: field("type"),
                ...goods,
                Expiry: field("expiry"),
                ...ofRecord({ Reason: field("reason") }),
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
            },
        },
        stock: {
            source: "levels",
            columns: {
                "Product id": field("productId"),
                Product: nameAt("productId"),
                Location: nameAt("locationId"),
                Quantity: quantity("qty"),
            },
        },
    };
};
