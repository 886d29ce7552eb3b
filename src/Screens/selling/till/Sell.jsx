import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { LoadedPage } from "../../../Components";
import { useShop } from "../../../Hooks";
import { openCart } from "../../../stores/cart";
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
    const query = useQuery({
        queryKey: ["cart"],
        queryFn: () => cartOf(shop),
        structuralSharing: false,
    });

    return (
        <LoadedPage title={t("title")} query={query}>
            {cart => (
                <CartContext value={cart}>
                    <Till />
                </CartContext>
            )}
        </LoadedPage>
    );
};

export default Sell;
