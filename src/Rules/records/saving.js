import * as v from "valibot";
import { can } from "../business/roles.js";
import * as f from "../fields.js";
import { applyEdit } from "./edits.js";
import { NAMED_LISTS } from "./namedLists.js";
import { only } from "./only.js";
import { insist } from "../Refusal.js";
import * as p from "./parts.js";

/** The fields of `row` that `patch` names. Of a PIN, only that there is one. */
const loggedFields = (patch, row) =>
    Object.fromEntries(
        Object.keys(patch).map(name => [name, name === "pin" || (row[name] ?? null)]),
    );

/** What Activity shows of an edit: its `patch`, and what those fields held `before`. */
export const editDocument = (world, id, stamp, { kind, row, current, patch, isNew }) =>
    p.newDocument(world, id, "edit", {
        ...p.stampFrom(stamp),
        entity: kind,
        entityId: row.id,
        name: row.name ?? row.number ?? row.category ?? row.email,
        party: kind === "contact" ? row.kind : undefined,
        locationId: row.locationId,
        amount: row.amount,
        method: row.method,
        rowDate: row.date,
        isNew,
        patch: isNew ? undefined : loggedFields(patch, { ...patch, ...only(row, NAMED_LISTS) }),
        before: isNew || !current ? undefined : loggedFields(patch, current),
    });

/**
 * The operation that creates or edits one kind of row. `check(world, next, current, payload)`
 * sees the row as it would become, and may return further records to write. `catchUp(world, row)`
 * returns the edits that a new row is owed by records that arrived before it.
 */
export const saving = ({ kind, fields, defaults, required, extra, check, catchUp, ...rest }) => ({
    ...rest,
    kind,
    schema: v.strictObject({
        ...p.stamp,
        rowId: f.id,
        isNew: v.boolean(),
        patch: v.partial(v.strictObject(fields)),
        ...extra,
    }),
    async run(world, id, payload) {
        const { rowId, isNew, patch, at } = payload;
        const current = await world.row(kind, rowId);
        if (isNew) {
            insist(!current || current.standIn, "invalid", { path: "rowId" });
            for (const field of required) insist(patch[field] !== undefined, "required", {}, field);
        } else {
            p.present(world, current);
        }
        const change = { kind, id: rowId, patch, at, isNew };
        const row = applyEdit(current, change, defaults);
        const further = (await check?.(world, row, current, payload, id)) ?? [];
        const logged = editDocument(world, id, payload, { kind, row, current, patch, isNew });
        const owed = isNew && catchUp ? await catchUp(world, row) : [];
        return { documents: [logged, ...further], edits: [change, ...owed] };
    },
});

/** A member with no name is logged by their email, which is for the owner alone. */
const withoutEmail = doc => {
    const [patch, before] = [doc.patch, doc.before].map(all => all && { ...all, email: undefined });
    return { ...doc, name: doc.name?.includes("@") ? undefined : doc.name, patch, before };
};

/** The document that logs a change to a row. Nothing follows from it. */
export const edit = {
    kind: "edit",
    group: "changes",
    sheet: "activity",
    shownTo: (member, doc) =>
        doc.entity === "member" && !can(member, "manageBusiness") ? withoutEmail(doc) : doc,
};
