import { getOpening, searchContacts } from "../../src/Api/contacts/contacts.js";
import { button, fill, goTo, look, see, setUpApp, synced, tap } from "../support/browser.js";
import { workbookOf } from "../support/importing.js";
import { addCustomer } from "../support/shop.js";
import { choose, confirmSale, countTaps, sheet } from "../support/till.js";

const app = setUpApp();

const importFile = async (page, content, by = "Choose a file") => {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, by)]);
    await chooser.setFiles({ name: "list", mimeType: "", buffer: Buffer.from(content) });
};

test("a shop moves in, from a new account to a scanned sale, in at most 25 taps", async () => {
    const items = Array.from(
        { length: 800 },
        (_, n) => `Item ${n},Aisle ${n % 9},${20_000_000 + n},2.50,1.75,${n - 2}`,
    );
    const page = await app.open();
    const taps = await countTaps(page);
    const type = async (name, text) => {
        await page.getByRole("textbox", { name, exact: true }).click();
        await fill(page, name, text);
    };
    await tap(page, "New here? Create an account");
    await type("Email", "mover@example.com");
    await type("Password", "a long password");
    await tap(page, "Create account");
    await type("Business name", "Corner Store");
    await tap(page, "Create business");

    await tap(page, "Import products");
    await look(page, "import start");
    await importFile(page, `Name,Category,Barcode,Price,Cost,Stock\n${items.join("\n")}`);
    await see(page, /100 fit and 700 do not/);
    await look(page, "import free plan");
    await tap(page, "See plans");
    await tap(page, "Upgrade to Pro");
    await see(page, "You are on Pro");
    await tap(page, "Back");
    await see(page, "Stock below zero, taken as none: 2");
    await button(page, "Import 800").dblclick();
    await see(page, "800 imported");

    await tap(page, "Import your debt book");
    await importFile(page, "Name,Owes\nAda,12.50\nBola,3\n");
    await choose(page, "Over 3 months");
    await tap(page, "Import 2");
    await see(page, "2 imported");

    await goTo(page, "Sell");
    await see(page, "Item 0");
    await page.keyboard.type("20000750\n");
    await tap(page, /^Charge.*2\.50/);
    await confirmSale(page);
    // Picking each file in the system's own dialog takes one more.
    expect((await taps()) + 2).toBeLessThanOrEqual(25);
    await synced(page);
});

test("a debt book waits for its questions, and its rows are checked against the shop's", async () => {
    const { owner } = await app.seed();
    await addCustomer(owner, { name: "Mr. Okoro", phone: "2025550123", opening: 900 });
    const page = await app.signIn(owner);
    await goTo(page, "Customers");
    await tap(page, /^More/);
    await tap(page, "Import from a file");
    const rows = ["Ada;;1.250;0;03/04/2020", "Mr Okoro;2025550199;7;2;05/06/2020", ";;4;;"];
    await importFile(page, `Name;Phone;Debt;Paid;Date\n${rows.join("\n")}`);
    await tap(page, /^Columns/);
    await look(page, "import columns");
    await tap(page, "Apply");
    expect(await button(page, /^Import \d/).isDisabled()).toBe(true);
    for (const answer of ["Debt − Paid", "1.234,50"]) await choose(page, answer);
    await look(page, "import questions");
    await choose(page, "31/12/2026");
    await choose(page, "Update");
    await see(page, "$1,255.00");
    await look(page, "import to check");
    await tap(page, "Import 2");
    await see(page, "1 imported, 1 updated");

    await tap(page, /^More/);
    await tap(page, "Import from a file");
    const sheets = [
        { name: "Staff", rows: [["Name"], ["Chidi"]] },
        { name: "Debts", rows: [["Bola", 3]] },
    ];
    await importFile(page, workbookOf(sheets));
    const pick = async (field, option) => {
        await tap(page, field);
        await sheet(page).getByText(option, { exact: true }).click();
    };
    await pick("Sheet", "Debts");
    await see(page, "Choose the column that holds the names.");
    await tap(page, /^Columns/);
    await pick("Column 1", "Name");
    await pick("Column 2", "Opening balance");
    await tap(page, "Apply");
    await tap(page, "Import 1");
    await see(page, "1 imported");

    await synced(page);
    await owner.sync.run();
    const { items } = await searchContacts(owner, { kind: "customer" });
    expect(await Promise.all(items.map(({ id }) => getOpening(owner, id)))).toMatchObject([
        { amount: 125_000, date: "2020-04-03" },
        { amount: 300 },
        { amount: 500, date: "2020-06-05" },
    ]);
});

test("leaving a long import stops it and says so, so no sale shares the database with one", async () => {
    const page = await app.signIn((await app.seed()).owner);
    const names = Array.from({ length: 20_000 }, (_, n) => `Shop ${n}`);
    await tap(page, "Import your debt book");
    await importFile(page, `Name\n${names.join("\n")}`);
    await tap(page, "Import 20,000");
    await see(page, /^[1-9].* of 20,000 imported/);
    await tap(page, "Back");
    await see(page, /^Stopped\. [\d,]+ imported\. Import the file again/);
});
