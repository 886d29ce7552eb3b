import { useTranslation } from "react-i18next";
import { reverse } from "../../Api/contacts/payments";
import { askReason, toast } from "../../Components";
import { useAction, useFormat, useShop } from "../../Hooks";

/** Asks for the reason, saying what a void will do, and voids the sale. */
export const useVoid = sale => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    return useAction(async () => {
        const unpaid = sale.total - sale.paid;
        const effects = [
            t("void.message"),
            sale.paid > 0 && t("void.handBack", { amount: format.money(sale.paid) }),
            unpaid > 0 && t("void.offBalance", { amount: format.money(unpaid) }),
        ];
        const reason = await askReason({
            title: t("void.title", { number: sale.number }),
            message: effects.filter(Boolean).join(" "),
            confirmLabel: t("void.action"),
            danger: true,
        });
        if (!reason) return;
        await reverse(shop, { targetId: sale.id, reason });
        toast(t("void.done"));
    });
};
