import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { listUsedCategories, saveExpense } from "../../Api/money/expenses";
import {
    Button,
    Chips,
    Column,
    confirm,
    Notice,
    Page,
    Text,
    TextField,
    toast,
} from "../../Components";
import { useAction, useShop, useShopQuery } from "../../Hooks";
import PhotoField from "../products/PhotoField";
import MoneyFields from "./MoneyFields";
import { useMoneyForm } from "./useMoneyForm";

const initialOf = expense => {
    const { category = "", note, photoId = null, amount, method, date, locationId } = expense ?? {};
    return {
        category,
        note: note ?? "",
        photoId,
        ...(expense && { amount, method, date, locationId }),
    };
};

const ExpenseForm = ({ expense, preferredLocationId }) => {
    const { t } = useTranslation("money");
    const navigation = useNavigation();
    const shop = useShop();
    const { data: used } = useShopQuery(listUsedCategories);
    const categories = [
        ...new Set([...(used ?? []), ...t("expenses.usual", { returnObjects: true })]),
    ];

    const form = useMoneyForm({
        initial: initialOf(expense),
        required: ["category"],
        preferredLocationId,
        async onSubmit(values) {
            // "rent" and "Rent" would otherwise be two lines in the profit and loss.
            const input = expense ? { ...form.changed, id: expense.id } : values;
            const typed = input.category?.trim().toLowerCase();
            const known = categories.find(
                name => name !== expense?.category && name.toLowerCase() === typed,
            );
            await saveExpense(shop, { ...input, ...(known && { category: known }) });
            toast(t("expenses.saved"));
            navigation.goBack();
        },
    });
    const category = form.field("category");

    const removing = useAction(async () => {
        const question = { title: t("expenses.removeTitle"), message: t("expenses.removeMessage") };
        if (!(await confirm({ ...question, confirmLabel: t("remove"), danger: true }))) return;
        await saveExpense(shop, { id: expense.id, archived: true });
        toast(t("expenses.removed"));
        navigation.goBack();
    });
    const restoring = useAction(() => saveExpense(shop, { id: expense.id, archived: false }));

    return (
        <Page
            form
            title={t(expense ? "expenses.edit" : "expenses.add")}
            footer={<Button title={t("expenses.save")} busy={form.busy} onPress={form.submit} />}
        >
            <Notice
                hue="orange"
                text={expense?.archived && t("expenses.wasRemoved")}
                action={{ title: t("expenses.restore"), onPress: restoring.run }}
            />
            <Column gap="xs">
                <TextField required label={t("expenses.category")} {...category} />
                <Chips
                    label={t("expenses.suggestions")}
                    options={categories.map(name => ({ value: name, label: name }))}
                    value={category.value}
                    onChange={category.onChange}
                />
                <Text variant="caption" tone="muted">
                    {t("expenses.notStock")}
                </Text>
            </Column>
            <MoneyFields fields={form.moneyFields} />
            <TextField multiline label={t("note")} {...form.field("note")} />
            <PhotoField owner="expense" label={t("expenses.photo")} {...form.field("photoId")} />
            {expense && !expense.archived && (
                <Button
                    kind="tint"
                    hue="red"
                    icon="trash-can-outline"
                    title={t("expenses.remove")}
                    onPress={removing.run}
                />
            )}
        </Page>
    );
};

export default ExpenseForm;
