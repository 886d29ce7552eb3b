import { IN_LIST, list } from "../../Database/connection.js";
import { entriesByAccount } from "../../Database/contacts/entries.js";
import { groupBy } from "../../Database/groupBy.js";
import { sum } from "../../Rules/arithmetic.js";
import { replay } from "../../Rules/contacts/bills.js";
import { ageingOn, oldestDueOf, overdueOf } from "../../Rules/contacts/ledger.js";
import * as f from "../../Rules/fields.js";
import { accountsIn, CONTACT_COLUMNS, contactOf } from "./contacts.js";

/** A sale gets its turn at the database between two batches of this many accounts. */
const ACCOUNTS_AT_ONCE = 200;

/** An account's `balance` and open `bills` at the end of a date. */
export const accountOn = async (db, accountId, date) =>
    replay((await entriesByAccount(db, [accountId], date)).get(accountId) ?? []);

export const aged = groups => ({ ageing: groups, owed: sum(groups), overdue: overdueOf(groups) });

// Only an account with a later entry has to be replayed. Any other stands as it is stored.
const HAS_MOVED = `(borrowed IS NOT NULL
    OR EXISTS (SELECT 1 FROM entries WHERE contactId = contacts.id AND date > ?))`;

const accountsToRead = (shop, { kind, area, date }) => {
    const { sql, params } = accountsIn(shop, { kind, area });
    if (date >= shop.today())
        return shop.db.all(
            `SELECT id, 0 AS moved FROM contacts WHERE ${sql} AND balance <> 0`,
            params,
        );
    return shop.db.all(
        `SELECT id, ${HAS_MOVED} AS moved FROM contacts WHERE ${sql} AND (balance <> 0 OR moved)`,
        [date, ...params],
    );
};

const readBatch = async (db, batch, date) => {
    const idsOf = moved => batch.filter(one => one.moved === moved).map(one => one.id);
    const entries = await entriesByAccount(db, idsOf(1), date);
    const then = new Map([...entries].map(([id, own]) => [id, replay(own)]));
    const stored = await db.all(
        `SELECT accountId, id, kind, number, date, due, amount, open FROM bills
        WHERE accountId ${IN_LIST} ORDER BY date, at, id`,
        [list(idsOf(0))],
    );
    const bills = groupBy(stored, bill => bill.accountId);
    const wanted = [...idsOf(0), ...[...then.keys()].filter(id => then.get(id).balance !== 0)];
    const rows = await db.all(
        `SELECT ${CONTACT_COLUMNS}, sortName FROM contacts WHERE id ${IN_LIST}`,
        [list(wanted)],
    );
    return rows.map(row => {
        const account = contactOf(row);
        const own = then.get(account.id) ?? { ...account, bills: bills.get(account.id) ?? [] };
        const figures = {
            balance: own.balance,
            bills: own.bills,
            oldestDue: oldestDueOf(own.bills),
        };
        return Object.assign(account, figures, { sortName: row.sortName });
    });
};

/**
 * Everyone of a `kind` who had a balance at the end of `date` (today, without one), in one `area` or
 * in all. `rows` are those accounts by name, each with the `balance`, open `bills` and `ageing` of that
 * day. Beside them stand the totals: `owed`, `overdue`, `ageing` and `inCredit`.
 */
export const getBalances = async (shop, { kind, area, date: chosen }) => {
    const date = f.parse(f.date, chosen ?? shop.today());
    const accounts = await accountsToRead(shop, { kind, area, date });
    const ageing = ageingOn(date);
    const rows = [];
    for (let start = 0; start < accounts.length; start += ACCOUNTS_AT_ONCE) {
        const batch = accounts.slice(start, start + ACCOUNTS_AT_ONCE);
        for (const row of await readBatch(shop.db, batch, date)) {
            rows.push(Object.assign(row, aged(ageing(row.bills))));
        }
    }
    return {
        ...{ kind, area, date },
        ...aged(ageing(rows.flatMap(row => row.bills))),
        inCredit: sum(rows, row => Math.max(0, -row.balance)),
        rows: rows.sort((a, b) => (a.sortName < b.sortName ? -1 : 1)),
    };
};
