import { useTranslation } from "react-i18next";
import { getOrder } from "../../Api/purchases";
import { useShopQuery } from "../../Hooks";
import LoadedPage from "../stock/LoadedPage";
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
