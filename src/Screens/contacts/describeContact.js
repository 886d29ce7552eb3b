import i18next from "../../Config/i18n";
import { dotted } from "../../Config/phrases";

export const HUES = { customer: "indigo", supplier: "teal" };

/** A balance in words, or that it is still loading: before the first sync ends it would be wrong. */
export const balanceOf = (shop, format, { balance, kind }) => {
    if (shop.historyReady) return format.balance(balance, kind);
    const words = i18next.t("contacts:balanceLoading");
    return { words, text: words, amount: "", tone: "muted" };
};

/** A contact as the props of a ListRow. */
export const describeContact = (shop, format, contact) => {
    const { words, amount, tone } = balanceOf(shop, format, contact);
    return {
        title: contact.name,
        subtitle: dotted(format.phone(contact.phone), contact.area),
        hue: HUES[contact.kind],
        value: contact.balance === 0 ? "" : amount,
        valueTone: tone,
        valueCaption: words,
    };
};

export const mayAdd = (shop, kind) =>
    shop.can(kind === "customer" ? "addCustomers" : "editContacts");

export const mayPay = (shop, kind) =>
    shop.can(kind === "customer" ? "takePayments" : "recordMoney");
