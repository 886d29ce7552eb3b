import { DAY } from "../durations.js";
import { BUSINESS_TABLES } from "../storage/tables.js";

/** Long enough for every request that was under way to have ended. */
const PURGE_DELAY = DAY;

/**
 * Closes a business at once. Each membership stays as a marker that outlives the purge, so that
 * a device which has been away for months still learns to wipe its copy.
 */
export const closeBusiness = async (trx, businessId, now) => {
    await trx
        .updateTable("businesses")
        .set({ deletionRequestedAt: now })
        .where("id", "=", businessId)
        .execute();

    const members = trx
        .selectFrom("memberships")
        .select("userId")
        .where("businessId", "=", businessId)
        .where("status", "=", "active");
    await trx.deleteFrom("sessions").where("userId", "in", members).execute();

    await trx
        .deleteFrom("memberships")
        .where("businessId", "=", businessId)
        .where("userId", "is", null)
        .execute();
    await trx
        .updateTable("memberships")
        .set({ status: "deleted", role: "", locationIds: "[]" })
        .set({ inviteeId: null, tokenHash: null, expiresAt: null })
        .where("businessId", "=", businessId)
        .execute();
};

export const requestDeletion = ({ vault, clock }, businessId) =>
    vault.transaction(trx => closeBusiness(trx, businessId, clock()));

export const deletedBusinessIdsOf = async (db, userId) => {
    const markers = await db
        .selectFrom("memberships")
        .select("businessId")
        .where("userId", "=", userId)
        .where("status", "=", "deleted")
        .execute();
    return markers.map(marker => marker.businessId);
};

/** Erases every business whose delay has passed, and resolves to how many there were. */
export const purgeDeleted = async ({ vault, clock }) => {
    const due = await vault.db
        .selectFrom("businesses")
        .select("id")
        .where("deletionRequestedAt", "<=", clock() - PURGE_DELAY)
        .execute();
    for (const { id } of due) {
        await vault.transaction(async trx => {
            const { numDeletedRows } = await trx
                .deleteFrom("businesses")
                .where("id", "=", id)
                .where("deletionRequestedAt", "is not", null)
                .executeTakeFirst();
            // Another process has purged it.
            if (numDeletedRows === 0n) return;
            for (const table of Object.keys(BUSINESS_TABLES)) {
                await trx.deleteFrom(table).where("businessId", "=", id).execute();
            }
        });
    }
    return due.length;
};
