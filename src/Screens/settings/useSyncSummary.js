import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../Hooks";

const lookOf = ({ refused, pending, offline, lastError }) => {
    if (refused) return ["refused", "cloud-alert-outline", "red"];
    if (pending) return ["pending", "cloud-upload-outline", "orange"];
    if (offline) return ["offline", "cloud-off-outline", "grey"];
    if (lastError) return ["failing", "cloud-alert-outline", "orange"];
    return ["synced", "cloud-check-outline", "green"];
};

/** The state of sync in a sentence, with its icon and hue. */
export const useSyncSummary = () => {
    const { t } = useTranslation("settings");
    const status = useSyncStatus();
    const [state, icon, hue] = lookOf(status);
    return { icon, hue, title: t(`sync.${state}`, { count: status.refused || status.pending }) };
};
