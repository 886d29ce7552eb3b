import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, LabelValue, Row } from "../../../Components";
import { hues, radii, space } from "../../../Config/theme";
import { useFormat } from "../../../Hooks";

const COLOURS = [
    hues.green.bright,
    hues.orange.bright,
    hues.orange.ink,
    hues.red.bright,
    hues.purple.ink,
];

const AgeingBar = ({ ageing }) => {
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const groups = ageing
        .map((amount, n) => ({ amount, n, paint: { backgroundColor: COLOURS[n] } }))
        .filter(group => group.amount > 0);
    if (groups.length === 0) return null;
    return (
        <Column gap="sm">
            <View aria-hidden style={styles.bar}>
                {groups.map(({ amount, n, paint }) => (
                    <View key={n} style={[styles.part, paint, { flexGrow: amount }]} />
                ))}
            </View>
            {groups.map(({ amount, n, paint }) => (
                <Row key={n}>
                    <View style={[styles.dot, paint]} />
                    <Column grow>
                        <LabelValue label={t(`ageing.groups.${n}`)} value={format.money(amount)} />
                    </Column>
                </Row>
            ))}
        </Column>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        gap: space.xxs,
        height: space.sm,
        borderRadius: radii.pill,
        overflow: "hidden",
    },
    part: { flexBasis: space.xs },
    dot: { width: space.sm, height: space.sm, borderRadius: radii.pill },
});

export default AgeingBar;
