import { prepared } from "../storage/prepared.js";
import { inChunks, replacing } from "./sealedRecords.js";

const refusalsAmong = prepared((trx, businessId, ids) =>
    trx
        .selectFrom("refusals")
        .selectAll()
        .where("businessId", "=", businessId)
        .where("id", "in", ids),
);

/**
 * A refusal is kept for its item's `revision`, so a repeat gets the same answer while a retry, which
 * has a new revision, is judged afresh.
 */
export const openRefusals = async ({ trx, keys, businessId }, ids) => {
    const earlier = new Map();
    const fresh = new Map();
    await inChunks(ids, async chunk => {
        for (const row of await refusalsAmong(trx, businessId, chunk)) earlier.set(row.id, row);
    });
    return {
        find({ id, revision }) {
            const kept = earlier.get(id);
            return kept && kept.revision === revision && JSON.parse(keys.unseal(kept.sealed));
        },

        keep({ id, revision }, verdict) {
            if (revision === undefined) return;
            fresh.set(id, { businessId, id, revision, sealed: keys.seal(JSON.stringify(verdict)) });
        },

        save: () =>
            inChunks([...fresh.values()], chunk =>
                trx
                    .insertInto("refusals")
                    .values(chunk)
                    .onConflict(replacing(["businessId", "id"], ["revision", "sealed"]))
                    .execute(),
            ),
    };
};
