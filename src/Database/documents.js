import { CACHES } from "./areas.js";
import { IN_LIST, list } from "./connection.js";
import { bodyOf } from "./rows.js";
import { slicesOf } from "../Rules/lists.js";

// Documents are append-only. Posting one writes all that follows from it; unposting takes that back.

export const NOT_REVERSED =
    "id NOT IN (SELECT targetId FROM links WHERE kind IN ('void', 'reversal'))";

/** The caches pass over the documents in turn, and this many stay in the processor's own cache. */
const POSTED_AT_ONCE = 128;

export const post = async (change, docs, sign = 1) => {
    for (const some of slicesOf(docs, POSTED_AT_ONCE)) {
        for (const cache of CACHES) await cache.post(change, some, sign);
    }
};

export const removeDocuments = async (change, stored) => {
    if (stored.length === 0) return;
    await post(change, stored.map(bodyOf), -1);
    await change.tx.run(`DELETE FROM documents WHERE id ${IN_LIST}`, [list(stored.map(s => s.id))]);
};

const insert = async (change, docs, outboxSeq, texts) => {
    await change.tx.runValues(
        `INSERT INTO documents
            (id, kind, date, at, locationId, contactId, userId, staffId, enteredAt, number, total,
            outboxSeq, body)`,
        docs.map((doc, n) => [
            doc.id,
            doc.partial ? "partial" : doc.kind,
            doc.date,
            doc.at,
            doc.locationId ?? null,
            doc.contactId ?? null,
            doc.userId ?? null,
            doc.staffId ?? null,
            doc.enteredAt ?? null,
            doc.number ?? null,
            doc.total ?? doc.amount ?? null,
            outboxSeq,
            texts?.[n] ?? JSON.stringify(doc),
        ]),
    );
    await post(change, docs);
};

const storedCopies = (tx, docs) =>
    tx.all(`SELECT id, body FROM documents WHERE id ${IN_LIST}`, [list(docs.map(doc => doc.id))]);

/** Writes an action's own documents. One that is already here stays as it is. */
export const putLocalDocuments = async (change, docs, outboxSeq) => {
    const copies = await storedCopies(change.tx, docs);
    const fresh = docs.filter(doc => !copies.some(({ id }) => id === doc.id));
    await insert(change, fresh, outboxSeq);
};

/**
 * `texts` holds each document's JSON. The server's copy replaces this device's: usually they are the
 * same, and only the tag goes.
 */
export const putPulledDocuments = async (change, docs, texts) => {
    if (docs.length === 0) return;
    const copies = await storedCopies(change.tx, docs);
    if (copies.length === 0) return insert(change, docs, null, texts);
    const textOf = new Map(docs.map((doc, n) => [doc.id, texts[n]]));
    const same = copies.filter(({ id, body }) => body === textOf.get(id)).map(({ id }) => id);
    for (const id of same) textOf.delete(id);
    const differs = ({ id }) => textOf.has(id);
    await change.tx.run(`UPDATE documents SET outboxSeq = NULL WHERE id ${IN_LIST}`, [list(same)]);
    await removeDocuments(change, copies.filter(differs));
    await insert(change, docs.filter(differs), null, [...textOf.values()]);
};

export const findDocument = async (db, id) => {
    const stored = await db.get("SELECT body FROM documents WHERE id = ?", [id]);
    return stored ? bodyOf(stored) : null;
};

export const linkedDocuments = async (db, id) => {
    const sql =
        "SELECT body FROM links JOIN documents ON id = documentId WHERE targetId = ? ORDER BY at";
    return (await db.all(sql, [id])).map(bodyOf);
};
