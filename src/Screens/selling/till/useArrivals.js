import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { getProduct } from "../../../Api/products/products";
import { showFailure, toast } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useShop } from "../../../Hooks";

const t = wordsIn("selling");

const TAKEN = {
    customerId: undefined,
    againFromId: undefined,
    correcting: undefined,
    addProductId: undefined,
};

/** Acts once on what another screen brought: a customer, a sale to repeat or correct, a new product. */
export const useArrivals = ({ cart, tap }) => {
    const shop = useShop();
    const navigation = useNavigation();
    const { customerId, againFromId, correcting, addProductId } = useRoute().params ?? {};

    const take = useEffectEvent(async () => {
        navigation.setParams(TAKEN);
        const { head, parked } = cart.store.getState();
        let leftOut = [];
        if (correcting) await cart.correct(correcting);
        else if (againFromId) leftOut = await cart.sellAgain(againFromId);
        else if (customerId && customerId !== head.customerId) await cart.park();
        if (cart.store.getState().parked > parked) toast(t("parked.made"));
        if (leftOut.length > 0)
            toast(t("cart.leftOut", { names: leftOut.join(", ") }), { error: true });
        if (customerId) await cart.setCustomer(customerId);
        if (addProductId) await tap(await getProduct(shop, addProductId));
    });

    useEffect(() => {
        if (customerId || againFromId || correcting || addProductId) take().catch(showFailure);
    }, [customerId, againFromId, correcting, addProductId]);
};
