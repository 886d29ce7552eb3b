import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import https from "node:https";
import path from "node:path";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { checkExposure } from "../../server/exposure.js";
import { createTestStorage } from "../support/database.js";
import {
    cleanUpAfterEach,
    invite,
    logIn,
    openBusiness,
    refused,
    succeed,
} from "../support/people.js";
import { FIXED_TOKEN, FIXED_USER, startStandIn, startTestServer } from "../support/server.js";

const keep = cleanUpAfterEach();
const temporaryFolder = async () =>
    (await keep(createTestStorage({ postgres: false }))).settings.dataDir;
const publicUrl = "https://shop.example.com";

describe("encryption in transit", () => {
    test.each([
        [{ host: "0.0.0.0", publicUrl }, "plain HTTP"],
        [{ host: "::", publicUrl }, "plain HTTP"],
        [{ host: "127.example.com", publicUrl }, "plain HTTP"],
        [{ host: "0.0.0.0", tls: {} }, "Set PUBLIC_URL"],
        [{ host: "127.0.0.1", trustProxy: ["127.0.0.1"] }, "Set PUBLIC_URL"],
        [{ host: "127.0.0.1", publicUrl: "http://shop.example.com" }, "https://"],
        [{ host: "127.0.0.1", publicUrl: `${publicUrl}/pos` }, "no path"],
    ])("%j is refused", (settings, words) => expect(() => checkExposure(settings)).toThrow(words));

    test.each([
        { host: "::1" },
        { host: "localhost", publicUrl: "http://localhost:8080" },
        { host: "0.0.0.0", tls: {}, publicUrl },
        { host: "0.0.0.0", trustProxy: ["192.0.2.1"], publicUrl },
    ])("%j is allowed", settings => expect(() => checkExposure(settings)).not.toThrow());

    test("the server speaks TLS from a certificate", async () => {
        const cwd = await temporaryFolder();
        const command =
            "req -x509 -newkey rsa:2048 -nodes -keyout key -out cert -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
        execFileSync("openssl", command.split(" "), { cwd, stdio: "ignore" });
        const [cert, key] = ["cert", "key"].map(name => readFileSync(path.join(cwd, name)));
        const server = await keep(startTestServer({ tls: { cert, key } }));

        const [reply] = await once(https.get(`${server.url}/health`, { ca: cert }), "response");
        expect(JSON.parse(await text(reply))).toEqual({ ok: true, demo: null });
        expect(reply.headers["strict-transport-security"]).toMatch("max-age");
    });

    test("behind a proxy, only what came to the proxy over HTTPS is served", async () => {
        const server = await keep(startTestServer({ trustProxy: ["127.0.0.1"], publicUrl }));
        const behindAnother = await keep(startTestServer({ trustProxy: ["192.0.2.1"], publicUrl }));
        const askForLink = (target, protocol) =>
            target.call("POST", "/auth/magic-link", {
                body: { email: "ada@example.com" },
                headers: { "x-forwarded-proto": protocol },
            });
        expect(await askForLink(server, "http")).toMatchObject(refused(403, "httpsRequired"));
        expect(await askForLink(behindAnother, "https")).toMatchObject(
            refused(403, "httpsRequired"),
        );
        expect((await askForLink(server, "https")).status).toBe(200);
        expect(server.mail).toMatchObject([
            { link: expect.stringContaining(`${publicUrl}/link/`) },
        ]);
        expect((await server.call("GET", "/health")).status).toBe(200);
    });
});

