import { useTranslation } from "react-i18next";
import { FieldSheet } from "../../Components";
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
        <FieldSheet
            form={form}
            title={t("server.open")}
            field={{
                name: "serverUrl",
                kind: "url",
                label: t("server.label"),
                hint: t("server.hint"),
                placeholder: t("server.example"),
            }}
            action={t("server.connect")}
            onClose={onClose}
        />
    );
};

export default ServerSheet;
