import { getSlowMovers } from "../../Api/reports/productReports";
import { Hero, Text } from "../../Components";
import StockValueCard from "../stock/StockValueCard";
import { money, quantity, text } from "./columns";

export default {
    read: getSlowMovers,
    pro: true,
    emptyKey: "slow",
    columns: [text("name"), text("sku"), quantity("qty"), text("unit"), money("value")],
    header: ({ since, to, value, rows }, { t, format }) => (
        <>
            <Hero
                figures={[
                    {
                        label: t("slow.count", { count: rows.length }),
                        value: format.count(rows.length),
                    },
                    { label: t("figures.value"), value: format.money(value) },
                ]}
            />
            <Text variant="caption" tone="muted">
                {t("slow.window", { from: format.date(since), to: format.date(to) })}
            </Text>
        </>
    ),
    row: product => <StockValueCard product={product} />,
};
