import { getContact, saveContact } from "../../src/Api/contacts/contacts.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { getDailySummary } from "../../src/Api/reports/reports.js";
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
    tap,
} from "../support/browser.js";
import { addContacts } from "../support/importing.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import {
    choose,
    confirmSale,
    countTaps,
    openTill,
    ringUp,
    salesOnServer,
    seedTill,
    sheet,
} from "../support/till.js";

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

    // The second tap lands where the first has just put the line's bin.
    await button(page, /^Rice/).dblclick({ position: { x: 210, y: 25 }, delay: 30 });
    const taps = await countTaps(page);
    await tap(page, "Charge $1.60");
    await confirmSale(page);
    expect(await taps()).toBe(2);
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
    await see(page, "Not enough stock");
    await tap(page, "Charge $12.50");
    // This warning is read from the database after the line has been written to it.
    await see(page, "Not enough stock: Oil");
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
    await tap(page, "Close");
    await tap(page, "Charge $2.00");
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
    await button(page, "Charge $2.00").waitFor();
    await tap(page, "Cart (1)");
    await see(page, "Last paid $0.80");
});

test("a cart with a new price and a discount is parked, resumed and paid in parts", async () => {
    const { shop, oil } = await seedTill(app, { taxRate: 10_000 });
    const customer = await addCustomer(shop);
    const page = await openTill(app, shop);
    await pickCustomer(page, page, "Hill Kiosk");
    await ringUp(page, "Oil");
    await tap(page, "Cart (1)");
    await tap(page, "Price and discount of Oil: $12.50");
    await fill(page, "Unit price", "20");
    await fill(page, "Discount", "-3");
    await tap(page, "Done");
    await see(page, /negative|below zero|less than zero/);
    await fill(page, "Discount", "21");
    await tap(page, "Done");
    await see(page, "A discount cannot be more than the line's amount.");
    await look(page, "line");
    await fill(page, "Discount", "10");
    await choose(page, "Percent");
    await tap(page, "Done");
    await look(page, "cart");
    await tap(page, "Park");
    await saveProduct(shop, { id: oil.id, archived: true });
    await saveContact(shop, { id: customer.id, archived: true });
    await shop.sync.run();
    await goOffline(page);
    await goOnline(page);
    await button(page, /^Oil/).waitFor({ state: "hidden" });
    await ringUp(page, "Rice");
    await tap(page, "Parked carts");
    await look(page, "parked");
    await sheet(page).getByRole("button", { name: /Oil/ }).click();
    await tap(page, "Charge $19.80");
    await see(page, /No longer sold: Oil/);
    await see(sheet(page), "Hill Kiosk is archived.");
    await choose(page, "Split");
    await fill(page, "Card", "25");
    await tap(page, "Confirm");
    await see(page, "Only cash can be more than the total.");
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

test("an empty till tells its owner to add a product, which takes the name sought", async () => {
    const page = await openTill(app, (await app.seed()).owner);
    await see(page, /^Add one with a name and a price/);
    await page.getByRole("searchbox").fill("Rice");
    await see(page, "Nothing found");
    await tap(page, "Add product");
    await fill(page, "Selling price", "2");
    await tap(page, "Save");
    await button(page, "Charge $2.00").waitFor();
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
    for (const name of ["Record payment", /^Save payment/, "Done"]) await tap(page, name);
    await see(balance, "Settled");
});
