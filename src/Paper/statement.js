import i18next from "../Config/i18n.js";
import { usualDirection } from "../Rules/ledger.js";

const t = (key, values) => i18next.t(`contacts:${key}`, values);

/** "Sale A-12", "Payment A-P3": a ledger entry of a customer or supplier, in words. */
export const entryName = ({ kind, number, amount }, party) => {
    const name = t(`entries.${kind === "payment" && amount > 0 ? `${party}Refund` : kind}`);
    return [name, number].filter(Boolean).join(" ");
};

/** The same for a statement's lines, where a reversal names what it undoes. */
export const lineNamer = ({ lines, account }) => {
    const byId = new Map(lines.map(line => [line.id, line]));
    return line => {
        const undone = byId.get(line.reverses);
        if (!undone) return entryName(line, account.kind);
        return t(`entries.${line.kind}Of`, { entry: entryName(undone, account.kind) });
    };
};

// The contact reads the paper too, so "you" would be unclear on it.
const balanceText = (amount, format) =>
    amount < 0 ? t("paper.inCredit", { amount: format.money(-amount) }) : format.money(amount);

export const statementContent = ({ statement, standing, period, today }, format) => {
    const { account, opening, lines, closing } = statement;
    const nameOf = lineNamer(statement);
    const figure = key => ({ label: t(`paper.${key}`), figure: true });
    const rowOf = line => [
        format.date(line.date),
        { text: nameOf(line), note: line.due && t("dueOn", { date: format.date(line.due) }) },
        line.amount > 0 ? format.money(line.amount) : "",
        line.amount < 0 ? format.money(-line.amount) : "",
        balanceText(line.balance, format),
    ];
    return {
        name: `${t("statement.title")} ${account.name}`,
        title: t("statement.title"),
        facts: [
            { label: t(`${account.kind}.one`), value: account.name, strong: true },
            { label: t("fields.address"), value: account.address },
            { label: t("fields.phone"), value: format.phone(account.phone) },
            { label: t("fields.taxNumber"), value: account.taxNumber },
            { label: t("range.label"), value: format.period(period) },
            { label: t("paper.made"), value: format.date(today) },
        ],
        table: {
            columns: [
                { label: t("date"), tight: true },
                { label: t("paper.entry") },
                ...["billed", "credited", "balance"].map(figure),
            ],
            rows: [
                [
                    format.date(period.from),
                    t("statement.opening"),
                    "",
                    "",
                    balanceText(opening, format),
                ],
                ...lines.map(rowOf),
            ],
        },
        totals: [
            { label: t("statement.closing"), value: balanceText(closing, format), strong: true },
        ],
        summary:
            standing.owed > 0
                ? [
                      {
                          label: t("paper.openOn", { date: format.date(today) }),
                          value: format.money(standing.owed),
                          strong: true,
                      },
                      ...standing.ageing.map((amount, n) => ({
                          label: t(`ageing.groups.${n}`),
                          value: format.money(amount),
                      })),
                  ]
                : [],
    };
};

/** The receipt of a payment or a write-off, with the `bills` that it names. */
export const paymentContent = (doc, bills, format) => {
    const isPayment = doc.kind === "payment";
    const title = t(`receipt.${isPayment ? doc.direction : "writeOff"}`);
    const change = doc.direction === usualDirection(doc.party) ? -doc.amount : doc.amount;
    const balances = { before: doc.balanceBefore, after: doc.balanceBefore + change };
    return {
        name: `${title} ${doc.number}`,
        title,
        mark: doc.reversed && t("status.reversed"),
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
