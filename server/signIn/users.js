/**
 * An address always has the same id. Someone who joined after a backup was made therefore gets
 * their id back, and with it their device's waiting outbox, by registering again after a restore.
 */
export const userIdOf = (vault, email) => vault.accountKeys.hash(`user ${email}`);

export const findUser = async (vault, db, id) => {
    const row = await db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst();
    return (
        row && {
            id,
            email: vault.accountKeys.unseal(row.sealed),
            emailVerified: row.emailVerified === 1,
            passwordHash: row.passwordHash,
        }
    );
};

/** Reads a user and holds their row until commit, so that changes to one account take turns. */
export const lockUser = async (vault, trx, id) => {
    await updateUser(trx, id, eb => ({ emailVerified: eb.ref("emailVerified") }));
    return findUser(vault, trx, id);
};

export const updateUser = (trx, id, changes) =>
    trx.updateTable("users").set(changes).where("id", "=", id).execute();

/** False when the address already has an account, which is then left as it was. */
export const addUser = async (vault, trx, { email, passwordHash = null }) => {
    const { numInsertedOrUpdatedRows } = await trx
        .insertInto("users")
        .values({ id: userIdOf(vault, email), passwordHash, sealed: vault.accountKeys.seal(email) })
        .onConflict(conflict => conflict.doNothing())
        .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0n;
};

/**
 * Others in a business know a user's id. Only the user is told their `proof`, which no server without
 * this one's key can give. By it a device knows that this is who left a shop on it.
 */
export const describeUser = (vault, { id, email, emailVerified, passwordHash }) => ({
    id,
    email,
    emailVerified,
    hasPassword: passwordHash !== null,
    proof: vault.accountKeys.hash(`proof ${id}`),
});
