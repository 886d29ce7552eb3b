import { taxParts } from "../Rules/selling/tax.js";
import { balanceText } from "./entries.js";

// `words` is `{ t, format }`, with `t` for the selling texts.

const rowsOf = (format, rows) =>
    rows.filter(Boolean).map(([label, amount, strong]) => ({
        label,
        strong,
        value: typeof amount === "string" ? amount : format.money(amount),
    }));

/** The steps from a sale's or a return's lines to its total; none if they simply add up to it. */
export const breakdownOf = (figures, { t, format }) => {
    const { subtotal, discount, rounding, total, pricesIncludeTax } = figures;
    const names = pricesIncludeTax ? "taxesIncluded" : "taxes";
    return rowsOf(format, [
        (subtotal !== total || discount > 0 || rounding) && [t("receipt.subtotal"), subtotal],
        discount > 0 && [t("receipt.discount"), -discount],
        ...taxParts(figures).map(({ name, rate, tax }) => [
            `${t(`receipt.${names}.${name}`)} ${format.percent(Math.round(rate))}`,
            tax,
        ]),
        rounding && [t("receipt.rounding"), rounding],
    ]);
};

/** From the balance that the sale recorded, so that a reprint shows the same figures. */
const accountRows = ({ balanceBefore, total, paid, toDebt = 0, due }, { t, format }) => {
    const unpaid = total - paid;
    const toDebtRow = toDebt > 0 && [t("receipt.toDebt"), toDebt];
    const dueRow = unpaid > 0 && [t("receipt.due"), format.date(due)];
    if (!unpaid && !toDebt) return [];
    if (!Number.isInteger(balanceBefore))
        return [toDebtRow, unpaid > 0 && [t("receipt.onCredit"), unpaid, true], dueRow];
    return [
        [t("receipt.previous"), balanceText(balanceBefore, format)],
        unpaid > 0 && [t("receipt.thisBill"), total],
        unpaid > 0 && [t("receipt.paid"), paid],
        toDebtRow,
        [t("receipt.newBalance"), balanceText(balanceBefore + unpaid - toDebt, format), true],
        dueRow,
    ];
};

const referenceRow = (method, text, { t, format }) =>
    text && [t("receipt.reference", { method: format.method(method) }), text];

const paidRows = (sale, words) => [
    ...Object.entries(sale.tenders)
        .filter(([, amount]) => amount > 0)
        .flatMap(([method, amount]) => [
            [words.format.method(method), amount],
            referenceRow(method, sale.references?.[method], words),
        ]),
    sale.change > 0 && [words.t("receipt.change"), sale.change],
];

const refundRows = ({ total, refund, method, reference }, words) => [
    refund > 0 && [words.t("receipt.refunded", { method: words.format.method(method) }), refund],
    refund > 0 && referenceRow(method, reference, words),
    refund < total && [words.t("receipt.offAccount"), total - refund],
];

/** A sale's or a return's `totals` and `summary`, as a page takes them. */
export const receiptTotals = (doc, words) => {
    const { t, format } = words;
    const isSale = doc.kind === "sale";
    const money = (isSale ? paidRows : refundRows)(doc, words);
    return {
        totals: [
            ...breakdownOf(doc, words),
            ...rowsOf(format, [[t("total"), doc.total, true], ...money]),
        ],
        summary: isSale && !doc.reversed ? rowsOf(format, accountRows(doc, words)) : [],
    };
};
