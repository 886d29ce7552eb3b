import { saveStaff } from "../../src/Api/counter/staff.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import {
    atHome,
    button,
    fill,
    goOffline,
    goOnline,
    goTo,
    look,
    see,
    setUpApp,
    submitSignIn,
    synced,
    tap,
} from "../support/browser.js";
import { addCustomer, here } from "../support/shop.js";
import { choose, confirmSale, ringUp, seedTill, sheet } from "../support/till.js";

const app = setUpApp();

const PINS = { Grace: "9090", Owner: "9090", Ada: "1111", Ben: "2222" };

const typePin = async (page, pin) => {
    for (const digit of pin) await tap(page, digit);
};

const handOver = async page => {
    await tap(page, "Lock");
    await typePin(page, PINS.Owner);
    await see(page, "Type it again");
    await typePin(page, PINS.Owner);
};

const takeCounter = async (page, name) => {
    await tap(page, name);
    await typePin(page, PINS[name]);
    await atHome(page);
};

const everything = page => page.locator("body").textContent();

test("two staff work a whole day offline on one phone, and the owner sees it after a sync", async () => {
    const { shop } = await seedTill(app);
    await addCustomer(shop, { opening: 5000, creditLimit: 5000 });
    await saveStaff(shop, { name: "Ben", pin: PINS.Ben });
    const page = await app.signIn(shop);
    await goOffline(page);

    await goTo(page, "Settings");
    await tap(page, /^Your name/);
    await fill(page, "Name", "Grace");
    await tap(page, "Save");
    await tap(page, /^Staff/);
    await tap(page, "Add staff");
    await fill(page, "Name", "Ada");
    await fill(page, "PIN", PINS.Ada);
    await tap(page, "Save");
    await see(page, "Ada");
    await tap(page, "Back");
    await tap(page, /^What cashiers may do/);
    await page.getByRole("switch", { name: /^Add customers/ }).click();
    await page.getByRole("switch", { name: "Sell past a credit limit" }).click();
    await tap(page, "Save");
    await see(page, "Saved");
    await tap(page, "Back");
    await handOver(page);
    await see(page, "Who is at the counter?");
    await look(page, "locked");

    // Ada sells for cash, and leaves a cart.
    await takeCounter(page, "Ada");
    await tap(page, "Sell");
    await ringUp(page, "Oil");
    await tap(page, "Charge $12.50");
    await confirmSale(page);
    await tap(page, "New sale");
    await ringUp(page, "Rice");
    await button(page, "Charge $0.80").waitFor();
    await tap(page, "Lock");

    // Ben sells past a credit limit with Grace's approval, and collects a debt.
    await takeCounter(page, "Ben");
    await tap(page, "Sell");
    await ringUp(page, "Oil");
    await tap(page, "Charge $12.50");
    await choose(page, "Credit");
    await tap(sheet(page), /^Customer/);
    await tap(sheet(page), /Hill Kiosk/);
    await tap(page, "Confirm");
    await typePin(page, PINS.Ben);
    await see(page, "Wrong PIN. Try again.");
    await look(page, "approval");
    await typePin(page, PINS.Grace);
    await button(page, "New sale").waitFor();
    await page.reload();
    await tap(page, "Customers");
    await tap(page, /^Hill Kiosk/);
    await tap(page, "Record payment");
    await fill(page, "Amount", "20");
    await tap(page, /^Save/);
    await page.getByTestId("screen PaymentReceipt").waitFor();
    await page.reload();
    await button(page, /^Your sales today.* \$12\.50 1 sale Collected \$20\.00/).waitFor();
    await see(page, "Collections · Cash");
    await look(page, "staff home");
    await tap(page, "Lock");

    // Ada finishes her cart, and closes without seeing what is expected.
    await takeCounter(page, "Ada");
    await tap(page, "Sell");
    await tap(page, "Charge $0.80");
    await choose(page, "Card");
    await confirmSale(page);
    await page.reload();
    await tap(page, "Close till");
    await fill(page, "Float at the start", "10");
    await tap(page, "Add a pay-out");
    await fill(page, "What for", "Tea");
    await fill(page, "Amount", "1.50");
    await tap(page, "Add");
    await fill(page, "Cash counted", "40");
    await fill(page, "Left in the drawer", "10");
    await look(page, "blind count");
    expect(await everything(page)).not.toMatch(/41\.00/);
    await tap(page, "Close the till");
    await tap(sheet(page), "Close the till");
    await see(page, "Short by $1.00");
    await look(page, "closed");

    await goOnline(page);
    await synced(page);
    const owners = await app.signIn(shop);
    await see(owners, "A till was short");
    await look(owners, "shortage");
    await tap(owners, "See the close");
    await see(owners, "The float was changed from $0.00 to $10.00.");
    expect(await everything(owners)).toMatch(
        /AdaSales · Cash\$12\.50Sales · Card\$0\.80BenSales · Credit\$12\.50Collections · Cash\$20\.00/,
    );
    await tap(owners, "Back");
    await goTo(owners, "Activity");
    await see(owners, /By Ada/);
    await look(owners, "activity");
    expect(await everything(owners)).not.toContain("@");
    await tap(owners, "Who");
    await tap(owners.getByRole("dialog"), "Ben");
    await owners.getByText("By Ada").first().waitFor({ state: "hidden" });
    await see(owners, "Approved by Grace");
});

test("an assistant finds no cost, report or setting, and a sign-in resets a forgotten PIN", async () => {
    const { shop } = await seedTill(app);
    await saveStaff(shop, { name: "Ada", pin: PINS.Ada });
    await saveExpense(shop, { locationId: here(shop), category: "Rent", amount: 7777 });
    const page = await app.signIn(shop);
    await goOffline(page);
    await tap(page, "Receive");
    await tap(page, /^Add/);
    await tap(page, /^Oil/);
    await page.getByRole("textbox", { name: /^Quantity/ }).fill("1");
    await tap(page, /^Receive/);
    await atHome(page);
    await handOver(page);
    await takeCounter(page, "Ada");

    const expectNoSecret = async () =>
        expect(await everything(page)).not.toMatch(/9\.00|77\.77|cost|profit|cash position/i);
    await expectNoSecret();
    await page.reload();
    await tap(page, "Open menu");
    const menu = page.getByRole("navigation");
    await button(menu, "Products").waitFor();
    expect(await menu.textContent()).not.toMatch(
        /Reports|Money|Suppliers|Settings|Switch|Sign out|@/,
    );
    await tap(menu, "Products");
    await ringUp(page, "Oil");
    await page.getByTestId("screen Product").getByText("$12.50").first().waitFor();
    await expectNoSecret();
    await tap(page, "Sync status");
    await page.getByTestId("screen SyncStatus").waitFor();
    await expectNoSecret();

    await page.reload();
    await tap(page, "Lock");
    await see(page, "Who is at the counter?");
    await page.reload();
    await tap(page, "Owner");
    await tap(page, "Forgot your PIN?");
    await tap(page, "Sign out");
    await page
        .getByRole("alert")
        .getByText(/No connection/)
        .waitFor();
    await goOnline(page);
    await tap(page, "Forgot your PIN?");
    await tap(page, "Sign out");
    await submitSignIn(page, shop.account);
    await see(page, "Gross profit today");
    await tap(page, "Lock");
    await see(page, "Choose your own PIN");
});
