import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { recordPayment } from "../../Api/contacts/payments";
import {
    Button,
    Card,
    ChoiceField,
    Column,
    Divider,
    ListRow,
    Page,
    Text,
    TextField,
    toast,
} from "../../Components";
import { useRecordId, useShop } from "../../Hooks";
import ContactPicker from "../contacts/ContactPicker";
import MoneyFields from "./MoneyFields";
import { useMoneyForm } from "./useMoneyForm";

/** Records money that belongs to no contact, or hands over to a contact's own payment screen. */
const PaymentEntry = ({ navigation, route }) => {
    const { t } = useTranslation("money", { keyPrefix: "payments" });
    const shop = useShop();
    const id = useRecordId();
    const [picking, setPicking] = useState(null);
    const [handover, setHandover] = useState(null);
    const form = useMoneyForm({
        guard: !handover,
        initial: { direction: "in", reference: "" },
        preferredLocationId: route.params?.locationId,
        async onSubmit(values) {
            await recordPayment(shop, { ...values, id });
            toast(t("saved"));
            navigation.goBack();
        },
    });
    const party = (kind, icon, hue) => (
        <ListRow
            icon={icon}
            hue={hue}
            title={t(kind)}
            subtitle={t(`lowers.${kind}`)}
            onPress={() => setPicking(kind)}
        />
    );
    const payFor = contact => {
        setPicking(null);
        const { locationId, amount, method, date, reference } = form.values;
        const typed = { locationId, method, date, reference, ...(amount > 0 && { amount }) };
        setHandover({ contactId: contact.id, ...typed });
    };
    // What was typed goes along, so this waits until the form no longer guards it.
    useEffect(() => {
        if (handover) navigation.replace("Payment", handover);
    }, [navigation, handover]);
    return (
        <Page
            form
            title={t("add")}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <Card>
                {party("customer", "account-outline", "indigo")}
                <Divider />
                {party("supplier", "truck-outline", "teal")}
            </Card>
            <Column gap="xxs">
                <Text role="heading" aria-level={2} variant="name">
                    {t("other")}
                </Text>
                <Text variant="caption" tone="muted">
                    {t("otherHint")}
                </Text>
            </Column>
            <ChoiceField
                label={t("direction")}
                options={["in", "out"].map(value => ({ value, label: t(value) }))}
                {...form.field("direction")}
            />
            <MoneyFields fields={form.moneyFields} />
            <TextField label={t("reference")} {...form.field("reference")} />
            {picking && (
                <ContactPicker
                    visible
                    kind={picking}
                    onPick={payFor}
                    onClose={() => setPicking(null)}
                />
            )}
        </Page>
    );
};

export default PaymentEntry;
