import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listOrders } from "../../Api/purchasing/purchases";
import { Button, Chips, Page, PagedList } from "../../Components";
import { usePagedQuery } from "../../Hooks";
import OrderCard, { STATUS_HUES } from "./OrderCard";

const Orders = ({ navigation }) => {
    const { t } = useTranslation("purchasing");
    const [status, setStatus] = useState("open");
    const query = usePagedQuery(listOrders, { status: status === "open" ? null : status });
    const options = ["open", ...Object.keys(STATUS_HUES)].map(value => ({
        value,
        label: t(`order.status.${value}`),
    }));
    const restock = () => navigation.navigate("Restock");
    return (
        <Page
            title={t("orders.title")}
            scroll={false}
            actions={[{ icon: "cart-arrow-down", label: t("restock.title"), onPress: restock }]}
            top={
                <Chips
                    label={t("orders.status")}
                    options={options}
                    value={status}
                    onChange={setStatus}
                />
            }
            footer={
                <Button
                    icon="plus"
                    title={t("order.new")}
                    onPress={() => navigation.navigate("OrderEdit")}
                />
            }
        >
            <PagedList
                query={query}
                empty={{
                    icon: "clipboard-list-outline",
                    hue: "orange",
                    title: t("orders.none"),
                    hint: t("orders.noneHint"),
                    action: { kind: "tint", title: t("orders.seeLow"), onPress: restock },
                }}
                renderItem={order => (
                    <OrderCard
                        order={order}
                        supplierName={order.supplierName}
                        onPress={() => navigation.navigate("Order", { id: order.id })}
                    />
                )}
            />
        </Page>
    );
};

export default Orders;
