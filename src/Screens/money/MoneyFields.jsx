import { useTranslation } from "react-i18next";
import { AmountField, DateField, SelectField } from "../../Components";
import { namedOptions } from "../../Config/options";
import { useLocationName, useShop } from "../../Hooks";
import MethodFields from "./MethodFields";

/** What expenses and payments have in common: how much, how, when and where. */
const MoneyFields = ({ fields }) => {
    const { t } = useTranslation("money");
    const shop = useShop();
    const { amount, method, reference, date, locationId } = fields;
    // An expense may be at an archived location, which is no longer among the choices.
    const place = useLocationName(locationId?.value);
    return (
        <>
            <AmountField required label={t("amount")} {...amount} />
            <MethodFields method={method} reference={reference} />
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
