import { StyleSheet, View } from "react-native";
import { colors, gradients, radii, space, strokes } from "../../Config/theme";
import Gradient from "../layout/Gradient";
import Text from "./Text";

/** Figures that do not fit side by side move to a second line: an amount is never cut short. */
const Hero = ({ figures, children }) => (
    <Gradient colors={gradients.hero} style={styles.hero}>
        <View style={styles.figures}>
            {figures.filter(Boolean).map(({ label, value }, _, shown) => (
                <View key={label} accessible style={styles.figure}>
                    <Text
                        figure
                        variant={["display", "heading"][shown.length - 1] ?? "amount"}
                        tone="white"
                        align="center"
                    >
                        {value}
                    </Text>
                    <Text variant="caption" tone="white" align="center">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
        {children}
    </Gradient>
);

const styles = StyleSheet.create({
    hero: {
        borderRadius: radii.lg,
        paddingVertical: space.md,
        paddingHorizontal: space.sm,
        gap: space.sm,
    },
    figures: { flexDirection: "row", flexWrap: "wrap", rowGap: space.ms, overflow: "hidden" },
    // The first hairline of each line falls outside the frame, which clips it.
    figure: {
        flexGrow: 1,
        maxWidth: "101%",
        marginLeft: -strokes.thin,
        paddingHorizontal: space.sm,
        borderLeftWidth: strokes.thin,
        borderLeftColor: colors.hairlineOnBlue,
    },
});

export default Hero;
