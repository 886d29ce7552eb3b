import { useTranslation } from "react-i18next";
import { EmptyState, Page } from "../../Components";
import { useLocation } from "../../Hooks";

/** A screen that is of no use to a member whose locations have all been archived. */
export const atLocation = Screen => {
    const AtLocation = props => {
        const { t } = useTranslation("selling");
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
