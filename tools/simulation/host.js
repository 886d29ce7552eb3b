import { cpSync, rmSync } from "node:fs";
import { globalAgent } from "node:http";
import path from "node:path";
import { sql } from "kysely";
import { createTestStorage, queryPostgres } from "../../__tests__/support/database.js";
import { backUp } from "../../server/backup/backup.js";
import { restore } from "../../server/backup/restore.js";
import { startServer } from "../../server/start.js";
import { isStorageFault } from "../../server/storage/faults.js";
import { EXPIRING_TABLES, LASTING_TABLES } from "../../server/storage/tables.js";

const TABLES = [...Object.keys(LASTING_TABLES), ...EXPIRING_TABLES];

/** Copies a stopped server's data, sessions and all, as a snapshot does. Returns what puts the copy back. */
const copyByHand = async ({ settings, schema }, name, folder) => {
    if (settings.databaseUrl) {
        const forAll = statement =>
            queryPostgres(
                TABLES.map(table =>
                    statement(`${schema}."${table}"`, `${schema}."${name}-${table}"`),
                ).join(";"),
            );
        await forAll((table, copy) => `create table ${copy} as table ${table}`);
        return () =>
            forAll((table, copy) => `delete from ${table}; insert into ${table} table ${copy}`);
    }
    cpSync(settings.dataDir, path.join(folder, name), { recursive: true });
    return () => {
        rmSync(settings.dataDir, { recursive: true });
        cpSync(path.join(folder, name), settings.dataDir, { recursive: true });
    };
};

/** The real server, on a network and a disk that fail when told to. TEST_DATABASE_URL puts it on PostgreSQL. */
export const startHost = async ({ folder, chance, clock }) => {
    const storage = await createTestStorage();
    const { settings } = storage;
    const backups = [];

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
        app.addHook("onSend", async request => void cut(request));
    };

    // What a full disk does not explain is a bug, whether it failed a request or one item.
    const write = line => {
        const { err } = JSON.parse(line);
        if (!isStorageFault(err)) host.serverErrors.push(err.stack);
    };

    const start = async port => {
        const mailer = { send: async () => {} };
        host.server = await startServer({
            ...settings,
            port,
            clock,
            mailer,
            prepare,
            logger: { level: "error", stream: { write } },
            limits: false,
        });
    };

    const whileStopped = async work => {
        await host.server.close();
        // Devices in this process would otherwise try their closed connections once more.
        globalAgent.destroy();
        const result = await work();
        await start(Number(new URL(host.server.url).port));
        return result;
    };

    // PostgreSQL has no such switch.
    const limitPages = async pages => {
        if (settings.databaseUrl) return;
        await sql`pragma max_page_count = ${sql.lit(pages)}`.execute(host.server.vault.db);
    };

    const host = {
        flaky: false,
        serverErrors: [],
        close: () => host.server.close().then(storage.remove),
        restart: () => whileStopped(() => {}),
        fillDisk: () => limitPages(1),
        freeDisk: () => limitPages(2 ** 30),
        async backUp() {
            const file = path.join(folder, `backup-${backups.length}`);
            await backUp(settings, file);
            const putBack = await whileStopped(() =>
                copyByHand(storage, `copy-${backups.length}`, folder),
            );
            backups.push({ file, putBack });
        },
        restore: () => restore(settings, chance.pick(backups).file),
        copyBack: () => whileStopped(chance.pick(backups).putBack),
    };
    await start(0);
    return host;
};
