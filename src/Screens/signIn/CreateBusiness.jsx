import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { createBusiness } from "../../Api/signIn/users";
import { Button, QuantityField, SelectField, SwitchField, TextField } from "../../Components";
import {
    countryOptions,
    currencyOptions,
    timeZoneOptions,
    timeZonesOf,
} from "../../Config/regions";
import { deviceRegion } from "../../Device/region";
import { useForm } from "../../Hooks";
import { currencyOfCountry } from "../../Rules/currencies";
import { parse } from "../../Rules/fields";
import { newBusiness } from "../../Rules/business/business";
import { newId } from "../../Rules/ids";
import { joinBusiness } from "../../stores/signIn";

const CreateBusiness = () => {
    const { t } = useTranslation("account");
    const [device] = useState(deviceRegion);
    const [requestId] = useState(newId);
    const form = useForm({
        initial: {
            name: "",
            locationName: t("create.firstLocation"),
            country: device.country,
            currency: currencyOfCountry(device.country),
            timeZone: device.timeZone,
            taxRate: null,
            pricesIncludeTax: false,
        },
        types: { taxRate: "rate" },
        guard: false,
        onSubmit: values =>
            joinBusiness(client =>
                createBusiness(
                    client,
                    parse(newBusiness, { ...values, requestId, taxRate: values.taxRate ?? 0 }),
                ),
            ),
    });
    const zones = useMemo(() => timeZoneOptions(form.values.country), [form.values.country]);
    const { values } = form;
    const chooseCountry = country => {
        const local = timeZonesOf(country);
        form.set({
            country,
            currency: currencyOfCountry(country),
            timeZone: local.length === 1 ? local[0] : device.timeZone,
        });
    };
    return (
        <>
            <TextField required kind="name" label={t("create.name")} {...form.field("name")} />
            <TextField
                required
                kind="name"
                label={t("create.locationName")}
                {...form.field("locationName")}
            />
            <SelectField
                label={t("create.country")}
                options={countryOptions}
                {...form.field("country")}
                onChange={chooseCountry}
            />
            <SelectField
                label={t("create.currency")}
                hint={t("create.currencyHint")}
                options={currencyOptions}
                {...form.field("currency")}
            />
            <SelectField label={t("create.timeZone")} options={zones} {...form.field("timeZone")} />
            <QuantityField
                unit="%"
                label={t("create.taxRate")}
                hint={t("create.taxHint")}
                {...form.field("taxRate")}
            />
            {values.taxRate > 0 && (
                <SwitchField
                    label={t("create.included")}
                    hint={t(values.pricesIncludeTax ? "create.includedOn" : "create.includedOff")}
                    {...form.field("pricesIncludeTax")}
                />
            )}
            <Button pill title={t("create.submit")} busy={form.busy} onPress={form.submit} />
        </>
    );
};

export default CreateBusiness;
