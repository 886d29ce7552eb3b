import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, hues, radii, shadows, space } from "../../Config/theme";
import { useMessages } from "../../stores/messages";
import Icon from "../display/Icon";
import Row from "../layout/Row";
import Text from "../display/Text";

/**
 * The latest news, drawn by whichever page or sheet is in front: at the foot of its parent, or at
 * the `top` of the screen. It lets taps through, so that it never holds up the next sale.
 */
const Toast = ({ layer, top }) => {
    const insets = useSafeAreaInsets();
    const focused = useIsFocused();
    const toast = useMessages(({ toast, layers }) => focused && layers.at(-1) === layer && toast);
    if (!toast) return null;
    return (
        <View style={[styles.dock, top ? { top: insets.top + space.sm } : { bottom: space.sm }]}>
            <Row
                role={toast.error ? "alert" : "status"}
                style={[styles.toast, toast.error && styles.error]}
            >
                <Icon
                    name={toast.error ? "alert-circle-outline" : "information-outline"}
                    size="md"
                    tone="white"
                />
                <Text tone="white" style={styles.text}>
                    {toast.text}
                </Text>
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    dock: {
        position: "absolute",
        left: space.md,
        right: space.md,
        alignItems: "center",
        pointerEvents: "none",
    },
    toast: {
        maxWidth: "100%",
        paddingHorizontal: space.md,
        paddingVertical: space.ms,
        borderRadius: radii.md,
        backgroundColor: colors.toast,
        ...shadows.raised,
    },
    error: { backgroundColor: hues.red.ink },
    text: { flexShrink: 1 },
});

export default Toast;
