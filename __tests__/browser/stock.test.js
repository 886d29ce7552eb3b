import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { space } from "../../src/Config/theme.js";
import { bodyOf } from "../../src/Database/rows.js";
import { addDays } from "../../src/Rules/dates.js";
import { atHome, button, fill, goTo, look, see, setUpApp, tap } from "../support/browser.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import { addStocked, expectProduct, group, pickFromSheet } from "../support/stockroom.js";
import { choose, confirmSale, openTill, ringUp } from "../support/till.js";

const app = setUpApp();

const openInventory = async device => {
    const page = await app.signIn(device);
    await goTo(page, "Inventory");
    return page;
};

const documentOf = async (shop, kind) =>
    bodyOf(await shop.db.get("SELECT body FROM documents WHERE kind = ?", [kind]));

const sellOneOf = async (page, ...names) => {
    for (const name of names) await ringUp(page, name);
    await tap(page, /^Charge/);
    await confirmSale(page);
};

test("a low-stock alert appears once, when the level is crossed", async () => {
    const { owner } = await app.seed();
    await addStocked(owner, 6, { reorderLevel: 5000 });
    await addStocked(owner, 1, { name: "Salt" });
    const page = await openTill(app, owner, { permissions: ["notifications"] });
    await sellOneOf(page, "Rice");
    await see(page, "Low stock: Rice is down to 5");
    await tap(page, "New sale");
    // Alerts of one sale come together, so Salt's shows that Rice raised no second one.
    await sellOneOf(page, "Rice", "Salt");
    await see(page, "Low stock: Salt is down to 0");
});

test("with notifications refused, alerts wait on Home only, until a restock or until they are closed", async () => {
    const { owner } = await app.seed();
    await addStocked(owner, 6, { reorderLevel: 5000 });
    await addStocked(owner, 1, { name: "Salt" });
    const page = await openTill(app, owner, { permissions: [] });
    for (const name of ["Rice", "Salt"]) {
        await sellOneOf(page, name);
        const alert = page.getByText(`Low stock: ${name}`);
        await alert.waitFor({ state: "attached" });
        expect(await alert.isVisible()).toBe(false);
        await tap(page, "New sale");
    }
    await tap(page, "Back");
    const both = /^Low stock: Salt is down to 0\sLow stock: Rice is down to 5$/;
    await see(page, both);
    await page.reload();
    await see(page, both);
    await goTo(page, "Inventory");
    await tap(page, "Receive Salt");
    await fill(page, "Quantity", "5");
    await tap(page, /^Receive stock/);
    await button(page, "Receive Salt").waitFor();
    await tap(page, "Back");
    await see(page, "Low stock: Rice is down to 5");
    await tap(page, "Close");
    await page.getByText("Low stock: Rice").waitFor({ state: "detached" });
});

test("a sale takes from the batch that expires first, which is listed as expiring", async () => {
    const { owner } = await app.seed();
    const milk = await addProduct(owner, { name: "Milk", tracksExpiry: true });
    const page = await openInventory(owner);
    await choose(page, "Expiring");
    await see(page, "Nothing is expiring");
    await choose(page, "All");
    const [soon, late] = [10, 90].map(days => addDays(owner.today(), days));
    for (const expiry of [late, soon]) {
        await tap(page, "Receive Milk");
        await fill(page, "Quantity", "5");
        await tap(page, "Receive stock");
        await see(page, "Milk tracks expiry, so it needs an expiry date.");
        await group(page, "Milk").getByLabel("Expiry date").fill(expiry);
        await tap(page, "Receive stock");
    }
    await button(page, "Receive Milk").waitFor();
    await tap(page, "Back");
    await see(page, /^Expiring stock: Milk \(5\) expires on/);
    await goTo(page, "Sell");
    await sellOneOf(page, "Milk");
    await expectProduct(owner, milk, {
        batches: [
            { expiry: soon, qty: 4000 },
            { expiry: late, qty: 5000 },
        ],
    });

    await page.reload();
    await goTo(page, "Inventory");
    await choose(page, "Expiring (1)");
    await see(group(page, "Milk"), "10 days left");
    await see(group(page, "Milk"), /^4 · Expiry/);
    await look(page, "inventory-expiring");
});

test("Inventory shows five rows, and a transfer of 3 from a chosen batch changes the levels by -3 and +3", async () => {
    const team = await app.seed({ locations: ["Main", "Annex"] });
    const rice = await addProduct(team.owner);
    const lines = ["2040-01-31", "2041-06-30"].map(expiry => ({
        productId: rice.id,
        qty: 5000,
        expiry,
    }));
    await receiveGoods(team.owner, { locationId: here(team.owner), lines });
    for (const name of ["Beans", "Oil", "Salt", "Tea"]) await addStocked(team.owner, 3, { name });
    const page = await openInventory(team.owner);
    const [fifth, footer] = [
        await group(page, "Tea").boundingBox(),
        await button(page, "Stock count").boundingBox(),
    ];
    await look(page, "inventory-five");
    expect(fifth.y + fifth.height).toBeLessThanOrEqual(footer.y - space.ms);
    await tap(page, "Transfer Rice");
    await fill(page, "Quantity", "500");
    await tap(page, "Transfer stock");
    await see(page, "Rice has 10 in stock here, so taking 500 leaves it below zero.");
    await tap(page, "Cancel");
    await fill(page, "Quantity", "3");
    await choose(page, "30 Jun 2041 (5)");
    await see(page, "0 now, 3 after");
    await look(page, "transfer");
    await tap(page, "Transfer stock");
    await see(group(page, "Rice"), "7");
    await expectProduct(
        team.owner,
        rice,
        { qty: 3000, batches: [{ expiry: "2041-06-30" }] },
        team.locationId("Annex"),
    );
    await expectProduct(team.owner, rice, { qty: 7000 });
});

