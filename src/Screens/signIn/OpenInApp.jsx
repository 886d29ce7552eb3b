import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../../Components";
import { openLink } from "../../Device/links";
import { appLinkOf } from "../../stores/links";

/** Mail apps open links in the browser, which hands them on unused. */
const OpenInApp = ({ link }) => {
    const { t } = useTranslation("account");
    if (Platform.OS !== "web") return null;
    return (
        <Button
            pill
            kind="outline"
            icon="cellphone"
            title={t("link.inApp")}
            onPress={() => openLink(appLinkOf(link))}
        />
    );
};

export default OpenInApp;
