import { billTexts, howToPayText, t } from "./entries.js";

const MOST_BILLS = 8;

/** The message that reminds a customer of their balance and its open `bills`. */
export const reminderText = ({ name, person, kind, balance, overdue, bills }, business, format) =>
    [
        t(overdue > 0 ? "reminder.lateText" : "reminder.text", {
            name: person || name,
            business: business.name,
            balance: format.money(balance),
            overdue: format.money(overdue),
        }),
        billTexts(bills, MOST_BILLS, kind, format).join("\n"),
        howToPayText(business),
        t(overdue > 0 ? "reminder.lateEnding" : "reminder.ending"),
    ]
        .filter(Boolean)
        .join("\n\n");
