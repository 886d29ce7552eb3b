import { DAY } from "../../server/durations.js";
import { BUSINESS_TABLES } from "../../server/storage/tables.js";
import { createTestStorage } from "../support/database.js";
import {
    cleanUpAfterEach,
    hire,
    invite,
    logIn,
    manualClock,
    openBusiness,
    putPhoto,
    refresh,
    refused,
    register,
    succeed,
} from "../support/people.js";
import { startTestServer } from "../support/server.js";

const keep = cleanUpAfterEach();
const DELETED = refused(410, "businessDeleted");

const expectToldOfDeletion = async (server, member) => {
    const deletedBusinessIds = [member.businessId];
    expect(await refresh(server, member)).toMatchObject({
        status: 401,
        body: { deletedBusinessIds },
    });
    const as = (await logIn(server, member.user.email)).body;
    expect(await succeed(server, "GET", "/me", { as })).toMatchObject({
        businesses: [],
        deletedBusinessIds,
    });
    for (const businessId of [member.businessId, undefined]) {
        expect(await server.call("GET", "/sync/pull", { as: { ...as, businessId } })).toMatchObject(
            DELETED,
        );
    }
};

const rowCounts = async ({ vault }, businessId) => {
    const counts = {};
    for (const table of Object.keys(BUSINESS_TABLES)) {
        const rows = vault.db.selectFrom(table).selectAll().where("businessId", "=", businessId);
        counts[table] = (await rows.execute()).length;
    }
    return counts;
};

test("a request signs out every member, tells them why, and withdraws the invites", async () => {
    const server = await keep(startTestServer());
    const owner = await openBusiness(server, "owner@example.com");
    const cashier = await hire(server, owner, "cashier@example.com", "cashier");
    const former = await hire(server, owner, "former@example.com", "cashier");
    await succeed(server, "DELETE", `/members/${former.memberId}`, { as: owner });
    const { token } = await invite(server, owner, "late@example.com");

    await succeed(server, "POST", "/deletion-request", { as: owner });

    for (const member of [owner, cashier]) {
        expect((await server.call("GET", "/me", { as: member })).status).toBe(401);
        await expectToldOfDeletion(server, member);
    }
    expect(await server.call("GET", "/sync/pull", { as: former })).toMatchObject(DELETED);
    const late = await register(server, "late@example.com");
    expect(
        (await server.call("POST", "/invites/accept", { as: late, body: { token } })).status,
    ).toBe(400);
});

test("the server purges that business on its own, and no other, and still tells its members", async () => {
    const { settings } = await keep(createTestStorage());
    const clock = manualClock();
    const first = await keep(startTestServer({ ...settings, clock }));
    const leaving = await openBusiness(first, "leaving@example.com");
    const staying = await openBusiness(first, "staying@example.com");
    for (const as of [leaving, staying]) await putPhoto(first, as, "records", "a records");
    const before = await rowCounts(first, staying.businessId);
    expect(before).toMatchObject({ rows: 3, photos: 1 });
    await succeed(first, "POST", "/deletion-request", { as: leaving });
    await first.close();

    clock.advance(29 * DAY);
    const server = await keep(startTestServer({ ...settings, clock }));
    expect(new Set(Object.values(await rowCounts(server, leaving.businessId)))).toEqual(
        new Set([0]),
    );
    expect(await rowCounts(server, staying.businessId)).toEqual(before);
    const businesses = await server.vault.db.selectFrom("businesses").select("id").execute();
    expect(businesses).toEqual([{ id: staying.businessId }]);
    await expectToldOfDeletion(server, leaving);
});

test("the purge knows every table that holds a business's data", async () => {
    const { vault } = await keep(
        startTestServer({ dataDir: (await keep(createTestStorage())).settings.dataDir }),
    );
    const tables = (await vault.db.introspection.getTables())
        .filter(table => table.columns.some(column => column.name === "businessId"))
        .map(table => table.name);
    expect(tables.sort()).toEqual([...Object.keys(BUSINESS_TABLES), "memberships"].sort());
});
