import { sql } from "kysely";
import { act } from "../../src/Api/act.js";
import { getDocument } from "../../src/Api/documents.js";
import { discardItem, listOutbox, syncNow } from "../../src/Api/sync/outbox.js";
import { reverse } from "../../src/Api/contacts/payments.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { addPhoto } from "../../src/Api/sync/photos.js";
import { SERVER_MARK } from "../../src/Protocol/mark.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { newId } from "../../src/Rules/ids.js";
import { LIMITS } from "../../src/Rules/limits.js";
import { stampNow } from "../support/items.js";
import { jpegOf } from "../support/people.js";
import { addProduct, here, sellUnits, withServer } from "../support/shop.js";

let largestBody = Infinity;
let gateway = null;

const context = withServer({
    prepare: app =>
        app.addHook("onRequest", async ({ headers, method }, reply) => {
            if (method === "PUT") gateway?.(reply.hijack().raw);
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
        .set({ sealed: sql`substr(sealed, 1, 64)` })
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

test("a 2,000-line count is small enough for a poor link, and holds up no sale if it fails", async () => {
    const { owner } = await context.open();
    const product = await addProduct(owner);
    const stamp = stampNow();
    const lines = Array.from({ length: LIMITS.lines }, (_, n) => ({
        ...{ productId: newId(stamp.at), name: `Product number ${n}`, at: stamp.at - n * 1777 },
        ...{ counted: n * 1000, expected: 0, expiry: null },
    }));
    const count = await act(owner, "count", () => ({ ...stamp, locationId: here(owner), lines }));
    const sale = await sellUnits(owner, product, 1);

    largestBody = 5000;
    for (let tries = 0; tries < 2; tries++) await owner.sync.run();
    expect(await getDocument(owner, sale.id)).toMatchObject({ unsynced: false });
    expect((await listOutbox(owner)).items).toMatchObject([{ id: count.id, state: "pending" }]);

    // What 16 kbit/s carries in 40 seconds.
    largestBody = 80_000;
    await syncNow(owner);
    expect(await getDocument(owner, count.id)).toMatchObject({ unsynced: false });
});

describe("photos", () => {
    const takePhoto = (shop, text) => addPhoto(shop, { owner: "product", data: jpegOf(text) });
    const idsOf = rows => rows.map(({ id }) => id);
    const onServer = async ({ businessId }) =>
        idsOf(
            await context.server.vault.db
                .selectFrom("photos")
                .select("id")
                .where("businessId", "=", businessId)
                .execute(),
        );

    test("one that is on its way holds up no sale, and a gateway's answer does not mark it as sent", async () => {
        const { owner } = await context.open();
        const photoId = await takePhoto(owner, "rice");
        const product = await addProduct(owner, { photoId });
        const stalled = new Promise(resolve => (gateway = resolve));
        const running = owner.sync.run();
        const response = await stalled;
        gateway = null;
        await sellUnits(owner, product, 1);
        await syncNow(owner);
        expect(owner.sync.status.pending).toBe(0);

        response.removeHeader(SERVER_MARK);
        response.setHeader("content-type", "application/json").end("{}");
        await running;
        expect(await onServer(owner)).toEqual([]);
        await syncNow(owner);
        expect(await onServer(owner)).toEqual([photoId]);
    });

    test("those that were retaken are not sent, and are deleted", async () => {
        let days = 0;
        const { owner } = await context.open({ clock: () => Date.now() + days * DAY_MS });
        await takePhoto(owner, "blurred");
        const first = await takePhoto(owner, "first");
        const { id } = await addProduct(owner, { photoId: first });
        await syncNow(owner);
        expect(await onServer(owner)).toEqual([first]);

        days = 2;
        const [photoId, onOpenForm] = [
            await takePhoto(owner, "better"),
            await takePhoto(owner, "new"),
        ];
        await saveProduct(owner, { id, photoId });
        await syncNow(owner);
        expect(await onServer(owner)).toEqual([photoId]);
        expect(idsOf(await owner.db.all("SELECT id FROM photos ORDER BY id"))).toEqual([
            photoId,
            onOpenForm,
        ]);
    });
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
