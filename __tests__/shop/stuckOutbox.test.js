import { getDocument } from "../../src/Api/documents.js";
import { discardItem, listOutbox, syncNow } from "../../src/Api/sync/outbox.js";
import { reverse } from "../../src/Api/contacts/payments.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { addProduct, sellUnits, withServer } from "../support/shop.js";

let largestBody = Infinity;

const context = withServer({
    prepare: app =>
        app.addHook("onRequest", async ({ headers }, reply) => {
            if (headers["content-length"] > largestBody) return reply.code(413).send("Too large");
        }),
});

afterEach(() => (largestBody = Infinity));

test("an item that the server fails on waits, and the sales around it go", async () => {
    const team = await context.open();
    const { owner } = team;
    const product = await addProduct(owner);
    const damaged = await sellUnits(owner, product, 1);
    await team.syncAll();
    await context.server.vault.db
        .updateTable("documents")
        .set({ sealed: Buffer.alloc(64) })
        .where("id", "=", damaged.id)
        .execute();

    const before = await sellUnits(owner, product, 2);
    await reverse(owner, { targetId: damaged.id, reason: "Mistake" });
    const after = await sellUnits(owner, product, 3);
    await syncNow(owner);

    expect((await listOutbox(owner)).items).toMatchObject([
        { op: "reverse", state: "waiting", error: { code: "serverFault" } },
    ]);
    for (const { id } of [before, after]) {
        expect(await getDocument(owner, id)).toMatchObject({ unsynced: false });
    }
});

test("a backlog gets through a proxy or a link that cannot carry it in one request", async () => {
    const { owner } = await context.open();
    const product = await addProduct(owner);
    for (let n = 0; n < 150; n++) await sellUnits(owner, product, 1);
    largestBody = 30_000;
    for (let tries = 0; tries < 8; tries++) await owner.sync.run();
    expect(owner.sync.status).toMatchObject({ pending: 0, lastError: null });
});

test("a refused product that was sold cannot be discarded, however long ago that was", async () => {
    const team = await context.open();
    const second = await team.addDevice(team.owner.account);
    const other = await addProduct(team.owner, { sku: "TEA" });
    await sellUnits(second, await addProduct(second, { sku: "TEA" }), 1);
    await team.syncAll();
    await second.db.run("UPDATE outbox SET acceptedAt = acceptedAt - ?", [40 * DAY_MS]);
    await sellUnits(second, other, 1);
    await team.syncAll();

    const [{ seq }] = (await listOutbox(second)).items;
    await expect(discardItem(second, seq)).rejects.toMatchObject({ code: "inUse" });
});
