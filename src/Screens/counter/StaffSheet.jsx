import { useTranslation } from "react-i18next";
import { saveStaff } from "../../Api/counter/staff";
import { Button, confirm, FieldSheet, TextField } from "../../Components";
import { useForm, useShop } from "../../Hooks";
import { PIN_LENGTH } from "../../Rules/counter/pins";

/** Adds one of the staff, or renames, removes or restores them, or gives them a new PIN. */
const StaffSheet = ({ person: { id, name = "", gone }, onClose }) => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const mayRemove = () =>
        confirm({
            title: t("staff.removeTitle", { name }),
            message: t("staff.removeMessage"),
            confirmLabel: t("remove"),
            danger: true,
        });
    const form = useForm({
        initial: { name, pin: "" },
        guard: false,
        onSubmit: async (values, changes) => {
            if (changes?.archived && !(await mayRemove())) return false;
            await saveStaff(shop, { id, ...values, ...changes });
            return onClose();
        },
    });

    return (
        <FieldSheet
            form={form}
            title={id ? name : t("staff.add")}
            field={{ required: true, autoFocus: !id, label: t("staff.name") }}
            onClose={onClose}
        >
            <TextField
                required={!id}
                kind="integer"
                autoComplete="off"
                maxLength={PIN_LENGTH}
                label={t(id ? "staff.newPin" : "staff.pin")}
                hint={t(id ? "staff.newPinHint" : "staff.pinHint", { length: PIN_LENGTH })}
                onSubmitEditing={() => form.submit()}
                {...form.field("pin")}
            />
            {Boolean(id) && (
                <Button
                    small
                    kind="tint"
                    hue={gone ? "blue" : "red"}
                    icon={gone ? "restore" : "account-remove-outline"}
                    title={t(gone ? "staff.restore" : "remove")}
                    onPress={() => form.submit({ archived: !gone })}
                />
            )}
        </FieldSheet>
    );
};

export default StaffSheet;
