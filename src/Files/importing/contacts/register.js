import { latinNumerals } from "../../../Rules/numerals.js";
import { fold } from "../../../Rules/search.js";
import { inRuns } from "../../reading/table.js";

/** Fewer digits are a placeholder, such as "0". */
const FEWEST_DIGITS = 3;

const nameKey = name => {
    const folded = fold(name);
    return folded.replace(/^[ -~]*$/.test(folded) ? /[^a-z\d]/g : /[^\p{L}\p{M}\p{N}]/gu, "");
};

export const phoneKey = phone => {
    const digits = phone ? latinNumerals(phone).replace(/\D/g, "").replace(/^0+/, "") : "";
    return digits.length < FEWEST_DIGITS ? "" : digits;
};

export const phoneKeys = ({ phone, phone2 }) => [phone, phone2].map(phoneKey).filter(Boolean);

/** Gives a test of whether a contact shares its name or a phone with any of a file's entries. */
export function* likeAnyOf(entries) {
    const [names, phones] = [new Set(), new Set()];
    for (const run of inRuns(entries)) {
        for (const { contact } of run.filter(entry => entry.contact)) {
            names.add(nameKey(contact.name));
            for (const key of phoneKeys(contact)) phones.add(key);
        }
        yield;
    }
    return contact =>
        names.has(nameKey(contact.name)) ||
        (phones.size > 0 && phoneKeys(contact).some(key => phones.has(key)));
}

/** Finds contacts by name and phone. Each look-up gives the `value`s that they were added with. */
export const createRegister = () => {
    const values = new Map();
    const under = keys => keys.flatMap(key => values.get(key) ?? []);
    return {
        add(contact, value) {
            const [name, phones] = [nameKey(contact.name), phoneKeys(contact)];
            const both = phones.length > 0 ? phones.map(phone => `${name} ${phone}`) : [`${name} `];
            for (const key of [name, ...both, ...phones.map(phone => ` ${phone}`)]) {
                if (!values.has(key)) values.set(key, []);
                // A few are enough to choose from, and a list of namesakes stays quick to search.
                if (values.get(key).length < 10) values.get(key).push(value);
            }
        },

        /** Those with this name that share a phone with it, or where one of the two has none. */
        same(contact) {
            const [name, phones] = [nameKey(contact.name), phoneKeys(contact)];
            return under(phones.length > 0 ? [...phones, ""].map(one => `${name} ${one}`) : [name]);
        },
        withPhone: contact => under(phoneKeys(contact).map(phone => ` ${phone}`)),
        withName: contact => under([nameKey(contact.name)]),
    };
};
