import { newId } from "../../src/Rules/ids.js";
import { mergeRows, stampOf } from "../../src/Rules/records/edits.js";
import { accessLost } from "../../src/Rules/sync/givenBack.js";
import { userIdOf } from "../signIn/users.js";

/** A user has one membership in a business. */
const ifFree = async (team, userId) => (userId && !(await team.find({ userId })) ? userId : null);

/**
 * A member whom the server does not know gets no access. They are listed with an invite that has
 * expired, for the owner to send again. Another server knew them by another id, which their records
 * still carry, so a removed member keeps that id and their name.
 */
const listAgain = async (vault, team, given) => {
    const { id, userId, name, email, role, locationIds, status } = given;
    const details = { name, email, role, locationIds };
    const inviteeId = userIdOf(vault, email);
    const isBack =
        (await team.find({ userId: inviteeId, status: "active" })) ??
        (await team.find({ inviteeId, status: "invited" }));
    const isInvited = status !== "removed" && role !== "owner" && !isBack;
    const isPast = !isInvited || (userId && userId !== inviteeId);
    if (isPast) {
        await team.save(id, { ...details, userId: await ifFree(team, userId), status: "removed" });
    }
    if (isInvited) {
        const invite = { ...details, userId: null, status: "invited", expiresAt: 0 };
        await team.save(isPast ? newId() : id, invite, { inviteeId, expiresAt: 0 });
    }
};

/** Takes a member back from an owner's device: their name, a removal or a demotion, and never a grant. */
export const takeMemberBack = async (vault, team, given) => {
    const { books } = team;
    const current = await books.row("member", given.id);
    if (!current) return listAgain(vault, team, given);
    if (JSON.stringify(current) === JSON.stringify(given)) return;
    const { name, stamps, createdAt } = given;
    // Written even if unchanged, so that the owner's device is sent the copy that counts.
    books.records.putRow(
        "member",
        name ? mergeRows(current, { name, stamps, createdAt }) : current,
    );
    for (const [field, value] of Object.entries(accessLost(current, given))) {
        // Someone who joined after the backup must still be told of their removal.
        const joined = field === "status" && !current.userId;
        const patch = {
            [field]: value,
            ...(joined && { userId: await ifFree(team, given.userId) }),
        };
        await team.save(given.id, patch, {}, stampOf(given, field));
    }
};
