import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Row, Text, Touchable } from "../../../Components";
import { colors, radii, space, strokes } from "../../../Config/theme";
import { useFormat } from "../../../Hooks";

const ICONS = {
    cash: "cash",
    card: "credit-card-outline",
    transfer: "bank-outline",
    credit: "notebook-outline",
    split: "call-split",
};

/** The ways to pay, all in sight at once on a small phone. */
const PayWays = ({ methods, value, onChange }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    return (
        <Row wrap gap="xs" role="radiogroup" aria-label={t("pay.method")}>
            {[...methods, "credit", "split"].map(way => {
                const chosen = way === value;
                const label = methods.includes(way) ? format.method(way) : t(`pay.${way}`);
                return (
                    <Touchable
                        key={way}
                        role="radio"
                        label={label}
                        aria-checked={chosen}
                        onPress={() => onChange(way)}
                        style={[
                            styles.tile,
                            methods.length > 3 && styles.third,
                            chosen && styles.chosen,
                        ]}
                    >
                        <Icon
                            name={ICONS[way] ?? "wallet-outline"}
                            tone={chosen ? "white" : "blue"}
                        />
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
        maxWidth: "100%",
        alignItems: "center",
        gap: space.xxs,
        paddingVertical: space.sm,
        paddingHorizontal: space.xs,
        borderRadius: radii.md,
        borderWidth: strokes.thin,
        borderColor: colors.border,
    },
    third: { flexBasis: "30%" },
    chosen: { backgroundColor: colors.primaryDeep, borderColor: colors.primaryDeep },
});

export default PayWays;
