import { useTranslation } from "react-i18next";
import { getOrder } from "../../Api/purchasing/purchases";
import { confirm } from "../../Components";
import { inPacks } from "../../Config/packText";
import { useFormat, useShop } from "../../Hooks";
import { OPEN_ORDER_STATUSES, outstandingLines } from "../../Rules/purchasing/order";
import { typedLinesOf } from "./typedLines";

/** What the Receive form does with the order that it keeps, as it was when linked, in `order`. */
export const useLinkedOrder = () => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();

    /** The form's fields for an order. No line is dropped, and typed quantities stay as they are. */
    const fieldsFor = (order, lines = []) => {
        const awaited = outstandingLines(order).map(line => {
            const quantity = inPacks(format, line.qty, order.products[line.productId] ?? {});
            return { ...line, note: t("receive.awaited", { quantity }) };
        });
        const others = lines.filter(line => !awaited.some(one => one.productId === line.productId));
        return {
            order,
            supplierId: order.supplierId,
            lines: lines.some(line => line.qty)
                ? lines
                : [...others, ...typedLinesOf(format, order, awaited)],
        };
    };

    /** Asks first if the order has been received or cancelled meanwhile, on any device. */
    const mayReceive = async linked => {
        const order = await getOrder(shop, linked.id);
        const seen = new Set(linked.deliveries.map(doc => doc.id));
        const since = order?.deliveries.filter(doc => !seen.has(doc.id)) ?? [];
        if (!order || (since.length === 0 && OPEN_ORDER_STATUSES.includes(order.status)))
            return true;
        const about = order.status === "cancelled" ? "cancelled" : "received";
        const numbers = order.deliveries.map(doc => doc.number).join(", ");
        return confirm({
            title: t(`receive.${about}.title`, { number: order.number }),
            message: t(`receive.${about}.message`, { numbers }),
            confirmLabel: t("receive.anyway"),
        });
    };

    return { fieldsFor, mayReceive };
};
