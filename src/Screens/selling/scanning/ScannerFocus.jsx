import { useIsFocused } from "@react-navigation/native";
import ScannerField from "../../../Device/ScannerField";
import { useMessages } from "../../../stores/messages";

/** Keeps the till ready for a keyboard-style scanner while nothing covers the till. */
const ScannerFocus = ({ onScan }) => {
    const isCovered = useMessages(({ layers, dialog }) => layers.length > 0 || dialog !== null);
    return useIsFocused() && !isCovered ? <ScannerField onScan={onScan} /> : null;
};

export default ScannerFocus;