describe("the browser build", () => {
    const startWithBuild = async () => {
        const webDir = await temporaryFolder();
        mkdirSync(path.join(webDir, "assets"));
        writeFileSync(path.join(webDir, "index.html"), "<title>Shop POS</title>");
        writeFileSync(path.join(webDir, "assets/app-1a2b.js"), "sell();".repeat(1000));
        return keep(startTestServer({ webDir }));
    };

    test.each(["/", "/link/sign-in", "/link/invite"])(
        "%s opens the app, checked afresh each time",
        async url => {
            const { status, body, headers } = await (await startWithBuild()).call("GET", url);
            expect({ status, body }).toEqual({ status: 200, body: "<title>Shop POS</title>" });
            expect(headers.get("cache-control")).toBe("no-cache");
            expect(headers.get("content-security-policy")).toMatch(
                "script-src 'self' 'wasm-unsafe-eval';",
            );
            expect(headers.get("x-content-type-options")).toBe("nosniff");
        },
    );

    test("its assets are compressed and kept, and the API's replies are not kept", async () => {
        const server = await startWithBuild();
        const { body, headers } = await server.call("GET", "/assets/app-1a2b.js");
        expect(body).toBe("sell();".repeat(1000));
        expect(headers.get("content-encoding")).toMatch(/^(br|gzip)$/);
        expect(headers.get("cache-control")).toMatch("immutable");
        expect((await server.call("GET", "/assets/gone.js")).status).toBe(404);
        expect((await server.call("GET", "/health")).headers.get("cache-control")).toBe("no-store");
    });

    test("an app served elsewhere may call the API and read its refusals", async () => {
        const server = await keep(startTestServer());
        const asked = {
            origin: "https://app.example.com",
            "access-control-request-method": "PATCH",
            "access-control-request-headers": "authorization,x-business-id",
        };
        const { headers } = await server.call("OPTIONS", "/members/a", { headers: asked });
        expect(headers.get("access-control-allow-methods")).toMatch("PATCH");
        expect(headers.get("access-control-allow-headers")).toMatch("x-business-id");
        const refusal = await server.call("GET", "/me", { headers: { origin: asked.origin } });
        expect(refusal.headers.get("access-control-allow-origin")).toBe("*");
    });
});

describe("mail", () => {
    const startWithSmtp = async handlers => {
        const smtp = new SMTPServer({
            authOptional: true,
            hideSTARTTLS: true,
            disableReverseLookup: true,
            ...handlers,
        });
        await once(smtp.listen(0, "127.0.0.1"), "listening");
        await keep({ close: () => new Promise(resolve => smtp.close(resolve)) });
        const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
        return keep(startTestServer({ mailer: undefined, smtpUrl, mailFrom: "pos@example.com" }));
    };

    test("a link sent by SMTP signs its reader in", async () => {
        const inbox = [];
        const onData = async (stream, { envelope }, done) => {
            inbox.push({ to: envelope.rcptTo.map(to => to.address), raw: await text(stream) });
            done();
        };
        const server = await startWithSmtp({ onData });
        await succeed(server, "POST", "/auth/magic-link", { body: { email: "ada@example.com" } });

        expect(inbox).toMatchObject([{ to: ["ada@example.com"] }]);
        const [, token] = /sign-in#([\w-]+)/.exec(inbox[0].raw.replaceAll("=\r\n", ""));
        const { user } = await succeed(server, "POST", "/auth/magic-link/verify", {
            body: { token },
        });
        expect(user.email).toBe("ada@example.com");
    });

    test("when mail is refused, a sign-in says so and an invite can still be shared", async () => {
        const server = await startWithSmtp({
            onRcptTo: (_to, _session, done) => done(new Error("No")),
        });
        const reply = await server.call("POST", "/auth/magic-link", {
            body: { email: "ada@example.com" },
        });
        expect(reply).toMatchObject(refused(503, "mailFailed"));
        const owner = await openBusiness(server, "owner@example.com");
        expect(await invite(server, owner, "sam@example.com")).toMatchObject({
            mailed: false,
            link: expect.any(String),
        });
    });
});

test("the stand-in has a fixed token and user, and switches", async () => {
    const server = await keep(startStandIn());
    const as = (await logIn(server, FIXED_USER.email)).body;
    expect(as).toMatchObject({ accessToken: FIXED_TOKEN, user: server.user });
    const me = () => server.call("GET", "/me", { as });
    expect((await me()).body.user).toEqual(server.user);

    server.switches.refusal = { path: "/me", status: 403, code: "forbidden", message: "No" };
    expect(await me()).toMatchObject(refused(403, "forbidden"));
    Object.assign(server.switches, { refusal: null, offline: true });
    await expect(me()).rejects.toThrow("fetch failed");

    Object.assign(server.switches, { offline: false, delayMs: 1000 });
    await expect(
        fetch(`${server.url}/health`, { signal: AbortSignal.timeout(20) }),
    ).rejects.toThrow();
});
