import { useTranslation } from "react-i18next";
import { AmountField } from "../../Components";
import { levelField } from "./productValues";

/** A price for each of the business's price levels. Nothing for a business with none. */
const LevelPriceFields = ({ form, levels }) => {
    const { t } = useTranslation("products");
    return levels.map(level => (
        <AmountField
            key={level.id}
            label={t("fields.levelPrice", { level: level.name })}
            hint={t("fields.levelHint")}
            {...form.field(levelField(level))}
        />
    ));
};

export default LevelPriceFields;
