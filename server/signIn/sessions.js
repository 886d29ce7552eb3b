import { nanoid } from "nanoid";
import { Refusal } from "../../src/Rules/Refusal.js";
import { DAY, MINUTE } from "../durations.js";
import { describeUser, findUser } from "./users.js";

export const ACCESS_LIFETIME = 15 * MINUTE;
export const SESSION_LIFETIME = 180 * DAY;

const readToken = ({ jwt }, token) => {
    try {
        return jwt.verify(token);
    } catch ({ code }) {
        return { isForeign: code === "FAST_JWT_INVALID_SIGNATURE" };
    }
};

/** Whether a server with another key gave this token out. */
export const isForeignToken = (app, token) => readToken(app, token).isForeign === true;

/** Whose a refresh token is: `{ userId, sessionId, generation }`, or null if it is not ours. */
export const readRefreshToken = (app, token) => {
    const claims = readToken(app, token);
    return claims.use === "refresh" ? claims : null;
};

/** `{ userId, sessionId }` from a request's unexpired access token, or null. */
export const readAccessToken = (app, request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const [userId, sessionId, expiresAt] = readToken(app, token).a ?? [];
    return expiresAt > app.clock() ? { userId, sessionId } : null;
};

export const findSession = (db, id) =>
    db.selectFrom("sessions").selectAll().where("id", "=", id).executeTakeFirst();

const sessionReply = async ({ jwt, clock, vault }, trx, { id: sessionId, userId, generation }) => ({
    // This one goes with every request, so it is short.
    accessToken: jwt.sign({ a: [userId, sessionId, clock() + ACCESS_LIFETIME] }),
    refreshToken: jwt.sign({ use: "refresh", userId, sessionId, generation }),
    user: describeUser(vault, await findUser(vault, trx, userId)),
});

/** `provenAt` marks a session that began with a link from the user's own mailbox. */
export const startSession = async (app, trx, userId, { provenAt = null } = {}) => {
    const expiresAt = app.clock() + SESSION_LIFETIME;
    const session = { id: nanoid(16), userId, generation: 0, provenAt, expiresAt };
    await trx.insertInto("sessions").values(session).execute();
    return sessionReply(app, trx, session);
};

export const endSession = (db, id) => db.deleteFrom("sessions").where("id", "=", id).execute();

export const endSessionsOf = (trx, userId, { except = "" } = {}) =>
    trx.deleteFrom("sessions").where("userId", "=", userId).where("id", "!=", except).execute();

/**
 * Trades a refresh token for the next one. The reply may be lost, so a token keeps yielding the
 * same successor until that successor is used. Anything older means that two parties hold the
 * session, and ends it. Resolves to null when the token is refused.
 */
export const renewSession = (app, { sessionId, generation }) =>
    app.vault.transaction(async trx => {
        const now = app.clock();
        const session = await trx
            .updateTable("sessions")
            .set({ generation: generation + 1, expiresAt: now + SESSION_LIFETIME })
            .where("id", "=", sessionId)
            .where("generation", "in", [generation, generation + 1])
            .where("expiresAt", ">", now)
            .returningAll()
            .executeTakeFirst();
        if (session) return sessionReply(app, trx, session);
        await endSession(trx, sessionId);
        return null;
    });

export const signedOut = () => new Refusal("signedOut");
