const SHORTEST_MS = 1000;
const LONGEST_MS = 16_000;

/** The time that each database's next transaction may take. */
const allowedMs = new WeakMap();

/** How many records or accounts a small step takes. The till waits for no more than one step and a commit. */
export const STEP = 256;

/**
 * Runs `step(change, size)` in one transaction until it returns false, a screen wants the database, or
 * time is up. Each commit rewrites index pages all over the file, so few commits are much quicker.
 * But the till waits for the commit, so the time and the steps grow only while nobody uses the app.
 */
export const longChange = async ({ books, unlessWrite }, step) => {
    await unlessWrite(books.db.whenIdle());
    const ms = books.meta.rowsReady ? (allowedMs.get(books.db) ?? SHORTEST_MS) : LONGEST_MS;
    const size = ms > SHORTEST_MS ? 4 * STEP : STEP;
    const until = Date.now() + ms;
    const work = async change => {
        let goesOn = true;
        while (goesOn)
            goesOn = (await step(change, size)) && !books.db.isWanted() && Date.now() < until;
        allowedMs.set(books.db, Date.now() < until ? SHORTEST_MS : Math.min(4 * ms, LONGEST_MS));
    };
    await books.change(work, { isOfSeries: true });
};
