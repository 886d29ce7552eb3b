import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { downloadExport, requestDeletion, saveBusiness } from "../../src/Api/business/business.js";
import { inviteMember, listMembers } from "../../src/Api/business/team.js";
import { recordPayment, reverse } from "../../src/Api/contacts/payments.js";
import { releaseCounter } from "../../src/Api/counter/counter.js";
import { nameMember, saveStaff, staffHere } from "../../src/Api/counter/staff.js";
import { getOwnDay, getShopDay } from "../../src/Api/home/home.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { getProduct, searchProducts } from "../../src/Api/products/products.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { listActivity } from "../../src/Api/reports/activity.js";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { searchInventory } from "../../src/Api/stock/inventory.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { memoryStorage, openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const site = withServer();
const [OWN, ADAS] = ["9090", "1234"];

const codeOf = promise =>
    promise.then(
        () => "done",
        error => error.code ?? error,
    );

const handOver = async ({ counter }, staff) => {
    if (!counter.isHandedOver) await counter.setPin(OWN);
    await counter.lock();
    await counter.unlock({ staffId: staff.id, pin: ADAS });
};

const openWithStaff = async options => {
    const team = await site.open(options);
    const ada = await saveStaff(team.owner, { name: "Ada", pin: ADAS });
    const rice = await addProduct(team.owner, { cost: 4321, price: 10_000 });
    await team.syncAll();
    return { team, owner: team.owner, ada, rice };
};

test("staff on the owner's phone sell in their own name, and reach no cost, report or setting", async () => {
    const { team, owner, ada, rice } = await openWithStaff();
    const locationId = here(owner);
    await receiveGoods(owner, {
        locationId,
        lines: [{ productId: rice.id, qty: 2000, unitCost: 4321 }],
    });
    await saveBusiness(owner, { cashiersKeepBook: true });
    const customer = await addCustomer(owner);
    await recordPayment(owner, { locationId, contactId: customer.id, amount: 7 });
    await handOver(owner, ada);

    const sale = await sellUnits(owner, rice, 1);
    await recordPayment(owner, {
        locationId,
        contactId: customer.id,
        amount: 2000,
        method: "card",
    });
    const seen = await Promise.all([
        getProduct(owner, rice.id, locationId),
        searchProducts(owner, { locationId }),
        searchInventory(owner, { locationId }),
    ]);
    expect(JSON.stringify(seen)).not.toMatch(/\b4321\b/);
    const tried = await Promise.all(
        [
            getProfitAndLoss(owner, {}),
            getShopDay(owner, locationId),
            listActivity(owner),
            reverse(owner, { targetId: sale.id, reason: "Mine" }),
            saveExpense(owner, { locationId, category: "Tea", amount: 5 }),
            saveBusiness(owner, { name: "Ada's" }),
            saveStaff(owner, { name: "Friend", pin: "1111" }),
            nameMember(owner, { id: owner.people.find(one => !one.isStaff).rowId, name: "Ada" }),
            owner.counter.setPin("1111"),
            inviteMember(owner, { email: "ada@example.com", role: "manager" }),
            ...[listMembers, downloadExport, requestDeletion].map(call => call(owner)),
        ].map(codeOf),
    );
    expect(new Set(tried)).toEqual(new Set(["forbidden"]));
    expect(await getOwnDay(owner, locationId)).toMatchObject({ sales: 10_000, collected: 2000 });

    await team.syncAll();
    const other = await team.addDevice(owner.account);
    const { items } = await listActivity(other, { personId: ada.id });
    expect(items.map(doc => [doc.kind, other.nameOf(doc)])).toEqual([
        ["payment", "Ada"],
        ["sale", "Ada"],
    ]);
    await owner.counter.unlock({ pin: OWN });
    expect((await sellUnits(owner, rice, 1)).staffId).toBeUndefined();
});

test("staff never have more than the member, and leave the counter when they are removed", async () => {
    const { team, owner, ada, rice } = await openWithStaff();
    const accountant = await team.addMember("accountant");
    const cashier = await team.addMember("cashier");
    expect([accountant, cashier].map(shop => staffHere(shop).length)).toEqual([0, 1]);
    await handOver(accountant, ada);
    expect(await codeOf(sellUnits(accountant, rice, 1))).toBe("forbidden");

    await handOver(cashier, ada);
    expect(await codeOf(cashier.counter.approve("refund", OWN))).toBe("forbidden");
    await saveStaff(owner, { id: ada.id, archived: true, pin: "5555" });
    await team.syncAll();
    expect(cashier.counter.isLocked).toBe(true);
    expect(await codeOf(cashier.counter.unlock({ staffId: ada.id, pin: "5555" }))).toBe("notFound");
    const logged = await owner.db.all("SELECT body FROM documents");
    expect(JSON.stringify(logged)).not.toMatch(/[0-9a-f]{64}/);
});

