import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { confirm } from "../stores/messages";

/** Asks before the screen is left while `unsaved`, unless `mayLeave()` says that it is being saved. */
export const useLeaveGuard = (unsaved, mayLeave) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const askToLeave = () =>
        confirm({
            title: t("unsaved.title"),
            message: t("unsaved.message"),
            confirmLabel: t("unsaved.leave"),
            cancelLabel: t("unsaved.stay"),
            danger: true,
        });
    usePreventRemove(unsaved, async ({ data }) => {
        if (mayLeave?.() || (await askToLeave())) navigation.dispatch(data.action);
    });
};
