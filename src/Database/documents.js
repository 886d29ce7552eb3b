import { entriesOf, linksOf } from "../Rules/entries.js";
import { TOTALS, totalsOf } from "../Rules/totals.js";
import { IN_LIST, list } from "./connection.js";
import { postStock } from "./levels.js";
import { bodyOf } from "./rows.js";

// Documents are append-only. Posting one writes all that follows from it; unposting takes that back.

export const NOT_REVERSED =
    "id NOT IN (SELECT targetId FROM links WHERE kind IN ('void', 'reversal'))";

const ADD_TO_DAY = `ON CONFLICT DO UPDATE SET ${TOTALS.map(n => `${n} = ${n} + excluded.${n}`)}`;

const postTotals = (tx, docs, sign) => {
    const days = new Map();
    for (const doc of docs) {
        const totals = totalsOf(doc);
        if (!totals) continue;
        const key = totals.date + totals.locationId;
        if (!days.has(key)) days.set(key, [totals.date, totals.locationId, ...TOTALS.map(() => 0)]);
        const day = days.get(key);
        TOTALS.forEach((name, n) => (day[n + 2] += sign * (totals.figures[name] ?? 0)));
    }
    const head = `INSERT INTO days (date, locationId, ${TOTALS})`;
    return tx.runValues(head, [...days.values()], ADD_TO_DAY);
};

export const post = async (change, docs) => {
    const { tx } = change;
    const entries = docs.flatMap(entriesOf);
    await tx.runValues(
        "INSERT INTO entries",
        entries.map(({ contactId, date, at, id, kind, number, amount, due, bills, reverses }) => {
            return [
                contactId,
                date,
                at,
                id,
                kind,
                number,
                amount,
                due,
                bills && list(bills),
                reverses,
            ];
        }),
    );
    for (const entry of entries) change.entries.push(entry);
    await tx.runValues(
        "INSERT INTO links",
        docs.flatMap(doc => linksOf(doc).map(targetId => [targetId, doc.id, doc.kind])),
    );
    await postTotals(tx, docs, 1);
    await postStock(change, docs, 1);
};

const unpost = async (change, docs) => {
    const { tx } = change;
    for (const doc of docs) {
        for (const { contactId, date, at, id } of entriesOf(doc)) {
            const sql =
                "DELETE FROM entries WHERE contactId = ? AND date = ? AND at = ? AND id = ?";
            await tx.run(sql, [contactId, date, at, id]);
            change.accounts.add(contactId);
        }
        for (const targetId of linksOf(doc)) {
            await tx.run("DELETE FROM links WHERE targetId = ? AND documentId = ?", [
                targetId,
                doc.id,
            ]);
        }
    }
    await postTotals(tx, docs, -1);
    await postStock(change, docs, -1);
};

export const removeDocuments = async (change, stored) => {
    if (stored.length === 0) return;
    await unpost(change, stored.map(bodyOf));
    await change.tx.run(`DELETE FROM documents WHERE id ${IN_LIST}`, [list(stored.map(s => s.id))]);
};

const insert = async (change, docs, outboxSeq, textOf = JSON.stringify) => {
    await change.tx.runValues(
        `INSERT INTO documents
            (id, kind, date, at, locationId, contactId, userId, number, total, outboxSeq, body)`,
        docs.map(doc => [
            doc.id,
            doc.partial ? "partial" : doc.kind,
            doc.date,
            doc.at,
            doc.locationId ?? null,
            doc.contactId ?? null,
            doc.userId ?? null,
            doc.number ?? null,
            doc.total ?? doc.amount ?? null,
            outboxSeq,
            textOf(doc),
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
    const fresh = new Map(docs.map((doc, n) => [doc.id, texts[n]]));
    const copies = await storedCopies(change.tx, docs);
    const same = copies.filter(({ id, body }) => body === fresh.get(id)).map(({ id }) => id);
    for (const id of same) fresh.delete(id);
    const isFresh = ({ id }) => fresh.has(id);
    await change.tx.run(`UPDATE documents SET outboxSeq = NULL WHERE id ${IN_LIST}`, [list(same)]);
    await removeDocuments(change, copies.filter(isFresh));
    await insert(change, docs.filter(isFresh), null, doc => fresh.get(doc.id));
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
