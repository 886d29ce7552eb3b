import { emptyLog } from "../Database/journal.js";
import { sendPhotos } from "./photos.js";
import { pull } from "./pull.js";
import { push } from "./push.js";

const AFTER_WRITE_MS = 400;
const INTERVAL_MS = 30_000;
const LULL_MS = 20_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;

const ACCESS = { notAMember: "removed", businessDeleted: "deleted" };

const claimPrefix = async ({ books, request }) => {
    const { prefix } = await request({ method: "post", url: "/sync/device", data: {} });
    await books.change(({ meta }) => (meta.prefix = prefix));
};

/** Keeps one device and the server in step. Failures are retried for ever, with backoff. */
export const createSync = ({ books, request, storage, cursorKey, clock, time, emit }) => {
    const syncedKey = `${cursorKey}.at`;
    let state = {
        syncing: false,
        offline: false,
        progress: books.meta.historyReady ? null : 0,
        lastSyncedAt: null,
        lastError: null,
        access: "ok",
    };
    const followUps = [];
    let turn = Promise.resolve();
    let queued = null;
    let timer = null;
    let started = false;
    let failures = 0;
    let lastWriteAt = clock();

    const report = update => {
        state = { ...state, ...update };
        emit({ type: "status", status: sync.status });
    };
    const channel = { books, request, storage, cursorKey, time, report };

    const exchange = async () => {
        if (!books.meta.prefix) await claimPrefix(channel);
        let serverNow = null;
        while (serverNow === null) {
            const { accepted, waiting } = await push(channel);
            // What an item waited for may have been later in the same queue.
            if (accepted > 0 && waiting > 0) continue;
            serverNow = await pull(channel);
            if (serverNow === null) continue;
            const { pending } = books.counts;
            for (const work of followUps) await work();
            if (books.counts.pending > pending) serverNow = null;
        }
        const lastSyncedAt = clock();
        await storage.setItem(syncedKey, String(lastSyncedAt));
        report({ lastSyncedAt });
        await sendPhotos(channel);
    };

    const schedule = delay => {
        clearTimeout(timer);
        if (started) timer = setTimeout(sync.run, delay);
    };

    const runOnce = async () => {
        queued = null;
        report({ syncing: true });
        try {
            await exchange();
            failures = 0;
            report({ syncing: false, offline: false, lastError: null, access: "ok" });
            schedule(INTERVAL_MS);
        } catch (error) {
            const access = ACCESS[error.code] ?? state.access;
            report({ syncing: false, offline: error.code === "offline", lastError: error, access });
            const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
            schedule(wait * (0.5 + Math.random() / 2));
        }
        // If this fails, as on a full disk, the log keeps its pages and nothing is lost.
        if (clock() - lastWriteAt > LULL_MS) await emptyLog(books.db).catch(() => {});
    };

    const sync = {
        get status() {
            return { ...state, ...books.counts, wrongClock: time.isWrong() };
        },

        /** Runs `work` while no sync is under way. */
        exclusively(work) {
            const result = turn.then(work);
            turn = result.catch(() => {});
            return result;
        },

        /** Pushes, then pulls. It never throws: `status.lastError` tells how it went. */
        run: () => (queued ??= sync.exclusively(runOnce)),

        /** Runs `work` whenever this device has all that the server has. What it writes goes in the same sync. */
        whenSynced: work => void followUps.push(work),

        start() {
            started = true;
            schedule(0);
        },

        stop() {
            started = false;
            clearTimeout(timer);
        },

        /** A write goes out soon, unless the last try failed: then it waits for the retry. */
        afterWrite() {
            lastWriteAt = clock();
            report();
            if (failures > 0) return;
            if (started && state.syncing) sync.run();
            else schedule(AFTER_WRITE_MS);
        },

        async load() {
            state.lastSyncedAt = Number(await storage.getItem(syncedKey)) || null;
        },

        forget: () => Promise.all([storage.removeItem(cursorKey), storage.removeItem(syncedKey)]),

        channel,
    };
    return sync;
};
