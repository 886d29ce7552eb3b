import { Refusal } from "../Rules/Refusal.js";
import i18next from "./i18n.js";

export const isStorageFull = error => /database or disk is full/.test(error.message);

/** What to tell the user about anything that was thrown. */
export const errorText = error => {
    if (isStorageFull(error)) return i18next.t("storageFull");
    if (!(error instanceof Refusal)) return i18next.t("unexpected", { detail: error.message });
    const text = i18next.t(`refusals:${error.code}`, { replace: error.params, defaultValue: "" });
    // A refusal from the server may come without the values that its sentence needs.
    return text && !text.includes("{{") ? text : error.message;
};
