import { wrap } from "comlink";
import { dropSpareWorker, folderOf, takeWorker } from "./browser/workers";
import { DeviceError } from "./DeviceError";
import { requireKey } from "./sqlitePragmas";

// After a reload, the previous page takes a moment to let go of its lock.
const LOCK_WAIT_MS = 2000;

const MANY_VALUES = 2000;

/** Resolves to a function that releases the lock. */
const holdLock = name =>
    new Promise((resolve, reject) => {
        const signal = AbortSignal.timeout(LOCK_WAIT_MS);
        navigator.locks
            .request(name, { signal }, () => new Promise(release => resolve(release)))
            .catch(error => {
                dropSpareWorker();
                reject(
                    signal.aborted
                        ? new DeviceError("otherTab", "The shop is open in another tab.")
                        : error,
                );
            });
    });

/** Needs no key, so a damaged file can be deleted too. */
export const deleteSqlite = async name => {
    const releaseLock = await holdLock(folderOf(name));
    const root = await navigator.storage.getDirectory();
    await root.getDirectoryHandle(folderOf(name), { create: true });
    await root.removeEntry(folderOf(name), { recursive: true }).finally(releaseLock);
};

export const openSqlite = async ({ name, key }) => {
    requireKey(key);
    const folder = folderOf(name);
    const releaseLock = await holdLock(folder);
    // Not awaited: Firefox asks the user, and the shop opens whatever the answer.
    navigator.storage.persist();

    const { worker, failure, stop: stopWorker } = takeWorker(name);
    const remote = wrap(worker);
    const stop = () => {
        stopWorker();
        releaseLock();
    };

    try {
        await new Promise((resolve, reject) => {
            failure.then(reject);
            remote
                .open({ folder, key })
                .then(resolve, error => remote.close().finally(() => reject(error)));
        });
    } catch (error) {
        stop();
        throw error;
    }

    // Each message has a cost of its own, so writes go together: with the next call, or once they are many.
    const held = { writes: [], values: 0 };
    const handOver = () => {
        if (held.writes.length > 0) worker.postMessage({ writes: held.writes.splice(0) });
        held.values = 0;
    };

    let closing = null;
    const close = () => (closing ??= remote.close().finally(stop));
    const whileOpen = method => async (sql, params) => {
        if (closing) throw new Error("The database is closed.");
        handOver();
        return remote[method](sql, params);
    };

    const [all, runNow] = [whileOpen("all"), whileOpen("run")];

    // Inside a transaction nothing waits for a write. If one fails, the worker refuses all that
    // follows with the same error, the commit too, until the transaction has been rolled back.
    let inTransaction = false;
    const run = async (sql, params = []) => {
        if (sql.startsWith("BEGIN")) inTransaction = true;
        if (sql === "COMMIT" || sql === "ROLLBACK") inTransaction = false;
        if (!inTransaction || closing) return runNow(sql, params);
        held.writes.push([sql, params]);
        if ((held.values += params.length) >= MANY_VALUES) handOver();
    };

    return { all, run, close };
};
