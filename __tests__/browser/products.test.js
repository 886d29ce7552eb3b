import { saveBusiness } from "../../src/Api/business/business.js";
import { getStockAlerts } from "../../src/Api/stock/inventory.js";
import { findBySku, getProduct, saveProduct } from "../../src/Api/products/products.js";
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
    synced,
    tap,
} from "../support/browser.js";
import { addProduct, here } from "../support/shop.js";
import { addStocked, expectOnServer, expectProduct } from "../support/stockroom.js";
import { choose, sheet } from "../support/till.js";

const app = setUpApp();

const openProduct = async (page, name) => {
    await page.getByRole("button", { name }).click();
    await tap(page, /^Edit/);
};

const readBySku = async (shop, sku) =>
    getProduct(shop, (await findBySku(shop, sku))?.id, here(shop));

const toggle = (page, name) => page.getByRole("switch", { name }).click();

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
    await expectOnServer(owner, () => readBySku(owner, "A-1"), {
        qty: 10_000,
        cost: 5000,
        price: 8000,
        barcode: "5901234123457",
        categoryId: expect.any(String),
    });
    await choose(page, "Grains");
    await tap(page, "Categories");
    await tap(page, "Grains");
    await tap(page, "Remove");
    await tap(page.getByRole("alertdialog").or(sheet(page)).last(), "Remove");
    await see(page, "No categories yet");
    await tap(page, "Back");
    await page.getByRole("radio", { name: "All", checked: true }).waitFor();
});

test("packs, barcodes, levels and tax stand under More, and stock can be given at once", async () => {
    const { owner } = await app.seed();
    await saveBusiness(owner, { priceLevels: [{ id: "w", name: "Wholesale" }] });
    for (let n = 0; n < 7; n++) await addProduct(owner, { name: `Item ${n}`, sku: `I-${n}` });
    const page = await app.signIn(owner);
    await goTo(page, "Products");
    const sixth = await button(page, /Item 5/).boundingBox();
    expect(sixth.y + sixth.height).toBeLessThan(
        (await button(page, "Add product").boundingBox()).y - 12,
    );
    await look(page, "products-full");
    await tap(page, "Add product");
    const typed = {
        Name: "Cola",
        "Selling price": "1",
        "Cost price": "0.6",
        "Stock now": "77",
        SKU: "COLA",
        Unit: "pcs",
    };
    for (const [name, text] of Object.entries(typed)) await fill(page, name, text);
    expect(await page.getByText(/Packs|Wholesale|Tax rate|Tracks stock/).count()).toBe(0);
    await tap(page, "More");
    await fill(page, "Wholesale price", "0.9");
    await fill(page, "Tax rate", "8");
    await tap(page, "Add a pack");
    await fill(sheet(page), "Pack name", "Carton");
    await fill(sheet(page), "Holds", "24");
    await fill(sheet(page), "Wholesale price", "18");
    await look(page, "product-pack");
    await tap(sheet(page), "Done");
    await tap(page, "Add a barcode");
    await fill(page, "Barcode 2", "i-3");
    await tap(page, "Save");
    await see(page, "The barcode i-3 already belongs to Item 3.");
    await look(page, "product-more");
    await fill(page, "Barcode 2", "96385074");
    await tap(page, "Save");
    await tap(page, "Done");
    await see(page, "Stock: 3 Carton, 5 pcs");
    await expectOnServer(owner, () => readBySku(owner, "COLA"), {
        ...{ value: 4620, prices: { w: 90 }, taxRate: 8000, barcodes: ["96385074"] },
        packs: [{ name: "Carton", size: 24_000, price: 2400, prices: { w: 1800 } }],
    });

    await openProduct(page, "Cola");
    await toggle(page, "Tracks stock");
    await toggle(page, "No fixed price");
    await tap(page, "Save");
    await see(page, /You hold 3 Carton, 5 pcs, worth \$46\.20/);
    await tap(page, "Stop tracking");
    await expectOnServer(owner, () => readBySku(owner, "COLA"), { qty: 0, price: 0, cost: 60 });
});

test("Fix shows a refused product's clash, which can be settled as the same product", async () => {
    const { owner } = await app.seed();
    const page = await app.signIn(owner);
    await goOffline(page);
    const rice = await addStocked(owner, 4, { sku: "R" });
    await owner.sync.run();
    await tap(page, "Add product");
    const typed = { Name: "Long rice", "Selling price": "1", "Stock now": "3", SKU: "R" };
    for (const [name, text] of Object.entries(typed)) await fill(page, name, text);
    await tap(page, "Save");
    await tap(page, "Done");
    await goOnline(page);
    await tap(page, /^Sync status: 1 (refused|needs)/);
    await tap(page, "Fix");
    await see(page, "The SKU R already belongs to Rice.");
    await look(page, "product-fix");
    await tap(page, "Save");
    await see(page, /^Not saved/);
    await tap(page, "It is the same product");
    await tap(page, "Yes, the same");
    await expectProduct(owner, rice, { qty: 7000 });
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
    await addStocked(owner, 4);
    const page = await app.signIn(owner);
    await goTo(page, "Products");
    await openProduct(page, "Rice");
    await tap(page, "Archive");
    await see(page, /^You still hold 4, worth \$2\.00/);
    await tap(page.getByRole("alertdialog").or(sheet(page)).last(), "Archive");
    await see(page, "Product archived");
    await tap(page, "Back");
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
    expect(await till.getByRole("button", { name: "Add product" }).count()).toBe(0);
    await tap(till, "Back");
    await atHome(till);
    await goTo(till, "Inventory");
    await see(till, "In stock");
    expect(await button(till, "Adjust Rice").count()).toBe(0);
});
