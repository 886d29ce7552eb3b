import { spreadOver } from "../../Rules/contacts/ledger.js";
import { IN_LIST, list } from "../connection.js";

// The cache of open bills. Triggers keep `dues` in step with its inserts and deletes, so a bill
// that changes is deleted and inserted again.

const COLUMNS = "accountId id contactId party kind number date at due amount open".split(" ");

/** An amount that reaches more bills than this is left to the general way. */
const MOST_SETTLED = 100;

const rowOf = bill => COLUMNS.map(column => bill[column]);

const insert = (tx, rows) => tx.runValues("INSERT INTO bills", rows);

/** `rows` is JSON: a list of rows, each starting with its key. */
const remove = (tx, rows) =>
    tx.run(
        "DELETE FROM bills WHERE (accountId, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
        [rows],
    );

/** Makes `bills` the accounts' open bills, writing only those that differ. */
export const replaceBills = async (tx, accountIds, bills) => {
    const fresh = new Map(bills.map(rowOf).map(row => [JSON.stringify(row), row]));
    const stored = await tx.all(
        `SELECT json_array(${COLUMNS}) AS bill FROM bills WHERE accountId ${IN_LIST}`,
        [list(accountIds)],
    );
    await remove(tx, `[${stored.map(({ bill }) => bill).filter(bill => !fresh.delete(bill))}]`);
    await insert(tx, [...fresh.values()]);
};

/** A bill that is the latest entry of an account with no credit left changes no other bill. */
const appendBill = async (tx, entry, account) => {
    if (account.balance < 0 || !account.isLatest) return false;
    const { contactId, amount, due } = entry;
    await insert(tx, [
        rowOf({ ...entry, accountId: contactId, party: account.kind, open: amount }),
    ]);
    await tx.run(
        "UPDATE contacts SET balance = balance + ?, oldestDue = min(coalesce(oldestDue, ?), ?) WHERE id = ?",
        [amount, due, due, contactId],
    );
    return true;
};

/** A credit that names no bill settles the oldest open ones, whatever its own date. */
const settleOldest = async (tx, { contactId, amount }) => {
    const oldest = await tx.all(
        `SELECT * FROM bills WHERE accountId = ? ORDER BY date, at, id LIMIT ${MOST_SETTLED}`,
        [contactId],
    );
    const shares = spreadOver(oldest, -amount).filter(share => share.amount > 0);
    if (shares.length === MOST_SETTLED) return false;
    const after = shares.map((share, n) => ({ ...oldest[n], open: oldest[n].open - share.amount }));
    await remove(tx, list(after.map(rowOf)));
    await insert(tx, after.filter(bill => bill.open > 0).map(rowOf));
    await tx.run(
        `UPDATE contacts SET balance = balance + ?,
            oldestDue = (SELECT min(due) FROM bills WHERE accountId = contacts.id) WHERE id = ?`,
        [amount, contactId],
    );
    return true;
};

/**
 * Posts a usual sale or payment to its account without reading the account's history, with the
 * result that `openBills` would give. Returns false, having changed nothing, for any other entry.
 */
export const postDirectly = async (tx, entry) => {
    if (entry.reverses || entry.bills) return false;
    const account = await tx.get(
        `SELECT kind, balance, NOT EXISTS (SELECT 1 FROM entries
                WHERE contactId = own.id AND (date, at, entries.id) > (?, ?, ?)) AS isLatest
        FROM contacts AS own WHERE id = ? AND rootId IS NULL
            AND NOT EXISTS (SELECT 1 FROM contacts WHERE rootId = own.id)`,
        [entry.date, entry.at, entry.id, entry.contactId],
    );
    if (!account) return false;
    return entry.amount > 0 ? appendBill(tx, entry, account) : settleOldest(tx, entry);
};
