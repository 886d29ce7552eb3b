const MAX_ROWS = 128;
const IDLE_MS = 3;

/** SQL for "is one of these", which takes the whole list as a single JSON parameter. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** SQLite compiles a statement again at every run if its limit is a bare parameter. */
export const LIMIT = "LIMIT +?";

export const list = values => JSON.stringify([...values]);

const statementsOn = driver => ({
    all: (sql, params) => driver.all(sql, params),
    run: (sql, params) => driver.run(sql, params),
    get: async (sql, params) => (await driver.all(sql, params))[0],

    /** Runs `head VALUES (…), (…) tail`. Sizes are powers of two, so few statements are prepared. */
    async runValues(head, rows, tail = "") {
        if (rows.length === 0) return;
        const tuple = `(${rows[0].map(() => "?")})`;
        for (let start = 0, size = MAX_ROWS; start < rows.length; start += size) {
            while (size > rows.length - start) size /= 2;
            const params = [];
            for (let n = start; n < start + size; n++) params.push(...rows[n]);
            await driver.run(`${head} VALUES ${Array(size).fill(tuple)} ${tail}`, params);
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
    const inTurn = work => {
        const result = queue.then(work);
        queue = result.catch(() => {});
        return result;
    };
    return {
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
