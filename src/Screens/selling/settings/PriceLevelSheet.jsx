import { useTranslation } from "react-i18next";
import { removePriceLevel, savePriceLevel } from "../../../Api/selling/priceLevels";
import { Button, confirm, Row, Sheet, TextField } from "../../../Components";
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
    const footer = (
        <Row>
            {level.id && (
                <Button grow kind="tint" hue="red" title={t("remove")} onPress={remove.run} />
            )}
            <Button grow={2} title={t("save")} busy={form.busy} onPress={form.submit} />
        </Row>
    );
    return (
        <Sheet title={level.name ?? t("settings.addLevel")} onClose={onClose} footer={footer}>
            <TextField
                autoFocus
                required
                kind="name"
                label={t("settings.levelName")}
                placeholder={t("settings.levelExample")}
                onSubmitEditing={() => form.submit()}
                {...form.field("name")}
            />
        </Sheet>
    );
};

export default PriceLevelSheet;
