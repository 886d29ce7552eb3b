import { borrowedDetails } from "../../Rules/contacts/merge.js";
import { areaKey, contactSearchText } from "../../Rules/contacts/searchText.js";
import { IN_LIST, list } from "../connection.js";

const columnsOf = stored => {
    const own = JSON.parse(stored.body);
    const others = JSON.parse(stored.others).sort((a, b) => (a.id < b.id ? -1 : 1));
    const borrowed = borrowedDetails(own, others);
    return {
        search: [own, ...others].map(contactSearchText).join(" "),
        area: areaKey(borrowed.area ?? own.area),
        borrowed: others.length > 0 ? JSON.stringify(borrowed) : null,
    };
};

/**
 * A kept contact is found by the words of those merged into it, and borrows the details that it lacks.
 * This works that out again for every kept contact, and for `ids`.
 */
export const refreshDetails = async (tx, ids = []) => {
    const rows = await tx.all(
        `SELECT key, kind, body, search, area, borrowed,
            (SELECT json_group_array(json(body)) FROM contacts WHERE rootId = kept.id) AS others
        FROM contacts AS kept WHERE id IN (
            SELECT rootId FROM contacts WHERE rootId IS NOT NULL UNION SELECT value FROM json_each(?))`,
        [list(ids)],
    );
    const changed = { customer: [], supplier: [] };
    for (const stored of rows) {
        const columns = columnsOf(stored);
        if (Object.keys(columns).every(name => columns[name] === stored[name])) continue;
        const update = "UPDATE contacts SET search = ?, area = ?, borrowed = ? WHERE key = ?";
        await tx.run(update, [...Object.values(columns), stored.key]);
        await tx.run(`DELETE FROM ${stored.kind}Search WHERE rowid = CAST(? AS INTEGER)`, [
            stored.key,
        ]);
        changed[stored.kind].push(stored.key);
    }
    for (const [kind, keys] of Object.entries(changed)) {
        if (keys.length === 0) continue;
        await tx.run(
            `INSERT INTO ${kind}Search (rowid, text)
            SELECT key, search FROM contacts WHERE key ${IN_LIST} ORDER BY key`,
            [list(keys)],
        );
    }
};
