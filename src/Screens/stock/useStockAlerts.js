import { useEffect } from "react";
import { watchStock } from "../../Api/stock/stockAlerts";
import { toast } from "../../Components";
import { askToNotify, notify } from "../../Device/alerts";
import { useShop } from "../../Hooks";
import { alertText, alertWords } from "./alertWords";
import { dismissAlerts, dropSettled, hideAlerts, holdAlerts, recallAlerts } from "./waitingAlerts";

const announce = async (shop, found) => {
    const alerts = Object.entries(found)
        .map(([kind, items]) => ({ kind, items }))
        .filter(({ items }) => items.length > 0);
    // They wait on Home until notifications are allowed, which may be never.
    await holdAlerts(shop, alerts);
    if (!(await askToNotify())) return;
    const texts = alerts.map(alert => alertText(shop, alert));
    toast(texts.join("\n"));
    await dismissAlerts(shop, texts);
    for (const alert of alerts) await notify(alertWords(shop, alert));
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
            changed: () => dropSettled(shop),
            onError: console.error,
        });
        return () => {
            stop();
            hideAlerts();
        };
    }, [shop, wanted]);
};
