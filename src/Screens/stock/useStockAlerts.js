import { useEffect } from "react";
import { watchStock } from "../../Api/stock/stockAlerts";
import { toast } from "../../Components";
import { formatFor } from "../../Config/format";
import i18next from "../../Config/i18n";
import { askToNotify, notify } from "../../Device/alerts";
import { useShop } from "../../Hooks";
import { isExpired } from "../../Rules/stock/stock";
import { dismissAlerts, hideAlerts, holdAlerts, recallAlerts } from "./waitingAlerts";

const NAMED = 2;

const wordsOf = (shop, kind, items) => {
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

const announce = async (shop, found) => {
    const alerts = Object.entries(found)
        .filter(([, items]) => items.length > 0)
        .map(([kind, items]) => wordsOf(shop, kind, items));
    const texts = alerts.map(({ title, body }) =>
        i18next.t("labelled", { label: title, value: body }),
    );
    // They wait on Home until notifications are allowed, which may be never.
    await holdAlerts(shop, texts);
    if (!(await askToNotify())) return;
    toast(texts.join("\n"));
    await dismissAlerts(shop, texts);
    for (const alert of alerts) await notify(alert);
};

/** Tells those who work the shop floor of low and expiring stock, for as long as the shop is open. */
export const useStockAlerts = () => {
    const shop = useShop();
    const wanted = shop.can("sell");
    useEffect(() => {
        if (!wanted) return undefined;
        recallAlerts(shop).catch(console.error);
        const stop = watchStock(shop, {
            raise: found => announce(shop, found).catch(console.error),
            onError: console.error,
        });
        return () => {
            stop();
            hideAlerts();
        };
    }, [shop, wanted]);
};
