import { sql } from "kysely";
import { versionOf } from "../../src/Protocol/cursor.js";
import { scopeOf } from "../../src/Rules/business/roles.js";
import { insist } from "../../src/Rules/Refusal.js";
import { prepared } from "../storage/prepared.js";

// A sealed record starts with random bytes. They tell one writing of it from another, which its id
// would not: a record that is sent again after a restore can get the same version as before.
const lastWriting = prepared((db, businessId, version) =>
    db
        .selectFrom("documents")
        .select(sql`substr(sealed, 1, 9)`.as("nonce"))
        .where("businessId", "=", businessId)
        .where("version", "<=", version)
        .orderBy("version", "desc")
        .limit(sql.lit(1)),
);

const newestVersion = prepared((db, businessId) =>
    db.selectFrom("businesses").select("version").where("id", "=", businessId),
);

/** Every commit that changes a business appends a document, so the last one stands for all before it. */
export const markAt = async (db, businessId, version) => {
    const [last] = await lastWriting(db, businessId, version);
    return `${version}.${last?.nonce.toString("base64url") ?? ""}`;
};

export const newestMark = async (db, businessId) =>
    markAt(db, businessId, (await newestVersion(db, businessId))[0].version);

/** Whether the business, which is now at `version`, has been through the state that `mark` names. */
export const hasPassed = async (db, businessId, mark, version) =>
    versionOf(mark) <= version && mark === (await markAt(db, businessId, versionOf(mark)));

export const scopeKey = (keys, member) => keys.hash(scopeOf(member)).slice(0, 8);

/** Turns a device away, to say hello again, if its access has changed or this server has gone back. */
export const checkCursor = async ({ db, keys, member, version }, cursor) => {
    if (!cursor) return;
    insist(cursor.scope === scopeKey(keys, member), "staleCursor");
    insist(await hasPassed(db, member.businessId, cursor.mark, version), "staleCursor");
};
