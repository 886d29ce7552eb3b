import { activeContactIds, replayAccounts } from "../Database/contacts/accounts.js";
import { putPulledDocuments } from "../Database/documents.js";
import { whileFilling } from "../Database/journal.js";
import { requeue, settleAccepted } from "../Database/outbox.js";
import { forgetPulled } from "../Database/rebuild.js";
import { putPulledRows } from "../Database/rows.js";
import { newId } from "../Rules/ids.js";
import { longChange, STEP } from "./longChange.js";
import { openPages } from "./pages.js";

const readCursor = async ({ storage, cursorKey, books }) => {
    const saved = JSON.parse(await storage.getItem(cursorKey));
    return saved?.generation === books.meta.generation ? saved.cursor : undefined;
};

// Saved after its page has committed: a crash in between only repeats a page, which is harmless.
const saveCursor = ({ storage, cursorKey, books }, cursor) =>
    storage.setItem(cursorKey, JSON.stringify({ generation: books.meta.generation, cursor }));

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

const writeRecords = async (change, { rows, documents }) => {
    const parsed = texts => texts.map(text => JSON.parse(text));
    const docs = parsed(documents);
    await putPulledRows(change, parsed(rows));
    await putPulledDocuments(change, docs, documents);
    return rows.length + documents.length > 0;
};

/** Writes as much as suits one transaction. Returns the last page that it finished, if any. */
const writeSome = async ({ books, time }, pages) => {
    let finished = null;
    let altered = false;
    await longChange(books, async change => {
        const { meta } = change;
        if (await writeRecords(change, pages.take(STEP))) altered = true;
        change.quiet = !altered;
        if (!pages.isRead()) return true;
        finished = pages.current;
        await time.save(change);
        const { more, moreRows, version, now } = finished;
        const opensTill = !moreRows && !meta.rowsReady;
        if (opensTill) meta.rowsReady = true;
        if (!more && (await settleAccepted(change, version, now))) change.quiet = false;
        if (!more || opensTill || !(await pages.followsSoon())) return false;
        await pages.turn();
        return true;
    });
    return finished;
};

const finishFirstSync = async books => {
    const ids = await activeContactIds(books.db);
    while (ids.length > 0) {
        await longChange(books, async change => {
            change.quiet = true;
            await replayAccounts(change, ids.splice(-STEP));
            return ids.length > 0;
        });
    }
    await books.change(({ meta }) => (meta.historyReady = true));
};

const writeAll = async (channel, pages, cursor) => {
    const { books } = channel;
    for (;;) {
        const page = pages.current;
        const { epoch, scope } = books.meta;
        if (epoch !== undefined && page.epoch !== epoch) {
            await books.change(change => resendAccepted(change, page));
            return null;
        }
        if (page.scope !== scope) {
            await books.change(change => startAgain(change, page));
            if (epoch !== undefined) return null;
        }
        const finished = await writeSome(channel, pages);
        if (!finished) continue;
        if (finished.cursor !== cursor) await saveCursor(channel, finished.cursor);
        if (!finished.more && !books.meta.historyReady) await finishFirstSync(books);
        channel.report({ progress: books.meta.historyReady ? null : finished.progress });
        if (!finished.more) return finished.now;
        if (finished === pages.current) await pages.turn();
    }
};

/**
 * Pulls until this device has everything, and returns the server's time. Returns null when the
 * outbox has been refilled and must be pushed first.
 */
export const pull = async channel => {
    const { db, meta } = channel.books;
    const cursor = await readCursor(channel);
    const pages = await openPages(channel, cursor);
    const write = () => writeAll(channel, pages, cursor);
    return pages.current.more && !meta.historyReady ? whileFilling(db, write) : write();
};
