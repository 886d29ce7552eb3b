import { useTranslation } from "react-i18next";
import { saveBusiness } from "../../../Api/business/business";
import { AmountField, Button, Chips, Sheet } from "../../../Components";
import { useForm, useFormat, useShop } from "../../../Hooks";
import { roundedTo } from "../../../Rules/selling/pricing";

const USUAL_STEPS = [5, 10, 50, 100];

const RoundingSheet = ({ onClose }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const form = useForm({
        guard: false,
        initial: { roundTo: shop.business.roundTo },
        types: { roundTo: "amount" },
        onSubmit: async ({ roundTo }) => {
            await saveBusiness(shop, { roundTo: roundTo || null });
            onClose();
        },
    });
    const step = form.values.roundTo;
    const total = Math.floor(step * 12.7);
    const example = { total: format.money(total), rounded: format.money(roundedTo(total, step)) };
    return (
        <Sheet
            title={t("settings.rounding")}
            onClose={onClose}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <Chips
                wrap
                label={t("settings.rounding")}
                value={step}
                onChange={roundTo => form.set({ roundTo })}
                options={[
                    { value: null, label: t("settings.off") },
                    ...USUAL_STEPS.map(value => ({ value, label: format.money(value) })),
                ]}
            />
            <AmountField
                label={t("settings.step")}
                hint={step > 1 ? t("settings.example", example) : undefined}
                {...form.field("roundTo")}
            />
        </Sheet>
    );
};

export default RoundingSheet;
