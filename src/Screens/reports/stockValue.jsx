import { getStockValue } from "../../Api/reports/productReports";
import { Hero, Text } from "../../Components";
import { stacked } from "../../Config/phrases";
import StockValueCard from "../stock/StockValueCard";
import { money, quantity, text } from "./columns";
import Sums from "./Sums";

const ALWAYS = ["opening", "goodsIn", "goodsOut"];
const IF_ANY = ["losses", "gains", "neverEntered", "revalued"];

const linesOf = (report, t) =>
    [...ALWAYS, ...IF_ANY.filter(name => report[name] !== 0), "closing"].map(name => ({
        label: t(`stock:value.${name}`),
        amount: report[name],
        total: name === "closing",
    }));

export default {
    read: getStockValue,
    // Goods may have come and gone in a period that ends with no stock.
    isEmpty: ({ rows, ...figures }) => rows.length === 0 && !Object.values(figures).some(Boolean),
    emptyKey: "stock:value",
    columns: [text("name"), text("sku"), quantity("qty"), text("unit"), money("value")],
    csvRows: (report, { t }) => [
        ...linesOf(report, t).map(({ label, amount }) => ({ name: label, value: amount })),
        ...report.rows,
    ],
    header: (report, { t, format }) => (
        <>
            <Hero figures={[{ label: t("figures.value"), value: format.money(report.closing) }]} />
            <Sums title={t("stock:value.card")} lines={linesOf(report, t)}>
                <Text variant="caption" tone="muted">
                    {stacked(
                        t("stock:value.basis"),
                        report.neverEntered !== 0 && t("stock:value.neverEnteredIs"),
                    )}
                </Text>
            </Sums>
            {report.rows.length > 0 && (
                <Text role="heading" aria-level={2} variant="name">
                    {t("stock:value.byProduct")}
                </Text>
            )}
        </>
    ),
    row: product => <StockValueCard product={product} />,
};
