import { connect } from "../Database/connection.js";
import { migrate } from "../Database/migrations/index.js";
import { requeue, UNACCEPTED } from "../Database/outbox.js";

/** SQLite's own words for a file that is damaged, or whose key is lost. */
export const isDamage = error => /not a database|disk image is malformed/i.test(error.message);

/** How many rows in a row may fail before the rest of a table is given up. */
const MOST_UNREADABLE = 2000;

/** Reads row by row, so that a damaged page costs only the rows on it. */
const readable = async (db, table, where = "1") => {
    const sql = `SELECT rowid AS place, * FROM ${table} NOT INDEXED WHERE rowid >= ? AND ${where} ORDER BY rowid LIMIT 1`;
    const any = `SELECT rowid AS place FROM ${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT 1`;
    const rows = [];
    for (let [from, failures] = [0, 0]; failures < MOST_UNREADABLE;) {
        const row = await db.get(sql, [from]).catch(() => null);
        if (row === undefined) break;
        if (row) rows.push(row);
        const next = row ?? (await db.get(any, [from]).catch(() => null));
        [from, failures] = next ? [next.place + 1, 0] : [from + 1, failures + 1];
    }
    return rows;
};

/**
 * Copies what a damaged file had not sent into the shop's new, empty one, and returns how many outbox
 * items that was. Their effects show once the server has taken them. Doing it twice is harmless.
 */
export const rescueUnsent = async (shop, damagedDriver) => {
    const db = connect(damagedDriver);
    // Only a file from an earlier release has anything to migrate, and it may be too damaged for that.
    await migrate(db).catch(() => {});
    const items = await readable(db, "outbox", UNACCEPTED);
    const photos = await readable(db, "photos", "unsent = 1");
    const drafts = await readable(db, "drafts");
    await shop.books.change(async change => {
        const { tx } = change;
        await tx.runValues(
            "INSERT OR IGNORE INTO outbox (seq, id, op, state, revision, payload)",
            items.map(({ seq, id, op, payload }) => [seq, id, op, "pending", 0, payload]),
        );
        await tx.runValues(
            "INSERT OR IGNORE INTO photos (id, owner, unsent, data)",
            photos.map(({ id, owner, data }) => [id, owner, 1, data]),
        );
        await tx.runValues(
            "INSERT OR IGNORE INTO drafts",
            drafts.map(({ name, body }) => [name, body]),
        );
        await requeue(change, UNACCEPTED);
    });
    return items.length;
};
