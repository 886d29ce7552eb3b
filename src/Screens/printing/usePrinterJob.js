import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { toast } from "../../Components";
import { errorText } from "../../Config/errorText";
import i18next from "../../Config/i18n";
import { useAction } from "../../Hooks";
import { runPrinter } from "../../Printing/receiptPrinter";

export const printerTrouble = error =>
    i18next.t(`paper:printer.trouble.${error.code}`, { defaultValue: "" }) || errorText(error);

/**
 * `run(job)` gives the receipt printer a job, and resolves to "printed" if it took it all. Otherwise
 * `failure` says what went wrong. Once the user has left the screen, a toast that has the job's `name` does.
 */
export const usePrinterJob = () => {
    const navigation = useNavigation();
    const [failure, setFailure] = useState(null);
    const { run, busy } = useAction(async job => {
        setFailure(null);
        try {
            await runPrinter(job);
            return "printed";
        } catch (error) {
            const title = i18next.t(`paper:printer.${job.parts ? "notPrinted" : "notOpened"}`, {
                name: job.name,
            });
            const text = printerTrouble(error);
            setFailure({ job, title, text });
            if (!navigation.isFocused()) toast(`${title}. ${text}`, { error: true });
            return undefined;
        }
    });
    return { run, busy, failure };
};
