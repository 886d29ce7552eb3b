import { useTranslation } from "react-i18next";
import { AmountField, Button, Sheet, TextField } from "../../../Components";
import { useForm } from "../../../Hooks";
import { LIMITS } from "../../../Rules/limits";
import { useCart } from "../useTill";
import LineButtons from "./LineButtons";

/** Adds a line that has an amount and no product, or edits such a `line`. */
const AmountSheet = ({ line, onClose }) => {
    const { t } = useTranslation("selling");
    const cart = useCart();
    const form = useForm({
        guard: false,
        initial: { unitPrice: line?.unitPrice, name: line?.name ?? "" },
        types: { unitPrice: "amount" },
        aliases: { qty: "unitPrice" },
        onSubmit: async ({ unitPrice, ...typed }) => {
            const name = typed.name.trim() || t("amountLine.unnamed");
            if (line) await cart.change(line.key, { name, unitPrice });
            else await cart.addAmount({ name, amount: unitPrice });
            onClose();
        },
    });
    const entry = name => ({ ...form.field(name), onSubmitEditing: () => form.submit() });
    const footer = line ? (
        <LineButtons line={line} onDone={form.submit} onClose={onClose} />
    ) : (
        <Button title={t("addToCart")} onPress={form.submit} />
    );
    return (
        <Sheet title={line?.name ?? t("amountLine.add")} onClose={onClose} footer={footer}>
            <AmountField
                autoFocus
                required
                label={t("amountLine.amount")}
                {...entry("unitPrice")}
            />
            <TextField
                label={t("amountLine.name")}
                placeholder={t("amountLine.unnamed")}
                maxLength={LIMITS.name}
                {...entry("name")}
            />
        </Sheet>
    );
};

export default AmountSheet;
