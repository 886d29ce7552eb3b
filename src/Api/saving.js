import { findRow } from "../Database/rows.js";
import { newId } from "../Rules/ids.js";
import { OPERATIONS } from "../Rules/records/registry.js";
import { insist } from "../Rules/Refusal.js";
import { act } from "./act.js";
import { fixRefused } from "./sync/fixing.js";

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
        const isUnchanged = current && !extra && Object.keys(patch).length === 0;
        // An edit is stamped later than the version that it edits, whatever this clock says.
        const stamp = tools.stamp();
        const at = Math.max(stamp.at, (current?.updatedAt ?? 0) + 1, extra?.at ?? 0);
        const payload = { ...stamp, ...extra, at, rowId, isNew: !current, patch };
        const isJoined =
            current && (await fixRefused(shop, tools.change, { op, payload, current }));
        return isJoined || isUnchanged ? null : payload;
    });
    return findRow(shop.db, kind, rowId);
};
