import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, confirm, LabelValue, Row, Text, toast } from "../../../Components";
import { useAction, useFormat } from "../../../Hooks";
import { breakdownOf } from "../../../Paper/receiptTotals";
import { useCartState, useTill } from "../useTill";
import CartBar from "./CartBar";

const CartActions = () => {
    const { t } = useTranslation("selling");
    const { cart, open, close } = useTill();
    const isEmpty = useCartState(state => state.keys.length === 0);
    const park = useAction(async () => {
        close();
        await cart.park();
        toast(t("parked.made"));
    });
    const clear = useAction(async () => {
        const asked = {
            title: t("cart.clearTitle"),
            message: t("cart.clearMessage", { count: cart.store.getState().keys.length }),
            confirmLabel: t("cart.clear"),
            danger: true,
        };
        if (!(await confirm(asked))) return;
        close();
        await cart.clear();
    });
    const look = { grow: true, small: true, kind: "tint" };
    return (
        <Row wrap>
            <Button
                {...look}
                icon="pause"
                title={t("parked.park")}
                disabled={isEmpty}
                onPress={park.run}
            />
            <Button
                {...look}
                icon="dots-horizontal"
                title={t("extras.title")}
                onPress={() => open("more")}
            />
            <Button
                {...look}
                hue="red"
                icon="trash-can-outline"
                title={t("clear")}
                disabled={isEmpty}
                onPress={clear.run}
            />
        </Row>
    );
};

const SteadyActions = memo(CartActions);

/** What stands beneath the cart's lines: how they come to the total, and what can be done with them. */
const CartSummary = () => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const figures = useCartState(state => state.figures);
    const note = useCartState(state => state.head.note);
    return (
        <>
            <Column gap="xxs">
                {Boolean(note) && (
                    <Text variant="caption" tone="muted" lines={2}>
                        {note}
                    </Text>
                )}
                {breakdownOf(figures, { t, format }).map(row => (
                    <LabelValue key={row.label} {...row} />
                ))}
            </Column>
            <SteadyActions />
            <CartBar />
        </>
    );
};

export default CartSummary;
