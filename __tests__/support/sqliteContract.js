/** What src/Database relies on, whichever driver `openSqlite({ name, key })` gives. */
export const sqliteContract = (openSqlite, deleteSqlite) => {
    const key = "it's a key";
    let count = 0;
    let name;
    let db;
    const ids = async () => (await db.all("SELECT id FROM t ORDER BY id")).map(row => row.id);
    const reopen = async () => {
        await db.close();
        db = await openSqlite({ name, key });
    };

    beforeEach(async () => {
        name = `contract-${++count}`;
        db = await openSqlite({ name, key });
        await db.run("CREATE TABLE t (id TEXT PRIMARY KEY, n INTEGER, s TEXT) WITHOUT ROWID");
    });
    afterEach(() => db.close());

    test("gives back the integers, text and nulls it was given", async () => {
        const numbers = [0, -1, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1 - 2 ** 53];
        const texts = ["", "007", "'); DROP TABLE t; --", "₦ தமிழ் 🍞", null, "x".repeat(2e6), "\n"];
        const rows = numbers.map((n, i) => ({ id: `r${i}`, n, s: texts[i] }));
        for (const row of rows) await db.run("INSERT INTO t VALUES (?, ?, ?)", Object.values(row));

        expect(await db.all("SELECT * FROM t ORDER BY id")).toEqual(rows);
        expect(await db.all("SELECT DISTINCT typeof(n) AS type FROM t")).toEqual([
            { type: "integer" },
        ]);
        expect(await db.all("SELECT id FROM t WHERE n = ?", [2 ** 53 - 1])).toEqual([{ id: "r5" }]);
    });

    test("answers WITH, RETURNING and a query that finds nothing", async () => {
        const upsert = `INSERT INTO t (id, n) VALUES ('a', ?)
            ON CONFLICT DO UPDATE SET n = n + excluded.n RETURNING n`;
        await db.all(upsert, [2]);
        expect(await db.all(upsert, [3])).toEqual([{ n: 5 }]);
        expect(await db.all("WITH x AS (SELECT n FROM t) SELECT n FROM x")).toEqual([{ n: 5 }]);
        expect(await db.all("SELECT * FROM t WHERE id = ? LIMIT ?", ["none", 5])).toEqual([]);
    });

    test("commits durably through a write-ahead log", async () => {
        expect(await db.all("PRAGMA journal_mode")).toEqual([{ journal_mode: "wal" }]);
        expect(await db.all("PRAGMA synchronous")).toEqual([{ synchronous: 2 }]);
        expect(await db.all("PRAGMA temp_store")).toEqual([{ temp_store: 2 }]);
    });

    test("keeps what was committed and nothing else", async () => {
        for (const end of ["COMMIT", "ROLLBACK", "SELECT 'left open'"]) {
            await db.run("BEGIN IMMEDIATE");
            await db.run("INSERT INTO t (id) VALUES (?)", [end]);
            await db.run(end);
        }
        await reopen();
        expect(await ids()).toEqual(["COMMIT"]);
    });

    test("rejects a failed statement, and can run it again", async () => {
        const insert = id => db.run("INSERT INTO t (id) VALUES (?)", [id]);
        await insert("a");
        await expect(insert("a")).rejects.toMatchObject({
            message: expect.stringMatching(/UNIQUE/),
        });
        await expect(db.all("SELEKT")).rejects.toMatchObject({
            message: expect.stringMatching(/syntax/),
        });
        await insert("b");
        expect(await ids()).toEqual(["a", "b"]);
    });

    test("searches by trigram in an index that triggers keep", async () => {
        await db.run(`CREATE VIRTUAL TABLE words USING fts5(
            s, tokenize=trigram, detail=none, content='', contentless_delete=1)`);
        await db.run(`CREATE TRIGGER added AFTER INSERT ON t
            BEGIN INSERT INTO words (rowid, s) VALUES (new.n, new.s); END`);
        await db.run("INSERT INTO t SELECT value, key, value FROM json_each(?)", [
            JSON.stringify(["amina", "carmina", "joseph"]),
        ]);
        await db.run("DELETE FROM words WHERE rowid = ?", [0]);
        const found = await db.all("SELECT rowid AS n FROM words WHERE words MATCH ?", ["min ina"]);
        expect(found).toEqual([{ n: 1 }]);
    });

    test("binds 30,000 values in one statement", async () => {
        const rows = Array.from({ length: 10_000 }, (_, n) => [`r${n}`, n, null]);
        await db.run(`INSERT INTO t VALUES ${rows.map(() => "(?, ?, ?)")}`, rows.flat());
        expect(await db.all("SELECT sum(n) AS total FROM t")).toEqual([{ total: 49_995_000 }]);
    });

    test("keeps overlapping calls apart, with more statements than any cache holds", async () => {
        const numbers = Array.from({ length: 600 }, (_, n) => n);
        const ask = n => db.all(`SELECT ? + ${n % 2 ? n : 0} AS n`, [n % 2 ? 0 : n]);
        expect(await Promise.all(numbers.map(ask))).toEqual(numbers.map(n => [{ n }]));
    });

    test("refuses a wrong key and harms nothing", async () => {
        await db.run("INSERT INTO t (id) VALUES ('a')");
        await db.close();
        await expect(openSqlite({ name, key: "wrong" })).rejects.toMatchObject({
            message: expect.stringMatching(/not a database/),
        });
        db = await openSqlite({ name, key });
        expect(await ids()).toEqual(["a"]);
    });

    test("rejects calls once closed", async () => {
        await db.close();
        await expect(ids()).rejects.toBeDefined();
    });

    test("one file is deleted, and no other", async () => {
        const other = await openSqlite({ name: `${name}-other`, key });
        await other.run("CREATE TABLE kept (n)");
        await db.close();
        await deleteSqlite(name);
        db = await openSqlite({ name, key: "another key" });
        expect(await db.all("SELECT name FROM sqlite_master")).toEqual([]);
        expect(await other.all("SELECT name FROM sqlite_master")).toEqual([{ name: "kept" }]);
        await other.close();
    });
};
