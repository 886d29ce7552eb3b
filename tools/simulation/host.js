import path from "node:path";
import { sql } from "kysely";
import { backUp } from "../../server/backup/backup.js";
import { restore } from "../../server/backup/restore.js";
import { startServer } from "../../server/start.js";

/** The real server, on a network and a disk that fail when told to. */
export const startHost = async (folder, chance) => {
    const settings = { dataDir: path.join(folder, "server") };
    const backups = [];
    let clockAhead = 0;

    const prepare = app => {
        const cut = request => {
            if (!host.flaky || !chance.oneIn(8)) return false;
            request.socket.destroy();
            return true;
        };
        app.addHook("onRequest", async (request, reply) => {
            if (cut(request)) reply.hijack();
        });
        // By now the work is committed, and only the reply is lost.
        app.addHook("onSend", async (request, reply) => {
            if (reply.statusCode === 500) host.serverErrors.push(request.url);
            cut(request);
        });
    };

    const start = async port => {
        const clock = () => Date.now() + clockAhead;
        const mailer = { send: async () => {} };
        host.server = await startServer({
            ...settings,
            port,
            clock,
            mailer,
            prepare,
            limits: false,
        });
    };

    const limitPages = async pages => {
        await sql`pragma max_page_count = ${sql.lit(pages)}`.execute(host.server.vault.db);
    };

    const host = {
        flaky: false,
        serverErrors: [],
        close: () => host.server.close(),
        async restart() {
            await host.close();
            await start(Number(new URL(host.server.url).port));
        },
        expireTokens: () => (clockAhead += 3_600_000),
        fillDisk: () => limitPages(1),
        freeDisk: () => limitPages(2 ** 30),
        async backUp() {
            backups.push(path.join(folder, `backup-${backups.length}`));
            await backUp(settings, backups.at(-1));
        },
        restore: () => restore(settings, chance.pick(backups)),
    };
    await start(0);
    return host;
};
