import { memo } from "react";
import { Column, IconButton, Notice, Row, showFailure } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useFormat, useShop } from "../../../Hooks";
import { overLimit } from "../../../Rules/selling/warnings";
import ContactField from "../../contacts/ContactField";
import { useCartAccount, useCartState, useTill } from "../useTill";

const t = wordsIn("selling");

const CustomerWarnings = ({ credit }) => {
    const shop = useShop();
    const format = useFormat();
    const account = useCartAccount();
    const correcting = useCartState(state => state.head.correcting);
    if (!account) return null;
    const voided = correcting?.contactId === account.id ? correcting.total - correcting.paid : 0;
    const over = shop.historyReady ? overLimit(account, credit - voided) : 0;
    const warnings = [
        account.archived && t("customer.archived", { name: account.name }),
        over > 0 &&
            t(credit > 0 ? "customer.wouldPass" : "customer.over", {
                over: format.money(over),
                limit: format.money(account.creditLimit),
            }),
        shop.historyReady &&
            account.oldestDue &&
            account.oldestDue < shop.today() &&
            t("customer.overdue", { date: format.date(account.oldestDue) }),
    ];
    return <Notice hue="orange" text={warnings.filter(Boolean).join(" ")} />;
};

/** The cart's customer and their balance. `credit` is what this sale would add to it. */
const CartCustomer = ({ credit = 0, error, withMore }) => {
    const { cart, open } = useTill();
    const customerId = useCartState(state => state.head.customerId);
    return (
        <Column gap="xs">
            <Row gap="xs">
                <Column grow>
                    <ContactField
                        hideLabel
                        kind="customer"
                        label={t("customer.label")}
                        placeholder={t("customer.choose")}
                        value={customerId}
                        error={customerId ? undefined : error}
                        onChange={id => cart.setCustomer(id).catch(showFailure)}
                    />
                </Column>
                {withMore && (
                    <IconButton
                        icon="dots-horizontal"
                        tone="blue"
                        label={t("extras.title")}
                        onPress={() => open("more")}
                    />
                )}
            </Row>
            {customerId && <CustomerWarnings credit={credit} />}
        </Column>
    );
};

export default memo(CartCustomer);
