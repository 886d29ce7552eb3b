import { inPacks, lineQuantity } from "../Config/packText.js";
import { dotted } from "../Config/phrases.js";
import { sum } from "../Rules/arithmetic.js";
import { lineAmount, lineNet } from "../Rules/selling/pricing.js";
import { rateOf, taxParts } from "../Rules/selling/tax.js";
import { receiptTotals } from "./receiptTotals.js";

/** A sale that was given an earlier date has no time of day. */
export const whenOf = (doc, format) =>
    doc.enteredAt && !doc.corrects ? format.date(doc.date) : format.dateTime(doc.at);

const factsOf = (doc, { t, format, location, servedBy, invoice }) =>
    [
        ["receipt.number", doc.number],
        ["date", whenOf(doc, format)],
        ["location", location],
        ["receipt.servedBy", servedBy],
        ["receipt.customer", doc.contactName],
        ["receipt.address", invoice && doc.contactAddress],
        ["receipt.taxNumber", doc.contactTaxNumber],
        ["receipt.against", !invoice && doc.saleNumber],
        ["receipt.againstInvoice", invoice && dotted(doc.saleNumber, format.date(doc.saleDate))],
        ["receipt.corrects", doc.correctsNumber],
        ["receipt.correctedBy", doc.reversal?.correctedByNumber],
        ["receipt.goods", doc.restock === false && t("returning.damaged")],
        ["reason", doc.reason],
    ]
        .filter(([, value]) => value)
        .map(([key, value]) => ({ label: t(key), value }));

// Five pieces of a carton of 24 have no short decimal, so such a line is written in packs and units.
const splitsPack = ({ qty, pack }) => Boolean(pack) && (qty * 100) % pack.size !== 0;

const quantityOf = (format, line) =>
    splitsPack(line)
        ? inPacks(format, line.qty, { packs: [line.pack], unit: line.unit })
        : lineQuantity(format, line);

const priceOf = (format, line) =>
    format.money(line.unitPrice) + (splitsPack(line) ? `/${line.pack.name}` : "");

const linesTable = (doc, { t, format, invoice }) => {
    const discountOf = ({ discount, share = 0 }) =>
        discount > share && t("receipt.lineDiscount", { amount: format.money(discount - share) });
    const taxRateOf = line => (line.taxable ? format.percent(rateOf(line, doc)) : "");
    const hasCodes = invoice && doc.lines.some(line => line.taxCode);
    const columns = [
        ["item", line => ({ text: line.name, note: discountOf(line) })],
        hasCodes && [
            doc.gst ? "gstCode" : "taxCode",
            line => line.taxCode,
            { tight: true, sheetOnly: true },
        ],
        invoice && ["taxRate", taxRateOf, { figure: true, sheetOnly: true }],
        ["qty", line => line.productId && quantityOf(format, line), { figure: true }],
        ["price", line => line.productId && priceOf(format, line), { figure: true }],
        ["amount", line => format.money(lineAmount(line)), { figure: true }],
    ].filter(Boolean);
    return {
        columns: columns.map(([key, , look]) => ({ label: t(`receipt.${key}`), ...look })),
        rows: doc.lines.map(line => columns.map(([, cellOf]) => cellOf(line))),
    };
};

const taxSummary = (doc, { t, format }) => {
    const names = [...new Set(taxParts(doc).map(part => part.name))];
    const rowOf = (label, base, parts = []) => [
        label,
        format.money(base),
        ...names.map((_, n) => format.money(parts[n]?.tax ?? 0)),
    ];
    const untaxed = sum(doc.lines, line => (line.taxable ? 0 : lineNet(line)));
    const figures = ["taxBase", ...names.map(name => `taxes.${name}`)];
    return {
        title: t("receipt.taxSummary"),
        table: {
            labelled: true,
            columns: [
                { label: t("receipt.taxRate") },
                ...figures.map(key => ({ label: t(`receipt.${key}`), figure: true })),
            ],
            rows: [
                ...doc.taxes.map(one =>
                    rowOf(format.percent(one.rate), one.base, taxParts({ ...doc, taxes: [one] })),
                ),
                ...(untaxed > 0 ? [rowOf(t("receipt.untaxed"), untaxed)] : []),
            ],
        },
    };
};

const sectionsOf = (doc, setting) => {
    const { t, format, business, invoice } = setting;
    const returns = (doc.returns ?? []).filter(one => !one.partial);
    const toPay = doc.paid < doc.total && !doc.reversed && business.howToPay;
    return [
        returns.length > 0 && {
            pairs: returns.map(({ number, total }) => ({
                label: t("receipt.returned", { number }),
                value: format.money(total),
            })),
        },
        invoice && taxSummary(doc, setting),
        doc.note && { title: t("note"), text: doc.note },
        toPay && { title: t("receipt.howToPay"), text: toPay },
    ].filter(Boolean);
};

/**
 * What the receipt of a sale or a return says, as a page's content. The screen, the PDF, the text and
 * the printer all draw this. On a `sheet` of A4, a business with a tax number gives a tax invoice or a
 * credit note. `t` is for the selling texts.
 */
export const describeReceipt = (doc, { sheet, copy, ...given }) => {
    const { t, business } = given;
    const setting = { ...given, invoice: Boolean(sheet && business.taxNumber) };
    const title = t(setting.invoice ? `receipt.invoice.${doc.kind}` : `receipt.${doc.kind}`);
    return {
        name: `${title} ${doc.number}`,
        title,
        mark: dotted(doc.reversed && t("receipt.void"), copy && t("receipt.copy")),
        facts: factsOf(doc, setting),
        table: linesTable(doc, setting),
        ...receiptTotals(doc, setting),
        sections: sectionsOf(doc, setting),
        footer: business.receiptFooter,
    };
};
