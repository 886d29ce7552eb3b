import { choice, stop, underMore } from "../stops.js";
import { EVERYONE, MANAGERS, OFFICE, READERS } from "../../support/items.js";

export default [
    stop(
        EVERYONE,
        "Customers",
        "Contacts",
        underMore(MANAGERS, "Import from a file", "ContactImport"),
        underMore(MANAGERS, "Find duplicates", "Duplicates"),
        underMore(MANAGERS, "Whom to chase", "Ageing"),
        stop(READERS, "Whom to chase", "Ageing"),
        stop(
            EVERYONE,
            /^Chukwuemeka.*Owes you/,
            "Contact",
            stop(OFFICE, "Record payment", "Payment"),
            stop(MANAGERS, "Edit", "ContactEdit"),
            stop(MANAGERS, "Merge", "ContactMerge"),
            stop(EVERYONE, "History", "ContactHistory", choice("tab", "Usual", "ContactHistory")),
            stop(EVERYONE, "Statement", "Statement", stop(OFFICE, /^Payment /, "PaymentReceipt")),
        ),
    ),
    stop(OFFICE, "Suppliers", "Contacts", stop(OFFICE, /^West African/, "Contact")),
];
