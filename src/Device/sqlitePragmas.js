/** Run once the key is set. The first one reads the file, so a wrong key fails on opening. */
export const SQLITE_PRAGMAS = [
    "PRAGMA journal_mode = WAL",
    "PRAGMA synchronous = FULL",
    "PRAGMA wal_autocheckpoint = 4000",
    "PRAGMA cache_size = -32000",
    "PRAGMA temp_store = MEMORY",
];

/** SQLite takes an empty key to mean "do not encrypt". */
export const requireKey = key => {
    if (!key) throw new Error("The database needs an encryption key.");
};
