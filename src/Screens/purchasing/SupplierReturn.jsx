import { useTranslation } from "react-i18next";
import { getDelivery } from "../../Api/purchases";
import { useShopQuery } from "../../Hooks";
import LoadedPage from "../stock/LoadedPage";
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
