import { readSecret, removeSecret, writeSecret } from "../Device/keystore";
import { checkServerUrl } from "../Sync/client";
import { useSession } from "./session";

const LINK =
    /(?:(https?:\/\/[^\s/]+)\/|shoppos:\/\/)link\/(sign-in|invite)(?:\?server=([^\s#]*))?#([\w.-]*[\w-])/;

/** Throws a Refusal for an address that the app will not talk to. */
export const cleanServerUrl = text => checkServerUrl(text, { allowInsecure: __DEV__ });

const serverOf = encoded => {
    try {
        return cleanServerUrl(decodeURIComponent(encoded));
    } catch {
        return null;
    }
};

/** Finds a sign-in or invite link in any text, since people paste the whole message. */
export const readLink = text => {
    const [, origin, kind, server, token] = LINK.exec(text ?? "") ?? [];
    return token ? { kind, token, server: serverOf(origin ?? server ?? "") } : null;
};

/** An invite outlasts a restart, since accepting it may first take an account and a trip to the mail. */
export const recallInvite = async () => JSON.parse(await readSecret("invite"));

/** Holds a link for the screen that offers it. */
export const holdLink = async link => {
    useSession.setState({ link });
    if (link.kind === "invite") await writeSecret("invite", JSON.stringify(link));
};

/** Lets go of the link on offer. After a sign-in link, an invite that was waiting comes next. */
export const dropLink = async () => {
    if (useSession.getState().link?.kind === "invite") await removeSecret("invite");
    useSession.setState({ link: await recallInvite() });
};

/** The same link, for the phone app. */
export const appLinkOf = ({ kind, token, server }) =>
    `shoppos://link/${kind}?server=${encodeURIComponent(server)}#${token}`;
