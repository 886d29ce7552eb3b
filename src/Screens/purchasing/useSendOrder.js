import { useTranslation } from "react-i18next";
import { saveOrder } from "../../Api/purchasing/orders";
import { useAction, useFormat, useLocationName, useShop } from "../../Hooks";
import { orderContent } from "../../Paper/order";
import { dayOf } from "../../Rules/dates";
import { usePaper } from "../paper/usePaper";

/** Shares an order as a PDF. A draft becomes sent, unless sharing fails or is cancelled. */
export const useSendOrder = order => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper("a4");
    const location = useLocationName(order.locationId);
    return useAction(async () => {
        const date = dayOf(order.createdAt, shop.business.timeZone);
        const outcome = await paper.share(orderContent(order, { t, format, date, location }));
        if (outcome && outcome !== "cancelled" && order.status === "draft")
            await saveOrder(shop, { id: order.id, status: "sent" });
    });
};
