import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { onHardwareKeys } from "../../../Device/hardwareKeys";
import { KEY_GAP_MS } from "../../../stores/selling/till";

const SHORTEST_CODE = 3;

/** Hears a keyboard-style scanner while the screen is in front. */
export const useKeyboardScanner = onScan => {
    const navigation = useNavigation();
    const scanned = useEffectEvent(onScan);
    useEffect(() => {
        let typed = "";
        let lastAt = 0;
        return onHardwareKeys(({ key, at }) => {
            if (!navigation.isFocused()) return false;
            if (at - lastAt > KEY_GAP_MS) typed = "";
            lastAt = at;
            if (key.length === 1) typed += key;
            if (key !== "Enter" || typed.length < SHORTEST_CODE) return false;
            scanned(typed);
            typed = "";
            return true;
        });
    }, [navigation]);
};
