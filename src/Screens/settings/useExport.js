import { useTranslation } from "react-i18next";
import { syncNow } from "../../Api/outbox";
import { confirm, toast } from "../../Components";
import { shareDownload } from "../../Device/share";
import { useAction, useShop } from "../../Hooks";
import { Refusal } from "../../Rules/Refusal";

/** The server makes the export, so this device's work goes there first. That also renews the token. */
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
        const outcome = await shareDownload({
            url: `${shop.client.serverUrl}/export`,
            headers: await shop.client.headers(shop.businessId),
            name: t("export.fileName", { business: shop.business.name, date: shop.today() }),
        }).catch(error =>
            Promise.reject(error.name === "DeviceError" ? Refusal.from(error) : error),
        );
        if (outcome === "saved") toast(t("export.done"));
    });
};
