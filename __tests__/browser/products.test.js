import { jest } from "@jest/globals";
import { getStockAlerts } from "../../src/Api/stock/inventory.js";
import { findBySku, getProduct, saveProduct } from "../../src/Api/products/products.js";
import {
    atHome,
    button,
    fill,
    goTo,
    look,
    see,
    setUpApp,
    synced,
    tap,
} from "../support/browser.js";
import { addProduct, here } from "../support/shop.js";
import { addStocked, expectOnServer, expectProduct } from "../support/stockroom.js";
import { choose, sheet } from "../support/till.js";

jest.setTimeout(90_000);
const app = setUpApp();

const openProduct = (page, name) => page.getByRole("button", { name }).click();

test("a new product leads straight to receiving its first stock", async () => {
    const { owner } = await app.seed();
    const page = await app.signIn(owner);
    await goTo(page, "Products");
    await see(page, "No products yet");
    await look(page, "products-empty");
    await tap(page, "Add product");
    await fill(page, "Name", "Product A");
    await tap(page, "Save");
    await see(page, "Fill this in.");
    await fill(page, "Selling price", "80");
    await fill(page, "Cost price", "50");
    await fill(page, "SKU", "A-1");
    await tap(page, "Scan barcode");
    await fill(sheet(page), "Type a barcode", "5901234123457");
    await tap(sheet(page), "Enter");
    await tap(page, "New category");
    await fill(sheet(page), "Category name", "Grains");
    await tap(sheet(page), "Save");
    await button(page, "Category: Grains").waitFor();
    await look(page, "product-form");
    await tap(page, "Save");

    await see(page, "Product A is saved");
    await look(page, "product-added");
    await tap(page, "Receive stock");
    await fill(page, "Quantity", "10");
    await see(page, "$500.00");
    await button(page, "Receive stock").dblclick();
    await see(page, "Stock: 10");
    await look(page, "products");
    await expectOnServer(owner, () => findBySku(owner, "A-1", here(owner)), {
        qty: 10_000,
        cost: 5000,
        price: 8000,
        barcode: "5901234123457",
        categoryId: expect.any(String),
    });
    await tap(page, "Categories");
    await button(page, "Grains").waitFor();
    await look(page, "categories");
});

test("the 101st product on the free plan gets the upgrade prompt and is not saved", async () => {
    const { owner } = await app.seed({ plan: "free" });
    for (let n = 1; n <= 100; n++) await addProduct(owner, { name: `Item ${n}` });
    const page = await app.signIn(owner);
    await tap(page, "Add product");
    await fill(page, "Name", "One too many");
    await fill(page, "Selling price", "1");
    await tap(page, "Save");
    await see(page, "Upgrade to Pro");
    await tap(page, "Not now");
    expect(await page.getByRole("textbox", { name: "Name" }).inputValue()).toBe("One too many");
    await synced(page);
    await expectOnServer(owner, () => getStockAlerts(owner, here(owner)), { products: 100 });
});

test("an edit leaves alone a cost that synced while the form was open", async () => {
    const { owner } = await app.seed();
    const rice = await addProduct(owner);
    const page = await app.signIn(owner);
    await goTo(page, "Products");
    await openProduct(page, "Rice");
    await fill(page, "Selling price", "2");

    await saveProduct(owner, { id: rice.id, cost: 70, archived: true });
    await owner.sync.run();
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await see(page, "This product is archived, so it cannot be sold.");
    await tap(page, "Restore");
    await expectProduct(owner, rice, { price: 200, cost: 70, archived: false });
});

test("an archived product is found only under its own filter", async () => {
    const { owner } = await app.seed();
    await addProduct(owner);
    const page = await app.signIn(owner);
    await goTo(page, "Products");
    await openProduct(page, "Rice");
    await tap(page, "Archive");
    await tap(page.getByRole("alertdialog").or(sheet(page)).last(), "Archive");
    await see(page, "No products yet");
    await choose(page, "Archived");
    await see(page, "Rice");
});

test("a photo reaches a cashier's device, where there is no cost and nothing to edit", async () => {
    const team = await app.seed();
    const rice = await addStocked(team.owner, 4);
    const page = await app.signIn(team.owner);
    await goTo(page, "Products");
    await see(page, /Cost \$0\.50/);
    await openProduct(page, "Rice");
    const buffer = await page.screenshot();
    const chooser = page.waitForEvent("filechooser");
    await tap(page, "Choose photo");
    await (await chooser).setFiles({ name: "rice.png", mimeType: "image/png", buffer });
    await button(page, "Remove photo").waitFor();
    await look(page, "product-photo");
    await tap(page, "Save");
    await expectOnServer(team.owner, () => getProduct(team.owner, rice.id), {
        photoId: expect.any(String),
    });

    const till = await app.signIn(await team.addMember("cashier"));
    await goTo(till, "Products");
    const picture = till.locator('img[alt="Rice"]');
    await picture.waitFor({ state: "attached" });
    expect(await picture.evaluate(image => image.decode().then(() => image.naturalWidth))).toBe(
        360,
    );
    await look(till, "products-cashier");
    expect(await till.getByText(/Cost/).count()).toBe(0);
    expect(await till.getByRole("button", { name: /Rice|Add product/ }).count()).toBe(0);
    await tap(till, "Back");
    await atHome(till);
    await goTo(till, "Inventory");
    await see(till, "In stock");
    expect(await button(till, "Adjust Rice").count()).toBe(0);
});
