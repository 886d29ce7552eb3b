import { requestMagicLink } from "../../Api/signIn/users";
import i18next from "../../Config/i18n";
import { useSession } from "../../stores/session";

/** Asks for a sign-in link, and resolves to the Notice that says what became of it. */
export const askForLink = async (email, sentKey = "linkSent") => {
    const { mailed } = await requestMagicLink(useSession.getState().client, email);
    const text = i18next.t(`account:${mailed ? sentKey : "linkNotMailed"}`, { email });
    return { hue: mailed ? "green" : "orange", text };
};
