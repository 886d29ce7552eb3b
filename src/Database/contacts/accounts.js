import { sum } from "../../Rules/arithmetic.js";
import { openBills, rootOf } from "../../Rules/contacts/ledger.js";
import { insist } from "../../Rules/Refusal.js";
import { postDirectly, replaceBills } from "./bills.js";
import { IN_LIST, list } from "../connection.js";
import { groupBy } from "../groupBy.js";

// An account is a contact together with those merged into it, which point at it by `rootId`.
// Its balance, oldest due date and open bills are caches of its entries.

const ACCOUNTS_AT_ONCE = 2000;

const oldestFirst = (a, b) => {
    if (a.date !== b.date) return a.date < b.date ? -1 : 1;
    return a.at - b.at || (a.id < b.id ? -1 : 1);
};

/** The `id` and `kind` of the account that a contact belongs to, and the `contactIds` in it. */
export const accountOf = async (db, contactId) => {
    const found = await db.get(
        `SELECT root.id, root.kind,
            (SELECT json_group_array(id) FROM contacts WHERE rootId = root.id) AS merged
        FROM contacts AS own CROSS JOIN contacts AS root
            ON root.id = coalesce((SELECT id FROM contacts WHERE id = own.rootId), own.id)
        WHERE own.id = ?`,
        [contactId ?? null],
    );
    insist(found, "notFound");
    return { id: found.id, kind: found.kind, contactIds: [found.id, ...JSON.parse(found.merged)] };
};

const recompute = async (tx, ids) => {
    const rows = await tx.all(
        `SELECT coalesce(rootId, contacts.id) AS accountId, contacts.kind AS party, entries.*
        FROM contacts JOIN entries ON contactId = contacts.id
        WHERE (contacts.id ${IN_LIST} AND rootId IS NULL) OR rootId ${IN_LIST}`,
        [list(ids), list(ids)],
    );
    for (const row of rows) row.bills &&= JSON.parse(row.bills);
    const accounts = groupBy(rows, row => row.accountId);
    const bills = [];
    const figures = [...accounts].map(([id, entries]) => {
        const open = openBills(entries.sort(oldestFirst));
        for (const bill of open) bills.push(bill);
        const oldestDue = open.reduce((min, { due }) => (min && min < due ? min : due), null);
        return [id, sum(entries, entry => entry.amount), oldestDue];
    });
    await replaceBills(tx, ids, bills);
    await tx.run(
        `UPDATE contacts SET balance = 0, oldestDue = NULL WHERE id ${IN_LIST} AND balance <> 0`,
        [list(ids.filter(id => !accounts.has(id)))],
    );
    await tx.runValues(
        "UPDATE contacts SET balance = new.column2, oldestDue = new.column3 FROM (",
        figures,
        ") AS new WHERE id = new.column1",
    );
};

/** Points every merged contact at the end of its chain. Returns the ids whose account changed. */
const followMerges = async tx => {
    const rows = await tx.all(
        `SELECT id, mergedInto, rootId FROM contacts WHERE mergedInto IS NOT NULL
        UNION SELECT id, mergedInto, rootId FROM contacts WHERE rootId IS NOT NULL`,
    );
    const mergedInto = new Map(rows.map(row => [row.id, row.mergedInto]));
    const moved = [];
    for (const { id, rootId } of rows) {
        const root = rootOf(id, mergedInto);
        if (root === (rootId ?? id)) continue;
        await tx.run("UPDATE contacts SET rootId = ? WHERE id = ?", [
            root === id ? null : root,
            id,
        ]);
        moved.push(id, root, rootId ?? id);
    }
    return moved;
};

/** Every contact whose account may hold something. */
export const activeContactIds = async db =>
    (
        await db.all(
            `SELECT contactId FROM entries
            UNION SELECT id FROM contacts INDEXED BY contactsByBalance WHERE balance <> 0`,
        )
    ).map(row => row.contactId);

export const refreshAccounts = async (tx, contactIds) => {
    for (let start = 0; start < contactIds.length; start += ACCOUNTS_AT_ONCE) {
        const ids = contactIds.slice(start, start + ACCOUNTS_AT_ONCE);
        const roots = await tx.all(
            `SELECT rootId FROM contacts WHERE id ${IN_LIST} AND rootId IS NOT NULL`,
            [list(ids)],
        );
        await recompute(tx, [...new Set([...ids, ...roots.map(row => row.rootId)])]);
    }
};

/** Brings the accounts that a change touched up to date. */
export const settleAccounts = async change => {
    const { tx, entries, accounts, merges } = change;
    if (merges.size > 0)
        for (const id of [...merges, ...(await followMerges(tx))]) accounts.add(id);
    // The pages of a first sync leave their accounts to be worked out once, at its end.
    const { historyReady } = change.meta;
    if (!historyReady && !change.isLocal) return;
    const lone = historyReady && change.isLocal && entries.length === 1 && accounts.size === 0;
    if (lone && (await postDirectly(tx, entries[0]))) return;
    await refreshAccounts(tx, [...new Set([...accounts, ...entries.map(one => one.contactId)])]);
};

export const replayAccounts = (change, contactIds) => refreshAccounts(change.tx, contactIds);
