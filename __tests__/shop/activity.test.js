import { listActivity } from "../../src/Api/reports/activity.js";
import {
    mergeContacts,
    noteReminder,
    saveContact,
    unmergeContact,
} from "../../src/Api/contacts/contacts.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { recordPayment, reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { convertStock } from "../../src/Api/stock/stock.js";
import { inviteMember, setPlan } from "../../src/Api/business/team.js";
import { saveBusiness } from "../../src/Api/business/business.js";
import i18next from "../../src/Config/i18n.js";
import { OPERATIONS } from "../../src/Rules/records/registry.js";
import { formatFor } from "../../src/Config/format.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { describe as inWords } from "../../src/Screens/activity/describe.js";
import { addContacts } from "../support/importing.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const site = withServer();

const told = async (shop, options) => {
    const format = formatFor(shop.business, "en-US");
    const { items } = await listActivity(shop, options);
    return items.map(doc => ({ ...inWords(doc, { shop, format }), by: shop.nameOf(doc) }));
};

const titles = async (shop, options) => (await told(shop, options)).map(line => line.title);

test("only the owner's device is sent the email of another member, or of an invite", async () => {
    const team = await site.open();
    const { owner } = team;
    const manager = await team.addMember("manager");
    const invite = { email: "ada@example.com", role: "cashier", locationIds: [here(owner)] };
    await inviteMember(owner, invite);
    await inviteMember(owner, invite);
    await team.syncAll();
    expect(await titles(owner)).toContain("Invited ada@example.com");
    expect(await titles(manager)).toContain("Invited someone new");
    const held = await manager.db.all("SELECT body FROM documents UNION SELECT body FROM members");
    expect(JSON.stringify(held).match(/[\w.+-]+@[\w.-]+/g)).toEqual([manager.account.email]);
});

test("a price override is shown, with who made it", async () => {
    const team = await site.open();
    const cashier = await team.addMember("cashier");
    const rice = await addProduct(team.owner);
    await team.syncAll();
    await sellUnits(cashier, rice, 1, {
        lines: [{ productId: rice.id, qty: 1000, unitPrice: 70 }],
    });
    await team.syncAll();
    expect(await told(team.owner, { group: "selling" })).toMatchObject([
        {
            amount: "$0.70",
            details: ["Rice sold at $0.70 instead of $1.00"],
            flags: ["Price changed"],
            by: "Cashier",
        },
    ]);
    await expect(listActivity(cashier)).rejects.toMatchObject({ code: "forbidden" });
});

test("changes are put into words, latest first", async () => {
    const { owner } = await site.open({ clock: () => Date.now() + 60_000 });
    const locationId = here(owner);
    const rice = await addProduct(owner);
    const cup = await addProduct(owner, { name: "Cup" });
    await convertStock(owner, {
        locationId,
        productId: rice.id,
        qty: 1000,
        targetId: cup.id,
        targetQty: 4000,
    });
    const hill = await addCustomer(owner);
    const twin = await addCustomer(owner, { name: "Twin" });
    await sellUnits(owner, rice, 2, { customer: hill });
    await noteReminder(owner, hill.id);
    await writeOff(owner, { locationId, contactId: hill.id, amount: 10 });
    const float = await recordPayment(owner, { locationId, direction: "in", amount: 5 });
    await reverse(owner, { targetId: float.id, reason: "Wrong till" });
    await mergeContacts(owner, { fromId: twin.id, intoId: hill.id });
    await unmergeContact(owner, twin.id);
    await saveContact(owner, { id: twin.id, archived: true });
    await addContacts(owner, { kind: "supplier", contacts: [{ name: "Mill" }] });
    await saveProduct(owner, { id: rice.id, price: 120, taxable: false });

    expect((await told(owner))[0].details).toEqual([
        "Price: $1.20 (was $1.00)",
        "Tax: off (was on)",
    ]);
    expect(await titles(owner, { limit: 13 })).toEqual([
        "Changed product Rice",
        "Imported 1 supplier",
        "Archived customer Twin",
        "Undid the merge of Twin",
        "Merged Twin into Hill Kiosk",
        "Reversed: Money in",
        "Money in",
        "Write-off for Hill Kiosk",
        "Reminded Hill Kiosk to pay",
        "Sale A-0001",
        "Added customer Twin",
        "Added customer Hill Kiosk",
        "Converted 1 × Rice",
    ]);
    expect(await titles(owner)).toEqual(
        expect.arrayContaining(["Upgraded to the Pro plan", "Owner joined the team"]),
    );
});

