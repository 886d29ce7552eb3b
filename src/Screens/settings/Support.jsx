import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Card, Pill, Text } from "../../Components";
import { useShop, useSyncStatus } from "../../Hooks";
import { isPro } from "../../Rules/business/plans";
import { refreshAccount } from "../../stores/signIn";
import { useSession } from "../../stores/session";

/** The contact that the server's operator has set. */
const Support = () => {
    const { t } = useTranslation("settings");
    const { business } = useShop();
    const { offline } = useSyncStatus();
    const account = useSession(session => session.account);
    useEffect(() => {
        // An app started offline has no account yet. If this fails too, the card says so.
        if (!account && !offline) refreshAccount().catch(() => {});
    }, [account, offline]);
    const contact = account?.supportContact;
    return (
        <Card
            title={t("support.title")}
            action={
                isPro(business) && <Pill icon="star" hue="orange" text={t("support.priority")} />
            }
        >
            <Text selectable tone={contact ? "text" : "muted"}>
                {contact || t(account ? "support.none" : "support.unknown")}
            </Text>
        </Card>
    );
};

export default Support;
