import { saveBusiness } from "../../src/Api/business/business.js";
import { getAccount } from "../../src/Api/contacts/contacts.js";
import { recordPayment, reverse } from "../../src/Api/contacts/payments.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { listActivity } from "../../src/Api/reports/activity.js";
import { openShop } from "../../src/Api/shop.js";
import * as review from "../../src/Api/sync/review.js";
import { memoryStorage, syncOrThrow, syncUntilSignalDrops } from "../../tools/nodeDevice.js";
import { checkAgreement, checkNoCosts } from "../../tools/simulation/checks.js";
import { itemsAt, pushItems, saleItem } from "../support/payloads.js";
import { addCustomer, addProduct, sellUnits, withServer } from "../support/shop.js";
import { changeAccess, dismiss, salesOf } from "../support/syncing.js";

const context = withServer();
let team, owner, product, customer, main, branch;

beforeEach(async () => {
    team = await context.open({ business: { locations: ["Main", "Branch"] } });
    owner = team.owner;
    [main, branch] = ["Main", "Branch"].map(team.locationId);
});

const stockUp = async () => {
    product = await addProduct(owner);
    customer = await addCustomer(owner, { opening: 1000 });
    await team.syncAll();
};

const waiting = async () => (await review.listForReview(owner)).items;
const balanceOn = async shop => (await getAccount(shop, customer.id)).balance;

test("money from a cashier who was moved, or lost the debt book, waits for the owner's word", async () => {
    await saveBusiness(owner, { cashiersKeepBook: true });
    await stockUp();
    const [moved, collector] = [await team.addMember("cashier"), await team.addMember("cashier")];
    const sale = await sellUnits(moved, product, 2);
    await recordPayment(collector, { contactId: customer.id, locationId: main, amount: 300 });
    await saveBusiness(owner, { cashiersKeepBook: false });
    await changeAccess(owner, moved, { locationIds: [branch] });
    await team.syncAll();

    const [sold, collected] = await waiting();
    expect([sold, collected]).toMatchObject([
        { why: "access", userId: moved.userId, summary: { name: sale.number, amount: 200 } },
        { why: "access", summary: { amount: 300 } },
    ]);
    expect([await salesOf(owner), await balanceOn(owner)]).toEqual([0, 1000]);
    expect(moved.sync.status).toMatchObject({ pending: 0, refused: 0 });
    expect(await review.countWithOwner(moved)).toBe(1);

    await expect(review.rejectHeld(owner, sold.id, " ")).rejects.toMatchObject({ field: "reason" });
    await review.rejectHeld(owner, sold.id, "Rung up by mistake");
    await Promise.all([1, 2].map(() => review.acceptHeld(owner, collected.id)));
    await changeAccess(owner, moved, { locationIds: [main] });
    await team.syncAll();
    expect(await pushItems(moved, [sold.item])).toMatchObject([{ status: "held" }]);

    expect([await salesOf(owner), await balanceOn(collector)]).toEqual([0, 700]);
    expect([await waiting(), await review.countWithOwner(moved)]).toEqual([[], 0]);
    const decisions = (await listActivity(owner)).items.filter(doc => doc.kind === "decision");
    expect(decisions).toMatchObject([{ accepted: true }, { reason: "Rung up by mistake" }]);
});

test("the void of a held sale is held with it, and cannot be accepted alone", async () => {
    await stockUp();
    const manager = await team.addMember("manager");
    await reverse(manager, { targetId: (await sellUnits(manager, product, 1)).id, reason: "Typo" });
    await changeAccess(owner, manager, { locationIds: [branch] });
    await team.syncAll();
    const [, voided] = await waiting();
    await expect(review.acceptHeld(owner, voided.id)).rejects.toMatchObject({
        code: "acceptEarlier",
    });
    await review.acceptAllHeld(owner);
    await team.syncAll();
    expect([await salesOf(owner), await waiting(), await review.countWithOwner(manager)]).toEqual([
        0,
        [],
        0,
    ]);
    for (const shop of team.devices)
        expect(shop.sync.status).toMatchObject({ pending: 0, refused: 0 });
});

