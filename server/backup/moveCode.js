import { newId, readableCode } from "../../src/Rules/ids.js";
import { insist } from "../../src/Rules/Refusal.js";
import { DAY } from "../durations.js";
import { findUser } from "../signIn/users.js";
import { changeTeam } from "../team/memberships.js";

export const MOVE_CODE_DAYS = 7;

const hashOf = (vault, code) =>
    vault.accountKeys.hash(`move ${code.toUpperCase().replace(/[\s-]/g, "")}`);

/** A one-time code, with which an owner puts the shop on their device onto this server. */
export const issueMoveCode = async (vault, now = Date.now()) => {
    const code = Array.from({ length: 4 }, () => readableCode(4)).join("-");
    const stored = { tokenHash: hashOf(vault, code), expiresAt: now + MOVE_CODE_DAYS * DAY };
    await vault.db.insertInto("moveCodes").values(stored).execute();
    return code;
};

const useCode = async ({ vault, clock }, trx, code) => {
    const { numDeletedRows } = await trx
        .deleteFrom("moveCodes")
        .where("tokenHash", "=", hashOf(vault, code))
        .where("expiresAt", ">", clock())
        .executeTakeFirst();
    insist(numDeletedRows > 0n, "badMoveCode", {}, "code");
};

/**
 * Starts a business under the id that it had elsewhere, with its owner and nothing else. To the
 * owner's device this is then a server that has gone back in time, and it gives back all the rest.
 */
export const moveIn = (app, userId, { code, business, owner }) =>
    app.vault.transaction(async trx => {
        const { vault } = app;
        const businessId = business.id;
        await useCode(app, trx, code);
        // Memberships outlive the purge of a deleted business.
        const known = trx
            .selectFrom("memberships")
            .select("id")
            .where("businessId", "=", businessId);
        insist(!(await known.executeTakeFirst()), "businessKnown");
        // The owner's device has the first prefix already.
        await trx.insertInto("businesses").values({ id: businessId, devices: 1 }).execute();
        const { email } = await findUser(vault, trx, userId);
        await changeTeam(vault, trx, { businessId, userId }, async ({ books, save }) => {
            await books.putRow("business", { ...business, ownerId: userId });
            const { name, locationIds } = owner;
            const member = { userId, name, email, role: "owner", locationIds, status: "active" };
            await save(business.ownerId === userId ? owner.id : newId(), member);
        });
    });
