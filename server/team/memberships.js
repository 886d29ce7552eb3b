import { Refusal } from "../../src/Rules/Refusal.js";
import { changeBooks } from "../books/openBooks.js";

const COLUMNS = ["userId", "role", "locationIds", "status"];
const NO_INVITE = { inviteeId: null, tokenHash: null, expiresAt: null };

/**
 * Runs `work` under the business's lock. The memberships table decides access and the synced
 * member rows show the team on devices; `save` writes both, so they never differ.
 */
export const changeTeam = (vault, trx, { businessId, userId }, work) =>
    changeBooks(vault, trx, businessId, books => {
        const find = filter =>
            trx
                .selectFrom("memberships")
                .selectAll()
                .where(eb => eb.and({ businessId, ...filter }))
                .executeTakeFirst();

        const save = async (id, patch, invite = {}, at = undefined) => {
            const member = { ...(await books.row("member", id)), ...patch };
            const values = {
                ...Object.fromEntries(COLUMNS.map(column => [column, member[column]])),
                locationIds: JSON.stringify(member.locationIds),
                ...(member.status === "removed" ? NO_INVITE : invite),
            };
            await trx
                .insertInto("memberships")
                .values({ businessId, id, ...values })
                .onConflict(conflict => conflict.columns(["businessId", "id"]).doUpdateSet(values))
                .execute();
            await books.change({ userId, kind: "member", id, patch, at });
        };

        return work({ books, find, save });
    });

/** The same, for an owner's request. The business may have been deleted while it waited. */
export const manageTeam = (vault, owner, work) =>
    vault.transaction(trx =>
        changeTeam(vault, trx, owner, async team => {
            if (!(await team.find({ userId: owner.userId, status: "active" }))) {
                throw new Refusal("businessDeleted");
            }
            return work(team);
        }),
    );

export const checkLocations = async (books, locationIds) => {
    const known = new Set((await books.rows("location")).map(location => location.id));
    if (!locationIds.every(id => known.has(id))) {
        throw new Refusal("notYourLocation", {}, "locationIds");
    }
};

const findStaff = async (team, id) => {
    const membership = await team.find({ id });
    if (!membership) throw new Refusal("memberNotFound");
    if (membership.role === "owner") throw new Refusal("ownerStays");
    return membership;
};

export const changeMember = (vault, owner, id, patch) =>
    manageTeam(vault, owner, async team => {
        if ((await findStaff(team, id)).status === "removed") throw new Refusal("memberNotFound");
        await checkLocations(team.books, patch.locationIds ?? []);
        await team.save(id, patch);
    });

/** Removes a member or withdraws an invite. Doing it twice is harmless. */
export const removeMember = (vault, owner, id) =>
    manageTeam(vault, owner, async team => {
        const { status } = await findStaff(team, id);
        if (status !== "removed") await team.save(id, { status: "removed" });
    });
