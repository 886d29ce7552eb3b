import { normalisePhone } from "../../../Rules/contacts/phones.js";

const SUBSCRIBER_DIGITS = 7;

/**
 * Gives `normalisePhone` for a long list. Parsing is slow on a phone, and numbers that differ only in
 * their last digits are dialled alike, so only the first good number of each such block is parsed.
 */
export const createPhoneReader = country => {
    const blocks = new Map();
    return text => {
        const digits = text.replace(/[ ()-]/g, "");
        if (!/^\+?\d{9,15}$/.test(digits)) return normalisePhone(text, country);
        const [start, end] = [
            digits.slice(0, -SUBSCRIBER_DIGITS),
            digits.slice(-SUBSCRIBER_DIGITS),
        ];
        if (blocks.has(start)) return blocks.get(start) + end;
        const phone = normalisePhone(text, country);
        if (/^\+\d+$/.test(phone) && phone.endsWith(end)) {
            blocks.set(start, phone.slice(0, -SUBSCRIBER_DIGITS));
        }
        return phone;
    };
};
