import AsyncStorage from "@react-native-async-storage/async-storage";
import { useIsFocused } from "@react-navigation/native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import ScannerField from "../../../Device/ScannerField";
import { useMessages } from "../../../stores/messages";

const useHardware = create(
    persist(() => ({ hasScanner: false }), {
        name: "scanner",
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

export const noteScanner = () => useHardware.setState({ hasScanner: true });

/** On a device that a scanner has typed into, keeps the till ready for it while nothing covers the till. */
const ScannerFocus = ({ onScan }) => {
    const hasScanner = useHardware(hardware => hardware.hasScanner);
    const isCovered = useMessages(({ layers, dialog }) => layers.length > 0 || dialog !== null);
    return useIsFocused() && hasScanner && !isCovered ? <ScannerField onScan={onScan} /> : null;
};

export default ScannerFocus;
