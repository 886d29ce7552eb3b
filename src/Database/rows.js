import { applyEdit } from "../Rules/records/edits.js";
import { ROWS } from "../Rules/records/registry.js";
import { KINDS } from "./areas.js";
import { IN_LIST, list } from "./connection.js";
import { waitsForHistory } from "./contacts/entries.js";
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
    for (const [name, own] of groupBy(altered, ({ old, row }) => index(row ?? bodyOf(old)))) {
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

const columnsOf = (kind, row, body = JSON.stringify(row), base = null) => {
    const columns = KINDS[kind].columns?.(row) ?? {};
    columns.id = row.id;
    columns.archived = row.archived ? 1 : 0;
    columns.body = body;
    columns.base = base;
    return columns;
};

/**
 * Works out again the rows that have the `id` of each of `copies`. One with a `row` (null for none)
 * brings a new server copy, and may have its `text`. The others keep the copy that they have.
 */
const refreshRows = async (change, kind, copies) => {
    const { tx } = change;
    const { table, index } = KINDS[kind];
    const ids = list(copies.map(copy => copy.id));
    const editSql = `SELECT id, body FROM edits WHERE kind = ? AND id ${IN_LIST} ORDER BY outboxSeq`;
    // Most copies are shown as they come, so they are prepared while SQLite looks for the others.
    const prepare = async () =>
        copies.map(({ id, row, text }) => {
            return { id, old: null, row, columns: row && columnsOf(kind, row, text) };
        });
    const [stored, waiting, changes] = await Promise.all([
        tx.all(`SELECT * FROM ${table} WHERE id ${IN_LIST}`, [ids]),
        tx.all(editSql, [kind, ids]),
        prepare(),
    ]);
    const olds = new Map(stored.map(old => [old.id, old]));
    const edits = groupBy(waiting, edit => edit.id);

    for (const one of changes) {
        const [old, own] = [olds.get(one.id), edits.get(one.id)];
        const base = newerCopy(old?.base ?? old?.body ?? null, one.row);
        one.old = old;
        if (base === one.row && !own) continue;
        one.row = layOver(base, own?.map(bodyOf) ?? []);
        one.columns = one.row && columnsOf(kind, one.row, undefined, own && JSON.stringify(base));
    }

    const kept = changes.filter(({ row }) => row);
    if (kept.length > 0) {
        const names = Object.keys(kept[0].columns);
        const others = names.filter(name => name !== "id");
        await tx.runValues(
            `INSERT INTO ${table} (${names})`,
            kept.map(({ columns }) => Object.values(columns)),
            `ON CONFLICT (id) DO UPDATE SET ${others.map(name => `${name} = excluded.${name}`)}`,
        );
    }
    const gone = changes.filter(({ old, row }) => old && !row).map(({ id }) => id);
    if (gone.length > 0) await tx.run(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [list(gone)]);
    if (index) await reindex(tx, kind, changes);

    change.kinds.add(kind);
    if (kind !== "contact") return;
    for (const { id, old, columns } of changes) {
        if ((!old || !columns) && !waitsForHistory(change)) change.accounts.add(id);
        const target = columns?.mergedInto ?? null;
        if (target !== (old?.mergedInto ?? null)) change.merges.add(id).add(old?.rootId ?? id);
    }
};

export const refreshEdited = async (change, edits) => {
    for (const [kind, own] of groupBy(edits, edit => edit.kind)) {
        const ids = [...new Set(own.map(edit => edit.id))];
        await refreshRows(
            change,
            kind,
            ids.map(id => ({ id })),
        );
    }
};

/** Each of `rows` is `{ kind, row }`, may have the row's JSON as `text`, and is there once. */
export const putPulledRows = async (change, rows) => {
    const byKind = groupBy(rows, pulled => pulled.kind);
    for (const kind of Object.keys(KINDS).filter(one => byKind.has(one))) {
        const copies = byKind
            .get(kind)
            .map(({ row, text }) => ({ id: row.id, row: row.gone ? null : row, text }));
        await refreshRows(change, kind, copies);
    }
};
