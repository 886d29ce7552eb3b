import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listUsedCategories, saveExpense } from "../../Api/money/expenses";
import { Button, Chips, Column, confirm, Page, Text, TextField, toast } from "../../Components";
import { useAction, useShop, useShopQuery } from "../../Hooks";
import { categoryKey } from "../../Rules/money/expense";
import PhotoField from "../products/PhotoField";
import MoneyFields from "./MoneyFields";
import { useMoneyForm } from "./useMoneyForm";

const initialOf = expense => {
    const {
        category = "",
        note,
        reference,
        photoId = null,
        amount,
        method,
        date,
        locationId,
    } = expense ?? {};
    return {
        category,
        note: note ?? "",
        reference: reference ?? "",
        photoId,
        ...(expense && { amount, method, date, locationId }),
    };
};

const ExpenseForm = ({ expense, preferredLocationId }) => {
    const { t } = useTranslation("money");
    const navigation = useNavigation();
    const shop = useShop();
    const used = useShopQuery(listUsedCategories).data ?? [];
    const spellingIn = (names, typed) =>
        names.find(name => categoryKey(name) === categoryKey(typed));
    const usual = t("expenses.usual", { returnObjects: true }).filter(
        name => !spellingIn(used, name),
    );

    // What was typed goes with a removed expense, and needs no question of its own.
    const [isRemoving, setRemoving] = useState(false);
    const remove = async () => {
        const question = { title: t("expenses.removeTitle"), message: t("expenses.removeMessage") };
        if (!(await confirm({ ...question, confirmLabel: t("remove"), danger: true }))) return;
        await saveExpense(shop, { id: expense.id, archived: true });
        toast(t("expenses.removed"));
        navigation.goBack();
    };
    const removing = useAction(() => {
        setRemoving(true);
        return remove().finally(() => setRemoving(false));
    });

    const form = useMoneyForm({
        initial: initialOf(expense),
        required: ["category"],
        preferredLocationId,
        guard: !isRemoving,
        async onSubmit(values) {
            const input = expense ? { ...form.changed, id: expense.id } : values;
            await saveExpense(shop, {
                ...input,
                category: input.category && (spellingIn(usual, input.category) ?? input.category),
                ...(values.method === "cash" && { reference: null }),
            });
            toast(t("expenses.saved"));
            navigation.goBack();
        },
    });
    const category = form.field("category");

    return (
        <Page
            form
            title={t(expense ? "expenses.edit" : "expenses.add")}
            footer={<Button title={t("expenses.save")} busy={form.busy} onPress={form.submit} />}
        >
            <Column gap="xs">
                <TextField required label={t("expenses.category")} {...category} />
                <Chips
                    label={t("expenses.suggestions")}
                    options={[...used, ...usual].map(name => ({ value: name, label: name }))}
                    value={category.value}
                    onChange={category.onChange}
                />
                <Text variant="caption" tone="muted">
                    {t("expenses.notStock")}
                </Text>
            </Column>
            <MoneyFields fields={{ ...form.moneyFields, reference: form.field("reference") }} />
            <TextField multiline label={t("note")} {...form.field("note")} />
            <PhotoField owner="expense" label={t("expenses.photo")} {...form.field("photoId")} />
            {expense && (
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
