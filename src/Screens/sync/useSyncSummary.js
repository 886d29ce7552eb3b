import { useTranslation } from "react-i18next";
import { lookOf } from "../../Components/page/SyncBadge";
import { useSyncStatus } from "../../Hooks";

/** The state of sync in a sentence, with its icon and hue. */
export const useSyncSummary = () => {
    const { t } = useTranslation("sync");
    const status = useSyncStatus();
    const { state, count, icon, hue = "green" } = lookOf({ ...status, syncing: false });
    return { icon, hue, title: t(`sync.${state}`, { count }) };
};
