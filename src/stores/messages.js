import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import i18next from "../Config/i18n.js";
import { durations } from "../Config/theme.js";

/** `layers` are the open sheets, bottom first. Dialogs and toasts are drawn in the top one. */
export const useMessages = create(() => ({ dialog: null, toast: null, layers: [] }));

const ask = question =>
    new Promise(resolve => {
        useMessages.getState().dialog?.answer(null);
        const answer = value => {
            useMessages.setState({ dialog: null });
            resolve(value);
        };
        useMessages.setState({ dialog: { ...question, answer } });
    });

/** Takes { title, message, confirmLabel, cancelLabel, danger }. */
export const confirm = async question => Boolean(await ask(question));

/** Like `confirm`, with a field that must be filled. Resolves to its text, or to null. */
export const askReason = question => ask({ label: i18next.t("reason"), ...question });

/** Like `askReason`, for a new password. */
export const askPassword = question => ask({ isSecret: true, ...question });

export const dismissToast = () => useMessages.setState({ toast: null });

let toastTimer;

export const toast = (text, { error = false } = {}) => {
    useMessages.setState({ toast: { text, error } });
    AccessibilityInfo.announceForAccessibility(text);
    clearTimeout(toastTimer);
    toastTimer = setTimeout(dismissToast, error ? durations.errorToast : durations.toast);
};

export const openLayer = id => {
    // News from before would cover the sheet's figures. An error stays.
    useMessages.setState(({ layers, toast: shown }) => ({
        layers: [...layers, id],
        toast: shown?.error ? shown : null,
    }));
    return () =>
        useMessages.setState(({ layers }) => ({ layers: layers.filter(open => open !== id) }));
};
