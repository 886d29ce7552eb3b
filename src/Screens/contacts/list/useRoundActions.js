import { useNavigation } from "@react-navigation/native";
import { wordsIn } from "../../../Config/i18n";
import { useShop } from "../../../Hooks";

const t = wordsIn("contacts");

/** The collection `sheet` and the `reminders` of an area, or of all, for those who may use them. */
export const useRoundActions = (kind, area) => {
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
