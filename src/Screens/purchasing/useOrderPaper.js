import { useTranslation } from "react-i18next";
import { saveOrder } from "../../Api/purchasing/orders";
import { useAction, useFormat, useLocationName, useShop } from "../../Hooks";
import { orderContent } from "../../Paper/order";
import { dayOf } from "../../Rules/dates";
import { usePaper } from "../paper/usePaper";

/**
 * An order's `paper` and `content()`, and `send`, which shares it as a PDF. A draft then becomes sent,
 * unless sharing fails or is cancelled.
 */
export const useOrderPaper = order => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper("a4");
    const location = useLocationName(order.locationId);
    const content = () => {
        const date = dayOf(order.createdAt, shop.business.timeZone);
        return orderContent(order, { t, format, date, location });
    };
    const send = useAction(async () => {
        const outcome = await paper.share(content());
        if (outcome && outcome !== "cancelled" && order.status === "draft")
            await saveOrder(shop, { id: order.id, status: "sent" });
    });
    return { paper, content, send };
};
