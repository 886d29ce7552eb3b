import { cpSync, rmSync } from "node:fs";
import { globalAgent } from "node:http";
import path from "node:path";
import { backUp } from "../../server/backup/backup.js";
import { restore } from "../../server/backup/restore.js";
import { startServer } from "../../server/start.js";

// Standard output is for results, so the invites go nowhere.
const mailer = { send: async () => {} };

/** The runner's own server, which follows the story's clock. */
export const startHost = async (folder, clock) => {
    const [dataDir, copy, backup] = ["server", "copy", "backup"].map(name =>
        path.join(folder, name),
    );
    const start = port =>
        startServer({ dataDir, port, clock, mailer, logger: false, limits: false });
    let server = await start(0);

    const whileStopped = async work => {
        await server.close();
        // The devices share this process, and would next use a connection that has just been closed.
        globalAgent.destroy();
        await work();
        server = await start(Number(new URL(server.url).port));
    };
    const replace = (to, from) => {
        rmSync(to, { recursive: true, force: true });
        cpSync(from, to, { recursive: true });
    };

    return {
        url: server.url,
        close: () => server.close(),
        backUp: () =>
            whileStopped(async () => {
                rmSync(backup, { force: true });
                await backUp({ dataDir }, backup);
                replace(copy, dataDir);
            }),
        restore: ({ byHand }) =>
            whileStopped(() => (byHand ? replace(dataDir, copy) : restore({ dataDir }, backup))),
    };
};

/** Someone else's server, which the runner cannot stop. */
export const hostAt = url => {
    const refuse = () => {
        throw new Error("This step needs the runner's own server.");
    };
    return { url, hasOwnClock: true, close() {}, backUp: refuse, restore: refuse };
};
