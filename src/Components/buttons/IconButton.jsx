import { StyleSheet, View } from "react-native";
import { hues, radii, sizes, space } from "../../Config/theme";
import Icon from "../display/Icon";
import Text from "../display/Text";
import { filled } from "../layout/sharedStyles";
import Touchable from "./Touchable";

const MOST_SHOWN = 99;

const IconButton = ({ icon, tone = "muted", tinted, count, style, ...rest }) => (
    <Touchable
        style={[styles.button, tinted && filled((hues[tone] ?? hues.grey).tint), style]}
        {...rest}
    >
        <Icon name={icon} tone={tone} />
        {count > 0 && (
            <View style={styles.bubble}>
                <Text variant="tag" tone="white" lines={1}>
                    {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
                </Text>
            </View>
        )}
    </Touchable>
);

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
    bubble: {
        position: "absolute",
        top: 0,
        right: 0,
        minWidth: sizes.bubble,
        minHeight: sizes.bubble,
        paddingHorizontal: space.xs,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        backgroundColor: hues.red.ink,
    },
});

export default IconButton;
