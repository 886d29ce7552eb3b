import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Footer } from "../../../Components";
import { colors, sizes, space, strokes } from "../../../Config/theme";
import CartCustomer from "./CartCustomer";
import CartLines from "./CartLines";
import CartSummary from "./CartSummary";

export const PANEL_WIDTH = sizes.page / 2;

/** The cart, standing beside the products on a wide screen. */
const CartPanel = () => {
    const { t } = useTranslation("selling");
    return (
        <View role="region" aria-label={t("cart.label")} style={styles.panel}>
            <View style={styles.customer}>
                <CartCustomer />
            </View>
            <CartLines />
            <Footer>
                <CartSummary />
            </Footer>
        </View>
    );
};

const styles = StyleSheet.create({
    panel: {
        width: PANEL_WIDTH,
        borderLeftWidth: strokes.thin,
        borderLeftColor: colors.border,
        backgroundColor: colors.wash,
    },
    customer: { paddingHorizontal: space.md, paddingTop: space.sm },
});

export default memo(CartPanel);
