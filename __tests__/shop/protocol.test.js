import { gzipSync } from "node:zlib";
import { jest } from "@jest/globals";
import { BODY_BYTES } from "../../server/http/bodies.js";
import { getDocument } from "../../src/Api/documents.js";
import { SERVER_MARK } from "../../src/Protocol/mark.js";
import { PROTOCOL, PROTOCOL_HEADER } from "../../src/Protocol/version.js";
import { syncOrThrow } from "../../tools/nodeDevice.js";
import { pushItems, saleItem } from "../support/payloads.js";
import { addProduct, here, sellUnits, withServer } from "../support/shop.js";
import { requestsDuring, salesOf } from "../support/syncing.js";

let meddle = {};
const context = withServer({
    prepare(app) {
        app.addHook("onRequest", async (request, reply) => meddle.request?.(request, reply));
        app.addHook(
            "onSend",
            async (request, _reply, body) => meddle.reply?.(request, body) ?? body,
        );
    },
});
let team, shop, product;

beforeEach(async () => {
    meddle = {};
    team = await context.open();
    product = await addProduct(team.owner, { name: "Thé चाय 🍵" });
    await team.syncAll();
    shop = await team.addMember("cashier");
});

const speaking = version => ({
    request: ({ headers }) => void (headers[PROTOCOL_HEADER] = version),
});

const firstRelease = {
    request(_request, reply) {
        reply.raw.removeHeader(SERVER_MARK);
        return reply.removeHeader(SERVER_MARK).code(404).send({ code: "noSuchRoute" });
    },
};

test.each([
    ["an app that names no version", speaking(undefined), "appOutdated"],
    ["an older app", speaking(PROTOCOL - 1), "appOutdated"],
    ["a newer app", speaking(PROTOCOL + 1), "serverOutdated"],
    ["a server that names no version", firstRelease, "serverOutdated"],
])(
    "with %s, sync says which side to update, selling goes on, and all catches up",
    async (_, own, code) => {
        meddle = own;
        await shop.sync.run();
        await sellUnits(shop, product, 2);
        expect(await requestsDuring(shop, shop.sync.run)).toEqual([{ url: "/sync/hello" }]);
        expect(shop.sync.status).toMatchObject({
            pending: 1,
            refused: 0,
            lastError: { code, status: 426 },
        });
        meddle = {};
        await team.syncAll();
        expect(await salesOf(team.owner)).toBe(200);
    },
);

test("an action or field that the server does not know waits, and a kind that the app does not know stops its pull", async () => {
    const item = saleItem(product.id, { locationId: here(shop) });
    const newer = [
        { ...item, op: "layaway" },
        { ...item, payload: { ...item.payload, voucher: 5 } },
    ];
    const waits = { status: "waiting", error: { code: "serverOutdated" } };
    expect(await pushItems(shop, newer)).toMatchObject([waits, waits]);

    await pushItems(shop, [item]);
    meddle = { reply: (_, body) => body.replace('"kind":"sale"', '"kind":"layaway"') };
    await expect(syncOrThrow(team.owner)).rejects.toMatchObject({ code: "appOutdated" });
    meddle = {};
    await syncOrThrow(team.owner);
    expect(await salesOf(team.owner)).toBe(100);
});

test("a device is not sent back what it has just pushed, unless the server's copy differs", async () => {
    const pulledWith = async sale => {
        const requests = await requestsDuring(shop, () => syncOrThrow(shop));
        expect(await getDocument(shop, sale.id)).toMatchObject({ total: 100, unsynced: false });
        return requests[1]?.reply.documents.map(text => JSON.parse(text).id);
    };
    expect(await pulledWith(await sellUnits(shop, product, 1))).toBeUndefined();

    const others = await sellUnits(team.owner, product, 1);
    await syncOrThrow(team.owner);
    expect(await pulledWith(await sellUnits(shop, product, 1))).toEqual([others.id]);

    const sale = await sellUnits(shop, product, 1);
    await shop.db.run("UPDATE documents SET body = json_set(body, '$.note', 'x') WHERE id = ?", [
        sale.id,
    ]);
    expect(await pulledWith(sale)).toEqual([sale.id]);
});

test("with every timer stopped, as on a locked phone, a sale is sent, even from the middle of a pull", async () => {
    await sellUnits(team.owner, product, 1);
    await syncOrThrow(team.owner);
    const heard = url =>
        new Promise(
            resolve =>
                (meddle = { reply: request => void (request.url.startsWith(url) && resolve()) }),
        );
    jest.useFakeTimers({
        doNotFake: ["Date", "nextTick", "setImmediate", "queueMicrotask", "performance"],
    });
    try {
        shop.sync.start();
        shop.sync.run();
        await heard("/sync/pull");
        await Promise.all([heard("/sync/push"), sellUnits(shop, product, 2)]);
    } finally {
        shop.sync.stop();
        jest.runOnlyPendingTimers();
        jest.useRealTimers();
    }
    await syncOrThrow(team.owner);
    expect(await salesOf(team.owner)).toBe(300);
});

test.each([
    [
        "inflates past the limit",
        gzipSync(`{"items":[]}${" ".repeat(BODY_BYTES)}`),
        "requestTooLarge",
    ],
    ["is cut short", gzipSync('{"items":[]}').subarray(0, 15), "malformedRequest"],
])("a compressed push that %s is refused", async (_, data, code) => {
    const headers = { "Content-Type": "application/json", "Content-Encoding": "gzip" };
    await expect(
        shop.request({ method: "post", url: "/sync/push", data, headers }),
    ).rejects.toMatchObject({ code });
});
