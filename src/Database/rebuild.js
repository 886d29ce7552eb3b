import { OPERATIONS } from "../Rules/records/registry.js";
import { post } from "./documents.js";
import { UNACCEPTED } from "./outbox.js";
import { CACHES, KINDS } from "./areas.js";
import { bodyOf, refreshEdited } from "./rows.js";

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

/** An item that was settled, and that a restored server has not taken again, owns its effects anew. */
const reclaimEffects = async tx => {
    const resent = await tx.all(
        `SELECT seq, id, op, payload FROM outbox WHERE ${UNACCEPTED} AND acceptedAt IS NOT NULL`,
    );
    for (const { seq, id, op, payload } of resent) {
        await tx.run(
            `UPDATE documents SET outboxSeq = ?
            WHERE id = ? OR (id > ? AND id < ? AND NOT instr(id, ':'))`,
            [seq, id, `${id}.`, `${id}/`],
        );
        const { kind } = OPERATIONS[op];
        if (!kind) continue;
        const { rowId, patch, at, isNew } = JSON.parse(payload);
        const edit = JSON.stringify({ kind, id: rowId, patch, at, isNew });
        await tx.run("INSERT OR IGNORE INTO edits VALUES (?, ?, ?, ?)", [seq, kind, rowId, edit]);
    }
};

/** Forgets all that came from the server, and keeps the outbox with its effects. */
export const forgetPulled = async change => {
    const { tx } = change;
    await reclaimEffects(tx);
    const unaccepted = `(SELECT seq FROM outbox WHERE ${UNACCEPTED})`;
    await tx.run(`DELETE FROM documents WHERE outboxSeq IS NULL OR outboxSeq NOT IN ${unaccepted}`);
    await tx.run(`DELETE FROM edits WHERE outboxSeq NOT IN ${unaccepted}`);
    await tx.run("DELETE FROM photos WHERE owner IS NULL");
    for (const [kind, { table }] of Object.entries(KINDS)) {
        await tx.run(`DELETE FROM ${table}`);
        change.kinds.add(kind);
    }
    for (const index of ["productSearch", "customerSearch", "supplierSearch"]) {
        await tx.run(`INSERT INTO ${index} (${index}) VALUES ('delete-all')`);
    }
    await refreshEdited(change, await tx.all("SELECT kind, id FROM edits"));
    await rebuildCaches(change);
};
