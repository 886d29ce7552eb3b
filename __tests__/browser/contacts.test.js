import {
    getAccount,
    getOpening,
    saveContact,
    searchContacts,
} from "../../src/Api/contacts/contacts.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { listOpenBills } from "../../src/Api/contacts/ledger.js";
import { button, fill, goTo, look, see, setUpApp, synced, tap } from "../support/browser.js";
import { workbookOf } from "../support/importing.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import { choose, sheet } from "../support/till.js";

const app = setUpApp();

const open = async (shop, list, name) => {
    const page = await app.signIn(shop);
    await goTo(page, list);
    await tap(page, new RegExp(`^${name}`));
    return page;
};

const balanceAfterSync = async (page, shop, { id }) => {
    await synced(page);
    await shop.sync.run();
    return (await getAccount(shop, id)).balance;
};

const withDebtor = async (units, fields) => {
    const team = await app.seed();
    const rice = await addProduct(team.owner);
    const customer = await addCustomer(team.owner, fields);
    const sales = [];
    for (const count of units) sales.push(await sellUnits(team.owner, rice, count, { customer }));
    return { team, shop: team.owner, rice, customer, sales };
};

const importFile = async (page, content, name = "book.csv") => {
    const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        tap(page, "Choose a file"),
    ]);
    await chooser.setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
};

const openImport = async shop => {
    const page = await app.signIn(shop);
    await goTo(page, "Customers");
    await tap(page, "Import from a file");
    return page;
};

const openingsOf = async (page, shop) => {
    await see(page, /^\d+ imported$/);
    await synced(page);
    await shop.sync.run();
    const { items } = await searchContacts(shop, { kind: "customer" });
    return Promise.all(
        items.map(async ({ id, name }) => ({ name, ...(await getOpening(shop, id)) })),
    );
};

test("a payment in full takes three taps from the contact's page", async () => {
    const { shop, customer } = await withDebtor([200]);
    const page = await open(shop, "Customers", "Hill Kiosk");
    await see(page.getByTestId("balance"), "$200.00");
    for (const name of ["Record payment", "Save payment", "Done"]) await tap(page, name);
    await see(page.getByTestId("balance"), "Settled");
    expect(await balanceAfterSync(page, shop, customer)).toBe(0);
});

test("credit sales, a part payment of a ticked bill, the statement and a reversal", async () => {
    const details = {
        phone: "202 555 0123",
        email: "hill@example.com",
        area: "Hill Road",
        creditLimit: 50000,
    };
    const { shop, customer, sales } = await withDebtor([100, 200], details);
    const page = await open(shop, "Customers", "Hill Kiosk");
    await see(page, "Credit left");
    await look(page, "contacts page");
    await tap(page, "Record payment");
    await fill(page, "Amount", "50");
    await page.getByRole("checkbox", { name: sales[1].number }).click();
    await look(page, "contacts payment");
    await tap(page, "Save payment");
    await see(page, "$250.00");
    await look(page, "contacts receipt");
    await tap(page, "Done");
    expect(await balanceAfterSync(page, shop, customer)).toBe(25000);
    expect((await listOpenBills(shop, customer.id)).map(bill => bill.open)).toEqual([10000, 15000]);

    await tap(page, "History");
    await see(page, "Part-paid");
    await look(page, "contacts history");
    await page.getByRole("tab", { name: "Usual" }).click();
    await see(page, "Rice");
    await look(page, "contacts usual");
    await tap(page, "Back");
    await tap(page, "Statement");
    await see(page, "Owes you $250.00");
    await look(page, "contacts statement");
    await tap(page, /^Payment /);
    await tap(page, "Reverse");
    await fill(page, "Reason", "Wrong customer");
    await tap(page.getByRole("dialog"), "Reverse");
    await see(page, /^Reversed on/);
    await tap(page, "Done");
    await see(page, /^Reversed: Payment/);
});

test("a supplier is paid for a delivery", async () => {
    const { owner } = await app.seed();
    const rice = await addProduct(owner);
    const mill = await saveContact(owner, { kind: "supplier", name: "River Mill" });
    const lines = [{ productId: rice.id, qty: 100_000, unitCost: 50 }];
    await receiveGoods(owner, { locationId: here(owner), supplierId: mill.id, lines });
    const page = await open(owner, "Suppliers", "River Mill");
    await see(page.getByTestId("balance"), "You owe");
    await tap(page, "Record payment");
    await fill(page, "Amount", "20");
    await tap(page, "Save payment");
    await see(page, "Payment made");
    expect(await balanceAfterSync(page, owner, mill)).toBe(3000);
});

