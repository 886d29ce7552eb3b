import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getProduct } from "../../Api/products/products";
import { getStartingPrice } from "../../Api/purchasing/lines";
import { getOrder } from "../../Api/purchasing/purchases";
import { LoadedPage } from "../../Components";
import { useLocation, useShopQuery } from "../../Hooks";
import ReceiveForm from "./ReceiveForm";

const readStart = async (shop, line, orderId) => ({
    product: line.productId && (await getProduct(shop, line.productId)),
    price: line.productId && (await getStartingPrice(shop, line)),
    order: orderId && (await getOrder(shop, orderId)),
});

const Receive = ({ route }) => {
    const { t } = useTranslation("purchasing");
    const { productId, supplierId, orderId } = route.params ?? {};
    // A later switch of location must not start the form afresh.
    const [locationId] = useState(useLocation().id);
    const query = useShopQuery(readStart, { locationId, supplierId, productId }, orderId);
    return (
        <LoadedPage query={query} title={t("receive.title")}>
            {start => <ReceiveForm {...start} supplierId={supplierId} />}
        </LoadedPage>
    );
};

export default Receive;
