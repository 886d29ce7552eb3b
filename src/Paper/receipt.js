import { dotted } from "../Config/phrases.js";
import { sum } from "../Rules/arithmetic.js";
import { METHODS } from "../Rules/money/methods.js";
import { lineAmount } from "../Rules/selling/pricing.js";
import { balanceText } from "./entries.js";

// `words` is `{ t, format }`, with `t` for the selling texts.

const rowsOf = (format, rows) =>
    rows.filter(Boolean).map(([label, amount, strong]) => ({
        label,
        strong,
        value: typeof amount === "string" ? amount : format.money(amount),
    }));

/** The steps from a sale's lines to its total; none if they simply add up to it. */
export const breakdownOf = (sale, { t, format }) => {
    const { subtotal, discount, tax, total, taxRate, pricesIncludeTax } = sale;
    return rowsOf(format, [
        (subtotal !== total || discount > 0) && [t("subtotal"), subtotal],
        discount > 0 && [t("discount"), -discount],
        tax > 0 && [
            t(pricesIncludeTax ? "taxIncluded" : "tax", { rate: format.percent(taxRate) }),
            tax,
        ],
    ]);
};

/** From the balance that the sale recorded, so that a reprint shows the same figures. */
const accountOf = ({ balanceBefore, total, paid, due }, { t, format }) => {
    const balance = amount => balanceText(amount, format);
    const known = Number.isInteger(balanceBefore);
    return [
        known && [t("receipt.previous"), balance(balanceBefore)],
        known && [t("receipt.thisBill"), total],
        known && [t("receipt.paid"), paid],
        known
            ? [t("receipt.newBalance"), balance(balanceBefore + total - paid), true]
            : [t("pay.onAccount"), total - paid, true],
        [t("receipt.due"), format.date(due)],
    ];
};

const saleTotals = (sale, words) => {
    const { t, format } = words;
    return [
        ...breakdownOf(sale, words),
        ...rowsOf(format, [
            [t("total"), sale.total, true],
            ...METHODS.map(
                method =>
                    sale.tenders[method] > 0 && [t(`methods.${method}`), sale.tenders[method]],
            ),
            sale.change > 0 && [t("change"), sale.change],
            ...(sale.paid < sale.total ? accountOf(sale, words) : []),
        ]),
    ];
};

const returnTotals = ({ lines, total, tax, refund, method, saleTaxing }, words) => {
    const { t } = words;
    const subtotal = sum(lines, lineAmount);
    // A return records only what it comes to. Its share of the discounts is what is missing.
    const discount = subtotal - (saleTaxing.pricesIncludeTax ? total : total - tax);
    return [
        ...breakdownOf({ subtotal, discount, tax, total, ...saleTaxing }, words),
        ...rowsOf(words.format, [
            [t("total"), total, true],
            refund > 0 && [t("receipt.refunded", { method: t(`methods.${method}`) }), refund],
            refund < total && [t("receipt.offAccount"), total - refund],
        ]),
    ];
};

/** What the receipt of a sale or a return says, on the screen and on paper. */
export const describeReceipt = (doc, { copy, location, ...words }) => {
    const { t, format } = words;
    const isSale = doc.kind === "sale";
    return {
        title: t(`receipt.${doc.kind}`),
        mark: dotted(doc.reversed && t("receipt.void"), copy && t("receipt.copy")),
        facts: rowsOf(format, [
            [t("receipt.number"), doc.number],
            [t("date"), format.dateTime(doc.at)],
            location && [t("location"), location],
            doc.contactName && [t("customer.label"), doc.contactName],
            !isSale && [t("receipt.against"), doc.saleNumber],
            !isSale && !doc.restock && [t("receipt.goods"), t("returning.damaged")],
            doc.reason && [t("reason"), doc.reason],
        ]),
        lines: doc.lines.map(line => ({
            name: line.name,
            note:
                line.discount > 0
                    ? t("receipt.lineDiscount", { amount: format.money(line.discount) })
                    : "",
            qty: format.quantity(line.qty),
            price: format.money(line.unitPrice),
            amount: format.money(lineAmount(line)),
        })),
        totals: (isSale ? saleTotals : returnTotals)(doc, words),
    };
};

/** A described receipt as the page template takes it. */
export const receiptPage = ({ lines, ...receipt }, { t, footer }) => ({
    ...receipt,
    footer,
    table: {
        columns: ["item", "qty", "price", "amount"].map((key, n) => ({
            label: t(`receipt.${key}`),
            figure: n > 0,
        })),
        rows: lines.map(({ name, note, qty, price, amount }) => [
            { text: name, note },
            qty,
            price,
            amount,
        ]),
    },
});
