import { setImmediate as nextTurn } from "node:timers/promises";
import { CompiledQuery } from "kysely";

/** A transaction takes no more work after this long, so that the first in it waits little. */
const GATHER_MS = 20;

/**
 * Like a transaction for each `work(trx)`, but those that arrive together share one flush to disk.
 * Each is undone alone if it fails, and none resolves before the commit.
 */
export const sharedCommits = db => {
    const waiting = [];

    const attempt = async (trx, { work, resolve, reject }) => {
        const run = text => trx.executeQuery(CompiledQuery.raw(text));
        await run("savepoint work");
        const settle = await work(trx).then(
            result => () => resolve(result),
            async error => {
                // After a full disk, say, SQLite has undone the whole transaction, so all must fail.
                await run("rollback to work").catch(() => Promise.reject(error));
                return () => reject(error);
            },
        );
        await run("release work");
        return settle;
    };

    const commitSome = async () => {
        const taken = [waiting.shift()];
        const settlers = [];
        try {
            await db.transaction().execute(async trx => {
                const until = performance.now() + GATHER_MS;
                for (const job of taken) {
                    settlers.push(await attempt(trx, job));
                    if (waiting.length > 0 && performance.now() < until)
                        taken.push(waiting.shift());
                }
            });
            for (const settle of settlers) settle();
        } catch (error) {
            for (const { reject } of taken) reject(error);
        }
    };

    let draining = false;
    const drain = async () => {
        draining = true;
        while (waiting.length > 0) {
            await nextTurn();
            await commitSome();
        }
        draining = false;
    };

    return work =>
        new Promise((resolve, reject) => {
            waiting.push({ work, resolve, reject });
            if (!draining) drain();
        });
};
