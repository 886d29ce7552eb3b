import { replay } from "../../src/Rules/contacts/bills.js";
import { rootOf } from "../../src/Rules/contacts/ledger.js";
import { entriesOf } from "../../src/Rules/records/effects.js";

/** Each account's balance and recoveries, gathered in a scratch database. */
export const openLedgers = db => {
    db.exec(`
        create table mergedInto (id text primary key, intoId text) without rowid;
        create table accounts (id text primary key, amount integer, writeOffs integer) without rowid;
        create table entries (accountId text, body text);
        create index entriesByAccount on entries (accountId)`);
    const putMerge = db.prepare("insert into mergedInto values (?, ?)");
    const findMerge = db.prepare("select intoId from mergedInto where id = ?").pluck();
    const post = db.prepare(`insert into accounts values (?, ?, ?) on conflict do update
        set amount = amount + excluded.amount, writeOffs = writeOffs + excluded.writeOffs`);
    const findAccount = db.prepare("select * from accounts where id = ?");
    const putEntry = db.prepare("insert into entries values (?, ?)");
    const findEntries = db.prepare("select body from entries where accountId = ?").pluck();

    // Without a write-off there is nothing to recover, and the balance is the plain sum.
    const accountOf = id => {
        const { amount = 0, writeOffs } = findAccount.get(id) ?? {};
        return writeOffs
            ? replay(findEntries.all(id).map(body => JSON.parse(body)))
            : { balance: amount, recoveries: [] };
    };

    return {
        addMerge: row => putMerge.run(row.id, row.mergedInto),
        /** Every merge must have been added first, so that entries follow it. */
        addEntries(doc) {
            for (const entry of entriesOf(doc)) {
                const id = rootOf(entry.contactId, findMerge);
                post.run(id, entry.amount, Number(entry.kind === "writeOff"));
                putEntry.run(id, JSON.stringify(entry));
            }
        },
        balanceOf: id => accountOf(id).balance,
        recoveriesOf: id => accountOf(id).recoveries,
    };
};
