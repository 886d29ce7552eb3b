import { useTranslation } from "react-i18next";
import { getOrder } from "../../Api/purchasing/purchases";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import OrderView from "./OrderView";

const Order = ({ route }) => {
    const { t } = useTranslation("purchasing");
    const query = useShopQuery(getOrder, route.params.id);
    return (
        <LoadedPage query={query} title={t("order.title")}>
            {order => <OrderView order={order} />}
        </LoadedPage>
    );
};

export default Order;
