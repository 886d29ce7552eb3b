import { Platform } from "react-native";
import RNPrint from "react-native-print";
import { displayName } from "../../app.json";
import { DeviceError } from "./DeviceError";

/**
 * Opens the system's print dialog. Resolves to "printed" or "cancelled" on iOS, and to "offered" on
 * Android, which answers the same however the dialog was closed.
 */
export const printHtml = async (html, { name = displayName } = {}) => {
    try {
        const finished = await RNPrint.print({ html, jobName: name });
        if (Platform.OS === "android") return "offered";
        return finished ? "printed" : "cancelled";
    } catch (error) {
        throw new DeviceError("printUnavailable", "Printing is not available.", error);
    }
};
