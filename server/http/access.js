import jwt from "@fastify/jwt";
import { insist, Refusal } from "../../src/Rules/Refusal.js";
import { can } from "../../src/Rules/business/roles.js";
import { findSession, readAccessToken, signedOut } from "../signIn/sessions.js";
import { prepared } from "../storage/prepared.js";

const membershipsOfSession = prepared((db, sessionId) =>
    db
        .selectFrom("sessions")
        .leftJoin("memberships", "memberships.userId", "sessions.userId")
        .select(["memberships.id", "businessId", "role", "locationIds", "status"])
        .where("sessions.id", "=", sessionId),
);

const chooseMembership = (memberships, businessId, takesRemoved) => {
    const candidates = memberships.filter(row => !businessId || row.businessId === businessId);
    const active = candidates.filter(row => row.status === "active");
    if (active.length === 1) return active[0];
    if (active.length > 1) throw new Refusal("businessNotChosen");
    if (takesRemoved && businessId && candidates[0]?.status === "removed") return candidates[0];
    const deleted = candidates.some(row => row.status === "deleted");
    throw new Refusal(deleted ? "businessDeleted" : "notAMember");
};

/**
 * The `onRequest` hooks that guard routes. Each asks the database and caches nothing, so that a
 * sign-out, a removal or a new role holds from the next request on, in every process.
 */
export const addAccessControl = async app => {
    const { db, tokenSecret } = app.vault;
    await app.register(jwt, {
        secret: tokenSecret,
        sign: { algorithm: "HS256", noTimestamp: true },
        verify: { algorithms: ["HS256"] },
    });
    app.decorateRequest("session", null);
    app.decorateRequest("member", null);

    const claimsOf = request => {
        const claims = readAccessToken(app, request);
        if (!claims) throw signedOut();
        return claims;
    };

    app.decorate("requireUser", async request => {
        request.session = await findSession(db, claimsOf(request).sessionId);
        if (!request.session) throw signedOut();
    });

    // A route that `takesRemoved` lets a removed member in, whose device has yet to hand in its work.
    app.decorate("requireMember", async request => {
        const { sessionId, userId } = claimsOf(request);
        const memberships = await membershipsOfSession(db, sessionId);
        if (memberships.length === 0) throw signedOut();
        const { id, businessId, role, locationIds, status } = chooseMembership(
            memberships,
            request.headers["x-business-id"],
            request.routeOptions.config.takesRemoved,
        );
        request.member = {
            id,
            userId,
            businessId,
            role,
            locationIds: JSON.parse(locationIds),
            isRemoved: status === "removed",
        };
    });

    app.decorate("requireOwner", [
        app.requireMember,
        async request => insist(can(request.member, "manageBusiness"), "forbidden"),
    ]);
};
