import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { translate } from "../../Config/i18n";
import { useSyncStatus } from "../../Hooks/useShop";
import Icon from "../display/Icon";
import Pill from "../display/Pill";
import Touchable from "../buttons/Touchable";

export const lookOf = ({ refused, doubled, pending, offline, syncing, lastError }) => {
    const icon = offline ? "cloud-off-outline" : "cloud-upload-outline";
    if (refused)
        return { state: "refused", count: refused, hue: "red", icon: "cloud-alert-outline" };
    if (doubled)
        return { state: "doubled", count: doubled, hue: "red", icon: "cloud-alert-outline" };
    if (pending) return { state: "pending", count: pending, hue: "orange", icon };
    if (offline) return { state: "offline", hue: "grey", icon };
    if (lastError) return { state: "failing", hue: "orange", icon: "cloud-alert-outline" };
    return syncing
        ? { state: "syncing", icon: "cloud-sync-outline" }
        : { state: "synced", icon: "cloud-check-outline" };
};

/** A quiet icon while all is well, and words when something needs knowing. */
const SyncBadge = () => {
    const navigation = useNavigation();
    const { state, count, hue, icon } = useSyncStatus(lookOf);
    const text = translate(state === "doubled" ? "sync:badge.doubled" : `sync.${state}`, { count });
    return (
        <Touchable
            label={translate("labelled", { label: translate("sync.label"), value: text })}
            onPress={() => navigation.navigate("SyncStatus")}
            style={styles.badge}
        >
            {hue ? <Pill text={text} hue={hue} icon={icon} /> : <Icon name={icon} tone="white" />}
        </Touchable>
    );
};

const styles = StyleSheet.create({ badge: { alignItems: "center", justifyContent: "center" } });

export default SyncBadge;
