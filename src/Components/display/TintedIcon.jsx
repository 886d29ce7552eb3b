import { StyleSheet, View } from "react-native";
import { hues, radii, sizes } from "../../Config/theme";
import Gradient from "../layout/Gradient";
import { filled } from "../layout/sharedStyles";
import Icon from "./Icon";
import Text from "./Text";

const initialOf = name => [...name.trim()][0]?.toUpperCase();

/** An icon, or the initial of `name`, on a rounded square. */
const TintedIcon = ({ icon, name, hue = "blue", gradient }) =>
    gradient ? (
        <Gradient colors={hues[hue].gradient} style={styles.square}>
            <Icon name={icon} tone="white" />
        </Gradient>
    ) : (
        <View aria-hidden style={[styles.square, filled(hues[hue].tint)]}>
            {icon ? (
                <Icon name={icon} tone={hue} />
            ) : (
                <Text variant="heading" tone={hue}>
                    {initialOf(name)}
                </Text>
            )}
        </View>
    );

const styles = StyleSheet.create({
    square: {
        width: sizes.target,
        height: sizes.target,
        borderRadius: radii.md,
        alignItems: "center",
        justifyContent: "center",
    },
});

export default TintedIcon;
