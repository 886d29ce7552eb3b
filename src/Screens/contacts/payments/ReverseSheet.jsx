import { useTranslation } from "react-i18next";
import { reverse } from "../../../Api/contacts/payments";
import { Button, ChoiceField, Sheet, TextField } from "../../../Components";
import { useForm, useShop } from "../../../Hooks";
import { insist } from "../../../Rules/Refusal";

/** Reverses a payment, write-off or note: as a mistake, or from today on. */
const ReverseSheet = ({ doc, onClose }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const form = useForm({
        guard: false,
        initial: { way: null, reason: "" },
        onSubmit: async ({ way, reason }) => {
            insist(way, "required", {}, "way");
            await reverse(shop, { targetId: doc.id, reason, mistake: way === "mistake" });
            onClose();
        },
    });
    const { way } = form.values;
    return (
        <Sheet
            title={t("receipt.reverseTitle", { number: doc.number })}
            onClose={onClose}
            footer={
                <Button
                    hue="red"
                    title={t("receipt.reverse")}
                    busy={form.busy}
                    onPress={form.submit}
                />
            }
        >
            <ChoiceField
                required
                label={t("receipt.how")}
                hint={way && t(`receipt.${way}Hint`)}
                options={[
                    { value: "mistake", label: t("entries.mistake") },
                    {
                        value: "dated",
                        label: t(doc.kind === "payment" ? "receipt.bounced" : "receipt.cancelled"),
                    },
                ]}
                {...form.field("way")}
            />
            <TextField required label={t("reason")} {...form.field("reason")} />
        </Sheet>
    );
};

export default ReverseSheet;
