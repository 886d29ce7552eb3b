import { writeMeta } from "../meta.js";
import { KINDS } from "../areas.js";

const PAGE = 1000;

/** Rewrites a column of JSON wherever `convert(value, stored)` changes it. */
const rewrite = async (tx, table, column, convert) => {
    const sql = `SELECT rowid AS place, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE}`;
    let page = await tx.all(sql, [0]);
    while (page.length > 0) {
        const changed = page.flatMap(stored => {
            const value = JSON.parse(stored[column]);
            const text = value && JSON.stringify(convert(value, stored));
            return text && text !== stored[column] ? [[stored.place, text]] : [];
        });
        await tx.runValues(
            `UPDATE ${table} SET ${column} = new.column2 FROM (`,
            changed,
            `) AS new WHERE ${table}.rowid = new.column1`,
        );
        page = await tx.all(sql, [page.at(-1).place]);
    }
};

/** The step of a migration that brings all stored JSON to a format, and has the caches rebuilt. */
export const convertStored = format => async tx => {
    await rewrite(tx, "documents", "body", format.document);
    for (const [kind, { table }] of Object.entries(KINDS)) {
        for (const column of ["body", "base"]) {
            await rewrite(tx, table, column, row => format.row(kind, row));
        }
    }
    await rewrite(tx, "outbox", "payload", (payload, { op }) => format.payload(op, payload));
    await rewrite(tx, "drafts", "body", (body, { name }) => format.draft(name, body));
    for (const { kind, id, outboxSeq, body } of await tx.all("SELECT * FROM edits")) {
        const edit = JSON.parse(body);
        await tx.run("UPDATE edits SET body = ? WHERE kind = ? AND id = ? AND outboxSeq = ?", [
            JSON.stringify({ ...edit, patch: format.patch(kind, edit.patch) }),
            ...[kind, id, outboxSeq],
        ]);
    }
    await writeMeta(tx, { cachesStale: true });
};
