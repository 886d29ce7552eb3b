import { getDailySummary } from "../../Api/reports/reports";
import { Card, Hero, ListRow } from "../../Components";
import { stacked } from "../../Config/phrases";
import { methodColumns, money, text } from "./columns";
import SalesChart from "./SalesChart";
import Sums from "./Sums";

const paidBy = (totals, view) => [
    ...methodColumns(totals, view).map(({ heading, cell }) => ({
        label: heading,
        amount: cell(totals),
    })),
    { label: view.t("figures.credit"), amount: totals.credit },
];

export default {
    read: getDailySummary,
    columns: ({ totals }, view) => [
        text("period"),
        text("saleCount"),
        ...["sales", "returns", "discount", "tax", "grossProfit"].map(money),
        ...methodColumns(totals, view),
        money("credit"),
    ],
    header: ({ totals, rows }, { t, shop, format, filter }) => (
        <>
            <Hero
                figures={["sales", "grossProfit"].map(name => ({
                    label: t(`figures.${name}`),
                    value: format.money(totals[name]),
                }))}
            />
            <SalesChart days={rows} period={filter.range} />
            <Sums
                title={t("daily.paid", { sales: t("saleCount", { count: totals.saleCount }) })}
                lines={paidBy(totals, { t, shop, format }).filter(
                    (line, n) => n === 0 || line.amount,
                )}
            />
        </>
    ),
    row: (day, { t, format, navigation, filter }) => (
        <Card
            onPress={() =>
                navigation.navigate("Sales", {
                    from: day.period,
                    to: day.period,
                    locationId: filter.locationId,
                })
            }
        >
            <ListRow
                chevron
                title={format.date(day.period)}
                subtitle={stacked(
                    t("saleCount", { count: day.saleCount }),
                    day.returns > 0 && t("daily.returned", { amount: format.money(day.returns) }),
                )}
                value={format.money(day.sales)}
                valueCaption={t("profitOf", { amount: format.money(day.grossProfit) })}
            />
        </Card>
    ),
};
