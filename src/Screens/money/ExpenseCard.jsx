import { useTranslation } from "react-i18next";
import { ListRow } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat, useLocationName } from "../../Hooks";
import RowCard from "../contacts/RowCard";

const ExpenseCard = ({ expense, onPress }) => {
    const { t } = useTranslation("money");
    const format = useFormat();
    const { category, note, method, reference, photoId } = expense;
    const location = useLocationName(expense.locationId);
    const photo = photoId && t("expenses.hasPhoto");
    return (
        <RowCard stripe="orange" onPress={onPress}>
            <ListRow
                title={category}
                subtitle={dotted(note, format.method(method), reference, location, photo)}
                value={format.money(expense.amount)}
                valueCaption={format.date(expense.date)}
            />
        </RowCard>
    );
};

export default ExpenseCard;
