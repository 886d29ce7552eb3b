import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveContact } from "../../../Api/contacts/contacts";
import {
    AmountField,
    Button,
    Page,
    SelectField,
    Text,
    TextField,
    toast,
} from "../../../Components";
import { namedOptions } from "../../../Config/options";
import { useForm, useShop } from "../../../Hooks";
import { DEFAULT_TERMS_DAYS } from "../../../Rules/contacts/ledger";
import AreaField from "./AreaField";
import LikelyDuplicates from "./LikelyDuplicates";
import OpeningFields from "./OpeningFields";
import { changedOpenings, openingValues, openingTypes } from "./openingValues";

const TEXTS = [
    "name",
    "person",
    "phone",
    "phone2",
    "email",
    "area",
    "address",
    "taxNumber",
    "notes",
];

const FIELDS = [...TEXTS, "creditLimit", "termsDays", "levelId"];

const valuesOf = (contact, openings, today) => ({
    ...Object.fromEntries(TEXTS.map(name => [name, contact[name] ?? ""])),
    creditLimit: contact.creditLimit ?? null,
    termsDays: contact.termsDays ?? null,
    levelId: contact.levelId ?? null,
    ...openingValues(openings, today),
});

const ContactForm = ({ contact, openings: loaded }) => {
    const { id, kind } = contact;
    const { t } = useTranslation("contacts");
    const navigation = useNavigation();
    const shop = useShop();
    // The fields are numbered by this list, so a sync must not change it under them.
    const [openings] = useState(loaded);
    const [initial] = useState(() => valuesOf(contact, openings, shop.today()));
    const form = useForm({
        initial,
        types: { creditLimit: "amount", termsDays: "integer", ...openingTypes(openings) },
        onSubmit: async values => {
            const changed = changedOpenings(form, openings);
            const own = changed.find(one => one.id === id);
            const save = (fields, part) =>
                saveContact(shop, { ...fields, ...part?.fields }).catch(part?.rethrow);
            const details = Object.fromEntries(FIELDS.map(name => [name, form.changed[name]]));
            const saved = await save(
                { ...details, ...(id ? { id } : { kind, name: values.name }) },
                own,
            );
            for (const other of changed) if (other !== own) await save({ id: other.id }, other);
            toast(t("saved"));
            if (id) navigation.goBack();
            else navigation.replace("Contact", { id: saved.id });
        },
    });
    const field = name => ({ label: t(`fields.${name}`), ...form.field(name) });
    const levels = (shop.business.priceLevels ?? []).filter(
        level => kind === "customer" && (!level.archived || level.id === contact.levelId),
    );

    return (
        <Page
            form
            title={t(`${kind}.${id ? "edit" : "new"}`)}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <TextField required kind="name" autoFocus={!id} {...field("name")} />
            <TextField kind="phone" {...field("phone")} />
            <LikelyDuplicates
                id={id}
                kind={kind}
                values={form.values}
                onPick={other => navigation.navigate("Contact", { id: other.id })}
            />
            <AreaField kind={kind} {...form.field("area")} />
            {shop.can("editContacts") && (
                <>
                    {levels.length > 0 && (
                        <SelectField
                            options={[
                                { value: null, label: t("form.ordinaryPrices") },
                                ...namedOptions(levels),
                            ]}
                            {...field("levelId")}
                        />
                    )}
                    <Text role="heading" aria-level={2} variant="heading">
                        {t("form.credit")}
                    </Text>
                    {openings.map((holder, n) => (
                        <OpeningFields
                            key={holder.id ?? n}
                            form={form}
                            n={n}
                            kind={kind}
                            name={(openings.length > 1 || holder.id !== id) && holder.name}
                        />
                    ))}
                    <AmountField hint={t("form.limitHint")} {...field("creditLimit")} />
                    <TextField
                        kind="integer"
                        suffix={t("form.days")}
                        hint={t("form.termsHint", { days: DEFAULT_TERMS_DAYS })}
                        {...field("termsDays")}
                    />
                </>
            )}
            <Text role="heading" aria-level={2} variant="heading">
                {t("page.details")}
            </Text>
            <TextField kind="name" {...field("person")} />
            <TextField kind="phone" {...field("phone2")} />
            <TextField kind="email" {...field("email")} />
            <TextField multiline {...field("address")} />
            <TextField kind="code" {...field("taxNumber")} />
            <TextField multiline {...field("notes")} />
        </Page>
    );
};

export default ContactForm;
