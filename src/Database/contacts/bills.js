import { sum } from "../../Rules/arithmetic.js";
import { BillBook, inTimeOrder } from "../../Rules/contacts/bills.js";
import { oldestDueOf } from "../../Rules/contacts/ledger.js";
import { IN_LIST, list } from "../connection.js";
import { groupBy } from "../groupBy.js";
import { writtenOffOf } from "./writeOffs.js";

// The cache of open bills. Triggers keep `dues` in step with its inserts and deletes, so a bill
// that changes is deleted and inserted again.

const COLUMNS = "accountId id contactId party kind number date at due amount open claimed".split(
    " ",
);

const rowOf = bill => COLUMNS.map(column => bill[column]);

/** Puts `bills` in the place of the `stored` rows, which are JSON, writing only those that differ. */
export const replaceBills = async (tx, stored, bills) => {
    if (stored.length === 0) return tx.runValues("INSERT INTO bills", bills.map(rowOf));
    const fresh = new Map(bills.map(rowOf).map(row => [JSON.stringify(row), row]));
    const gone = stored.filter(row => !fresh.delete(row));
    if (gone.length > 0) {
        await tx.run(
            "DELETE FROM bills WHERE (accountId, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
            [`[${gone}]`],
        );
    }
    await tx.runValues("INSERT INTO bills", [...fresh.values()]);
};

/** The accounts' stored rows, as `replaceBills` takes them. */
export const billRowsOf = async (db, accountIds) => {
    const sql = `SELECT json_array(${COLUMNS}) AS bill FROM bills WHERE accountId ${IN_LIST}`;
    return (await db.all(sql, [list(accountIds)])).map(({ bill }) => bill);
};

/** The open bills that a credit of `amount` can reach, oldest first: the oldest ones, and `ids`. */
export const billsInReach = (db, accountId, amount, ids) =>
    db.all(
        `SELECT ${COLUMNS} FROM (
            SELECT *, sum(open) OVER (ORDER BY date, at, id) - open AS older
            FROM bills WHERE accountId = ?)
        WHERE older < ? OR id ${IN_LIST} ORDER BY date, at, id`,
        [accountId, amount, list(ids)],
    );

/** Whether nothing but these `count` entries stands in the account from `first` on. */
const areLatest = async (tx, accountId, first, count) => {
    const { found } = await tx.get(
        `SELECT count(*) AS found FROM (SELECT 1 FROM entries
            WHERE contactId IN (SELECT ? UNION ALL SELECT id FROM contacts WHERE rootId = ?)
                AND (date, at, id) >= (?, ?, ?) LIMIT +?)`,
        [accountId, accountId, first.date, first.at, first.id, count + 1],
    );
    return found === count;
};

/** As much of an account's stored state as `credits` can change. */
const stateFor = async (tx, account, credits) => {
    const credit = Math.max(0, -account.balance);
    if (credits.length === 0) return { credit, bills: [] };
    const named = credits.flatMap(entry => entry.shares ?? []).map(([id]) => id);
    return {
        credit,
        bills: await billsInReach(tx, account.id, -sum(credits, entry => entry.amount), named),
        writtenOff: await writtenOffOf(tx, account.id),
    };
};

const carryOn = async (tx, account, parts) => {
    const entries = inTimeOrder(parts);
    if (entries.some(entry => entry.reverses || entry.kind === "writeOff")) return false;
    if (!(await areLatest(tx, account.id, entries[0], parts.length))) return false;
    const state = await stateFor(
        tx,
        account,
        entries.filter(entry => entry.amount < 0),
    );
    const book = new BillBook(state);
    for (const entry of entries)
        book.post({ ...entry, accountId: account.id, party: account.kind });
    if (book.recovered > 0) return false;

    const bills = [...book.open];
    await replaceBills(
        tx,
        state.bills.map(bill => JSON.stringify(rowOf(bill))),
        bills,
    );
    const { due } =
        state.bills.length > 0
            ? await tx.get("SELECT min(due) AS due FROM bills WHERE accountId = ?", [account.id])
            : { due: oldestDueOf([{ due: account.oldestDue }, ...bills]) };
    // SQLite rewrites a column's index entries whenever it is set, even to the value that it has.
    const newDue = due === account.oldestDue ? [] : [due];
    await tx.run(
        `UPDATE contacts SET balance = balance + ? ${newDue.length > 0 ? ", oldestDue = ?" : ""}
        WHERE id = ?`,
        [sum(entries, entry => entry.amount), ...newDue, account.id],
    );
    return true;
};

/**
 * Posts new entries on top of their accounts' open bills, without reading any history. That serves
 * the usual sale or payment, which is its account's latest. Returns the entries that it left alone.
 */
export const postDirectly = async (tx, entries) => {
    if (entries.length === 0) return entries;
    const rows = await tx.all(
        `SELECT own.id AS contactId, root.id, root.kind, root.balance, root.oldestDue
        FROM contacts AS own CROSS JOIN contacts AS root ON root.id = coalesce(own.rootId, own.id)
        WHERE own.id ${IN_LIST} AND NOT EXISTS (SELECT 1 FROM entries WHERE reverses ${IN_LIST})`,
        [list(entries.map(entry => entry.contactId)), list(entries.map(entry => entry.id))],
    );
    const accounts = new Map(rows.map(account => [account.contactId, account]));
    const left = [];
    for (const own of groupBy(entries, entry => accounts.get(entry.contactId)?.id).values()) {
        const account = accounts.get(own[0].contactId);
        if (!account || !(await carryOn(tx, account, own))) left.push(...own);
    }
    return left;
};
