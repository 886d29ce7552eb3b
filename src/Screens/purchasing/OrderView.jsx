import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { saveOrder } from "../../Api/purchasing/orders";
import { Button, confirm, Notice, Page, Row } from "../../Components";
import { inPacks } from "../../Config/packText";
import { useAction, useFormat, useShop } from "../../Hooks";
import { isOverReceived, OPEN_ORDER_STATUSES } from "../../Rules/purchasing/order";
import PaperButtons from "../paper/PaperButtons";
import LinesCard from "./LinesCard";
import OrderCard from "./OrderCard";
import RelatedCard from "./RelatedCard";
import { useOrderPaper } from "./useOrderPaper";

const OrderView = ({ order }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const { navigate } = useNavigation();
    const { id, number, status, received, deliveries, products } = order;
    const isOpen = OPEN_ORDER_STATUSES.includes(status);
    const { paper, content, send } = useOrderPaper(order);
    const markSent = useAction(() => saveOrder(shop, { id, status: "sent" }));
    const cancel = useAction(async () => {
        const sure = await confirm({
            title: t("order.cancelTitle", { number }),
            message: t("order.cancelMessage"),
            confirmLabel: t("order.cancel"),
            cancelLabel: t("order.keep"),
            danger: true,
        });
        if (sure) await saveOrder(shop, { id, status: "cancelled" });
    });
    const arrived = ({ productId }) =>
        received[productId] > 0 &&
        t("order.arrived", {
            quantity: inPacks(format, received[productId], products[productId] ?? {}),
        });

    return (
        <Page
            title={t("order.title")}
            actions={[
                isOpen && {
                    icon: "pencil-outline",
                    label: t("order.edit"),
                    onPress: () => navigate("OrderEdit", { id }),
                },
            ]}
            footer={
                isOpen && (
                    <Row>
                        <Button
                            grow
                            kind={status === "draft" ? "solid" : "outline"}
                            icon="send-outline"
                            title={t("order.send")}
                            busy={send.busy}
                            onPress={send.run}
                        />
                        <Button
                            grow
                            kind={status === "draft" ? "outline" : "solid"}
                            icon="tray-arrow-down"
                            title={t("order.receive")}
                            onPress={() => navigate("Receive", { orderId: id })}
                        />
                    </Row>
                )
            }
        >
            <OrderCard order={order} supplierName={order.supplier?.name} />
            <Notice
                hue="orange"
                text={isOverReceived(order) && deliveries.length > 1 && t("order.overHint")}
            />
            <LinesCard record={order} noteOf={arrived} />
            <RelatedCard
                rows={deliveries.map(doc => ({
                    icon: "truck-check-outline",
                    title: doc.number,
                    subtitle: format.date(doc.date),
                    value: format.money(doc.total),
                    opens: ["Delivery", doc.id],
                }))}
            />
            <PaperButtons paper={paper} content={content} pdf={!isOpen}>
                {status === "draft" && (
                    <Button
                        grow
                        small
                        kind="tint"
                        icon="check"
                        title={t("order.markSent")}
                        onPress={markSent.run}
                    />
                )}
            </PaperButtons>
            {isOpen && (
                <Button kind="text" hue="red" title={t("order.cancel")} onPress={cancel.run} />
            )}
        </Page>
    );
};

export default OrderView;
