import { NAMED, columnsOf, field, flag, timeOf, yesNo } from "../columns.js";

const namesOf = (options = []) =>
    options.map(({ name, archived }) => (archived ? `${name} (archived)` : name)).join("; ");

const allowed = limit => business => yesNo(!business.cashierLimits?.[limit]);

export default (numbers, facts) => {
    const { money, quantity, heading } = columnsOf(numbers, facts);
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
                "How to pay": field("howToPay"),
                "Price levels": business => namesOf(business.priceLevels),
                "Named payment methods": business => namesOf(business.methods),
                "Hidden payment methods": business => business.hiddenMethods?.join("; "),
                "Round totals to": money("roundTo"),
                "Books closed up to": field("closedThrough"),
                "Cashiers keep the debt book": flag("cashiersKeepBook"),
                "Cashiers change prices": allowed("fixedPrices"),
                "Cashiers pass credit limits": allowed("keepCreditLimits"),
                "Cashiers sell expired stock": allowed("noExpiredStock"),
                "Cashiers' largest discount (%)": business =>
                    numbers.quantity(business.cashierLimits?.mostDiscount),
                Plan: field("plan"),
            },
        },
        locations: { source: "location", columns: NAMED },
        team: {
            source: "member",
            columns: {
                Name: field("name"),
                Email: field("email"),
                Role: field("role"),
                Status: field("status"),
                Locations: ({ role, locationIds }) =>
                    role === "owner" ? "all" : locationIds.map(facts.nameOf).join("; "),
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
                Before: doc => doc.before && JSON.stringify(doc.before),
                "Entered (UTC)": doc => doc.enteredAt && timeOf({ at: doc.enteredAt }),
                "Approved by": doc => doc.approved && facts.nameOf(doc.userId),
                Reason: field("reason"),
                Note: field("note"),
            },
        },
    };
};
