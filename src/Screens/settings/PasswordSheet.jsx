import { useTranslation } from "react-i18next";
import { Button, PasswordField, Sheet, toast } from "../../Components";
import { useForm } from "../../Hooks";
import { PASSWORD_LENGTH, passwordChange } from "../../Protocol/signIn";
import { parse } from "../../Rules/fields";
import { useSession } from "../../stores/session";
import { changePassword } from "../../stores/signIn";
import NeedsConnection from "./NeedsConnection";

const PasswordSheet = ({ onClose }) => {
    const { t } = useTranslation("settings");
    const user = useSession(session => session.user);
    const form = useForm({
        initial: { currentPassword: "", password: "" },
        aliases: { wrongPassword: "currentPassword" },
        guard: false,
        onSubmit: async values => {
            await changePassword(parse(passwordChange, values));
            onClose();
            toast(t("password.done"));
        },
    });
    return (
        <Sheet
            title={t("password.title")}
            onClose={onClose}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <NeedsConnection text={t("password.needsConnection")} />
            {user?.hasPassword && (
                <PasswordField
                    label={t("password.current")}
                    hint={t("password.forgot")}
                    {...form.field("currentPassword")}
                />
            )}
            <PasswordField
                isNew
                label={t("password.new")}
                hint={t("password.hint", { count: PASSWORD_LENGTH.min })}
                onSubmitEditing={() => form.submit()}
                {...form.field("password")}
            />
        </Sheet>
    );
};

export default PasswordSheet;
