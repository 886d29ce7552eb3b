import { getSlowMovers } from "../../Api/reports/productReports";
import { Card, Hero, ListRow, Text } from "../../Components";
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
    row: (product, { t, format }) => (
        <Card>
            <ListRow
                title={product.name}
                subtitle={product.sku}
                value={format.money(product.value)}
                valueCaption={t("slow.inStock", {
                    quantity: format.quantity(product.qty, product.unit),
                })}
            />
        </Card>
    ),
};
