import { Refusal } from "../../src/Rules/Refusal.js";
import { MINUTE } from "../durations.js";
import { signInLetter } from "../mail/letters.js";
import { deliver } from "../mail/mailer.js";
import { hashOfToken, newLink } from "./linkTokens.js";
import { endSessionsOf, findSession, startSession } from "./sessions.js";
import { addUser, lockUser, updateUser, userIdOf } from "./users.js";

export const LINK_LIFETIME = 15 * MINUTE;

export const makeSignInLink = async (app, email) => {
    const { vault, clock } = app;
    const { link, tokenHash } = newLink(app, "sign-in");
    const sealed = vault.accountKeys.seal(email);
    await vault.db
        .insertInto("signInLinks")
        .values({ tokenHash, sealed, expiresAt: clock() + LINK_LIFETIME })
        .execute();
    return link;
};

/**
 * Any address gets a link, so the reply does not tell who has an account. Resolves to whether it was
 * mailed, or only printed for the operator.
 */
export const sendMagicLink = async (app, email) => {
    const link = await makeSignInLink(app, email);
    const letter = signInLetter({ to: email, link, minutes: LINK_LIFETIME / MINUTE });
    if (!(await deliver(app, letter))) throw new Refusal("mailFailed");
    return !app.mailer.onlyPrints;
};

/**
 * Anyone can register any address. At its first proof, the password and sessions from before are
 * therefore dropped, unless the proof comes from one of those very sessions. Resolves to whether
 * a password was dropped.
 */
const recordProof = async (trx, user, callerSessionId) => {
    const caller = callerSessionId && (await findSession(trx, callerSessionId));
    const isStranger = caller?.userId !== user.id;
    if (isStranger) {
        await updateUser(trx, user.id, { passwordHash: null });
        await endSessionsOf(trx, user.id);
    }
    await updateUser(trx, user.id, { emailVerified: 1 });
    return isStranger && user.passwordHash !== null;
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
        const passwordDropped =
            !user.emailVerified && (await recordProof(trx, user, callerSessionId));
        return {
            ...(await startSession(app, trx, user.id, { provenAt: clock() })),
            passwordDropped,
        };
    });
