import { jest } from "@jest/globals";
import { saveBusiness } from "../../src/Api/business/business.js";
import { addContacts, getContact } from "../../src/Api/contacts/contacts.js";
import { getProduct, saveCategory } from "../../src/Api/products/products.js";
import { getDailySummary } from "../../src/Api/reports/reports.js";
import {
    atHome,
    button,
    fill,
    goOffline,
    goOnline,
    goTo,
    look,
    screenshot,
    see,
    setUpApp,
    tap,
} from "../support/browser.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import {
    choose,
    confirmSale,
    openTill,
    ringUp,
    salesOnServer,
    seedTill,
    sheet,
} from "../support/till.js";

jest.setTimeout(90_000);
const app = setUpApp();

const stockOf = async (shop, product) => (await getProduct(shop, product.id, here(shop))).qty;

const pickCustomer = async (page, scope, name) => {
    await tap(scope, /^Customer/);
    await sheet(page).getByRole("searchbox").fill(name);
    await sheet(page).getByRole("button", { name }).first().click();
};

test("a first cash sale takes two taps, and a double tap on Confirm sells once", async () => {
    const { shop, rice } = await seedTill(app);
    const page = await openTill(app, shop);
    await ringUp(page, "Rice");
    await tap(page, "One more Rice");
    await look(page, "till");
    await tap(page, "Charge $1.60");
    await button(page, "Confirm").dblclick();
    await see(page, /^Sale complete$/i);
    await look(page, "receipt");

    expect(await salesOnServer(page, shop)).toMatchObject([{ total: 160, paid: 160 }]);
    expect(await stockOf(shop, rice)).toBe(8000);
    expect((await getDailySummary(shop, {})).totals.grossProfit).toBe(60);
    await tap(page, "New sale");
    await button(page, "Charge $0.00").waitFor();
});

test("offline, a cart and then its sale survive a reload, and the sale syncs later", async () => {
    const { team, shop } = await seedTill(app);
    await shop.sync.run();
    const page = await openTill(app, await team.addMember("cashier"));
    const restart = async () => {
        await page.reload();
        await atHome(page);
    };
    await goOffline(page);
    await ringUp(page, "Oil");
    // The warning is read from the database after the line has been written to it.
    await see(page, "Not enough stock");
    await restart();
    await goTo(page, "Sell");
    await tap(page, "Charge $12.50");
    await tap(page, "$15.00");
    await look(page, "pay cash");
    await confirmSale(page);
    await see(page, "$2.50");
    expect(await button(page, "Void sale").count()).toBe(0);
    await restart();
    await see(page, /1 pending/);
    await goOnline(page);
    expect(await salesOnServer(page, shop)).toMatchObject([{ total: 1250, change: 250 }]);
    await goTo(page, "Sales");
    await see(page, "Your sales today");
});

test("the 450th of 500 customers is found and can be chosen", async () => {
    const { shop } = await seedTill(app);
    const contacts = Array.from({ length: 500 }, (_, n) => ({ name: `Shopper ${n + 1}` }));
    await addContacts(shop, { kind: "customer", contacts });
    const page = await openTill(app, shop);
    await pickCustomer(page, page, "Shopper 450");
    await button(page, /^Customer.*Shopper 450/).waitFor();
});

test("the picker adds a customer without losing the cart", async () => {
    const { shop } = await seedTill(app);
    const page = await openTill(app, shop);
    await ringUp(page, "Rice");
    await button(page, /^Customer/).click();
    await sheet(page)
        .getByRole("button", { name: /Add customer/ })
        .first()
        .click();
    await sheet(page).getByRole("textbox", { name: /^Name/ }).fill("River Café");
    await look(page, "quick add");
    await tap(page, "Save");
    await button(page, /^Customer.*River Café/).waitFor();
    await button(page, "Charge $0.80").waitFor();
});

