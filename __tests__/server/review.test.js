import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { getAccount, saveContact } from "../../src/Api/contacts/contacts.js";
import { reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { closeBooks } from "../../src/Api/money/closingBooks.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { saveOrder } from "../../src/Api/purchasing/orders.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { addPhoto } from "../../src/Api/sync/photos.js";
import { transferStock } from "../../src/Api/stock/stock.js";
import * as review from "../../src/Api/sync/review.js";
import { findDocument } from "../../src/Database/documents.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { seededChance } from "../../tools/chance.js";
import { syncUntilSignalDrops } from "../../tools/nodeDevice.js";
import { startHost } from "../../tools/simulation/host.js";
import { openBusiness } from "../../tools/team.js";
import { atMidday } from "../support/midday.js";
import { cleanUpAfterEach, jpegOf } from "../support/people.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import { changeAccess, dismiss, requestsDuring, salesOf } from "../support/syncing.js";

const keep = cleanUpAfterEach();
let host, team, owner, manager, product, serverAheadMs, fast;

beforeEach(async () => {
    [serverAheadMs, fast] = [0, false];
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
    await keep({ remove: () => rmSync(folder, { recursive: true }) });
    const clock = shop => Date.now() + serverAheadMs + (shop === fast ? 400 * DAY_MS : 0);
    host = await keep(startHost({ folder, chance: seededChance(1), clock }));
    const business = { locations: ["Main", "Quay"] };
    team = await keep(
        openBusiness(host.server.url, atMidday({ business, clock, trustsClock: false })),
    );
    owner = team.owner;
    product = await addProduct(owner);
    manager = await team.addMember("manager", ["Main"]);
});

const voidOn = (shop, sale) => reverse(shop, { targetId: sale.id, reason: "Mistake" });
const moveManager = () => changeAccess(owner, manager, { locationIds: [team.locationId("Quay")] });
const syncManagerFirst = () => team.syncAll([manager, owner]);

test("a supplier's bill and a write-off are held as money is", async () => {
    const customer = await addCustomer(owner, { opening: 900 });
    const supplier = await saveContact(owner, { kind: "supplier", name: "Mill" });
    await team.syncAll();
    const locationId = here(manager);
    const lines = [{ productId: product.id, qty: 10_000, unitCost: 60 }];
    await receiveGoods(manager, { locationId, supplierId: supplier.id, lines });
    await writeOff(manager, { locationId, contactId: customer.id, amount: 100 });
    await moveManager();
    await team.syncAll();
    await review.acceptAllHeld(owner);
    await team.syncAll();
    expect(manager.sync.status).toMatchObject({ pending: 0, refused: 0 });
    expect(await getAccount(manager, supplier.id)).toMatchObject({ balance: 600 });
    expect(await getAccount(manager, customer.id)).toMatchObject({ balance: 800 });
});

test("accepting a void or return of a sale that is voided already books its money as paid out", async () => {
    const sales = [await sellUnits(owner, product, 2), await sellUnits(owner, product, 3)];
    await team.syncAll();
    await voidOn(manager, sales[0]);
    const lines = [{ line: 0, qty: 1000 }];
    await returnGoods(manager, { locationId: here(manager), saleId: sales[1].id, lines });
    for (const sale of sales) await voidOn(owner, sale);
    await dismiss(owner, manager);
    await team.syncAll();

    const { items } = await review.listForReview(owner);
    expect(items.map(held => held.clash.payOut)).toEqual([200, 100]);
    await Promise.all([1, 2].map(() => review.acceptAllHeld(owner)));
    await team.syncAll();
    const fresh = await team.addDevice(owner.account);
    const paid = await fresh.db.all(
        "SELECT total FROM documents WHERE kind = 'payment' ORDER BY at",
    );
    expect(paid).toEqual([{ total: 200 }, { total: 100 }]);
    expect([await salesOf(fresh), await review.countForReview(fresh)]).toEqual([0, 0]);
});

test("a fast clock's records keep their order while the server's copies are yet to come", async () => {
    fast = manager;
    const first = await sellUnits(manager, product, 1);
    for (let n = 0; n < 2; n++) await syncUntilSignalDrops(manager, 0);
    expect((await sellUnits(manager, product, 1)).at).toBeGreaterThan(first.at);
    await team.syncAll();
    expect(manager.today()).toBe(owner.today());
});

test("an order that was sent just before a demotion leaves the device, with its costs", async () => {
    const supplier = await saveContact(manager, { kind: "supplier", name: "Mill" });
    const lines = [{ productId: product.id, qty: 1000 }];
    await saveOrder(manager, { locationId: here(manager), supplierId: supplier.id, lines });
    await syncUntilSignalDrops(manager, 0);
    await changeAccess(owner, manager, { role: "cashier" });
    await team.syncAll();
    expect(await manager.db.all("SELECT id FROM orders")).toEqual([]);
});

test("books that a fast clock closed stop no till", async () => {
    fast = owner;
    await closeBooks(owner, { date: addDays(owner.today(), -1) });
    await team.syncAll();
    expect(manager.business.closedThrough).toBe(addDays(manager.today(), -1));
    await sellUnits(manager, product, 1);
});

describe("once the server has gone back in time", () => {
    test("what the owner rejected stays out, and what got in by itself waits no more", async () => {
        const voided = await sellUnits(manager, product, 1);
        await team.syncAll();
        await host.backUp();
        await sellUnits(manager, product, 2);
        await voidOn(manager, voided);
        await moveManager();
        await team.syncAll();
        const [sale] = (await review.listForReview(owner)).items;
        await review.rejectHeld(owner, sale.id, "Never happened");
        await team.syncAll();

        await host.copyBack();
        await syncManagerFirst();
        expect([await salesOf(owner), await review.countForReview(owner)]).toEqual([0, 0]);
    });

    test("a fast clock's records keep the day on which they were first heard of", async () => {
        await host.backUp();
        fast = manager;
        const customer = await addCustomer(manager);
        const { id } = await sellUnits(manager, product, 1, { customer });
        await team.syncAll();
        const heard = await findDocument(owner.db, id);

        serverAheadMs = 9 * DAY_MS;
        await host.copyBack();
        await syncManagerFirst();
        expect(await findDocument(owner.db, id)).toEqual(heard);
    });

    test("someone whose move it has lost goes on selling, for the owner to review", async () => {
        await sellUnits(owner, product, 5);
        await host.backUp();
        await moveManager();
        await team.syncAll();

        await host.copyBack();
        await syncManagerFirst();
        const { id } = await sellUnits(manager, product, 1);
        await team.syncAll();
        expect(await salesOf(manager)).toBe(0);
        await review.acceptAllHeld(owner);
        expect(await findDocument(owner.db, id)).toMatchObject({
            locationId: team.locationId("Quay"),
        });
    });

    test("only the photos that it lacks are sent again", async () => {
        const photograph = async name => {
            const photoId = await addPhoto(owner, { owner: "product", data: jpegOf(name) });
            await addProduct(owner, { name, photoId });
            await team.syncAll([owner]);
            return `/photos/${photoId}`;
        };
        await photograph("Tea");
        await host.backUp();
        const lost = await photograph("Salt");

        await host.copyBack();
        const requests = await requestsDuring(owner, () => team.syncAll([owner]));
        expect(requests.map(({ url }) => url).filter(url => url.startsWith("/photos"))).toEqual([
            lost,
        ]);
    });

    test("a device that alone holds a lost delivery does not restate a transfer for ever", async () => {
        await host.backUp();
        const lost = await team.addDevice(manager.account);
        const [locationId, toLocationId] = ["Main", "Quay"].map(team.locationId);
        const goods = { productId: product.id, qty: 1000 };
        await receiveGoods(lost, { locationId, lines: [{ ...goods, unitCost: 90 }] });
        await team.syncAll([lost, manager]);

        await host.copyBack();
        await transferStock(owner, { ...goods, locationId, toLocationId });
        for (const shop of Array(4).fill([owner, manager]).flat()) await shop.sync.run();
        const sql =
            "SELECT body ->> 'value' AS value FROM documents WHERE kind = 'restatement' ORDER BY at";
        expect(await owner.db.all(sql)).toEqual([{ value: 90 }, { value: 50 }]);
    });

    test("a device is told that its void has become the second", async () => {
        const sale = await sellUnits(owner, product, 1);
        await team.syncAll();
        await host.backUp();
        await voidOn(owner, sale);
        await team.syncAll([owner]);

        await host.copyBack();
        await voidOn(manager, sale);
        await syncManagerFirst();
        expect([owner.sync.status.doubled, manager.sync.status.doubled]).toEqual([1, 0]);
    });
});
