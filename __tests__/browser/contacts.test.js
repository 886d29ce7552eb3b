import { saveBusiness } from "../../src/Api/business/business.js";
import { getAccount, saveContact } from "../../src/Api/contacts/contacts.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { listOpenBills } from "../../src/Api/contacts/ledger.js";
import { button, fill, goTo, look, see, setUpApp, synced, tap } from "../support/browser.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import { choose, sheet } from "../support/till.js";

const app = setUpApp();

const open = async (shop, list, name) => {
    const page = await app.signIn(shop);
    await goTo(page, list);
    await tap(page, new RegExp(`^${name}`));
    await see(page, "Latest entries");
    return page;
};

const balanceAfterSync = async (page, shop, { id }) => {
    await synced(page);
    await shop.sync.run();
    return (await getAccount(shop, id)).balance;
};

const rare = async (page, name) => {
    await tap(page, "More actions");
    await tap(sheet(page), name);
};

const withDebtor = async (units, fields) => {
    const team = await app.seed();
    const rice = await addProduct(team.owner);
    const customer = await addCustomer(team.owner, fields);
    const sales = [];
    for (const count of units) sales.push(await sellUnits(team.owner, rice, count, { customer }));
    return { team, shop: team.owner, rice, customer, sales };
};

test("a debt is written, and paid in full, in three taps each from the contact's page", async () => {
    const { shop, customer } = await withDebtor([200]);
    const page = await open(shop, "Customers", "Hill Kiosk");
    await tap(page, "Write debt");
    await fill(page, "Amount", "3");
    await fill(page, "What for", "Vegetables");
    await look(page, "contacts debt");
    await button(page, "Save debt · $3.00").dblclick();
    await see(page.getByTestId("balance"), "$203.00");
    await button(page, /^Sale .*Vegetables/).waitFor();
    // The second half of this double tap falls where the form's Save appears.
    await button(page, "Record payment").dblclick({ delay: 60 });
    for (const name of ["Save payment · $203.00", "Done"]) await tap(page, name);
    await see(page.getByTestId("balance"), "Settled");
    expect(await balanceAfterSync(page, shop, customer)).toBe(0);
});

