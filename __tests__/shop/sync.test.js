import { saveBusiness } from "../../src/Api/business/business.js";
import { getAccount, mergeContacts, saveContact } from "../../src/Api/contacts/contacts.js";
import { listOutbox } from "../../src/Api/sync/outbox.js";
import { recordPayment } from "../../src/Api/contacts/payments.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { setPlan } from "../../src/Api/business/team.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { newId } from "../../src/Rules/ids.js";
import { checkServerUrl } from "../../src/Sync/client.js";
import { openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { stampNow } from "../support/items.js";
import { pushItems, saleItem } from "../support/payloads.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();
afterEach(() => Object.assign(context.server.switches, { offline: false, refusal: null }));

const secondDevice = ({ client, userId, businessId }, options) =>
    openNodeDevice({ client, userId, businessId, ...options });

test("offline, a sale waits with its attempts and last error, and goes once the server is back", async () => {
    const { owner: shop } = await context.open();
    const product = await addProduct(shop);
    await syncOrThrow(shop);
    context.server.switches.offline = true;
    await sellUnits(shop, product, 1);
    await shop.sync.run();
    await shop.sync.run();
    expect(shop.sync.status).toMatchObject({ offline: true, pending: 1 });
    expect((await listOutbox(shop)).items).toMatchObject([
        { attempts: 2, error: { code: "offline" } },
    ]);

    context.server.switches.offline = false;
    await shop.sync.run();
    expect(shop.sync.status).toMatchObject({ offline: false, pending: 0, lastError: null });
});

test("a fault on refresh keeps the user signed in; only a refusal signs them out", async () => {
    const { owner: shop } = await context.open();
    const { tokens } = shop.client;
    await tokens.write({ ...(await tokens.read()), accessToken: "expired" });
    context.server.switches.refusal = { path: "/auth/refresh", status: 503, code: "serverBusy" };
    await shop.sync.run();
    expect(await tokens.read()).not.toBeNull();

    context.server.switches.refusal = null;
    await syncOrThrow(shop);
    await tokens.write({ accessToken: "expired", refreshToken: "revoked" });
    await shop.sync.run();
    expect(await tokens.read()).toBeNull();
});

test("confirming one cart twice at once makes one sale, and a failed sale uses no number", async () => {
    const { owner: shop } = await context.open();
    const product = await addProduct(shop);
    await expect(sellUnits(shop, product, 1, { tenders: {} })).rejects.toThrow("Choose a customer");
    const id = newId();
    const sales = await Promise.all([1, 2].map(() => sellUnits(shop, product, 1, { id })));
    expect(sales.map(sale => sale.number)).toEqual(["A-0001", "A-0001"]);
    expect((await getProduct(shop, product.id, here(shop))).qty).toBe(-1000);
});

test("edits meet field by field, and a clock a year ahead does not win for ever", async () => {
    const team = await context.open();
    const { id } = await addProduct(team.owner);
    await team.syncAll();
    const fast = await secondDevice(team.owner, { clock: () => Date.now() + 365 * DAY_MS });
    await syncOrThrow(fast);
    expect(fast.sync.status.wrongClock).toBe(true);

    await saveProduct(fast, { id, price: 111 });
    await saveProduct(team.owner, { id, name: "Basmati", price: 100 });
    await team.syncAll([fast, team.owner]);
    expect(await getProduct(team.owner, id)).toMatchObject({ name: "Basmati", price: 111 });

    await saveProduct(team.owner, { id, price: 222 });
    await team.syncAll([team.owner, fast]);
    expect(await getProduct(fast, id)).toMatchObject({ name: "Basmati", price: 222 });
    await fast.close();
});

test("of two opening balances set apart, the later is the one in force", async () => {
    const team = await context.open();
    const manager = await team.addMember("manager");
    const { id } = await addCustomer(team.owner, { opening: 100 });
    await team.syncAll();
    await saveContact(team.owner, { id, opening: 200 });
    await new Promise(resolve => setTimeout(resolve, 20));
    await saveContact(manager, { id, opening: 300 });
    await team.syncAll([manager, team.owner]);
    for (const shop of team.devices) expect((await getAccount(shop, id)).balance).toBe(300);
});

test("a merge that closes a loop is dropped, and its device follows", async () => {
    const team = await context.open();
    const manager = await team.addMember("manager");
    const x = await addCustomer(team.owner, { opening: 10 });
    const y = await addCustomer(team.owner, { opening: 5 });
    await team.syncAll();
    await mergeContacts(team.owner, { fromId: y.id, intoId: x.id });
    await mergeContacts(manager, { fromId: x.id, intoId: y.id });
    await team.syncAll();
    expect(await getAccount(manager, y.id)).toMatchObject({ id: x.id, balance: 15 });
    expect(manager.sync.status).toMatchObject({ pending: 0, refused: 0 });
});

test("a sale that arrives before its product counts, with its return", async () => {
    const team = await context.open();
    const [cashier, manager] = [await team.addMember("cashier"), await team.addMember("manager")];
    const product = await addProduct(team.owner);
    const item = saleItem(product.id, { locationId: here(cashier) });
    await pushItems(cashier, [item]);
    await syncOrThrow(manager);
    await returnGoods(manager, {
        saleId: item.id,
        locationId: here(manager),
        lines: [{ line: 0, qty: 500 }],
    });
    await team.syncAll([manager, team.owner]);
    expect(await getProfitAndLoss(manager, {})).toMatchObject({ sales: 50 });
    expect((await getProduct(manager, product.id, here(manager))).qty).toBe(-500);
});

test("money taken at a location that has become read-only still reaches the books", async () => {
    const team = await context.open({ business: { locations: ["Main", "Branch"] } });
    const manager = await team.addMember("manager", ["Branch"]);
    const product = await addProduct(team.owner);
    await team.syncAll();
    await setPlan(team.owner, "free");
    await sellUnits(manager, product, 1);
    await recordPayment(manager, { locationId: here(manager), direction: "in", amount: 5 });
    await team.syncAll();
    expect(await getProfitAndLoss(team.owner, {})).toMatchObject({ sales: 100, paidIn: 5 });
    await expect(sellUnits(manager, product, 1)).rejects.toMatchObject({
        code: "locationReadOnly",
    });
});

test("the currency is fixed by the first amount, on the device and on the server", async () => {
    const { owner: shop } = await context.open();
    await saveBusiness(shop, { currency: "NGN" });
    await addProduct(shop);
    await syncOrThrow(shop);
    expect(shop.business.currency).toBe("NGN");
    await expect(saveBusiness(shop, { currency: "JPY" })).rejects.toMatchObject({
        field: "currency",
    });
    const payload = {
        ...stampNow(),
        rowId: shop.businessId,
        isNew: false,
        patch: { currency: "JPY" },
    };
    expect(await pushItems(shop, [{ id: newId(), op: "saveBusiness", payload }])).toMatchObject([
        { error: { code: "currencyFixed" } },
    ]);
});

test.each([
    ["shop.example.com/", "https://shop.example.com"],
    ["localhost:8080", "http://localhost:8080"],
    ["http://127.0.0.1:8080", "http://127.0.0.1:8080"],
    ["http://shop.example.com", "insecureServer"],
    ["http://127.0.0.1.example.com", "insecureServer"],
    ["http://localhost@example.com", "badServerUrl"],
])("the server address %s gives %s", (typed, outcome) => {
    const check = () => {
        try {
            return checkServerUrl(typed);
        } catch (error) {
            return error.code;
        }
    };
    expect(check()).toBe(outcome);
});
