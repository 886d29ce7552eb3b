import { runOperation } from "../../Rules/records/operations.js";
import { Refusal } from "../../Rules/Refusal.js";
import { withFormerRights } from "../../Rules/sync/held.js";
import { worldOf } from "../world.js";

const ITEMS = `SELECT id, op, payload FROM outbox
    WHERE seq > coalesce((SELECT seq FROM outbox
        WHERE id = ? OR coalesce(payload ->> 'enteredAt', payload ->> 'at') <= ?
        ORDER BY seq DESC LIMIT 1), 0)
    AND remark IS NOT 'doubled'
    AND NOT EXISTS (SELECT 1 FROM documents WHERE documents.id = outbox.id AND kind <> 'partial')
    AND payload ->> 'currency' = ? ORDER BY seq`;

/**
 * Documents leave the device that made them while they wait for the owner's review, or when its
 * member moves to another location. Their cash is still in the drawer, so those made after a close
 * are worked out again from the outbox.
 */
export const withdrawnDocuments = async (db, shop, { since, afterId = null }) => {
    const items = await db.all(ITEMS, [afterId, since, shop.business.currency]);
    if (items.length === 0) return [];
    const found = new Map();
    const present = await withFormerRights(worldOf(db, shop), shop.userId);
    const world = {
        ...present,
        business: { ...shop.business, plan: "pro", closedThrough: null },
        document: async id => found.get(id) ?? present.document(id),
    };
    for (const { id, op, payload } of items) {
        try {
            const { documents } = await runOperation(world, {
                id,
                op,
                payload: JSON.parse(payload),
            });
            for (const doc of documents) found.set(doc.id, doc);
        } catch (error) {
            // What it refers to has gone too, so its amount cannot be known.
            if (!(error instanceof Refusal)) throw error;
        }
    }
    return [...found.values()];
};