test("the form warns of a duplicate, which is merged and parted again", async () => {
    const { shop } = await withDebtor([10], { phone: "202 555 0123" });
    const page = await app.signIn(shop);
    await goTo(page, "Customers");
    await tap(page, "Add customer");
    await fill(page, "Name", "Kiosk on the hill");
    await fill(page, "Phone", "(202) 555-0123");
    await fill(page, "Opening balance", "5");
    await see(page, "You may already have this customer.");
    await look(page, "contacts form");
    await tap(page, "Save");
    await tap(page, "Merge");
    await tap(page, /^Hill Kiosk/);
    await tap(page.getByRole("dialog"), "Merge");
    await see(page, "$15.00");
    await look(page, "contacts merge");
    await tap(page, "Undo merge of Hill Kiosk");
    await button(page, /^Hill Kiosk.*10\.00/).waitFor();
    await tap(page, "Back");
    await see(page.getByTestId("balance"), "$5.00");
});

test("the ageing overview leads to an archived debtor, who can be reminded", async () => {
    const { shop } = await withDebtor([10]);
    const old = { opening: 123456789012, openingDate: "2020-01-01" };
    await addCustomer(shop, {
        name: "Mama Nkechi Provisions and General Merchandise Limited",
        phone: "2025550188",
        area: "Old Market",
        ...old,
    });
    const gone = await addCustomer(shop, { name: "Gone Away", ...old, opening: 700 });
    await saveContact(shop, { id: gone.id, archived: true });
    const page = await app.signIn(shop);
    await goTo(page, "Customers");
    await see(page, "Hill Kiosk");
    await look(page, "contacts list");
    expect(await button(page, /^Gone Away/).count()).toBe(0);
    await tap(page, /Owed to you/);
    await see(page, "Over 90 days late");
    await look(page, "contacts ageing");
    await tap(page, /^Gone Away/);
    await tap(page, "Remind");
    expect(await page.getByRole("textbox", { name: "Message" }).inputValue()).toContain(
        "$7.00 is overdue",
    );
    await look(page, "contacts reminder");
    await page.evaluate(() => (window.open = url => (window.opened = url)));
    await tap(page.getByRole("dialog"), "WhatsApp");
    await see(page, "Last reminder");
    expect(await page.evaluate(() => window.opened)).toContain("text=Hello%20Gone%20Away");
});

test("an import shows its faulty rows, and a second one adds nothing", async () => {
    const page = await app.signIn((await app.seed()).owner);
    const csv = "Name,Phone,Balance\nAda,2025550123,12.50\nBola,,(3.00)\n,2025550199,4.00\n";
    await goTo(page, "Customers");
    await see(page, "No customers yet");
    await look(page, "contacts empty");
    await tap(page, "Import from a file");
    await importFile(page, csv);
    await see(page, "Faulty (1)");
    await look(page, "contacts import");
    await tap(page, /^Columns/);
    await look(page, "contacts columns");
    await tap(page, "Apply");
    await tap(page, "Import 2");
    await button(page, /^Bola.*3\.00.*In credit/).waitFor();
    await tap(page, "More");
    await tap(page, "Import from a file");
    await importFile(page, csv);
    await see(page, "Already there (2)");
    expect(await button(page, "Import 0").isDisabled()).toBe(true);
});

