import { useTranslation } from "react-i18next";
import { getContact, saveContact } from "../../../Api/contacts/contacts";
import { Button, Sheet, TextField } from "../../../Components";
import { useForm, useShop } from "../../../Hooks";
import { phoneSearchForms } from "../../../Rules/contacts/phones";
import AreaField from "./AreaField";
import LikelyDuplicates from "./LikelyDuplicates";

/** Adds a contact over the picker, so that the cart or form beneath stays as it is. */
const QuickAdd = ({ kind, typed, onDone, onClose }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const isPhone = phoneSearchForms(typed, shop.business.country).length > 0;
    const form = useForm({
        guard: false,
        initial: { name: isPhone ? "" : typed, phone: isPhone ? typed : "", area: "" },
        onSubmit: async values => {
            const { id } = await saveContact(shop, { ...values, kind });
            onDone(await getContact(shop, id));
        },
    });
    return (
        <Sheet
            title={t(`${kind}.new`)}
            onClose={onClose}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <TextField
                required
                autoFocus
                kind="name"
                label={t("fields.name")}
                {...form.field("name")}
            />
            <TextField kind="phone" label={t("fields.phone")} {...form.field("phone")} />
            <AreaField kind={kind} {...form.field("area")} />
            <LikelyDuplicates kind={kind} values={form.values} onPick={onDone} />
        </Sheet>
    );
};

export default QuickAdd;
