import { accountOf } from "../../Database/contacts/accounts.js";
import { writtenOffOf } from "../../Database/contacts/writeOffs.js";
import { sum } from "../../Rules/arithmetic.js";
import { ageing } from "../../Rules/contacts/ledger.js";
import { accountOn, aged, getBalances } from "./balances.js";
import { accountsIn, getAccount, readAccount, visible } from "./contacts.js";
import { countedBack, readEntries } from "./lines.js";

const invoiceOf = table => `CASE ${table}.kind WHEN 'delivery' THEN
    (SELECT body ->> 'invoiceNumber' FROM documents WHERE id = ${table}.id) END AS invoiceNumber`;

/** Oldest first: `{ id, kind, number, invoiceNumber, date, due, amount, open }`. */
export const listOpenBills = async (shop, contactId) =>
    shop.db.all(
        `SELECT *, ${invoiceOf("bills")} FROM bills WHERE accountId = ? ORDER BY date, at, id`,
        [(await getAccount(shop, contactId)).id],
    );

const duesOf = (db, accountId) =>
    db.all("SELECT due, sum(open) AS open FROM bills WHERE accountId = ? GROUP BY due", [
        accountId,
    ]);

/**
 * The account with its `ageing`, `overdue`, `creditLeft` (null without a limit), and what is
 * `writtenOff` and could still be recovered.
 */
export const getStanding = async (shop, contactId) => {
    const account = await getAccount(shop, contactId);
    const limit = account.creditLimit ?? null;
    return {
        ...account,
        ...aged(ageing(await duesOf(shop.db, account.id), shop.today())),
        creditLeft: limit === null ? null : limit - account.balance,
        writtenOff: sum(await writtenOffOf(shop.db, account.id), loss => loss.open),
    };
};

/** `{ owed, overdue, ageing }` over all customers or suppliers, or one `area`'s, today or on a `date`. */
export const getOwed = async (shop, kind, { area, date = shop.today() } = {}) => {
    if (date < shop.today()) return aged((await getBalances(shop, { kind, area, date })).ageing);
    const { sql, params } = accountsIn(shop, { kind, area });
    const query = area
        ? `SELECT due, sum(open) AS open FROM bills
            WHERE accountId IN (SELECT id FROM contacts WHERE ${sql}) GROUP BY due`
        : "SELECT due, open FROM dues WHERE party = ?";
    return aged(ageing(await shop.db.all(query, params), date));
};

/** The lines of an account's `count` latest entries, newest first, with the running `balance`. */
export const listLatestLines = (shop, contactId, count) =>
    shop.db.transaction(async tx => {
        const { balance } = visible(shop, await readAccount(tx, contactId));
        const entries = await readEntries(shop, tx, await accountOf(tx, contactId), {
            limit: count,
        });
        return countedBack(entries, balance).lines;
    });

/**
 * The `lines` of a period, oldest first, with the running `balance` between its `opening` and `closing`.
 * What is `owed`, and its `ageing`, are those of the period's last day, `agedOn`.
 */
export const getStatement = async (shop, contactId, { from, to } = {}) => {
    const isPast = to < shop.today();
    const agedOn = isPast ? to : shop.today();
    // One turn at the database, so that the balance and the lines come from the same moment.
    const [account, end, entries] = await shop.db.transaction(async tx => {
        const now = visible(shop, await readAccount(tx, contactId));
        return [
            now,
            isPast
                ? await accountOn(tx, now.id, to)
                : { balance: now.balance, bills: await duesOf(tx, now.id) },
            await readEntries(shop, tx, await accountOf(tx, now.id), {
                from,
                to: isPast ? to : null,
            }),
        ];
    });
    const { lines, opening } = countedBack(entries, end.balance);
    return {
        ...{ account, opening, closing: end.balance, lines: lines.reverse(), agedOn },
        ...aged(ageing(end.bills, agedOn)),
    };
};

/** The bills that a credit names, as `{ id, kind, number, invoiceNumber, date, amount: its share }`. */
export const listSettledBills = (shop, documentId) =>
    shop.db.all(
        `SELECT bill.id, entries.kind, entries.number, ${invoiceOf("entries")}, entries.date,
            share.value ->> 'amount' AS amount
        FROM documents AS own, json_each(own.body, '$.settles') AS share
        CROSS JOIN documents AS bill ON bill.id = share.value ->> 'id'
        CROSS JOIN entries ON entries.contactId = share.value ->> 'contactId'
            AND entries.date = bill.date AND entries.id = bill.id
        WHERE own.id = ? ORDER BY share.key`,
        [documentId],
    );

/** How much written-off debt a payment has recovered. */
export const getRecovered = async (shop, { id, contactId }) => {
    const sql = `SELECT amount FROM recoveries WHERE id = ?
        AND accountId = (SELECT coalesce(rootId, id) FROM contacts WHERE id = ?)`;
    return (await shop.db.get(sql, [id, contactId ?? null]))?.amount ?? 0;
};
