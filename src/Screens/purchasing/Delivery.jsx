import { useTranslation } from "react-i18next";
import { getDelivery } from "../../Api/purchasing/purchases";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import DeliveryView from "./DeliveryView";

const Delivery = ({ route }) => {
    const { t } = useTranslation("purchasing");
    const query = useShopQuery(getDelivery, route.params.id);
    return (
        <LoadedPage query={query} title={t("delivery.kinds.delivery")}>
            {doc => <DeliveryView doc={doc} />}
        </LoadedPage>
    );
};

export default Delivery;
