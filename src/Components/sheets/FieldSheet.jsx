import { useTranslation } from "react-i18next";
import Button from "../buttons/Button";
import TextField from "../fields/TextField";
import Sheet from "./Sheet";

/**
 * A small `form` in a sheet. `field` has the props of its first text field, which is its "name" unless
 * `field.name` says otherwise. Children follow that field, and the keyboard's Enter saves.
 */
const FieldSheet = ({ form, field, action, children, ...sheet }) => {
    const { t } = useTranslation();
    const { name = "name", ...input } = field;
    const submit = () => form.submit();
    return (
        <Sheet
            {...sheet}
            footer={<Button title={action ?? t("save")} busy={form.busy} onPress={submit} />}
        >
            <TextField
                autoFocus
                kind="name"
                onSubmitEditing={submit}
                {...form.field(name)}
                {...input}
            />
            {children}
        </Sheet>
    );
};

export default FieldSheet;
