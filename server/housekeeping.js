import { backUpDaily } from "./backup/daily.js";
import { HOUR } from "./durations.js";
import { EXPIRING_TABLES } from "./storage/tables.js";
import { purgeDeleted } from "./team/deletion.js";

/** Purges deleted businesses and drops what has expired. Safe to run in several processes. */
export const tidyUp = async app => {
    const purged = await purgeDeleted(app);
    if (purged > 0) app.log.info({ businesses: purged }, "purged deleted businesses");
    for (const table of EXPIRING_TABLES) {
        await app.vault.db.deleteFrom(table).where("expiresAt", "<=", app.clock()).execute();
    }
};

/** When the server starts and every hour after, tidies up and sees to the day's backup. */
export const scheduleHousekeeping = (app, settings) => {
    let running = Promise.resolve();
    let timer;
    const inTurn = (work, failure) =>
        (running = running.then(work).catch(err => app.log.error({ err }, failure)));

    const backUp = async () => {
        const file = settings.backupDir && (await backUpDaily(app, settings));
        if (file) app.log.info({ file }, "wrote and checked the daily backup");
    };

    const run = async () => {
        const tidied = inTurn(() => tidyUp(app), "housekeeping failed");
        inTurn(backUp, "the daily backup failed");
        await tidied;
    };

    app.addHook("onReady", async () => {
        await run();
        timer = setInterval(run, HOUR).unref();
    });
    app.addHook("preClose", async () => {
        clearInterval(timer);
        await running;
    });
};
