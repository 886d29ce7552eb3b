import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { hues, space } from "../Config/theme";
import { useSyncStatus } from "../Hooks/useShop";
import { useSession } from "../stores/session";
import Text from "./Text";

const CLOCK_TOLERANCE_MS = 10 * 60_000;

const StatusStrips = () => {
    const { t } = useTranslation();
    const demo = useSession(session => session.demo);
    const { offline, clockSkewMs, progress } = useSyncStatus();
    const strips = [
        demo && { name: "demo", hue: "purple" },
        offline && { name: "offline", hue: "grey" },
        Math.abs(clockSkewMs) > CLOCK_TOLERANCE_MS && { name: "clock", hue: "orange" },
        Number.isFinite(progress) && !offline && { name: "history", hue: "blue" },
    ];
    return strips.filter(Boolean).map(({ name, hue }) => (
        <Text
            key={name}
            variant="tag"
            tone={hue}
            align="center"
            style={[styles.strip, { backgroundColor: hues[hue].tint }]}
        >
            {t(`notices.${name}`, { percent: Math.floor(progress * 100) })}
        </Text>
    ));
};

const styles = StyleSheet.create({
    strip: { paddingVertical: space.xs, paddingHorizontal: space.sm },
});

export default StatusStrips;
