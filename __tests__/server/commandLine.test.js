import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { serverSettings } from "../../server/environment.js";
import { createTestStorage } from "../support/database.js";
import { cleanUpAfterEach, hire, logIn, openBusiness, succeed } from "../support/people.js";
import { PASSWORD } from "../support/server.js";
import { runCommand, startServerProcess } from "../support/serverProcess.js";

const keep = cleanUpAfterEach();
const EMAIL = "owner@example.com";

test("--help names the commands", async () => {
    const { code, stdout } = await runCommand(["--help"]).ended;
    expect(code).toBe(0);
    expect(stdout).toMatch(/serve[^]+backup FILE[^]+restore FILE/);
});

test.each([
    [["restore"], {}, "See --help"],
    [["--nonsense"], {}, "--nonsense"],
    [[], { PORT: "eighty" }, "PORT must be a number"],
    [[], { TLS_CERT_FILE: "cert.pem" }, "Set both"],
    [[], { TRUST_PROXY: "true" }, "TRUST_PROXY must be"],
    [[], { MASTER_KEY: "secret" }, "64 hexadecimal digits"],
])("%j with %j stops with one clear line", async (args, settings, words) => {
    const { env } = await keep(createTestStorage());
    const { code, stderr } = await runCommand(args, { ...env, ...settings }).ended;
    expect(code).toBe(1);
    expect(stderr.trim().split("\n")).toEqual([expect.stringContaining(words)]);
});

test("link prints a link that signs its address in", async () => {
    const { env } = await keep(createTestStorage());
    const server = await keep(startServerProcess(env));
    await openBusiness(server, EMAIL);
    const { stdout } = await runCommand(["link", "Owner@example.com"], env).ended;
    const body = { token: /sign-in#([\w-]+)/.exec(stdout)[1] };
    expect(await succeed(server, "POST", "/auth/magic-link/verify", { body })).toMatchObject({
        user: { email: EMAIL },
        passwordDropped: true,
    });
    expect(await succeed(server, "POST", "/auth/magic-link", { body: { email: EMAIL } })).toEqual({
        mailed: false,
    });
});

test("the demo never gets the real database, key or mail server", () => {
    const env = {
        DATA_DIR: "/srv/shop/",
        DATABASE_URL: "postgres://db",
        MASTER_KEY: "k",
        SMTP_URL: "smtp://mail",
    };
    const { dataDir, databaseUrl, masterKey, smtpUrl } = serverSettings(env, { demo: true });
    expect({ dataDir, databaseUrl, masterKey, smtpUrl }).toEqual({ dataDir: "/srv/shop-demo" });
});

test("it serves on loopback, prints links, logs JSON, and finishes a request before it stops", async () => {
    const { env } = await keep(createTestStorage());
    const server = await keep(startServerProcess(env));
    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    await succeed(server, "POST", "/auth/magic-link", { body: { email: EMAIL } });
    const token = await server.printed(/sign-in#(\S+)\n/);
    await succeed(server, "POST", "/auth/magic-link/verify", { body: { token } });

    const second = await runCommand([], { ...env, PORT: new URL(server.url).port }).ended;
    expect(second.stderr).toMatch("is in use");

    // "100 Continue" shows that the server has begun this request.
    const headers = { "content-type": "application/json", expect: "100-continue" };
    const underWay = http.request(`${server.url}/auth/register`, { method: "POST", headers });
    await once(underWay, "continue");
    const ended = server.close();
    underWay.end(JSON.stringify({ email: "late@example.com", password: PASSWORD }));
    expect((await once(underWay, "response"))[0].resume().statusCode).toBe(200);

    const { code, stderr } = await ended;
    expect(code).toBe(0);
    expect(
        stderr
            .trim()
            .split("\n")
            .map(line => JSON.parse(line))
            .at(-1).msg,
    ).toBe("stopped");
});

test("two processes can start together on one empty database, and serve through a backup and a restore", async () => {
    const { env } = await keep(createTestStorage());
    const [one, two] = await Promise.all([
        keep(startServerProcess(env)),
        keep(startServerProcess(env)),
    ]);
    const owner = await openBusiness(one, EMAIL);
    const file = path.join(env.DATA_DIR, "monday.backup");
    expect((await runCommand(["backup", file], env).ended).stdout).toMatch("master.key");
    await hire(two, owner, "cashier@example.com", "cashier");

    const { code, stdout } = await runCommand(["restore", file], env).ended;
    expect(code).toBe(0);
    expect(stdout).toMatch(/removals and demotions[^]+Passwords/);
    for (const server of [one, two]) {
        expect((await server.call("GET", "/me", { as: owner })).status).toBe(401);
        expect((await logIn(server, "cashier@example.com")).status).toBe(401);
        expect((await logIn(server, EMAIL)).status).toBe(200);
    }
});
