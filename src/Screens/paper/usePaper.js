import AsyncStorage from "@react-native-async-storage/async-storage";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { toast } from "../../Components";
import { printHtml } from "../../Device/print";
import { sharePdf } from "../../Device/share";
import { useAction, useFormat, useShop } from "../../Hooks";
import { page } from "../../Paper/page";
import { PAGE_HEIGHT_MM, PAPER_SIZES } from "../../Paper/styles";

// The printer belongs to the device, so its paper outlives a sign-out.
export const usePaperChoice = create(
    persist(() => ({ size: "80" }), {
        name: "paper",
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/**
 * `print(content)` and `share(content)` take what `page` takes, less the business, and a file
 * `name`. They never reject. Without `fixedSize` they use the paper that this device remembers.
 */
export const usePaper = fixedSize => {
    const { t } = useTranslation("paper");
    const { business } = useShop();
    const format = useFormat();
    const chosen = usePaperChoice(choice => choice.size);
    const size = fixedSize ?? chosen;

    const letterhead = {
        ...business,
        phone: format.phone(business.phone),
        taxNumber: business.taxNumber && t("taxNumber", { number: business.taxNumber }),
    };
    const htmlOf = content => page({ ...content, business: letterhead }, size);
    const nameOf = content => content.name ?? content.title;
    const asPdf = content =>
        sharePdf({
            html: htmlOf(content),
            name: nameOf(content),
            widthMm: PAPER_SIZES[size].widthMm,
            heightMm: PAGE_HEIGHT_MM,
        });

    // A browser makes its PDFs through the print dialog, so it loses both at once.
    const explain = error => {
        if (error.code !== "printUnavailable") return false;
        toast(t("noPdf"), { error: true });
        return true;
    };
    const sharing = useAction(asPdf, explain);
    const printing = useAction(async content => {
        try {
            await printHtml(htmlOf(content), { name: nameOf(content) });
        } catch (error) {
            if (error.code !== "printUnavailable") throw error;
            toast(t("sharingInstead"));
            await asPdf(content);
        }
    }, explain);

    return { print: printing.run, share: sharing.run, busy: printing.busy || sharing.busy };
};
