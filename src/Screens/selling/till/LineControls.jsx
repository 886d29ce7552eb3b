import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, IconButton, Pills, Row, showFailure, Text, Touchable } from "../../../Components";
import { colors, radii, sizes, space, strokes } from "../../../Config/theme";
import { useFormat, useShop } from "../../../Hooks";
import { lineWarnings, ONE } from "../../../Rules/selling/cart";
import { lineNet } from "../../../Rules/selling/pricing";
import { useCart, useCartState, useLineFacts } from "./useCart";

/** A cart line's stepper and total, and what the cashier should know about it. */
const LineControls = ({ line, onEdit }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const cart = useCart();
    const taxing = useCartState(state => state.head.taxing);
    const { product, lastPaid } = useLineFacts(line.productId) ?? {};
    const { name } = line;
    const qty = format.quantity(line.qty);
    const total = format.money(lineNet(line));
    const step = by => () => cart.step(line.productId, by).catch(showFailure);
    const edit = () => onEdit(line.productId);

    const warnings =
        product && shop.historyReady
            ? lineWarnings(line, product, { today: shop.today(), taxing })
            : [];
    const pills = [
        line.unitPrice !== line.listPrice && {
            hue: "orange",
            text: t("line.usual", { price: format.money(line.listPrice) }),
        },
        line.discount > 0 && {
            hue: "green",
            text: t("line.off", {
                amount: line.percent ? format.percent(line.percent) : format.money(line.discount),
            }),
        },
        lastPaid && {
            hue: "grey",
            text: t("line.lastPaid", { price: format.money(lastPaid.unitPrice) }),
        },
        ...warnings.map(warning => ({
            hue: "red",
            icon: "alert-outline",
            text: t(`warning.${warning}`),
        })),
    ];

    return (
        <>
            <Row spread wrap>
                <Row gap="xs">
                    <IconButton
                        tinted
                        tone="red"
                        icon={line.qty > ONE ? "minus" : "trash-can-outline"}
                        label={t("line.fewer", { name })}
                        onPress={step(-ONE)}
                    />
                    <Touchable
                        label={t("line.quantityOf", { name, qty })}
                        onPress={edit}
                        style={styles.box}
                    >
                        <Text variant="name">{qty}</Text>
                    </Touchable>
                    <IconButton
                        tinted
                        tone="green"
                        icon="plus"
                        label={t("line.more", { name })}
                        onPress={step(ONE)}
                    />
                </Row>
                <Touchable
                    label={t("line.edit", { name, total })}
                    onPress={edit}
                    style={styles.total}
                >
                    <Text variant="amount" tone="blue">
                        {total}
                    </Text>
                    <Icon name="pencil-outline" size="md" tone="blue" />
                </Touchable>
            </Row>
            <Pills pills={pills} />
        </>
    );
};

const styles = StyleSheet.create({
    box: {
        minWidth: sizes.header,
        paddingHorizontal: space.sm,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.sm,
        borderWidth: strokes.thin,
        borderColor: colors.fieldBorder,
        backgroundColor: colors.surface,
    },
    total: { flexDirection: "row", alignItems: "center", gap: space.xs, marginLeft: "auto" },
});

export default LineControls;
