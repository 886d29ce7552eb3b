// The native half of op-sqlite (cpp/OPDatabase.cpp, cpp/OPBridge.cpp), on real SQLite with
// SQLCipher's file format.
import Database from "better-sqlite3-multiple-ciphers";

// Only 32-bit whole numbers are bound as integers; better-sqlite3 binds a BigInt as one.
const bound = value => (value === (value | 0) ? BigInt(value) : value);

const open = ({ name, location, encryptionKey }) => {
    const path = `${location}/${name}`;
    const db = new Database(path);
    if (encryptionKey) {
        db.pragma("cipher = 'sqlcipher'");
        db.pragma(`key = '${encryptionKey.replaceAll("'", "''")}'`);
    }
    return {
        // Runs on another thread, so a close that does not wait cuts it off.
        execute: async (sql, params = []) => {
            await new Promise(setImmediate);
            const statement = db.prepare(sql);
            if (statement.reader) return { rows: statement.all(params.map(bound)) };
            return { rows: [], rowsAffected: statement.run(params.map(bound)).changes };
        },
        close: () => void db.close(),
    };
};

export const installOpSqlite = () => {
    globalThis.__OPSQLiteProxy = { open, isSQLCipher: jest.fn(() => true) };
};
