import notifee from "@notifee/react-native";
import { removeIfPresent, SHARED_FOLDER } from "./localFiles";

export const startUp = async () => {
    // A tap on an alert only opens the app, but notifee wants a handler registered at launch.
    notifee.onBackgroundEvent(async () => {});
    await removeIfPresent(SHARED_FOLDER);
};
