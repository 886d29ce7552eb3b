import { randomBytes, randomUUID } from "node:crypto";
import { closeSync, openSync, readSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Database from "better-sqlite3-multiple-ciphers";
import { createKeys } from "../storage/sealing.js";
import { encrypt } from "../storage/sqlite.js";

// Scratch files hold what would otherwise pile up in memory. Each is encrypted under a key that is
// never stored, and goes when it is closed or the process dies.

const openTemporary = open => {
    const file = path.join(tmpdir(), `shop-pos-export-${randomUUID()}`);
    const opened = open(file);
    const remove = () => rmSync(file, { force: true });
    // Windows alone cannot remove a file that is open.
    if (process.platform !== "win32") remove();
    return [opened, remove];
};

/** A database that holds `cacheKb` in memory and no more. */
export const openScratchDatabase = cacheKb => {
    const [db, remove] = openTemporary(file => new Database(file));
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

/** Long texts, one after another. `append` gives the place from which `read` takes one back, as bytes. */
export const openScratchTexts = () => {
    const [descriptor, remove] = openTemporary(file => openSync(file, "ax+", 0o600));
    const { seal, unsealBytes } = createKeys(randomBytes(32), "export");
    let size = 0;
    let isOpen = true;
    // The number of a closed descriptor may by now be another file's.
    const opened = () => {
        if (!isOpen) throw new Error("The export's scratch file is closed.");
        return descriptor;
    };
    return {
        append(text) {
            const sealed = seal(text);
            writeFileSync(opened(), sealed);
            size += sealed.length;
            return { start: size - sealed.length, length: sealed.length };
        },
        read({ start, length }) {
            const sealed = Buffer.allocUnsafe(length);
            return unsealBytes(sealed.subarray(0, readSync(opened(), sealed, 0, length, start)));
        },
        close() {
            closeSync(opened());
            isOpen = false;
            remove();
        },
    };
};

/** Closes a scratch file once `work` has ended. */
export const using = (scratch, work) => work(scratch).finally(scratch.close);
