import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { AmountField, Button, Row, TextField } from "../../../Components";
import { useFormat, useShop } from "../../../Hooks";
import { LIMITS } from "../../../Rules/limits";
import { quickCash } from "../../../Rules/selling/paying";
import { amountName, referenceName } from "./usePayment";

const CASH = amountName("cash");

/** The fields of the chosen way of paying. */
const PayAmounts = ({ payment: { form, methods, way, owes, total, plan }, isCorrection }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const { currency } = useShop().business;
    const received = label => (
        <AmountField
            label={label}
            placeholder={format.amountText(total)}
            {...form.field(amountName(way))}
        />
    );
    const reference = method => (
        <TextField
            kind="code"
            label={t("pay.reference", { method: format.method(method) })}
            maxLength={LIMITS.name}
            {...form.field(referenceName(method))}
        />
    );

    if (way === "credit") return <AmountField label={t("pay.deposit")} {...form.field(CASH)} />;
    if (way === "split") {
        return methods.map(method => {
            const name = amountName(method);
            const rest = (
                <Button
                    small
                    kind="text"
                    title={t("pay.rest")}
                    label={t("pay.restBy", { method: format.method(method) })}
                    onPress={() => form.set({ [name]: form.values[name] + plan.credit })}
                />
            );
            return (
                <Fragment key={method}>
                    <AmountField
                        label={format.method(method)}
                        right={plan.credit > 0 && rest}
                        {...form.field(name)}
                    />
                    {method !== "cash" && form.values[name] > 0 && reference(method)}
                </Fragment>
            );
        });
    }
    if (way !== "cash") {
        return (
            <>
                {owes > 0 && received(t("pay.amountReceived"))}
                {reference(way)}
            </>
        );
    }
    if (isCorrection) return null;
    return (
        <>
            {received(t("pay.received"))}
            <Row wrap>
                {quickCash(total, currency).map(amount => (
                    <Button
                        key={amount}
                        small
                        pill
                        kind={amount === form.values[CASH] ? "outline" : "tint"}
                        title={format.money(amount)}
                        onPress={() => form.set({ [CASH]: amount })}
                    />
                ))}
            </Row>
        </>
    );
};

export default PayAmounts;
