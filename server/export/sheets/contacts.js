import { NAMED, columnsOf, field, flag, ofRecord } from "../columns.js";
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
            "Price level": nameAt("levelId"),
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
                Method: doc => facts.methodName(doc.method),
                Reference: field("reference"),
                Advance: flag("advance"),
            },
        },
        notes: {
            source: "documents",
            kinds: ["note"],
            columns: { ...heading, Amount: money("amount"), Reason: field("reason") },
        },
        "bill-shares": {
            source: "documents",
            kinds: ["payment", "writeOff", "note"],
            parts: doc => doc.settles ?? [],
            columns: {
                ...ofRecord({ Id: field("id"), Number: field("number"), Kind: field("kind") }),
                "Bill id": field("id"),
                Amount: money("amount"),
            },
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
                Reference: (_, doc) => doc.invoiceNumber ?? doc.reference,
                Id: field("id"),
                Reverses: field("reverses"),
                Mistake: flag("mistake"),
            },
        },
        // Each is added to its account's entries in the ledger to give the balance.
        recoveries: {
            source: "contact",
            parts: contact => facts.recoveriesOf(contact.id),
            columns: {
                Date: field("date"),
                ...ofRecord({ "Contact id": field("id"), Contact: field("name") }),
                "Entry id": field("id"),
                Number: field("number"),
                Amount: money("amount"),
            },
        },
        customers: contacts("customer"),
        suppliers: contacts("supplier"),
    };
};
