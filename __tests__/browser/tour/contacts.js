import { choice, stop, underMore } from "../stops.js";
import { EVERYONE, MANAGERS, OFFICE, SELLERS } from "../../support/items.js";

export default [
    stop(
        EVERYONE,
        "Customers",
        "Contacts",
        underMore(EVERYONE, "Customer balances", "Ageing"),
        underMore(EVERYONE, "Collection sheet", "CollectionSheet"),
        underMore(OFFICE, "Send reminders", "Reminders"),
        underMore(MANAGERS, "Import from a file", "ContactImport"),
        underMore(MANAGERS, "Find duplicates", "Duplicates"),
        stop(
            EVERYONE,
            /^Chukwuemeka.*Owes you/,
            "Contact",
            stop(OFFICE, "Record payment", "Payment"),
            stop(SELLERS, "Write debt", "Debt"),
            underMore(MANAGERS, "Edit", "ContactEdit"),
            underMore(MANAGERS, "Charge or credit note", "AdjustBalance"),
            underMore(MANAGERS, "Merge", "ContactMerge"),
            stop(
                EVERYONE,
                "History",
                "ContactHistory",
                choice("tab", "Payments", "ContactHistory"),
                choice("tab", "Usual", "ContactHistory"),
            ),
            stop(EVERYONE, "Statement", "Statement", stop(OFFICE, /^Payment /, "PaymentReceipt")),
        ),
    ),
    stop(OFFICE, "Suppliers", "Contacts", stop(OFFICE, /^West African/, "Contact")),
];
