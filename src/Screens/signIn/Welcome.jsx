import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Divider, Notice, Row } from "../../Components";
import { useSession } from "../../stores/session";
import AccountFrame from "./AccountFrame";
import DemoAccounts from "./DemoAccounts";
import OpenInApp from "./OpenInApp";
import PasteLink from "./PasteLink";
import ServerSheet from "./ServerSheet";
import SessionNotices from "./SessionNotices";
import SignInForm from "./SignInForm";
import { useInvite } from "./useInvite";

const Welcome = () => {
    const { t } = useTranslation("account");
    const { serverUrl, demo, link } = useSession();
    const invite = useInvite();
    const [choosingServer, setChoosingServer] = useState(false);
    const chooseServer = () => setChoosingServer(true);
    return (
        <AccountFrame title={t("appName")} hint={t("tagline")}>
            <SessionNotices />
            {link && <Notice icon="email-open-outline" text={t("inviteWaiting", invite)} />}
            {link && <OpenInApp link={link} />}
            {demo && <DemoAccounts accounts={demo.accounts} />}
            {serverUrl ? (
                <SignInForm />
            ) : (
                <Notice
                    icon="server-network"
                    text={t("server.needed")}
                    action={{ title: t("server.label"), onPress: chooseServer }}
                />
            )}
            <Divider />
            <Row spread wrap>
                <PasteLink hue="grey" icon="link-variant" />
                <Button
                    small
                    kind="text"
                    hue="grey"
                    icon="server-network"
                    title={t("server.open")}
                    onPress={chooseServer}
                />
            </Row>
            {choosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
        </AccountFrame>
    );
};

export default Welcome;
