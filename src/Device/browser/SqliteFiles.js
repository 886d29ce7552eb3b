import {
    SQLITE_FULL,
    SQLITE_IOCAP_POWERSAFE_OVERWRITE,
    SQLITE_IOERR,
    SQLITE_OK,
} from "@journeyapps/wa-sqlite";
import { AccessHandlePoolVFS } from "@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js";

const GATHERED_BYTES = 256 * 1024;
const RETRY_MS = 100;
const MOST_TRIES = 50;

// An exception that passed through the wasm would leave SQLite in the middle of its work for good.
const asResultCode = work => {
    try {
        return work();
    } catch (error) {
        return error.name === "QuotaExceededError" ? SQLITE_FULL : SQLITE_IOERR;
    }
};

/**
 * SQLite's files in the browser's private file system. Each write to that costs far more than its
 * bytes do, so writes that follow on from each other are gathered, and made at the latest by a flush.
 */
class SqliteFiles extends AccessHandlePoolVFS {
    /** For each open file, the `length` gathered `bytes` that belong at `offset`. */
    #gathered = new Map();

    #writeOut(fileId) {
        const run = this.#gathered.get(fileId);
        if (!run?.length) return SQLITE_OK;
        const bytes = run.bytes.subarray(0, run.length);
        run.length = 0;
        // A write that falls short has run out of room too.
        return asResultCode(() => super.jWrite(fileId, bytes, run.offset) && SQLITE_FULL);
    }

    // Earlier statements' pages may be lost, and only this code has SQLite undo the whole transaction.
    #afterWriting(fileId, work) {
        return this.#writeOut(fileId) ? SQLITE_IOERR : asResultCode(work);
    }

    jWrite(fileId, data, offset) {
        if (!this.#gathered.has(fileId)) {
            this.#gathered.set(fileId, { bytes: new Uint8Array(GATHERED_BYTES), length: 0 });
        }
        const run = this.#gathered.get(fileId);
        const length = run.length + data.byteLength;
        if (offset !== run.offset + run.length || length > GATHERED_BYTES) {
            const failure = this.#writeOut(fileId);
            if (failure) return failure;
            run.offset = offset;
        }
        run.bytes.set(data.subarray(), run.length);
        run.length += data.byteLength;
        return SQLITE_OK;
    }

    jSync(fileId, flags) {
        return this.#writeOut(fileId) || asResultCode(() => super.jSync(fileId, flags));
    }

    jRead(fileId, ...rest) {
        return this.#afterWriting(fileId, () => super.jRead(fileId, ...rest));
    }

    jFileSize(fileId, size) {
        return this.#afterWriting(fileId, () => super.jFileSize(fileId, size));
    }

    jTruncate(fileId, size) {
        return this.#afterWriting(fileId, () => super.jTruncate(fileId, size));
    }

    jClose(fileId) {
        const failure = this.#writeOut(fileId);
        this.#gathered.delete(fileId);
        return asResultCode(() => super.jClose(fileId)) || failure;
    }

    /**
     * SQLite assumes this of any ordinary file. Without it a rollback journal's header is as large as a
     * page, and the cipher takes it for one, so that the journal cannot be played back.
     */
    jDeviceCharacteristics(fileId) {
        return super.jDeviceCharacteristics(fileId) | SQLITE_IOCAP_POWERSAFE_OVERWRITE;
    }
}

/** The browser can let go of an ended worker's lock before it has closed that worker's files. */
export const openSqliteFiles = async (folder, wasm) => {
    const failed = [];
    for (;;) {
        const files = new SqliteFiles(folder, wasm);
        try {
            await files.isReady();
            return files;
        } catch (error) {
            const isHeld = error.name === "NoModificationAllowedError";
            if (!isHeld || failed.push(files) === MOST_TRIES) throw error;
        }
        await new Promise(resolve => setTimeout(resolve, RETRY_MS));
        // The files are opened side by side, so a try that has failed may still come to hold some.
        for (const earlier of failed) await earlier.close();
    }
};
