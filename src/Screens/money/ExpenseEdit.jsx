import { useTranslation } from "react-i18next";
import { getExpense } from "../../Api/money/expenses";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import ExpenseForm from "./ExpenseForm";
import RemovedExpense from "./RemovedExpense";

const ExpenseEdit = ({ route: { params: { id, locationId } = {} } }) => {
    const { t } = useTranslation("money");
    const query = useShopQuery(id && getExpense, id);
    if (!id) return <ExpenseForm preferredLocationId={locationId} />;
    return (
        <LoadedPage query={query} title={t("expenses.edit")}>
            {expense =>
                expense.archived ? (
                    <RemovedExpense expense={expense} />
                ) : (
                    <ExpenseForm expense={expense} />
                )
            }
        </LoadedPage>
    );
};

export default ExpenseEdit;
