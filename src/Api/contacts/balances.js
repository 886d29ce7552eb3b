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

const idsOf = accounts => accounts.map(({ id }) => id);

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
            [list(idsOf(accounts))],
        );
        const bills = groupBy(stored, bill => bill.accountId);
        return accounts.map(account => ({ ...account, bills: bills.get(account.id) ?? [] }));
    });
};

const ENTRIES_AT_ONCE = 1500;

const HAS_MOVED = `EXISTS (SELECT 1 FROM entries WHERE contactId = contacts.id AND date > ?)
    OR EXISTS (SELECT 1 FROM contacts AS merged WHERE merged.rootId = contacts.id)`;

/**
 * Lists what `read` gives for each batch of the accounts that have an entry by `date`, as they are
 * stored today. One that `hasMoved` may have stood otherwise then.
 */
const readAccountsBy = async (db, { sql, params }, date, read) => {
    const parts = [];
    const seen = new Set();
    for (let after = ""; after !== null;) {
        const { last, found } = await db.get(
            `WITH batch AS MATERIALIZED (SELECT DISTINCT contactId FROM (SELECT contactId FROM entries
                WHERE contactId > ? AND date <= ? ORDER BY contactId LIMIT ${ENTRIES_AT_ONCE}))
            SELECT (SELECT max(contactId) FROM batch) AS last,
                json_group_array(json_array(id, sortName, balance, oldestDue, ${HAS_MOVED})) AS found
            FROM (SELECT coalesce(rootId, id) AS accountId FROM batch CROSS JOIN contacts ON id = contactId)
            CROSS JOIN contacts ON id = accountId WHERE ${sql}`,
            [after, date, date, ...params],
        );
        const batch = JSON.parse(found)
            .filter(([id]) => !seen.has(id) && seen.add(id))
            .map(([id, sortName, balance, oldestDue, hasMoved]) => {
                return { id, sortName, balance, oldestDue, hasMoved };
            });
        parts.push(await read(batch));
        after = last;
    }
    return parts;
};

const hasBalance = account => account.balance !== 0;

const replayed = async (db, accounts, date) => {
    const entries = await entriesByAccount(db, idsOf(accounts), date);
    return accounts
        .map(({ id, sortName }) => {
            const { balance, bills } = replay(entries.get(id) ?? []);
            return { id, sortName, balance, bills, oldestDue: oldestDueOf(bills) };
        })
        .filter(hasBalance);
};

const pastFigures = async (db, which, date) =>
    (await readAccountsBy(db, which, date, batch => replayed(db, batch, date))).flat();

/** What the screen needs of `pastFigures`: `accounts` without bills, and all their `dues`. Few need replaying. */
const pastStanding = untilChanged(async ({ db }, which, date) => {
    const parts = await readAccountsBy(db, which, date, async batch => {
        const moved = await replayed(
            db,
            batch.filter(one => one.hasMoved),
            date,
        );
        const unmoved = batch.filter(one => !one.hasMoved && hasBalance(one));
        const { stored } = await db.get(
            `SELECT json_group_array(json_object('due', due, 'open', open)) AS stored FROM
                (SELECT due, sum(open) AS open FROM bills WHERE accountId ${IN_LIST} GROUP BY due)`,
            [list(idsOf(unmoved))],
        );
        const dues = [...JSON.parse(stored), ...moved.flatMap(account => account.bills)];
        return { accounts: [...moved, ...unmoved], dues };
    });
    return {
        accounts: parts.flatMap(part => part.accounts),
        dues: parts.flatMap(part => part.dues),
    };
});

/** The above for the accounts of a `kind`, in one `area` or in all, at the end of a `date` that has passed. */
export const standingOn = (shop, { date, ...which }) =>
    pastStanding(shop, accountsIn(shop, which), f.parse(f.date, date));

const withContacts = (db, accounts) =>
    inBatches(accounts, ACCOUNTS_AT_ONCE, async batch => {
        const stored = await db.all(`SELECT ${CONTACT_COLUMNS} FROM contacts WHERE id ${IN_LIST}`, [
            list(idsOf(batch)),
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

/** A page of the contacts of `getBalances`, each with that day's `balance` and `oldestDue`. */
export const listBalances = (shop, { date = shop.today(), ...options }) =>
    date >= shop.today()
        ? searchContacts(shop, { ...options, filter: "unsettled" })
        : paged(options, async ({ offset, limit }) => {
              const { accounts } = await standingOn(shop, { ...options, date });
              const sorted = [...accounts].sort(SORTS[options.sort ?? "name"]);
              return withContacts(shop.db, sorted.slice(offset, offset + limit));
          });

/**
 * Everyone of a `kind` who had a balance at the end of `date` (today, without one), in one `area` or
 * in all. `rows` are those accounts by `sort`, each with the `balance`, open `bills` and `ageing` of that
 * day. Beside them stand the totals: `owed`, `overdue`, `ageing` and `inCredit`.
 */
export const getBalances = async (shop, { kind, area, date = shop.today(), sort = "name" }) => {
    const read = f.parse(f.date, date) < shop.today() ? pastFigures : storedFigures;
    const figures = await read(shop.db, accountsIn(shop, { kind, area }), date);
    const rows = await withContacts(shop.db, figures.sort(SORTS[sort]));
    const ageing = ageingOn(date);
    return {
        ...{ kind, area, date },
        ...aged(ageing(rows.flatMap(row => row.bills))),
        inCredit: sum(rows, row => Math.max(0, -row.balance)),
        rows: rows.map(row => Object.assign(row, aged(ageing(row.bills)))),
    };
};
