import fc from "fast-check";
import { sql } from "kysely";
import { BODY_BYTES, MAX_NESTING, SMALL_BODY_BYTES } from "../../server/http/bodies.js";
import { PROTOCOL_HEADERS } from "../../src/Protocol/version.js";
import { createTestStorage, POSTGRES_URL, queryPostgres } from "../support/database.js";
import { cleanUpAfterEach, jpegOf, openBusiness, putPhoto, refused } from "../support/people.js";
import { sendRaw } from "../support/rawRequest.js";
import { CORNER_STORE, PASSWORD, startTestServer } from "../support/server.js";

describe("malformed requests", () => {
    let server;
    let owner;

    beforeAll(async () => {
        server = await startTestServer();
        owner = await openBusiness(server, "owner@example.com");
    });
    afterAll(() => server.close());

    const send = (method, url, payload, extraHeaders) => {
        const headers = {
            ...PROTOCOL_HEADERS,
            "content-type": "application/json",
            authorization: `Bearer ${owner.accessToken}`,
            "x-business-id": owner.businessId,
        };
        return sendRaw(server.url, {
            method,
            path: url,
            payload,
            headers: { ...headers, ...extraHeaders },
        });
    };
    const nested = depth => `{"plan":"free","x":${"[".repeat(depth - 1)}${"]".repeat(depth - 1)}}`;

    test.each([
        ["broken JSON", ["POST", "/plan", '{"plan":'], 400, "malformedRequest"],
        ["no body", ["POST", "/plan", ""], 422, "required"],
        ["null", ["POST", "/plan", "null"], 422, "required"],
        ["a form", ["POST", "/plan", "plan=pro", { "content-type": "text/plain" }], 415, "notJson"],
        ["deep nesting", ["POST", "/plan", nested(MAX_NESTING + 1)], 400, "malformedRequest"],
        [
            "millions of brackets",
            ["POST", "/sync/push", "[".repeat(BODY_BYTES)],
            400,
            "malformedRequest",
        ],
        [
            "a huge body",
            ["POST", "/sync/push", "", { "content-length": BODY_BYTES + 1 }],
            413,
            "requestTooLarge",
        ],
        [
            "a long sign-in",
            ["POST", "/auth/login", " ".repeat(SMALL_BODY_BYTES + 1)],
            413,
            "requestTooLarge",
        ],
        ["a broken escape in the path", ["GET", "/photos/%zz"], 400, "malformedRequest"],
        ["a NUL in the path", ["GET", "/photos/%00"], 422, "invalid"],
        ["an unknown path", ["GET", "/nothing"], 404, "noSuchRoute"],
    ])("%s", async (_what, request, status, code) => {
        expect(await send(...request)).toMatchObject(refused(status, code));
    });

    test("nesting up to the limit is fine, and brackets in text do not count", async () => {
        expect((await send("POST", "/plan", nested(MAX_NESTING))).status).toBe(200);
        const text = JSON.stringify({ plan: "free", x: `\\"${"[".repeat(100)}` });
        expect((await send("POST", "/plan", text)).status).toBe(200);
    });

    const email = "someone@example.com";
    test.each([
        ["POST", "/auth/register", () => ({ email, password: PASSWORD })],
        ["POST", "/auth/login", () => ({ email, password: PASSWORD })],
        ["POST", "/auth/magic-link", () => ({ email })],
        ["POST", "/auth/magic-link/verify", () => ({ token: "x" })],
        ["POST", "/auth/refresh", () => ({ refreshToken: "x" })],
        ["POST", "/auth/logout", () => ({ refreshToken: "x" })],
        ["POST", "/auth/password", () => ({ currentPassword: "x", password: PASSWORD })],
        ["POST", "/businesses", () => CORNER_STORE],
        ["POST", "/invites", () => ({ email, role: "cashier", locationIds: owner.locationIds })],
        ["POST", "/invites/accept", () => ({ token: "x", inviteId: "x" })],
        ["PATCH", "/members/x", () => ({ role: "cashier", locationIds: owner.locationIds })],
        ["POST", "/plan", () => ({ plan: "pro" })],
        ["POST", "/sync/hello", () => ({ marks: ["1.x"], wantsPrefix: false })],
        ["POST", "/sync/compare", () => ({ ids: ["x"] })],
        ["POST", "/sync/give-back", () => ({ rows: [], documents: [] })],
        ["POST", "/sync/hand-in", () => ({ items: [], deviceId: "A" })],
        ["PUT", "/photos/x", () => ({ data: jpegOf("x"), owner: "product" })],
    ])("%s %s never fails on any value in any field", async (method, path, validBody) => {
        const valid = validBody();
        const odd = fc.oneof(
            fc.jsonValue({ maxDepth: 3, stringUnit: "binary" }),
            fc.constantFrom(
                "",
                "\0",
                "\ud800",
                "__proto__",
                "constructor",
                ["\0"],
                1e308,
                undefined,
            ),
        );
        const spoiled = fc.tuple(fc.constantFrom(...Object.keys(valid)), odd);
        const bodies = fc.oneof(
            odd,
            spoiled.map(([key, value]) => ({ ...valid, [key]: value })),
        );
        const neverFails = fc.asyncProperty(bodies, async body => {
            const reply = await send(method, path, JSON.stringify(body));
            expect(reply.status).toBeLessThan(500);
        });
        await fc.assert(neverFails, { seed: 6, numRuns: 100 });
    });
});

describe("storage faults", () => {
    const keep = cleanUpAfterEach();

    test("a full disk answers 503, and the same request works once there is room", async () => {
        const { settings } = await keep(createTestStorage({ postgres: false }));
        const server = await keep(startTestServer(settings));
        const owner = await openBusiness(server, "owner@example.com");
        const capPages = pages =>
            sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.vault.db);
        const upload = () => putPhoto(server, owner, "large", "x".repeat(100_000));

        await capPages(1);
        expect(await upload()).toMatchObject(refused(503, "serverBusy"));
        await capPages(1_000_000);
        expect((await upload()).status).toBe(200);
    });

    (POSTGRES_URL ? test : test.skip)(
        "a connection lost mid-transaction answers 503, and the server carries on",
        async () => {
            const { settings, schema } = await keep(createTestStorage());
            const cutConnections = () =>
                queryPostgres(
                    "select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = $1",
                    [schema],
                );
            const prepare = app =>
                app.get("/interrupted", () =>
                    app.vault.transaction(async trx => {
                        await cutConnections();
                        return sql`select 1`.execute(trx);
                    }),
                );
            const server = await keep(startTestServer({ ...settings, prepare }));
            expect(await server.call("GET", "/interrupted")).toMatchObject(
                refused(503, "serverBusy"),
            );
            expect((await server.call("GET", "/health")).status).toBe(200);
        },
    );
});
