import { findDocument } from "../Database/documents.js";
import { enqueue } from "../Database/outbox.js";
import { findRow } from "../Database/rows.js";
import { worldOf } from "../Database/world.js";
import { newId } from "../Rules/ids.js";
import { runOperation } from "../Rules/records/operations.js";
import { madeAt } from "../Rules/records/stamp.js";
import { insist } from "../Rules/Refusal.js";
import { stampsFor } from "./stamps.js";

export const need = (shop, permission) => insist(shop.can(permission), "forbidden");

export const needHistory = shop => insist(shop.historyReady, "stillLoading");

export const mustFind = async (db, kind, id, field = null) => {
    const row = await findRow(db, kind, id);
    insist(row, id ? "notFound" : "required", {}, field);
    return row;
};

/** What an action builds its payload with, inside its transaction. */
export const toolsFor = (shop, change) => ({
    tx: change.tx,
    change,
    ...stampsFor(shop, change),

    /** The next number of a series on this device, such as A-0042 or A-P0007. */
    number(series = "") {
        const counter = (change.meta[`last${series}`] = (change.meta[`last${series}`] ?? 0) + 1);
        return `${change.meta.prefix}-${series}${String(counter).padStart(4, "0")}`;
    },
});

/**
 * Does one action: `build` makes its payload, the rules judge it, and one transaction writes its
 * effects and its outbox item. Returns the action's document, or null if `build` found nothing to do.
 * An `id` that has been used gives back the earlier document, so that a double tap acts once.
 */
export const act = (shop, op, build, id = null) =>
    shop.books.change(
        async change => {
            const done = id && (await findDocument(change.tx, id));
            if (done) return done;
            insist(shop.business, "stillLoading");
            const payload = await build(toolsFor(shop, change));
            if (!payload) return null;
            const item = { id: id ?? newId(madeAt(payload)), op, payload };
            const outcome = await runOperation(worldOf(change.tx, shop), item);
            await enqueue(change, item, outcome);
            return outcome.documents[0];
        },
        { isLocal: true },
    );
