import { useTranslation } from "react-i18next";
import { quoteReturn, returnGoods } from "../../Api/selling/selling";
import { Button, ChoiceField, LabelValue, Notice, Sheet, TextField } from "../../Components";
import { errorText } from "../../Config/errorText";
import { useForm, useFormat, useLocation, useRecordId, useShop, useSteadyQuery } from "../../Hooks";
import { offeredMethods } from "../../Rules/money/methods";
import { methodsOf } from "../../Rules/selling/pricing";
import { useApproval } from "../counter/useApproval";

const takesReference = method => method !== "cash" && method !== "account";

/** The second step of a return: what becomes of the goods and of the money. */
const RefundSheet = ({ sale, lines, onDone, onClose }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const location = useLocation();
    const id = useRecordId();
    const approval = useApproval();
    const saleId = sale.id;
    const paidBy = methodsOf(sale).filter(method => method !== "credit");
    const form = useForm({
        guard: false,
        initial: {
            restock: true,
            reason: "",
            reference: "",
            method: paidBy[0] ?? (sale.contactId ? "account" : "cash"),
        },
        onSubmit: async values => {
            const reference = takesReference(values.method) ? values.reference : undefined;
            const input = { ...values, reference, id, saleId, lines, locationId: location.id };
            const returned = await approval.withPermission(
                "refund",
                () => returnGoods(shop, input),
                t("returning.toApprove", {
                    number: sale.number,
                    amount: format.money(quote.total),
                }),
            );
            if (returned) onDone(id);
        },
    });
    const { data: quote, error } = useSteadyQuery(quoteReturn, {
        saleId,
        lines,
        method: form.values.method,
    });
    const rest = quote ? quote.total - quote.clears : 0;
    const methods = [
        // The way that it was paid is offered even if the shop has stopped taking it.
        ...[...new Set([...offeredMethods(shop.business), ...paidBy])].map(value => ({
            value,
            label: format.method(value),
        })),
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
            <Button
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
            {rest > 0 && takesReference(form.values.method) && (
                <TextField
                    kind="code"
                    label={t("returning.reference")}
                    {...form.field("reference")}
                />
            )}
            <TextField label={t("reason")} {...form.field("reason")} />
            {approval.sheet}
        </Sheet>
    );
};

export default RefundSheet;
