import moment from "moment";
import { useTranslation } from "react-i18next";
import { getMonthlyTotals, listUsualProducts, RECENT_BILLS } from "../../../Api/contacts/habits";
import { Card, Column, LabelValue, ListRow, Loaded, ProgressBar, Text } from "../../../Components";
import { lineQuantity } from "../../../Config/packText";
import { useFormat, useShopQuery } from "../../../Hooks";
import HistoryGap from "./HistoryGap";

const loadHabits = async (shop, id) => ({
    months: await getMonthlyTotals(shop, id),
    products: await listUsualProducts(shop, id),
});

const Habits = ({ account, onProduct }) => {
    const { t } = useTranslation("contacts", { keyPrefix: "history" });
    const format = useFormat();
    const drawMonth = ({ month, total }, _, months) => {
        const label = moment.utc(month).format("MMM YYYY");
        return (
            <Column key={month} gap="xxs">
                <LabelValue label={label} value={format.money(total)} />
                <ProgressBar
                    label={label}
                    value={Math.max(total, 0) / Math.max(1, ...months.map(one => one.total))}
                />
            </Column>
        );
    };
    const drawProduct = ({ id, name, times, date, price, ...line }) => (
        <ListRow
            key={id}
            title={name}
            subtitle={t("times", {
                count: times,
                qty: lineQuantity(format, line),
                date: format.date(date),
            })}
            value={format.money(price)}
            onPress={() => onProduct(name)}
        />
    );
    return (
        <Loaded query={useShopQuery(loadHabits, account.id)}>
            {({ months, products }) => (
                <>
                    <HistoryGap />
                    <Card title={t("products")}>
                        <Text variant="caption" tone="muted">
                            {products.length > 0
                                ? t("productsHint", { count: RECENT_BILLS })
                                : t("noProducts")}
                        </Text>
                        {products.map(drawProduct)}
                    </Card>
                    <Card title={t("byMonth")}>{months.map(drawMonth)}</Card>
                </>
            )}
        </Loaded>
    );
};

export default Habits;
