import axios from "axios";
import { readCursor, versionOf, writeRuns } from "../Protocol/cursor.js";
import { readPage } from "../Protocol/pullPage.js";
import { PULL_PAGE } from "../Rules/limits.js";
import { insist } from "../Rules/Refusal.js";

const SOON_MS = 100;

/** The smallest page cannot shrink, so it gets the time that one huge record needs on a poor link. */
const SMALLEST_PAGE_MS = 600_000;

const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

const transformResponse = [
    (text, _headers, status) => (status < 300 ? readPage(text) : text),
    ...axios.defaults.transformResponse,
];

/** A failure shrinks the next page, in case a slow link cannot carry so much in time. */
const fetchPage = async (channel, after) => {
    const limit = channel.pageRecords;
    channel.pageRecords = Math.max(PULL_PAGE.fewest, Math.ceil(limit / 4));
    const page = await channel.ask({
        url: "/sync/pull",
        params: {
            since: channel.since(after),
            skip: writeRuns(channel.skip),
            limit: limit < PULL_PAGE.most ? limit : undefined,
        },
        ...(limit === PULL_PAGE.fewest && { timeout: SMALLEST_PAGE_MS }),
        transformResponse,
    });
    insist(page, "serverFault");
    channel.pageRecords = Math.min(2 * limit, PULL_PAGE.most);
    const reached = readCursor(page.cursor);
    return { ...page, reached, version: versionOf(reached.mark) };
};

/** The pages after the file's cursor, a few records at a time. The next travels while this one is read. */
export const openPages = async channel => {
    let coming = fetchPage(channel);
    let taken;

    const pages = {
        current: null,

        isRead: () => taken >= pages.current.rows.length + pages.current.documents.length,

        /** This page's next records as JSON texts: `count`, or fewer if they are large. Rows come first. */
        take(count) {
            const { rows, documents } = pages.current;
            const start = taken;
            let room = count * PULL_PAGE.bytesEach;
            while (room > 0 && taken < start + count && !pages.isRead()) {
                room -= (rows[taken] ?? documents[taken - rows.length]).length;
                taken += 1;
            }
            const range = [start, taken];
            return {
                rows: rows.slice(...range),
                documents: documents.slice(...range.map(n => Math.max(0, n - rows.length))),
            };
        },

        /** Whether the next page is here, or nearly. */
        followsSoon: () => Promise.race([coming.catch(() => null), sleep(SOON_MS)]),

        async turn() {
            [pages.current, taken] = [await coming, 0];
            if (!pages.current.more) return;
            coming = fetchPage(channel, pages.current.reached);
            // Its failure is met at the next turn.
            coming.catch(() => {});
            // Lets the request leave.
            await channel.unlessWrite(sleep(0));
        },
    };
    await pages.turn();
    return pages;
};
