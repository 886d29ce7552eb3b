import { useTranslation } from "react-i18next";
import { nameMethod, offerMethod } from "../../Api/money/methods";
import { Button, FieldSheet, Text } from "../../Components";
import { useAction, useForm, useShop } from "../../Hooks";

/** Names a new payment method, or renames, archives or restores the given one. */
const MethodSheet = ({ method, onClose }) => {
    const { t } = useTranslation("money");
    const shop = useShop();
    const form = useForm({
        initial: { name: method.name ?? "" },
        guard: false,
        async onSubmit({ name }) {
            await nameMethod(shop, { id: method.id, name });
            onClose();
        },
    });
    const archiving = useAction(async () => {
        await offerMethod(shop, method.id, Boolean(method.archived));
        onClose();
    });
    return (
        <FieldSheet
            form={form}
            title={method.name ?? t("ways.add")}
            field={{ required: true, autoFocus: !method.id, label: t("ways.name") }}
            onClose={onClose}
        >
            {Boolean(method.id) && (
                <>
                    <Button
                        kind="tint"
                        hue={method.archived ? "blue" : "red"}
                        title={t(method.archived ? "ways.restore" : "ways.archive")}
                        onPress={archiving.run}
                    />
                    <Text variant="caption" tone="muted">
                        {t("ways.archiveHint")}
                    </Text>
                </>
            )}
        </FieldSheet>
    );
};

export default MethodSheet;
