import { LRUCache } from "lru-cache";
import { businessTime } from "./businessTime.js";
import { createMasterKey, findMasterKey, newMasterKey, requireMasterKey } from "./masterKey.js";
import { migrate } from "./migrate.js";
import { postgresBackend } from "./postgres.js";
import { createKeys, deriveKey, fingerprintOf } from "./sealing.js";
import { openSealingThread } from "./sealingThread.js";
import { sharedCommits } from "./sharedCommits.js";
import { sqliteBackend } from "./sqlite.js";

export const backendOf = settings =>
    settings.databaseUrl ? postgresBackend(settings) : sqliteBackend(settings);

const obtainMasterKey = async (settings, backend) => {
    if (settings.inMemory && !settings.masterKey) return newMasterKey();
    if (await backend.holdsData()) return requireMasterKey(settings);
    return findMasterKey(settings) ?? createMasterKey(settings);
};

const snapshotOn = (db, work) =>
    db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only").execute(work);

/**
 * Opens PostgreSQL at `databaseUrl`, or else SQLite in `dataDir` or `inMemory`.
 * SQLite has one connection: inside a transaction, query through `trx` and never through `db`.
 */
export const openVault = async settings => {
    const backend = backendOf(settings);
    const { dialect } = backend;
    const masterKey = await obtainMasterKey(settings, backend);
    const businessKeys = new LRUCache({
        max: 10_000,
        memoMethod: businessId => createKeys(masterKey, `business ${businessId}`),
    });
    const keysFor = async businessId => businessKeys.memo(businessId);

    const { db, aside } = backend.open(masterKey);
    try {
        await migrate(db, { dialect, fingerprint: fingerprintOf(masterKey), keysFor });
    } catch (error) {
        await db.destroy();
        throw error;
    }

    const transaction = work => db.transaction().execute(work);
    const sealingThread = openSealingThread();

    return {
        db,
        dialect,
        accountKeys: createKeys(masterKey, "accounts"),
        tokenSecret: deriveKey(masterKey, "tokens"),
        keysFor,
        sealingThread,
        timeOf: businessTime(settings.clock),
        transaction,
        /** For the writes that come in crowds. PostgreSQL shares its flushes by itself. */
        busyTransaction: dialect === "sqlite" ? sharedCommits(db) : transaction,
        /** Reads that all see the same moment. */
        snapshot: work => snapshotOn(db, work),
        /** The same on a connection of its own, which holds up no request and leaves the cache alone. */
        longSnapshot: work => aside(reader => snapshotOn(reader, work)),
        close: () => db.destroy().finally(sealingThread.close),
    };
};
