import { useMemo, useSyncExternalStore } from "react";
import { createLocalBilling } from "../../Api/business/billing";
import { useShop } from "../../Hooks";

/** The one place that chooses a BillingService. Gives it with the current plan. */
export const useBilling = () => {
    const shop = useShop();
    const billing = useMemo(() => createLocalBilling(shop), [shop]);
    return { billing, plan: useSyncExternalStore(billing.onChange, billing.getPlan) };
};
