import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Row, scaled, Text, Touchable } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { inPacks } from "../../../Config/packText";
import { dotted } from "../../../Config/phrases";
import { colors, hues, radii, sizes, space, strokes } from "../../../Config/theme";
import { useFormat, useShop } from "../../../Hooks";
import { countOf } from "../../../Rules/selling/cart";
import { levelOf, priceOf } from "../../../Rules/selling/prices";
import { linesOfProduct, lineToAddTo, quantityTaken } from "../../../stores/selling/cartState";
import { noteTouch } from "../cart/doubleTap";
import Stepper from "../cart/Stepper";
import { useCartState, useTill } from "../useTill";

const t = wordsIn("selling");

/** Fitting a figure to its room costs a layout, which a price of so few characters never needs. */
const ALWAYS_FITS = 11;

const stockNote = (t, format, product, isShort) => {
    if (isShort) return { tone: "red", text: t("warning.short") };
    if (product.qty === 0) return { tone: "red", text: t("outOfStock") };
    const text = t("inStock", { qty: inPacks(format, product.qty, product) });
    return { tone: product.qty > 0 ? "muted" : "red", text };
};

/** The part that adds one when it is tapped. `typedPrice` is one that the cashier has set. */
const Face = ({ product, pack, typedPrice, isTile }) => {
    const format = useFormat();
    const till = useTill();
    const { business, historyReady } = useShop();
    const levelId = useCartState(state => levelOf(business, state.head.customer));
    const isShort = useCartState(
        state => quantityTaken(state, product.id) > Math.max(0, product.qty),
    );
    const usual = priceOf(product, pack, levelId);
    const price = typedPrice ?? usual;
    const priceText = price === 0 && usual === 0 ? t("noPrice") : format.money(price);
    const note = pack
        ? { tone: "muted", text: t("packOf", { qty: format.quantity(pack.size, product.unit) }) }
        : historyReady && product.tracksStock && stockNote(t, format, product, isShort);
    return (
        <Touchable
            repeats
            onPressIn={noteTouch}
            accessibilityHint={t("addHint")}
            onPress={() => till.tap(product, pack)}
            style={[styles.face, isTile && (pack ? styles.packFace : styles.tileFace)]}
        >
            <Text variant={pack ? "label" : "strong"} lines={pack ? 1 : undefined}>
                {dotted(pack?.name, product.name)}
            </Text>
            <Row wrap style={styles.facts}>
                {product.bestSeller && !pack && !isShort && (
                    <Icon name="star" size="sm" tone="orange" />
                )}
                <Text
                    figure={priceText.length > ALWAYS_FITS}
                    variant="strong"
                    tone={price === usual ? "green" : "orange"}
                >
                    {priceText}
                </Text>
                {note && (
                    <Text variant="caption" tone={note.tone}>
                        {note.text}
                    </Text>
                )}
            </Row>
        </Touchable>
    );
};

const SteadyFace = memo(Face);

/** A product's unit or one of its packs. Once it is in the cart, it shows how many. */
const Offer = ({ product, pack, isTile }) => {
    const format = useFormat();
    const till = useTill();
    const line = useCartState(state => lineToAddTo(linesOfProduct(state, product.id), pack));
    const typedPrice = line?.typed ? line.unitPrice : undefined;
    return (
        <View style={[styles.offer, pack ? styles.pack : styles.unit, line && styles.inCart]}>
            <SteadyFace product={product} pack={pack} typedPrice={typedPrice} isTile={isTile} />
            {!isTile && <Stepper line={line} onFirst={() => till.tap(product, pack)} />}
            {isTile && line && (
                <View style={styles.count}>
                    <Text variant="tag" tone="white">
                        {format.quantity(countOf(line))}
                    </Text>
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    // With large text, the stepper moves beneath the name.
    offer: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        alignContent: "stretch",
        alignItems: "center",
        paddingRight: space.xs,
    },
    unit: { flexGrow: 1 },
    pack: { borderTopWidth: strokes.thin, borderTopColor: colors.divider },
    inCart: { backgroundColor: hues.blue.tint },
    face: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: scaled(sizes.photo),
        alignSelf: "stretch",
        justifyContent: "center",
        minHeight: sizes.control + space.xs,
        paddingLeft: space.ms,
        paddingRight: space.xs,
        paddingVertical: space.xs,
    },
    tileFace: { justifyContent: "flex-start", minHeight: sizes.emblem, paddingVertical: space.md },
    // The count lies above the name.
    packFace: { paddingTop: space.md },
    facts: { rowGap: 0 },
    count: {
        position: "absolute",
        top: 0,
        right: 0,
        paddingHorizontal: space.sm,
        paddingVertical: space.xxs,
        borderBottomLeftRadius: radii.sm,
        backgroundColor: colors.primaryDeep,
        pointerEvents: "none",
    },
});

export default Offer;
