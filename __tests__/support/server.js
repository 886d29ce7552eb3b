import { setTimeout as sleep } from "node:timers/promises";
import { gzipSync } from "node:zlib";
import { startSession } from "../../server/signIn/sessions.js";
import { userIdOf } from "../../server/signIn/users.js";
import { startServer } from "../../server/start.js";
import { PROTOCOL_HEADERS } from "../../src/Protocol/version.js";
import { createTestStorage, POSTGRES_URL } from "./database.js";

export const PASSWORD = "correct horse battery";
export const FIXED_USER = { email: "owner@example.com", password: PASSWORD };
export const FIXED_TOKEN = "stand-in-token";

export const CORNER_STORE = {
    name: "Corner Store",
    currency: "USD",
    taxRate: 0,
    country: "US",
    timeZone: "UTC",
    locationName: "Main",
};

/** One request over real HTTP. `as` is anything with an `accessToken` and maybe a `businessId`. */
export const callServer = async (url, method, path, { body, isGzipped, as, headers } = {}) => {
    const text = JSON.stringify(body);
    const response = await fetch(url + path, {
        method,
        body: isGzipped ? gzipSync(text) : text,
        headers: {
            ...PROTOCOL_HEADERS,
            ...(body !== undefined && { "content-type": "application/json" }),
            ...(isGzipped && { "content-encoding": "gzip" }),
            ...(as && { authorization: `Bearer ${as.accessToken}` }),
            ...(as?.businessId && { "x-business-id": as.businessId }),
            ...headers,
        },
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    const reply = isJson ? await response.json() : await response.text();
    return { status: response.status, headers: response.headers, body: reply };
};

const addSwitches = (app, switches) =>
    app.addHook("onRequest", async (request, reply) => {
        if (switches.delayMs > 0) await sleep(switches.delayMs);
        if (switches.offline) {
            reply.hijack();
            request.socket.destroy();
        } else if (switches.refusal && request.url.startsWith(switches.refusal.path ?? "/")) {
            const { status, code, message } = switches.refusal;
            return reply.code(status).send({ code, message });
        }
    });

/**
 * The real server, in memory, or in a schema of its own when TEST_DATABASE_URL is set. Takes
 * startServer's options; rate limits are off unless `limits` is given. It adds:
 * - `switches`: set `delayMs`, `offline` or `refusal: { status, code, message, path? }` at any time
 * - `mail`: every letter sent, and `lastToken()` for the token in the newest one
 * - `call(method, path, { body, as, headers })`
 */
export const startTestServer = async ({ prepare, ...options } = {}) => {
    const ownsStorage = !options.dataDir && !options.databaseUrl;
    const storage = ownsStorage && POSTGRES_URL ? await createTestStorage() : null;
    const switches = { delayMs: 0, offline: false, refusal: null };
    const mail = [];

    const server = await startServer({
        ...(storage?.settings ?? { inMemory: ownsStorage }),
        limits: false,
        mailer: { send: async letter => mail.push(letter) },
        ...options,
        async prepare(app) {
            addSwitches(app, switches);
            await prepare?.(app);
        },
    });

    let closing;
    return {
        ...server,
        switches,
        mail,
        lastToken: () => new URL(mail.at(-1).link).hash.slice(1),
        call: (...request) => callServer(server.url, ...request),
        close: () => (closing ??= server.close().then(() => storage?.remove())),
    };
};

/** A test server on which FIXED_USER exists, signs in to FIXED_TOKEN, and stays signed in by it. */
export const startStandIn = async options => {
    const prepare = app => {
        const userId = userIdOf(app.vault, FIXED_USER.email);
        app.addHook("onRequest", async ({ headers }) => {
            if (headers.authorization !== `Bearer ${FIXED_TOKEN}`) return;
            const { accessToken } = await startSession(app, app.vault.db, userId);
            headers.authorization = `Bearer ${accessToken}`;
        });
        app.addHook("preSerialization", async (_request, _reply, body) =>
            body.accessToken && body.user.id === userId
                ? { ...body, accessToken: FIXED_TOKEN }
                : body,
        );
    };
    const server = await startTestServer({ ...options, prepare });
    const { body } = await server.call("POST", "/auth/register", { body: FIXED_USER });
    return { ...server, user: body.user };
};
