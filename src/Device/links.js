import { Linking } from "react-native";

/** Resolves to false when no app on the phone takes the link. */
export const openLink = url =>
    Linking.openURL(url).then(
        () => true,
        () => false,
    );

let launchLinkTaken = false;

/** The system repeats the launch link for as long as the app runs, but its token works once. */
export const initialLink = async () => {
    if (launchLinkTaken) return null;
    launchLinkTaken = true;
    return (await Linking.getInitialURL()) ?? null;
};

export const onLink = listener => {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
};
