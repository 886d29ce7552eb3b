const MAX_ROWS = 128;
const IDLE_MS = 3;

/** SQL for "is one of these", which takes the whole list as a single JSON parameter. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** SQLite compiles a statement again at every run if its limit is a bare parameter. */
export const LIMIT = "LIMIT +?";

export const list = values => JSON.stringify([...values]);

const valuesSql = (head, width, size, tail) => {
    const row = `(?${",?".repeat(width - 1)})`;
    return `${head} VALUES ${row}${`,${row}`.repeat(size - 1)} ${tail}`;
};

const statementsOn = driver => ({
    all: (sql, params) => driver.all(sql, params),
    run: (sql, params) => driver.run(sql, params),
    get: async (sql, params) => (await driver.all(sql, params))[0],

    /** Runs `head VALUES (…), (…) tail`. Sizes are powers of two, so few statements are prepared. */
    async runValues(head, rows, tail = "") {
        let [size, sql] = [MAX_ROWS, null];
        for (let start = 0; start < rows.length; start += size) {
            for (; size > rows.length - start; size /= 2) sql = null;
            sql ??= valuesSql(head, rows[0].length, size, tail);
            await driver.run(sql, [].concat(...rows.slice(start, start + size)));
        }
    },
});

/**
 * Shares one SQLite connection. Work takes turns, so that nothing reads a transaction half done.
 * `db` and a transaction's `tx` both have `all`, `get` and `run`; inside one, use only `tx`.
 */
export const connect = driver => {
    const tx = statementsOn(driver);
    let queue = Promise.resolve();
    let waiting = 0;
    const inTurn = work => {
        waiting += 1;
        const result = queue.then(() => {
            waiting -= 1;
            return work();
        });
        queue = result.catch(() => {});
        return result;
    };
    return {
        hasRollbackJournal: driver.hasRollbackJournal,

        all: (sql, params) => inTurn(() => tx.all(sql, params)),
        get: (sql, params) => inTurn(() => tx.get(sql, params)),
        run: (sql, params) => inTurn(() => tx.run(sql, params)),

        /** `committed` runs before anything else can use the connection. */
        transaction: (work, committed) =>
            inTurn(async () => {
                await tx.run("BEGIN IMMEDIATE");
                let result;
                try {
                    result = await work(tx);
                    await tx.run("COMMIT");
                } catch (error) {
                    // On a full disk SQLite has already rolled back, and refuses to do it again.
                    await tx.run("ROLLBACK").catch(() => {});
                    throw error;
                }
                committed?.();
                return result;
            }),

        /** Whether any work is waiting for its turn. */
        isWanted: () => waiting > 0,

        /** Resolves once nothing has used the connection for a moment. */
        async whenIdle() {
            for (let last = null; last !== queue;) {
                last = queue;
                await last;
                await new Promise(resolve => setTimeout(resolve, IDLE_MS));
            }
        },

        close: () => inTurn(() => driver.close()),
    };
};