test("of two owner's devices that decide at once, the first stands, in closed books too", async () => {
    await stockUp();
    const [manager, second] = [
        await team.addMember("manager"),
        await team.addDevice(owner.account),
    ];
    const date = "2020-01-05";
    await sellUnits(manager, product, 2, { date });
    await changeAccess(owner, manager, { role: "accountant" });
    await saveBusiness(owner, { closedThrough: date });
    await team.syncAll();
    const [{ id }] = await waiting();
    await review.acceptHeld(owner, id);
    await review.rejectHeld(second, id, "No");
    await team.syncAll();
    for (const shop of team.devices) expect(await salesOf(shop)).toBe(200);
});

test("what was recorded in the old currency does not count in the new one unasked", async () => {
    const manager = await team.addMember("manager");
    await sellUnits(manager, await addProduct(manager, { price: 1000 }), 1);
    await saveBusiness(owner, { currency: "UGX" });
    await team.syncAll();
    expect(await salesOf(owner)).toBe(0);
    expect((await waiting()).at(-1)).toMatchObject({
        why: "currency",
        summary: { amount: 1000, currency: "USD" },
    });

    await saveBusiness(owner, { currency: "USD" });
    await review.acceptAllHeld(owner);
    await team.syncAll();
    expect([manager.business.currency, await salesOf(manager)]).toEqual(["USD", 1000]);
});

test("a removed member's device remembers it, and hands in its whole outbox once", async () => {
    await stockUp();
    const manager = await team.addMember("manager");
    await saveProduct(manager, { id: product.id, name: "Basmati" });
    await reverse(manager, { targetId: (await sellUnits(manager, product, 1)).id, reason: "Typo" });
    await sellUnits(manager, product, 4);
    await dismiss(owner, manager);

    context.server.switches.refusal = { path: "/sync/hand-in", status: 503, code: "serverBusy" };
    await manager.sync.run();
    context.server.switches.refusal = null;
    const { db: driver, client, userId, businessId } = manager;
    const restarted = await openShop({
        driver,
        client,
        userId,
        businessId,
        storage: memoryStorage(),
    });
    expect(restarted.sync.status).toMatchObject({ access: "removed", handedIn: false, pending: 4 });
    await expect(sellUnits(restarted, product, 1)).rejects.toMatchObject({ code: "notAMember" });
    await syncOrThrow(restarted);
    expect(restarted.sync.status).toMatchObject({ access: "removed", handedIn: true, pending: 0 });

    const data = {
        deviceId: manager.books.meta.prefix,
        items: [saleItem(product.id, { locationId: main })],
    };
    const { results } = await manager.request({ method: "post", url: "/sync/hand-in", data });
    expect(results).toMatchObject([{ error: { code: "handedIn" } }]);
    await expect(manager.request({ url: "/sync/pull" })).rejects.toMatchObject({
        code: "notAMember",
    });

    await syncOrThrow(owner);
    expect((await waiting()).map(held => held.item.op)).toEqual([
        "saveProduct",
        "sale",
        "reverse",
        "sale",
    ]);
    await review.acceptAllHeld(owner);
    await syncOrThrow(owner);
    expect([await salesOf(owner), (await getProduct(owner, product.id)).name]).toEqual([
        400,
        "Basmati",
    ]);
});

test("a change of access takes away at once what the member may not see, and nothing that the till needs", async () => {
    await stockUp();
    await pushItems(owner, Object.values(await itemsAt(team, "Main")));
    await pushItems(owner, Object.values(await itemsAt(team, "Branch")));
    const shop = await team.addMember("manager");
    await saveProduct(shop, { id: product.id, cost: 77_777 });
    await team.syncAll();
    let balance = 1000;

    for (const access of [
        { role: "cashier", locationIds: [main] },
        { locationIds: [main, branch] },
    ]) {
        await changeAccess(owner, shop, access);
        for (const pages of [1, 2]) {
            shop.sync.channel.pageRecords = 2;
            await syncUntilSignalDrops(shop, pages);
            expect([shop.member, shop.sync.status]).toMatchObject([access, { offline: true }]);
            await checkNoCosts(shop);
            await sellUnits(shop, product, 1, { customer });
            expect(await balanceOn(shop)).toBe((balance += 100));
        }
        await team.syncAll();
        await checkAgreement(shop, await team.addDevice(shop.account));
    }
    expect(
        await shop.db.get("SELECT 1 FROM outbox WHERE instr(payload, ':77777')"),
    ).toBeUndefined();
});