test("a count in units and cartons survives a reload, dates what it finds, and records 6 against 8", async () => {
    const { owner } = await app.seed();
    const rice = await addStocked(owner, 8);
    const salt = await addStocked(owner, 3, { name: "Salt" });
    const expiry = "2040-01-31";
    const packs = [
        { id: "carton", name: "Carton", size: 24_000, price: 2000, barcode: null, prices: {} },
    ];
    const cola = await addProduct(owner, { name: "Cola", unit: "pcs", tracksExpiry: true, packs });
    await receiveGoods(owner, {
        locationId: here(owner),
        lines: [{ productId: cola.id, qty: 50_000, expiry }],
    });
    const page = await openInventory(owner);
    await see(group(page, "Cola"), "2 Carton, 2 pcs");
    await tap(page, "Stock count");
    await fill(page, "Counted Salt", "-1");
    await tap(page, "Review 1 counted");
    await see(page, "Check the figure for Salt.");
    await fill(page, "Counted Salt", "");
    await tap(page, "Clear search");
    await fill(page, "Counted Rice", "6");
    await see(page, "2 short");
    await fill(page, "Counted Cola, Carton", "3");
    await fill(page, "Counted Cola", "5");
    await look(page, "count");
    await tap(page, "Review 2 counted");
    await see(page, /^Give an expiry date for the extra Cola/);
    await choose(page, "31 Jan 2040");
    await tap(page, "Review 2 counted");
    await see(page, "Expected 50, counted 77");

    await page.reload();
    await atHome(page);
    await goTo(page, "Inventory");
    await tap(page, "Stock count");
    await tap(page, "Review 2 counted");
    await see(page, "Expected 8, counted 6");
    await look(page, "count-review");
    await tap(page, "Submit count");
    await expectProduct(owner, rice, { qty: 6000 });
    await expectProduct(owner, salt, { qty: 3000 });
    await expectProduct(owner, cola, { batches: [{ expiry, qty: 77_000 }] });
    expect(await documentOf(owner, "count")).toMatchObject({
        reason: "count",
        lines: [{ expected: 8000, counted: 6000 }, { expiry }],
    });
});

test("Adjust opens with its row's product, and stock below zero is flagged", async () => {
    const { owner } = await app.seed();
    await sellUnits(owner, await addProduct(owner, { name: "Beans" }), 2);
    const rice = await addStocked(owner, 8);
    const page = await openInventory(owner);
    await see(group(page, "Beans"), "Below zero");
    await look(page, "inventory");
    await tap(page, "Adjust Rice");
    await button(page, "Product: Rice").waitFor();
    await fill(page, "Quantity", "-3");
    await see(page, "8 now, 5 after");
    await fill(page, "Quantity", "2");
    await see(page, "8 now, 6 after");
    await tap(page, "Adjust stock");
    await see(page, "Fill this in.");
    await choose(page, "Damage");
    await look(page, "adjust");
    await tap(page, "Adjust stock");
    await expectProduct(owner, rice, { qty: 6000 });
    expect(await documentOf(owner, "adjust")).toMatchObject({ qty: -2000, reason: "damage" });
});

test("a carton is converted into bottles, which take its cost", async () => {
    const { owner } = await app.seed({ plan: "free" });
    const carton = await addStocked(owner, 2, { name: "Carton", cost: 2400 });
    const bottle = await addProduct(owner, { name: "Bottle", tracksExpiry: true });
    const page = await openInventory(owner);
    await button(page, "Convert Carton").waitFor();
    expect(await button(page, "Transfer Carton").count()).toBe(0);
    await tap(page, "Convert Carton");
    await fill(page, "Quantity used", "1");
    await tap(page, "Into product");
    await pickFromSheet(page, "Bottle");
    await fill(page, "Quantity made", "24");
    await tap(page, "Convert stock");
    await see(page, "Bottle tracks expiry, so it needs an expiry date.");
    const expiry = addDays(owner.today(), 90);
    await page.getByLabel("Expiry date").fill(expiry);
    await look(page, "convert");
    await tap(page, "Convert stock");
    await expectProduct(owner, bottle, { qty: 24_000, cost: 100, batches: [{ expiry }] });
    await expectProduct(owner, carton, { qty: 1000 });
});

test("a product's page explains its level, and reports lead to what was sold with no cost", async () => {
    const { owner } = await app.seed({ locations: ["Main", "Annex"] });
    const rice = await addStocked(owner, 10);
    const sale = await sellUnits(owner, rice, 3, { customer: await addCustomer(owner) });
    await sellUnits(owner, await addProduct(owner, { name: "Salt", cost: 0 }), 2);
    const page = await openInventory(owner);
    await tap(group(page, "Rice"), /^Rice/);
    await see(page, "7 left");
    await look(page, "product");
    await tap(page, new RegExp(`^Sale ${sale.number} Hill Kiosk`));
    await page.getByTestId("screen Receipt").waitFor();

    await page.reload();
    await goTo(page, "Reports");
    await choose(page, "Stock value");
    await see(page, "Closing value");
    await see(page, "$3.50");
    await look(page, "stock-value");
    await choose(page, "Top products");
    await see(page, "$2.00 of it was sold with no cost");
    await look(page, "top-uncosted");
    await tap(page, "See what was sold");
    await see(page, /^Give each a cost price/);
    await look(page, "uncosted");
    await tap(page, /^Salt/);
    await fill(page, "Cost price", "0.70");
    await tap(page, /^Save/);
    await see(page, "Everything sold has a cost");
});
