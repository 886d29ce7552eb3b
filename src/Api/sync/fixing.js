import { KINDS } from "../../Database/areas.js";
import { putEdits, requeue, UNACCEPTED } from "../../Database/outbox.js";
import { worldOf } from "../../Database/world.js";
import { newId } from "../../Rules/ids.js";
import { only } from "../../Rules/records/only.js";
import { runOperation } from "../../Rules/records/operations.js";
import { OPERATIONS } from "../../Rules/records/registry.js";
import { Refusal } from "../../Rules/Refusal.js";

// Editing a row whose save the server refused is how that refusal is fixed.

const unacceptedSaves = async (db, kind, rowId) => {
    const items = await db.all(
        `SELECT seq, outbox.id, op, state, payload, body FROM edits JOIN outbox ON seq = outboxSeq
        WHERE kind = ? AND edits.id = ? AND ${UNACCEPTED}`,
        [kind, rowId],
    );
    return items
        .filter(({ op }) => OPERATIONS[op].kind === kind)
        .map(item => ({ ...item, payload: JSON.parse(item.payload) }));
};

const isRefused = item => item.state === "refused";

/** The refusal of a field that a save would meet on the server, as far as this device can tell. */
const clashOf = async (shop, db, { id, op, payload }) => {
    const { table } = KINDS[OPERATIONS[op].kind];
    const { base } = await db.get(`SELECT base FROM ${table} WHERE id = ?`, [payload.rowId]);
    const world = worldOf(db, shop);
    const onServer = payload.isNew ? null : JSON.parse(base);
    const row = (kind, rowId) => (rowId === payload.rowId ? onServer : world.row(kind, rowId));
    return runOperation({ ...world, row }, { id, op, payload }).then(
        () => null,
        error => (error instanceof Refusal ? error.field && error : Promise.reject(error)),
    );
};

/** Throws the clash for which a row still stands refused, so that its form does not say "Saved". */
export const insistFixed = async (shop, kind, id) => {
    for (const item of (await unacceptedSaves(shop.db, kind, id)).filter(isRefused)) {
        const clash = await clashOf(shop, shop.db, item);
        if (clash) throw clash;
    }
};

/**
 * A refused item takes on the row's present values and this edit, and goes again unless it still clashes.
 * It keeps its stamp, so that it undoes no later edit. Returns true if that says it all: only for a new
 * row, which has no other edits to win against.
 */
export const fixRefused = async (shop, change, { op, payload, current }) => {
    const { tx } = change;
    const unaccepted = await unacceptedSaves(tx, OPERATIONS[op].kind, payload.rowId);
    const refused = unaccepted.filter(isRefused);
    if (refused.length === 0) return false;
    const judged = await runOperation(worldOf(tx, shop), { id: newId(), op, payload });
    for (const item of refused) {
        const { patch: before } = item.payload;
        const patch = { ...before, ...only(current, Object.keys(before)), ...judged.payload.patch };
        const amended = { ...item.payload, patch };
        await tx.run("UPDATE outbox SET payload = ? WHERE seq = ?", [
            JSON.stringify(amended),
            item.seq,
        ]);
        await putEdits(change, item.seq, [{ ...JSON.parse(item.body), patch }]);
        const clash = await clashOf(shop, tx, { ...item, payload: amended });
        if (!clash) await requeue(change, "seq = ?", [item.seq]);
    }
    const createsRow = refused.some(item => item.payload.isNew);
    return createsRow && refused.length === unaccepted.length && judged.documents.length === 1;
};