test("a round goes from the area's list through its reminders and its sheet to its payments", async () => {
    const { owner: shop } = await app.seed();
    await saveBusiness(shop, {
        howToPay: "M-Pesa till 555 123",
        methods: [{ id: "m_pesa", name: "M-Pesa" }],
    });
    const debtor = (name, area, opening, openingDate, phone) =>
        addCustomer(shop, { name, area, opening, openingDate, phone });
    const ada = await debtor("Ada Stores", "Hill Road", 12_000, "2025-01-01", "2025550101");
    const bola = await debtor("Bola Kiosk", "hill road", 3000, "2025-06-01", "2025550102");
    for (const name of ["Chidi", "Dayo", "Efe", "Femi", "Gozie"]) await debtor(name, "Quay", 700);
    const page = await app.signIn(shop);
    await page.evaluate(() => (window.open = url => (window.opened = url)));
    await goTo(page, "Customers");
    await see(page, "$185.00");
    await look(page, "contacts list");
    await tap(page, "Area");
    await tap(sheet(page), "Hill Road");
    await button(page, /\$150\.00.*Owed to you in Hill Road/).waitFor();
    expect(await button(page, /^Chidi/).count()).toBe(0);
    await look(page, "contacts area");

    await tap(page, "Send reminders");
    await see(page, "Hill Road · 2 to go");
    await look(page, "contacts reminders");
    await tap(page, "WhatsApp");
    await see(page, "Hill Road · 1 to go");
    expect(decodeURIComponent(await page.evaluate(() => window.opened))).toMatch(
        /12025550101.*Opening balance, 1 Jan 2025: \$120\.00.*How to pay: M-Pesa till 555 123/s,
    );
    for (const name of ["Skip", "Done", "Collection sheet"]) await tap(page, name);
    await see(page, "Tap a customer to record what they paid.");
    await look(page, "contacts sheet");
    await tap(page, "Print");
    const printed = await page.locator("iframe").getAttribute("srcdoc");
    expect(printed).toMatch(/Hill Road.*Ada Stores.*Bola Kiosk.*\$150\.00/s);
    expect(printed).not.toContain("Chidi");

    await tap(page, /^Ada Stores/);
    await fill(page, "Amount", "70");
    await page.getByRole("tab", { name: "Payment" }).click();
    await choose(page, "M-Pesa");
    await fill(page, "Reference", "QK71XY");
    await tap(page, "Save payment · $70.00");
    for (const text of ["M-Pesa", "QK71XY"]) await see(page, text);
    for (const name of ["Done", /^Bola Kiosk/, "Save payment · $30.00", "Done"])
        await tap(page, name);
    await button(page, /^Bola Kiosk/).waitFor({ state: "detached" });
    await button(page, /^Ada Stores.*\$50\.00/).waitFor();
    expect([
        await balanceAfterSync(page, shop, ada),
        (await getAccount(shop, bola.id)).balance,
    ]).toEqual([5000, 0]);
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
    await see(page, "Credit left $200.00");
    await look(page, "contacts page");
    await tap(page, "Record payment");
    for (const typed of ["3", "30", "300"]) await fill(page, "Amount", typed);
    await page.getByRole("checkbox", { name: sales[1].number }).click();
    await button(page, "Save payment · $300.00").waitFor();
    await fill(page, "Amount", "50");
    await look(page, "contacts payment");
    await tap(page, /^Save payment/);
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
    await tap(page, /^Rice/);
    await see(page, /^Rice: 200.* at \$1\.00/);
    await look(page, "contacts product");
    await tap(page, "Back");
    await tap(page, "Statement");
    await see(page, "Closing balance");
    await see(page, "Owes you $250.00");
    await look(page, "contacts statement");
    await tap(page, /^Payment /);
    await tap(page, "Reverse");
    await choose(page, "Bounced or handed back");
    await fill(page, "Reason", "No funds");
    await look(page, "contacts reverse");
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
    await tap(page, /^Save payment/);
    await see(page, "Payment made");
    expect(await balanceAfterSync(page, owner, mill)).toBe(3000);
});

test("a duplicate is merged, has its opening balance corrected, and is parted again", async () => {
    const { shop } = await withDebtor([10], {
        phone: "202 555 0123",
        area: "Hill Road",
        opening: 500,
    });
    const page = await app.signIn(shop);
    await goTo(page, "Customers");
    await tap(page, "Add customer");
    await fill(page, "Name", "Kiosk on the hill");
    await fill(page, "Phone", "(202) 555-0123");
    await fill(page, "Opening balance", "5");
    await see(page, "You may already have this customer.");
    await look(page, "contacts form");
    await choose(page, "Hill Road");
    await tap(page, "Save");
    await see(page, /Hill Road$/);
    await rare(page, "Merge");
    await tap(page, /^Hill Kiosk/);
    await tap(page.getByRole("dialog"), "Merge");
    await see(page, "Is this one debt, entered twice?");
    await tap(page, "Keep both");
    await see(page, "$20.00");
    await look(page, "contacts merge");
    await tap(page, "Back");
    await rare(page, "Edit");
    await fill(page, "Opening balance (Hill Kiosk)", "-2");
    await tap(page, "Save");
    await see(page, "Type it without a minus, and choose who owes.");
    await choose(
        page.getByRole("radiogroup", { name: "Who owes (Hill Kiosk)" }),
        "They are in credit",
    );
    await look(page, "contacts openings");
    await tap(page, "Save");
    await see(page.getByTestId("balance"), "$13.00");
    await rare(page, "Merge");
    await tap(page, "Undo merge of Hill Kiosk");
    await button(page, /^Hill Kiosk.*8\.00/).waitFor();
    await tap(page, "Back");
    await see(page.getByTestId("balance"), "$5.00");
});

