import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, space } from "../../Config/theme";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

const Tabs = ({ label, options, value, onChange }) => (
    <View role="tablist" aria-label={label} style={styles.track}>
        {options.map(option => {
            const chosen = option.value === value;
            return (
                <Touchable
                    key={option.value}
                    role="tab"
                    aria-selected={chosen}
                    onPress={() => onChange(option.value)}
                    style={[styles.tab, chosen && styles.chosen]}
                >
                    <Text
                        variant={chosen ? "strong" : "label"}
                        tone={chosen ? "blue" : "muted"}
                        align="center"
                    >
                        {option.label}
                    </Text>
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        padding: space.xxs,
        borderRadius: radii.md,
        backgroundColor: colors.divider,
    },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: "center",
        paddingHorizontal: space.sm,
        borderRadius: radii.md - space.xxs,
    },
    chosen: { backgroundColor: colors.surface, ...shadows.card },
});

export default Tabs;
