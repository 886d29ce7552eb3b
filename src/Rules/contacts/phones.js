import {
    AsYouType,
    getCountryCallingCode,
    isSupportedCountry,
    parsePhoneNumberFromString,
} from "libphonenumber-js";
import { latinNumerals } from "../numerals.js";

// Italy, San Marino, the Vatican, Ivory Coast, Benin, Gabon and Congo dial their 0 from abroad too.
const KEEPS_LEADING_ZERO = new Set(["39", "378", "379", "225", "229", "241", "242"]);

const known = country => (isSupportedCountry(country) ? country : undefined);

// Without `extract: false`, the words around a number ("0803 123 4567 after six") would be lost.
const parse = (text, country) =>
    parsePhoneNumberFromString(text, { defaultCountry: known(country), extract: false });

/**
 * The number in E.164 if it can be one, else the text as typed, trimmed. Text with an extension is
 * kept as typed too, since E.164 has no place for one.
 */
export const normalisePhone = (text, country) => {
    const typed = String(text ?? "").trim();
    const latin = latinNumerals(typed);
    const phone = parse(latin, country);
    const sure = latin.startsWith("+") ? phone?.isPossible() : phone?.isValid();
    return sure && !phone.ext ? phone.number : typed;
};

/** A stored phone for display: in national form at home, in international form from abroad. */
export const formatPhone = (phone, country) => {
    const parsed = phone?.startsWith("+") && parse(phone, country);
    if (!parsed || !parsed.isPossible()) return phone ?? "";
    const atHome = known(country) && parsed.countryCallingCode === getCountryCallingCode(country);
    return atHome ? parsed.formatNational() : parsed.formatInternational();
};

/**
 * What to look for in stored phones while `query` is being typed: its digits and, once it starts
 * with a trunk or international prefix, the E.164 number so far. None if it is not like a phone.
 */
export const phoneSearchForms = (query, country) => {
    const text = latinNumerals(query);
    const digits = text.replace(/\D/g, "");
    if (!digits || !/^\(?\+?[\d ()./-]+$/.test(text)) return [];
    if (text.includes("+")) return [digits, `+${digits}`];

    const typing = new AsYouType(known(country));
    typing.input(digits);
    const phone = typing.getNumber();
    if (!phone) return [digits];
    // The library holds back a trunk 0 in countries whose number formats do not call for one yet.
    const national = KEEPS_LEADING_ZERO.has(phone.countryCallingCode)
        ? phone.nationalNumber
        : phone.nationalNumber.replace(/^0/, "");
    const prefixed = national !== "" && national !== digits;
    return prefixed ? [digits, `+${phone.countryCallingCode}${national}`] : [digits];
};