test("the balances of any date lead to an archived debtor, who can be reminded", async () => {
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
    await look(page, "contacts long names");
    expect(await button(page, /^Gone Away/).count()).toBe(0);
    await tap(page, /Owed to you/);
    await see(page, "Over 90 days late");
    await look(page, "contacts ageing");
    await page.getByLabel("Balances on").fill("2020-02-15");
    await button(page, /^Gone Away.*15 days late/).waitFor();
    expect(await button(page, /^Hill Kiosk/).count()).toBe(0);
    const [file] = await Promise.all([page.waitForEvent("download"), tap(page, "Share as CSV")]);
    expect(file.suggestedFilename()).toBe("Customer-balances-2020-02-15.csv");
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
    expect((await first.boundingBox()).y).toBeLessThan(0);
    await page.getByRole("searchbox").fill("Kiosk");
    const isInSight = row => row.getBoundingClientRect().top > 0;
    await page.waitForFunction(isInSight, await first.elementHandle());
});

test("a contact's page is read as the finger comes down, and again if a sale arrives before it lifts", async () => {
    const { shop, customer, rice } = await withDebtor([10]);
    const page = await app.signIn(shop);
    await goTo(page, "Customers");
    const row = button(page, /^Hill Kiosk/);
    await row.hover();
    await sellUnits(shop, rice, 5, { customer });
    await shop.sync.run();
    await page.mouse.down();
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await see(row, "$15.00");
    await page.mouse.up();
    await see(page.getByTestId("balance"), "$15.00");
});

test("a list with nobody in it has no search, filters or totals until someone is added", async () => {
    const page = await app.signIn((await app.seed()).owner);
    await goTo(page, "Customers");
    await see(page, "No customers yet");
    const tools = page.getByRole("searchbox").or(button(page, /^(Sort|More actions)|Owed to you/));
    expect(await tools.count()).toBe(0);
    await look(page, "contacts none");
    await tap(page, "Add customer");
    await fill(page, "Name", "Ada");
    await tap(page, /^Save/);
    await see(page, "Latest entries");
    await tap(page, "Back");
    await button(page, /^Ada/).waitFor();
    await tools.nth(3).waitFor();
});

test("a cashier can open their own lines of a statement, and no others", async () => {
    const { team, customer, rice, sales } = await withDebtor([10]);
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    const own = await sellUnits(cashier, rice, 2, { customer });
    const page = await open(cashier, "Customers", "Hill Kiosk");
    await tap(page, "Statement");
    await see(page, "Closing balance");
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
    for (const name of ["Record payment", "More actions"])
        expect(await button(page, name).count()).toBe(0);
    await tap(page, "History");
    await see(page, /^Only your own sales/);
});

test("a debt is written off and partly recovered, a fee is charged, and a duplicate is found", async () => {
    const { shop, customer } = await withDebtor([10], { phone: "202 555 0123" });
    await addCustomer(shop, { name: "Zed Stores", phone: "+12025550123" });
    const page = await open(shop, "Customers", "Hill Kiosk");
    await rare(page, "Edit");
    await fill(page, "Opening balance", "5");
    await look(page, "contacts edit");
    await tap(page, "Save");
    await see(page.getByTestId("balance"), "$15.00");

    await rare(page, "Write off");
    await fill(page, "Amount", "16");
    await tap(page, /^Write off/);
    await see(page, "A write-off cannot be more than what is owed.");
    await fill(page, "Amount", "15");
    await look(page, "contacts write-off");
    await tap(page, /^Write off/);
    await tap(page, "Done");
    await see(page.getByTestId("balance"), "Settled");
    await tap(page, "Record payment");
    await fill(page, "Amount", "4");
    await see(page, "$4.00 of this pays a debt that was written off.");
    await look(page, "contacts recovery");
    for (const name of [/^Save payment/, "Done"]) await tap(page, name);
    await rare(page, "Charge or credit note");
    await fill(page, "Amount", "12");
    await fill(page, "Reason", "Late fee");
    await look(page, "contacts charge");
    for (const name of ["Save charge · $12.00", "Done"]) await tap(page, name);
    await see(page, /^Write-off recovered/);
    await look(page, "contacts page with a recovery");
    expect(await balanceAfterSync(page, shop, customer)).toBe(1200);
    await tap(page, "History");
    await see(page, "Written off");

    for (const name of ["Back", "Back"]) await tap(page, name);
    await rare(page, "Find duplicates");
    await see(page, "Likely duplicates");
    await button(page, /^Zed Stores/).waitFor();
    await look(page, "contacts duplicates");
});
