import { signIn } from "../../src/Api/signIn/users.js";
import { listActivity } from "../../src/Api/reports/activity.js";
import { getOwnDay, getShopDay } from "../../src/Api/home/home.js";
import { getSlowMovers } from "../../src/Api/reports/productReports.js";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { formatFor } from "../../src/Config/format.js";
import { addDays } from "../../src/Rules/dates.js";
import { describe as inWords } from "../../src/Screens/activity/describe.js";
import { prepareDemo } from "../../tools/demo/prepareDemo.js";
import { DEMO_ACCOUNTS } from "../../tools/demo/seedDemo.js";
import { nodeClient, openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { expectReportsToAgree, readBooks } from "../support/recompute.js";
import { startTestServer } from "../support/server.js";
import { here } from "../support/shop.js";

let server;
const shops = {};

beforeAll(async () => {
    server = await startTestServer({ demo: prepareDemo });
    for (const { role, email, password } of DEMO_ACCOUNTS) {
        const client = nodeClient(server.url);
        const { id: userId } = await signIn(client, { email, password });
        const [{ id: businessId }] = (await client.request({ url: "/me" })).businesses;
        shops[role] = await openNodeDevice({ client, userId, businessId });
        await syncOrThrow(shops[role]);
    }
});

afterAll(async () => {
    for (const shop of Object.values(shops)) await shop.close();
    await server.close();
});

test("each role signs in to a shop that has traded up to today", async () => {
    const { owner, cashier } = shops;
    for (const [role, shop] of Object.entries(shops)) expect(shop.member.role).toBe(role);
    const day = await getShopDay(owner, here(owner));
    const { sales, cashPosition, customers, suppliers } = day;
    const { profit } = await getProfitAndLoss(owner, {});
    expect(
        Math.min(sales, cashPosition, customers.overdue, suppliers.owed, profit),
    ).toBeGreaterThan(0);
    expect((await getOwnDay(cashier, here(cashier))).saleCount).toBeGreaterThan(0);
    expect((await getSlowMovers(owner, {})).rows).not.toEqual([]);
});

test("its reports equal a plain recomputation", async () => {
    const { owner } = shops;
    const to = owner.today();
    await expectReportsToAgree(owner, await readBooks(owner), { from: addDays(to, -100), to });
});

test("all its activity is put into words", async () => {
    const shop = shops.owner;
    const format = formatFor(shop.business, "en-US");
    const { items } = await listActivity(shop, { limit: 10_000 });
    const sentences = items
        .map(doc => inWords(doc, { shop, format }))
        .flatMap(({ title, details }) => [title, ...details]);
    expect(new Set(items.map(doc => doc.kind)).size).toBeGreaterThanOrEqual(11);
    expect(
        sentences.filter(text => /undefined|null|\{\{|^[a-z]+\.[a-z]+$|\s$/i.test(text)),
    ).toEqual([]);
});
