import { Platform } from "react-native";
import { toast } from "../../../Components";
import i18next from "../../../Config/i18n";
import { openLink } from "../../../Device/links";
import { latinNumerals } from "../../../Rules/numerals";

// A phone that could not be parsed is kept as typed, perhaps with words or a second number after it.
const dialable = phone =>
    latinNumerals(phone ?? "")
        .match(/\+?\d[\d ().-]*/)?.[0]
        .replace(/[^\d+]/g, "") ?? "";

const open = async url => {
    const opened = await openLink(url);
    if (!opened) toast(i18next.t("contacts:page.noApp"), { error: true });
    return opened;
};

export const phoneOf = contact => contact.phone || contact.phone2;

export const call = phone => open(`tel:${dialable(phone)}`);

export const email = address =>
    open(`mailto:${address.split("@").map(encodeURIComponent).join("@")}`);

/** WhatsApp takes only international numbers. Without one, it asks whom to send the text to. */
export const whatsApp = (phone, text = "") => {
    const number = phone?.startsWith("+") ? dialable(phone).slice(1) : "";
    return open(`https://wa.me/${number}?text=${encodeURIComponent(text)}`);
};

export const sms = (phone, text) =>
    open(
        `sms:${dialable(phone)}${Platform.OS === "ios" ? "&" : "?"}body=${encodeURIComponent(text)}`,
    );
