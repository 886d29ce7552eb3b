import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { toast } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { printHtml } from "../../Device/print";
import { sharePdf } from "../../Device/share";
import { useAction } from "../../Hooks";
import { laidOut, page } from "../../Paper/page";
import { plainText, rollRows } from "../../Paper/roll";
import { PAPER_SIZES } from "../../Paper/styles";
import { usePrinter } from "../../Printing/receiptPrinter";
import { usePrinterJob } from "../printing/usePrinterJob";
import { useLetterhead } from "./useLetterhead";

const t = wordsIn("paper");

// The printer belongs to the device, so its paper outlives a sign-out.
export const usePaperChoice = create(
    persist(() => ({ size: "80" }), {
        name: "paper",
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/** The paper that this device remembers. With a receipt printer, a roll is that printer's. */
export const usePaperSize = () => {
    const size = usePaperChoice(choice => choice.size);
    const rollWidth = usePrinter(({ printer, width }) => printer && width);
    return (PAPER_SIZES[size].roll && rollWidth) || size;
};

const nameOf = content => content.name ?? content.title;

/**
 * The ways to hand over a `content`, which is what `page` takes, less the business, with a file `name`.
 * None of them rejects. Without `fixedSize` they use the paper that this device remembers.
 *
 * `print` sends a roll to the receipt printer if there is one, and anything else to the system's dialog.
 * `printed` says that paper is known to have come out; a dialog seldom tells.
 */
export const usePaper = fixedSize => {
    const headed = useLetterhead();
    const remembered = usePaperSize();
    const size = fixedSize ?? remembered;
    const hasPrinter = usePrinter(({ printer }) => printer !== null);
    const [printed, setPrinted] = useState(false);
    const noted = outcome => {
        if (outcome === "printed") setPrinted(true);
        return outcome;
    };

    // A browser makes its PDFs through the print dialog, so it loses both at once.
    const explain = error => {
        if (error.code !== "printUnavailable") return false;
        toast(t("noPdf"), { error: true });
        return true;
    };
    const asPdf = content => sharePdf({ ...laidOut(headed(content), size), name: nameOf(content) });
    const sharing = useAction(asPdf, explain);
    const dialog = useAction(async content => {
        try {
            return noted(await printHtml(page(headed(content), size), { name: nameOf(content) }));
        } catch (error) {
            if (error.code !== "printUnavailable") throw error;
            toast(t("sharingInstead"));
            return asPdf(content);
        }
    }, explain);

    const job = usePrinterJob();
    const toPrinter = async (content, options) => {
        const slip = content && { name: nameOf(content), parts: [rollRows(headed(content))] };
        const outcome = await job.run({ ...slip, ...options });
        return content ? noted(outcome) : outcome;
    };

    return {
        size,
        printed,
        print: hasPrinter && PAPER_SIZES[size].roll ? toPrinter : dialog.run,
        toPrinter,
        toDialog: dialog.run,
        share: sharing.run,
        asText: content => plainText(rollRows(headed(content))),
        busy: dialog.busy || sharing.busy,
        printerBusy: job.busy,
        printerFailure: job.failure,
        /** Paper that is always A4 has no size chips, so Print must ask. */
        asksWhere: hasPrinter && fixedSize === "a4",
    };
};
