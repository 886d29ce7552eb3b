import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { hues, space } from "../../Config/theme";
import { useLocation, useShop, useSyncStatus } from "../../Hooks/useShop";
import { isWritable } from "../../Rules/business/plans";
import { useSession } from "../../stores/session";
import Text from "../display/Text";

const factsOf = ({ offline, wrongClock, progress }) => ({ offline, wrongClock, progress });

const StatusStrips = () => {
    const { t } = useTranslation();
    const demo = useSession(session => session.demo);
    const { offline, wrongClock, progress } = useSyncStatus(factsOf);
    const { business, allLocations } = useShop();
    const here = useLocation();
    const strips = [
        demo && { name: "demo", hue: "purple" },
        here && !isWritable(business, allLocations, here.id) && { name: "readOnly", hue: "orange" },
        offline && { name: "offline", hue: "grey" },
        wrongClock && { name: "clock", hue: "orange" },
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
            {t(`notices.${name}`, { percent: Math.floor(progress * 100), location: here?.name })}
        </Text>
    ));
};

const styles = StyleSheet.create({
    strip: { paddingVertical: space.xs, paddingHorizontal: space.sm },
});

export default StatusStrips;
