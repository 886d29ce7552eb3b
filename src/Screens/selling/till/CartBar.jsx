import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Row } from "../../../Components";
import { useFormat } from "../../../Hooks";
import { useCartFigures, useCartState } from "./useCart";

const CartBar = ({ onReview, onCharge }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const { total } = useCartFigures();
    const count = useCartState(state => state.ids.length);
    return (
        <Row wrap>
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
                title={t("charge", { total: format.money(total) })}
                disabled={count === 0}
                onPress={onCharge}
                style={styles.charge}
            />
        </Row>
    );
};

// A total too long to fit beside the cart takes a line of its own.
const styles = StyleSheet.create({ charge: { flexGrow: 1, maxWidth: "100%" } });

export default CartBar;
