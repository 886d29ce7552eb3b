import { useNavigation, useRoute } from "@react-navigation/native";
import { getProduct } from "../../Api/products/products";
import { toast } from "../../Components";
import { useForm, useLocation, useRecordId, useShop, useShopQuery } from "../../Hooks";

export const useStockedProduct = (id, locationId) =>
    useShopQuery(id && getProduct, id, locationId).data;

/** A form that moves the route's product: `move(shop, values)` does it, and `done(document)` says so. */
export const useMoveForm = ({ initial, types, move, done }) => {
    const shop = useShop();
    const navigation = useNavigation();
    const { productId = null } = useRoute().params ?? {};
    const id = useRecordId();
    const form = useForm({
        initial: { productId, locationId: useLocation().id, qty: null, ...initial },
        types: { qty: "quantity", ...types },
        onSubmit: async values => {
            toast(done(await move(shop, { ...values, id })));
            navigation.goBack();
        },
    });
    return { form, product: useStockedProduct(form.values.productId, form.values.locationId) };
};
