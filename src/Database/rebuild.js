import { post } from "./documents.js";
import { CACHES } from "./areas.js";
import { bodyOf } from "./rows.js";

const PAGE = 1000;

/** Works every cache out again from the documents. */
export const rebuildCaches = async change => {
    const { tx } = change;
    for (const cache of CACHES) cache.forget?.(change);
    for (const table of CACHES.flatMap(cache => cache.tables)) await tx.run(`DELETE FROM ${table}`);
    change.isRebuilding = true;
    const sql = `SELECT key, body FROM documents WHERE key > ? ORDER BY key LIMIT ${PAGE}`;
    for (
        let page = await tx.all(sql, [0]);
        page.length > 0;
        page = await tx.all(sql, [page.at(-1).key])
    ) {
        await post(change, page.map(bodyOf));
    }
    for (const cache of CACHES) await cache.rebuilt?.(change);
    change.isRebuilding = false;
};
