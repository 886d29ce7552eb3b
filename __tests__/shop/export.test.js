import { setTimeout as sleep } from "node:timers/promises";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { downloadExport } from "../../src/Api/business/business.js";
import { mergeContacts } from "../../src/Api/contacts/contacts.js";
import { getProduct } from "../../src/Api/products/products.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { saveOrder } from "../../src/Api/purchasing/orders.js";
import { recordPayment, reverse } from "../../src/Api/contacts/payments.js";
import { addPhoto } from "../../src/Api/sync/photos.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { submitCount } from "../../src/Api/stock/stock.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { syncOrThrow } from "../../tools/nodeDevice.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 0xff, 0xd9]);

const download = async shop =>
    unzipSync(
        await shop.request({
            method: "post",
            url: "/export",
            data: {},
            responseType: "arraybuffer",
        }),
    );

const table = (files, name) =>
    Papa.parse(strFromU8(files[`${name}.csv`]), { header: true, skipEmptyLines: true }).data;

test("the export holds every record on the free plan, and users' text stays text", async () => {
    const team = await context.open({ business: { plan: "free" } });
    const shop = team.owner;
    const locationId = here(shop);
    const photoId = await addPhoto(shop, { owner: "product", data: JPEG.toString("base64") });
    const product = await addProduct(shop, { name: "=SUM(A1)", barcode: "012345678905", photoId });
    const customer = await addCustomer(shop, { name: "முருகன்", notes: 'a "b"\nc', opening: -900 });
    const twin = await addCustomer(shop, { name: "Twin", opening: 100 });
    const supplier = await addCustomer(shop, { kind: "supplier", name: "Mill" });
    const lines = [{ productId: product.id, qty: 10_000, expiry: "2040-01-31" }];
    const order = await saveOrder(shop, { supplierId: supplier.id, locationId, lines });
    await receiveGoods(shop, { locationId, supplierId: supplier.id, orderId: order.id, lines });
    const sale = await sellUnits(shop, product, 3, { customer });
    await returnGoods(shop, { saleId: sale.id, locationId, lines: [{ line: 0, qty: 1000 }] });
    await reverse(shop, { targetId: (await sellUnits(shop, product, 1)).id, reason: "@typo" });
    await recordPayment(shop, { contactId: supplier.id, locationId, amount: 125 });
    await submitCount(shop, { locationId, lines: [{ productId: product.id, counted: 7500 }] });
    await saveExpense(shop, { locationId, category: "Rent", amount: 1999 });
    await mergeContacts(shop, { fromId: twin.id, intoId: customer.id });
    await team.syncAll();

    const files = await download(shop);
    expect([...files["sales.csv"].slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(table(files, "products")).toMatchObject([
        { Name: "'=SUM(A1)", Barcode: "'012345678905" },
    ]);
    expect(table(files, "customers")).toMatchObject([
        { Name: "முருகன்", Notes: 'a "b"\nc', Balance: "-5" },
        { Name: "Twin", Balance: "0" },
    ]);
    expect(table(files, "suppliers")).toMatchObject([{ Balance: "3.75" }]);
    expect(table(files, "sales")).toMatchObject([
        { Total: "3", Credit: "3", Reversed: "no" },
        { Total: "1", Cash: "1", Reversed: "yes" },
    ]);
    expect(table(files, "stock")).toMatchObject([
        { Location: "Main", Quantity: "7.5", "Unit cost": "0.5", Value: "3.75" },
    ]);
    expect(table(files, "batches")).toMatchObject([{ Expiry: "2040-01-31", Quantity: "7.5" }]);
    expect(table(files, "cost-prices")).toMatchObject([{ Cost: "0.5" }]);
    expect(table(files, "movements")[1]).toMatchObject({ "Cost of goods sold": "1.5" });
    expect(strFromU8(files["restatements.csv"])).toMatch(/^"Date",.*,"Value"\r\n$/);
    expect(table(files, "movements").map(line => line.Quantity)).toEqual([
        "10",
        "-3",
        "1",
        "-1",
        "1",
        "-0.5",
    ]);
    expect(table(files, "purchase-orders")).toMatchObject([{ Status: "received", Received: "10" }]);
    expect(table(files, "expenses")).toMatchObject([{ Amount: "19.99" }]);
    expect(table(files, "activity").find(line => line.Action === "void").Reason).toBe("'@typo");
    expect(Buffer.from(files[`photos/${photoId}.jpg`])).toEqual(JPEG);
});

test("an export longer than a page leaves nothing out", async () => {
    const team = await context.open();
    const product = await addProduct(team.owner);
    for (let n = 0; n < 650; n++) await sellUnits(team.owner, product, 1);
    await team.syncAll();
    const numbers = table(await download(team.owner), "sales").map(line => line.Number);
    expect(new Set(numbers).size).toBe(650);
    expect(numbers).toHaveLength(650);
});

test("a count fixes a level at its moment, whichever of it and a sale arrives first", async () => {
    const team = await context.open();
    const { owner } = team;
    const [early, late] = [await team.addMember("manager"), await team.addMember("manager")];
    const product = await addProduct(owner);
    await team.syncAll();
    const count = counted =>
        submitCount(owner, {
            locationId: here(owner),
            lines: [{ productId: product.id, counted }],
        });
    const inTurn = [
        () => count(20_000),
        () => sellUnits(early, product, 1),
        () => count(9000),
        () => sellUnits(late, product, 2),
    ];
    for (const action of inTurn) await action().then(() => sleep(5));
    for (const shop of [late, owner, early]) await syncOrThrow(shop);
    expect(table(await download(owner), "stock")).toMatchObject([{ Quantity: "7" }]);
});

test("a slip and its correction go before a count that reaches their phone later, in the export too", async () => {
    let now = (Math.floor(Date.now() / DAY_MS) - 9.5) * DAY_MS;
    const team = await context.open({ clock: () => now });
    const { owner } = team;
    const product = await addProduct(owner);
    await team.syncAll();
    const manager = await team.addMember("manager");
    const lines = [{ productId: product.id, counted: 9000 }];
    const [{ date }] = await submitCount(manager, { locationId: here(manager), lines });
    now += DAY_MS;
    const slip = await sellUnits(owner, product, 2, { date });
    await sellUnits(owner, product, 3, { corrects: slip.id });
    await team.syncAll();

    const files = await download(owner);
    expect(table(files, "movements").map(line => line.Quantity)).toEqual(["-2", "2", "-3", "12"]);
    for (const shop of team.devices) {
        expect((await getProduct(shop, product.id, here(shop))).qty).toBe(9000);
    }
});

test("a download whose token has expired is tried again with a new one", async () => {
    const { owner } = await context.open();
    const { tokens } = owner.client;
    await tokens.write({ ...(await tokens.read()), accessToken: "expired" });
    const zip = await downloadExport(owner, async ({ url, headers }) => {
        const response = await fetch(url, { headers });
        if (!response.ok) throw Object.assign(new Error("Refused"), { status: response.status });
        return new Uint8Array(await response.arrayBuffer());
    });
    expect(table(unzipSync(zip), "locations")).toMatchObject([{ Name: "Main" }]);
});
