import { create } from "zustand";
import { readDraft, writeDraft } from "../../Api/drafts";

const DRAFT = "alerts/waiting";
const MOST_KEPT = 5;

/** The alerts that no notification has carried, newest first. Home shows them until closed. */
export const useWaitingAlerts = create(() => ({ texts: [] }));

const change = (shop, revise) => {
    const texts = [...new Set(revise(useWaitingAlerts.getState().texts))].slice(0, MOST_KEPT);
    useWaitingAlerts.setState({ texts });
    return writeDraft(shop, DRAFT, texts);
};

export const holdAlerts = (shop, texts) => change(shop, held => [...texts, ...held]);

export const dismissAlerts = (shop, texts) =>
    change(shop, held => held.filter(text => !texts.includes(text)));

export const recallAlerts = async shop =>
    useWaitingAlerts.setState({ texts: (await readDraft(shop, DRAFT)) ?? [] });

/** They stay in the shop's database, for when it is opened again. */
export const hideAlerts = () => useWaitingAlerts.setState({ texts: [] });
