import { useTranslation } from "react-i18next";
import { AmountField, ChoiceField, DateField, SelectField } from "../../Components";
import { methodOptions, namedOptions } from "../../Config/options";
import { useLocationName, useShop } from "../../Hooks";

/** What expenses and payments have in common: how much, how, when and where. */
const MoneyFields = ({ fields }) => {
    const { t } = useTranslation("money");
    const shop = useShop();
    const { amount, method, date, locationId } = fields;
    // An expense may be at an archived location, which is no longer among the choices.
    const place = useLocationName(locationId?.value);
    return (
        <>
            <AmountField required label={t("amount")} {...amount} />
            <ChoiceField label={t("method")} options={methodOptions(shop.business)} {...method} />
            <DateField required label={t("date")} max={shop.today()} {...date} />
            {locationId && (
                <SelectField
                    label={t("location")}
                    text={place}
                    options={namedOptions(shop.locations)}
                    {...locationId}
                />
            )}
        </>
    );
};

export default MoneyFields;
