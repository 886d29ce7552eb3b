import { addCustomer, addProduct, sellUnits } from "../support/shop.js";
import {
    atHome,
    button,
    expectAccessible,
    fill,
    goTo,
    see,
    setUpApp,
    tap,
} from "../support/browser.js";

const app = setUpApp();

/** A figure on Home, which is a button named by its words. */
const figure = (page, name) => page.getByRole("button", { name });

const backHome = async page => {
    await tap(page, "Back");
    await atHome(page);
};

test("a new owner's Corner Store shows zero sales and no products", async () => {
    const page = await app.open();
    await tap(page, "New here? Create an account");
    await fill(page, "Email", "corner@example.com");
    await fill(page, "Password", "a long password");
    await tap(page, "Create account");
    await fill(page, "Business name", "Corner Store");
    await tap(page, "Create business");
    await see(page, "Corner Store");
    await figure(page, /^Today's sales.* \$0\.00 No sales yet/).waitFor();
    await see(page, "No products yet");
    await expectAccessible(page);
});

test("selling 2 of 10 that cost 50 for 80 leaves 8, and a gross profit of 60", async () => {
    const { owner } = await app.seed();
    const page = await app.signIn(owner);
    await figure(page, "Add your first product").click();
    await fill(page, "Name", "A");
    await fill(page, "Selling price", "80");
    await fill(page, "Cost price", "50");
    await tap(page, "Save");
    await tap(page, "Receive stock");
    await page.getByRole("textbox", { name: /^Quantity/ }).fill("10");
    await page.getByRole("button", { name: /^Receive/ }).click();
    await see(page, "Get ready to sell");

    await tap(page, "Sell");
    await page.getByRole("button", { name: /A.*10 in stock/ }).click();
    await tap(page, "One more A");
    await tap(page, "Charge $160.00");
    await page.getByRole("button", { name: /^Confirm/ }).click();
    await tap(page, "New sale");
    await see(page, "8 in stock");
    await backHome(page);

    await figure(page, /^Today's sales.* \$160\.00 1 sale/).waitFor();
    await figure(page, "$60.00 Gross profit today").click();
    await page.getByRole("button", { name: /^Period: Today/ }).waitFor();
    await see(page, "-$100.00");
    await backHome(page);
    await figure(page, "$160.00 Cash position").click();
    await see(page, "How it adds up");
});

test("the day's sales, what is owed and low stock each lead to their lists", async () => {
    const team = await app.seed({ locations: ["Main", "Annex"] });
    const { owner } = team;
    const rice = await addProduct(owner);
    const own = await sellUnits(owner, rice, 3, { customer: await addCustomer(owner) });
    const other = await sellUnits(owner, rice, 1, { locationId: team.locationId("Annex") });
    const page = await app.signIn(owner);
    await figure(page, /Customers owe you.*\$3\.00/).waitFor();
    await expectAccessible(page);

    await figure(page, /^Today's sales.* \$3\.00 1 sale/).click();
    await figure(page, own.number).waitFor();
    expect(await figure(page, other.number).count()).toBe(0);
    await backHome(page);
    await figure(page, "Customers owe you").click();
    await see(page, "Hill Kiosk");
    await backHome(page);
    await figure(page, "1 Low stock").click();
    await see(page, "Rice");
});

test("a cashier sees their own day, no Reports entry and no cost price", async () => {
    const team = await app.seed();
    const rice = await addProduct(team.owner, { cost: 4321, price: 5000 });
    await sellUnits(team.owner, rice, 7);
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    await sellUnits(cashier, rice, 1);
    const page = await app.signIn(cashier);
    const everything = () => page.locator("body").textContent();

    await figure(page, /^Your sales today.* \$50\.00 1 sale/).waitFor();
    await see(page, "Your latest sales");
    expect(await everything()).not.toMatch(/profit|cash position/i);
    await expectAccessible(page);

    await tap(page, "Open menu");
    const menu = page.getByRole("navigation");
    await button(menu, "Products").waitFor();
    for (const entry of ["Reports", "Money", "Activity"])
        expect(await button(menu, entry).count()).toBe(0);
    await tap(menu, "Products");
    await see(page, "Rice");
    expect(await everything()).not.toMatch(/43\.21|cost/i);
    await backHome(page);
    await goTo(page, "Inventory");
    await see(page, "Rice");
    expect(await everything()).not.toMatch(/43\.21|cost/i);
});
