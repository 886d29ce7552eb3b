import { sum } from "../arithmetic.js";
import { addDays } from "../dates.js";

export const DEFAULT_TERMS_DAYS = 30;

export const dueDate = (date, contact) => addDays(date, contact.termsDays ?? DEFAULT_TERMS_DAYS);

/** The direction in which a payment lowers the balance. */
export const usualDirection = party => (party === "customer" ? "in" : "out");

/** Sorts open amounts into not yet due, 1–30, 31–60, 61–90 and over 90 days late on a date. */
export const ageingOn = date => {
    const earliest = [0, 30, 60, 90].map(days => addDays(date, -days));
    return bills => {
        const groups = [0, 0, 0, 0, 0];
        for (const { due, open } of bills) groups[earliest.filter(day => due < day).length] += open;
        return groups;
    };
};

export const ageing = (bills, date) => ageingOn(date)(bills);

export const overdueOf = groups => sum(groups.slice(1));

export const oldestDueOf = bills =>
    bills.reduce((oldest, { due }) => (oldest && oldest < due ? oldest : due), null);

export const billStatus = ({ total, open, due, writtenOff = 0 }, today) => {
    if (open === 0) return writtenOff > 0 ? "writtenOff" : "paid";
    if (due < today) return "overdue";
    return open + writtenOff < total ? "partPaid" : "unpaid";
};

/**
 * The contact at the end of a chain of merges. A device can see a loop until the server has
 * dropped one of its merges; the smallest id in the loop stands for it meanwhile.
 */
export const rootOf = (id, mergedInto) => {
    const chain = [id];
    for (let next = mergedInto.get(id); next; next = mergedInto.get(next)) {
        if (chain.includes(next)) return chain.slice(chain.indexOf(next)).sort()[0];
        chain.push(next);
    }
    return chain.at(-1);
};
