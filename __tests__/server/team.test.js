import { readRow } from "../../server/books/openBooks.js";
import { INVITE_LIFETIME_MS } from "../../src/Protocol/signIn.js";
import {
    hire,
    invite,
    logIn,
    manualClock,
    openBusiness,
    putPhoto,
    refused,
    register,
    signInByLink,
    succeed,
} from "../support/people.js";
import { CORNER_STORE, startTestServer } from "../support/server.js";

const EMAIL = "sam@example.com";
let server;
let clock;
let owner;

beforeEach(async () => {
    clock = manualClock();
    server = await startTestServer({ clock, supportContact: "help@example.com" });
    owner = await openBusiness(server, "owner@example.com");
});
afterEach(() => server.close());

const me = as => succeed(server, "GET", "/me", { as });
const accept = (as, body) => server.call("POST", "/invites/accept", { as, body });
const syncedRow = (kind, id) => readRow(server.vault, server.vault.db, owner.businessId, kind, id);
const EXPIRED = refused(400, "inviteExpired");

describe("a business", () => {
    test("starts on the free plan with its location and owner", async () => {
        const { businessId: id, locationIds } = owner;
        expect(await me(owner)).toMatchObject({
            businesses: [{ id, name: "Corner Store", role: "owner", locationIds }],
            supportContact: "help@example.com",
        });
        expect(await syncedRow("business", id)).toMatchObject({
            plan: "free",
            ownerId: owner.user.id,
        });
        expect(await syncedRow("location", locationIds[0])).toMatchObject({ name: "Main" });

        await succeed(server, "POST", "/plan", { as: owner, body: { plan: "pro" } });
        expect(await syncedRow("business", id)).toMatchObject({
            plan: "pro",
            name: "Corner Store",
        });
    });

    test("must be named by someone who has several", async () => {
        const as = { accessToken: owner.accessToken };
        expect((await putPhoto(server, as, "a", "one")).status).toBe(200);
        await succeed(server, "POST", "/businesses", { as, body: CORNER_STORE });
        expect(await putPhoto(server, as, "b", "two")).toMatchObject(
            refused(400, "businessNotChosen"),
        );
    });
});

describe("an invite", () => {
    test("is accepted by its token once, and a repeat by the same user is harmless", async () => {
        const { id, token, link } = await invite(server, owner, EMAIL, "manager");
        expect(server.mail).toMatchObject([
            { to: EMAIL, link, text: expect.stringContaining(link) },
        ]);
        const sam = await register(server, "sam.at.home@example.com");

        for (const reply of [await accept(sam, { token }), await accept(sam, { token })]) {
            expect(reply.body).toEqual({ businessId: owner.businessId });
        }
        expect(await accept(await register(server, EMAIL), { token })).toMatchObject(EXPIRED);
        expect(await syncedRow("member", id)).toMatchObject({
            userId: sam.user.id,
            email: sam.user.email,
            role: "manager",
            status: "active",
        });
    });

    test("lets in only one of two people who race for it", async () => {
        const { token } = await invite(server, owner, EMAIL);
        const people = [await register(server, EMAIL), await register(server, "kim@example.com")];
        const replies = await Promise.all(people.map(as => accept(as, { token })));
        expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
    });

    test("is seen and accepted without its token only by the proven address", async () => {
        const { id: inviteId } = await invite(server, owner, EMAIL);
        const unproven = await register(server, EMAIL);
        expect((await me(unproven)).invites).toEqual([]);
        expect(await accept(unproven, { inviteId })).toMatchObject(refused(403, "emailNotProven"));
        expect(
            await accept(await signInByLink(server, "kim@example.com"), { inviteId }),
        ).toMatchObject(EXPIRED);

        const proven = await signInByLink(server, EMAIL);
        expect((await me(proven)).invites).toEqual([
            { id: inviteId, businessName: "Corner Store", role: "cashier" },
        ]);
        await accept(proven, { inviteId });
        expect(await me(proven)).toMatchObject({ invites: [], businesses: [{ role: "cashier" }] });
    });

    test("stops working when it is renewed, withdrawn or old", async () => {
        const sam = await register(server, EMAIL);
        const first = await invite(server, owner, EMAIL);
        const renewed = await invite(server, owner, EMAIL);
        expect(renewed.id).toBe(first.id);
        expect(await accept(sam, { token: first.token })).toMatchObject(EXPIRED);

        await succeed(server, "DELETE", `/members/${renewed.id}`, { as: owner });
        expect(await accept(sam, { token: renewed.token })).toMatchObject(EXPIRED);

        const { token } = await invite(server, owner, EMAIL);
        clock.advance(INVITE_LIFETIME_MS);
        expect(await accept((await logIn(server, EMAIL)).body, { token })).toMatchObject(EXPIRED);
    });

    test("cannot make an owner, demote one, or name another business's location", async () => {
        const other = await openBusiness(server, "other@example.com");
        const send = changes =>
            server.call("POST", "/invites", {
                as: owner,
                body: { email: EMAIL, role: "cashier", locationIds: owner.locationIds, ...changes },
            });
        expect(await send({ role: "owner" })).toMatchObject(refused(422, "badRole"));
        expect(await send({ locationIds: [] })).toMatchObject(refused(422, "noLocations"));
        expect(await send({ locationIds: other.locationIds })).toMatchObject(
            refused(422, "notYourLocation"),
        );
        expect(await send({ email: owner.user.email })).toMatchObject(
            refused(409, "alreadyMember"),
        );
        const { token } = (await send()).body;
        expect(await accept(owner, { token })).toMatchObject(refused(409, "alreadyMember"));
    });
});

