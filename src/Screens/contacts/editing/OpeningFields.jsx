import { useTranslation } from "react-i18next";
import { AmountField, ChoiceField, DateField } from "../../../Components";
import { useShop } from "../../../Hooks";
import { openingNames } from "./openingValues";

/** The `n`th opening balance of a form. A `name` says whose it is, among merged contacts. */
const OpeningFields = ({ form, n, kind, name }) => {
    const { t } = useTranslation("contacts");
    const today = useShop().today();
    const { amount, side, date } = openingNames(n);
    const labelOf = key => (name ? t("form.of", { label: t(key), name }) : t(key));
    const sides = ["owes", "ahead"].map(value => ({ value, label: t(`${kind}.${value}`) }));
    // Once the side is chosen, a minus that was typed has nothing left to say.
    const chooseSide = value =>
        form.set({ [side]: value, [amount]: Math.abs(form.values[amount]) });
    return (
        <>
            <AmountField
                label={labelOf("fields.opening")}
                hint={t("form.openingHint")}
                {...form.field(amount)}
            />
            {Boolean(form.values[amount]) && (
                <>
                    <ChoiceField
                        label={labelOf("form.side")}
                        options={sides}
                        {...form.field(side)}
                        onChange={chooseSide}
                    />
                    <DateField
                        label={labelOf("fields.openingDate")}
                        max={today}
                        {...form.field(date)}
                    />
                </>
            )}
        </>
    );
};

export default OpeningFields;
