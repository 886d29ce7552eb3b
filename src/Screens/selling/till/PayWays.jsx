import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Row, Text, Touchable } from "../../../Components";
import { colors, radii, space, strokes } from "../../../Config/theme";

const ICONS = {
    cash: "cash",
    card: "credit-card-outline",
    transfer: "bank-outline",
    credit: "notebook-outline",
    split: "call-split",
};

/** The ways to pay, all in sight at once on a small phone. */
const PayWays = ({ value, onChange }) => {
    const { t } = useTranslation("selling");
    return (
        <Row wrap gap="xs" role="radiogroup" aria-label={t("pay.method")}>
            {Object.entries(ICONS).map(([way, icon]) => {
                const chosen = way === value;
                const label = t(way === "split" ? "pay.split" : `methods.${way}`);
                return (
                    <Touchable
                        key={way}
                        role="radio"
                        label={label}
                        aria-checked={chosen}
                        onPress={() => onChange(way)}
                        style={[styles.tile, chosen && styles.chosen]}
                    >
                        <Icon name={icon} tone={chosen ? "white" : "blue"} />
                        <Text variant="tag" tone={chosen ? "white" : "text"}>
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    );
};

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: space.xxs,
        paddingVertical: space.sm,
        paddingHorizontal: space.xs,
        borderRadius: radii.md,
        borderWidth: strokes.thin,
        borderColor: colors.border,
    },
    chosen: { backgroundColor: colors.primaryDeep, borderColor: colors.primaryDeep },
});

export default PayWays;
