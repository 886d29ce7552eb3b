import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { useFormat, useLocationName } from "../../Hooks";

const ExpenseCard = ({ expense }) => {
    const { t } = useTranslation("money");
    const { navigate } = useNavigation();
    const format = useFormat();
    const location = useLocationName(expense.locationId);
    return (
        <TransactionCard
            hue="orange"
            title={expense.category}
            subtitle={[format.date(expense.date), expense.note].filter(Boolean).join("\n")}
            value={format.money(expense.amount)}
            valueTone="text"
            pills={[
                { text: t(`methods.${expense.method}`), hue: "blue" },
                location && { text: location },
                expense.photoId && {
                    text: t("expenses.hasPhoto"),
                    hue: "teal",
                    icon: "paperclip",
                },
            ]}
            onPress={() => navigate("ExpenseEdit", { id: expense.id })}
        />
    );
};

export default ExpenseCard;
