import { inRuns } from "../../reading/table.js";
import { reason } from "../cells.js";
import { createRegister, phoneKey, phoneKeys } from "./register.js";

export const hasPhone = (known, phone) =>
    phoneKeys(known).includes(phoneKey(phone)) || [known.phone, known.phone2].includes(phone);

/** The details of a row that a contact lacks. A phone goes wherever there is room for it. */
export const blanksFilled = ({ phone, phone2, ...details }, known) => {
    const fresh = [phone, phone2].filter(one => one && !hasPhone(known, one));
    const room = ["phone", "phone2"].filter(field => !known[field]).slice(0, fresh.length);
    return Object.fromEntries([
        ...room.map((field, n) => [field, fresh[n]]),
        ...Object.entries(details).filter(([field]) => (known[field] ?? null) === null),
    ]);
};

/** A row may have been given a phone since the register took it in without one. */
const phonesAgree = (a, b) => {
    const [these, those] = [a, b].map(phoneKeys);
    return these.length === 0 || those.length === 0 || these.some(key => those.includes(key));
};

/** Gives the verdict on a row that repeats `first`, which takes from it whatever it left blank. */
const repeat = (first, { contact: { opening, openingDate, ...details } }) => {
    const { line, contact } = first;
    first.contact = { ...contact, ...blanksFilled(details, contact) };
    if (opening && contact.opening)
        return { status: "faulty", notes: [reason("importRepeatedBalance", { line })] };
    if (opening) Object.assign(first.contact, { opening, openingDate });
    return { status: "existing", notes: [reason("importRepeated", { line })] };
};

/** A copy of a file's entries, in which each contact's first row stands for all of its rows. */
export function* joinRepeats(entries) {
    const above = createRegister();
    const joined = [];
    for (const run of inRuns(entries)) {
        for (const entry of run) {
            const own = { ...entry };
            joined.push(own);
            if (own.status) continue;
            const first = above
                .same(own.contact)
                .find(one => phonesAgree(one.contact, own.contact));
            if (first) Object.assign(own, repeat(first, own));
            else above.add(own.contact, own);
        }
        yield;
    }
    return joined;
}
