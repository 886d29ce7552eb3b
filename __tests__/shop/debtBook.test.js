import {
    getContactToEdit,
    mergeContacts,
    saveContact,
    searchContacts,
    unmergeContact,
} from "../../src/Api/contacts/contacts.js";
import { findLookalikes, listDuplicates, listMergedIn } from "../../src/Api/contacts/duplicates.js";
import { getMonthlyTotals, listUsualProducts } from "../../src/Api/contacts/habits.js";
import { historyGap, listAccountPayments, listHistory } from "../../src/Api/contacts/history.js";
import {
    getOwed,
    getStanding,
    getStatement,
    listSettledBills,
} from "../../src/Api/contacts/ledger.js";
import { recordPayment, reverse } from "../../src/Api/contacts/payments.js";
import { listAreas } from "../../src/Api/contacts/rounds.js";
import { saveStaff } from "../../src/Api/counter/staff.js";
import { getDocument } from "../../src/Api/documents.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { formatFor } from "../../src/Config/format.js";
import { page } from "../../src/Paper/page.js";
import { statementContent } from "../../src/Paper/statement.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();
const names = contacts => contacts.map(contact => contact.name).join("");

describe("sorted lists", () => {
    let shop;
    beforeAll(async () => {
        shop = (await context.open()).owner;
        const book = { A: 0, B: 500, C: -20, D: 900, E: 0, F: -10, G: 100, H: 700 };
        for (const [n, [name, opening]] of Object.entries(book).entries()) {
            const { id } = await addCustomer(shop, {
                name,
                opening,
                openingDate: `2020-01-2${9 - n}`,
            });
            if (name === "H") await saveContact(shop, { id, archived: true });
        }
    });

    test.each([
        ["all", "balance", "DBGAEFC"],
        ["all", "overdue", "GDBACEF"],
        ["owing", "overdue", "HGDB"],
        ["overdue", "balance", "DHBG"],
        ["inCredit", "balance", "FC"],
        ["inCredit", "overdue", "CF"],
        ["archived", "balance", "H"],
    ])("%s by %s is %s, whatever the page size", async (filter, sort, expected) => {
        for (const limit of [1, 2, 3, 30]) {
            const found = [];
            for (let offset = 0; offset !== null;) {
                const { items, next } = await searchContacts(shop, {
                    kind: "customer",
                    filter,
                    sort,
                    offset,
                    limit,
                });
                found.push(...items);
                offset = next;
            }
            expect(names(found)).toBe(expected);
        }
    });
});

test("duplicates are found by name or either phone, until they are merged", async () => {
    const { owner: shop } = await context.open();
    const ada = await addCustomer(shop, { name: "Ada", phone: "202 555 0123" });
    const twin = await addCustomer(shop, { name: "Zed", phone2: "+12025550123" });
    for (const name of ["José", "jose", "Alone"]) await addCustomer(shop, { name });
    await saveContact(shop, { kind: "supplier", name: "Ada", phone: "202 555 0123" });
    const duplicates = async () => names((await listDuplicates(shop, { kind: "customer" })).items);

    expect(names(await findLookalikes(shop, ada))).toBe("Zed");
    expect(names(await findLookalikes(shop, { kind: "customer", name: " JOSE " }))).toBe(
        "Joséjose",
    );
    expect(await findLookalikes(shop, { kind: "customer", name: "", phone: "" })).toEqual([]);
    expect(await duplicates()).toBe("AdaZedJoséjose");

    await mergeContacts(shop, { fromId: twin.id, intoId: ada.id });
    expect(await duplicates()).toBe("Joséjose");
    expect(names(await findLookalikes(shop, { kind: "customer", name: "Zed" }))).toBe("Ada");
    expect(names(await listMergedIn(shop, ada.id))).toBe("Zed");
});

test("a kept contact is restored, borrows its duplicate's details and is found by them, until an unmerge", async () => {
    const { owner: shop } = await context.open();
    const kept = await addCustomer(shop, { name: "Ada", phone: "202 555 0100", archived: true });
    const details = { name: "Zebra Stores", phone: "202 555 0177", area: "Quay", creditLimit: 900 };
    const twin = await addCustomer(shop, { ...details, opening: 500 });
    const found = async options =>
        names((await searchContacts(shop, { kind: "customer", ...options })).items);
    await mergeContacts(shop, { fromId: twin.id, intoId: kept.id });
    await saveContact(shop, { id: kept.id, notes: "Pays on Fridays" });

    for (const options of [{ query: "zebra" }, { query: "555 0177" }, { area: "quay" }])
        expect(await found(options)).toBe("Ada");
    expect(await getStanding(shop, kept.id)).toMatchObject({
        phone2: "+12025550177",
        creditLeft: 400,
    });
    const { contact, openings } = await getContactToEdit(shop, kept.id);
    expect([contact.area, names(openings)]).toEqual([undefined, "Zebra Stores"]);

    await unmergeContact(shop, twin.id);
    expect([await found({ query: "zebra" }), await found({ area: "Quay" })]).toEqual(
        Array(2).fill("Zebra Stores"),
    );
    expect((await getStanding(shop, kept.id)).creditLeft).toBeNull();
});

test("an area is one however it is typed, and has its own total", async () => {
    const { owner: shop } = await context.open();
    const areas = { "Hill Road": 100, "hill  road": 20, Hill: 3, Quay: -50 };
    for (const [area, opening] of Object.entries(areas)) await addCustomer(shop, { area, opening });
    await addCustomer(shop, { area: "Gone", archived: true });
    expect(await listAreas(shop, "customer")).toEqual(["Hill", "Hill Road", "Quay"]);
    expect((await getOwed(shop, "customer", { area: "HILL ROAD" })).owed).toBe(120);
});

