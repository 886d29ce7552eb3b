import { applyEdit } from "../Rules/records/edits.js";
import { ROWS } from "../Rules/records/registry.js";
import { KINDS } from "./areas.js";
import { IN_LIST, list } from "./connection.js";
import { groupBy } from "./groupBy.js";

// Editable rows. Each shows the server's copy with this device's waiting edits laid over it.

export const bodyOf = stored => JSON.parse(stored.body);

export const findRow = async (db, kind, id) => {
    const stored = await db.get(`SELECT body FROM ${KINDS[kind].table} WHERE id = ?`, [id ?? null]);
    return stored ? bodyOf(stored) : null;
};

export const findRows = async (db, kind, ids) => {
    const sql = `SELECT id, body FROM ${KINDS[kind].table} WHERE id ${IN_LIST}`;
    return new Map((await db.all(sql, [list(ids)])).map(stored => [stored.id, bodyOf(stored)]));
};

export const allRows = async (db, kind) =>
    (await db.all(`SELECT body FROM ${KINDS[kind].table}`)).map(bodyOf);

const layOver = (base, edits) =>
    edits.reduce((row, edit) => {
        if (!row) return edit.isNew ? applyEdit(null, edit, ROWS[edit.kind].defaults) : null;
        return applyEdit(row, { ...edit, at: Math.max(edit.at, row.updatedAt) });
    }, base);

/** A server that has gone back in time may have only a stand-in for a row that this device holds. */
const newerCopy = (heldText, pulled) => {
    if (pulled !== undefined && !pulled?.standIn) return pulled;
    const held = JSON.parse(heldText);
    return pulled && (!held || held.standIn) ? pulled : held;
};

const reindex = async (tx, kind, changes) => {
    const { table, index } = KINDS[kind];
    const altered = changes.filter(({ old, columns }) => old?.search !== columns?.search);
    for (const name of new Set(altered.map(({ old, row }) => index(row ?? bodyOf(old))))) {
        const own = altered.filter(({ old, row }) => index(row ?? bodyOf(old)) === name);
        for (const { old } of own) {
            if (old)
                await tx.run(`DELETE FROM ${name} WHERE rowid = CAST(? AS INTEGER)`, [old.key]);
        }
        await tx.run(
            `INSERT INTO ${name} (rowid, text) SELECT key, search FROM ${table} WHERE id ${IN_LIST} ORDER BY key`,
            [list(own.map(change => change.id))],
        );
    }
};

/**
 * Works rows out again. `pulled` maps ids to new server copies (null for none); the others keep
 * the copy that they have.
 */
const refreshRows = async (change, kind, ids, pulled = new Map()) => {
    const { tx } = change;
    const { table, index, columns: columnsOf } = KINDS[kind];
    const shown = row => ({
        id: row.id,
        archived: row.archived ? 1 : 0,
        ...columnsOf?.(row),
        body: JSON.stringify(row),
        base: null,
    });
    // Most copies are shown as they come. They are prepared first, while SQLite is busy with earlier writes.
    const prepared = new Map([...pulled.values()].map(row => [row, row && shown(row)]));
    const editSql = `SELECT id, body FROM edits WHERE kind = ? AND id ${IN_LIST} ORDER BY outboxSeq`;
    const [stored, waiting] = await Promise.all([
        tx.all(`SELECT * FROM ${table} WHERE id ${IN_LIST}`, [list(ids)]),
        tx.all(editSql, [kind, list(ids)]),
    ]);
    const olds = new Map(stored.map(old => [old.id, old]));
    const edits = groupBy(waiting, edit => edit.id);

    const changes = [...ids].map(id => {
        const old = olds.get(id);
        const base = newerCopy(old?.base ?? old?.body ?? null, pulled.get(id));
        const row = layOver(base, edits.get(id)?.map(bodyOf) ?? []);
        const columns = row && (prepared.get(row) ?? shown(row));
        if (row && edits.has(id)) columns.base = JSON.stringify(base);
        return { id, old, row, columns };
    });

    const kept = changes.filter(({ row }) => row);
    if (kept.length > 0) {
        const names = Object.keys(kept[0].columns);
        await tx.runValues(
            `INSERT INTO ${table} (${names})`,
            kept.map(({ columns }) => Object.values(columns)),
            `ON CONFLICT (id) DO UPDATE SET ${names.slice(1).map(n => `${n} = excluded.${n}`)}`,
        );
    }
    const gone = changes.filter(({ old, row }) => old && !row).map(({ id }) => id);
    if (gone.length > 0) await tx.run(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [list(gone)]);
    if (index) await reindex(tx, kind, changes);

    change.kinds.add(kind);
    if (kind !== "contact") return;
    for (const { id, old, columns } of changes) {
        if (!old || !columns) change.accounts.add(id);
        const target = columns?.mergedInto ?? null;
        if (target !== (old?.mergedInto ?? null)) change.merges.add(id).add(old?.rootId ?? id);
    }
};

export const refreshEdited = async (change, edits) => {
    for (const kind of new Set(edits.map(edit => edit.kind))) {
        const ids = new Set(edits.filter(edit => edit.kind === kind).map(edit => edit.id));
        await refreshRows(change, kind, ids);
    }
};

export const putPulledRows = async (change, rows) => {
    for (const kind of Object.keys(KINDS)) {
        const own = rows.filter(pulled => pulled.kind === kind);
        const copies = new Map(own.map(({ row }) => [row.id, row.gone ? null : row]));
        if (copies.size > 0) await refreshRows(change, kind, new Set(copies.keys()), copies);
    }
};
