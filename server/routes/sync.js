import * as v from "valibot";
import * as f from "../../src/Rules/fields.js";
import { LIMITS, PULL_PAGE } from "../../src/Rules/limits.js";
import { claimDevicePrefix } from "../books/devicePrefix.js";
import { CURSOR, pull } from "../books/pull.js";
import { push } from "../books/push.js";

// Items are checked one by one, so that a bad one never spoils its batch.
const batch = v.object({
    items: v.pipe(
        f.list(v.unknown(), LIMITS.pushItems),
        v.description("Outbox items, oldest first: `{ id, op, revision, payload }`"),
    ),
});

const position = v.object({
    since: v.optional(v.pipe(v.string(), v.regex(CURSOR))),
    limit: v.optional(
        v.pipe(
            v.string(),
            v.regex(/^[1-9]\d{0,8}$/),
            v.description(`Records in the page, if fewer than ${PULL_PAGE.most}`),
        ),
    ),
});

export default async function syncRoutes(app) {
    const { vault, requireMember: onRequest } = app;

    app.post(
        "/sync/device",
        {
            schema: {
                summary: "Claim a prefix for a device's sale numbers",
                reply: "`{ prefix }`",
            },
            onRequest,
        },
        async ({ member }) => ({ prefix: await claimDevicePrefix(vault, member.businessId) }),
    );

    app.post(
        "/sync/push",
        {
            schema: {
                summary: "Send outbox items",
                body: batch,
                reply: "`{ results: [{ id, status: accepted | waiting | refused, error }], version, now }`",
            },
            onRequest,
        },
        ({ member, body, log }) => push(vault, member, body.items, log),
    );

    app.get(
        "/sync/pull",
        {
            schema: {
                summary: "Fetch one page of the changes after a cursor",
                querystring: position,
                reply: "`{ rows, documents, cursor, more, moreRows, progress, epoch, scope, version, now, member }`",
            },
            onRequest,
        },
        async ({ member, query }, reply) => {
            const page = await pull(vault, member, query.since, query.limit);
            return reply.type("application/json; charset=utf-8").send(page);
        },
    );
}