test("history is searched by product, invoice number and reference", async () => {
    const { owner: shop } = await context.open();
    const { id: contactId } = await saveContact(shop, { kind: "supplier", name: "Mill" });
    const [rice, cream] = [await addProduct(shop), await addProduct(shop, { name: "Crème" })];
    const receive = ({ id: productId }, invoiceNumber, unitCost) =>
        receiveGoods(shop, {
            ...{ locationId: here(shop), supplierId: contactId, invoiceNumber },
            lines: [{ productId, qty: 2000, unitCost }],
        });
    await receive(cream, "INV-77", 35);
    for (let n = 0; n < 201; n++) await receive(rice, null, 50);
    for (const reference of ["Cheque 0042", null])
        await recordPayment(shop, { contactId, locationId: here(shop), amount: 5, reference });

    const search = async (list, query) => (await list(shop, { contactId, query })).items;
    expect(await search(listHistory, "CREME")).toMatchObject([
        { found: [{ qty: 2000, price: 35 }] },
    ]);
    expect(await search(listHistory, "inv-77")).toMatchObject([{ invoiceNumber: "INV-77" }]);
    expect(await search(listHistory, "%")).toEqual([]);
    expect(await search(listAccountPayments, "cheque")).toMatchObject([
        { reference: "Cheque 0042" },
    ]);
    const data = {
        statement: await getStatement(shop, contactId),
        period: {},
        business: shop.business,
    };
    const paper = JSON.stringify(statementContent(data, formatFor(shop.business, "en-US")));
    expect(paper).toMatch(/Invoice INV-77.*Cash · Cheque 0042/);
});

test("staff at the owner's phone reach no supplier, and open only their own records", async () => {
    const { owner: shop } = await context.open();
    const [customer, rice] = [await addCustomer(shop), await addProduct(shop)];
    const mill = await saveContact(shop, { kind: "supplier", name: "Mill", opening: 900 });
    const owners = await sellUnits(shop, rice, 1, { customer });
    const { id: staffId } = await saveStaff(shop, { name: "Sam", pin: "1234" });
    await shop.counter.setPin("9876");
    await shop.counter.lock();
    await shop.counter.unlock({ staffId, pin: "1234" });
    const own = await sellUnits(shop, rice, 2, { customer });

    expect((await searchContacts(shop, { kind: "supplier" })).items).toEqual([]);
    expect((await getOwed(shop, "supplier")).owed).toBe(0);
    await expect(getStatement(shop, mill.id)).rejects.toMatchObject({ code: "notFound" });
    expect((await getStatement(shop, customer.id)).lines).toMatchObject([
        { hidden: true },
        { hidden: false },
    ]);
    expect((await listHistory(shop, { contactId: customer.id })).items).toMatchObject([
        { id: own.id },
    ]);
    expect((await getDocument(shop, owners.id)).lines).toBeUndefined();
});

test("usual products and months leave voided sales out", async () => {
    const { owner: shop } = await context.open();
    const customer = await addCustomer(shop);
    const [rice, salt] = [
        await addProduct(shop),
        await addProduct(shop, { name: "Salt", price: 30 }),
    ];
    for (const [product, units] of [
        [rice, 1],
        [rice, 2],
        [salt, 1],
    ])
        await sellUnits(shop, product, units, { customer });
    const wrong = await sellUnits(shop, rice, 9, { customer });
    await reverse(shop, { targetId: wrong.id, reason: "Mistake" });

    expect(await listUsualProducts(shop, customer.id)).toMatchObject([
        { name: "Rice", times: 2, price: 100 },
        { name: "Salt", times: 1, price: 30 },
    ]);
    const months = await getMonthlyTotals(shop, customer.id);
    expect(months.map(month => month.total)).toEqual([0, 0, 0, 0, 0, 330]);
});

test("payments are listed for every role, with the bills that they name", async () => {
    const team = await context.open({ business: { locations: ["Main", "Annex"] } });
    const shop = team.owner;
    const customer = await addCustomer(shop);
    const { id, number } = await sellUnits(shop, await addProduct(shop), 5, { customer });
    const payment = await recordPayment(shop, {
        contactId: customer.id,
        locationId: here(shop),
        amount: 200,
        billIds: [id],
    });
    await reverse(shop, { targetId: payment.id, reason: "Bounced" });
    await team.syncAll();
    const cashier = await team.addMember("cashier");

    expect(await listSettledBills(shop, payment.id)).toMatchObject([{ id, number, amount: 200 }]);
    for (const device of [shop, cashier]) {
        const { items } = await listAccountPayments(device, { contactId: customer.id });
        expect(items).toMatchObject([{ id: payment.id, amount: -200, reversedOn: shop.today() }]);
    }
    expect([await historyGap(shop), await historyGap(cashier)]).toEqual([null, "ownSales"]);
});

test.each(["58", "80", "a4"])(
    "on %s paper a name stays text, and credit is in words",
    async size => {
        const { owner: shop } = await context.open();
        const { id } = await addCustomer(shop, { name: "<img src=x> & Sons", opening: -250 });
        const data = {
            statement: await getStatement(shop, id),
            business: shop.business,
            period: {},
            today: shop.today(),
        };
        const content = statementContent(data, formatFor(shop.business, "en-US"));
        const paper = page({ ...content, business: shop.business }, size);
        expect(paper).toContain("&lt;img src=x&gt; &amp; Sons");
        expect(paper).not.toContain("<img");
        expect(paper).toContain("$2.50 in credit");
    },
);
