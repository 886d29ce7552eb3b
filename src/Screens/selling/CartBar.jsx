import { useTranslation } from "react-i18next";
import { Button, Row } from "../../Components";
import { useFormat } from "../../Hooks";
import { useCartFigures, useCartState } from "./useCart";

const CartBar = ({ onReview, onCharge }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const { total } = useCartFigures();
    const count = useCartState(state => state.ids.length);
    return (
        <Row>
            {onReview && (
                <Button
                    kind="tint"
                    icon="cart-outline"
                    title={t("cart.button", { count })}
                    disabled={count === 0}
                    onPress={onReview}
                />
            )}
            <Button
                grow
                title={t("charge", { total: format.money(total) })}
                disabled={count === 0}
                onPress={onCharge}
            />
        </Row>
    );
};

export default CartBar;
