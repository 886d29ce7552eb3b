import { LIMITS } from "../Rules/limits.js";
import { OPERATIONS } from "../Rules/records/registry.js";
import { IN_LIST, list } from "./connection.js";
import { putLocalDocuments, removeDocuments } from "./documents.js";
import { refreshEdited } from "./rows.js";

// An item is "pending" until the server answers. It is then "waiting" (for another record, and sent
// again), "refused" (until someone acts) or "accepted". Once a pull has brought the server's copies
// it is "settled", and is kept only in case the server goes back in time. The `remark` of an accepted
// item says that it is "held" for the owner, or "doubled" by another device's reversal.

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
    const { seq } = await change.tx.get(
        `INSERT INTO outbox (id, op, state, revision, payload) VALUES (?, ?, 'pending', ?, ?)
        RETURNING seq`,
        // Only an id that is derived can have been refused before.
        [id, op, OPERATIONS[op].idOf ? newRevision() : 0, JSON.stringify(payload)],
    );
    await putLocalDocuments(change, documents, seq);
    await putEdits(change, seq, edits);
    change.counts.pending += 1;
};

/** Takes away the documents that items wrote here and the server has not confirmed. */
export const withdrawDocuments = async (change, seqs) => {
    const sql = `SELECT id, body FROM documents WHERE outboxSeq ${IN_LIST}`;
    await removeDocuments(change, await change.tx.all(sql, [list(seqs)]));
};

export const withdrawEdits = async (change, where, params) => {
    const edits = await change.tx.all(`SELECT kind, id FROM edits WHERE ${where}`, params);
    await change.tx.run(`DELETE FROM edits WHERE ${where}`, params);
    await refreshEdited(change, edits);
};

export const countItems = db =>
    db.get(`SELECT (SELECT count(*) FROM outbox WHERE ${UNSENT}) AS pending,
        (SELECT count(*) FROM outbox WHERE state = 'refused') AS refused,
        (SELECT count(*) FROM outbox WHERE remark = 'doubled') AS doubled`);

export const recount = async change => Object.assign(change.counts, await countItems(change.tx));

/** The next unsent items after `seq` that are wanted, oldest first, with payloads of up to `characters` in all. */
export const nextBatch = async (db, { seq, characters, isWanted }) => {
    const sizes = await db.all(
        `SELECT seq, octet_length(payload) AS size FROM outbox WHERE seq IN
            (SELECT seq FROM outbox WHERE ${UNSENT} AND seq > ? ORDER BY seq LIMIT ${LIMITS.pushItems})
        ORDER BY seq`,
        [seq],
    );
    let room = characters;
    const fitting = sizes
        .filter(item => isWanted(item.seq))
        .filter(({ size }, n) => (room -= size) >= 0 || n === 0);
    if (fitting.length === 0) return [];
    return db.all(
        `SELECT seq, id, op, revision, payload FROM outbox WHERE seq ${IN_LIST} ORDER BY seq`,
        [list(fitting.map(item => item.seq))],
    );
};

/** The documents that these items wrote here, as JSON, in the order in which the server appends them. */
export const documentTextsOf = async (db, items) => {
    const sql = `SELECT body FROM documents WHERE outboxSeq ${IN_LIST} ORDER BY outboxSeq, key`;
    return (await db.all(sql, [list(items.map(item => item.seq))])).map(({ body }) => body);
};

/** Notes a failed sync on the oldest items. A long backlog is not written again at every try. */
export const recordFailure = (db, error) =>
    db.run(
        `UPDATE outbox SET attempts = attempts + 1, lastError = ?
        WHERE seq IN (SELECT seq FROM outbox WHERE state = 'pending' ORDER BY seq LIMIT 50)`,
        [JSON.stringify(error)],
    );

/** Sends the items that match `where` again, to be judged afresh. */
export const requeue = async (change, where, params = []) => {
    await change.tx.run(
        `UPDATE outbox SET state = 'pending', revision = ?, version = NULL, remark = NULL
        WHERE ${where}`,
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
