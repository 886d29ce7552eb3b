import { memo } from "react";
import { useTranslation } from "react-i18next";
import { productIdsOf } from "../../../Api/selling/till";
import { Notice, showFailure } from "../../../Components";
import { useShop } from "../../../Hooks";
import { levelOf } from "../../../Rules/selling/prices";
import { taxingOf } from "../../../Rules/selling/tax";
import { isOutdated } from "../../../Rules/selling/warnings";
import LastPricesButton from "../cart/LastPricesButton";
import { useLastPrices, useLineChecks } from "../cart/useLineChecks";
import { useCart, useCartState } from "../useTill";

/** What is worth knowing about the whole cart before it is paid for. None of it blocks the sale. */
const CartChecks = ({ account }) => {
    const { t } = useTranslation("selling");
    const { business } = useShop();
    const cart = useCart();
    const state = useCartState(all => all);
    const { head } = state;
    const lines = [...state.lines.values()];
    const { products, warningsOf } = useLineChecks(productIdsOf(lines));

    const customer = account ?? head.customer;
    const levelId = levelOf(business, customer);
    const isStale =
        Object.entries(taxingOf(business, customer)).some(
            ([name, now]) => head.taxing[name] !== now,
        ) ||
        lines.some(
            line => products[line.productId] && isOutdated(line, products[line.productId], levelId),
        );

    const names = {};
    for (const line of lines) {
        for (const warning of warningsOf(line)) (names[warning] ??= new Set()).add(line.name);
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
            <LastPricesButton lastPrices={useLastPrices()} />
            <Notice hue="orange" text={warnings.join("\n")} />
            {isStale && !head.correcting && (
                <Notice
                    text={t("cart.stale")}
                    action={{
                        title: t("cart.reprice"),
                        onPress: () => cart.reprice().catch(showFailure),
                    }}
                />
            )}
        </>
    );
};

export default memo(CartChecks);
