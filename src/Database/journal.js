/**
 * Runs `work` with a rollback journal in place of the write-ahead log. Commits are as durable, and each
 * new page is written once instead of twice, which suits filling a file.
 */
export const whileFilling = async (db, work) => {
    await db.all("PRAGMA journal_mode = TRUNCATE");
    try {
        return await work();
    } finally {
        await db.all("PRAGMA journal_mode = WAL");
    }
};

/** Moves the log into the file now, so that neither a sale's commit nor the next opening has to. */
export const emptyLog = db => db.all("PRAGMA wal_checkpoint(TRUNCATE)");
