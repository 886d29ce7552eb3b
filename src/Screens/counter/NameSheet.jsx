import { useTranslation } from "react-i18next";
import { nameMember } from "../../Api/counter/staff";
import { Button, Sheet, TextField } from "../../Components";
import { useForm, useShop } from "../../Hooks";

/** A member names themselves. `person` is their entry in `shop.people`. */
const NameSheet = ({ person: { rowId, name, isNamed }, onClose }) => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const form = useForm({
        initial: { name: isNamed ? name : "" },
        guard: false,
        onSubmit: values => nameMember(shop, { id: rowId, ...values }).then(onClose),
    });
    return (
        <Sheet
            title={t("ownName.title")}
            onClose={onClose}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <TextField
                autoFocus
                kind="name"
                label={t("staff.name")}
                hint={t("ownName.hint")}
                onSubmitEditing={() => form.submit()}
                {...form.field("name")}
            />
        </Sheet>
    );
};

export default NameSheet;
