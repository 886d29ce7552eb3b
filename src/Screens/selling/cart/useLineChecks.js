import { getCartProducts, getLastPrices } from "../../../Api/selling/till";
import { useShop, useShopQuery } from "../../../Hooks";
import { lineWarnings } from "../../../Rules/selling/warnings";
import { quantityTaken } from "../../../stores/selling/cartState";
import { useCart, useCartState } from "../useTill";

const NONE = {};

/** What the cart's customer last paid, by `offerOf`. */
export const useLastPrices = () => {
    const customerId = useCartState(state => state.head.customerId);
    return useShopQuery(customerId && getLastPrices, customerId).data ?? NONE;
};

/** Today's `products` with these ids, once they are read, and `warningsOf(line)` from them. */
export const useLineChecks = ids => {
    const shop = useShop();
    const cart = useCart();
    const { correcting, date, taxing } = useCartState(state => state.head);
    const locationId = correcting?.locationId ?? cart.locationId;
    const products = useShopQuery(ids.length > 0 && getCartProducts, ids, locationId).data ?? NONE;
    const warningsOf = line => {
        const product = products[line.productId];
        // A product that the server refused may have been discarded since it was rung up.
        if (!product) return line.productId && products !== NONE ? ["archived"] : [];
        const found = lineWarnings(line, product, {
            taxing,
            date: correcting?.date ?? date ?? shop.today(),
            inCart: quantityTaken(cart.store.getState(), line.productId),
        });
        // Stock is not known until the history has arrived.
        return found.filter(warning => shop.historyReady || warning === "archived");
    };
    return { products, warningsOf };
};
