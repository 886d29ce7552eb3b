import { dotted } from "../Config/phrases.js";
import { balanceText, billTexts, t } from "./entries.js";

// The papers that are made from `getBalances`.

const MOST_BILLS = 6;
const GROUPS = [0, 1, 2, 3, 4];

const figure = key => ({ label: t(key), figure: true });

const heading = (title, { area, date }, format) => ({
    name: [title, area, date].filter(Boolean).join(" "),
    title,
    facts: [
        { label: t("fields.area"), value: area, strong: true },
        { label: t("ageing.asOf"), value: format.date(date) },
    ],
});

/** One pair for each group of `ageing`. */
export const ageingPairs = (ageing, format) =>
    ageing.map((amount, n) => ({ label: t(`ageing.groups.${n}`), value: format.money(amount) }));

/** Everyone's balance on a date, with how late it is. */
export const balancesContent = (balances, format) => {
    const { kind, rows, owed, inCredit, ageing } = balances;
    const lateness = row =>
        GROUPS.filter(n => n > 0 && row.ageing[n] > 0).map(
            n => `${t(`ageing.groups.${n}`)}: ${format.money(row.ageing[n])}`,
        );
    return {
        ...heading(t(`${kind}.balances`), balances, format),
        table: {
            labelled: true,
            columns: [
                { label: t(`${kind}.one`) },
                { label: t("overdue") },
                figure("paper.balance"),
            ],
            rows: rows.map(row => [
                { text: row.name, note: dotted(format.phone(row.phone), row.area) },
                lateness(row).join("\n"),
                balanceText(row.balance, format),
            ]),
        },
        totals: [
            { label: t("paper.owed"), value: format.money(owed), strong: true },
            { label: t("list.inCredit"), value: inCredit > 0 && format.money(inCredit) },
        ],
        summary: ageingPairs(ageing, format),
    };
};

/** The same as the `columns` and `rows` of a spreadsheet. */
export const balancesTable = ({ rows }) => ({
    columns: [
        ...["name", "phone", "area"].map(key => ({ key, heading: t(`fields.${key}`) })),
        { key: "balance", heading: t("paper.balance"), type: "money" },
        ...GROUPS.map(key => ({ key, heading: t(`ageing.groups.${key}`), type: "money" })),
    ],
    rows: rows.map(row => ({ ...row, ...row.ageing })),
});

/** What a collector carries: each debtor with their bills, and room to write down what they paid. */
export const collectionContent = (balances, format) => ({
    ...heading(t("round.title"), balances, format),
    table: {
        labelled: true,
        columns: [
            { label: t("customer.one") },
            { label: t("payment.bills"), sheetOnly: true },
            ...["overdue", "paper.balance", "round.collected"].map(figure),
        ],
        rows: balances.rows.map(row => [
            {
                text: row.name,
                note: dotted(format.phone(row.phone), row.address, !balances.area && row.area),
            },
            billTexts(row.bills, MOST_BILLS, row.kind, format).join("\n"),
            row.overdue > 0 ? format.money(row.overdue) : "",
            format.money(row.balance),
            "__________",
        ]),
    },
    totals: [
        { label: t("overdue"), value: format.money(balances.overdue) },
        { label: t("paper.owed"), value: format.money(balances.owed), strong: true },
    ],
});
