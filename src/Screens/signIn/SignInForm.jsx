import { useState } from "react";
import { useTranslation } from "react-i18next";
import { register, signIn } from "../../Api/signIn/users";
import {
    Button,
    Column,
    Divider,
    Notice,
    PasswordField,
    Row,
    Text,
    TextField,
} from "../../Components";
import { errorText } from "../../Config/errorText";
import { useForm } from "../../Hooks";
import { credentials, linkRequest, PASSWORD_LENGTH, registration } from "../../Protocol/signIn";
import { parse } from "../../Rules/fields";
import { enterByPassword } from "../../stores/signIn";
import { askForLink } from "./linkNotice";

const SignInForm = () => {
    const { t } = useTranslation("account");
    const [isNew, setIsNew] = useState(false);
    const [notice, setNotice] = useState(null);

    const byPassword = values =>
        isNew
            ? enterByPassword(register, parse(registration, values))
            : enterByPassword(signIn, parse(credentials, values));
    const byLink = sentKey => async values =>
        setNotice(await askForLink(parse(linkRequest, values).email, sentKey));
    const form = useForm({
        initial: { email: "", password: "" },
        guard: false,
        onSubmit: async (values, send) => {
            setNotice(null);
            try {
                await send(values);
            } catch (error) {
                if (error.field) throw error;
                setNotice({ hue: "red", text: errorText(error) });
            }
        },
    });
    const submit = () => form.submit(byPassword);

    return (
        <>
            <TextField
                pill
                kind="email"
                icon="email-outline"
                autoComplete="email"
                label={t("email")}
                {...form.field("email")}
            />
            <PasswordField
                pill
                isNew={isNew}
                icon="lock-outline"
                label={t("password")}
                hint={isNew && t("passwordHint", { count: PASSWORD_LENGTH.min })}
                onSubmitEditing={submit}
                {...form.field("password")}
            />
            <Notice {...notice} />
            <Button
                pill
                title={t(isNew ? "createAccount" : "signIn")}
                busy={form.busy}
                onPress={submit}
            />
            <Row>
                <Column grow>
                    <Divider />
                </Column>
                <Text variant="caption" tone="muted">
                    {t("or")}
                </Text>
                <Column grow>
                    <Divider />
                </Column>
            </Row>
            <Column gap="xs">
                <Button
                    pill
                    kind="outline"
                    title={t("emailLink")}
                    disabled={form.busy}
                    onPress={() => form.submit(byLink())}
                />
                {!isNew && (
                    <Button
                        small
                        kind="text"
                        title={t("forgot")}
                        disabled={form.busy}
                        onPress={() => form.submit(byLink("resetSent"))}
                    />
                )}
                <Button
                    small
                    kind="text"
                    title={t(isNew ? "haveAccount" : "newHere")}
                    onPress={() => setIsNew(!isNew)}
                />
            </Column>
        </>
    );
};

export default SignInForm;
