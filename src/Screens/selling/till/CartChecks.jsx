import { memo } from "react";
import { useTranslation } from "react-i18next";
import { getCartProducts } from "../../../Api/selling/carts";
import { Notice, showFailure } from "../../../Components";
import { useLocation, useShop, useShopQuery } from "../../../Hooks";
import { lineWarnings } from "../../../Rules/selling/cart";
import { useCart, useCartState } from "./useCart";

/** What is worth knowing about the whole cart before it is paid for. None of it blocks the sale. */
const CartChecks = () => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const cart = useCart();
    const {
        head: { taxing },
        ids,
        lines,
    } = useCartState(state => state);
    const products = useShopQuery(getCartProducts, ids, useLocation().id).data;
    if (!products) return null;

    const { taxRate, pricesIncludeTax } = shop.business;
    let stale = taxing.taxRate !== taxRate || taxing.pricesIncludeTax !== pricesIncludeTax;
    const names = {};
    const today = shop.today();
    for (const line of lines.values()) {
        const product = products[line.productId];
        if (!product) continue;
        stale ||= product.price !== line.listPrice || product.taxable !== line.taxable;
        for (const warning of lineWarnings(line, product, { today, taxing }))
            (names[warning] ??= []).push(line.name);
    }
    const warnings = Object.entries(names).map(([warning, [name, ...others]]) =>
        t(others.length > 0 ? "warning.several" : "warning.single", {
            warning: t(`warning.${warning}`),
            name,
            others: others.length,
        }),
    );
    return (
        <>
            {shop.historyReady && <Notice hue="orange" text={warnings.join("\n")} />}
            {stale && (
                <Notice
                    text={t("cart.stale")}
                    action={{
                        title: t("cart.reprice"),
                        onPress: () => cart.reprice(products).catch(showFailure),
                    }}
                />
            )}
        </>
    );
};

export default memo(CartChecks);
