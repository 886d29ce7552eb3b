import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveContact } from "../../../Api/contacts/contacts";
import {
    AmountField,
    Button,
    ChoiceField,
    DateField,
    Page,
    Text,
    TextField,
    toast,
} from "../../../Components";
import { useForm, useShop } from "../../../Hooks";
import { DEFAULT_TERMS_DAYS } from "../../../Rules/contacts/ledger";
import LikelyDuplicates from "./LikelyDuplicates";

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

const valuesOf = (contact, opening, today) => ({
    ...Object.fromEntries(TEXTS.map(name => [name, contact[name] ?? ""])),
    creditLimit: contact.creditLimit ?? null,
    termsDays: contact.termsDays ?? null,
    opening: opening?.amount ? Math.abs(opening.amount) : null,
    side: opening?.amount < 0 ? "ahead" : "owes",
    openingDate: opening?.date ?? today,
});

const changesOf = ({ values, changed }) => {
    const { opening, side, openingDate, ...fields } = changed;
    if ([opening, side, openingDate].every(value => value === undefined)) return fields;
    const amount = values.opening && values.opening * (values.side === "ahead" ? -1 : 1);
    return { ...fields, opening: amount, openingDate: values.openingDate };
};

const ContactForm = ({ contact, opening }) => {
    const { id, kind } = contact;
    const { t } = useTranslation("contacts");
    const navigation = useNavigation();
    const shop = useShop();
    const [initial] = useState(() => valuesOf(contact, opening, shop.today()));
    const form = useForm({
        initial,
        types: { creditLimit: "amount", termsDays: "integer", opening: "amount" },
        aliases: { "opening.amount": "opening", "opening.date": "openingDate" },
        onSubmit: async values => {
            const saved = await saveContact(shop, {
                ...(id ? { id } : { kind, name: values.name }),
                ...changesOf(form),
            });
            toast(t("saved"));
            if (id) navigation.goBack();
            else navigation.replace("Contact", { id: saved.id });
        },
    });
    const field = name => ({ label: t(`fields.${name}`), ...form.field(name) });
    const sides = ["owes", "ahead"].map(value => ({ value, label: t(`${kind}.${value}`) }));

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
            <TextField {...field("area")} />
            {shop.can("editContacts") && (
                <>
                    <Text role="heading" aria-level={2} variant="heading">
                        {t("form.credit")}
                    </Text>
                    <AmountField hint={t("form.openingHint")} {...field("opening")} />
                    {Boolean(form.values.opening) && (
                        <>
                            <ChoiceField
                                label={t("form.side")}
                                options={sides}
                                {...form.field("side")}
                            />
                            <DateField max={shop.today()} {...field("openingDate")} />
                        </>
                    )}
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
