import { stop } from "../stops.js";
import { EVERYONE, OFFICE, OWNER, SELLERS } from "../../support/items.js";

export default [
    stop(OFFICE, "Activity", "Activity"),
    stop(OWNER, "Team", "Team", stop(OWNER, "Invite someone", "MemberEdit")),
    stop(
        EVERYONE,
        "Settings",
        "Settings",
        stop(OWNER, /^Business details/, "BusinessDetails"),
        stop(OWNER, /^Locations/, "Locations"),
        stop(OWNER, /^Plan/, "Plan"),
        stop(OWNER, /^Staff/, "Staff"),
        stop(OWNER, /^What cashiers may do/, "CashierLimits"),
        stop(EVERYONE, /^Receipt printer/, "Printer"),
        stop(SELLERS, /^Your PIN/, "OwnPin"),
        stop(OWNER, /^Payment methods/, "PaymentMethods"),
        stop(OWNER, /^Close the books/, "CloseBooks"),
        stop(OWNER, /^Prices and rounding/, "TillSettings"),
        stop(OWNER, /^Review/, "Review"),
        stop(OWNER, /^Delete business/, "DeleteBusiness"),
        stop(EVERYONE, "Sync status", "SyncStatus"),
    ),
];
