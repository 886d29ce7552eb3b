import { useTranslation } from "react-i18next";
import { Button, DateField, Divider, ListRow, Sheet, TextField } from "../../../Components";
import { useForm, useShop } from "../../../Hooks";
import { useCartState, useTill } from "../useTill";
import { useDiscount } from "./useDiscount";

/** What only some sales need: an amount with no product, a discount on all of it, a note, a date. */
const MoreSheet = ({ onClose }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const { cart, open } = useTill();
    const head = useCartState(state => state.head);
    const isEmpty = useCartState(state => state.keys.length === 0);
    const discount = useDiscount(head);
    const form = useForm({
        guard: false,
        initial: { discount: discount.initial, note: head.note ?? "", date: head.date ?? null },
        types: { discount: discount.type },
        onSubmit: async (values, nextSheet = null) => {
            await cart.setExtras({ ...values, ...discount.read(values.discount) });
            open(nextSheet);
        },
    });
    return (
        <Sheet
            title={t("extras.title")}
            onClose={onClose}
            footer={<Button title={t("done")} onPress={form.submit} />}
        >
            <ListRow
                icon="cash-plus"
                hue="green"
                title={t("amountLine.add")}
                subtitle={t("amountLine.hint")}
                onPress={() => form.submit("amount")}
            />
            <Divider />
            {!isEmpty && discount.draw({ label: t("extras.discount"), ...form.field("discount") })}
            <TextField
                label={t("extras.note")}
                hint={t("extras.noteHint")}
                {...form.field("note")}
            />
            {shop.can("giveDates") && !head.correcting && (
                <DateField
                    label={t("extras.date")}
                    max={shop.today()}
                    {...form.field("date")}
                    value={form.values.date ?? shop.today()}
                />
            )}
        </Sheet>
    );
};

export default MoreSheet;
