import { minus, sum } from "../../Rules/arithmetic.js";
import { taxParts } from "../../Rules/selling/tax.js";
import { methodColumns, rateColumns } from "./columns.js";

/** Each register's columns, from the period's totals. They read `{ doc, contact, figures }`. */
export const registerColumns = view => {
    const { t, shop, format } = view;
    const fact = (name, cell) => ({ heading: t(`registers.columns.${name}`), cell });
    // A reversal's facts are those of what it reversed.
    const field = (name, read = doc => doc[name]) =>
        fact(name, ({ doc }) => read(doc.target ?? doc));
    const ofFigures = ({ heading, cell }) => ({
        heading,
        type: "money",
        cell: ({ figures }) => figures && cell(figures),
    });
    const figure = (name, key = name) => ofFigures(fact(name, figures => figures[key]));

    const kinds = t("registers.kinds", { returnObjects: true });
    const undone = t("registers.undone", { returnObjects: true });
    const places = new Map(shop.allLocations.map(({ id, name }) => [id, name]));
    const framed = (party, middle) => [
        fact("date", ({ doc }) => doc.date),
        field("number"),
        fact("kind", ({ doc, figures }) => (figures ? kinds : undone)[doc.kind]),
        field("location", doc => places.get(doc.locationId)),
        fact(party, ({ doc, contact }) => contact?.name ?? doc.contactName),
        ...middle,
        fact("by", ({ doc }) => shop.nameOf(doc)),
    ];
    const taxNumber = fact(
        "taxNumber",
        ({ doc, contact }) => doc.contactTaxNumber ?? contact?.taxNumber,
    );
    const gstPart = name => ({
        type: "money",
        ...fact(name, ({ doc, figures }) => {
            const tax = sum(taxParts(doc), part => (part.name === name ? part.tax : 0));
            return figures && (doc.kind === "return" ? minus(tax) : tax);
        }),
    });
    const hasGst = shop.business.country === "IN" && shop.business.taxNumber;

    return {
        sales: totals =>
            framed("customer", [
                taxNumber,
                figure("discount"),
                ofFigures(fact("beforeTax", ({ sales, tax, rounding }) => sales - tax - rounding)),
                ...rateColumns(totals, view).map(ofFigures),
                ...(hasGst ? ["cgst", "sgst", "igst"].map(gstPart) : []),
                ...[figure("tax"), figure("rounding"), figure("total", "sales")],
                ...methodColumns(totals, view).map(ofFigures),
                figure("credit"),
                field(
                    "reference",
                    doc => doc.reference ?? Object.values(doc.references ?? {}).join(", "),
                ),
            ]),
        purchases: () =>
            framed("supplier", [
                taxNumber,
                field("invoiceNumber"),
                ...["goods", "discount", "charges", "tax", "total", "taxPaid"].map(name =>
                    figure(name),
                ),
            ]),
        payments: () =>
            framed("contact", [
                field("method", doc => format.method(doc.method)),
                field("reference"),
                ...[figure("paidIn"), figure("paidOut")],
            ]),
    };
};
