import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { isCurrencyFixed, saveBusiness } from "../../Api/business/business";
import { insistFixed } from "../../Api/sync/fixing";
import {
    Button,
    Page,
    QuantityField,
    SelectField,
    SwitchField,
    TextField,
    toast,
} from "../../Components";
import { countryOptions, currencyOptions, timeZoneOptions } from "../../Config/regions";
import { useForm, useShop, useShopQuery } from "../../Hooks";

const valuesOf = business => ({
    name: business.name,
    address: business.address ?? "",
    phone: business.phone ?? "",
    taxNumber: business.taxNumber ?? "",
    receiptFooter: business.receiptFooter ?? "",
    howToPay: business.howToPay ?? "",
    taxRate: business.taxRate,
    pricesIncludeTax: business.pricesIncludeTax,
    country: business.country,
    currency: business.currency,
    timeZone: business.timeZone,
});

const BusinessDetails = ({ navigation }) => {
    const { t } = useTranslation("settings");
    const shop = useShop();
    const { data: currencyFixed = true } = useShopQuery(isCurrencyFixed);
    const form = useForm({
        initial: valuesOf(shop.business),
        types: { taxRate: "rate" },
        onSubmit: async () => {
            const { changed } = form;
            await saveBusiness(shop, {
                ...changed,
                ...(changed.taxRate === null && { taxRate: 0 }),
            });
            await insistFixed(shop, "business", shop.businessId);
            toast(t("saved"));
            navigation.goBack();
        },
    });
    const zones = useMemo(() => timeZoneOptions(form.values.country), [form.values.country]);
    const field = name => ({ label: t(`details.${name}`), ...form.field(name) });

    return (
        <Page
            form
            title={t("details.title")}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <TextField required kind="name" {...field("name")} />
            <TextField multiline {...field("address")} />
            <TextField kind="phone" {...field("phone")} />
            <TextField kind="code" {...field("taxNumber")} />
            <QuantityField unit="%" hint={t("details.taxHint")} {...field("taxRate")} />
            <SwitchField hint={t("details.includedHint")} {...field("pricesIncludeTax")} />
            <TextField multiline hint={t("details.footerHint")} {...field("receiptFooter")} />
            <TextField multiline hint={t("details.howToPayHint")} {...field("howToPay")} />
            <SelectField options={countryOptions} {...field("country")} />
            <SelectField options={zones} hint={t("details.timeZoneHint")} {...field("timeZone")} />
            {currencyFixed ? (
                <TextField disabled hint={t("details.currencyFixed")} {...field("currency")} />
            ) : (
                <SelectField options={currencyOptions} {...field("currency")} />
            )}
        </Page>
    );
};

export default BusinessDetails;
