import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { colors } from "../../Config/theme";
import TapShield, { shieldTap } from "../buttons/TapShield";
import Layer from "./Layer";
import { Reveal } from "../page/Scroller";

/** A scrim over the whole app. A tap on it, Android's back button and Escape all close it. */
const Overlay = ({ label, covered, onClose, style, children }) => {
    const { t } = useTranslation();
    return (
        <Layer
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={["portrait", "landscape"]}
            aria-label={label ?? t("appName")}
            aria-hidden={covered}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={event => {
                        shieldTap(event.nativeEvent);
                        onClose();
                    }}
                    style={StyleSheet.absoluteFill}
                />
                <Reveal value={null}>{children}</Reveal>
                <TapShield />
            </KeyboardAvoidingView>
        </Layer>
    );
};

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });

export default Overlay;
