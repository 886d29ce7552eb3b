import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../Components";

/**
 * Gives a function that draws rows of `[screen, icon, hue, title, hint]`, where the last two are keys
 * of strings. A screen that this member may not use is not among the routes, and gets no row.
 */
export const useScreenRows = () => {
    const { t } = useTranslation("settings");
    const { navigate } = useNavigation();
    const routeNames = useNavigationState(state => state.routeNames);
    return (rows, values) =>
        rows
            .filter(([screen]) => routeNames.includes(screen))
            .map(([screen, icon, hue, title, hint]) => (
                <ListRow
                    key={screen}
                    icon={icon}
                    hue={hue}
                    title={t(title ?? `counter:rows.${screen}.title`)}
                    subtitle={t(hint ?? `counter:rows.${screen}.hint`, values)}
                    onPress={() => navigate(screen)}
                />
            ));
};
