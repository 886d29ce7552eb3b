import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ListRow, PasswordField, Sheet } from "../../Components";
import { useForm } from "../../Hooks";
import { bringShopAlong } from "../../stores/signIn";

const PasswordSheet = ({ file, onClose }) => {
    const { t } = useTranslation("account");
    const form = useForm({
        initial: { password: "" },
        guard: false,
        onSubmit: ({ password }) => bringShopAlong(file, password),
    });
    return (
        <Sheet
            title={file.name}
            onClose={onClose}
            footer={<Button title={t("locked.open")} busy={form.busy} onPress={form.submit} />}
        >
            <PasswordField
                autoFocus
                label={t("locked.password")}
                hint={t("locked.hint")}
                onSubmitEditing={form.submit}
                {...form.field("password")}
            />
        </Sheet>
    );
};

/** A shop on this device that its user left on another server. */
const LockedShop = ({ file }) => {
    const { t } = useTranslation("account");
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Card onPress={() => setIsAsking(true)}>
                <ListRow chevron icon="lock-outline" title={file.name} subtitle={t("locked.row")} />
            </Card>
            {isAsking && <PasswordSheet file={file} onClose={() => setIsAsking(false)} />}
        </>
    );
};

export default LockedShop;
