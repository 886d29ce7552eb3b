import { latinNumerals } from "../../Rules/numerals.js";
import { fold } from "../../Rules/search.js";
import { inRuns } from "./table.js";

const nameKey = name => fold(name).replace(/\s+/g, " ").trim();
const phoneKey = phone => latinNumerals(phone ?? "").replace(/\D/g, "");

/**
 * Knows who is already there: a contact with the same name and no different phone. `find` gives the
 * line on which the match was added, 0 for one of `contacts`, and undefined if there is none.
 */
export function* createRegister(contacts) {
    const lines = new Map();
    const add = ({ name, phone }, line) => {
        const key = nameKey(name);
        for (const entry of [key, `${key}\n${phoneKey(phone)}`]) {
            if (!lines.has(entry)) lines.set(entry, line);
        }
    };
    const find = ({ name, phone, phone2 }) => {
        const key = nameKey(name);
        const phones = [phoneKey(phone), phoneKey(phone2)].filter(Boolean);
        if (phones.length === 0) return lines.get(key);
        return [...phones, ""]
            .map(digits => lines.get(`${key}\n${digits}`))
            .find(line => line !== undefined);
    };
    for (const run of inRuns(contacts)) {
        for (const contact of run) add(contact, 0);
        yield;
    }
    return { add, find };
}
