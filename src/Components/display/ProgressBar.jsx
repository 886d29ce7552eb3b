import { StyleSheet, View } from "react-native";
import { colors, hues, radii, space } from "../../Config/theme";

/** `value` runs from 0 to 1. */
const ProgressBar = ({ label, value, hue = "blue" }) => {
    const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={{ width: `${percent}%`, backgroundColor: hues[hue].ink }} />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        height: space.sm,
        borderRadius: radii.pill,
        overflow: "hidden",
        backgroundColor: colors.border,
    },
});

export default ProgressBar;
