import { randomBytes, randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Database from "better-sqlite3-multiple-ciphers";
import { encrypt } from "../storage/sqlite.js";

/**
 * A database for what would otherwise pile up in memory: it holds `cacheKb` and no more. Its file is
 * encrypted under a key that is never stored, and goes when it is closed or the process dies.
 */
export const openScratch = cacheKb => {
    const file = path.join(tmpdir(), `shop-pos-export-${randomUUID()}`);
    const db = new Database(file);
    const remove = () => rmSync(file, { force: true });
    // Windows alone cannot remove a file that is open.
    if (process.platform !== "win32") remove();
    encrypt(db, randomBytes(32));
    // Nothing is ever rolled back or committed, so pages are written only when the cache is full.
    db.unsafeMode().exec(`
        pragma cache_size = -${cacheKb};
        pragma journal_mode = off;
        pragma temp_store = memory;
        begin`);
    return {
        db,
        close() {
            db.close();
            remove();
        },
    };
};

export const withScratch = async (cacheKb, work) => {
    const { db, close } = openScratch(cacheKb);
    try {
        return await work(db);
    } finally {
        close();
    }
};
