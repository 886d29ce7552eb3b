import notifee, { AuthorizationStatus } from "@notifee/react-native";
import escapeHtml from "escape-html";
import { Platform } from "react-native";
import { displayName } from "../../app.json";

const allows = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// Android reads a notification's text as HTML.
const asText = text => (Platform.OS === "android" ? escapeHtml(text) : text);

export const askToNotify = async () => allows(await notifee.requestPermission());

/** It replaces an earlier alert with the same id. Resolves to false when alerts are not allowed. */
export const notify = async ({ id, title, body }) => {
    if (!allows(await notifee.getNotificationSettings())) return false;
    const channelId = await notifee.createChannel({ id: "stock", name: displayName });
    const notification = {
        id,
        title: asText(title),
        body: asText(body),
        android: { channelId, smallIcon: "ic_notification", pressAction: { id: "default" } },
    };
    await notifee.displayNotification(notification);
    return true;
};
