import { stacked } from "../../Config/phrases.js";
import { takings } from "../../Rules/selling/pricing.js";

/** What voiding a sale will do, in sentences. `balance` is its customer's, if it has one. */
export const voidEffects = (sale, balance, { t, format }) => {
    const money = amount => ({ amount: format.money(amount) });
    const parts = Object.entries(takings(sale))
        .filter(([, amount]) => amount > 0)
        .map(([id, amount]) => t("void.part", { ...money(amount), method: format.method(id) }));
    const unpaid = sale.total - sale.paid;
    // A sale has no status while history is loading, and what is open on it is not known.
    const paidSince = sale.status ? unpaid - sale.open : 0;
    const aboutMoney = [
        parts.length > 0 && t("void.handBack", { parts: parts.join(t("void.and")) }),
        unpaid > 0 && t("void.offBalance", money(unpaid)),
        paidSince > 0 && t("void.paidSince", money(paidSince)),
        paidSince > 0 && unpaid > balance && t("void.inCredit", money(unpaid - balance)),
    ];
    return stacked(t("void.message"), aboutMoney.filter(Boolean).join(" "));
};
