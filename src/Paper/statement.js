import { balanceText, lineNamer, t } from "./entries.js";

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
