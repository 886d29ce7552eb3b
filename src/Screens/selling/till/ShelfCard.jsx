import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
    Beside,
    Card,
    Icon,
    Row,
    showFailure,
    Text,
    TintedIcon,
    Touchable,
} from "../../../Components";
import { space } from "../../../Config/theme";
import { useFormat, useShop } from "../../../Hooks";
import LineControls from "./LineControls";
import UnitPrice from "./UnitPrice";
import { useCart, useCartLine } from "./useCart";

/** A product at the till. A tap anywhere on its heading adds one. */
const ShelfCard = ({ product, onEdit }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const cart = useCart();
    const line = useCartLine(product.id);
    const { historyReady } = useShop();
    const stock =
        product.qty === 0
            ? t("outOfStock")
            : t("inStock", { qty: format.quantity(product.qty, product.unit) });
    return (
        <Card selected={Boolean(line)} style={styles.card}>
            <Touchable
                accessibilityHint={t("addHint")}
                onPress={() => cart.add(product).catch(showFailure)}
            >
                <Row>
                    <Beside
                        style={styles.fill}
                        figure={
                            <UnitPrice
                                unitPrice={line?.unitPrice ?? product.price}
                                listPrice={line?.listPrice}
                            />
                        }
                    >
                        <Text variant="name">{product.name}</Text>
                        <Row gap="xs">
                            {product.bestSeller && <Icon name="star" size="sm" tone="orange" />}
                            {historyReady && (
                                <Text
                                    variant="caption"
                                    tone={product.qty > 0 ? "muted" : "red"}
                                    style={styles.fill}
                                >
                                    {stock}
                                </Text>
                            )}
                        </Row>
                    </Beside>
                    {!line && <TintedIcon icon="plus" hue="green" />}
                </Row>
            </Touchable>
            {line && <LineControls line={line} onEdit={onEdit} />}
        </Card>
    );
};

const styles = StyleSheet.create({ card: { padding: space.ms }, fill: { flex: 1 } });

export default memo(ShelfCard);
