import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { dotted, stacked } from "../../Config/phrases";
import { useFormat, useLocationName } from "../../Hooks";

const ExpenseCard = ({ expense, onPress }) => {
    const { t } = useTranslation("money");
    const format = useFormat();
    const location = useLocationName(expense.locationId);
    return (
        <TransactionCard
            hue="orange"
            title={expense.category}
            subtitle={stacked(dotted(format.date(expense.date), location), expense.note)}
            value={format.money(expense.amount)}
            valueTone="text"
            valueCaption={dotted(format.method(expense.method), expense.reference)}
            pills={[
                expense.photoId && {
                    text: t("expenses.hasPhoto"),
                    hue: "teal",
                    icon: "paperclip",
                },
            ]}
            onPress={onPress}
        />
    );
};

export default ExpenseCard;
