import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, durations, radii, sizes, space } from "../../Config/theme";
import { openLayer, useMessages } from "../../stores/messages";
import Footer from "../page/Footer";
import IconButton from "../buttons/IconButton";
import Messages from "./Messages";
import Overlay from "./Overlay";
import Row from "../layout/Row";
import Scroller from "../page/Scroller";
import Text from "../display/Text";
import Toast from "./Toast";

const OpenSheet = ({ title, onClose, footer, scroll = true, children }) => {
    const { t } = useTranslation();
    const layer = useId();
    const covered = useMessages(
        ({ layers, dialog }) => Boolean(dialog) || layers.slice(0, -1).includes(layer),
    );
    const insets = useSafeAreaInsets();
    const [drop] = useState(() => new Animated.Value(sizes.photo));
    useEffect(() => openLayer(layer), [layer]);
    useEffect(() => {
        Animated.timing(drop, {
            toValue: 0,
            duration: durations.sheet,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: Platform.OS !== "web",
        }).start();
    }, [drop]);

    return (
        <Overlay
            label={title}
            covered={covered}
            onClose={onClose}
            style={[styles.dock, { paddingTop: insets.top + space.xl }]}
        >
            <Animated.View
                style={[
                    styles.sheet,
                    !scroll && styles.tall,
                    { paddingBottom: insets.bottom, transform: [{ translateY: drop }] },
                ]}
            >
                <View style={styles.handle} />
                <Row style={styles.head}>
                    <Text role="heading" variant="heading" lines={2} style={styles.fill}>
                        {title}
                    </Text>
                    <IconButton tinted icon="close" label={t("close")} onPress={onClose} />
                </Row>
                {scroll ? (
                    <Scroller contentContainerStyle={styles.body}>{children}</Scroller>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                <Footer>{footer}</Footer>
            </Animated.View>
            <Toast top layer={layer} />
            <Messages layer={layer} />
        </Overlay>
    );
};

/** Its content is mounted afresh each time it opens. It steps aside for a screen pushed over its own. */
const Sheet = ({ visible = true, ...sheet }) =>
    useIsFocused() && visible ? <OpenSheet {...sheet} /> : null;

const styles = StyleSheet.create({
    dock: { justifyContent: "flex-end" },
    sheet: {
        ...column,
        flexShrink: 1,
        borderTopLeftRadius: radii.xl,
        borderTopRightRadius: radii.xl,
        backgroundColor: colors.surface,
    },
    tall: { height: "90%" },
    handle: {
        alignSelf: "center",
        width: sizes.target,
        height: space.xs,
        marginTop: space.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.border,
    },
    head: { paddingHorizontal: space.md, paddingVertical: space.xs },
    fill: { flex: 1 },
    body: { padding: space.md, paddingTop: space.sm, gap: space.ms },
});

export default Sheet;
