import { getDailySummary } from "../../Api/reports/reports";
import { Card, Hero, ListRow } from "../../Components";
import { money, text } from "./columns";
import SalesChart from "./SalesChart";
import Sums from "./Sums";

const withTakings = totals => {
    const { cash = 0, card = 0, transfer = 0 } = totals.by.takings;
    return { ...totals, cashSales: cash, cardSales: card, transferSales: transfer };
};

export default {
    async read(shop, filter) {
        const { totals, rows } = await getDailySummary(shop, filter);
        return { totals: withTakings(totals), rows: rows.map(withTakings) };
    },
    columns: [
        text("period"),
        text("saleCount"),
        ...[
            "sales",
            "returns",
            "discount",
            "tax",
            "grossProfit",
            "cashSales",
            "cardSales",
            "transferSales",
            "credit",
        ].map(money),
    ],
    header: ({ totals, rows }, { t, format, filter }) => (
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
                lines={["cashSales", "cardSales", "transferSales", "credit"].map(name => ({
                    label: t(`figures.${name}`),
                    amount: totals[name],
                }))}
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
                subtitle={[
                    t("saleCount", { count: day.saleCount }),
                    day.returns > 0 && t("daily.returned", { amount: format.money(day.returns) }),
                ]
                    .filter(Boolean)
                    .join("\n")}
                value={format.money(day.sales)}
                valueCaption={t("profitOf", { amount: format.money(day.grossProfit) })}
            />
        </Card>
    ),
};
