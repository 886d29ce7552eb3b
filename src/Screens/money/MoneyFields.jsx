import { useTranslation } from "react-i18next";
import { AmountField, ChoiceField, DateField, SelectField } from "../../Components";
import { useShop } from "../../Hooks";
import { METHODS } from "../../Rules/fields";

/** What expenses and payments have in common: how much, how, when and where. */
const MoneyFields = ({ fields }) => {
    const { t } = useTranslation("money");
    const shop = useShop();
    const { amount, method, date, locationId } = fields;
    return (
        <>
            <AmountField required label={t("amount")} {...amount} />
            <ChoiceField
                label={t("method")}
                options={METHODS.map(value => ({ value, label: t(`methods.${value}`) }))}
                {...method}
            />
            <DateField required label={t("date")} max={shop.today()} {...date} />
            {locationId && (
                <SelectField
                    label={t("location")}
                    options={shop.locations.map(({ id, name }) => ({ value: id, label: name }))}
                    {...locationId}
                />
            )}
        </>
    );
};

export default MoneyFields;
