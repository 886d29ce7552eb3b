import { useTranslation } from "react-i18next";
import { quoteReturn, returnGoods } from "../../Api/selling/selling";
import { ChoiceField, LabelValue, LateButton, Notice, Sheet, TextField } from "../../Components";
import { errorText } from "../../Config/errorText";
import { methodOptions } from "../../Config/options";
import { useForm, useFormat, useLocation, useRecordId, useShop, useSteadyQuery } from "../../Hooks";
import { methodsOf } from "../../Rules/selling/pricing";

/** The second step of a return: what becomes of the goods and of the money. */
const RefundSheet = ({ sale, lines, onDone, onClose }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const location = useLocation();
    const id = useRecordId();
    const saleId = sale.id;
    const form = useForm({
        guard: false,
        initial: {
            restock: true,
            reason: "",
            method:
                methodsOf(sale).find(method => method !== "credit") ??
                (sale.contactId ? "account" : "cash"),
        },
        onSubmit: async values => {
            await returnGoods(shop, { ...values, id, saleId, lines, locationId: location.id });
            onDone(id);
        },
    });
    const { data: quote, error } = useSteadyQuery(quoteReturn, {
        saleId,
        lines,
        method: form.values.method,
    });
    const rest = quote ? quote.total - quote.clears : 0;
    const methods = [
        ...methodOptions(shop.business),
        ...(sale.contactId ? [{ value: "account", label: t("returning.account") }] : []),
    ];

    const footer = (
        <>
            {quote && <LabelValue label={t("returning.value")} value={format.money(quote.total)} />}
            {quote?.clears > 0 && (
                <LabelValue label={t("returning.clears")} value={format.money(quote.clears)} />
            )}
            {rest > 0 && (
                <LabelValue
                    strong
                    tone="blue"
                    label={t(quote.refund > 0 ? "returning.refund" : "returning.kept")}
                    value={format.money(rest)}
                />
            )}
            <LateButton
                title={t("returning.confirm")}
                busy={form.busy}
                disabled={!quote}
                onPress={form.submit}
            />
        </>
    );
    return (
        <Sheet title={t("returning.action")} onClose={onClose} footer={footer}>
            {error && !form.busy && <Notice hue="red" text={errorText(error)} />}
            <ChoiceField
                label={t("returning.condition")}
                options={[
                    { value: true, label: t("returning.restocked") },
                    { value: false, label: t("returning.damaged") },
                ]}
                {...form.field("restock")}
            />
            {rest > 0 && (
                <ChoiceField
                    label={t("returning.method")}
                    options={methods}
                    {...form.field("method")}
                />
            )}
            <TextField label={t("reason")} {...form.field("reason")} />
        </Sheet>
    );
};

export default RefundSheet;