test("the free plan shows 30 days, and Pro brings the rest back", async () => {
    let now = Date.now() - 31 * DAY_MS;
    const { owner } = await site.open({ business: { plan: "free" }, clock: () => now });
    const rice = await addProduct(owner);
    await sellUnits(owner, rice, 1);
    now += 2 * DAY_MS;
    await sellUnits(owner, rice, 1);
    now = Date.now();
    expect(await titles(owner, { group: "selling" })).toEqual(["Sale A-0002"]);
    await setPlan(owner, "pro");
    expect(await titles(owner, { group: "selling" })).toEqual(["Sale A-0002", "Sale A-0001"]);
});

test("a manager is not shown the effects of another location's records", async () => {
    const team = await site.open({ business: { locations: ["Main", "Kiosk"] } });
    const { owner } = team;
    await sellUnits(owner, await addProduct(owner), 1, { customer: await addCustomer(owner) });
    await team.syncAll();
    const manager = await team.addMember("manager", ["Kiosk"]);
    expect(await manager.db.all("SELECT id FROM documents WHERE kind = 'partial'")).toHaveLength(1);
    expect((await listActivity(manager)).items.map(doc => doc.kind)).not.toContain("sale");
});

test("a corrected expense, cost price or opening balance leaves both of its amounts in the log", async () => {
    const { owner } = await site.open({ clock: () => Date.now() + 60_000 });
    const { id } = await saveExpense(owner, {
        locationId: here(owner),
        category: "Rent",
        amount: 900,
    });
    await saveExpense(owner, { id, amount: 400 });
    expect(await told(owner, { limit: 2 })).toMatchObject([
        { title: "Changed expense Rent", amount: "$4.00", details: ["Amount: $4.00 (was $9.00)"] },
        { title: "Added expense Rent", amount: "$9.00" },
    ]);

    await saveProduct(owner, { id: (await addProduct(owner)).id, cost: 70 });
    await saveContact(owner, {
        id: (await addCustomer(owner, { opening: 5000 })).id,
        opening: 500,
    });
    expect((await told(owner)).flatMap(line => line.details)).toEqual(
        expect.arrayContaining(["Rice: $0.70", "The last cost price was $0.50", "Owes you $5.00"]),
    );
    expect((await told(owner)).find(line => line.title.startsWith("Reversed")).details).toEqual([
        "Owes you $50.00",
    ]);
});

test("an earlier-dated sale is listed on the day that it was entered", async () => {
    let now = Date.now() + 60_000;
    const { owner } = await site.open({ clock: () => now });
    const rice = await addProduct(owner);
    const [today, date] = [owner.today(), addDays(owner.today(), -5)];
    await sellUnits(owner, rice, 1);
    await sellUnits(owner, rice, 1, { date });
    now += DAY_MS;
    await sellUnits(owner, rice, 1);
    const on = day => titles(owner, { group: "selling", from: day, to: day });
    expect([await on(date), await on(today)]).toEqual([[], ["Sale A-0002", "Sale A-0001"]]);
});

test("every field that can be edited has its words", async () => {
    const SAID_BY_TITLE = ["archived", "status", "kind", "number"];
    const fields = Object.values(OPERATIONS).flatMap(({ schema }) =>
        Object.keys(schema.entries?.patch?.entries ?? {}),
    );
    const isWorded = name =>
        SAID_BY_TITLE.includes(name) || i18next.exists(`activity:fields.${name}`);
    expect(fields.length).toBeGreaterThan(50);
    expect(fields.filter(name => !isWorded(name))).toEqual([]);

    const { owner } = await site.open({ clock: () => Date.now() + 60_000 });
    await saveBusiness(owner, {
        methods: [{ id: "m_pesa", name: "M-Pesa" }],
        cashierLimits: { fixedPrices: true, mostDiscount: 5000 },
    });
    expect((await told(owner))[0].details).toEqual([
        "Payment methods: M-Pesa (was none)",
        "Limits on cashiers: no price changes, at most 5% off (was none)",
    ]);
});
