import { choice, stop } from "../stops.js";
import { OFFICE } from "../../support/items.js";

const REPORTS = [
    "Profit and loss",
    "Top products",
    "Stock value",
    "Slow movers",
    "Tax",
    "Branch comparison",
    "Registers",
];

export default [
    stop(
        OFFICE,
        "Money",
        "Money",
        stop(OFFICE, /Clearing/, "ExpenseEdit"),
        choice("tab", "Cash position", "Money"),
        choice("tab", "Payments", "Money", stop(OFFICE, "Record payment", "PaymentEntry")),
    ),
    stop(OFFICE, "Reports", "Reports", ...REPORTS.map(name => choice("radio", name, "Reports"))),
];