test("a credit sale needs a customer, warns of their limit and shows the balances", async () => {
    const { shop, rice } = await seedTill(app);
    const customer = await addCustomer(shop, { creditLimit: 250 });
    await sellUnits(shop, rice, 1, {
        customer,
        lines: [{ productId: rice.id, qty: 1000, unitPrice: 100 }],
    });
    const page = await openTill(app, shop);
    await ringUp(page, "Rice");
    await tap(page, "Quantity of Rice: 1");
    await fill(page, "Quantity", "2.5");
    await tap(page, "Done");
    await tap(page, "Charge $2.00");
    await choose(page, "Credit");
    await tap(page, "Confirm");
    await see(page, "Choose a customer for the part that is not paid.");
    await pickCustomer(page, sheet(page), "Hill Kiosk");
    await see(page, "This sale takes them $0.50 over their credit limit of $2.50.");
    await look(page, "pay credit");
    await confirmSale(page);
    await see(page, "Previous balance");
    await see(page, "$3.00");
    await button(page, "Customer: Hill Kiosk").scrollIntoViewIfNeeded();
    await look(page, "receipt credit");
    await salesOnServer(page, shop);
    expect((await getContact(shop, customer.id)).balance).toBe(300);

    await tap(page, "Sell again");
    await see(page, "Last paid $0.80");
    await button(page, "Charge $2.00").waitFor();
});

test("a cart with a new price and a discount is parked, resumed and paid in parts", async () => {
    const { shop } = await seedTill(app, { taxRate: 10_000 });
    const page = await openTill(app, shop);
    await ringUp(page, "Oil");
    await tap(page, "Price and discount of Oil: $12.50");
    await fill(page, "Unit price", "20");
    await fill(page, "Discount", "21");
    await tap(page, "Done");
    await see(page, "A discount cannot be more than the line's amount.");
    await look(page, "line");
    await choose(page, "Percent");
    await fill(page, "Discount", "10");
    await tap(page, "Done");
    await tap(page, "Cart (1)");
    await look(page, "cart");
    await tap(page, "Park");
    await ringUp(page, "Rice");
    await tap(page, "Parked carts");
    await look(page, "parked");
    await sheet(page).getByRole("button", { name: /Oil/ }).click();
    await tap(page, "Charge $19.80");
    await choose(page, "Split");
    await fill(page, "Card", "25");
    await tap(page, "Confirm");
    await see(page, "Card and transfer cannot be more than the total.");
    await fill(page, "Card", "15");
    await look(page, "pay split");
    await tap(page, "Pay the rest by Cash");
    await confirmSale(page);
    expect(await salesOnServer(page, shop)).toMatchObject([
        {
            total: 1980,
            tenders: { cash: 480, card: 1500 },
            lines: [{ unitPrice: 2000, listPrice: 1250, discount: 200 }],
        },
    ]);
});

test("one past sale is voided, and part of another is returned", async () => {
    const { shop, rice } = await seedTill(app);
    await sellUnits(shop, rice, 2);
    await sellUnits(shop, rice, 3);
    const page = await app.signIn(shop);
    await goTo(page, "Sales");
    await page.getByRole("button", { name: /A-0001/ }).click();
    await see(page, "COPY");
    await tap(page, "Void sale");
    await fill(page, "Reason", "Rung up twice");
    await tap(page.getByRole("alertdialog").or(page.getByRole("dialog")).last(), "Void sale");
    await see(page, "VOID · COPY");
    await tap(page, "Back");
    await see(page, "Voided");
    await look(page, "sales");

    await page.getByRole("searchbox").fill("2");
    await page.getByRole("button", { name: /A-0001/ }).waitFor({ state: "hidden" });
    await page.getByRole("button", { name: /A-0002/ }).click();
    await tap(page, "Return goods");
    await fill(page, "Quantity of Rice returned", "4");
    await tap(page, "Next");
    await see(page, "That is more Rice than is left to return on this sale.");
    await look(page, "return");
    await fill(page, "Quantity of Rice returned", "1");
    await tap(page, "Next");
    await see(page, "Hand back");
    await look(page, "refund");
    await tap(page, "Confirm return");
    await see(page, "Paid back (Cash)");
    await salesOnServer(page, shop);
    expect(await stockOf(shop, rice)).toBe(8000);
    expect((await getDailySummary(shop, {})).totals.grossProfit).toBe(60);
});

