import { usualDirection } from "../Rules/contacts/ledger.js";
import { balanceText, entryName, t } from "./entries.js";

/** The receipt of a payment or a write-off, with the `bills` that it names. */
export const paymentContent = (doc, bills, format) => {
    const isPayment = doc.kind === "payment";
    const title = t(`receipt.${isPayment ? doc.direction : "writeOff"}`);
    const change = doc.direction === usualDirection(doc.party) ? -doc.amount : doc.amount;
    const balances = { before: doc.balanceBefore, after: doc.balanceBefore + change };
    return {
        name: `${title} ${doc.number}`,
        title,
        mark: doc.reversed && t("billStatus.reversed"),
        facts: [
            { label: t("receipt.number"), value: doc.number },
            { label: t("date"), value: format.date(doc.date) },
            doc.party && { label: t(`${doc.party}.one`), value: doc.contactName },
            isPayment && { label: t("payment.method"), value: t(`methods.${doc.method}`) },
            { label: t("payment.reference"), value: doc.reference },
            { label: t("reason"), value: doc.reason },
        ].filter(fact => fact?.value),
        table: {
            columns: [
                { label: t("receipt.bill") },
                { label: t("date"), tight: true },
                { label: t("payment.amount"), figure: true },
            ],
            rows: bills.map(bill => [
                entryName(bill, doc.party),
                format.date(bill.date),
                format.money(bill.amount),
            ]),
        },
        totals: [{ label: t("payment.amount"), value: format.money(doc.amount), strong: true }],
        summary:
            Number.isInteger(doc.balanceBefore) && !doc.reversed
                ? Object.entries(balances).map(([key, amount]) => ({
                      label: t(`receipt.${key}`),
                      value: balanceText(amount, format),
                  }))
                : [],
    };
};
