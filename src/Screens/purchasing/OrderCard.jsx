import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat, useLocationName, useShop } from "../../Hooks";
import { isOverReceived, OPEN_ORDER_STATUSES } from "../../Rules/purchasing/order";

export const STATUS_HUES = {
    draft: "grey",
    sent: "blue",
    partial: "orange",
    received: "green",
    cancelled: "red",
};

const OrderCard = ({ order, supplierName, onPress }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const today = useShop().today();
    const location = useLocationName(order.locationId);
    const { number, status, expectedDate, lines, total } = order;
    const awaited = expectedDate && OPEN_ORDER_STATUSES.includes(status);
    return (
        <TransactionCard
            icon="clipboard-list-outline"
            hue="orange"
            title={supplierName}
            subtitle={dotted(number, location ?? t("order.products", { count: lines.length }))}
            value={format.money(total)}
            pills={[
                { text: t(`order.status.${status}`), hue: STATUS_HUES[status] },
                isOverReceived(order) && { text: t("order.over"), hue: "red" },
                awaited && {
                    text: t("order.expectedOn", { date: format.date(expectedDate) }),
                    hue: expectedDate < today ? "red" : "grey",
                },
            ]}
            onPress={onPress}
        />
    );
};

export default OrderCard;
