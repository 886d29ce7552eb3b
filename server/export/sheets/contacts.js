import { NAMED, columnsOf, field } from "../columns.js";
import { entriesOf } from "../../../src/Rules/records/effects.js";

export default (numbers, facts) => {
    const { money, nameAt, heading } = columnsOf(numbers, facts);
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
        payments: {
            source: "documents",
            kinds: ["payment"],
            columns: {
                ...heading,
                Direction: field("direction"),
                Amount: money("amount"),
                Method: field("method"),
                Reference: field("reference"),
            },
        },
        notes: {
            source: "documents",
            kinds: ["note"],
            columns: { ...heading, Amount: money("amount"), Reason: field("reason") },
        },
        ledger: {
            source: "documents",
            parts: entriesOf,
            columns: {
                Date: field("date"),
                "Contact id": field("contactId"),
                Contact: nameAt("contactId"),
                Kind: field("kind"),
                Number: field("number"),
                Amount: money("amount"),
                Due: field("due"),
            },
        },
        customers: contacts("customer"),
        suppliers: contacts("supplier"),
    };
};
