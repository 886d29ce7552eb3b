import { KINDS } from "../areas.js";
import { OUTDATE_CACHES } from "./tables.js";

const PAGE = 1000;

/** Rewrites a column of JSON wherever `convert(value, stored)` changes it. `stored` has the `others`. */
const rewrite = async (tx, table, [column, ...others], convert) => {
    const sql = `SELECT rowid AS place, ${[column, ...others]} FROM ${table}
        WHERE rowid > ? AND ${column} IS NOT NULL ORDER BY rowid LIMIT ${PAGE}`;
    let page = await tx.all(sql, [0]);
    while (page.length > 0) {
        // SQLite reads on while this page is converted.
        const next = tx.all(sql, [page.at(-1).place]);
        next.catch(() => {});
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
        page = await next;
    }
};

/** A converter may give a document another moment, which few get and several indexes hold. */
const convertDocuments = async (tx, format) => {
    const moved = [];
    await rewrite(tx, "documents", ["body", "at"], (old, { place, at }) => {
        const doc = format.document(old);
        if (doc.at !== at) moved.push([doc.at, place]);
        return doc;
    });
    for (const row of moved) await tx.run("UPDATE documents SET at = ? WHERE key = ?", row);
};

/** The step of a migration that brings all stored JSON to a format, and has the caches rebuilt. */
export const convertStored = format => async tx => {
    await convertDocuments(tx, format);
    for (const [kind, { table }] of Object.entries(KINDS)) {
        for (const column of ["body", "base"]) {
            await rewrite(tx, table, [column], row => format.row(kind, row));
        }
    }
    await rewrite(tx, "outbox", ["payload", "op"], (payload, { op }) =>
        format.payload(op, payload),
    );
    await rewrite(tx, "drafts", ["body", "name"], (body, { name }) => format.draft(name, body));
    for (const { kind, id, outboxSeq, body } of await tx.all("SELECT * FROM edits")) {
        const edit = JSON.parse(body);
        await tx.run("UPDATE edits SET body = ? WHERE kind = ? AND id = ? AND outboxSeq = ?", [
            JSON.stringify({ ...edit, patch: format.patch(kind, edit.patch) }),
            ...[kind, id, outboxSeq],
        ]);
    }
    await tx.run(OUTDATE_CACHES);
};
