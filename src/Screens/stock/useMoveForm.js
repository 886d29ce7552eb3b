import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getProduct } from "../../Api/products/products";
import { confirm, toast } from "../../Components";
import { useForm, useFormat, useLocation, useRecordId, useShop, useShopQuery } from "../../Hooks";

export const useStockedProduct = (id, locationId) =>
    useShopQuery(id && getProduct, id, locationId).data;

/**
 * A form that moves the route's product: `move(shop, values)` does it, and `done(document)` says so.
 * It asks first if `taken(values)` is more than the stock, or than the batch whose `expiry` was picked.
 */
export const useMoveForm = ({ initial, types, aliases, taken = ({ qty }) => qty, move, done }) => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const { productId = null } = useRoute().params ?? {};
    const id = useRecordId();

    const mayTake = async (qty, values) => {
        const now =
            values.productId && (await getProduct(shop, values.productId, values.locationId));
        if (!now || !(qty > 0) || !shop.historyReady) return true;
        const batch = qty <= now.qty && now.batches.find(({ expiry }) => expiry === values.expiry);
        const held = (batch || now).qty;
        if (qty <= held) return true;
        return confirm({
            title: t("beyond.title"),
            message: t(batch ? "beyond.batch" : "beyond.level", {
                name: now.name,
                held: format.quantity(held, now.unit),
                taken: format.quantity(qty, now.unit),
            }),
            confirmLabel: t("beyond.confirm"),
        });
    };

    const form = useForm({
        initial: {
            productId,
            locationId: useLocation().id,
            qty: null,
            expiry: undefined,
            ...initial,
        },
        types: { qty: "quantity", ...types },
        aliases,
        onSubmit: async values => {
            if (!(await mayTake(taken(values), values))) return false;
            toast(done(await move(shop, { ...values, id })));
            return navigation.goBack();
        },
    });
    const { locationId } = form.values;
    const product = useStockedProduct(form.values.productId, locationId);
    const params = { locationId, tracked: true };
    return { form, product, productField: { product, params, ...form.field("productId") } };
};
