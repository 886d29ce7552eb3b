import { create } from "zustand";
import { readDraft, writeDraft } from "../../Api/drafts";
import { stillAlarming } from "../../Api/stock/stockAlerts";
import { alertText } from "./alertWords";

const DRAFT = "alerts/waiting";
const MOST_KEPT = 5;
const NONE = { alerts: [], texts: [] };

/** The alerts that no notification has carried, newest first. Home shows their `texts`. */
export const useWaitingAlerts = create(() => NONE);

const show = (shop, all) => {
    const byText = [...new Map(all.map(alert => [alertText(shop, alert), alert]))].slice(
        0,
        MOST_KEPT,
    );
    const alerts = byText.map(([, alert]) => alert);
    useWaitingAlerts.setState({ alerts, texts: byText.map(([text]) => text) });
    return alerts;
};

const change = (shop, revise) =>
    writeDraft(shop, DRAFT, show(shop, revise(useWaitingAlerts.getState().alerts)));

const slim = ({ product: { id, name, unit }, locationId, qty, expiry }) => {
    return { product: { id, name, unit }, locationId, qty, expiry };
};

export const holdAlerts = (shop, alerts) =>
    change(shop, held => [...alerts.map(one => ({ ...one, items: one.items.map(slim) })), ...held]);

export const dismissAlerts = (shop, closed) => {
    const { texts } = useWaitingAlerts.getState();
    return change(shop, held => held.filter((_, n) => !closed.includes(texts[n])));
};

/** Takes out what has been restocked since, and the batches that have gone. */
export const dropSettled = async shop => {
    const items = useWaitingAlerts.getState().alerts.flatMap(alert => alert.items);
    if (items.length === 0) return;
    const settled = new Set(items);
    for (const item of await stillAlarming(shop, items)) settled.delete(item);
    if (settled.size === 0) return;
    await change(shop, held =>
        held
            .map(alert => ({ ...alert, items: alert.items.filter(item => !settled.has(item)) }))
            .filter(alert => alert.items.length > 0),
    );
};

export const recallAlerts = async shop => {
    show(shop, (await readDraft(shop, DRAFT)) ?? []);
    await dropSettled(shop);
};

/** They stay in the shop's database, for when it is opened again. */
export const hideAlerts = () => useWaitingAlerts.setState(NONE);
