import { formatFor } from "../../Config/format";
import i18next from "../../Config/i18n";
import { isExpired } from "../../Rules/stock/stock";

const NAMED = 2;

/** An alert as a notification's `id`, `title` and `body`. Its `kind` is low or expiring. */
export const alertWords = (shop, { kind, items }) => {
    const t = (key, values) => i18next.t(`stock:alerts.${key}`, values);
    const format = formatFor(shop.business);
    const [first] = items;
    const { name, unit } = first.product;
    const expired = kind === "expiring" && isExpired(first, shop.today());
    const one = t(expired ? "expiredOne" : `${kind}One`, {
        name,
        quantity: format.quantity(first.qty, unit),
        date: format.date(first.expiry),
    });
    const all = [...new Set(items.map(item => item.product.name))];
    const names = all.slice(0, NAMED).join(", ");
    const many = all.length > NAMED ? t("andMore", { names, count: all.length - NAMED }) : names;
    const place =
        shop.locations.length > 1 &&
        shop.locations.find(({ id }) => items.every(item => item.locationId === id));
    const title = place ? t("at", { title: t(kind), location: place.name }) : t(kind);
    return {
        id: [kind, first.locationId, first.product.id].join("-"),
        title,
        body: items.length === 1 ? one : many,
    };
};

export const alertText = (shop, alert) => {
    const { title, body } = alertWords(shop, alert);
    return i18next.t("labelled", { label: title, value: body });
};
