import { getTopProducts } from "../../Api/reports/productReports";
import { Card, Chips, ListRow, ProgressBar } from "../../Components";
import { money, quantity, text } from "./columns";

const SORTS = ["revenue", "grossProfit", "sold"];

export default {
    read: getTopProducts,
    columns: [
        text("name"),
        text("sku"),
        quantity("sold"),
        text("unit"),
        money("revenue"),
        money("grossProfit"),
    ],
    header: (_, { t, sort, setSort }) => (
        <Chips
            label={t("top.sort")}
            options={SORTS.map(value => ({ value, label: t(`top.${value}`) }))}
            value={sort}
            onChange={setSort}
        />
    ),
    row: (product, { t, format, sort, index, rows }) => (
        <Card>
            <ListRow
                title={t("top.ranked", { rank: index + 1, name: product.name ?? t("missing") })}
                subtitle={t("top.quantity", {
                    quantity: format.quantity(product.sold, product.unit),
                })}
                value={format.money(product.revenue)}
                valueCaption={t("profitOf", { amount: format.money(product.grossProfit) })}
            />
            <ProgressBar
                label={t("againstBest")}
                value={product[sort] / Math.max(rows[0][sort], 1)}
            />
        </Card>
    ),
};
