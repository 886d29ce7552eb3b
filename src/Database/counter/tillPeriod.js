import { flowsOf, tillRecordOf } from "../../Rules/counter/drawer.js";
import { addDays, endOfDay } from "../../Rules/dates.js";
import { reversalId } from "../../Rules/ids.js";
import { IN_LIST, list } from "../connection.js";
import { findDocument } from "../documents.js";
import { bodyOf } from "../rows.js";
import { lacksMethod, withMethod } from "./expenseMethods.js";
import { withdrawnDocuments } from "./withdrawn.js";

const PAGE = 500;

/** When a document was made. It is the first column of the index documentsByTime. */
export const MADE_AT = "coalesce(enteredAt, at)";

const itemIdOf = close => close.reinstates ?? close.id;

const dayBefore = (date, timeZone) => endOfDay(addDays(date, -1), timeZone);

/** The latest close that stands, or else the earliest one that was `reopened`. */
const lastCloseOf = async (db, meta) => {
    // A member who has left a location no longer holds the close that they made there.
    const { lastClose } = meta;
    if (lastClose && !(await findDocument(db, lastClose.id))?.number) return { close: lastClose };
    const sql = `SELECT body FROM documents WHERE kind = 'close' AND body ->> 'deviceId' = ?
        ORDER BY date DESC, at DESC LIMIT 1 OFFSET ?`;
    let reopened;
    for (let skipped = 0; ; skipped += 1) {
        const stored = await db.get(sql, [meta.prefix, skipped]);
        if (!stored) return { reopened };
        const close = bodyOf(stored);
        if (!(await findDocument(db, reversalId(close.id)))) return { close };
        reopened = close;
    }
};

/** This device's documents. It reads a page at a time, so that a sale never waits long for the database. */
const madeBetween = async (db, meta, since, until, formerPrefix = null) => {
    const sql = `SELECT key, ${MADE_AT} AS made, 
            iif(body ->> 'deviceId' IN (?, ?), body, NULL) AS body
        FROM documents INDEXED BY documentsByTime
        WHERE kind <> 'partial' AND ${MADE_AT} BETWEEN ? AND ? AND (${MADE_AT} > ? OR key > ?)
        ORDER BY made, key LIMIT ${PAGE}`;
    const found = [];
    for (let last = { made: since + 1, key: 0 }; last;) {
        const page = await db.all(sql, [
            meta.prefix,
            formerPrefix,
            last.made,
            until,
            last.made,
            last.key,
        ]);
        for (const { made, body } of page) {
            const doc = body && JSON.parse(body);
            if (!doc) continue;
            const record = tillRecordOf(lacksMethod(doc) ? await withMethod(db, doc) : doc);
            found.push({ id: doc.id, made, record });
        }
        last = page[PAGE - 1];
    }
    return found;
};

const MOMENTS_AFTER = `SELECT ${MADE_AT} AS made FROM outbox CROSS JOIN documents USING (id)
    WHERE seq > ? AND kind <> 'partial' AND remark IS NOT 'doubled'`;

/**
 * The documents that were made after a close. The server can give a record from a fast clock a moment
 * on the other side of the close, so the order of the outbox decides wherever it still holds both.
 * The documents of one item share their moment.
 */
const madeAfter = async (db, meta, close, until) => {
    const byTime = await madeBetween(db, meta, close.at, until);
    const item = await db.get("SELECT seq FROM outbox WHERE id = ? ORDER BY seq DESC LIMIT 1", [
        itemIdOf(close),
    ]);
    if (!item) return byTime;
    const later = new Set((await db.all(MOMENTS_AFTER, [item.seq])).map(({ made }) => made));
    const doubtful = byTime.filter(({ made }) => !later.has(made));
    const earlier = new Set();
    if (doubtful.length > 0) {
        const sql = `SELECT id FROM outbox WHERE seq < ? AND id ${IN_LIST}`;
        for (const { id } of await db.all(sql, [item.seq, list(doubtful.map(one => one.id))])) {
            earlier.add(doubtful.find(one => one.id === id).made);
        }
    }
    const found = byTime.filter(({ made }) => !earlier.has(made));
    for (const made of later) {
        if (made <= close.at || made > until)
            found.push(...(await madeBetween(db, meta, made - 1, made)));
    }
    return found;
};

/**
 * The money recorded on this device between its last close and `now`, which has `at` and `date`.
 * Its first close covers only that business day, with what it recorded there before an upgrade renewed its prefix.
 */
export const readTillPeriod = async (db, shop, now) => {
    const { meta } = shop.books;
    const { close, reopened } = await lastCloseOf(db, meta);
    const since =
        close?.at ??
        Math.min(
            dayBefore((reopened ?? now).date, shop.business.timeZone),
            reopened?.since ?? Infinity,
        );
    const made = close
        ? await madeAfter(db, meta, close, now.at)
        : await madeBetween(db, meta, since, Number.MAX_SAFE_INTEGER, meta.formerPrefix);
    const withdrawn = await withdrawnDocuments(db, shop, {
        since,
        afterId: close && itemIdOf(close),
    });
    const records = [...made.map(one => one.record), ...withdrawn.map(tillRecordOf)]
        .filter(Boolean)
        .sort((a, b) => a.at - b.at);
    return {
        previousId: close?.id ?? null,
        since,
        floatBefore: close?.float ?? 0,
        flows: flowsOf(records),
        cashRecords: records.filter(record => record.money.cash),
    };
};

/** Whether a close of this till has covered the outbox item at `seq`. */
export const isClosedOver = async (db, { books: { meta } }, seq) => {
    const { close } = await lastCloseOf(db, meta);
    const sql = "SELECT 1 FROM outbox WHERE seq > ? AND id = ?";
    return Boolean(close && (await db.get(sql, [seq, itemIdOf(close)])));
};
