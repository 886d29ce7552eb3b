import { useTranslation } from "react-i18next";
import { saveCategory } from "../../Api/products/products";
import { insistFixed } from "../../Api/sync/fixing";
import { Button, confirm, Sheet, TextField } from "../../Components";
import { useAction, useForm, useShop } from "../../Hooks";

/** Adds a category, or renames or removes the given one. */
const CategorySheet = ({ category, refusal, onSaved, onClose }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const form = useForm({
        initial: { name: category?.name ?? "" },
        guard: false,
        onSubmit: async ({ name }) => {
            const saved = await saveCategory(shop, { id: category?.id, name });
            await insistFixed(shop, "category", saved.id);
            onSaved?.(saved);
            onClose();
        },
    });
    const remove = useAction(async () => {
        const sure = await confirm({
            title: t("categories.removeTitle", { name: category.name }),
            message: t("categories.removeMessage"),
            confirmLabel: t("remove"),
            danger: true,
        });
        if (!sure) return;
        await saveCategory(shop, { id: category.id, archived: true });
        onClose();
    });
    return (
        <Sheet
            title={category?.name ?? t("categories.add")}
            onClose={onClose}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <TextField
                required
                autoFocus
                kind="name"
                label={t("categories.name")}
                onSubmitEditing={() => form.submit()}
                {...form.field("name")}
                {...(refusal && !("name" in form.changed) && { error: refusal.message })}
            />
            {category && <Button kind="text" hue="red" title={t("remove")} onPress={remove.run} />}
        </Sheet>
    );
};

export default CategorySheet;
