import { StyleSheet } from "react-native";
import { Button, Row } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useFormat } from "../../../Hooks";
import { useCartState, useTill } from "../useTill";

const t = wordsIn("selling");

const CartBar = ({ withCart }) => {
    const format = useFormat();
    const till = useTill();
    const total = useCartState(state => state.figures.total);
    const count = useCartState(state => state.keys.length);
    return (
        <Row wrap>
            {withCart && (
                <Button
                    kind="tint"
                    icon="cart-outline"
                    title={t("cart.button", { lines: count })}
                    disabled={count === 0}
                    onPress={() => till.open("cart")}
                />
            )}
            <Button
                title={t("charge", { total: format.money(total) })}
                disabled={count === 0}
                onPress={() => till.open("pay")}
                style={styles.charge}
            />
        </Row>
    );
};

// A total too long to fit beside the cart takes a line of its own.
const styles = StyleSheet.create({ charge: { flexGrow: 1, maxWidth: "100%" } });

export default CartBar;
