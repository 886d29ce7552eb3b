import { useState } from "react";
import { useForm, useShop } from "../../../Hooks";
import { offeredMethods } from "../../../Rules/money/methods";
import { planPayment } from "../../../Rules/selling/paying";
import { useCart, useCartState } from "../useTill";

const CASH = { way: "cash", amounts: {}, references: {} };

const byMethod = (methods, keyOf, valueOf) =>
    Object.fromEntries(methods.map(method => [keyOf(method), valueOf(method)]));

// The form's fields are named as a sale's, so that a refusal finds its field.
export const amountName = method => `tenders.${method}`;
export const referenceName = method => `references.${method}`;

const fieldsOf = (methods, { way, amounts, references }) => ({
    way,
    payDebt: false,
    ...byMethod(methods, amountName, method => amounts[method] || null),
    ...byMethod(methods, referenceName, method => references[method] ?? ""),
});

const paymentIn = (methods, values) => ({
    way: values.way,
    payDebt: values.payDebt,
    amounts: byMethod(methods, String, method => values[amountName(method)]),
    references: byMethod(methods, String, method => values[referenceName(method)]),
});

/** Payment's form, and the `plan` that its figures come to. The cart remembers the way of paying. */
export const usePayment = ({ account, checkOut }) => {
    const shop = useShop();
    const cart = useCart();
    const total = useCartState(state => state.figures.total);
    const head = useCartState(state => state.head);
    const [{ opening, methods }] = useState(() => {
        const kept = head.payment ?? CASH;
        // A method that is no longer offered stays for a cart that already uses it.
        const used = [
            kept.way,
            ...Object.keys(kept.amounts).filter(method => kept.amounts[method]),
        ];
        const all = new Set([...offeredMethods(shop.business), ...used]);
        return {
            opening: kept,
            methods: [...all].filter(way => way !== "credit" && way !== "split"),
        };
    });
    const mayCollect =
        shop.historyReady && shop.can("takePayments") && !head.correcting && !head.date;
    const owes = mayCollect ? Math.max(0, account?.balance ?? 0) : 0;

    const form = useForm({
        guard: false,
        initial: fieldsOf(methods, opening),
        types: byMethod(methods, amountName, () => "amount"),
        onSubmit: values => {
            const typed = paymentIn(methods, values);
            const { tenders, toDebt } = planPayment(typed, total, owes);
            const used = methods.filter(method => method !== "cash" && tenders[method] > 0);
            const references = byMethod(used, String, method => typed.references[method]);
            return checkOut({ tenders, references, toDebt }).catch(error => {
                if (error.code === "overpaidByCard") error.field = amountName(used.at(-1));
                throw error;
            });
        },
    });
    const payment = paymentIn(methods, form.values);
    const { way } = payment;

    return {
        ...{ form, methods, way, owes, total },
        plan: planPayment(payment, total, owes),

        choose(next) {
            if (next === way) return null;
            const chosen = { ...CASH, way: next };
            form.set(fieldsOf(methods, chosen));
            return cart.setPayment(head.id, chosen);
        },

        /** A sum received is not kept: against a larger total, it would leave the rest on credit. */
        keep: () =>
            cart.setPayment(head.id, methods.includes(way) ? { ...payment, amounts: {} } : payment),
    };
};
