import { hash, verify } from "@node-rs/argon2";
import { Refusal } from "../../src/Rules/Refusal.js";
import { MINUTE } from "../durations.js";
import { endSessionsOf, findSession, signedOut, startSession } from "./sessions.js";
import { addUser, findUser, lockUser, updateUser, userIdOf } from "./users.js";

export const RESET_WINDOW = 30 * MINUTE;

// The library's defaults are Argon2id with 19 MiB and two passes. Normalising lets a password
// typed on one keyboard match the same characters from another.
const hashPassword = password => hash(password.normalize("NFKC"));

const isPasswordOf = async (user, password) => {
    if (user?.passwordHash) return verify(user.passwordHash, password.normalize("NFKC"));
    // The same work either way, so the time taken does not tell who has an account.
    await hashPassword(password);
    return false;
};

export const registerWithPassword = async (app, { email, password }) => {
    const { vault } = app;
    const passwordHash = await hashPassword(password);
    return vault.transaction(async trx => {
        const added = await addUser(vault, trx, { email, passwordHash });
        if (!added) throw new Refusal("emailTaken", {}, "email");
        return startSession(app, trx, userIdOf(vault, email));
    });
};

export const signInWithPassword = async (app, { email, password }) => {
    const { vault } = app;
    const user = await findUser(vault, vault.db, userIdOf(vault, email));
    if (!(await isPasswordOf(user, password))) throw new Refusal("wrongCredentials");
    return vault.transaction(async trx => {
        // The password may have been replaced while it was being checked.
        const current = await lockUser(vault, trx, user.id);
        if (current?.passwordHash !== user.passwordHash) throw new Refusal("wrongCredentials");
        return startSession(app, trx, user.id);
    });
};

/** Sets a new password and signs the user out everywhere else. */
export const replacePassword = async ({ vault, clock }, session, { currentPassword, password }) => {
    const user = await findUser(vault, vault.db, session.userId);
    const justProven = session.provenAt !== null && clock() - session.provenAt < RESET_WINDOW;
    if (user.passwordHash && !justProven && !(await isPasswordOf(user, currentPassword ?? ""))) {
        throw new Refusal("wrongPassword", {}, "currentPassword");
    }
    const passwordHash = await hashPassword(password);
    await vault.transaction(async trx => {
        // The address's owner may have ended this session while the hash was being made.
        await lockUser(vault, trx, user.id);
        if (!(await findSession(trx, session.id))) throw signedOut();
        await updateUser(trx, user.id, { passwordHash });
        await endSessionsOf(trx, user.id, { except: session.id });
    });
};
