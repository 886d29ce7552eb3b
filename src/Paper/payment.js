import { dotted } from "../Config/phrases.js";
import { sum } from "../Rules/arithmetic.js";
import { usualDirection } from "../Rules/contacts/ledger.js";
import { balanceText, entryName, invoiceText, t } from "./entries.js";

/** The balance before and after a payment, as they were on the device that recorded it. */
const balancePairs = (doc, recovered, format) => {
    if (!Number.isInteger(doc.balanceBefore) || doc.reversed) return [];
    const change = doc.direction === usualDirection(doc.party) ? -doc.amount : doc.amount;
    // A write-off that the device did not yet know of was not taken off its previous balance either.
    const putBack = Math.min(recovered, doc.amount - sum(doc.settles, share => share.amount));
    return [
        { label: t("receipt.before"), value: balanceText(doc.balanceBefore, format) },
        putBack > 0 && { label: t("receipt.recovered"), value: format.money(putBack) },
        {
            label: t("receipt.after"),
            value: balanceText(doc.balanceBefore + change + putBack, format),
        },
    ].filter(Boolean);
};

/** The receipt of a payment, write-off or note, with the `bills` that it names and what it `recovered`. */
export const paymentContent = ({ doc, bills, recovered, maker }, format) => {
    const isPayment = doc.kind === "payment";
    const title = isPayment ? t(`receipt.${doc.direction}`) : entryName({ ...doc, number: null });
    return {
        name: `${title} ${doc.number}`,
        title,
        mark: doc.reversed && t("billStatus.reversed"),
        facts: [
            { label: t("receipt.number"), value: doc.number },
            { label: t("date"), value: format.date(doc.date) },
            doc.party && { label: t(`${doc.party}.one`), value: doc.contactName },
            isPayment && { label: t("payment.method"), value: format.method(doc.method) },
            { label: t("payment.reference"), value: doc.reference },
            { label: t("reason"), value: doc.reason },
            { label: t("receipt.by"), value: maker },
        ].filter(fact => fact?.value),
        table: {
            columns: [
                { label: t("receipt.bill") },
                { label: t("date"), tight: true },
                { label: t("payment.amount"), figure: true },
            ],
            rows: bills.map(bill => [
                dotted(entryName(bill, doc.party), invoiceText(bill.invoiceNumber)),
                format.date(bill.date),
                format.money(bill.amount),
            ]),
        },
        totals: [
            { label: t("payment.amount"), value: format.money(Math.abs(doc.amount)), strong: true },
        ],
        summary: balancePairs(doc, recovered, format),
    };
};
