import { LINK_LIFETIME } from "../../server/signIn/magicLinks.js";
import { RESET_WINDOW } from "../../server/signIn/passwords.js";
import { ACCESS_LIFETIME, SESSION_LIFETIME } from "../../server/signIn/sessions.js";
import { tidyUp } from "../../server/housekeeping.js";
import { logIn, manualClock, refresh, refused, register, signInByLink } from "../support/people.js";
import { sendRaw } from "../support/rawRequest.js";
import { PASSWORD, startTestServer } from "../support/server.js";

const EMAIL = "ada@example.com";
let server;
let clock;

beforeEach(async () => {
    clock = manualClock();
    server = await startTestServer({ clock });
});
afterEach(() => server.close());

const post = (path, body, as) => server.call("POST", path, { body, as });
const me = as => server.call("GET", "/me", { as });
const SIGNED_OUT = refused(401, "signedOut");

describe("passwords", () => {
    test("an address is one account whatever its case, and its password is an Argon2id hash", async () => {
        const { user } = await register(server, " Ada@Example.com ");
        expect(user).toMatchObject({ email: EMAIL, emailVerified: false, hasPassword: true });
        expect((await logIn(server, "ADA@example.com")).body.user).toEqual(user);

        const again = await post("/auth/register", { email: EMAIL, password: "another password" });
        expect(again).toMatchObject(refused(409, "emailTaken"));
        const rows = await server.vault.db.selectFrom("users").select("passwordHash").execute();
        expect(rows).toEqual([{ passwordHash: expect.stringMatching(/^\$argon2id\$/) }]);
    });

    test("a wrong password and an unknown address get the same answer", async () => {
        await register(server, EMAIL);
        const wrong = await logIn(server, EMAIL, "not the password");
        expect(wrong).toMatchObject(refused(401, "wrongCredentials"));
        expect((await logIn(server, "nobody@example.com")).body).toEqual(wrong.body);
    });

    test.each([
        [{ email: "ada", password: PASSWORD }, "email", "badEmail"],
        [{ email: "a@example.com,b@example.com", password: PASSWORD }, "email", "badEmail"],
        [{ email: EMAIL, password: "short" }, "password", "shortPassword"],
        [{ email: EMAIL, password: "x".repeat(201) }, "password", "tooLong"],
        [{ email: EMAIL }, "password", "required"],
    ])("registration %# names the field that is wrong", async (body, field, code) => {
        expect(await post("/auth/register", body)).toMatchObject({
            status: 422,
            body: { field, code },
        });
    });

    test("accents match however the keyboard composed them", async () => {
        await register(server, "o'brien@example.com", "caf\u00e9 au lait");
        expect((await logIn(server, "o'brien@example.com", "cafe\u0301 au lait")).status).toBe(200);
    });

    test("a change needs the current password, and signs out other devices", async () => {
        const here = await register(server, EMAIL);
        const elsewhere = (await logIn(server, EMAIL)).body;
        const password = "a brand new password";
        for (const currentPassword of [undefined, "a guess"]) {
            const reply = await post("/auth/password", { currentPassword, password }, here);
            expect(reply).toMatchObject(refused(403, "wrongPassword"));
        }
        await post("/auth/password", { currentPassword: PASSWORD, password }, here);

        expect((await me(here)).status).toBe(200);
        expect(await me(elsewhere)).toMatchObject(SIGNED_OUT);
        expect((await logIn(server, EMAIL)).status).toBe(401);
        expect((await logIn(server, EMAIL, password)).status).toBe(200);
    });

    test("a forgotten one is replaced just after a sign-in link, and not later", async () => {
        const proven = await signInByLink(server, EMAIL, await register(server, EMAIL));
        expect((await post("/auth/password", { password: "remembered now" }, proven)).status).toBe(
            200,
        );

        clock.advance(RESET_WINDOW);
        const later = (await refresh(server, proven)).body;
        expect((await post("/auth/password", { password: "too late now" }, later)).status).toBe(
            403,
        );
        expect((await logIn(server, EMAIL, "remembered now")).status).toBe(200);
    });
});

