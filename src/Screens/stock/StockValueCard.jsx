import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../Components";
import { useFormat } from "../../Hooks";
import RowCard from "../contacts/RowCard";

/** A product in a report, with its `qty` and what that is worth. */
const StockValueCard = ({ product: { id, name, sku, unit, qty, value } }) => {
    const { t } = useTranslation("reports");
    const format = useFormat();
    const { navigate } = useNavigation();
    return (
        <RowCard onPress={() => navigate("Product", { id })}>
            <ListRow
                title={name ?? t("missing")}
                subtitle={sku}
                value={format.money(value)}
                valueTone={qty < 0 ? "red" : undefined}
                valueCaption={t("slow.inStock", { quantity: format.quantity(qty, unit) })}
            />
        </RowCard>
    );
};

export default StockValueCard;
