import { putEdits, requeue, UNACCEPTED } from "../Database/outbox.js";
import { findRow } from "../Database/rows.js";
import { worldOf } from "../Database/world.js";
import { newId } from "../Rules/ids.js";
import { OPERATIONS } from "../Rules/records/registry.js";
import { runOperation } from "../Rules/records/operations.js";
import { insist } from "../Rules/Refusal.js";
import { act } from "./act.js";

const comparable = value =>
    JSON.stringify(value === "" || value === false ? null : (value ?? null));

const changedFields = (current, fields) =>
    Object.fromEntries(
        Object.entries(fields).filter(([name, value]) => {
            // A new row takes `false` too, since some of its defaults are true.
            if (value === undefined || (!current && value === false)) return value !== undefined;
            return comparable(value) !== comparable(current?.[name]);
        }),
    );

/**
 * Editing a row whose save the server refused is how that refusal is fixed: the edit joins the
 * refused item, which goes again. That item keeps its stamp, so that it undoes no later edit.
 * Returns true if that says it all: only for a new row, which has no other edits to win against.
 */
const fixRefused = async (shop, { tx, change }, op, payload) => {
    const { kind } = OPERATIONS[op];
    const unaccepted = await tx.all(
        `SELECT seq, state, payload, body FROM edits JOIN outbox ON seq = outboxSeq
        WHERE kind = ? AND edits.id = ? AND op = ? AND ${UNACCEPTED}`,
        [kind, payload.rowId, op],
    );
    const refused = unaccepted.filter(item => item.state === "refused");
    if (refused.length === 0) return false;
    const judged = await runOperation(worldOf(tx, shop), { id: newId(), op, payload });
    let createsRow = false;
    for (const item of refused) {
        const before = JSON.parse(item.payload);
        createsRow ||= before.isNew;
        const patch = { ...before.patch, ...judged.payload.patch };
        const amended = JSON.stringify({ ...before, patch });
        await tx.run("UPDATE outbox SET payload = ? WHERE seq = ?", [amended, item.seq]);
        await putEdits(change, item.seq, [{ ...JSON.parse(item.body), patch }]);
        await requeue(change, "seq = ?", [item.seq]);
    }
    return createsRow && refused.length === unaccepted.length && judged.documents.length === 1;
};

/**
 * Creates a row or, given its `id`, edits it. An edit sends only the fields that differ.
 * `prepare(tools, current, fields)` may return other `fields` and `extra` payload. Returns the row.
 */
export const saveRow = async (shop, op, { id, ...given }, prepare) => {
    const { kind } = OPERATIONS[op];
    const rowId = id ?? newId(shop.now());
    await act(shop, op, async tools => {
        const current = await findRow(tools.tx, kind, rowId);
        insist(current || !id, "notFound");
        const { fields = given, extra } = (await prepare?.(tools, current, given)) ?? {};
        const patch = changedFields(current, fields);
        if (current && !extra && Object.keys(patch).length === 0) return null;
        // An edit is stamped later than the version that it edits, whatever this clock says.
        const stamp = tools.stamp();
        const at = Math.max(stamp.at, (current?.updatedAt ?? 0) + 1, extra?.at ?? 0);
        const payload = { ...stamp, ...extra, at, rowId, isNew: !current, patch };
        return current && (await fixRefused(shop, tools, op, payload)) ? null : payload;
    });
    return findRow(shop.db, kind, rowId);
};
