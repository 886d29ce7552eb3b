import { useTranslation } from "react-i18next";
import { saveCategory } from "../../Api/products/products";
import { insistFixed } from "../../Api/sync/fixing";
import { Button, confirm, FieldSheet } from "../../Components";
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
        <FieldSheet
            form={form}
            title={category?.name ?? t("categories.add")}
            field={{
                required: true,
                label: t("categories.name"),
                ...(refusal && !("name" in form.changed) && { error: refusal.message }),
            }}
            onClose={onClose}
        >
            {category && <Button kind="text" hue="red" title={t("remove")} onPress={remove.run} />}
        </FieldSheet>
    );
};

export default CategorySheet;
