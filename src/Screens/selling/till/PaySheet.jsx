import { useTranslation } from "react-i18next";
import { AmountField, Button, LateButton, Row, Sheet, Text } from "../../../Components";
import { useForm, useFormat, useLocation, useShop } from "../../../Hooks";
import { quickCash, tendersFor } from "../../../Rules/selling/cart";
import { METHODS } from "../../../Rules/money/methods";
import { settleTenders } from "../../../Rules/selling/pricing";
import CartChecks from "./CartChecks";
import CartCustomer from "./CartCustomer";
import PayWays from "./PayWays";
import { useCart, useCartFigures, useCartState } from "./useCart";

const AMOUNTS = ["received", "deposit", ...METHODS];
const BLANK = Object.fromEntries(AMOUNTS.map(name => [name, null]));

const PaySheet = ({ onSold, onClose }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const cart = useCart();
    const { business } = useShop();
    const location = useLocation();
    const { total } = useCartFigures();
    const customerId = useCartState(state => state.head.customerId);
    const form = useForm({
        guard: false,
        initial: { way: "cash", ...BLANK },
        types: Object.fromEntries(AMOUNTS.map(name => [name, "amount"])),
        aliases: { overpaidByCard: "card" },
        onSubmit: ({ way, ...typed }) =>
            cart.checkOut({
                locationId: location.id,
                tenders: tendersFor(way, total, typed),
                onSold,
            }),
    });
    const { way, ...typed } = form.values;
    const { change, credit } = settleTenders(total, tendersFor(way, total, typed));
    const outcome =
        credit > 0
            ? { label: t("pay.onAccount"), amount: credit, tone: "red" }
            : { label: t("change"), amount: change, tone: "green" };
    // Cash is change only once card and transfer are within the total.
    const showOutcome = outcome.amount > 0 && typed.card + typed.transfer <= total;

    const footer = (
        <>
            {showOutcome && (
                <Row spread wrap role="status">
                    <Text variant="name" tone={outcome.tone}>
                        {outcome.label}
                    </Text>
                    <Text variant="display" tone={outcome.tone}>
                        {format.money(outcome.amount)}
                    </Text>
                </Row>
            )}
            {/* It is under the finger again when the customer picker closes. */}
            <LateButton
                key={customerId}
                hue="green"
                icon="check"
                title={t("pay.confirm")}
                busy={form.busy}
                onPress={form.submit}
            />
        </>
    );

    return (
        <Sheet title={t("pay.title")} onClose={onClose} footer={footer}>
            <Text variant="display" tone="blue" align="center">
                {format.money(total)}
            </Text>
            <CartCustomer
                credit={credit}
                error={credit > 0 ? form.field("customerId").error : undefined}
            />
            <PayWays value={way} onChange={next => form.set({ way: next, ...BLANK })} />
            {way === "cash" && (
                <>
                    <AmountField
                        label={t("pay.received")}
                        placeholder={format.amountText(total)}
                        {...form.field("received")}
                    />
                    <Row wrap>
                        {quickCash(total, business.currency).map(received => (
                            <Button
                                key={received}
                                small
                                pill
                                kind={received === typed.received ? "outline" : "tint"}
                                title={format.money(received)}
                                onPress={() => form.set({ received })}
                            />
                        ))}
                    </Row>
                </>
            )}
            {way === "credit" && (
                <AmountField label={t("pay.deposit")} {...form.field("deposit")} />
            )}
            {way === "split" &&
                METHODS.map(method => (
                    <AmountField
                        key={method}
                        label={t(`methods.${method}`)}
                        right={
                            credit > 0 && (
                                <Button
                                    small
                                    kind="text"
                                    title={t("pay.rest")}
                                    label={t("pay.restBy", { method: t(`methods.${method}`) })}
                                    onPress={() => form.set({ [method]: typed[method] + credit })}
                                />
                            )
                        }
                        {...form.field(method)}
                    />
                ))}
            <CartChecks />
        </Sheet>
    );
};

export default PaySheet;
