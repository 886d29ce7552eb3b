import { bodyOf } from "../../Database/rows.js";

const BUSY_MS = 30;
const PAGE = 500;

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

/** Every row of a table, read a page at a time. `more(page)` may add to each page's rows. */
export const everyRow = async (shop, table, more) => {
    const sql = `SELECT * FROM ${table} WHERE key > ? ORDER BY key LIMIT ${PAGE}`;
    const rows = [];
    for (let after = 0; ;) {
        const page = await shop.db.all(sql, [after]);
        if (page.length === 0) return rows;
        rows.push(...(await more(page.map(stored => ({ stored, row: bodyOf(stored) })))));
        after = page.at(-1).key;
        await giveWay(shop);
    }
};
