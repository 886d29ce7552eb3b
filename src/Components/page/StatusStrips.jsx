import { StyleSheet } from "react-native";
import { translate } from "../../Config/i18n";
import { hues, space } from "../../Config/theme";
import { useLocation, useShop, useSyncStatus } from "../../Hooks/useShop";
import { isWritable } from "../../Rules/business/plans";
import { useSession } from "../../stores/session";
import Text from "../display/Text";

const UPDATE_NEEDED = 426;

/** `stoppage` names what keeps sync from working until someone acts. */
const factsOf = ({ offline, wrongClock, progress, access, lastError }) => {
    const stoppage = ["unknown", "replaced"].includes(access)
        ? access
        : lastError?.status === UPDATE_NEEDED && lastError.code;
    return { offline, wrongClock, progress, stoppage };
};

const StatusStrips = () => {
    const demo = useSession(session => session.demo);
    const { offline, wrongClock, progress, stoppage } = useSyncStatus(factsOf);
    const { business, allLocations } = useShop();
    const here = useLocation();
    const strips = [
        demo && { name: "demo", hue: "purple" },
        here && !isWritable(business, allLocations, here.id) && { name: "readOnly", hue: "orange" },
        offline && { name: "offline", hue: "grey" },
        stoppage && !offline && { name: stoppage, hue: "orange", group: "sync:strips" },
        wrongClock && { name: "clock", hue: "orange" },
        progress > 0 && !offline && { name: "history", hue: "blue" },
    ];
    return strips.filter(Boolean).map(({ name, hue, group = "notices" }) => (
        <Text
            key={name}
            variant="tag"
            tone={hue}
            align="center"
            style={[styles.strip, { backgroundColor: hues[hue].tint }]}
        >
            {translate(`${group}.${name}`, {
                percent: Math.floor(progress * 100),
                location: here?.name,
            })}
        </Text>
    ));
};

const styles = StyleSheet.create({
    strip: { paddingVertical: space.xs, paddingHorizontal: space.sm },
});

export default StatusStrips;
