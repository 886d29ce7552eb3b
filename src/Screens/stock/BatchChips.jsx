import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { isExpired } from "../../Rules/stock/stock";

/**
 * The batch that goods leave, by its expiry (null for undated stock). Until one is picked, that is the
 * first of `batches`. Nothing is drawn where there is no choice.
 */
const BatchChips = ({ batches, value, ...field }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const today = useShop().today();
    if (!(batches?.length > 1)) return null;
    const optionOf = batch => ({
        value: batch.expiry,
        label: t(isExpired(batch, today) ? "batch.expiredOption" : "batch.option", {
            date: format.date(batch.expiry) || t("batch.undated"),
            quantity: format.quantity(batch.qty),
        }),
    });
    const chosen = batches.find(batch => batch.expiry === value) ?? batches[0];
    return (
        <ChoiceField
            label={t("batch.label")}
            options={batches.map(optionOf)}
            value={chosen.expiry}
            {...field}
        />
    );
};

export default BatchChips;
