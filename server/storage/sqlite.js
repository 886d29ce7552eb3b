import { existsSync, mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3-multiple-ciphers";
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";
import { wrongKeyError } from "./masterKey.js";
import { deriveKey } from "./sealing.js";

const PAGE_CACHE_KB = 64 * 1024;
const READER_CACHE_KB = 1024;
const LONGEST_LOG_PAGES = 4000;
const LULL_MS = 1000;

// A writer takes its lock at the start. Upgrading a read lock later would fail at once whenever
// another process, such as the restore command, has written in between.
class LockingDriver extends SqliteDriver {
    constructor(config) {
        super(config);
        this.onCommit = config.onCommit;
    }

    async beginTransaction(connection, { accessMode }) {
        const begin = accessMode === "read only" ? "begin" : "begin immediate";
        await connection.executeQuery(CompiledQuery.raw(begin));
    }

    async commitTransaction(connection) {
        this.onCommit();
        await super.commitTransaction(connection);
    }
}

class LockingDialect extends SqliteDialect {
    constructor(config) {
        super(config);
        this.createDriver = () => new LockingDriver(config);
    }
}

/** Moves the log into the file when the server falls quiet, so that a commit seldom has to. */
const tendLog = connection => {
    connection.pragma(`wal_autocheckpoint = ${LONGEST_LOG_PAGES}`);
    const move = () => {
        try {
            if (!connection.inTransaction) connection.pragma("wal_checkpoint(PASSIVE)");
        } catch {
            // On a full disk, say, the log keeps its pages, and the next commit reports the fault.
        }
    };
    return setTimeout(move, LULL_MS).unref();
};

const withStatementCache = (connection, onClose) => {
    const statements = new LRUCache({
        maxSize: 1_000_000,
        sizeCalculation: (_statement, text) => text.length,
        memoMethod: text => connection.prepare(text),
    });
    return {
        prepare: text => statements.memo(text),
        close() {
            onClose();
            connection.close();
        },
        get inTransaction() {
            return connection.inTransaction;
        },
    };
};

export const encrypt = (connection, key) => {
    connection.pragma("cipher = 'chacha20'");
    connection.pragma(`key = 'raw:${key.toString("hex")}'`);
};

const openFile = (file, masterKey) => {
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    const connection = new Database(file);
    try {
        encrypt(connection, deriveKey(masterKey, "sqlite"));
        connection.pragma("journal_mode = WAL");
        return connection;
    } catch (error) {
        connection.close();
        throw error.code === "SQLITE_NOTADB" ? wrongKeyError(file) : error;
    }
};

const kyselyOn = (connection, cacheKb) => {
    connection.pragma("synchronous = FULL");
    connection.pragma(`cache_size = -${cacheKb}`);
    connection.pragma("temp_store = MEMORY");
    connection.pragma("secure_delete = ON");
    const lull = tendLog(connection);
    const database = withStatementCache(connection, () => clearTimeout(lull));
    const onCommit = () => lull.refresh();
    return new Kysely({ dialect: new LockingDialect({ database, onCommit }) });
};

export const sqliteBackend = ({ dataDir, inMemory }) => {
    const file = inMemory ? null : path.join(dataDir, "shop-pos.db");
    return {
        dialect: "sqlite",
        holdsData: async () => !inMemory && existsSync(file),
        open(masterKey) {
            const connection = inMemory ? new Database(":memory:") : openFile(file, masterKey);
            const db = kyselyOn(connection, PAGE_CACHE_KB);
            // A database in memory takes no second connection, so it is copied between transactions.
            const connectAgain = () =>
                inMemory
                    ? db.connection().execute(async () => new Database(connection.serialize()))
                    : openFile(file, masterKey);
            const aside = async work => {
                const reader = kyselyOn(await connectAgain(), READER_CACHE_KB);
                return work(reader).finally(() => reader.destroy());
            };
            return { db, aside };
        },
    };
};
