import { versionOf, writeCursor } from "../Protocol/cursor.js";
import { LIMITS, PULL_PAGE } from "../Rules/limits.js";

const REPLY_MS = 120_000;

/** 4 kbit/s. A request gets as long as its size needs on such a link. */
const SLOWEST_BYTES_PER_MS = 0.5;

const GZIPPED_JSON = { "Content-Type": "application/json", "Content-Encoding": "gzip" };

/** The newest version of the server's that this device has heard of. */
export const heardVersion = meta => versionOf(meta.marks?.[0] ?? "0.");

/** Adds the server's newest mark, and keeps the oldest of the others at each doubling of distance. */
export const noteMark = (meta, mark) => {
    if (versionOf(mark) <= heardVersion(meta)) return;
    const band = old => old && Math.floor(Math.log2(versionOf(mark) - versionOf(old)));
    meta.marks = [mark, ...meta.marks.filter((old, n) => band(old) !== band(meta.marks[n + 1]))];
};

/** What the steps of a sync share. */
export const openChannel = ({ books, request, gzip, time, report }) => {
    let wake;
    let woken;

    const channel = {
        books,
        time,
        report,
        gzip,
        isGreeted: false,
        /** How much the link has lately carried in one push, and in one page of a pull. */
        characters: LIMITS.pushCharacters,
        pageRecords: PULL_PAGE.most,
        /** The large outbox items that have failed to get through. */
        bulky: new Set(),
        /** Runs of versions whose documents this device pushed, and need not be sent. */
        skip: [],
        /** Whether something has been written since the last push began. */
        hasWrite: false,

        ask: config => time.timing(() => request(config)),

        /** The cursor, with the newer of the file's mark and one that is not in the file yet. */
        since({ mark = "0.", ...position } = {}) {
            const { meta } = books;
            const newest = versionOf(mark) > heardVersion(meta) ? mark : meta.marks[0];
            return writeCursor({ scope: meta.scope, ...meta.position, ...position, mark: newest });
        },

        /** The parts of a request that carry a JSON text. */
        async pack(text) {
            const data = await channel.gzip(text);
            const timeout = REPLY_MS + data.byteLength / SLOWEST_BYTES_PER_MS;
            return { method: "post", data, headers: GZIPPED_JSON, timeout };
        },

        /** Posts what `pack` made. */
        post: (url, parcel, mark) =>
            channel.ask({ url, params: { since: channel.since({ mark }) }, ...parcel }),

        /** Android stops timers while the screen is locked, so a write ends any wait for one. */
        unlessWrite: waiting => Promise.race([waiting, woken]),

        noteWrite() {
            channel.hasWrite = true;
            wake();
        },

        takeWrites() {
            channel.hasWrite = false;
            woken = new Promise(resolve => (wake = resolve));
        },
    };
    channel.takeWrites();
    return channel;
};
