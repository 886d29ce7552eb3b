import notifee, { AuthorizationStatus, TriggerType } from "@notifee/react-native";
import escapeHtml from "escape-html";
import { Platform } from "react-native";
import { displayName } from "../../app.json";

const allows = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// Android reads a notification's text as HTML.
const asText = text => (Platform.OS === "android" ? escapeHtml(text) : text);

export const askToNotify = async () => allows(await notifee.requestPermission());

/**
 * Shows an alert now, or at the later moment `at` even if the app is closed by then. It replaces
 * an earlier one with the same id. Resolves to false when alerts are not allowed.
 */
export const notify = async ({ id, title, body, at = 0 }) => {
    if (!allows(await notifee.getNotificationSettings())) return false;
    const channelId = await notifee.createChannel({ id: "stock", name: displayName });
    const notification = {
        id,
        title: asText(title),
        body: asText(body),
        android: { channelId, smallIcon: "ic_notification", pressAction: { id: "default" } },
    };
    if (at > Date.now()) {
        const trigger = { type: TriggerType.TIMESTAMP, timestamp: at };
        await notifee.createTriggerNotification(notification, trigger);
    } else {
        await notifee.displayNotification(notification);
    }
    return true;
};

export const cancelScheduledAlerts = () => notifee.cancelTriggerNotifications();