test("a name and a PIN are checked, and only the owner names another member", async () => {
    const { team, owner } = await openWithStaff();
    const adding = fields => codeOf(saveStaff(owner, { name: "Bo", ...fields }));
    expect([
        await adding({}),
        await adding({ pin: "12a4" }),
        await adding({ name: " ada", pin: ADAS }),
    ]).toEqual(["required", "badPin", "staffNameTaken"]);

    const first = await team.addMember("manager");
    const second = await team.addMember("manager");
    await team.syncAll();
    const rowOf = shop => owner.people.find(({ id }) => id === shop.userId).rowId;
    expect(owner.people.map(one => one.name)).toEqual(["Ada", "Manager", "Manager 2", "Owner"]);
    expect(await codeOf(nameMember(first, { id: rowOf(second), name: "Lazy" }))).toBe("forbidden");
    await nameMember(first, { id: rowOf(first), name: "Femi" });
    await nameMember(owner, { id: rowOf(second), name: "Zed" });
    await team.syncAll();
    expect(second.people.map(one => one.name)).toEqual(["Ada", "Femi", "Owner", "Zed"]);
});

test("wrong tries slow down across restarts, and only a sign-in gets round the member's PIN", async () => {
    const { team, owner, ada } = await openWithStaff();
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-counter-"));
    const { client, userId } = owner.account;
    const storage = memoryStorage();
    let now = Date.now();
    let shop;
    const restart = async (file = "first.db") => {
        await shop?.close();
        shop = await openNodeDevice({
            ...{ client, userId, storage, businessId: team.businessId, clock: () => now },
            ...{ path: path.join(folder, file), key: `raw:${"5a".repeat(32)}` },
        });
        await syncOrThrow(shop);
    };
    const trying = pin => codeOf(shop.counter.unlock({ pin }));
    try {
        await restart();
        expect(await codeOf(shop.counter.lock())).toBe("pinNeeded");
        await handOver(shop, ada);
        expect([await trying("0001"), await trying(ADAS), await trying("0003")]).toEqual([
            "wrongPin",
            "wrongPin",
            "pinWaitSeconds",
        ]);
        await restart();
        expect([shop.personId, shop.can("seeCosts"), await trying(OWN)]).toEqual([
            ada.id,
            false,
            "pinWaitSeconds",
        ]);
        await handOver(shop, ada);
        now += 16_000;
        expect([await trying(OWN), shop.can("seeCosts")]).toEqual(["done", true]);

        await handOver(shop, ada);
        for (let tries = 0; tries < 15; tries++, now += DAY_MS) await trying("0000");
        expect(await trying(OWN)).toBe("pinBlocked");
        await restart("empty.db");
        expect(shop.can("seeCosts")).toBe(false);
        await releaseCounter(storage);
        await restart();
        expect([shop.can("seeCosts"), shop.counter.hasPin]).toEqual([true, false]);
    } finally {
        await shop.close();
        rmSync(folder, { recursive: true });
    }
});

test("the owner's limits stop a cashier's till, and the member's PIN approves one action", async () => {
    const { team, owner, ada, rice } = await openWithStaff();
    const milk = await addProduct(owner, { name: "Milk", tracksExpiry: true });
    const expiry = addDays(owner.today(), -1);
    await receiveGoods(owner, {
        locationId: here(owner),
        lines: [{ productId: milk.id, qty: 9000, unitCost: 50, expiry }],
    });
    const customer = await addCustomer(owner, { creditLimit: 5000 });
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    const cashierLimits = { mostDiscount: 10_000, keepCreditLimits: true, noExpiredStock: true };
    await saveBusiness(owner, { cashierLimits });
    await syncOrThrow(owner);
    const selling = (shop, line, cart) =>
        sellUnits(shop, rice, 1, { lines: [{ productId: rice.id, qty: 1000, ...line }], ...cart });

    await selling(cashier, { unitPrice: 1 });
    await team.syncAll();
    expect(cashier.sync.status.refused).toBe(0);
    expect({
        within: await codeOf(selling(cashier, { discount: 1000 })),
        above: await codeOf(selling(cashier, { discount: 1100 })),
        typedLower: await codeOf(selling(cashier, { unitPrice: 1 })),
        together: await codeOf(selling(cashier, { discount: 600 }, { discount: 600 })),
        credit: await codeOf(sellUnits(cashier, rice, 1, { customer })),
        expired: await codeOf(sellUnits(cashier, milk, 1)),
        owner: await codeOf(selling(owner, { unitPrice: 1 })),
    }).toEqual({
        ...{ within: "done", above: "discountLimit", typedLower: "discountLimit" },
        ...{
            together: "discountLimit",
            credit: "creditLimitKept",
            expired: "expiredLimit",
            owner: "done",
        },
    });

    await saveBusiness(owner, { cashierLimits: { fixedPrices: true } });
    await handOver(owner, ada);
    const dearer = () => selling(owner, { unitPrice: 9999 });
    expect(await codeOf(dearer())).toBe("priceLimit");
    const bare = { lines: [{ amount: 1, name: "Rice" }] };
    expect(await codeOf(sellUnits(owner, rice, 1, bare))).toBe("amountLimit");
    expect(await codeOf(owner.counter.approve("passLimits", ADAS))).toBe("wrongPin");
    const approved = await owner.counter.approve("passLimits", OWN);
    expect(await approved(dearer)).toMatchObject({ staffId: ada.id, approved: true });
    expect([await codeOf(approved(dearer)), await codeOf(dearer())]).toEqual([
        "forbidden",
        "priceLimit",
    ]);

    const { id: targetId } = await selling(owner, {});
    const voiding = await owner.counter.approve("refund", OWN);
    const voided = await voiding(() => reverse(owner, { targetId, reason: "Twice" }));
    expect(voided).toMatchObject({ kind: "void", staffId: ada.id, approved: true });
    expect(["refund", "recordMoney"].filter(right => owner.can(right))).toEqual([]);
});
