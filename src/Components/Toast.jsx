import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, durations, hues, radii, shadows, sizes, space } from "../Config/theme";
import { dismissToast } from "../stores/messages";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** Floats above a page's footer and lets taps through, so that it never holds up the next sale. */
const Toast = ({ toast }) => {
    const { bottom } = useSafeAreaInsets();
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.text);
        const timer = setTimeout(
            dismissToast,
            toast.error ? durations.errorToast : durations.toast,
        );
        return () => clearTimeout(timer);
    }, [toast]);
    return (
        <View style={[styles.dock, { bottom: bottom + sizes.emblem + space.sm }]}>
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
