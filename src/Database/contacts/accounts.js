import { replay } from "../../Rules/contacts/bills.js";
import { oldestDueOf, rootOf } from "../../Rules/contacts/ledger.js";
import { insist } from "../../Rules/Refusal.js";
import { flatMapped, slicesOf } from "../../Rules/lists.js";
import { IN_LIST, list } from "../connection.js";
import { billRowsOf, postDirectly, replaceBills } from "./bills.js";
import { refreshDetails } from "./details.js";
import { entriesByAccount, waitsForHistory } from "./entries.js";
import { recoveryTotalsOf, replaceWriteOffs } from "./writeOffs.js";

// An account is a contact together with those merged into it, which point at it by `rootId`.
// Its balance, oldest due date, open bills and recoveries are caches of its entries.

const ACCOUNTS_AT_ONCE = 2000;

/** With more new entries than this, replaying their accounts together is quicker than posting each. */
const MOST_POSTED_DIRECTLY = 20;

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

const recompute = async (change, ids) => {
    const { tx } = change;
    const [entries, storedBills, storedTotals] = await Promise.all(
        [entriesByAccount, billRowsOf, recoveryTotalsOf].map(read => read(tx, ids)),
    );
    const accounts = [...entries].map(([id, own]) => ({ id, party: own[0].party, ...replay(own) }));
    const figures = accounts.map(({ id, balance, bills }) => [id, balance, oldestDueOf(bills)]);
    await replaceBills(
        tx,
        storedBills,
        flatMapped(accounts, account => account.bills),
    );
    await replaceWriteOffs(change, ids, storedTotals, accounts);
    await tx.run(
        `UPDATE contacts SET balance = 0, oldestDue = NULL WHERE id ${IN_LIST} AND balance <> 0`,
        [list(ids.filter(id => !entries.has(id)))],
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

/** Works these contacts' accounts out from all their entries. */
export const replayAccounts = async (change, contactIds) => {
    for (const ids of slicesOf(contactIds, ACCOUNTS_AT_ONCE)) {
        const roots = await change.tx.all(
            `SELECT rootId FROM contacts WHERE id ${IN_LIST} AND rootId IS NOT NULL`,
            [list(ids)],
        );
        await recompute(change, [...new Set([...ids, ...roots.map(row => row.rootId)])]);
    }
};

/** Brings the accounts that a change touched up to date. */
export const settleAccounts = async change => {
    const { tx, entries, accounts, merges } = change;
    const moved = merges.size > 0 ? [...merges, ...(await followMerges(tx))] : [];
    for (const id of moved) accounts.add(id);
    if (change.kinds.has("contact")) await refreshDetails(tx, moved);
    if (waitsForHistory(change)) return;
    const { historyReady } = change.meta;
    const isUsual = historyReady && accounts.size === 0 && entries.length <= MOST_POSTED_DIRECTLY;
    const left = isUsual ? await postDirectly(tx, entries) : entries;
    await replayAccounts(change, [...new Set([...accounts, ...left.map(one => one.contactId)])]);
};
