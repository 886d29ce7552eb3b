// How credits settle bills. Everything here depends on an account's entries alone, so devices agree
// whatever the order in which they synced.

export const oldestFirst = (a, b) => {
    if (a.date !== b.date) return a.date < b.date ? -1 : 1;
    return a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id));
};

/** Offers `amount` to `bills` in their order, and returns how much of it they took. */
const offer = (bills, amount, onTaken) => {
    let left = amount;
    for (const bill of bills) {
        if (left === 0) break;
        const part = Math.min(bill?.open ?? 0, left);
        if (part > 0) onTaken(bill, part);
        left -= part;
    }
    return amount - left;
};

/** The part of `amount` that falls on each of `bills`, in their order, as `{ bill, amount }`. */
export const sharesOf = (bills, amount) => {
    const shares = new Map();
    offer(bills, amount, (bill, part) =>
        shares.set(bill.id, { bill, amount: part + (shares.get(bill.id)?.amount ?? 0) }),
    );
    return [...shares.values()];
};

/**
 * An account's bills, to which entries are posted in time order. It may start from stored figures:
 * the open `bills` that the coming entries can reach, oldest first, the contact's `credit`, and the
 * write-offs that are not yet recovered.
 *
 * A bill's `claimed` is the part that was settled by money meant for it, as against credit that
 * happened to be left over. A write-off records that figure, and so can tell afterwards that a payment
 * which it did not know of got to the bill first.
 */
export class BillBook {
    constructor({ bills = [], credit = 0, writtenOff = [] } = {}) {
        this.bills = new Map(bills.map(bill => [bill.id, { ...bill }]));
        this.open = new Set(this.bills.values());
        /** For each bill's id, `{ id, open }`: how much of it is written off and not recovered. */
        this.writtenOff = new Map(writtenOff.map(loss => [loss.id, { ...loss }]));
        this.credit = credit;
        this.recovered = 0;
    }

    post(entry) {
        if (entry.amount > 0) {
            const bill = { open: entry.amount, claimed: 0, ...entry };
            this.bills.set(bill.id, bill);
            this.open.add(bill);
        } else {
            this.credit += entry.kind === "writeOff" ? this.writeOff(entry) : this.pay(entry);
        }
        this.credit -= this.settle(this.open, this.credit);
    }

    settle(bills, amount, isClaim = false) {
        return offer(bills, amount, (bill, part) => {
            bill.open -= part;
            if (isClaim) bill.claimed += part;
            if (bill.open === 0) this.open.delete(bill);
        });
    }

    recover(losses, amount) {
        return offer(losses, amount, (loss, part) => {
            loss.open -= part;
            this.recovered += part;
            if (loss.open === 0) this.writtenOff.delete(loss.id);
        });
    }

    /** Posts any credit but a write-off, and returns what is left of it. */
    pay({ kind, amount, shares, beyond, noRecovery }) {
        let left = -amount;
        for (const [id, share] of shares ?? []) {
            const meant = Math.min(share, left);
            const settled = this.settle([this.bills.get(id)], meant, true);
            const unmet = kind === "payment" && !noRecovery ? meant - settled : 0;
            left -= settled + this.recover([this.writtenOff.get(id)], unmet);
        }
        if (!beyond) return left;
        const recovered = this.recover(this.writtenOff.values(), beyond);
        return left - recovered - this.settle(this.open, beyond - recovered, true);
    }

    markWrittenOff(id, amount) {
        const open = amount + (this.writtenOff.get(id)?.open ?? 0);
        if (open > 0) this.writtenOff.set(id, { id, open });
    }

    /** Returns the left-over credit that had settled its bills, and is now free again. */
    writeOff({ amount, shares, noRecovery }) {
        let left = -amount;
        const unsettled = (shares ?? []).map(([id, share, claimedThen = 0]) => {
            const bill = this.bills.get(id);
            const claimedSince = bill ? Math.max(0, bill.claimed - claimedThen) : share;
            const settled = this.settle([bill], Math.min(share, left), true);
            this.markWrittenOff(id, settled);
            left -= settled;
            return { id, open: share - settled, claimedSince };
        });
        let recovered = 0;
        offer(unsettled, left, ({ id, claimedSince }, part) => {
            this.markWrittenOff(id, part);
            if (noRecovery) return;
            recovered += this.recover([this.writtenOff.get(id)], Math.min(part, claimedSince));
        });
        return left - recovered;
    }
}

/** Entries in time order, with those that one document posted to merged contacts joined into one. */
export const inTimeOrder = entries => {
    const joined = [];
    for (const entry of [...entries].sort(oldestFirst)) {
        const part = joined.at(-1)?.id === entry.id && joined.pop();
        joined.push(
            part
                ? {
                      ...entry,
                      amount: part.amount + entry.amount,
                      shares: [...(part.shares ?? []), ...(entry.shares ?? [])].sort(),
                      beyond: part.beyond ?? entry.beyond,
                  }
                : entry,
        );
    }
    return joined;
};

/** Leaves out the reversals for which `isChosen` holds, and what they reverse. */
const without = (entries, isChosen) => {
    const undone = new Set(entries.filter(isChosen).map(entry => entry.reverses));
    if (undone.size === 0) return entries;
    return entries.filter(entry => !isChosen(entry) && !undone.has(entry.id));
};

const bookOf = entries => {
    const book = new BillBook();
    for (const entry of without(entries, one => one.reverses)) book.post(entry);
    return book;
};

/** Follows the account entry by entry, so that a bounce takes a recovery back on the bounce's own day. */
const withRecoveries = entries => {
    const recoveries = [];
    const undone = new Set();
    let book = new BillBook();
    entries.forEach((entry, n) => {
        const before = book.recovered;
        undone.add(entry.reverses);
        if (entry.reverses) book = bookOf(entries.slice(0, n + 1));
        else if (!undone.has(entry.id)) book.post(entry);
        const { id, number, date } = entry;
        const amount = book.recovered - before;
        if (amount !== 0) recoveries.push({ id, number, date, amount });
    });
    return { book, recoveries };
};

/**
 * What an account's entries come to: its `balance`, its open `bills`, what is `writtenOff`, and its
 * `recoveries`, each under the id of the entry that gave rise to it.
 */
export const replay = all => {
    const entries = without(inTimeOrder(all), entry => entry.mistake);
    const { book, recoveries } = entries.some(entry => entry.kind === "writeOff")
        ? withRecoveries(entries)
        : { book: bookOf(entries), recoveries: [] };
    return {
        balance: entries.reduce((total, entry) => total + entry.amount, book.recovered),
        bills: [...book.open],
        writtenOff: [...book.writtenOff.values()],
        recoveries,
    };
};
