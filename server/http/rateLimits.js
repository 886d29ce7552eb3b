import { callbackify } from "node:util";
import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { sql } from "kysely";
import { Refusal } from "../../src/Rules/Refusal.js";
import { DAY, HOUR, MINUTE } from "../durations.js";

const network = request => normalizeIP(request.ip);
const email = request => request.body.email;
const user = request => (request.session ?? request.member).userId;

/** Sync and token refresh have no limit: a whole market may share one address. */
export const RATE_LIMITS = {
    signInFailuresPerEmail: { max: 10, windowMs: 15 * MINUTE, by: email },
    signInFailuresPerNetwork: { max: 100, windowMs: 15 * MINUTE, by: network },
    registrationsPerNetwork: { max: 60, windowMs: HOUR, by: network },
    linksPerEmail: { max: 5, windowMs: HOUR, by: email },
    linksPerNetwork: { max: 60, windowMs: HOUR, by: network },
    passwordChangesPerUser: { max: 10, windowMs: 15 * MINUTE, by: user },
    businessesPerUser: { max: 20, windowMs: DAY, by: user },
    invitesPerUser: { max: 50, windowMs: DAY, by: user },
    acceptsPerUser: { max: 20, windowMs: 15 * MINUTE, by: user },
    exportsPerUser: { max: 30, windowMs: HOUR, by: user },
};

/** The plugin's counters, kept in the database so that all processes share them. */
const sharedCounters = ({ vault: { db }, clock }) => {
    const increase = async (id, windowMs) => {
        const now = clock();
        const expiresAt = now + windowMs;
        const renewed = (fresh, running) =>
            sql`case when attempts."expiresAt" <= ${now} then ${fresh} else ${running} end`;
        const row = await db
            .insertInto("attempts")
            .values({ id, count: 1, expiresAt })
            .onConflict(conflict =>
                conflict.column("id").doUpdateSet({
                    count: renewed(sql.lit(1), sql`attempts.count + 1`),
                    expiresAt: renewed(sql.ref("excluded.expiresAt"), sql`attempts."expiresAt"`),
                }),
            )
            .returningAll()
            .executeTakeFirst();
        return { current: row.count, ttl: row.expiresAt - now };
    };

    const decrease = async id => {
        await db
            .updateTable("attempts")
            .set(eb => ({ count: eb("count", "-", 1) }))
            .where("id", "=", id)
            .where("count", ">", 0)
            .execute();
        return { current: 0, ttl: 0 };
    };

    return class {
        incr = (id, done, windowMs) => callbackify(increase)(id, windowMs, done);
        decr = (id, done) => callbackify(decrease)(id, done);
        child = () => this;
    };
};

/**
 * `app.limit(...names)` is a `preHandler` that counts the request against those limits.
 * `app.limitFailures(...names)` gives route options that count it only if it fails.
 * `overrides` changes limits by name, and `false` lifts them all.
 */
export const addRateLimits = async (app, overrides = {}) => {
    await app.register(rateLimit, { global: false, store: sharedCounters(app) });

    const limiterOf = name => {
        const { max, windowMs, by } = { ...RATE_LIMITS[name], ...overrides[name] };
        const keyGenerator = request => app.vault.accountKeys.hash(`${name} ${by(request)}`);
        return app.createRateLimit({ max, timeWindow: windowMs, keyGenerator });
    };
    const limitersOf = names => (overrides === false ? [] : names.map(limiterOf));

    const count = limiters => async (request, reply) => {
        for (const limiter of limiters) {
            const { isExceeded, ttlInSeconds } = await limiter(request);
            if (!isExceeded) continue;
            reply.header("retry-after", ttlInSeconds);
            throw new Refusal("tooManyAttempts", { minutes: Math.ceil(ttlInSeconds / 60) });
        }
    };

    app.decorate("limit", (...names) => count(limitersOf(names)));

    // Counting first and refunding a success stops a burst of guesses from all getting through.
    app.decorate("limitFailures", (...names) => {
        const limiters = limitersOf(names);
        const refund = async (request, reply) => {
            if (reply.statusCode >= 400) return;
            for (const limiter of limiters) await limiter(request, { refund: true });
        };
        return { preHandler: count(limiters), preSerialization: refund };
    });
};
