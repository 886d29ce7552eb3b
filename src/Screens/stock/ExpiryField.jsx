import { useTranslation } from "react-i18next";
import { Chips, Column, DateField } from "../../Components";
import { useFormat, useShop } from "../../Hooks";

/** The expiry date of stock that is added. One tap takes that of a batch which is still good. */
const ExpiryField = ({ batches, ...field }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const today = useShop().today();
    const options = batches
        .filter(({ expiry }) => expiry && expiry >= today)
        .map(({ expiry }) => ({ value: expiry, label: format.date(expiry) }));
    return (
        <Column gap="xs">
            <DateField required label={t("expiryDate")} {...field} />
            {options.length > 0 && (
                <Chips
                    wrap
                    label={t("batch.same")}
                    options={options}
                    value={field.value}
                    onChange={field.onChange}
                />
            )}
        </Column>
    );
};

export default ExpiryField;
