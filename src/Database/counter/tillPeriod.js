import { flowsOf, tillRecordOf } from "../../Rules/counter/drawer.js";
import { addDays, endOfDay } from "../../Rules/dates.js";
import { reversalId } from "../../Rules/ids.js";
import { findDocument } from "../documents.js";
import { bodyOf } from "../rows.js";
import { withdrawnDocuments } from "./withdrawn.js";

const PAGE = 500;

/** When a document was made. It is the first column of the index documentsByTime. */
export const MADE_AT = "coalesce(enteredAt, at)";

const ON_DEVICE = "body ->> 'deviceId' = ?";

/** The latest close that stands, and where the earliest reversed one after it began. */
const lastCloseOf = async (db, meta) => {
    // A member who has left a location no longer holds the close that they made there.
    const { lastClose } = meta;
    if (lastClose && !(await findDocument(db, lastClose.id))?.number) return { close: lastClose };
    const sql = `SELECT body FROM documents WHERE kind = 'close' AND ${ON_DEVICE}
        ORDER BY date DESC, at DESC LIMIT 1 OFFSET ?`;
    let reopenedAt;
    for (let skipped = 0; ; skipped += 1) {
        const stored = await db.get(sql, [meta.prefix, skipped]);
        if (!stored) return { reopenedAt };
        const close = bodyOf(stored);
        if (!(await findDocument(db, reversalId(close.id)))) return { close };
        reopenedAt = close.since;
    }
};

/** Reads a page at a time, so that a sale never waits long for the database. */
const recordsBetween = async (db, meta, since, until) => {
    const sql = `SELECT key, ${MADE_AT} AS made, iif(${ON_DEVICE}, body, NULL) AS body
        FROM documents INDEXED BY documentsByTime
        WHERE kind <> 'partial' AND ${MADE_AT} BETWEEN ? AND ? AND (${MADE_AT} > ? OR key > ?)
        ORDER BY made, key LIMIT ${PAGE}`;
    const records = [];
    for (let last = { made: since + 1, key: 0 }; last;) {
        const page = await db.all(sql, [meta.prefix, last.made, until, last.made, last.key]);
        for (const stored of page) {
            const record = stored.body && tillRecordOf(bodyOf(stored));
            if (record) records.push(record);
        }
        last = page[PAGE - 1];
    }
    return records;
};

/**
 * The money recorded on this device between its last close and `now`, which has `at` and `date`.
 * Its first close covers only that business day.
 */
export const readTillPeriod = async (db, shop, now) => {
    const { meta } = shop.books;
    const { timeZone } = shop.business;
    const { close, reopenedAt } = await lastCloseOf(db, meta);
    const since = close?.at ?? reopenedAt ?? endOfDay(addDays(now.date, -1), timeZone);
    const withdrawn = await withdrawnDocuments(db, shop, { since, afterId: close?.id });
    const records = [
        ...(await recordsBetween(db, meta, since, now.at)),
        ...withdrawn.map(tillRecordOf).filter(Boolean),
    ].sort((a, b) => a.at - b.at);
    return {
        previousId: close?.id ?? null,
        since,
        floatBefore: close?.float ?? 0,
        flows: flowsOf(records),
        cashRecords: records.filter(record => record.money.cash),
    };
};
