import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { sizes } from "../../Config/theme";

const DOUBLE_TAP_MS = 350;

const useLastTap = create(() => ({ spot: null }));

/** A press from a keyboard or a screen reader has no place, and needs no shield. */
export const shieldTap = ({ pageX, pageY } = {}) => {
    if (pageX || pageY) useLastTap.setState({ spot: { left: pageX, top: pageY } });
};

const takeTouch = () => true;

/**
 * Covers the place of the last tap for a moment. A tap often changes what lies under the finger, and
 * the second half of a double tap would land on that. The app and each overlay draw one on top.
 */
const TapShield = () => {
    const spot = useLastTap(last => last.spot);
    useEffect(() => {
        const timer = spot && setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [spot]);
    return (
        spot && (
            <View aria-hidden onStartShouldSetResponder={takeTouch} style={[styles.shield, spot]} />
        )
    );
};

const styles = StyleSheet.create({
    shield: {
        position: "absolute",
        width: sizes.target,
        height: sizes.target,
        margin: -sizes.target / 2,
    },
});

export default TapShield;
