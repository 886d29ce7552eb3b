export const searchIndex = name =>
    `CREATE VIRTUAL TABLE ${name}Search USING fts5(text, content='', contentless_delete=1,
        detail=none, tokenize='trigram case_sensitive 1')`;

// An editable row keeps what is shown in `body`. While edits wait, `base` keeps the server's copy.
export const editable = (table, columns = "") =>
    `CREATE TABLE ${table} (key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
        archived INTEGER NOT NULL, ${columns} body TEXT NOT NULL, base TEXT)`;

/** Has the caches rebuilt as the file opens. A new file has no `meta` yet, and nothing to rebuild. */
export const OUTDATE_CACHES =
    "INSERT OR REPLACE INTO meta SELECT 'cachesStale', 'true' FROM meta LIMIT 1";
