import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { EmptyState, Loaded, Page } from "../../Components";
import { useLocation, useShop } from "../../Hooks";
import { openCart } from "../../stores/cart";
import Till from "./Till";
import { CartContext } from "./useCart";

// Sell can be in the stack twice, and both must hold the same cart.
const carts = new WeakMap();

const cartOf = shop => {
    if (!carts.has(shop)) {
        carts.set(shop, openCart(shop));
        carts.get(shop).catch(() => carts.delete(shop));
    }
    return carts.get(shop);
};

const Sell = () => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const location = useLocation();
    const query = useQuery({
        queryKey: ["cart"],
        queryFn: () => cartOf(shop),
        structuralSharing: false,
    });

    if (query.data && location) {
        return (
            <CartContext value={query.data}>
                <Till />
            </CartContext>
        );
    }
    return (
        <Page title={t("title")}>
            <Loaded query={query}>
                {() => (
                    <EmptyState
                        icon="store-off-outline"
                        title={t("noLocation")}
                        hint={t("noLocationHint")}
                    />
                )}
            </Loaded>
        </Page>
    );
};

export default Sell;
