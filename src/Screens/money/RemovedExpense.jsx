import { useTranslation } from "react-i18next";
import { saveExpense } from "../../Api/money/expenses";
import { Button, Notice, Page } from "../../Components";
import { useAction, useShop } from "../../Hooks";
import ExpenseCard from "./ExpenseCard";

const RemovedExpense = ({ expense }) => {
    const { t } = useTranslation("money", { keyPrefix: "expenses" });
    const shop = useShop();
    const restoring = useAction(() => saveExpense(shop, { id: expense.id, archived: false }));
    return (
        <Page
            title={t("removed")}
            footer={<Button title={t("restore")} busy={restoring.busy} onPress={restoring.run} />}
        >
            <Notice hue="orange" text={t("wasRemoved")} />
            <ExpenseCard expense={expense} />
        </Page>
    );
};

export default RemovedExpense;
