import { rmSync } from "node:fs";
import Database from "better-sqlite3-multiple-ciphers";

/** The device's SQLite driver for Node: encrypted and durable, like the phone's and the browser's. */
export const openNodeSqlite = async ({ path, key }) => {
    const db = new Database(path);
    if (path !== ":memory:") db.pragma(`key = '${key.replaceAll("'", "''")}'`);
    db.pragma("journal_mode = WAL");
    db.pragma("synchronous = FULL");
    db.pragma("cache_size = -32000");
    db.pragma("temp_store = MEMORY");
    const statements = new Map();
    const prepared = sql => statements.get(sql) ?? statements.set(sql, db.prepare(sql)).get(sql);
    return {
        all: async (sql, params = []) => prepared(sql).all(params),
        run: async (sql, params = []) => void prepared(sql).run(params),
        close: async () => void db.close(),
        async destroy() {
            db.close();
            for (const suffix of ["", "-wal", "-shm"]) rmSync(path + suffix, { force: true });
        },
    };
};
