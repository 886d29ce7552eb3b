import { emptyLog } from "../Database/journal.js";
import { recordFailure } from "../Database/outbox.js";
import { dropUnusedPhotos } from "../Database/sync/photos.js";
import { DAY_MS } from "../Rules/dates.js";
import { newId } from "../Rules/ids.js";
import { heardVersion, openChannel } from "./channel.js";
import { exchange } from "./exchange.js";
import { sendPhotos } from "./photos.js";
import { openWitness } from "./witness.js";

const LULL_MS = 20_000;

// Each wait is twice the last, from the first to the longest.
const IDLE = { firstMs: 30_000, longestMs: 180_000 };
const RETRY = { firstMs: 2000, longestMs: 120_000 };

const backOff = ({ firstMs, longestMs }, times) => Math.min(longestMs, firstMs * 2 ** times);

/** How long a device waits after so many syncs in a row that found nothing new. */
export const idleWaitMs = times => backOff(IDLE, times);

const ACCESS = { notAMember: "unknown", businessDeleted: "deleted", otherServer: "replaced" };

/** Keeps one device and the server in step. Failures are retried for ever, with backoff. */
export const createSync = ({ books, request, gzip, storage, cursorKey, clock, time, emit }) => {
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
    let isSendingPhotos = false;
    let [failures, idleRuns] = [0, 0];
    let [lastWriteAt, lastSweepAt] = [clock(), -Infinity];

    const report = update => {
        state = { ...state, ...update };
        emit({ type: "status", status: sync.status });
    };
    const channel = openChannel({ books, request, gzip, time, report });
    const witness = openWitness({ books, storage, cursorKey });

    const schedule = delay => {
        clearTimeout(timer);
        if (started) timer = setTimeout(sync.run, delay);
    };

    const fail = error => {
        const access = ACCESS[error.code] ?? state.access;
        report({ offline: error.code === "offline", lastError: error, access });
        schedule(backOff(RETRY, failures++) * (0.5 + Math.random() / 2));
    };

    const runOnce = async () => {
        queued = null;
        report({ syncing: true });
        const before = heardVersion(books.meta);
        try {
            await exchange(channel, followUps).finally(witness.update);
            const lastSyncedAt = clock();
            await storage.setItem(syncedKey, String(lastSyncedAt));
            [failures, idleRuns] = [0, heardVersion(books.meta) === before ? idleRuns + 1 : 0];
            const well = { offline: false, lastError: null, access: "ok", progress: null };
            report({ ...well, syncing: false, lastSyncedAt });
            schedule(idleWaitMs(idleRuns));
        } catch (error) {
            // On a full disk these fail too, and nothing is lost by that.
            await recordFailure(books.db, error).catch(() => {});
            state = { ...state, syncing: false };
            fail(error);
        }
        if (clock() - lastWriteAt > LULL_MS) await emptyLog(books.db).catch(() => {});
    };

    /** Photos travel outside the syncs' turns, so that no sale waits for one. */
    const tendPhotos = async () => {
        if (isSendingPhotos || state.lastError || books.meta.isRemoved) return;
        isSendingPhotos = true;
        try {
            await sendPhotos(channel, () => state.syncing);
            if (Math.abs(clock() - lastSweepAt) < DAY_MS) return;
            lastSweepAt = clock();
            await dropUnusedPhotos(books.db, newId(time.read() - DAY_MS));
        } catch (error) {
            fail(error);
        } finally {
            isSendingPhotos = false;
        }
    };

    const sync = {
        get status() {
            const { isRemoved, isHandedIn = false, wentBack = false } = books.meta;
            return {
                ...state,
                ...books.counts,
                ...(isRemoved && state.access !== "deleted" && { access: "removed" }),
                handedIn: isHandedIn,
                wentBack,
                wrongClock: time.isWrong(),
            };
        },

        /** Runs `work` while no sync is under way. */
        exclusively(work) {
            const result = turn.then(work);
            turn = result.catch(() => {});
            return result;
        },

        /** Pushes, then pulls. It never throws: `status.lastError` tells how it went. */
        run: () => (queued ??= sync.exclusively(runOnce).then(tendPhotos)),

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

        /** A write goes out at once and waits for no timer, since the screen may lock at any moment. */
        afterWrite() {
            lastWriteAt = clock();
            channel.noteWrite();
            witness.update();
            report();
            if (started) sync.run();
        },

        async load() {
            const [syncedAt] = await Promise.all([storage.getItem(syncedKey), witness.check()]);
            state.lastSyncedAt = Number(syncedAt) || null;
        },

        channel,
    };
    return sync;
};
