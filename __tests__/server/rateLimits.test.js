import { RATE_LIMITS } from "../../server/http/rateLimits.js";
import { createTestStorage } from "../support/database.js";
import {
    cleanUpAfterEach,
    invite,
    logIn,
    manualClock,
    openBusiness,
    refresh,
    refused,
    register,
} from "../support/people.js";
import { PASSWORD, startTestServer } from "../support/server.js";

const keep = cleanUpAfterEach();
const EMAIL = "ada@example.com";
const TOO_MANY = refused(429, "tooManyAttempts");
const times = (count, make) =>
    Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const countOf = (replies, status) => replies.filter(reply => reply.status === status).length;

test("two servers on one database share the limit on wrong passwords, until its window ends", async () => {
    const { max, windowMs } = RATE_LIMITS.signInFailuresPerEmail;
    const { settings } = await keep(createTestStorage());
    const clock = manualClock();
    const start = () => keep(startTestServer({ ...settings, clock, limits: {} }));
    const servers = [await start(), await start()];
    await register(servers[0], EMAIL);
    await register(servers[1], "grace@example.com");

    // One at a time on SQLite, where two connections in one process would block each other.
    const replies = [];
    for (let index = 0; index < max + 2; index++) {
        replies.push(await logIn(servers[index % 2], EMAIL, "a guess"));
    }
    expect([countOf(replies, 401), countOf(replies, 429)]).toEqual([max, 2]);
    const locked = await logIn(servers[0], EMAIL);
    expect(locked).toMatchObject(TOO_MANY);
    expect(locked.headers.get("retry-after")).toBe(String(windowMs / 1000));
    expect((await logIn(servers[1], "grace@example.com")).status).toBe(200);

    clock.advance(windowMs);
    expect((await logIn(servers[1], EMAIL)).status).toBe(200);
});

test("guesses sent all at once are counted too", async () => {
    const server = await keep(startTestServer({ limits: { signInFailuresPerEmail: { max: 3 } } }));
    const replies = await times(12, () => logIn(server, EMAIL, "a guess"));
    expect([countOf(replies, 401), countOf(replies, 429)]).toEqual([3, 9]);
});

test("a busy shop behind one address meets no limit when it signs in, refreshes and syncs", async () => {
    const limits = Object.fromEntries(Object.keys(RATE_LIMITS).map(name => [name, { max: 1 }]));
    const server = await keep(startTestServer({ limits }));
    const owner = await openBusiness(server, EMAIL);
    for (let till = 0; till < 4; till++) {
        const as = (await refresh(server, (await logIn(server, EMAIL)).body)).body;
        const pulls = await times(25, () => server.call("GET", "/sync/pull", { as }));
        expect(countOf(pulls, 200)).toBe(25);
    }
    await invite(server, owner, "first@example.com");
    await expect(invite(server, owner, "second@example.com")).rejects.toThrow("tooManyAttempts");
});

test.each([
    ["linksPerEmail", "/auth/magic-link", () => ({ email: EMAIL })],
    ["linksPerNetwork", "/auth/magic-link", n => ({ email: `${n}@example.com` })],
    [
        "registrationsPerNetwork",
        "/auth/register",
        n => ({ email: `${n}@example.com`, password: PASSWORD }),
    ],
    [
        "signInFailuresPerNetwork",
        "/auth/login",
        n => ({ email: `${n}@example.com`, password: PASSWORD }),
    ],
    ["signInFailuresPerNetwork", "/auth/magic-link/verify", n => ({ token: `guess-${n}` })],
])("%s holds on %s, whatever address an undeclared proxy claims", async (name, path, bodyOf) => {
    const server = await keep(startTestServer({ limits: { [name]: { max: 2 } } }));
    const replies = await times(5, n =>
        server.call("POST", path, {
            body: bodyOf(n),
            headers: { "x-forwarded-for": `192.0.2.${n}` },
        }),
    );
    expect(countOf(replies, 429)).toBe(3);
});
