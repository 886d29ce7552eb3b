import * as v from "valibot";
import * as cursors from "../../src/Protocol/cursor.js";
import { PROTOCOL, PROTOCOL_HEADER } from "../../src/Protocol/version.js";
import { businessFields } from "../../src/Rules/business/business.js";
import * as f from "../../src/Rules/fields.js";
import { LIMITS, PULL_PAGE } from "../../src/Rules/limits.js";
import { insist } from "../../src/Rules/Refusal.js";
import { moveIn } from "../backup/moveCode.js";
import { anyRow, compare, giveBack, givenDocument, givenRow } from "../books/giveBack.js";
import { hello } from "../books/hello.js";
import { pull } from "../books/pull.js";
import { push } from "../books/push.js";

/** The server speaks one protocol. Any other is told which side to update, and no item is judged. */
const requireProtocol = async ({ headers }) => {
    const spoken = Number(headers[PROTOCOL_HEADER]);
    insist(spoken === PROTOCOL, spoken > PROTOCOL ? "serverOutdated" : "appOutdated");
};

const matching = (pattern, description) =>
    v.optional(v.pipe(v.string(), v.regex(pattern), v.description(description)));

const since = matching(cursors.CURSOR_PATTERN, "The device's cursor");

// Items are checked one by one, so that a bad one never spoils its batch.
const items = v.pipe(
    f.list(v.unknown(), LIMITS.pushItems),
    v.description("Outbox items, oldest first: `{ id, op, revision, payload }`"),
);

const VERDICTS =
    "`{ results: [{ id, status: accepted | held | doubled | waiting | refused, error }], after, mark, digest, hasRows, now }`";

const cursorOf = query => query.since && cursors.readCursor(query.since);

export default async function syncRoutes(app) {
    const { vault } = app;
    app.addHook("onRequest", requireProtocol);
    const forMembers = { onRequest: app.requireMember };
    const forAnyMember = { ...forMembers, config: { takesRemoved: true } };

    const post = (url, guard, { body, ...schema }, answer) =>
        app.post(
            url,
            {
                ...guard,
                schema: { ...schema, querystring: v.object({ since }), body: v.strictObject(body) },
            },
            ({ member, query, body: given, log }) =>
                answer(vault, member, { ...given, cursor: cursorOf(query) }, log),
        );

    post(
        "/sync/hello",
        forAnyMember,
        {
            summary: "Learn the protocol, one's access, and the newest mark that still holds",
            body: {
                marks: f.list(
                    v.pipe(v.string(), v.regex(cursors.MARK_PATTERN)),
                    cursors.MOST_MARKS,
                ),
                wantsPrefix: v.boolean(),
            },
            reply: "`{ protocol, member, isRemoved, scope, mark, agreed, prefix, now }`",
        },
        hello,
    );

    post(
        "/sync/push",
        forMembers,
        {
            summary: "Send outbox items",
            body: { items, hasChangedAccess: f.flag },
            reply: VERDICTS,
        },
        push,
    );

    post(
        "/sync/hand-in",
        forAnyMember,
        {
            summary: "Hand a removed member's outbox in for review, once for each device",
            body: { items, deviceId: f.requiredText(20), isLast: f.flag },
            reply: VERDICTS,
        },
        push,
    );

    post(
        "/sync/compare",
        forAnyMember,
        {
            summary: "Ask which of these documents, or photos, the server lacks",
            body: {
                ids: f.list(v.pipe(v.string(), v.regex(/^[\w.:-]{1,200}$/)), LIMITS.pushItems),
                arePhotos: f.flag,
            },
            reply: "`{ lacking, mark, now }`",
        },
        compare,
    );

    post(
        "/sync/give-back",
        { onRequest: app.requireOwner },
        {
            summary: "Give back records that the server has lost (owner)",
            body: {
                rows: v.optional(f.list(givenRow, LIMITS.pushItems), []),
                documents: v.optional(f.list(givenDocument, LIMITS.pushItems), []),
                endsProducts: f.flag,
            },
            reply: "`{ mark, now }`",
        },
        giveBack,
    );

    app.get(
        "/sync/pull",
        {
            ...forMembers,
            schema: {
                summary: "Fetch one page of the changes after a cursor",
                querystring: v.object({
                    since,
                    skip: matching(cursors.RUNS_PATTERN, "Runs of versions to leave out"),
                    limit: matching(/^[1-9]\d{0,8}$/, `Records, if fewer than ${PULL_PAGE.most}`),
                }),
                reply: "`{ cursor, more, now, rows, documents }`",
            },
        },
        async ({ member, query }, reply) => {
            const page = await pull(vault, member, {
                cursor: cursorOf(query),
                skip: cursors.readRuns(query.skip),
                limit: query.limit && Number(query.limit),
            });
            return reply.type("application/json; charset=utf-8").send(page);
        },
    );

    const { name, currency, timeZone } = businessFields;
    app.post(
        "/sync/move-in",
        {
            onRequest: app.requireUser,
            preHandler: app.limit("acceptsPerUser"),
            schema: {
                summary: "Start a shop that an owner's device holds, with the operator's code",
                body: v.strictObject({
                    code: f.requiredText(LIMITS.code),
                    business: anyRow({ id: f.id, name, currency, timeZone }),
                    owner: anyRow({
                        id: f.id,
                        name: v.optional(f.name),
                        locationIds: v.array(f.id),
                    }),
                }),
            },
        },
        async ({ session, body }) => {
            await moveIn(app, session.userId, body);
            return {};
        },
    );
}
