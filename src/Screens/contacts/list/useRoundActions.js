import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShop } from "../../../Hooks";

/** The collection `sheet` and the `reminders` of an area, or of all, for those who may use them. */
export const useRoundActions = (kind, area) => {
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const shop = useShop();
    if (kind !== "customer" || !shop.historyReady) return {};
    const action = (key, icon, screen) => ({
        label: t(key),
        icon,
        onPress: () => navigate(screen, { area }),
    });
    return {
        sheet: action("round.title", "clipboard-list-outline", "CollectionSheet"),
        reminders:
            shop.can("takePayments") && action("reminder.all", "bell-ring-outline", "Reminders"),
    };
};
