import { useTranslation } from "react-i18next";
import { saveBusiness } from "../../Api/business/business";
import { Button, Page, QuantityField, SwitchField, Text, toast } from "../../Components";
import { useForm, useShop } from "../../Hooks";

/** Each switch says what cashiers may do, and so is the opposite of its limit. */
const SWITCHES = ["fixedPrices", "keepCreditLimits", "noExpiredStock"];

const limitsFrom = values => ({
    ...Object.fromEntries(SWITCHES.filter(name => !values[name]).map(name => [name, true])),
    mostDiscount: values.mostDiscount ?? undefined,
});

const CashierLimits = ({ navigation }) => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const { cashierLimits = {}, cashiersKeepBook } = shop.business;
    const form = useForm({
        initial: {
            ...Object.fromEntries(SWITCHES.map(name => [name, !cashierLimits[name]])),
            mostDiscount: cashierLimits.mostDiscount ?? null,
            cashiersKeepBook,
        },
        types: { mostDiscount: "rate" },
        aliases: { "cashierLimits.mostDiscount": "mostDiscount" },
        onSubmit: async values => {
            await saveBusiness(shop, {
                cashierLimits: limitsFrom(values),
                cashiersKeepBook: values.cashiersKeepBook,
            });
            toast(t("saved"));
            navigation.goBack();
        },
    });
    const discount = form.field("mostDiscount");

    return (
        <Page
            form
            title={t("limits.title")}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <Text tone="muted">{t("limits.about")}</Text>
            {["cashiersKeepBook", ...SWITCHES].map(name => (
                <SwitchField key={name} label={t(`limits.${name}`)} {...form.field(name)} />
            ))}
            <QuantityField
                unit="%"
                label={t("limits.mostDiscount")}
                placeholder={t("limits.any")}
                hint={t("limits.mostDiscountHint")}
                {...discount}
                error={discount.error && t("limits.badDiscount")}
            />
        </Page>
    );
};

export default CashierLimits;
