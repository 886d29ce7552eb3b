import { dotted } from "../Config/phrases.js";
import { ageingPairs } from "./balances.js";
import { balanceText, entryName, howToPayText, lineDetails, t } from "./entries.js";

/** The statement that is shared. It leaves out mistakes, which never counted. */
export const statementContent = ({ statement, period, today, business }, format) => {
    const { account, opening, lines, closing, owed, ageing, agedOn } = statement;
    const figure = key => ({ label: t(`paper.${key}`), figure: true });
    const rowOf = line => [
        format.date(line.date),
        {
            text: entryName(line, account.kind),
            note: dotted(
                lineDetails(line, format),
                line.due && `${t("paper.due")} ${format.date(line.due)}`,
            ),
        },
        line.amount > 0 ? format.money(line.amount) : "",
        line.amount < 0 ? format.money(-line.amount) : "",
        balanceText(line.balance, format),
    ];
    const open = {
        label: t("paper.openOn", { date: format.date(agedOn) }),
        value: format.money(owed),
        strong: true,
    };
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
            labelled: true,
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
                ...lines.filter(line => !line.mistaken).map(rowOf),
            ],
        },
        totals: [
            { label: t("statement.closing"), value: balanceText(closing, format), strong: true },
        ],
        summary: owed > 0 ? [open, ...ageingPairs(ageing, format)] : [],
        footer: account.kind === "customer" && closing > 0 && howToPayText(business),
    };
};