test("a name with markup prints as text in each size, and a reprint is a copy", async () => {
    const name = "<img src=x onerror=alert(1)>";
    const long = "Golden Harvest extra long grain parboiled rice, 50 kg wholesale sack";
    const { shop } = await seedTill(app, { taxRate: 7500 });
    await saveBusiness(shop, {
        address: "12 Market Road",
        taxNumber: "99-1234",
        receiptFooter: "Thank you!",
    });
    await saveCategory(shop, { name: "Grains" });
    await addProduct(shop, { name });
    await addProduct(shop, { name: long, price: 123_456_700 });
    const page = await openTill(app, shop);
    await ringUp(page, name);
    await ringUp(page, long);
    await screenshot(page, "till long");
    await page.getByRole("button", { name: /^Charge/ }).click();
    await confirmSale(page);

    for (const [index, size] of ["58 mm", "80 mm", "A4"].entries()) {
        await choose(page, size);
        await page.evaluate(() => document.querySelector("iframe")?.remove());
        await tap(page, "Print");
        const printed = await page.context().newPage();
        await printed.setContent(await page.locator("iframe").getAttribute("srcdoc"));
        const text = await printed.locator("body").innerText();
        expect(text).toContain(name);
        expect(text).toContain("Thank you!");
        expect(text.includes("COPY")).toBe(index > 0);
        expect(await printed.locator("img").count()).toBe(0);
        if (process.env.SHOTS)
            await printed.pdf({
                path: `${process.env.SHOTS}/${size}.pdf`,
                preferCSSPageSize: true,
            });
        await printed.close();
    }
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        tap(page, "Share as image"),
    ]);
    expect(download.suggestedFilename()).toMatch(/B-0001\.png$/);
});

test.each([
    [false, /Subtotal \$12.50 Discount .\$1.00 Tax 10% \$1.15 Total \$12.65/],
    [true, /Subtotal \$12.50 Discount .\$1.00 Includes tax 10% \$1.04 Total \$11.50/],
])(
    "a damaged return kept on account shows its discount and tax (included: %s)",
    async (pricesIncludeTax, rows) => {
        const { shop, oil } = await seedTill(app, { taxRate: 10_000 });
        await saveBusiness(shop, { pricesIncludeTax });
        await sellUnits(shop, oil, 2, {
            customer: await addCustomer(shop),
            lines: [{ productId: oil.id, qty: 2000, discount: 200 }],
            tenders: { cash: 3000 },
        });
        const page = await app.signIn(shop);
        await goTo(page, "Sales");
        await tap(page, /A-0001/);
        await tap(page, "Return goods");
        await fill(page, "Quantity of Oil returned", "1");
        await tap(page, "Next");
        await choose(page, "Damaged");
        await choose(page, "Keep on account");
        await tap(page, "Confirm return");
        await see(page, "Taken off the account");
        expect((await page.locator("body").innerText()).replace(/\s+/g, " ")).toMatch(rows);
    },
);

test("an empty shelf tells its owner to add a product, which takes the name sought", async () => {
    const page = await openTill(app, (await app.seed()).owner);
    await see(page, /^Add one with a name and a price/);
    await page.getByRole("searchbox").fill("Rice");
    await see(page, "Nothing found");
    await tap(page, "Add product");
    await fill(page, "Selling price", "2");
    await tap(page, "Save");
    await button(page, "Charge $2.00").waitFor();
});

test("a browser that cannot print points to sharing the image", async () => {
    const { shop, rice } = await seedTill(app);
    await sellUnits(shop, rice, 1);
    const page = await app.signIn(shop);
    await goTo(page, "Sales");
    await tap(page, /A-0001/);
    await page.evaluate(() =>
        Object.defineProperty(HTMLIFrameElement.prototype, "contentWindow", {
            get: () => ({
                print() {
                    throw new Error("No printer");
                },
            }),
        }),
    );
    await tap(page, "Print");
    await see(page, /^This browser cannot print/);
});

test("200 sold on credit is owed, and a payment of 200 settles it", async () => {
    const { owner } = await app.seed();
    await addProduct(owner, { price: 20_000 });
    await addCustomer(owner);
    const page = await openTill(app, owner);
    await pickCustomer(page, page, "Hill Kiosk");
    await ringUp(page, "Rice");
    await tap(page, "Charge $200.00");
    await choose(page, "Credit");
    await confirmSale(page);
    await tap(page, "Customer: Hill Kiosk");
    const balance = page.getByTestId("balance");
    await see(balance, "Owes you");
    await see(balance, "$200.00");
    for (const name of ["Record payment", "Save payment", "Done"]) await tap(page, name);
    await see(balance, "Settled");
});