describe("a member", () => {
    test("has a new role, or none, from the next request", async () => {
        const sam = await hire(server, owner, EMAIL, "manager");
        const path = `/members/${sam.memberId}`;
        expect((await putPhoto(server, sam, "a", "one")).status).toBe(200);

        await succeed(server, "PATCH", path, { as: owner, body: { role: "cashier" } });
        expect(await putPhoto(server, sam, "b", "two")).toMatchObject(refused(403, "forbidden"));
        expect(await syncedRow("member", sam.memberId)).toMatchObject({
            role: "cashier",
            locationIds: owner.locationIds,
        });

        await succeed(server, "DELETE", path, { as: owner });
        expect(await server.call("GET", "/photos/a", { as: sam })).toMatchObject(
            refused(403, "notAMember"),
        );
        expect((await me(sam)).businesses).toEqual([]);
        expect(await syncedRow("member", sam.memberId)).toMatchObject({ status: "removed" });
    });

    test("who was removed comes back only by a new invite, as one member", async () => {
        const sam = await register(server, EMAIL);
        const first = await invite(server, owner, EMAIL);
        await accept(sam, { token: first.token });
        await succeed(server, "DELETE", `/members/${first.id}`, { as: owner });
        expect(await accept(sam, { token: first.token })).toMatchObject(EXPIRED);

        const second = await invite(server, owner, EMAIL, "accountant");
        await accept(sam, { token: second.token });
        expect((await me(sam)).businesses).toMatchObject([{ role: "accountant" }]);
        expect(await syncedRow("member", first.id)).toMatchObject({
            userId: null,
            status: "removed",
        });
    });

    test("who is the owner can be neither removed nor demoted", async () => {
        const { id } = await server.vault.db
            .selectFrom("memberships")
            .select("id")
            .executeTakeFirst();
        const path = `/members/${id}`;
        const stays = refused(409, "ownerStays");
        expect(await server.call("DELETE", path, { as: owner })).toMatchObject(stays);
        expect(
            await server.call("PATCH", path, { as: owner, body: { role: "cashier" } }),
        ).toMatchObject(stays);
    });

    test("of another business cannot be touched", async () => {
        const sam = await hire(server, owner, EMAIL, "cashier");
        const other = await openBusiness(server, "other@example.com");
        const reply = await server.call("DELETE", `/members/${sam.memberId}`, { as: other });
        expect(reply).toMatchObject(refused(404, "memberNotFound"));
        expect((await me(sam)).businesses).toHaveLength(1);
    });
});
