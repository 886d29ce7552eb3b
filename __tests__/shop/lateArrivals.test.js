import { saveBusiness } from "../../src/Api/business/business.js";
import { getAccount, saveContact, searchContacts } from "../../src/Api/contacts/contacts.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { getOwed } from "../../src/Api/contacts/ledger.js";
import { saveOrder } from "../../src/Api/purchasing/orders.js";
import { listOutbox, retryRefused } from "../../src/Api/sync/outbox.js";
import { reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { getOrder } from "../../src/Api/purchasing/purchases.js";
import { getCashPosition } from "../../src/Api/reports/reports.js";
import { changeMember, listMembers, setPlan } from "../../src/Api/business/team.js";
import { applyEdit, standInFor } from "../../src/Rules/records/edits.js";
import { addContacts } from "../support/importing.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const statesOf = async shop => (await listOutbox(shop)).items.map(item => item.state);

describe("a debt whose customer was refused", () => {
    test("is listed on every device, and meets its customer when they are let in", async () => {
        const team = await context.open();
        const { owner } = team;
        const cashier = await team.addMember("cashier");
        const product = await addProduct(owner);
        await saveBusiness(owner, { cashiersKeepBook: true });
        await team.syncAll();
        await saveBusiness(owner, { cashiersKeepBook: false });
        await team.syncAll([owner]);
        const customer = await addCustomer(cashier, { phone: "+14155550100", area: "North" });
        await sellUnits(cashier, product, 2, { customer });
        await team.syncAll();

        expect(await statesOf(cashier)).toEqual(["refused"]);
        expect(await getAccount(cashier, customer.id)).toMatchObject({ area: "North" });
        expect(await getAccount(owner, customer.id)).toMatchObject({
            name: "Hill Kiosk",
            balance: 200,
        });
        expect((await getOwed(owner, "customer")).owed).toBe(200);

        await saveContact(owner, { id: customer.id, area: "Hill" });
        await saveBusiness(owner, { cashiersKeepBook: true });
        await team.syncAll();
        await retryRefused(cashier);
        await team.syncAll();
        expect(await statesOf(cashier)).toEqual([]);
        for (const shop of team.devices) {
            const account = await getAccount(shop, customer.id);
            expect(account).toMatchObject({ phone: "+14155550100", area: "Hill", balance: 200 });
            expect(account.standIn).toBeUndefined();
        }
    });

    test.each([
        ["keeps the opening balance of an import that arrives after it", undefined, 600],
        ["keeps only the later opening balance, if it was given one meanwhile", 450, 550],
    ])("%s", async (_, opening, balance) => {
        const team = await context.open();
        const { owner } = team;
        const manager = await team.addMember("manager");
        const product = await addProduct(owner);
        await team.syncAll();
        const { id } = (await listMembers(owner)).find(one => one.role === "manager");
        await addContacts(manager, { kind: "customer", contacts: [{ name: "Bo", opening: 500 }] });
        const [customer] = (await searchContacts(manager, { kind: "customer" })).items;
        await sellUnits(manager, product, 1, { customer });
        await changeMember(owner, { id, role: "cashier" });
        await team.syncAll();
        expect((await getAccount(owner, customer.id)).balance).toBe(100);

        await saveContact(owner, { id: customer.id, opening });
        await changeMember(owner, { id, role: "manager" });
        await team.syncAll();
        for (const shop of team.devices) {
            expect((await getAccount(shop, customer.id)).balance).toBe(balance);
        }
    });

    test("takes an edit that was made before the sale, and keeps it under the real contact", () => {
        const edit = (patch, at, isNew) => ({ kind: "contact", id: "c", patch, at, isNew });
        const sale = { contactId: "c", contactName: "Bo", party: "customer", at: 30 };
        const edits = [
            standInFor(sale),
            edit({ creditLimit: 900, mergedInto: "d" }, 20),
            edit({ name: "Bo", kind: "customer", creditLimit: 100, area: "North" }, 10, true),
        ];
        expect(edits.reduce(applyEdit, null)).toMatchObject({
            creditLimit: 900,
            mergedInto: "d",
            area: "North",
            createdAt: 10,
        });
    });
});

test("a paid delivery does not wait for a refused order, which counts it on arriving", async () => {
    const team = await context.open({ business: { locations: ["Main", "Branch"] } });
    const { owner } = team;
    const manager = await team.addMember("manager", ["Branch"]);
    const product = await addProduct(owner);
    const supplier = await saveContact(owner, { kind: "supplier", name: "Mill" });
    await team.syncAll();
    await setPlan(owner, "free");
    const goods = units => ({
        ...{ locationId: here(manager), supplierId: supplier.id },
        lines: [{ productId: product.id, qty: units * 1000 }],
    });
    const order = await saveOrder(manager, goods(10));
    await receiveGoods(manager, { ...goods(4), orderId: order.id, tenders: { cash: 200 } });
    await team.syncAll();
    expect(await statesOf(manager)).toEqual(["refused"]);
    expect((await getCashPosition(owner)).paymentsOut).toBe(200);
    expect((await getOrder(manager, order.id)).received).toEqual({ [product.id]: 4000 });

    await setPlan(owner, "pro");
    await retryRefused(manager);
    await team.syncAll();
    for (const shop of team.devices) {
        expect(await getOrder(shop, order.id)).toMatchObject({
            status: "partial",
            received: { [product.id]: 4000 },
        });
        expect(await shop.db.all("SELECT * FROM edits")).toEqual([]);
    }
});

test("an opening balance that was written off changes only once that is reversed", async () => {
    const team = await context.open();
    const { owner } = team;
    const manager = await team.addMember("manager");
    const { id } = await addCustomer(owner, { opening: 500 });
    await team.syncAll();
    const given = await writeOff(owner, { contactId: id, locationId: here(owner), amount: 500 });
    await expect(saveContact(owner, { id, opening: 100 })).rejects.toMatchObject({
        code: "billWrittenOff",
        field: "opening",
    });
    await saveContact(manager, { id, opening: 100 });
    await team.syncAll([owner, manager]);
    expect(await statesOf(manager)).toEqual(["refused"]);
    expect((await getAccount(owner, id)).balance).toBe(0);

    await reverse(owner, { targetId: given.id, reason: "Wrong amount" });
    await team.syncAll();
    await retryRefused(manager);
    await team.syncAll();
    expect((await getAccount(owner, id)).balance).toBe(100);
});
