import { versionOf } from "../../src/Protocol/cursor.js";
import { PROTOCOL } from "../../src/Protocol/version.js";
import { prefixFrom } from "../../src/Rules/ids.js";
import { hasPassed, newestMark, scopeKey } from "./marks.js";

const letters = n =>
    (n > 26 ? letters(Math.floor((n - 1) / 26)) : "") + String.fromCharCode(65 + ((n - 1) % 26));

/** The start of a device's sale numbers: A, then B7KQ, C3XM… */
const claimPrefix = async (db, businessId) => {
    const { devices } = await db
        .updateTable("businesses")
        .set(eb => ({ devices: eb("devices", "+", 1) }))
        .where("id", "=", businessId)
        .returning("devices")
        .executeTakeFirstOrThrow();
    return prefixFrom(letters(devices));
};

/** The version of the newest of a device's marks that this server has been through. */
const agreedVersion = async (db, businessId, marks, version) => {
    for (const mark of marks) {
        if (await hasPassed(db, businessId, mark, version)) return versionOf(mark);
    }
    return 0;
};

/** Tells a device whom it is talking to, what its member may do, and how much of its past still holds. */
export const hello = async (vault, member, { marks, wantsPrefix }) => {
    const { businessId, userId, role, locationIds, isRemoved } = member;
    const past = await vault.snapshot(async db => {
        const mark = await newestMark(db, businessId);
        return { mark, agreed: await agreedVersion(db, businessId, marks, versionOf(mark)) };
    });
    return {
        protocol: PROTOCOL,
        member: { userId, role, locationIds },
        isRemoved,
        scope: scopeKey(await vault.keysFor(businessId), member),
        ...past,
        prefix: wantsPrefix && !isRemoved ? await claimPrefix(vault.db, businessId) : undefined,
        now: vault.timeOf(businessId).now(),
    };
};
