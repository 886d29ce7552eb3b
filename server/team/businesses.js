import { newId } from "../../src/Rules/ids.js";
import { findUser } from "../signIn/users.js";
import { changeTeam, manageTeam } from "./memberships.js";

const ID_LENGTH = 21;

/** Makes the business, its first location and its owner together. Resolves to its id. */
export const createBusiness = (vault, userId, { locationName, requestId = newId(), ...details }) =>
    vault.transaction(async trx => {
        const businessId = vault.accountKeys
            .hash(`business ${userId} ${requestId}`)
            .slice(0, ID_LENGTH);
        const locationId = newId();
        const { email } = await findUser(vault, trx, userId);
        const { numInsertedOrUpdatedRows: made } = await trx
            .insertInto("businesses")
            .values({ id: businessId })
            .onConflict(conflict => conflict.doNothing())
            .executeTakeFirst();
        if (made === 0n) return businessId;

        await changeTeam(vault, trx, { businessId, userId }, async ({ books, save }) => {
            const business = { ...details, plan: "free", ownerId: userId };
            const location = { name: locationName, archived: false };
            await books.change({ userId, kind: "business", id: businessId, patch: business });
            await books.change({ userId, kind: "location", id: locationId, patch: location });
            const locationIds = [locationId];
            await save(newId(), { userId, email, role: "owner", locationIds, status: "active" });
        });
        return businessId;
    });

export const setPlan = (vault, owner, plan) =>
    manageTeam(vault, owner, async ({ books }) => {
        const { userId, businessId: id } = owner;
        if ((await books.row("business", id)).plan === plan) return;
        await books.change({ userId, kind: "business", id, patch: { plan } });
    });
