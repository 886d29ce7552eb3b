import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { drawRows } from "./drawRows";
import { loadEscPos } from "./loadEscPos";
import { withPrinter } from "./queue";

/** Letters to a line, by the paper's width in millimetres. */
const PRINTER_COLUMNS = { 58: 32, 80: 48 };

// The printer belongs to the device, so it outlives a sign-out.
export const usePrinter = create(
    persist(() => ({ printer: null, width: "58", afterEverySale: false, hasDrawer: false }), {
        name: "printer",
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/**
 * Opens the `drawer` and prints a slip of `parts`, each a list of a roll's rows. Either may be left out.
 * Rejects with a DeviceError that says what is wrong with the printer.
 */
export const runPrinter = ({ parts, drawer, mayAsk = true }) => {
    const { printer, width } = usePrinter.getState();
    const columns = PRINTER_COLUMNS[width];
    return withPrinter(printer, { mayAsk }, async (send, { afterDrop }) => {
        const escPos = await loadEscPos();
        if (afterDrop) await send(escPos.afterDrop(columns));
        if (drawer) await send(escPos.drawerPulse());
        if (parts) await escPos.sendSlip(parts, { columns, draw: drawRows, send });
    });
};
