import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { getAccount } from "../../src/Api/contacts/contacts.js";
import { LIMITS, PULL_PAGE } from "../../src/Rules/limits.js";
import { STEP } from "../../src/Sync/longChange.js";
import { openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { checkCaches } from "../../tools/simulation/checks.js";
import { pushItems, saleItem } from "../support/payloads.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

let largestReply = Infinity;
let spoil = null;
const context = withServer({
    prepare: app =>
        app.addHook("onSend", async (request, _reply, body) => {
            if (body?.length > largestReply) request.socket.destroy();
            return spoil && request.url.startsWith("/sync/pull") ? spoil(body) : body;
        }),
});
const BATCHES = Math.ceil((3 * PULL_PAGE.most) / LIMITS.pushItems);
const SALES = BATCHES * LIMITS.pushItems;
const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
let team, product, customer, shop;

beforeAll(async () => {
    team = await context.open();
    product = await addProduct(team.owner);
    customer = await addCustomer(team.owner);
    await team.syncAll();
    const fields = { locationId: here(team.owner), contactId: customer.id };
    for (let n = 0; n < BATCHES; n++) {
        await pushItems(
            team.owner,
            Array.from({ length: LIMITS.pushItems }, () => saleItem(product.id, fields)),
        );
    }
});

afterEach(async () => {
    largestReply = Infinity;
    spoil = null;
    context.server.switches.offline = false;
    await shop.close();
});

afterAll(() => rmSync(folder, { recursive: true }));

const newDevice = name => {
    const { client, userId, businessId } = team.owner;
    return openNodeDevice({ client, userId, businessId, path: path.join(folder, name) });
};

const balance = async () => (await getAccount(shop, customer.id)).balance;
const journalMode = async () => (await shop.db.get("PRAGMA journal_mode")).journal_mode;

test("a screen's run of queries waits for one step of a sync, and is not split by the next", async () => {
    shop = await newDevice("busy.db");
    const stored = async () => (await shop.db.get("SELECT count(*) AS n FROM documents")).n;
    const runs = [];
    const { change } = shop.books;
    shop.books.change = (...args) => {
        const result = change(...args);
        runs.push((async () => [await stored(), await stored(), await stored()])());
        return result;
    };
    await syncOrThrow(shop);

    const seen = await Promise.all(runs);
    expect(seen.filter(run => new Set(run).size > 1)).toEqual([]);
    expect(Math.max(...seen.slice(1).map(([count], n) => count - seen[n][0]))).toBe(STEP);
    expect(await balance()).toBe(SALES * 100);
    await checkCaches(shop);
});

test("a transaction that fails after several pages is done again from its first", async () => {
    shop = await newDevice("full.db");
    await shop.db.run(`CREATE TEMP TRIGGER failing BEFORE INSERT ON documents
        WHEN (SELECT max(key) FROM documents) > ${SALES - 10} BEGIN SELECT raise(ABORT, 'full'); END`);
    await expect(syncOrThrow(shop)).rejects.toMatchObject({ message: "full" });
    await shop.db.run("DROP TRIGGER failing");
    await syncOrThrow(shop);
    expect(await balance()).toBe(SALES * 100);
    await checkCaches(shop);
});

test("a first sync that is cut off leaves the usual journal, and carries on later", async () => {
    shop = await newDevice("cut.db");
    let during;
    const stop = shop.subscribe(() => {
        if (!shop.ready) return;
        during ??= journalMode();
        context.server.switches.offline = true;
    });
    await shop.sync.run();
    stop();
    expect([shop.historyReady, await during, await journalMode()]).toEqual([
        false,
        "truncate",
        "wal",
    ]);
    context.server.switches.offline = false;
    await syncOrThrow(shop);
    expect(await balance()).toBe(SALES * 100);
});

test("a link that cannot carry a whole page gets through in smaller ones", async () => {
    shop = await newDevice("weak.db");
    largestReply = 200_000;
    await shop.sync.run();
    expect(shop.sync.status.offline).toBe(true);
    for (let tries = 0; tries < 50 && !shop.historyReady; tries++) await shop.sync.run();
    expect(await balance()).toBe(SALES * 100);
});

test.each([
    ["cut off after a record", page => page.slice(0, page.lastIndexOf("\n,"))],
    ["laid out again by a proxy", page => JSON.stringify(JSON.parse(page))],
])("a page that was %s is fetched again, and nothing is skipped", async (name, change) => {
    shop = await newDevice(`${name}.db`);
    spoil = change;
    await expect(syncOrThrow(shop)).rejects.toMatchObject({ code: "serverFault" });
    spoil = null;
    await syncOrThrow(shop);
    expect(await balance()).toBe(SALES * 100);
});

test("a new device sells during its first sync, without balances, and ends with the right figures", async () => {
    shop = await newDevice("selling.db");
    let early;
    shop.subscribe(() => {
        if (shop.ready && !shop.historyReady) early ??= sellUnits(shop, product, 1, { customer });
    });
    await syncOrThrow(shop);
    expect(await early).toMatchObject({
        number: `${shop.books.meta.prefix}-0001`,
        balanceBefore: undefined,
    });
    expect(await balance()).toBe((SALES + 1) * 100);
});
