import { NAMED, columnsOf, field, flag } from "../columns.js";

export default (numbers, facts) => {
    const { money, quantity, nameAt } = columnsOf(numbers, facts);
    return {
        categories: { source: "category", columns: NAMED },
        products: {
            source: "product",
            columns: {
                ...NAMED,
                SKU: field("sku"),
                Barcode: field("barcode"),
                Category: nameAt("categoryId"),
                Unit: field("unit"),
                Cost: money("cost"),
                Price: money("price"),
                Taxable: flag("taxable"),
                "Reorder level": quantity("reorderLevel"),
                "Tracks expiry": flag("tracksExpiry"),
                Photo: field("photoId"),
            },
        },
    };
};
