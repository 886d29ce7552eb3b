import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState, Notice, Page, Text, toast } from "../../Components";
import { shareText } from "../../Device/share";
import { useAction, useShop } from "../../Hooks";

const InviteLink = ({ email, link, mailed }) => {
    const { t } = useTranslation("team");
    const navigation = useNavigation();
    const { business } = useShop();
    const share = useAction(async () => {
        const outcome = await shareText(t("invite.message", { business: business.name, link }));
        if (outcome === "copied") toast(t("invite.copied"));
    });
    return (
        <Page
            title={t("invite.title")}
            footer={
                <>
                    <Button icon="share-variant" title={t("invite.share")} onPress={share.run} />
                    <Button kind="text" title={t("done")} onPress={navigation.goBack} />
                </>
            }
        >
            <EmptyState
                icon={mailed ? "email-check-outline" : "link-variant"}
                hue="green"
                title={t("invite.ready")}
                hint={t(mailed ? "invite.mailed" : "invite.notMailed", { email })}
            />
            <Card title={t("invite.link")}>
                <Text selectable variant="caption">
                    {link}
                </Text>
            </Card>
            <Notice icon="lock-outline" text={t("invite.caution")} />
        </Page>
    );
};

export default InviteLink;
