import { StyleSheet } from "react-native";
import { space } from "../../Config/theme";
import Card from "../layout/Card";
import Text from "./Text";
import TintedIcon from "./TintedIcon";

const MetricTile = ({ icon, hue, label, value, onPress }) => (
    <Card onPress={onPress} style={styles.tile}>
        <TintedIcon gradient icon={icon} hue={hue} />
        <Text variant="amount" align="center" style={styles.value}>
            {value}
        </Text>
        <Text variant="caption" tone="muted" align="center">
            {label}
        </Text>
    </Card>
);

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: 0,
        paddingHorizontal: space.sm,
        paddingVertical: space.ms,
    },
    value: { marginTop: space.sm },
});

export default MetricTile;
