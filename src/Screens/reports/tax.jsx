import moment from "moment";
import { getTaxReport } from "../../Api/reports/reports";
import { Hero, Text } from "../../Components";
import { minus } from "../../Rules/arithmetic";
import { money, rateColumns, text } from "./columns";
import Sums from "./Sums";

const linesOf = (figures, { t, format }) => {
    const { byRate, untaxed, taxPaid, taxDue } = figures;
    const line = (name, amount, total) => ({ label: t(`figures.${name}`), amount, total });
    const atRate = (name, rate, amount) => ({
        label: t(`tax.${name}`, { rate: format.percent(rate) }),
        amount,
    });
    return [
        ...byRate
            .filter(({ base, tax }) => base || tax)
            .flatMap(({ rate, base, tax }) => [
                atRate("baseAt", rate, base),
                atRate("taxAt", rate, tax),
            ]),
        untaxed !== 0 && line("untaxed", untaxed),
        line("tax", figures.tax, true),
        taxPaid !== 0 && line("taxPaid", minus(taxPaid)),
        taxPaid !== 0 && line(taxDue < 0 ? "taxToClaim" : "taxDue", Math.abs(taxDue), true),
    ];
};

export default {
    read: getTaxReport,
    pro: true,
    columns: ({ totals }, view) => [
        text("period"),
        ...["taxed", "untaxed", "tax", "sales", "taxPaid", "taxDue"].map(money),
        ...rateColumns(totals, view),
    ],
    header: ({ totals, rows }, view) => (
        <>
            <Hero
                figures={["tax", totals.taxPaid ? "taxPaid" : "taxed"].map(name => ({
                    label: view.t(`figures.${name}`),
                    value: view.format.money(totals[name]),
                }))}
            />
            <Text variant="caption" tone="muted">
                {view.t("tax.basis")}
            </Text>
            {rows.length > 1 && <Sums title={view.t("tax.whole")} lines={linesOf(totals, view)} />}
        </>
    ),
    row: (month, view) => (
        <Sums title={moment.utc(month.period).format("MMMM YYYY")} lines={linesOf(month, view)} />
    ),
};
