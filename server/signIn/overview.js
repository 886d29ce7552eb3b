import { readRow } from "../books/openBooks.js";
import { deletedBusinessIdsOf } from "../team/deletion.js";
import { openInvitesOf } from "../team/invites.js";
import { describeUser, findUser } from "./users.js";

/** All that the app needs to choose between Create business, Accept invite and Home. */
export const accountOverview = ({ vault, clock }, userId) =>
    vault.snapshot(async trx => {
        const nameOf = async id => (await readRow(vault, trx, id, "business", id)).name;
        const user = await findUser(vault, trx, userId);

        const memberships = await trx
            .selectFrom("memberships")
            .selectAll()
            .where("userId", "=", userId)
            .where("status", "=", "active")
            .orderBy("businessId")
            .execute();
        const businesses = [];
        for (const { businessId: id, role, locationIds } of memberships) {
            const name = await nameOf(id);
            businesses.push({ id, name, role, locationIds: JSON.parse(locationIds) });
        }

        // Registering an address proves nothing, so its invites are named only once it is proven.
        const open = await openInvitesOf(trx, user, clock());
        const hasUnprovenInvite = !user.emailVerified && open.length > 0;
        const invites = [];
        for (const { id, businessId, role } of hasUnprovenInvite ? [] : open) {
            invites.push({ id, businessName: await nameOf(businessId), role });
        }

        const deletedBusinessIds = await deletedBusinessIdsOf(trx, userId);
        return {
            user: describeUser(vault, user),
            businesses,
            invites,
            hasUnprovenInvite,
            deletedBusinessIds,
        };
    });
