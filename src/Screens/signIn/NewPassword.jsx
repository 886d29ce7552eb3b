import { useTranslation } from "react-i18next";
import { Button, PasswordField, toast } from "../../Components";
import { useForm } from "../../Hooks";
import { PASSWORD_LENGTH, passwordChange } from "../../Protocol/signIn";
import { parse } from "../../Rules/fields";
import { useSession } from "../../stores/session";
import { changePassword } from "../../stores/signIn";
import AccountFrame from "./AccountFrame";

const NewPassword = () => {
    const { t } = useTranslation("account");
    const { user } = useSession();
    const why = { context: user.passwordDropped ? "dropped" : undefined };
    const form = useForm({
        initial: { password: "" },
        guard: false,
        onSubmit: async values => {
            await changePassword(parse(passwordChange, values));
            toast(t("newPassword.saved"));
        },
    });
    return (
        <AccountFrame
            icon="lock-reset"
            title={t("newPassword.title", why)}
            hint={t("newPassword.hint", why)}
        >
            <PasswordField
                pill
                isNew
                icon="lock-outline"
                label={t("newPassword.label")}
                hint={t("passwordHint", { count: PASSWORD_LENGTH.min })}
                onSubmitEditing={form.submit}
                {...form.field("password")}
            />
            <Button pill title={t("newPassword.save")} busy={form.busy} onPress={form.submit} />
            <Button
                small
                kind="text"
                title={t("newPassword.skip", why)}
                onPress={() => useSession.setState({ offerPassword: false })}
            />
        </AccountFrame>
    );
};

export default NewPassword;