describe("sessions", () => {
    test("an access token expires, and the refresh token renews it", async () => {
        const first = await register(server, EMAIL);
        clock.advance(ACCESS_LIFETIME);
        expect(await me(first)).toMatchObject(SIGNED_OUT);
        const second = (await refresh(server, first)).body;
        expect(second.refreshToken).not.toBe(first.refreshToken);
        expect((await me(second)).status).toBe(200);
    });

    test("a refresh whose reply was lost can be repeated, at once or days later", async () => {
        const first = await register(server, EMAIL);
        const lost = await Promise.all([refresh(server, first), refresh(server, first)]);
        clock.advance(SESSION_LIFETIME / 2);
        const { body } = await refresh(server, first);
        expect(lost.map(reply => reply.body.refreshToken)).toEqual([
            body.refreshToken,
            body.refreshToken,
        ]);
        expect((await refresh(server, body)).status).toBe(200);
    });

    test("a token used after its successor ends the session", async () => {
        const first = await register(server, EMAIL);
        const third = (await refresh(server, (await refresh(server, first)).body)).body;
        expect(await refresh(server, first)).toMatchObject(SIGNED_OUT);
        expect(await refresh(server, third)).toMatchObject(SIGNED_OUT);
    });

    test("signing out holds from the next request, for that device only", async () => {
        const here = await register(server, EMAIL);
        const elsewhere = (await logIn(server, EMAIL)).body;
        await post("/auth/logout", { refreshToken: here.refreshToken });
        expect(await me(here)).toMatchObject(SIGNED_OUT);
        expect(await refresh(server, here)).toMatchObject(SIGNED_OUT);
        expect((await me(elsewhere)).status).toBe(200);
    });

    test("neither kind of token passes for the other, nor does another server's", async () => {
        const { accessToken, refreshToken } = await register(server, EMAIL);
        expect(await me({ accessToken: refreshToken })).toMatchObject(SIGNED_OUT);
        expect(await refresh(server, { refreshToken: accessToken })).toMatchObject(SIGNED_OUT);

        const other = await startTestServer();
        const foreign = await register(other, EMAIL).finally(other.close);
        expect(await me(foreign)).toMatchObject(SIGNED_OUT);
        expect(await refresh(server, foreign)).toMatchObject(refused(401, "otherServer"));
    });

    test("an unused session expires, and housekeeping drops only what has", async () => {
        const unused = await register(server, EMAIL);
        await logIn(server, EMAIL);
        clock.advance(SESSION_LIFETIME);
        const fresh = (await logIn(server, EMAIL)).body;
        expect(await refresh(server, unused)).toMatchObject(SIGNED_OUT);
        await tidyUp(server.app);
        expect(await server.vault.db.selectFrom("sessions").select("id").execute()).toHaveLength(1);
        expect((await me(fresh)).status).toBe(200);
    });
});

describe("sign-in links", () => {
    const askForLink = async () => {
        await post("/auth/magic-link", { email: EMAIL });
        return server.lastToken();
    };
    const verify = token => post("/auth/magic-link/verify", { token });

    test("one makes an account, and works once even when two requests race", async () => {
        const token = await askForLink();
        const replies = await Promise.all([verify(token), verify(token)]);
        expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
        const { user } = replies.find(reply => reply.status === 200).body;
        expect(user).toMatchObject({ email: EMAIL, emailVerified: true, hasPassword: false });
    });

    test("one expires", async () => {
        const token = await askForLink();
        clock.advance(LINK_LIFETIME);
        expect(await verify(token)).toMatchObject(refused(400, "linkExpired"));
    });

    test("the Host header has no say in it", async () => {
        const headers = { host: "elsewhere.example", "x-forwarded-host": "elsewhere.example" };
        await sendRaw(server.url, {
            method: "POST",
            path: "/auth/magic-link",
            headers: { ...headers, "content-type": "application/json" },
            payload: JSON.stringify({ email: EMAIL }),
        });
        expect(server.mail[0].link).toBe(`${server.url}/link/sign-in#${server.lastToken()}`);
    });

    test("whoever registered another's address loses access when its owner proves it", async () => {
        const squatter = await register(server, EMAIL);
        const bystander = await register(server, "grace@example.com");
        await signInByLink(server, EMAIL, bystander);
        expect(await me(squatter)).toMatchObject(SIGNED_OUT);
        expect(await refresh(server, squatter)).toMatchObject(SIGNED_OUT);
        expect((await logIn(server, EMAIL)).status).toBe(401);
    });

    test("proving the address while signed in keeps the password and the sessions", async () => {
        const till = await register(server, EMAIL);
        await signInByLink(server, EMAIL, till);
        await signInByLink(server, EMAIL);
        expect((await me(till)).body.user).toMatchObject({
            emailVerified: true,
            hasPassword: true,
        });
    });
});
