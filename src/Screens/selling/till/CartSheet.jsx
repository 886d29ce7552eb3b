import { useTranslation } from "react-i18next";
import { Button, Column, confirm, LabelValue, Row, Sheet, toast } from "../../../Components";
import { useAction, useFormat } from "../../../Hooks";
import { breakdownOf } from "../../../Paper/receipt";
import CartBar from "./CartBar";
import CartLines from "./CartLines";
import { useCart, useCartFigures, useCartState } from "./useCart";

const CartSheet = ({ onCharge, onClose }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const cart = useCart();
    const figures = useCartFigures();
    const taxing = useCartState(state => state.head.taxing);
    const count = useCartState(state => state.ids.length);

    const park = useAction(async () => {
        onClose();
        await cart.park();
        toast(t("parked.made"));
    });
    const clear = useAction(async () => {
        const asked = {
            title: t("cart.clearTitle"),
            message: t("cart.clearMessage", { count }),
            confirmLabel: t("cart.clear"),
            danger: true,
        };
        if (!(await confirm(asked))) return;
        onClose();
        await cart.clear();
    });

    const footer = (
        <>
            <Column gap="xxs">
                {breakdownOf({ ...figures, ...taxing }, { t, format }).map(row => (
                    <LabelValue key={row.label} {...row} />
                ))}
            </Column>
            <Row>
                <Button
                    grow
                    small
                    kind="tint"
                    icon="pause"
                    title={t("parked.park")}
                    onPress={park.run}
                />
                <Button
                    grow
                    small
                    kind="tint"
                    hue="red"
                    icon="trash-can-outline"
                    title={t("clear")}
                    onPress={clear.run}
                />
            </Row>
            <CartBar onCharge={onCharge} />
        </>
    );
    return (
        <Sheet
            title={t("cart.title", { count })}
            scroll={false}
            onClose={onClose}
            footer={count > 0 && footer}
        >
            <CartLines />
        </Sheet>
    );
};

export default CartSheet;
