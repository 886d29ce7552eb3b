import { memo } from "react";
import { useTranslation } from "react-i18next";
import { getAccount } from "../../../Api/contacts/contacts";
import { Column, Notice, showFailure } from "../../../Components";
import { useFormat, useShop, useShopQuery } from "../../../Hooks";
import { overLimit } from "../../../Rules/selling/cart";
import ContactField from "../../contacts/ContactField";
import { useCart, useCartState } from "./useCart";

const Standing = ({ account, credit }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    if (!shop.historyReady) return null;
    const over = overLimit(account, credit);
    const warnings = [
        over > 0 &&
            t(credit > 0 ? "customer.wouldPass" : "customer.over", {
                over: format.money(over),
                limit: format.money(account.creditLimit),
            }),
        account.oldestDue &&
            account.oldestDue < shop.today() &&
            t("customer.overdue", { date: format.date(account.oldestDue) }),
    ];
    return <Notice hue="orange" text={warnings.filter(Boolean).join(" ")} />;
};

/** The cart's customer and their balance. `credit` is what this sale would add to it. */
const CartCustomer = ({ credit = 0, error }) => {
    const { t } = useTranslation("selling");
    const cart = useCart();
    const customerId = useCartState(state => state.head.customerId);
    const account = useShopQuery(customerId && getAccount, customerId).data;
    return (
        <Column gap="xs">
            <ContactField
                hideLabel
                kind="customer"
                label={t("customer.label")}
                placeholder={t("customer.choose")}
                value={customerId}
                error={customerId ? undefined : error}
                onChange={id => cart.setCustomer(id).catch(showFailure)}
            />
            {account && <Standing account={account} credit={credit} />}
        </Column>
    );
};

export default memo(CartCustomer);
