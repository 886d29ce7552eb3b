import { useTranslation } from "react-i18next";
import { putOnServer } from "../../Api/sync/newServer";
import { Button, Sheet, Text, TextField, toast } from "../../Components";
import { useForm, useShop } from "../../Hooks";

const MoveSheet = ({ onClose }) => {
    const { t } = useTranslation("sync");
    const shop = useShop();
    const form = useForm({
        initial: { code: "" },
        guard: false,
        onSubmit: async ({ code }) => {
            // If only the reply was lost, the sync finds the shop there all the same.
            await putOnServer(shop, code).finally(() => void shop.sync.run());
            onClose();
            toast(t("move.started"));
        },
    });
    return (
        <Sheet
            title={t("move.title")}
            onClose={onClose}
            footer={<Button title={t("move.action")} busy={form.busy} onPress={form.submit} />}
        >
            <TextField
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
                label={t("move.code")}
                hint={t("move.hint", { server: shop.client.serverUrl })}
                onSubmitEditing={form.submit}
                {...form.field("code")}
            />
            <Text tone="muted">{t("move.note")}</Text>
        </Sheet>
    );
};

export default MoveSheet;
