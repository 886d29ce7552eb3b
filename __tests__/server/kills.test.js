import { setTimeout as sleep } from "node:timers/promises";
import { seededChance } from "../../tools/chance.js";
import { createTestStorage } from "../support/database.js";
import { saleItem } from "../support/payloads.js";
import { openBusiness } from "../support/people.js";
import { startServerProcess } from "../support/serverProcess.js";

const KILLS = Number(process.env.KILLS ?? 10);

let storage;
let owner;
const running = new Set();

const start = async () => {
    const server = await startServerProcess({ ...storage.env, LOG_LEVEL: "silent" });
    running.add(server);
    return server;
};

beforeEach(async () => {
    storage = await createTestStorage();
    const server = await start();
    owner = await openBusiness(server, "owner@example.com");
    await server.close();
});

afterEach(async () => {
    for (const server of running) await server.close("SIGKILL");
    await storage.remove();
});

const salesOf = count =>
    Array.from({ length: count }, () => saleItem("rice", { locationId: owner.locationIds[0] }));

const push = async (server, items) => {
    const { status, body } = await server.call("POST", "/sync/push", {
        as: owner,
        body: { items },
    });
    expect([status, body.results?.every(result => result.status === "accepted")]).toEqual([
        200,
        true,
    ]);
};

/** Pulls to the end, adding each sale's id to `ids`. Returns the cursor. */
const pullSales = async (server, ids, from) => {
    for (let cursor = from; ;) {
        const { body } = await server.call("GET", `/sync/pull${cursor ? `?since=${cursor}` : ""}`, {
            as: owner,
        });
        ids.push(...body.documents.filter(doc => doc.kind === "sale").map(doc => doc.id));
        cursor = body.cursor;
        if (!body.more) return cursor;
    }
};

test(
    `every acknowledged sale survives ${KILLS} kills under load, and none is doubled`,
    async () => {
        const { between } = seededChance("kills");
        const acknowledged = [];
        const unanswered = [];

        for (let kill = 0; kill < KILLS; kill++) {
            const server = await start();
            const till = async () => {
                for (let batch = 0; batch < 200; batch++) {
                    const items = unanswered.pop() ?? salesOf(between(1, 20));
                    try {
                        await push(server, items);
                    } catch (error) {
                        if (error.matcherResult) throw error;
                        return unanswered.push(items);
                    }
                    acknowledged.push(...items.map(item => item.id));
                }
            };
            const tills = Promise.all([till(), till(), till(), till()]);
            await sleep(between(100, 400));
            await server.close("SIGKILL");
            await tills;
        }

        const server = await start();
        for (const items of unanswered) await push(server, items);
        const stored = [];
        await pullSales(server, stored);
        expect(acknowledged.length).toBeGreaterThan(KILLS);
        expect(stored.sort()).toEqual(
            [...acknowledged, ...unanswered.flat().map(item => item.id)].sort(),
        );
        if (process.env.KILLS) process.stderr.write(`${acknowledged.length} sales acknowledged\n`);
    },
    KILLS * 20_000,
);

test("two processes on one database double nothing, and a pull during their writes skips nothing", async () => {
    const servers = await Promise.all([start(), start()]);
    const sent = [];
    let writing = true;
    const till = async () => {
        for (let batch = 0; batch < 15; batch++) {
            const items = salesOf(4);
            sent.push(...items.map(item => item.id));
            await Promise.all(servers.map(server => push(server, items)));
        }
    };
    const writers = Promise.all([till(), till(), till()]).finally(() => (writing = false));
    const pulled = [];
    let cursor;
    for (let turn = 0; writing; turn++) cursor = await pullSales(servers[turn % 2], pulled, cursor);
    await writers;
    await pullSales(servers[0], pulled, cursor);
    expect(pulled.sort()).toEqual(sent.sort());
});
