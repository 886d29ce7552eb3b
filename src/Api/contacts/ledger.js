import { accountOf } from "../../Database/contacts/accounts.js";
import { IN_LIST, list } from "../../Database/connection.js";
import { sum } from "../../Rules/arithmetic.js";
import { ageing, overdueOf } from "../../Rules/contacts/ledger.js";
import { readAccount } from "./contacts.js";
import { rangeOf } from "../paging.js";

export const billsOf = (db, accountId) =>
    db.all("SELECT * FROM bills WHERE accountId = ? ORDER BY date, at, id", [accountId]);

/** Oldest first: `{ id, kind, number, date, due, amount, open }`. */
export const listOpenBills = async (shop, contactId) =>
    billsOf(shop.db, (await readAccount(shop.db, contactId)).id);

const aged = (dues, today) => {
    const groups = ageing(dues, today);
    return { ageing: groups, owed: sum(groups), overdue: overdueOf(groups) };
};

/** The account with its `ageing`, `overdue` and `creditLeft` (null without a limit). */
export const getStanding = async (shop, contactId) => {
    const account = await readAccount(shop.db, contactId);
    const dues = await shop.db.all(
        "SELECT due, sum(open) AS open FROM bills WHERE accountId = ? GROUP BY due",
        [account.id],
    );
    const limit = account.creditLimit ?? null;
    const creditLeft = limit === null ? null : limit - account.balance;
    return { ...account, ...aged(dues, shop.today()), creditLeft };
};

/** `{ owed, overdue, ageing }` over all customers or all suppliers. */
export const getOwed = async (shop, kind) =>
    aged(await shop.db.all("SELECT due, open FROM dues WHERE party = ?", [kind]), shop.today());

/** Every entry of a period with the running `balance`, between its `opening` and `closing`. */
export const getStatement = async (shop, contactId, period = {}) => {
    const account = await readAccount(shop.db, contactId);
    const ids = list((await accountOf(shop.db, account.id)).contactIds);
    const [from, to] = rangeOf(period);
    // One query, so that the opening balance and the lines come from the same moment.
    const [before, ...entries] = await shop.db.all(
        `SELECT NULL AS id, NULL AS kind, NULL AS number, '' AS date, 0 AS at, NULL AS due,
                NULL AS reverses, coalesce(sum(amount), 0) AS amount
            FROM entries WHERE contactId ${IN_LIST} AND date < ?
        UNION ALL SELECT id, kind, number, date, at, due, reverses, sum(amount)
            FROM entries WHERE contactId ${IN_LIST} AND date BETWEEN ? AND ? GROUP BY id
        ORDER BY date, at, id`,
        [ids, from, ids, from, to],
    );
    let balance = before.amount;
    const lines = entries.map(entry => ({ ...entry, balance: (balance += entry.amount) }));
    return { account, opening: before.amount, lines, closing: balance };
};

/** The bills that a payment or write-off names, as `{ id, kind, number, date, amount: its share }`. */
export const listSettledBills = (shop, documentId) =>
    shop.db.all(
        `SELECT bill.id, entries.kind, entries.number, entries.date, share.value ->> 'amount' AS amount
        FROM documents AS own, json_each(own.body, '$.settles') AS share
        CROSS JOIN documents AS bill ON bill.id = share.value ->> 'id'
        CROSS JOIN entries ON entries.contactId = share.value ->> 'contactId'
            AND entries.date = bill.date AND entries.at = bill.at AND entries.id = bill.id
        WHERE own.id = ? ORDER BY share.key`,
        [documentId],
    );
