import { useTranslation } from "react-i18next";
import { useLocation } from "../../Hooks/useShop";
import EmptyState from "../lists/EmptyState";
import Page from "./Page";

/** A screen that is of no use to a member whose locations have all been archived. */
export const atLocation = Screen => {
    const AtLocation = props => {
        const { t } = useTranslation();
        if (useLocation()) return <Screen {...props} />;
        return (
            <Page title={t("location")}>
                <EmptyState
                    icon="store-off-outline"
                    title={t("noLocation")}
                    hint={t("noLocationHint")}
                />
            </Page>
        );
    };
    return AtLocation;
};
