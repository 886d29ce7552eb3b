import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { getProduct } from "../../../Api/products/products";
import { showFailure, toast } from "../../../Components";
import { useLocation, useShop } from "../../../Hooks";
import { useCart } from "./useCart";

/** Acts once on what another screen brought: a customer, a past sale or a new product. */
export const useArrivals = () => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const cart = useCart();
    const location = useLocation();
    const navigation = useNavigation();
    const { customerId, againFromId, addProductId } = useRoute().params ?? {};

    const take = useEffectEvent(async () => {
        navigation.setParams({
            customerId: undefined,
            againFromId: undefined,
            addProductId: undefined,
        });
        const { head, ids } = cart.store.getState();
        const forAnother = customerId && customerId !== head.customerId;
        if (ids.length > 0 && (againFromId || forAnother)) {
            await cart.park();
            toast(t("parked.made"));
        }
        if (againFromId) {
            const names = await cart.sellAgain(againFromId, location.id);
            if (names.length > 0)
                toast(t("cart.leftOut", { names: names.join(", ") }), { error: true });
        }
        if (customerId) await cart.setCustomer(customerId);
        if (addProductId) await cart.add(await getProduct(shop, addProductId));
    });

    useEffect(() => {
        if (customerId || againFromId || addProductId) take().catch(showFailure);
    }, [customerId, againFromId, addProductId]);
};
