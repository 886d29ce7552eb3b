import { flatMapped } from "../Rules/lists.js";

const MAX_ROWS = 256;
const MANY_ROWS = 64;
const FEW_ROWS = 12;
const IDLE_MS = 3;

/** SQL for "is one of these", which takes the whole list as a single JSON parameter. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** SQLite compiles a statement again at every run if its limit is a bare parameter. */
export const LIMIT = "LIMIT +?";

export const list = values => JSON.stringify([...values]);

const valuesSql = (width, size) => {
    const row = `(?${",?".repeat(width - 1)})`;
    return `VALUES ${row}${`,${row}`.repeat(size - 1)}`;
};

/** Many rows as `[sql, params]`. A driver pays for each value, so one that they all share is bound once. */
const manyValues = rows => {
    const [first] = rows;
    const isShared = first.map((value, n) => n > 0 && rows.every(row => row[n] === value));
    const own = [...first.keys()].filter(n => !isShared[n]);
    const params = first.filter((_, n) => isShared[n]);
    for (const row of rows) for (let n = 0; n < own.length; n++) params.push(row[own[n]]);
    const columns = first.map(
        (_, n) => `${isShared[n] ? "?" : `column${own.indexOf(n) + 1}`} AS column${n + 1}`,
    );
    return [`SELECT ${columns} FROM (${valuesSql(own.length, rows.length)}) WHERE true`, params];
};

const values = rows =>
    rows.length < MANY_ROWS
        ? [valuesSql(rows[0].length, rows.length), flatMapped(rows, row => row)]
        : manyValues(rows);

/** A few rows go in one statement. More go in powers of two, so that few statements are prepared. */
const sizeFor = count =>
    count <= FEW_ROWS ? count : Math.min(MAX_ROWS, 2 ** Math.floor(Math.log2(count)));

const statementsOn = driver => ({
    all: (sql, params) => driver.all(sql, params),
    run: (sql, params) => driver.run(sql, params),
    get: async (sql, params) => (await driver.all(sql, params))[0],

    /** Runs `head VALUES (…), (…) tail`. */
    async runValues(head, rows, tail = "") {
        for (let start = 0, size; start < rows.length; start += size) {
            size = sizeFor(rows.length - start);
            const [sql, params] = values(rows.slice(start, start + size));
            await driver.run(`${head} ${sql} ${tail}`, params);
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
    let lastWrite = queue;
    let waiting = 0;
    const after = (turn, work) => {
        waiting += 1;
        const result = turn.then(() => {
            waiting -= 1;
            return work();
        });
        queue = Promise.allSettled([queue, result]).then(() => {});
        return result;
    };
    const inTurn = work => {
        const result = after(queue, work);
        lastWrite = queue;
        return result;
    };
    return {
        // Reads do not wait for each other's answers, so SQLite works on while a screen is drawn.
        all: (sql, params) => after(lastWrite, () => tx.all(sql, params)),
        get: (sql, params) => after(lastWrite, () => tx.get(sql, params)),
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
