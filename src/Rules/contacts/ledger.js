import { sum } from "../arithmetic.js";
import { addDays } from "../dates.js";

export const DEFAULT_TERMS_DAYS = 30;

export const dueDate = (date, contact) => addDays(date, contact.termsDays ?? DEFAULT_TERMS_DAYS);

/** The direction in which a payment lowers the balance. */
export const usualDirection = party => (party === "customer" ? "in" : "out");

/** Pays `amount` into `bills` in their order, and returns what is left over. */
const settle = (bills, amount) => {
    let left = amount;
    for (const bill of bills) {
        if (left === 0) break;
        const part = Math.min(bill.open, left);
        bill.open -= part;
        left -= part;
    }
    return left;
};

/**
 * The bills still open on an account, from all its entries, oldest first. It depends on nothing
 * but the entries, so devices agree whatever the order in which they synced.
 */
export const openBills = entries => {
    const reversed = new Set(entries.map(entry => entry.reverses));
    const live = entries.filter(entry => !entry.reverses && !reversed.has(entry.id));
    const bills = live
        .filter(entry => entry.amount > 0)
        .map((entry, order) => ({ ...entry, open: entry.amount, order }));
    const byId = new Map(bills.map(bill => [bill.id, bill]));
    let credit = 0;
    for (const entry of live) {
        if (entry.amount >= 0) continue;
        const named = (entry.bills ?? []).flatMap(id => byId.get(id) ?? []);
        named.sort((a, b) => a.order - b.order);
        credit += settle(named, -entry.amount);
    }
    settle(bills, credit);
    return bills.filter(bill => bill.open > 0);
};

/** How an amount falls on open bills, oldest first: what a payment or write-off records. */
export const spreadOver = (bills, amount) => {
    const after = bills.map(({ open }) => ({ open }));
    settle(after, amount);
    return bills.map(({ id, contactId, open }, n) => ({
        id,
        contactId,
        amount: open - after[n].open,
    }));
};

/** Open amounts as not yet due, 1–30, 31–60, 61–90 and over 90 days late. */
export const ageing = (bills, today) => {
    const earliest = [0, 30, 60, 90].map(days => addDays(today, -days));
    const groups = [0, 0, 0, 0, 0];
    for (const { due, open } of bills) groups[earliest.filter(day => due < day).length] += open;
    return groups;
};

export const overdueOf = groups => sum(groups.slice(1));

export const billStatus = ({ total, open, due }, today) => {
    if (open === 0) return "paid";
    if (due < today) return "overdue";
    return open < total ? "partPaid" : "unpaid";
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
