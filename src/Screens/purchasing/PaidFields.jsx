import { useTranslation } from "react-i18next";
import { AmountField, ChoiceField } from "../../Components";
import MethodFields from "../money/MethodFields";

export const paidOf = ({ paying, paid }, total) => ({ nothing: 0, part: paid, all: total })[paying];

const PaidFields = ({ form }) => {
    const { t } = useTranslation("purchasing");
    const { paying, supplierId } = form.values;
    const shares = ["nothing", "part", "all"].map(value => ({
        value,
        label: t(`receive.paying.${value}`),
    }));
    return (
        <>
            <ChoiceField
                label={t("receive.paidNow")}
                options={shares}
                hint={supplierId ? undefined : t("receive.noSupplierHint")}
                {...form.field("paying")}
            />
            {paying === "part" && (
                <AmountField required label={t("receive.amountPaid")} {...form.field("paid")} />
            )}
            {paying !== "nothing" && (
                <MethodFields method={form.field("method")} reference={form.field("reference")} />
            )}
        </>
    );
};

export default PaidFields;