test("an import waits for its questions about decimals and dates, and follows the answers", async () => {
    const { owner } = await app.seed();
    const page = await openImport(owner);
    await importFile(page, "Name;Balance;Balance date\nAda;1.250;03/04/2020\nBola;7;05/06/2020\n");
    await choose(page, "1.234,50");
    await see(page, /^"?“?03\/04\/2020.*Answer the question/);
    expect(await button(page, /^Import \d/).isDisabled()).toBe(true);
    await look(page, "contacts import questions");
    await choose(page, "12/31/2026");
    await see(page, "$1,257.00");
    await choose(page, "31/12/2026");
    await tap(page, "Import 2");
    expect(await openingsOf(page, owner)).toMatchObject([
        { name: "Ada", amount: 125_000, date: "2020-04-03" },
        { name: "Bola", amount: 700, date: "2020-06-05" },
    ]);
});

test("an import takes another sheet, with no headings and columns named by hand", async () => {
    const { owner } = await app.seed();
    const page = await openImport(owner);
    const sheets = [
        { name: "Staff", rows: [["Name"], ["Chidi"]] },
        {
            name: "Debts",
            rows: [
                ["Ada", 12.5],
                ["Bola", 3],
            ],
        },
    ];
    await importFile(page, workbookOf(sheets), "book.xlsx");
    const pick = async (field, option) => {
        await tap(page, field);
        await sheet(page).getByText(option, { exact: true }).click();
    };
    await pick("Sheet", "Debts");
    await tap(page, /^Columns/);
    await pick("Column 1", "Name");
    await pick("Column 2", "Opening balance");
    await tap(page, "Apply");
    await tap(page, "Import 2");
    expect(await openingsOf(page, owner)).toMatchObject([
        { name: "Ada", amount: 1250 },
        { name: "Bola", amount: 300 },
    ]);
});

test("a second tap on Record payment does not save the payment that appears under it", async () => {
    const { shop, customer } = await withDebtor([200]);
    const page = await open(shop, "Customers", "Hill Kiosk");
    await see(page.getByTestId("balance"), "$200.00");
    await page.evaluate(() => {
        const watcher = new MutationObserver(() => {
            const save = document.querySelector('[aria-label="Save payment"]');
            if (!save) return;
            watcher.disconnect();
            save.click();
        });
        watcher.observe(document.body, { childList: true, subtree: true });
    });
    await tap(page, "Record payment");
    await fill(page, "Amount", "50");
    await tap(page, "Save payment");
    await see(page, "Payment received");
    expect(await balanceAfterSync(page, shop, customer)).toBe(15000);
});

test("a list keeps its place while it is covered, and starts from the top for a new search", async () => {
    const { owner } = await app.seed();
    for (let n = 10; n < 70; n++) await addCustomer(owner, { name: `Kiosk ${n}` });
    const page = await app.signIn(owner);
    await goTo(page, "Customers");
    const first = button(page, /^Kiosk 10/);
    await first.hover();
    await page.mouse.wheel(0, 1600);
    await tap(page, /^Kiosk 30/);
    await see(page, "Details");
    await tap(page, "Back");
    await button(page, /^Kiosk 30/).waitFor();
    expect(await first.count()).toBe(0);
    await page.getByRole("searchbox").fill("Kiosk");
    await first.waitFor();
});

test("a cashier can open their own lines of a statement, and no others", async () => {
    const { team, customer, rice, sales } = await withDebtor([10]);
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    const own = await sellUnits(cashier, rice, 2, { customer });
    const page = await open(cashier, "Customers", "Hill Kiosk");
    await tap(page, "Statement");
    await see(page, `Sale ${sales[0].number}`);
    expect(await button(page, new RegExp(`^Sale ${sales[0].number}`)).count()).toBe(0);
    await tap(page, new RegExp(`^Sale ${own.number}`));
    await see(page, "COPY");
});

test("a cashier sees the whole balance, is told that history is partial, and cannot edit", async () => {
    const { team } = await withDebtor([10]);
    await team.syncAll();
    const page = await open(await team.addMember("cashier"), "Customers", "Hill Kiosk");
    await see(page.getByTestId("balance"), "$10.00");
    await look(page, "contacts cashier");
    for (const name of ["Record payment", "Edit", "Merge"])
        expect(await button(page, name).count()).toBe(0);
    await tap(page, "History");
    await see(page, /^Only your own sales/);
});

test("an opening balance is added by an edit, part is written off, and a duplicate is found", async () => {
    const { shop, customer } = await withDebtor([10], { phone: "202 555 0123" });
    await addCustomer(shop, { name: "Zed Stores", phone: "+12025550123" });
    const page = await open(shop, "Customers", "Hill Kiosk");
    await tap(page, "Edit");
    await fill(page, "Opening balance", "5");
    await look(page, "contacts edit");
    await tap(page, "Save");
    await see(page.getByTestId("balance"), "$15.00");

    await tap(page, "Record payment");
    await page.getByRole("tab", { name: "Write off" }).click();
    await fill(page, "Amount", "16");
    await tap(page, "Write off");
    await see(page, "A write-off cannot be more than what is owed.");
    await fill(page, "Amount", "3");
    await look(page, "contacts write-off");
    await tap(page, "Write off");
    await tap(page, "Done");
    await see(page.getByTestId("balance"), "$12.00");
    expect(await balanceAfterSync(page, shop, customer)).toBe(1200);

    await tap(page, "Back");
    await tap(page, "More");
    await tap(page, "Find duplicates");
    await see(page, "Likely duplicates");
    await button(page, /^Zed Stores/).waitFor();
    await look(page, "contacts duplicates");
});

test("an import asks which of two columns is the balance", async () => {
    const { owner } = await app.seed();
    const page = await openImport(owner);
    await importFile(page, "Name,Closing balance,Current balance\nAda,10,25\n");
    await choose(page, "Current balance");
    await tap(page, "Import 1");
    expect(await openingsOf(page, owner)).toMatchObject([{ name: "Ada", amount: 2500 }]);
});
