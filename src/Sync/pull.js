import { ACCOUNTS_AT_ONCE, activeContactIds, refreshAccounts } from "../Database/accounts.js";
import { putPulledDocuments } from "../Database/documents.js";
import { requeue, settleAccepted } from "../Database/outbox.js";
import { forgetPulled } from "../Database/rebuild.js";
import { putPulledRows } from "../Database/rows.js";
import { newId } from "../Rules/ids.js";
import { lastMoved } from "../Rules/movements.js";
import { insist } from "../Rules/Refusal.js";

const USUAL_LOG_PAGES = 1000;
const FIRST_SYNC_LOG_PAGES = 16_000;
const REQUEST_LEAVES_MS = 3;

const readCursor = async ({ storage, cursorKey, store }) => {
    const saved = JSON.parse(await storage.getItem(cursorKey));
    return saved?.generation === store.meta.generation ? saved.cursor : undefined;
};

// Saved after its page has committed: a crash in between only repeats a page, which is harmless.
const saveCursor = ({ storage, cursorKey, store }, cursor) =>
    storage.setItem(cursorKey, JSON.stringify({ generation: store.meta.generation, cursor }));

const fetchPage = async ({ request }, since) => {
    const page = await request({ url: "/sync/pull", params: { since } });
    insist(typeof page.cursor === "string", "serverFault");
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

const applyPage = async (change, page) => {
    const { meta } = change;
    await putPulledRows(change, page.rows);
    await putPulledDocuments(change, page.documents);
    meta.lastMoved = lastMoved(page.documents, meta.lastMoved);
    const settled = !page.more && (await settleAccepted(change, page.version, page.now));
    if (!page.moreRows) meta.rowsReady = true;
    change.quiet = !settled && page.rows.length + page.documents.length === 0;
};

/** A first sync rewrites the same index pages again and again, so it lets SQLite's log grow. */
const setLogPages = ({ db }, pages) => db.all(`PRAGMA wal_autocheckpoint = ${pages}`);

/** Works out the accounts in short transactions, between which the till can sell. */
const finishFirstSync = async store => {
    const ids = await activeContactIds(store.db);
    for (let start = 0; start < ids.length; start += ACCOUNTS_AT_ONCE) {
        await store.change(change => {
            change.quiet = true;
            return refreshAccounts(change.tx, ids.slice(start, start + ACCOUNTS_AT_ONCE));
        });
    }
    await setLogPages(store, USUAL_LOG_PAGES);
    await store.change(({ meta }) => (meta.historyReady = true));
};

/**
 * Pulls until this device has everything, and returns the server's time. Returns null when the
 * outbox has been refilled and must be pushed first.
 */
export const pull = async link => {
    const { store } = link;
    let cursor = await readCursor(link);
    let coming = fetchPage(link, cursor);
    for (;;) {
        const page = await coming;
        const { epoch, scope } = store.meta;
        if (epoch !== undefined && page.epoch !== epoch) {
            await store.change(change => resendAccepted(change, page));
            return null;
        }
        if (page.scope !== scope) {
            await store.change(change => startAgain(change, page));
            if (epoch !== undefined) return null;
        }
        if (page.more) {
            // The next page travels while this one is written. Its failure is met by the await above.
            coming = fetchPage(link, page.cursor);
            coming.catch(() => {});
            await new Promise(resolve => setTimeout(resolve, REQUEST_LEAVES_MS));
            if (!store.meta.historyReady) await setLogPages(store, FIRST_SYNC_LOG_PAGES);
        }
        await store.change(change => applyPage(change, page));
        if (page.cursor !== cursor) await saveCursor(link, page.cursor);
        cursor = page.cursor;
        if (!page.more && !store.meta.historyReady) await finishFirstSync(store);
        link.report({ progress: store.meta.historyReady ? null : page.progress });
        if (!page.more) return page.now;
    }
};
