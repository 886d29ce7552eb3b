import { activeContactIds, replayAccounts } from "../Database/contacts/accounts.js";
import { putPulledDocuments } from "../Database/documents.js";
import { whileFilling } from "../Database/journal.js";
import { putPulledRows } from "../Database/rows.js";
import { joinIndexParts } from "../Database/search.js";
import { readRow } from "../Protocol/pullPage.js";
import { DOCUMENTS, ROWS } from "../Rules/records/registry.js";
import { insist } from "../Rules/Refusal.js";
import { noteMark } from "./channel.js";
import { longChange } from "./longChange.js";
import { passUsedNumbers } from "./numbers.js";
import { openPages } from "./pages.js";
import { push } from "./push.js";

/** A kind that this app does not know stops the pull, so that the cursor never passes it. */
const parsed = (texts, read, kinds) =>
    texts.map(text => {
        const record = read(text);
        insist(kinds[record.kind], "appOutdated");
        return record;
    });

const writeRecords = async (change, texts) => {
    const rows = parsed(texts.rows, readRow, ROWS);
    const docs = parsed(texts.documents, JSON.parse, DOCUMENTS);
    await putPulledRows(change, rows);
    await putPulledDocuments(change, docs, texts.documents);
    passUsedNumbers(change.meta, [...rows.map(({ row }) => row), ...docs]);
    return rows.length + docs.length > 0;
};

/** Writes as much as suits one transaction, with the cursor. Returns the last page that it finished, if any. */
const writeSome = async (channel, pages) => {
    let finished = null;
    let altered = false;
    await longChange(channel, async (change, size) => {
        const { meta } = change;
        if (await writeRecords(change, pages.take(size))) altered = true;
        change.quiet = !altered;
        if (!pages.isRead()) return true;
        finished = pages.current;
        const { rows, documents, mark } = finished.reached;
        meta.position = { rows, documents };
        noteMark(meta, mark);
        if (finished.more && (!meta.historyReady || meta.isRefilling)) {
            channel.report({ progress: documents / finished.version });
        }
        const opensTill = rows === finished.version && !meta.rowsReady;
        if (opensTill) meta.rowsReady = true;
        if (!finished.more || opensTill || !(await pages.followsSoon())) return false;
        await pages.turn();
        return true;
    });
    return finished;
};

const finishFirstSync = async channel => {
    const ids = await activeContactIds(channel.books.db);
    while (ids.length > 0) {
        await longChange(channel, async (change, size) => {
            change.quiet = true;
            await replayAccounts(change, ids.splice(-size));
            return ids.length > 0;
        });
    }
    await channel.books.change(async ({ tx, meta }) => {
        await joinIndexParts(tx);
        meta.historyReady = true;
    });
};

const writeAll = async (channel, pages) => {
    const { books } = channel;
    for (;;) {
        const finished = await writeSome(channel, pages);
        if (finished && !finished.more) break;
        // A sale does not wait for the end of a long pull.
        if (channel.hasWrite) await push(channel);
        if (finished === pages.current) await pages.turn();
    }
    if (!books.meta.historyReady) await finishFirstSync(channel);
};

/** Pulls until this device has everything. */
export const pull = async channel => {
    const { db, meta } = channel.books;
    const pages = await openPages(channel);
    const write = () => writeAll(channel, pages);
    if (pages.current.cursor === channel.since() && meta.historyReady) return;
    await (pages.current.more && !meta.historyReady ? whileFilling(db, write) : write());
    channel.skip = [];
};
