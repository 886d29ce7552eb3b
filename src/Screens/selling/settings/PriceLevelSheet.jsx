import { useTranslation } from "react-i18next";
import { removePriceLevel, savePriceLevel } from "../../../Api/selling/priceLevels";
import { Button, confirm, FieldSheet } from "../../../Components";
import { useAction, useForm, useShop } from "../../../Hooks";

const PriceLevelSheet = ({ level, onClose }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const form = useForm({
        guard: false,
        initial: { name: level.name ?? "" },
        onSubmit: async ({ name }) => {
            await savePriceLevel(shop, { id: level.id, name });
            onClose();
        },
    });
    const remove = useAction(async () => {
        const asked = {
            title: t("settings.removeTitle", { name: level.name }),
            message: t("settings.removeMessage"),
            confirmLabel: t("remove"),
            danger: true,
        };
        if (!(await confirm(asked))) return;
        await removePriceLevel(shop, level.id);
        onClose();
    });
    return (
        <FieldSheet
            form={form}
            title={level.name ?? t("settings.addLevel")}
            field={{
                required: true,
                label: t("settings.levelName"),
                placeholder: t("settings.levelExample"),
            }}
            onClose={onClose}
        >
            {Boolean(level.id) && (
                <Button kind="text" hue="red" title={t("remove")} onPress={remove.run} />
            )}
        </FieldSheet>
    );
};

export default PriceLevelSheet;
