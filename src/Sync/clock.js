/** A clock that is further than this from the server's is worth setting. */
const TOLERANCE_MS = 10 * 60_000;

/** Setting a clock by the network can move it back a little, which is no cause for a warning. */
const BACKWARD_TOLERANCE_MS = 60_000;

/**
 * The device's time: its clock plus its last known distance from the server's, and never before its
 * last sync or its last record. `trustsClock` is for tools that replay the past on a live server.
 */
export const openClock = ({ books, clock, trustsClock }) => {
    let offsetMs = books.meta.clockOffsetMs ?? 0;
    let syncedAt = books.meta.syncedAt ?? 0;
    let lastGiven = 0;

    const corrected = () => clock() + offsetMs;
    const floor = () => (trustsClock ? 0 : Math.max(syncedAt, books.meta.lastRecordAt ?? 0));
    const read = () => Math.max(corrected(), floor() + 1);

    return {
        read,

        /** A moment later than any that was given just before. */
        next() {
            const now = read();
            const isClose = now <= lastGiven && lastGiven - now < BACKWARD_TOLERANCE_MS;
            return (lastGiven = isClose ? lastGiven + 1 : now);
        },

        isWrong: () =>
            Math.abs(offsetMs) > TOLERANCE_MS || corrected() < floor() - BACKWARD_TOLERANCE_MS,

        /** Runs a request whose reply has the server's `now`, and learns the distance from it. */
        async timing(request) {
            const sentAt = clock();
            const reply = await request();
            if (trustsClock || !Number.isFinite(reply?.now)) return reply;
            // The server read its clock at some moment of the request. A distance that fits stays.
            const [least, most] = [reply.now - clock(), reply.now - sentAt];
            offsetMs = [0, offsetMs].find(ms => ms >= least && ms <= most) ?? least;
            syncedAt = reply.now;
            return reply;
        },

        /** Keeps what a sync has learnt. Once all is settled, a record made too far ahead holds no later one there. */
        async save({ tx, meta }) {
            Object.assign(meta, { clockOffsetMs: offsetMs, syncedAt });
            if (!(meta.lastRecordAt > corrected() + BACKWARD_TOLERANCE_MS)) return;
            if (!(await tx.get("SELECT 1 FROM outbox WHERE state IN ('pending', 'accepted')")))
                meta.lastRecordAt = 0;
        },
    };
};
