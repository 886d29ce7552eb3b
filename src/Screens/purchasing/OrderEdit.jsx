import { useTranslation } from "react-i18next";
import { getOrder } from "../../Api/purchasing/purchases";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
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
