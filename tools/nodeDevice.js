import { randomBytes } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { openShop } from "../src/Api/shop.js";
import { insist } from "../src/Rules/Refusal.js";
import { createClient } from "../src/Sync/client.js";
import { openNodeSqlite } from "./nodeSqlite.js";

export const memoryStorage = () => {
    const items = new Map();
    return {
        getItem: async key => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        removeItem: async key => void items.delete(key),
    };
};

const gzip = text => promisify(zlib.gzip)(text, { level: 1 });

export const nodeClient = (serverUrl, held = null) => {
    let current = held;
    const tokens = { read: async () => current, write: async next => void (current = next) };
    return createClient({ serverUrl, tokens, gzip });
};

export { syncNow as syncOrThrow } from "../src/Api/sync/outbox.js";

/** The app's own Api, Database and Sync in Node. Without a `path`, its database is in memory. */
export const openNodeDevice = async ({
    path = ":memory:",
    key = randomBytes(32).toString("hex"),
    storage = memoryStorage(),
    ...who
}) => openShop({ driver: await openNodeSqlite({ path, key }), storage, ...who });

/** Syncs on a link that fails once it has carried so many pages of a pull. Only another failure is thrown. */
export const syncUntilSignalDrops = async (shop, pages) => {
    const { channel } = shop.sync;
    const { ask } = channel;
    let left = pages;
    let isDown = false;
    channel.ask = async config => {
        const isPull = config.url === "/sync/pull";
        insist(!isDown && !(isPull && left === 0), "offline");
        const reply = await ask(config);
        isDown = isPull && --left === 0;
        return reply;
    };
    await shop.sync.run();
    channel.ask = ask;
    const { lastError, offline } = shop.sync.status;
    if (lastError && !offline) throw lastError;
};
