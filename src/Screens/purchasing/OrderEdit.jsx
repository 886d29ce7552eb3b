import { useTranslation } from "react-i18next";
import { getOrder } from "../../Api/purchases";
import { useShopQuery } from "../../Hooks";
import LoadedPage from "../stock/LoadedPage";
import OrderForm from "./OrderForm";

const OrderEdit = ({ route }) => {
    const { t } = useTranslation("purchasing");
    const id = route.params?.id;
    const query = useShopQuery(id && getOrder, id);
    if (!id) return <OrderForm />;
    return (
        <LoadedPage query={query} title={t("order.edit")}>
            {order => <OrderForm order={order} />}
        </LoadedPage>
    );
};

export default OrderEdit;
