import { useTranslation } from "react-i18next";
import { Button, showFailure } from "../../../Components";
import { offerOf } from "../../../Rules/selling/cart";
import { useCart, useCartState } from "../useTill";

/** Shows while some line's price is not the one that the customer last paid. */
const LastPricesButton = ({ lastPrices }) => {
    const { t } = useTranslation("selling");
    const cart = useCart();
    const differs = line =>
        (lastPrices[offerOf(line)]?.unitPrice ?? line.unitPrice) !== line.unitPrice;
    const isOfUse = useCartState(
        ({ head, lines }) =>
            Boolean(head.customerId) &&
            [...lines.values()].some(line => !line.typed && differs(line)),
    );
    if (!isOfUse) return null;
    return (
        <Button
            small
            kind="tint"
            icon="history"
            title={t("cart.lastPrices")}
            onPress={() => cart.takeLastPrices().catch(showFailure)}
        />
    );
};

export default LastPricesButton;
