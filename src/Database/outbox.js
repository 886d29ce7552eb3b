import { DAY_MS } from "../Rules/dates.js";
import { LIMITS } from "../Rules/limits.js";
import { IN_LIST, LIMIT, list } from "./connection.js";
import { putLocalDocuments, removeDocuments } from "./documents.js";
import { refreshEdited } from "./rows.js";

// An item is "pending" until the server answers. It is then "waiting" (for another record, and sent
// again), "refused" (until someone acts) or "accepted". Once a pull has brought the server's copies
// it is "settled", and is kept only in case the server is restored from a backup.

const KEEP_MS = 30 * DAY_MS;

const UNSENT = "state IN ('pending', 'waiting')";
export const UNACCEPTED = "state IN ('pending', 'waiting', 'refused')";

/** Tells one try of an item from another, so that the server knows a retry from a repeat. */
const newRevision = () => Math.floor(Math.random() * 2 ** 31);

export const putEdits = async (change, seq, edits) => {
    await change.tx.runValues(
        "INSERT OR REPLACE INTO edits",
        edits.map(edit => [seq, edit.kind, edit.id, JSON.stringify(edit)]),
    );
    await refreshEdited(change, edits);
};

/** Writes an action with all its effects. */
export const enqueue = async (change, { id, op }, { payload, documents, edits }) => {
    const { tx } = change;
    await tx.run(
        "INSERT INTO outbox (id, op, state, revision, payload) VALUES (?, ?, 'pending', ?, ?)",
        [id, op, newRevision(), JSON.stringify(payload)],
    );
    const { seq } = await tx.get("SELECT last_insert_rowid() AS seq");
    await putLocalDocuments(change, documents, seq);
    await putEdits(change, seq, edits);
    change.counts.pending += 1;
};

/** Takes away the documents that items wrote here and the server has not confirmed. */
const withdrawDocuments = async (change, seqs) => {
    const sql = `SELECT id, body FROM documents WHERE outboxSeq ${IN_LIST}`;
    await removeDocuments(change, await change.tx.all(sql, [list(seqs)]));
};

const withdrawEdits = async (change, where, params) => {
    const edits = await change.tx.all(`SELECT kind, id FROM edits WHERE ${where}`, params);
    await change.tx.run(`DELETE FROM edits WHERE ${where}`, params);
    await refreshEdited(change, edits);
};

// What a delivery brought stays on its order for as long as the server has no copy of that order.
const OUTDATED_EDITS = `outboxSeq NOT IN (SELECT seq FROM outbox WHERE ${UNACCEPTED} OR state = 'accepted')
    AND NOT EXISTS (SELECT 1 FROM orders WHERE orders.id = edits.id AND base = 'null')`;

export const countItems = db =>
    db.get(`SELECT (SELECT count(*) FROM outbox WHERE ${UNSENT}) AS pending,
        (SELECT count(*) FROM outbox WHERE state = 'refused') AS refused`);

const recount = async change => Object.assign(change.counts, await countItems(change.tx));

/** The next unsent items after `seq`, oldest first, with payloads of up to `characters` in all. */
export const nextBatch = async (db, seq, characters) => {
    const sizes = await db.all(
        `SELECT seq, length(payload) AS size FROM outbox WHERE seq IN
            (SELECT seq FROM outbox WHERE ${UNSENT} AND seq > ? ORDER BY seq LIMIT ${LIMITS.pushItems})
        ORDER BY seq`,
        [seq],
    );
    let room = characters;
    const fitting = sizes.filter(({ size }, n) => (room -= size) >= 0 || n === 0);
    if (fitting.length === 0) return [];
    return db.all(
        `SELECT seq, id, op, revision, payload FROM outbox WHERE seq ${IN_LIST} ORDER BY seq`,
        [list(fitting.map(item => item.seq))],
    );
};

export const recordVerdicts = async (change, items, { results, version, now }) => {
    const { tx } = change;
    const accepted = items.filter((_, n) => results[n].status === "accepted");
    await tx.run(
        `UPDATE outbox SET state = 'accepted', version = ?, acceptedAt = ?, lastError = NULL
        WHERE seq ${IN_LIST}`,
        [version, now, list(accepted.map(item => item.seq))],
    );
    for (const [n, { status, error }] of results.entries()) {
        if (status === "accepted") continue;
        await tx.run(
            "UPDATE outbox SET state = ?, attempts = attempts + 1, lastError = ? WHERE seq = ?",
            [status, JSON.stringify(error), items[n].seq],
        );
    }
    await recount(change);
};

export const recordFailure = (db, items, error) =>
    db.run(`UPDATE outbox SET attempts = attempts + 1, lastError = ? WHERE seq ${IN_LIST}`, [
        JSON.stringify(error),
        list(items.map(item => item.seq)),
    ]);

/** After a complete pull up to `version`, the server's copies stand in for what was accepted. */
export const settleAccepted = async (change, version, now) => {
    const { tx } = change;
    const done = await tx.all("SELECT seq FROM outbox WHERE state = 'accepted' AND version <= ?", [
        version,
    ]);
    if (done.length === 0) return false;
    const seqs = done.map(item => item.seq);
    await tx.run(`UPDATE outbox SET state = 'settled' WHERE seq ${IN_LIST}`, [list(seqs)]);
    await withdrawDocuments(change, seqs);
    await withdrawEdits(change, OUTDATED_EDITS);
    const oldest = `SELECT seq FROM outbox WHERE state = 'settled' ORDER BY seq ${LIMIT}`;
    await tx.run(`DELETE FROM outbox WHERE seq IN (${oldest}) AND acceptedAt < ?`, [
        2 * seqs.length,
        now - KEEP_MS,
    ]);
    return true;
};

/** Sends the items that match `where` again, to be judged afresh. */
export const requeue = async (change, where, params = []) => {
    await change.tx.run(
        `UPDATE outbox SET state = 'pending', revision = ?, version = NULL WHERE ${where}`,
        [newRevision(), ...params],
    );
    await recount(change);
};

export const dropItem = async (change, seq) => {
    await withdrawDocuments(change, [seq]);
    await withdrawEdits(change, "outboxSeq = ?", [seq]);
    await change.tx.run("DELETE FROM outbox WHERE seq = ?", [seq]);
    await recount(change);
};
