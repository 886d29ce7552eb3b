import { IN_LIST, list } from "../../Database/connection.js";
import { entriesByAccount } from "../../Database/contacts/entries.js";
import { groupBy } from "../../Database/groupBy.js";
import { sum } from "../../Rules/arithmetic.js";
import { replay } from "../../Rules/contacts/bills.js";
import { ageingOn, oldestDueOf, overdueOf } from "../../Rules/contacts/ledger.js";
import * as f from "../../Rules/fields.js";
import { inBatches, paged, untilChanged } from "../paging.js";
import { accountsIn, CONTACT_COLUMNS, contactOf, searchContacts } from "./contacts.js";

// An account's figures are its `id`, `sortName`, `balance`, open `bills` and `oldestDue` date.

/** A sale gets its turn at the database between two batches of this many accounts. */
const ACCOUNTS_AT_ONCE = 500;

/** An account's `balance` and open `bills` at the end of a date. */
export const accountOn = async (db, accountId, date) =>
    replay((await entriesByAccount(db, [accountId], date)).get(accountId) ?? []);

export const aged = groups => ({ ageing: groups, owed: sum(groups), overdue: overdueOf(groups) });

const storedFigures = async (db, { sql, params }) => {
    const keys = await db.all(`SELECT key FROM contacts WHERE ${sql} AND balance <> 0`, params);
    return inBatches(keys, ACCOUNTS_AT_ONCE, async batch => {
        const accounts = await db.all(
            `SELECT id, sortName, balance, oldestDue FROM contacts WHERE key ${IN_LIST}`,
            [list(batch.map(({ key }) => key))],
        );
        const stored = await db.all(
            `SELECT accountId, id, kind, number, date, due, amount, open FROM bills
            WHERE accountId ${IN_LIST} ORDER BY date, at, id`,
            [list(accounts.map(({ id }) => id))],
        );
        const bills = groupBy(stored, bill => bill.accountId);
        return accounts.map(account => ({ ...account, bills: bills.get(account.id) ?? [] }));
    });
};

/** Only a contact with an entry by `date` can have had a balance, so the entries lead to the accounts. */
const replayedFigures = async (db, { sql, params }, date) => {
    const figures = new Map();
    for (let after = ""; ;) {
        const { last, found } = await db.get(
            `WITH batch AS MATERIALIZED (SELECT DISTINCT contactId FROM entries
                WHERE contactId > ? AND date <= ? ORDER BY contactId LIMIT ${ACCOUNTS_AT_ONCE})
            SELECT (SELECT max(contactId) FROM batch) AS last,
                json_group_array(json_array(id, sortName)) AS found
            FROM (SELECT coalesce(rootId, id) AS accountId FROM batch CROSS JOIN contacts ON id = contactId)
            CROSS JOIN contacts ON id = accountId WHERE ${sql}`,
            [after, date, ...params],
        );
        if (last === null) return [...figures.values()];
        const sortNames = new Map(JSON.parse(found));
        for (const [id, entries] of await entriesByAccount(db, [...sortNames.keys()], date)) {
            const { balance, bills } = replay(entries);
            if (balance === 0) continue;
            const sortName = sortNames.get(id);
            figures.set(id, { id, sortName, balance, bills, oldestDue: oldestDueOf(bills) });
        }
        after = last;
    }
};

const pastFigures = untilChanged((shop, accounts, date) =>
    replayedFigures(shop.db, accounts, date),
);

/** The figures of the accounts of a `kind`, in one `area` or in all, that had a balance at the end of `date`. */
export const figuresOn = (shop, { date, ...which }) =>
    f.parse(f.date, date) < shop.today()
        ? pastFigures(shop, accountsIn(shop, which), date)
        : storedFigures(shop.db, accountsIn(shop, which));

const withContacts = (db, accounts) =>
    inBatches(accounts, ACCOUNTS_AT_ONCE, async batch => {
        const stored = await db.all(`SELECT ${CONTACT_COLUMNS} FROM contacts WHERE id ${IN_LIST}`, [
            list(batch.map(({ id }) => id)),
        ]);
        const contacts = new Map(stored.map(contactOf).map(contact => [contact.id, contact]));
        return batch.map(figures => ({ ...contacts.get(figures.id), ...figures }));
    });

const compare = (a, b) => (a < b ? -1 : Number(a > b));
const byName = (a, b) => compare(a.sortName, b.sortName);
const NEVER_DUE = "9999";

const SORTS = {
    overdue: (a, b) => compare(a.oldestDue ?? NEVER_DUE, b.oldestDue ?? NEVER_DUE) || byName(a, b),
    balance: (a, b) => b.balance - a.balance || byName(a, b),
    name: byName,
};

export const BALANCE_SORTS = Object.keys(SORTS);

const sortedOn = async (shop, { sort = "name", ...which }) =>
    [...(await figuresOn(shop, which))].sort(SORTS[sort]);

/** A page of the contacts of `getBalances`, each with that day's `balance` and `oldestDue`. */
export const listBalances = (shop, { date = shop.today(), ...options }) =>
    date >= shop.today()
        ? searchContacts(shop, { ...options, filter: "unsettled" })
        : paged(options, async ({ offset, limit }) => {
              const accounts = await sortedOn(shop, { ...options, date });
              return withContacts(shop.db, accounts.slice(offset, offset + limit));
          });

/**
 * Everyone of a `kind` who had a balance at the end of `date` (today, without one), in one `area` or
 * in all. `rows` are those accounts by `sort`, each with the `balance`, open `bills` and `ageing` of that
 * day. Beside them stand the totals: `owed`, `overdue`, `ageing` and `inCredit`.
 */
export const getBalances = async (shop, { kind, area, date = shop.today(), sort }) => {
    const rows = await withContacts(shop.db, await sortedOn(shop, { kind, area, date, sort }));
    const ageing = ageingOn(date);
    return {
        ...{ kind, area, date },
        ...aged(ageing(rows.flatMap(row => row.bills))),
        inCredit: sum(rows, row => Math.max(0, -row.balance)),
        rows: rows.map(row => Object.assign(row, aged(ageing(row.bills)))),
    };
};
