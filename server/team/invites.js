import { INVITE_LIFETIME_MS } from "../../src/Protocol/signIn.js";
import { newId } from "../../src/Rules/ids.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { hashOfToken, newLink } from "../signIn/linkTokens.js";
import { findUser, userIdOf } from "../signIn/users.js";
import { readRow } from "../books/openBooks.js";
import { DAY } from "../durations.js";
import { inviteLetter } from "../mail/letters.js";
import { deliver } from "../mail/mailer.js";
import { changeTeam, checkLocations, manageTeam } from "./memberships.js";

/** Inviting an address again renews its invite, and the earlier link stops working. */
export const inviteMember = async (app, owner, { email, role, locationIds }) => {
    const { vault, clock } = app;
    const inviteeId = userIdOf(vault, email);
    const { token, link, tokenHash } = newLink(app, "invite");

    const { id, businessName } = await manageTeam(vault, owner, async ({ books, find, save }) => {
        if (await find({ userId: inviteeId, status: "active" })) {
            throw new Refusal("alreadyMember", {}, "email");
        }
        await checkLocations(books, locationIds);
        const id = (await find({ inviteeId, status: "invited" }))?.id ?? newId();
        const invite = { inviteeId, tokenHash, expiresAt: clock() + INVITE_LIFETIME_MS };
        await save(
            id,
            {
                userId: null,
                email,
                role,
                locationIds,
                status: "invited",
                expiresAt: invite.expiresAt,
            },
            invite,
        );
        return { id, businessName: (await books.row("business", owner.businessId)).name };
    });

    // The invite stands even if the mail fails, since its link can be shared by hand.
    const days = INVITE_LIFETIME_MS / DAY;
    const sent = await deliver(app, inviteLetter({ to: email, link, days, businessName, role }));
    return { id, token, link, mailed: sent && !app.mailer.onlyPrints };
};

const openInvites = (db, now) =>
    db
        .selectFrom("memberships")
        .select(["id", "businessId", "role"])
        .where("status", "=", "invited")
        .where("expiresAt", ">", now);

export const openInvitesOf = (db, user, now) =>
    openInvites(db, now).where("inviteeId", "=", user.id).execute();

/** What the holder of an invite's link is asked to accept. */
export const describeInvite = async ({ vault, clock }, token) => {
    const invite = await openInvites(vault.db, clock())
        .where("tokenHash", "=", hashOfToken(vault, token))
        .executeTakeFirst();
    if (!invite) throw new Refusal("inviteExpired");
    const { businessId, role } = invite;
    const { name } = await readRow(vault, vault.db, businessId, "business", businessId);
    return { businessName: name, role };
};

const claimOf = (vault, user, { token, inviteId }) => {
    if (token) return { tokenHash: hashOfToken(vault, token) };
    if (!user.emailVerified) throw new Refusal("emailNotProven");
    return { id: inviteId, inviteeId: user.id };
};

/** Resolves to the business's id, also when the same user repeats the request after a lost reply. */
export const acceptInvite = ({ vault, clock }, userId, request) =>
    vault.transaction(async trx => {
        const user = await findUser(vault, trx, userId);
        const claim = claimOf(vault, user, request);
        const found = trx.selectFrom("memberships").where(eb => eb.and(claim));
        const { businessId } = (await found.select("businessId").executeTakeFirst()) ?? {};
        if (!businessId) throw new Refusal("inviteExpired");

        await changeTeam(vault, trx, { businessId, userId }, async ({ find, save }) => {
            // Read again under the lock: someone else may have just used or withdrawn it.
            const invite = await find(claim);
            if (invite?.status === "active" && invite.userId === userId) return;
            if (invite?.status !== "invited" || invite.expiresAt <= clock()) {
                throw new Refusal("inviteExpired");
            }
            const earlier = await find({ userId });
            if (earlier?.status === "active") throw new Refusal("alreadyMember");
            // A user has one membership in a business, so one who returns lets go of the old one.
            if (earlier) await save(earlier.id, { userId: null });
            await save(invite.id, { userId, email: user.email, status: "active" });
        });
        return businessId;
    });
