import { useTranslation } from "react-i18next";
import { Button, Sheet, TextField } from "../../Components";
import { useForm } from "../../Hooks";
import { changeServer } from "../../stores/signIn";
import { useSession } from "../../stores/session";

const ServerSheet = ({ onClose }) => {
    const { t } = useTranslation("account");
    const form = useForm({
        initial: { serverUrl: useSession(session => session.serverUrl) },
        guard: false,
        onSubmit: async ({ serverUrl }) => {
            try {
                await changeServer(serverUrl);
            } catch (error) {
                throw Object.assign(error, { field: "serverUrl" });
            }
            onClose();
        },
    });
    return (
        <Sheet
            title={t("server.open")}
            onClose={onClose}
            footer={<Button title={t("server.connect")} busy={form.busy} onPress={form.submit} />}
        >
            <TextField
                autoFocus
                kind="url"
                label={t("server.label")}
                hint={t("server.hint")}
                placeholder={t("server.example")}
                onSubmitEditing={form.submit}
                {...form.field("serverUrl")}
            />
        </Sheet>
    );
};

export default ServerSheet;
