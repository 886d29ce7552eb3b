import { getTopProducts, TOP_SORTS } from "../../Api/reports/productReports";
import { Card, Chips, ListRow, ProgressBar, Text } from "../../Components";
import UncostedNotice from "../stock/UncostedNotice";
import { money, quantity, text } from "./columns";

const SHOWN = 100;

export default {
    read: (shop, filter) => getTopProducts(shop, { ...filter, limit: SHOWN }),
    readAll: getTopProducts,
    columns: [
        text("name"),
        text("sku"),
        quantity("sold"),
        text("unit"),
        money("revenue"),
        money("grossProfit"),
        money("uncosted"),
    ],
    header: ({ rows }, { t, filter, sort, setSort }) => (
        <>
            <UncostedNotice filter={filter.query} />
            <Chips
                label={t("top.sort")}
                options={TOP_SORTS.map(value => ({ value, label: t(`top.${value}`) }))}
                value={sort}
                onChange={setSort}
            />
            {rows.length === SHOWN && (
                <Text variant="caption" tone="muted">
                    {t("stock:top.first", { count: SHOWN })}
                </Text>
            )}
        </>
    ),
    row: (product, { t, format, sort, index, rows, navigation }) => (
        <Card onPress={() => navigation.navigate("Product", { id: product.id })}>
            <ListRow
                title={t("top.ranked", { rank: index + 1, name: product.name ?? t("missing") })}
                subtitle={t("top.quantity", {
                    quantity: format.quantity(product.sold, product.unit),
                })}
                value={format.money(product.revenue)}
                valueCaption={t("profitOf", { amount: format.money(product.grossProfit) })}
            />
            {product.uncosted > 0 && (
                <Text variant="caption" tone="orange">
                    {t("stock:uncosted.part", { amount: format.money(product.uncosted) })}
                </Text>
            )}
            <ProgressBar
                label={t("againstBest")}
                value={product[sort] / Math.max(rows[0][sort], 1)}
            />
        </Card>
    ),
};
