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

/** Tidies up when the server starts and every hour after. */
export const scheduleHousekeeping = app => {
    let running;
    let timer;
    const run = () =>
        (running = tidyUp(app).catch(err => app.log.error({ err }, "housekeeping failed")));

    app.addHook("onReady", async () => {
        await run();
        timer = setInterval(run, HOUR).unref();
    });
    app.addHook("preClose", async () => {
        clearInterval(timer);
        await running;
    });
};
