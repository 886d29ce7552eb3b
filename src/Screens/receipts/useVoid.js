import { useTranslation } from "react-i18next";
import { getAccount } from "../../Api/contacts/contacts";
import { reverse } from "../../Api/contacts/payments";
import { askReason, toast } from "../../Components";
import { useAction, useFormat, useShop } from "../../Hooks";
import { voidEffects } from "./voidEffects";

/** Asks for the reason, saying what a void will do, and voids the sale. */
export const useVoid = (sale, approval) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    return useAction(async () => {
        const account =
            sale.contactId && (await getAccount(shop, sale.contactId).catch(() => null));
        const reason = await askReason({
            title: t("void.title", { number: sale.number }),
            message: voidEffects(sale, account?.balance, { t, format }),
            confirmLabel: t("void.action"),
            danger: true,
        });
        if (!reason) return;
        const voided = await approval.withPermission(
            "refund",
            () => reverse(shop, { targetId: sale.id, reason }),
            t("void.toApprove", { number: sale.number }),
        );
        if (voided) toast(t("void.done"));
    });
};
