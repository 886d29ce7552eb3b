import { post } from "./documents.js";
import { CACHES } from "./areas.js";
import { list } from "./connection.js";
import { bodyOf } from "./rows.js";
import { slicesOf } from "../Rules/lists.js";

const PAGE = 250;

// In this order no document comes late, so stock is folded once.
const KEYS_BY_TIME = `SELECT json_group_array(key) AS keys
    FROM (SELECT key FROM documents INDEXED BY documentsByKind ORDER BY at, key)`;

const BODIES = "SELECT body FROM json_each(?) CROSS JOIN documents ON documents.key = value";

/** Works every cache out again from the documents. */
export const rebuildCaches = async change => {
    const { tx } = change;
    for (const cache of CACHES) cache.forget?.(change);
    for (const table of CACHES.flatMap(cache => cache.tables)) await tx.run(`DELETE FROM ${table}`);
    change.isRebuilding = true;
    const keys = JSON.parse((await tx.get(KEYS_BY_TIME)).keys);
    for (const page of slicesOf(keys, PAGE)) {
        await post(change, (await tx.all(BODIES, [list(page)])).map(bodyOf));
    }
    for (const cache of CACHES) await cache.rebuilt?.(change);
    change.isRebuilding = false;
};
