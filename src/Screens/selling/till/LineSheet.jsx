import { useTranslation } from "react-i18next";
import {
    AmountField,
    Button,
    Chips,
    QuantityField,
    Row,
    Sheet,
    showFailure,
} from "../../../Components";
import { useForm, useFormat } from "../../../Hooks";
import { insist } from "../../../Rules/Refusal";
import { useCart, useLineFacts } from "./useCart";

/** One line's quantity, price and discount. */
const LineSheet = ({ productId, onClose }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const cart = useCart();
    const line = cart.store.getState().lines.get(productId) ?? {};
    const lastPaid = useLineFacts(productId)?.lastPaid;
    const form = useForm({
        guard: false,
        initial: {
            qty: line.qty,
            unitPrice: line.unitPrice,
            by: line.percent ? "percent" : "discount",
            discount: (!line.percent && line.discount) || null,
            percent: line.percent,
        },
        types: { qty: "quantity", unitPrice: "amount", discount: "amount", percent: "rate" },
        onSubmit: async ({ qty, unitPrice, by, ...off }) => {
            insist(qty !== null, "required", {}, "qty");
            insist(unitPrice !== null, "required", {}, "unitPrice");
            await cart.change(productId, {
                qty,
                unitPrice,
                discount: 0,
                percent: null,
                [by]: off[by] ?? 0,
            });
            onClose();
        },
    });
    const remove = () => {
        onClose();
        cart.remove(productId).catch(showFailure);
    };
    const entry = name => ({
        ...form.field(name),
        selectTextOnFocus: true,
        onSubmitEditing: () => form.submit(),
    });
    const overridden = form.values.unitPrice !== line.listPrice;

    return (
        <Sheet
            title={line.name}
            onClose={onClose}
            footer={
                <Row>
                    <Button grow kind="tint" hue="red" title={t("remove")} onPress={remove} />
                    <Button grow={2} title={t("done")} onPress={form.submit} />
                </Row>
            }
        >
            <Row wrap align="flex-start">
                <QuantityField
                    grow
                    autoFocus
                    label={t("line.quantity")}
                    unit={line.unit}
                    {...entry("qty")}
                />
                <AmountField
                    grow
                    label={t("line.price")}
                    hint={
                        overridden
                            ? t("line.usual", { price: format.money(line.listPrice ?? 0) })
                            : undefined
                    }
                    {...entry("unitPrice")}
                />
            </Row>
            {lastPaid && (
                <Button
                    small
                    kind="tint"
                    icon="history"
                    title={t("line.useLast", {
                        price: format.money(lastPaid.unitPrice),
                        date: format.date(lastPaid.date),
                    })}
                    onPress={() => form.set({ unitPrice: lastPaid.unitPrice })}
                />
            )}
            {form.values.by === "percent" ? (
                <QuantityField label={t("discount")} unit="%" {...entry("percent")} />
            ) : (
                <AmountField label={t("discount")} {...entry("discount")} />
            )}
            <Chips
                wrap
                label={t("line.by")}
                value={form.values.by}
                onChange={by => form.set({ by, discount: null, percent: null })}
                options={["discount", "percent"].map(value => ({
                    value,
                    label: t(`line.by_${value}`),
                }))}
            />
        </Sheet>
    );
};

export default LineSheet;
