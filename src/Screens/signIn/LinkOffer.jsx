import { useState } from "react";
import { useTranslation } from "react-i18next";
import { acceptInvite } from "../../Api/signIn/users";
import { Button, Notice } from "../../Components";
import { errorText } from "../../Config/errorText";
import { useAction } from "../../Hooks";
import { dropLink } from "../../stores/links";
import { enterByLink, joinBusiness } from "../../stores/signIn";
import { useSession } from "../../stores/session";
import AccountFrame from "./AccountFrame";
import OpenInApp from "./OpenInApp";
import { useInvite } from "./useInvite";

const OFFERS = {
    "sign-in": {
        title: "link.signInTitle",
        hint: "link.signInHint",
        action: "signIn",
        follow: enterByLink,
    },
    invite: {
        title: "link.inviteTitle",
        hint: "link.inviteHint",
        action: "businesses.accept",
        follow: token => joinBusiness(client => acceptInvite(client, { token })),
    },
};

/** A link works once, so it is spent only on a tap: never by a mail scanner or in the wrong place. */
const LinkOffer = () => {
    const { t } = useTranslation("account");
    const { link, user } = useSession();
    const { title, hint, action, follow } = OFFERS[link.kind];
    const [failure, setFailure] = useState(null);
    const { run, busy } = useAction(
        () => follow(link.token),
        error => {
            setFailure({ link, text: errorText(error) });
            return true;
        },
    );
    const invite = useInvite();
    const email = user?.email;
    return (
        <AccountFrame
            icon="email-open-outline"
            title={t(title)}
            hint={t(hint, { email, ...invite })}
        >
            {user && link.kind === "sign-in" && (
                <Notice hue="orange" text={t("link.replaces", { email })} />
            )}
            {failure?.link === link && <Notice hue="red" text={failure.text} />}
            <Button pill title={t(action)} busy={busy} onPress={run} />
            <OpenInApp link={link} />
            <Button small kind="text" hue="grey" title={t("cancel")} onPress={dropLink} />
        </AccountFrame>
    );
};

export default LinkOffer;
