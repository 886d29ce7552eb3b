import { useTranslation } from "react-i18next";
import { getDelivery } from "../../Api/purchasing/purchases";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import SupplierReturnForm from "./SupplierReturnForm";

const SupplierReturn = ({ route }) => {
    const { t } = useTranslation("purchasing");
    const { supplierId, deliveryId } = route.params;
    const query = useShopQuery(deliveryId && getDelivery, deliveryId);
    if (!deliveryId) return <SupplierReturnForm supplierId={supplierId} />;
    return (
        <LoadedPage query={query} title={t("sendBack.title")}>
            {delivery => <SupplierReturnForm supplierId={supplierId} delivery={delivery} />}
        </LoadedPage>
    );
};

export default SupplierReturn;
