import { columnsOf, field, flag, ofRecord } from "../columns.js";
import { sum } from "../../../src/Rules/arithmetic.js";
import { METHODS } from "../../../src/Rules/money/methods.js";
import { lineNet, takings } from "../../../src/Rules/selling/pricing.js";
import { rateOf } from "../../../src/Rules/selling/tax.js";

const SALES = { source: "documents", kinds: ["sale"] };

const paymentsOf = sale =>
    Object.entries(takings(sale))
        .filter(([, amount]) => amount > 0)
        .map(([method, amount]) => ({ method, amount, reference: sale.references?.[method] }));

/** A return's are below zero, so that each rate's column adds up to what is owed. */
const taxesOf = ({ kind, taxes, gst }) =>
    taxes.map(one => {
        const [base, tax] = [one.base, one.tax].map(amount =>
            kind === "sale" ? amount : 0 - amount,
        );
        const parts = { halves: { half: tax / 2 }, whole: { igst: tax } };
        return { rate: one.rate, base, tax, ...parts[gst] };
    });

export default (numbers, facts) => {
    const { money, quantity, heading } = columnsOf(numbers, facts);
    const { Number: number, Date: date, Reversed: reversed } = heading;
    const ofSale = ofRecord({ Sale: number, Date: date, Reversed: reversed });
    const methodName = ({ method }) => facts.nameOf(method) ?? method;
    const paidBy = isMeant => sale =>
        numbers.money(sum(paymentsOf(sale), one => (isMeant(one.method) ? one.amount : 0)));
    // Quantities are in the product's own unit. With a pack, the price is that of one pack.
    const goods = {
        "Product id": field("productId"),
        Product: field("name"),
        Quantity: quantity("qty"),
        Unit: field("unit"),
        Pack: line => line.pack?.name,
        "Pack size": line => numbers.quantity(line.pack?.size),
        "Unit price": money("unitPrice"),
        Discount: money("discount"),
        Amount: line => numbers.money(lineNet(line)),
        "Tax rate (%)": (line, doc) => numbers.quantity(rateOf(line, doc)),
        "Tax code": field("taxCode"),
    };
    // A return's own figures stand on its first line, so that the columns add up.
    const onFirstLine = cell => (line, doc) => (line === doc.lines[0] ? cell(doc) : null);
    return {
        sales: {
            ...SALES,
            columns: {
                ...heading,
                Subtotal: money("subtotal"),
                Discount: money("discount"),
                "Of which on the whole sale": money("saleDiscount"),
                Tax: money("tax"),
                "Prices include tax": flag("pricesIncludeTax"),
                Rounding: money("rounding"),
                Total: money("total"),
                Cash: paidBy(method => method === "cash"),
                Card: paidBy(method => method === "card"),
                Transfer: paidBy(method => method === "transfer"),
                "Other methods": paidBy(method => !METHODS.includes(method)),
                Credit: sale => numbers.money(sale.total - sale.paid),
                Due: field("due"),
                "Also paid toward debt": money("toDebt"),
                "Customer's address": field("contactAddress"),
                "Customer's tax number": field("contactTaxNumber"),
                Note: field("note"),
                Corrects: field("correctsNumber"),
            },
        },
        "sale-lines": {
            ...SALES,
            parts: field("lines"),
            columns: {
                ...ofSale,
                ...goods,
                Taxable: flag("taxable"),
                "Usual price": money("listPrice"),
            },
        },
        "sale-payments": {
            ...SALES,
            parts: paymentsOf,
            columns: {
                ...ofSale,
                Method: methodName,
                Amount: money("amount"),
                Reference: field("reference"),
            },
        },
        "sale-taxes": {
            source: "documents",
            kinds: ["sale", "return"],
            parts: taxesOf,
            columns: {
                ...ofRecord({
                    ...{ Number: number, Kind: field("kind"), Date: date, Reversed: reversed },
                    "Customer's tax number": field("contactTaxNumber"),
                }),
                "Rate (%)": quantity("rate"),
                "Taxable amount": money("base"),
                Tax: money("tax"),
                CGST: money("half"),
                SGST: money("half"),
                IGST: money("igst"),
            },
        },
        returns: {
            source: "documents",
            kinds: ["return"],
            parts: field("lines"),
            columns: {
                ...ofRecord({ ...heading, Sale: field("saleNumber") }),
                ...goods,
                ...ofRecord({
                    Restocked: flag("restock"),
                    Method: methodName,
                    Reference: field("reference"),
                    Reason: field("reason"),
                }),
                Total: onFirstLine(money("total")),
                Tax: onFirstLine(money("tax")),
                Rounding: onFirstLine(money("rounding")),
                "Paid back": onFirstLine(money("refund")),
            },
        },
    };
};
