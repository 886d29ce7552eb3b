import RNPrint from "react-native-print";
import { displayName } from "../../app.json";
import { DeviceError } from "./DeviceError";

/** Opens the system's print dialog. Closing it without printing is not an error. */
export const printHtml = async (html, { name = displayName } = {}) => {
    try {
        await RNPrint.print({ html, jobName: name });
    } catch (error) {
        throw new DeviceError("printUnavailable", "Printing is not available.", error);
    }
};
