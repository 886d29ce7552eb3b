import { Refusal } from "../../src/Rules/Refusal.js";
import { MINUTE } from "../durations.js";
import { signInLetter } from "../mail/letters.js";
import { deliver } from "../mail/mailer.js";
import { hashOfToken, newLink } from "./linkTokens.js";
import { endSessionsOf, findSession, startSession } from "./sessions.js";
import { addUser, lockUser, updateUser, userIdOf } from "./users.js";

export const LINK_LIFETIME = 15 * MINUTE;

/** Any address gets a link, so the reply does not tell who has an account. */
export const sendMagicLink = async (app, email) => {
    const { vault, clock } = app;
    const { link, tokenHash } = newLink(app, "sign-in");
    const sealed = vault.accountKeys.seal(email);
    await vault.db
        .insertInto("signInLinks")
        .values({ tokenHash, sealed, expiresAt: clock() + LINK_LIFETIME })
        .execute();
    const letter = signInLetter({ to: email, link, minutes: LINK_LIFETIME / MINUTE });
    if (!(await deliver(app, letter))) throw new Refusal("mailFailed");
};

/**
 * Anyone can register any address. At its first proof, the password and sessions from before are
 * therefore dropped, unless the proof comes from one of those very sessions.
 */
const recordProof = async (trx, user, callerSessionId) => {
    const caller = callerSessionId && (await findSession(trx, callerSessionId));
    if (caller?.userId !== user.id) {
        await updateUser(trx, user.id, { passwordHash: null });
        await endSessionsOf(trx, user.id);
    }
    await updateUser(trx, user.id, { emailVerified: 1 });
};

export const redeemMagicLink = (app, token, callerSessionId) =>
    app.vault.transaction(async trx => {
        const { vault, clock } = app;
        const link = await trx
            .deleteFrom("signInLinks")
            .where("tokenHash", "=", hashOfToken(vault, token))
            .where("expiresAt", ">", clock())
            .returning("sealed")
            .executeTakeFirst();
        if (!link) throw new Refusal("linkExpired");

        const email = vault.accountKeys.unseal(link.sealed);
        await addUser(vault, trx, { email });
        const user = await lockUser(vault, trx, userIdOf(vault, email));
        if (!user.emailVerified) await recordProof(trx, user, callerSessionId);
        return startSession(app, trx, user.id, { provenAt: clock() });
    });
