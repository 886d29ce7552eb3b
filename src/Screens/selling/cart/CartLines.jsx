import { memo } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../../Components";
import { useCartState } from "../useTill";
import CartLine from "./CartLine";
import LastPricesButton from "./LastPricesButton";
import { useLastPrices } from "./useLineChecks";

/** The cart, newest line first, so that what was just scanned is in view. */
const CartLines = () => {
    const { t } = useTranslation("selling");
    const keys = useCartState(state => state.keys);
    const lastPrices = useLastPrices();
    return (
        <PagedList
            items={keys}
            keyOf={String}
            renderItem={key => <CartLine lineKey={key} lastPrices={lastPrices} />}
            footer={<LastPricesButton lastPrices={lastPrices} />}
            empty={{ icon: "cart-outline", title: t("cart.empty"), hint: t("cart.emptyHint") }}
        />
    );
};

export default memo(CartLines);
