import Database from "better-sqlite3-multiple-ciphers";
import { SQLITE_PRAGMAS } from "../src/Device/sqlitePragmas.js";

export const openEncrypted = (path, key) => {
    const db = new Database(path);
    if (path !== ":memory:") db.pragma(`key = '${key.replaceAll("'", "''")}'`);
    return db;
};

/** The device's SQLite driver for Node: encrypted and durable, like the phone's and the browser's. */
export const openNodeSqlite = async ({ path, key }) => {
    const db = openEncrypted(path, key);
    for (const pragma of SQLITE_PRAGMAS) db.exec(pragma);
    const statements = new Map();
    const prepared = sql => statements.get(sql) ?? statements.set(sql, db.prepare(sql)).get(sql);
    return {
        // It binds arguments twice as quickly as the items of a list.
        all: async (sql, params = []) => prepared(sql).all(...params),
        run: async (sql, params = []) => void prepared(sql).run(...params),
        close: async () => void db.close(),
    };
};
