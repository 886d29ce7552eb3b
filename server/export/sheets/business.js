import { NAMED, columnsOf, field, flag } from "../columns.js";

export default (numbers, facts) => {
    const { quantity, heading } = columnsOf(numbers, facts);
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
        team: {
            source: "member",
            columns: {
                Email: field("email"),
                Role: field("role"),
                Status: field("status"),
                Locations: member => member.locationIds.map(facts.nameOf).join("; "),
            },
        },
        activity: {
            source: "documents",
            columns: {
                ...heading,
                Action: doc =>
                    doc.entity ? `${doc.isNew ? "add" : "edit"} ${doc.entity}` : doc.kind,
                Name: field("name"),
                Changes: doc => doc.patch && JSON.stringify(doc.patch),
                Reason: field("reason"),
                Note: field("note"),
            },
        },
    };
};
