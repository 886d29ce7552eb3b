import { useTranslation } from "react-i18next";
import { AmountField, ChoiceField } from "../../Components";
import { METHODS } from "../../Rules/fields";

export const paidOf = ({ paying, paid }, total) => ({ nothing: 0, part: paid, all: total })[paying];

const PaidFields = ({ form }) => {
    const { t } = useTranslation("purchasing");
    const { paying, supplierId } = form.values;
    const optionsOf = (group, values) =>
        values.map(value => ({ value, label: t(`${group}.${value}`) }));
    return (
        <>
            <ChoiceField
                label={t("receive.paidNow")}
                options={optionsOf("receive.paying", ["nothing", "part", "all"])}
                hint={supplierId ? undefined : t("receive.noSupplierHint")}
                {...form.field("paying")}
            />
            {paying === "part" && (
                <AmountField required label={t("receive.amountPaid")} {...form.field("paid")} />
            )}
            {paying !== "nothing" && (
                <ChoiceField
                    label={t("receive.method")}
                    options={optionsOf("methods", METHODS)}
                    {...form.field("method")}
                />
            )}
        </>
    );
};

export default PaidFields;
