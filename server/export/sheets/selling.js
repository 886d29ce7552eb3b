import { columnsOf, field, flag, ofRecord } from "../columns.js";
import { lineNet, takings } from "../../../src/Rules/selling/pricing.js";

export default (numbers, facts) => {
    const { money, quantity, goods, heading } = columnsOf(numbers, facts);
    // A return's own figures stand on its first line, so that the columns add up.
    const onFirstLine = cell => (line, doc) => (line === doc.lines[0] ? cell(doc) : null);
    return {
        sales: {
            source: "documents",
            kinds: ["sale"],
            columns: {
                ...heading,
                Subtotal: money("subtotal"),
                Discount: money("discount"),
                "Tax rate (%)": quantity("taxRate"),
                Tax: money("tax"),
                Total: money("total"),
                Cash: sale => numbers.money(takings(sale).cash),
                Card: sale => numbers.money(sale.tenders.card ?? 0),
                Transfer: sale => numbers.money(sale.tenders.transfer ?? 0),
                Credit: sale => numbers.money(sale.total - sale.paid),
            },
        },
        "sale-lines": {
            source: "documents",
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
            source: "documents",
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
    };
};
