import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, space, strokes } from "../../../Config/theme";
import Offer from "./Offer";

/** A product at the till: its own unit, and beneath that each of its packs. */
const TillProduct = ({ product, isTile }) => (
    <View style={[styles.card, isTile && styles.tile]}>
        <Offer product={product} isTile={isTile} />
        {product.packs.map(pack => (
            <Offer key={pack.id} product={product} pack={pack} isTile={isTile} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    card: {
        marginHorizontal: space.xs,
        marginVertical: space.xxs,
        borderRadius: radii.md,
        borderWidth: strokes.thin,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        overflow: "hidden",
    },
    tile: { flexGrow: 1, marginVertical: space.xs },
});

export default memo(TillProduct);
