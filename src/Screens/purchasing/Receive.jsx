import { useTranslation } from "react-i18next";
import { getProduct } from "../../Api/products/products";
import { getOrder } from "../../Api/purchasing/purchases";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import ReceiveForm from "./ReceiveForm";

const readStart = async (shop, productId, orderId) => ({
    product: productId && (await getProduct(shop, productId)),
    order: orderId && (await getOrder(shop, orderId)),
});

const Receive = ({ route }) => {
    const { t } = useTranslation("purchasing");
    const { productId, supplierId, orderId } = route.params ?? {};
    const query = useShopQuery(readStart, productId, orderId);
    return (
        <LoadedPage query={query} title={t("receive.title")}>
            {start => <ReceiveForm {...start} supplierId={supplierId} />}
        </LoadedPage>
    );
};

export default Receive;
