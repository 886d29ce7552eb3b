import { useEffect, useRef } from "react";
import { usePrinter } from "../../Printing/receiptPrinter";

/**
 * For a record that is `fresh`, does once what this device's printer is set to do: opens the drawer if
 * `cash` changed hands, and prints `content()` if there is one. The record is saved by then, and no
 * dialog opens, so a printer that is off holds nothing up.
 */
export const useHandOver = (paper, { fresh, cash, content }) => {
    const done = useRef(!fresh);
    useEffect(() => {
        if (done.current) return;
        done.current = true;
        const { printer, afterEverySale, hasDrawer } = usePrinter.getState();
        const slip = afterEverySale && content?.();
        const drawer = hasDrawer && cash;
        if (printer && (slip || drawer)) paper.toPrinter(slip, { drawer, mayAsk: false });
    });
};
