import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Beside, Card, Icon, Pill, Row, scaled, Text, Touchable } from "../../Components";
import { hues, radii, sizes, space } from "../../Config/theme";
import { useFormat, useShop } from "../../Hooks";
import BatchRow from "./BatchRow";
import { levelLook } from "./levelLook";

// In pairs, so that large text makes two even rows of them.
const MOVES = [
    [
        { key: "receive", screen: "Receive", icon: "tray-arrow-down", hue: "green" },
        { key: "adjust", screen: "Adjust", icon: "plus-minus-variant", hue: "orange" },
    ],
    [
        { key: "transfer", screen: "Transfer", icon: "swap-horizontal", hue: "blue" },
        { key: "convert", screen: "Convert", icon: "package-variant", hue: "purple" },
    ],
];

const PAIR_WIDTH = 3 * sizes.target;

const InventoryCard = ({ product }) => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const format = useFormat();
    const { navigate } = useNavigation();
    const { id, name, sku, unit, qty, reorderLevel, batches } = product;
    const { key, hue } = levelLook(product);
    const level = (
        <>
            <Text variant="amount" tone={qty < 0 ? "red" : "text"} align="right">
                {format.quantity(qty, unit)}
            </Text>
            <Pill hue={hue} solid={qty < 0} text={t(`level.${key}`)} />
        </>
    );
    const renderMove = move => (
        <Touchable
            key={move.key}
            label={t(`${move.key}.of`, { name })}
            onPress={() => navigate(move.screen, { productId: id })}
            style={[styles.move, { backgroundColor: hues[move.hue].tint }]}
        >
            <Icon name={move.icon} size="md" tone={move.hue} />
            <Text variant="tag" tone={move.hue}>
                {t(`${move.key}.action`)}
            </Text>
        </Touchable>
    );
    return (
        <Card role="group" aria-label={name}>
            <Beside align="flex-start" figure={level}>
                <Text variant="strong">{name}</Text>
                <Text variant="caption" tone="muted">
                    {reorderLevel > 0
                        ? t("skuAndLevel", { sku, quantity: format.quantity(reorderLevel) })
                        : sku}
                </Text>
            </Beside>
            {batches
                .filter(batch => batch.expiry)
                .map(batch => (
                    <BatchRow key={batch.expiry} batch={batch} unit={unit} />
                ))}
            {shop.can("manageStock") && (
                <Row wrap gap="xs">
                    {MOVES.map(pair => (
                        <Row
                            key={pair[0].key}
                            gap="xs"
                            style={[styles.pair, { minWidth: scaled(PAIR_WIDTH) }]}
                        >
                            {pair.map(renderMove)}
                        </Row>
                    ))}
                </Row>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    pair: { flex: 1 },
    move: {
        flex: 1,
        minHeight: sizes.control,
        alignItems: "center",
        justifyContent: "center",
        paddingVertical: space.xs,
        borderRadius: radii.sm,
    },
});

export default InventoryCard;
