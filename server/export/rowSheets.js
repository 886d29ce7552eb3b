import { orderStatus } from "../../src/Rules/records.js";
import { columnsOf, field, flag, ofRecord } from "./columns.js";

const NAMED = { Id: field("id"), Name: field("name"), Archived: flag("archived") };

/** The files of editable rows that need nothing from the documents. */
export const rowSheets = (numbers, facts) => {
    const { money, quantity, nameAt, goods } = columnsOf(numbers, facts);
    return {
        business: {
            source: "business",
            columns: {
                Name: field("name"),
                Currency: field("currency"),
                "Tax rate (%)": quantity("taxRate"),
                "Prices include tax": flag("pricesIncludeTax"),
                Country: field("country"),
                "Time zone": field("timeZone"),
                Address: field("address"),
                Phone: field("phone"),
                "Tax number": field("taxNumber"),
                "Receipt footer": field("receiptFooter"),
                Plan: field("plan"),
            },
        },
        locations: { source: "location", columns: NAMED },
        categories: { source: "category", columns: NAMED },
        team: {
            source: "member",
            columns: {
                Email: field("email"),
                Role: field("role"),
                Status: field("status"),
                Locations: member => member.locationIds.map(facts.nameOf).join("; "),
            },
        },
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
        expenses: {
            source: "expense",
            columns: {
                Date: field("date"),
                Location: nameAt("locationId"),
                Category: field("category"),
                Amount: money("amount"),
                Method: field("method"),
                Note: field("note"),
                Photo: field("photoId"),
                Removed: flag("archived"),
            },
        },
    };
};

/** The files of stock and balances, which are known once every document has been read. */
export const closingSheets = (numbers, facts) => {
    const { money, quantity, nameAt } = columnsOf(numbers, facts);
    const contacts = kind => ({
        source: "contact",
        kinds: [kind],
        columns: {
            ...NAMED,
            "Contact person": field("person"),
            Phone: field("phone"),
            "Second phone": field("phone2"),
            Email: field("email"),
            Address: field("address"),
            Area: field("area"),
            "Tax number": field("taxNumber"),
            Notes: field("notes"),
            "Credit limit": money("creditLimit"),
            "Terms (days)": field("termsDays"),
            Balance: contact => numbers.money(facts.balanceOf(contact.id)),
            "Merged into": field("mergedInto"),
        },
    });
    return {
        stock: {
            source: "levels",
            columns: {
                "Product id": field("productId"),
                Product: nameAt("productId"),
                Location: nameAt("locationId"),
                Quantity: quantity("qty"),
            },
        },
        customers: contacts("customer"),
        suppliers: contacts("supplier"),
    };
};
