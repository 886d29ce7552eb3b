import { checkServerUrl } from "../Sync/client";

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

/** The same link, for the phone app. */
export const appLinkOf = ({ kind, token, server }) =>
    `shoppos://link/${kind}?server=${encodeURIComponent(server)}#${token}`;
