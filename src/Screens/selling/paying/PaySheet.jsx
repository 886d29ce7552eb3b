import { Button, CheckRow, Sheet, showFailure, Text } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useFormat } from "../../../Hooks";
import { useApproval } from "../../counter/useApproval";
import CartCustomer from "../cart/CartCustomer";
import { useCart, useCartAccount, useCartState } from "../useTill";
import CartChecks from "./CartChecks";
import PayAmounts from "./PayAmounts";
import PayOutcome from "./PayOutcome";
import PayWays from "./PayWays";
import { usePayment } from "./usePayment";

const t = wordsIn("selling");

const PaySheet = ({ onSold, onClose }) => {
    const format = useFormat();
    const cart = useCart();
    const account = useCartAccount();
    const { correcting, date } = useCartState(state => state.head);
    const approval = useApproval();
    const checkOut = paid => approval.withinLimits(() => cart.checkOut({ ...paid, onSold }));
    const payment = usePayment({ account, checkOut });
    const { form, plan } = payment;

    const close = () => {
        payment.keep().catch(showFailure);
        onClose();
    };

    const footer = (
        <>
            {plan.spare > 0 && (
                <CheckRow
                    title={t("pay.toDebt", { amount: format.money(plan.spare) })}
                    value={form.values.payDebt}
                    onChange={payDebt => form.set({ payDebt })}
                />
            )}
            <PayOutcome plan={plan} correcting={correcting} />
            <Button
                hue="green"
                icon="check"
                title={t("pay.confirm")}
                busy={form.busy}
                onPress={form.submit}
            />
        </>
    );

    return (
        <Sheet
            title={date ? t("pay.titleOn", { date: format.date(date) }) : t("pay.title")}
            onClose={close}
            footer={footer}
        >
            <Text variant="display" tone="blue" align="center">
                {format.money(payment.total)}
            </Text>
            <CartCustomer
                credit={plan.credit}
                error={plan.credit > 0 ? form.field("customerId").error : undefined}
            />
            <PayWays
                methods={payment.methods}
                value={payment.way}
                onChange={way => payment.choose(way)?.catch(showFailure)}
            />
            <PayAmounts payment={payment} isCorrection={Boolean(correcting)} />
            <CartChecks account={account} />
            {approval.sheet}
        </Sheet>
    );
};

export default PaySheet;
