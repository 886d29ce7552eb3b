import { activeContactIds, refreshAccounts } from "../Database/accounts.js";
import { putPulledDocuments } from "../Database/documents.js";
import { whileFilling } from "../Database/journal.js";
import { requeue, settleAccepted } from "../Database/outbox.js";
import { forgetPulled } from "../Database/rebuild.js";
import { putPulledRows } from "../Database/rows.js";
import { newId } from "../Rules/ids.js";
import { PULL_PAGE } from "../Rules/limits.js";
import { lastMoved } from "../Rules/movements.js";
import { insist } from "../Rules/Refusal.js";
import { slicerFor } from "./slices.js";

const readCursor = async ({ storage, cursorKey, store }) => {
    const saved = JSON.parse(await storage.getItem(cursorKey));
    return saved?.generation === store.meta.generation ? saved.cursor : undefined;
};

// Saved after its page has committed: a crash in between only repeats a page, which is harmless.
const saveCursor = ({ storage, cursorKey, store }, cursor) =>
    storage.setItem(cursorKey, JSON.stringify({ generation: store.meta.generation, cursor }));

/**
 * A failure shrinks the next page, in case a slow link cannot carry so much in time. Pages grow past
 * the usual size on a device that can write more records than that `atOnce`.
 */
const fetchPage = async (link, since, atOnce = 0) => {
    const limit = link.pageRecords ?? PULL_PAGE.usual;
    link.pageRecords = Math.max(PULL_PAGE.fewest, Math.ceil(limit / 4));
    const page = await link.request({ url: "/sync/pull", params: { since, limit } });
    insist(typeof page.cursor === "string", "serverFault");
    link.pageRecords = Math.min(2 * limit, Math.max(PULL_PAGE.usual, atOnce), PULL_PAGE.most);
    return page;
};

/** The server has been restored from a backup, and may have lost what it once accepted. */
const resendAccepted = (change, { epoch }) => {
    Object.assign(change.meta, { epoch, scope: null });
    return Promise.all([
        change.tx.run("UPDATE photos SET unsent = 1 WHERE owner IS NOT NULL"),
        requeue(change, "state IN ('accepted', 'settled')"),
    ]);
};

/** The member may now see more, or less. What was refused for lack of access gets another try. */
const startAgain = async (change, { epoch, scope, member }) => {
    Object.assign(change.meta, { epoch, scope, member, generation: newId() });
    Object.assign(change.meta, { rowsReady: false, historyReady: false });
    await forgetPulled(change);
    await requeue(change, "state = 'refused' AND lastError ->> 'status' = 403");
};

/** Writes the records from `start` to `end` of a page, whose rows come before its documents. */
const applySlice = async (change, page, start, end) => {
    const { meta } = change;
    const { rows } = page;
    const documents = page.documents.slice(...[start, end].map(n => Math.max(0, n - rows.length)));
    await putPulledRows(change, rows.slice(start, end));
    await putPulledDocuments(change, documents);
    meta.lastMoved = lastMoved(documents, meta.lastMoved);
    if (end < rows.length + page.documents.length) {
        change.quiet = !meta.historyReady;
        return;
    }
    const settled = !page.more && (await settleAccepted(change, page.version, page.now));
    if (!page.moreRows) meta.rowsReady = true;
    change.quiet = !settled && end === 0;
};

const finishFirstSync = async store => {
    const ids = await activeContactIds(store.db);
    await slicerFor(store).write(ids.length, (change, start, end) => {
        change.quiet = true;
        return refreshAccounts(change.tx, ids.slice(start, end));
    });
    await store.change(({ meta }) => (meta.historyReady = true));
};

/** Writes `page` and those after it. Returns what `pull` does. */
const takePages = async (link, firstPage, firstCursor) => {
    const { store } = link;
    const slicer = slicerFor(store);
    for (let page = firstPage, cursor = firstCursor; ;) {
        const { epoch, scope } = store.meta;
        if (epoch !== undefined && page.epoch !== epoch) {
            await store.change(change => resendAccepted(change, page));
            return null;
        }
        if (page.scope !== scope) {
            await store.change(change => startAgain(change, page));
            if (epoch !== undefined) return null;
        }
        // The next page travels while this one is written. Its failure is met by the await below.
        const coming = page.more ? fetchPage(link, page.cursor, slicer.size) : null;
        coming?.catch(() => {});
        await slicer.write(page.rows.length + page.documents.length, (change, start, end) =>
            applySlice(change, page, start, end),
        );
        if (page.cursor !== cursor) await saveCursor(link, page.cursor);
        cursor = page.cursor;
        if (!page.more && !store.meta.historyReady) await finishFirstSync(store);
        link.report({ progress: store.meta.historyReady ? null : page.progress });
        if (!page.more) return page.now;
        page = await coming;
    }
};

/**
 * Pulls until this device has everything, and returns the server's time. Returns null when the
 * outbox has been refilled and must be pushed first.
 */
export const pull = async link => {
    const { db, meta } = link.store;
    const cursor = await readCursor(link);
    const page = await fetchPage(link, cursor);
    const take = () => takePages(link, page, cursor);
    return page.more && !meta.historyReady ? whileFilling(db, take) : take();
};
