import axios from "axios";
import { PULL_PAGE } from "../Rules/limits.js";
import { readPage } from "../Protocol/pullPage.js";
import { insist } from "../Rules/Refusal.js";

const SOON_MS = 100;

const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

const transformResponse = [
    (text, _headers, status) => (status < 300 ? readPage(text) : text),
    ...axios.defaults.transformResponse,
];

/** A failure shrinks the next page, in case a slow link cannot carry so much in time. */
const fetchPage = async (channel, since) => {
    const limit = channel.pageRecords ?? PULL_PAGE.most;
    channel.pageRecords = Math.max(PULL_PAGE.fewest, Math.ceil(limit / 4));
    const page = await channel.time.timing(() =>
        channel.request({
            url: "/sync/pull",
            params: { since, limit },
            transformResponse,
        }),
    );
    insist(page, "serverFault");
    channel.pageRecords = Math.min(2 * limit, PULL_PAGE.most);
    return page;
};

/** The pages after a cursor, a few records at a time. The next page travels while this one is read. */
export const openPages = async (channel, cursor) => {
    let coming = fetchPage(channel, cursor);
    let taken;

    const pages = {
        current: null,

        isRead: () => taken >= pages.current.rows.length + pages.current.documents.length,

        /** The next `count` of this page's records, as JSON texts. Its rows come before its documents. */
        take(count) {
            const { rows, documents } = pages.current;
            const range = [taken, (taken += count)];
            return {
                rows: rows.slice(...range),
                documents: documents.slice(...range.map(n => Math.max(0, n - rows.length))),
            };
        },

        /** Whether the next page is here, or nearly, and is of the same epoch and scope. */
        async followsSoon() {
            const next = await Promise.race([coming.catch(() => null), sleep(SOON_MS)]);
            return next?.epoch === pages.current.epoch && next.scope === pages.current.scope;
        },

        async turn() {
            [pages.current, taken] = [await coming, 0];
            if (!pages.current.more) return;
            coming = fetchPage(channel, pages.current.cursor);
            // Its failure is met at the next turn.
            coming.catch(() => {});
            // Lets the request leave.
            await sleep(0);
        },
    };
    await pages.turn();
    return pages;
};
