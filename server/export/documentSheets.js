import { entriesOf } from "../../src/Rules/entries.js";
import { movementsOf } from "../../src/Rules/movements.js";
import { lineNet, takings } from "../../src/Rules/sale.js";
import { columnsOf, field, flag, ofRecord, timeOf, yesNo } from "./columns.js";

const source = "documents";

/** The files of history. The largest comes first, since it is packed while the rest are written. */
export const documentSheets = (numbers, facts) => {
    const { money, quantity, nameAt, goods } = columnsOf(numbers, facts);
    const heading = {
        Id: field("id"),
        Number: field("number"),
        Date: field("date"),
        "Time (UTC)": timeOf,
        Location: nameAt("locationId"),
        Contact: doc => facts.nameOf(doc.contactId) ?? doc.contactName,
        By: nameAt("userId"),
        Reversed: doc => yesNo(facts.isReversed(doc.id)),
    };
    // A return's own figures stand on its first line, so that the columns add up.
    const onFirstLine = cell => (line, doc) => (line === doc.lines[0] ? cell(doc) : null);

    return {
        movements: {
            source,
            parts: doc => movementsOf(doc).filter(movement => movement.qty !== 0),
            columns: {
                ...ofRecord({ "Record id": field("id") }),
                Date: field("date"),
                Location: nameAt("locationId"),
                Type: field("type"),
                ...goods,
                Expiry: field("expiry"),
                ...ofRecord({ Reason: field("reason") }),
            },
        },
        sales: {
            source,
            kinds: ["sale"],
            columns: {
                ...heading,
                Subtotal: money("subtotal"),
                Discount: money("discount"),
                "Tax rate (%)": quantity("taxRate"),
                Tax: money("tax"),
                Total: money("total"),
                Cash: sale => numbers.money(takings(sale).cash),
                Card: sale => numbers.money(sale.tenders.card),
                Transfer: sale => numbers.money(sale.tenders.transfer),
                Credit: sale => numbers.money(sale.total - sale.paid),
            },
        },
        "sale-lines": {
            source,
            kinds: ["sale"],
            parts: field("lines"),
            columns: {
                ...ofRecord({
                    Sale: heading.Number,
                    Date: heading.Date,
                    Reversed: heading.Reversed,
                }),
                ...goods,
                "Unit price": money("unitPrice"),
                Discount: money("discount"),
                Amount: line => numbers.money(lineNet(line)),
                Taxable: flag("taxable"),
            },
        },
        returns: {
            source,
            kinds: ["return"],
            parts: field("lines"),
            columns: {
                ...ofRecord({ ...heading, Sale: field("saleNumber") }),
                ...goods,
                ...ofRecord({ Restocked: flag("restock"), Method: field("method") }),
                Total: onFirstLine(money("total")),
                Tax: onFirstLine(money("tax")),
                "Paid back": onFirstLine(money("refund")),
            },
        },
        purchases: {
            source,
            kinds: ["delivery", "supplierReturn"],
            parts: field("lines"),
            columns: {
                ...ofRecord({
                    ...heading,
                    Kind: field("kind"),
                    "Supplier's invoice": field("invoiceNumber"),
                }),
                ...goods,
                Expiry: field("expiry"),
            },
        },
        payments: {
            source,
            kinds: ["payment"],
            columns: {
                ...heading,
                Direction: field("direction"),
                Amount: money("amount"),
                Method: field("method"),
                Reference: field("reference"),
            },
        },
        ledger: {
            source,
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
        counts: {
            source,
            kinds: ["count"],
            parts: field("lines"),
            columns: {
                "Time (UTC)": timeOf,
                ...ofRecord({ Location: heading.Location }),
                Product: field("name"),
                Expected: quantity("expected"),
                Counted: quantity("counted"),
            },
        },
        activity: {
            source,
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
