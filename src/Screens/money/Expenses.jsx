import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { listExpenses } from "../../Api/money/expenses";
import { getCashPosition } from "../../Api/reports/reports";
import { Hero, PagedList } from "../../Components";
import { useFormat, usePagedQuery, useShopQuery } from "../../Hooks";
import ExpenseCard from "./ExpenseCard";

const Expenses = ({ filter }) => {
    const { t } = useTranslation("money");
    const { navigate } = useNavigation();
    const format = useFormat();
    const query = usePagedQuery(listExpenses, filter);
    const { data: totals } = useShopQuery(getCashPosition, filter);
    return (
        <PagedList
            query={query}
            header={
                totals &&
                query.items.length > 0 && (
                    <Hero
                        figures={[
                            { label: t("expenses.spent"), value: format.money(totals.expenses) },
                        ]}
                    />
                )
            }
            empty={{
                icon: "receipt-text-outline",
                title: t("expenses.empty"),
                hint: t("expenses.emptyHint"),
            }}
            renderItem={expense => (
                <ExpenseCard
                    expense={expense}
                    onPress={() => navigate("ExpenseEdit", { id: expense.id })}
                />
            )}
        />
    );
};

export default Expenses;
