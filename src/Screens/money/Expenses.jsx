import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { listExpenses } from "../../Api/expenses";
import { getCashPosition } from "../../Api/reports";
import { Hero, PagedList, TransactionCard } from "../../Components";
import { useFormat, usePagedQuery, useShopQuery } from "../../Hooks";
import { useLocationPill } from "./useLocationPill";

const Expenses = ({ filter }) => {
    const { t } = useTranslation("money");
    const { navigate } = useNavigation();
    const format = useFormat();
    const locationPill = useLocationPill();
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
                <TransactionCard
                    hue="orange"
                    title={expense.category}
                    subtitle={[format.date(expense.date), expense.note].filter(Boolean).join("\n")}
                    value={format.money(expense.amount)}
                    valueTone="text"
                    pills={[
                        { text: t(`methods.${expense.method}`), hue: "blue" },
                        locationPill(expense),
                        expense.photoId && {
                            text: t("expenses.hasPhoto"),
                            hue: "teal",
                            icon: "paperclip",
                        },
                    ]}
                    onPress={() => navigate("ExpenseEdit", { id: expense.id })}
                />
            )}
        />
    );
};

export default Expenses;
