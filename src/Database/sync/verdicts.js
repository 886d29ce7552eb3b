import { DAY_MS } from "../../Rules/dates.js";
import { OPERATIONS } from "../../Rules/records/registry.js";
import { DECIDED } from "../../Rules/sync/decision.js";
import { IN_LIST, LIMIT, list } from "../connection.js";
import { recount, requeue, UNACCEPTED, withdrawDocuments, withdrawEdits } from "../outbox.js";

/** An owner's device gives a server back the records themselves, so it need not keep its items for ever. */
const OWNER_KEEPS_MS = 30 * DAY_MS;

const UNSETTLED = `SELECT seq FROM outbox WHERE ${UNACCEPTED} OR state = 'accepted'`;

// What a delivery brought stays on its order for as long as the server has yet to take that order.
const OUTDATED_EDITS = `outboxSeq NOT IN (${UNSETTLED}) AND NOT EXISTS
    (SELECT 1 FROM orders JOIN edits AS own ON own.kind = 'order' AND own.id = orders.id
    WHERE orders.id = edits.id AND base = 'null' AND own.outboxSeq IN (${UNSETTLED}))`;

const HAS_SERVERS_COPY =
    "EXISTS (SELECT 1 FROM documents WHERE documents.id = outbox.id AND outboxSeq IS NULL)";

/** SQL for the owner's decisions on an outbox item that was held. */
export const DECISIONS = `SELECT 1 FROM documents
    WHERE documents.id > outbox.id AND documents.id < outbox.id || ';' AND documents.id LIKE '%${DECIDED}'`;

/** An item that the server once had, and has not taken again, owns its effects anew. */
const reclaimEffects = async (tx, { seq, id, op, payload }) => {
    if (!(await tx.get(`SELECT 1 FROM outbox WHERE seq = ? AND ${HAS_SERVERS_COPY}`, [seq])))
        return;
    await tx.run(
        `UPDATE documents SET outboxSeq = ?
        WHERE id = ? OR (id > ? AND id < ? AND NOT instr(id, ':'))`,
        [seq, id, `${id}.`, `${id}/`],
    );
    const { kind } = OPERATIONS[op];
    if (!kind) return;
    const { rowId, patch, at, isNew } = JSON.parse(payload);
    const edit = JSON.stringify({ kind, id: rowId, patch, at, isNew });
    await tx.run("INSERT OR IGNORE INTO edits VALUES (?, ?, ?, ?)", [seq, kind, rowId, edit]);
};

/** `isSame` says that the server's documents for the accepted items equal this device's. */
export const recordVerdicts = async (change, items, { results, version, now, isSame }) => {
    const { tx } = change;
    for (const status of ["accepted", "held", "doubled"]) {
        const seqs = items.filter((_, n) => results[n].status === status).map(item => item.seq);
        if (seqs.length === 0) continue;
        const remark = status === "accepted" ? null : status;
        await tx.run(
            `UPDATE outbox SET state = 'accepted', version = ?, acceptedAt = ?, remark = ?, isSame = ?,
                lastError = NULL WHERE seq ${IN_LIST}`,
            [version, now, remark, Number(isSame && !remark), list(seqs)],
        );
    }
    for (const [n, { status, error }] of results.entries()) {
        if (!error) continue;
        await tx.run(
            "UPDATE outbox SET state = ?, attempts = attempts + 1, lastError = ? WHERE seq = ?",
            [status, JSON.stringify(error), items[n].seq],
        );
        if (status === "refused") await reclaimEffects(tx, items[n]);
    }
    await recount(change);
};

/** Once this device has all up to `version`, the server's copies stand in for what was accepted. */
export const settleAccepted = async (change, version) => {
    const { tx, meta } = change;
    // An owner's device may have given back what was refused here.
    if (change.counts.refused > 0)
        await requeue(change, `state = 'refused' AND ${HAS_SERVERS_COPY}`);
    const due = "state = 'accepted' AND version <= ?";
    const done = await tx.all(`SELECT seq FROM outbox WHERE ${due}`, [version]);
    if (done.length === 0) return false;
    const seqs = done.map(item => item.seq);
    await tx.run(
        `UPDATE documents SET outboxSeq = NULL
        WHERE outboxSeq IN (SELECT seq FROM outbox WHERE ${due} AND isSame)`,
        [version],
    );
    await tx.run(`UPDATE outbox SET state = 'settled' WHERE seq ${IN_LIST}`, [list(seqs)]);
    await withdrawDocuments(change, seqs);
    await withdrawEdits(change, OUTDATED_EDITS);
    if (meta.member.role === "owner") {
        const oldest = `SELECT seq FROM outbox WHERE state = 'settled' AND remark IS NULL ORDER BY seq ${LIMIT}`;
        await tx.run(`DELETE FROM outbox WHERE seq IN (${oldest}) AND acceptedAt < ?`, [
            2 * seqs.length,
            meta.syncedAt - OWNER_KEEPS_MS,
        ]);
    }
    return true;
};
