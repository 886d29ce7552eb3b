import { useTranslation } from "react-i18next";
import { declareSame, findTwin } from "../../Api/products/twins";
import { Button, confirm, toast } from "../../Components";
import { useAction, useShop, useShopQuery } from "../../Hooks";

/** For a product that was refused because its twin arrived first. Nothing for any other. */
const SameProductButton = ({ id, onDone }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const twin = useShopQuery(findTwin, id).data;
    const { run, busy } = useAction(async () => {
        const { name } = twin;
        const sure = await confirm({
            title: t("same.title", { name }),
            message: t("same.message", { name }),
            confirmLabel: t("same.confirm"),
        });
        if (!sure) return;
        await declareSame(shop, id);
        toast(t("same.done", { name }));
        onDone?.();
    });
    return twin ? (
        <Button small kind="tint" title={t("same.action")} busy={busy} onPress={run} />
    ) : null;
};

export default SameProductButton;
