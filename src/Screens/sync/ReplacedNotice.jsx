import { useTranslation } from "react-i18next";
import { Notice } from "../../Components";
import { useAction, useShop } from "../../Hooks";
import { changeServer } from "../../stores/signIn";

/** A new server answers at the old one's address. The shop stays open until its member goes there. */
const ReplacedNotice = () => {
    const { t } = useTranslation("sync");
    const shop = useShop();
    const isMember = !shop.counter.isHandedOver;
    const { run, busy } = useAction(() => changeServer(shop.client.serverUrl));
    return (
        <Notice
            hue="orange"
            title={t("replaced.title")}
            text={t("replaced.text", { context: isMember ? undefined : "staff" })}
            action={isMember && { title: t("replaced.action"), busy, onPress: run }}
        />
    );
};

export default ReplacedNotice;
