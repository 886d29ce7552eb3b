/** The file's own facts: its device prefix, number counters, and where it stands with the server. */
export const readMeta = async db =>
    Object.fromEntries(
        (await db.all("SELECT name, value FROM meta")).map(row => [
            row.name,
            JSON.parse(row.value),
        ]),
    );

export const writeMeta = (tx, values) =>
    tx.runValues(
        "INSERT OR REPLACE INTO meta",
        Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]),
    );
