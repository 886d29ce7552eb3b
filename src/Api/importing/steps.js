import { IN_LIST, list } from "../../Database/connection.js";
import { inBatches } from "../paging.js";

const BUSY_MS = 30;
const SKIMMED_AT_ONCE = 2000;
const READ_AT_ONCE = 500;

/**
 * Lets the screen draw and a sale through. Android pauses timers in the background, so this waits
 * for the database's thread instead. Under Node the database has no thread, and `setImmediate` serves.
 */
export const giveWay = async shop => {
    await shop.db.get("SELECT 1");
    if (globalThis.setImmediate) await new Promise(resolve => globalThis.setImmediate(resolve));
};

/** Runs a generator to its end, pausing often enough for the screen to stay alive. */
export const inSteps = async (shop, steps, onProgress) => {
    let since = Date.now();
    for (;;) {
        const { done, value } = steps.next();
        if (done) return value;
        if (Math.abs(Date.now() - since) < BUSY_MS) continue;
        if (value !== undefined) onProgress?.(value);
        await giveWay(shop);
        since = Date.now();
    }
};

/**
 * Most of a large shop has nothing to do with a file, so a table is skimmed first: `isWanted` gets each
 * row's id, its name and up to two more `columns`. Gives as `rows` what `read` makes of each batch of
 * wanted rows, and maps the ids of all `others` to their names.
 */
export const wantedRows = async (shop, { table, columns, isWanted, read }) => {
    const skim = `SELECT json_group_array(json_array(key, id, body ->> 'name', ${columns})) AS page,
        max(key) AS last FROM (SELECT * FROM ${table} WHERE key > ? ORDER BY key LIMIT ${SKIMMED_AT_ONCE})`;
    const keys = [];
    const others = new Map();
    for (let after = 0; after !== null;) {
        const { page, last } = await shop.db.get(skim, [after]);
        for (const [key, id, name, first, second] of JSON.parse(page)) {
            if (isWanted(id, name, first, second)) keys.push(key);
            else others.set(id, name);
        }
        after = last;
        await giveWay(shop);
    }
    const rows = await inBatches(keys, READ_AT_ONCE, async batch => {
        await giveWay(shop);
        const sql = `SELECT * FROM ${table} WHERE key ${IN_LIST} ORDER BY key`;
        return read(await shop.db.all(sql, [list(batch)]));
    });
    return { rows, others };
};
