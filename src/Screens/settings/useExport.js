import { useTranslation } from "react-i18next";
import { downloadExport } from "../../Api/business/business";
import { syncNow } from "../../Api/sync/outbox";
import { confirm, toast } from "../../Components";
import { shareDownload } from "../../Device/share";
import { useAction, useShop } from "../../Hooks";
import { Refusal } from "../../Rules/Refusal";

/** The server makes the export, so this device's work goes there first. */
export const useExport = () => {
    const { t } = useTranslation("settings");
    const shop = useShop();
    const mayLeaveOut = count =>
        confirm({
            title: t("export.incompleteTitle"),
            message: t("export.incomplete", { count }),
            confirmLabel: t("export.anyway"),
        });

    return useAction(async () => {
        await syncNow(shop);
        const unaccepted = shop.sync.status.pending + shop.sync.status.refused;
        if (unaccepted > 0 && !(await mayLeaveOut(unaccepted))) return;
        const name = t("export.fileName", { business: shop.business.name, date: shop.today() });
        const share = request => shareDownload({ ...request, name });
        const outcome = await downloadExport(shop, share).catch(error =>
            Promise.reject(error.name === "DeviceError" ? Refusal.from(error) : error),
        );
        if (outcome === "saved") toast(t("export.done"));
    });
};
