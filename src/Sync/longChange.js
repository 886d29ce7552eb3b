const LONGEST_MS = 6000;

/** How many records or accounts one step takes. The till waits for no more than one step and a commit. */
export const STEP = 256;

/**
 * Runs `step(change)` in one transaction until it returns false, a screen wants the database, or
 * time is up. Each commit rewrites index pages all over the file, so few commits are much quicker.
 */
export const longChange = async ({ books, unlessWrite }, step) => {
    await unlessWrite(books.db.whenIdle());
    const until = Date.now() + LONGEST_MS;
    await books.change(async change => {
        let goesOn = true;
        while (goesOn) goesOn = (await step(change)) && !books.db.isWanted() && Date.now() < until;
    });
};
