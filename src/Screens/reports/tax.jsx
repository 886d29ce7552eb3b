import moment from "moment";
import { getTaxReport } from "../../Api/reports/reports";
import { Hero, Text } from "../../Components";
import { money, text } from "./columns";
import Sums from "./Sums";

const PARTS = ["taxBase", "untaxed", "tax", "sales"];

export default {
    read: getTaxReport,
    pro: true,
    columns: [text("period"), ...PARTS.map(money)],
    header: ({ totals }, { t, format }) => (
        <>
            <Hero
                figures={["tax", "taxBase"].map(name => ({
                    label: t(`figures.${name}`),
                    value: format.money(totals[name]),
                }))}
            />
            <Text variant="caption" tone="muted">
                {t("tax.basis")}
            </Text>
        </>
    ),
    row: (month, { t }) => (
        <Sums
            title={moment.utc(month.period).format("MMMM YYYY")}
            lines={PARTS.map(name => ({
                label: t(`figures.${name}`),
                amount: month[name],
                total: name === "sales",
            }))}
        />
    ),
};
