import { reverse } from "../../src/Api/contacts/payments.js";
import { listPayments } from "../../src/Api/money/cashBook.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { listDeliveries } from "../../src/Api/purchasing/purchases.js";
import { getPhoto } from "../../src/Api/sync/photos.js";
import { addDays } from "../../src/Rules/dates.js";
import { button, fill, goTo, look, see, setUpApp, tap } from "../support/browser.js";
import { addLine, chooseMill, openDelivery, question, seedWithMill } from "../support/buying.js";
import { addProduct, here } from "../support/shop.js";
import { addStocked, expectProduct, group } from "../support/stockroom.js";
import { choose } from "../support/till.js";

const app = setUpApp();

test("a delivery raises the supplier's balance, and its payment outlives a reversal", async () => {
    const { owner, expectBalance } = await seedWithMill(app);
    const rice = await addProduct(owner);
    const page = await app.signIn(owner);
    await tap(page, "Receive");
    await tap(page, "Receive stock");
    await see(page, "Add at least one product.");
    await look(page, "receive-empty");
    await addLine(page, "Rice", "10");
    await fill(group(page, "Rice"), "Unit cost", "7");

    await tap(page, "Add a product");
    await page.getByRole("searchbox").fill("Lentils");
    await tap(page, "New product");
    await fill(page, "Selling price", "9");
    await fill(page, "Cost price", "6");
    await tap(page, "Save");
    await fill(group(page, "Lentils"), "Quantity", "5");

    await chooseMill(page);
    await fill(page, "Supplier's invoice number", "INV-7");
    await choose(page, "Part");
    await fill(page, "Amount paid", "101");
    await tap(page, "Receive stock");
    await see(page, "What was paid cannot be more than the delivery's total.");
    await fill(page, "Amount paid", "30");
    await see(page, "You owe $70.00");
    await look(page, "receive");
    await tap(page, "Receive stock");
    await expectBalance(7000);
    await expectProduct(owner, rice, { qty: 10_000, cost: 700 });

    await openDelivery(page);
    await see(page, "Still to pay");
    await look(page, "delivery");
    await tap(page, "Reverse");
    await see(page, /\$30\.00 paid on the spot stays as your credit with Valley Mill/);
    await fill(question(page), "Reason", "Mistyped");
    await tap(question(page), "Reverse");
    await see(page, /^Reversed on .*Mistyped$/);
    await look(page, "delivery-reversed");
    await expectBalance(-3000);
    await expectProduct(owner, rice, { qty: 0, cost: 50 });

    const [{ id }] = (await listPayments(owner, {})).items;
    await reverse(owner, { targetId: id, reason: "Never paid", mistake: true });
    await owner.sync.run();
    await page.reload();
    await openDelivery(page);
    await see(page, "Payment reversed");
    expect(await page.getByText(/paid on the spot/i).count()).toBe(0);
});

test("a ten-line supplier's bill is entered to the paper's total", async () => {
    const { owner, expectBalance } = await seedWithMill(app, { taxRate: 10_000 });
    const carton = {
        id: "c",
        name: "Carton",
        size: 24_000,
        price: 2000,
        barcode: null,
        prices: {},
    };
    const cola = await addProduct(owner, { name: "Cola", unit: "pcs", packs: [carton] });
    const plain = ["Beans", "Flour", "Jam", "Oil", "Rice", "Salt", "Sugar", "Yeast"];
    for (const name of [...plain, "Tea"]) await addProduct(owner, { name, cost: 250 });
    const date = addDays(owner.today(), -3);
    const page = await app.signIn(owner);
    await tap(page, "Receive");
    for (const name of plain) await addLine(page, name, "2");
    await addLine(page, "Cola", "2");
    await choose(group(page, "Cola"), "Carton");
    await fill(page, "Cost per Carton", "20");
    await tap(page, "Free goods or amount of Cola");
    await fill(page, "Free", "0.5");
    await addLine(page, "Tea", "7");
    await fill(group(page, "Tea"), "Amount", "20");
    await look(page, "bill-lines");

    await chooseMill(page);
    await fill(page, "Supplier's invoice number", "VM-2041");
    await tap(page, "More");
    await page.getByLabel("Date of the bill").fill(date);
    await fill(page, "Discount", "5");
    await fill(page, "Tax", "11");
    await fill(page, "Total on the paper", "121");
    await tap(page, "Receive stock");
    await see(question(page), "This comes to $106.00, which is $15.00 less than the paper.");
    await tap(question(page), "Cancel");
    await fill(page, "Freight and charges", "15");
    await see(page, "This matches the paper.");
    const chooser = page.waitForEvent("filechooser");
    const buffer = await page.screenshot();
    await tap(page, "Choose photo");
    await (await chooser).setFiles({ name: "bill.png", mimeType: "image/png", buffer });
    await button(page, "Remove photo").waitFor();
    await look(page, "bill-totals");
    await tap(page, "Receive stock");
    await expectBalance(12_100);
    await expectProduct(owner, cola, { qty: 60_000, value: 4400 });

    await goTo(page, "Inventory");
    await tap(page, "Deliveries");
    await page.getByRole("searchbox").fill("2042");
    await see(page, "Nothing found");
    await page.getByRole("searchbox").fill("2041");
    await tap(page, /Valley Mill/);
    await button(page, "Photo of the bill").scrollIntoViewIfNeeded();
    await see(page, "2 Carton × $20.00 · 0.5 Carton free");
    await look(page, "bill-saved");
    await tap(page, "Photo of the bill");
    await page
        .getByRole("dialog")
        .getByRole("img", { name: "Photo of the bill" })
        .first()
        .waitFor();
    const [saved] = (await listDeliveries(owner, { kind: "delivery", locationId: here(owner) }))
        .items;
    expect([saved.date, saved.lines.length]).toEqual([date, 10]);
    expect(await getPhoto(owner, saved.photoId)).toMatch(/^\/9j\//);
});

test("goods go back from a chosen batch, at what that supplier charged", async () => {
    const { owner, mill, expectBalance } = await seedWithMill(app);
    const milk = await addProduct(owner, { name: "Milk", tracksExpiry: true });
    for (const [supplierId, unitCost, expiry] of [
        [mill.id, 500, "2091-01-01"],
        [null, 900, "2090-01-01"],
    ]) {
        const lines = [{ productId: milk.id, qty: 10_000, unitCost, expiry }];
        await receiveGoods(owner, { locationId: here(owner), supplierId, lines });
    }
    const page = await app.signIn(owner);
    await goTo(page, "Suppliers");
    for (const name of [/^Valley Mill/, "Send back"]) await tap(page, name);
    await addLine(page, "Milk", "10");
    await page.getByRole("radio", { name: /2091/ }).click();
    await look(page, "send-back-batch");
    await tap(page, "Send goods back");
    await expectBalance(0);
    await expectProduct(owner, milk, { value: 9000, batches: [{ expiry: "2090-01-01" }] });
});

test("part of a delivery goes back, and an accountant can only read it", async () => {
    const { team, owner, mill, expectBalance } = await seedWithMill(app);
    const salt = await addProduct(owner, { name: "Salt" });
    const rice = await addProduct(owner);
    const lines = [salt, rice].map(({ id }) => ({ productId: id, qty: 10_000 }));
    await receiveGoods(owner, {
        locationId: here(owner),
        supplierId: mill.id,
        invoiceNumber: "INV-7",
        lines,
        tax: 100,
    });
    const page = await app.signIn(owner);
    await openDelivery(page);
    await tap(page, "Send goods back");
    await fill(group(page, "Rice"), "Quantity", "11");
    await tap(page, "Send goods back");
    await see(question(page), "Rice: 10 left of this delivery.");
    await look(page, "send-back-more");
    await tap(question(page), "Cancel");
    await fill(group(page, "Rice"), "Quantity", "4");
    await see(page, "$2.20");
    await look(page, "send-back");
    await tap(page, "Send goods back");
    await expectBalance(880);
    await expectProduct(owner, rice, { qty: 6000 });
    await expectProduct(owner, salt, { qty: 10_000 });

    await tap(page, "Back");
    await look(page, "deliveries");
    await tap(page, "Receive stock");
    await chooseMill(page);
    await fill(page, "Supplier's invoice number", "inv-7");
    await see(page, /^This invoice was already entered/);

    const desk = await app.signIn(await team.addMember("accountant"));
    await openDelivery(desk);
    await see(desk, "Goods sent back");
    expect(await desk.getByRole("button", { name: /Reverse|Send goods back/ }).count()).toBe(0);
});

test("a payment made from a delivery settles that bill, and not an older one", async () => {
    const { owner, mill, expectBalance } = await seedWithMill(app);
    await addStocked(owner, 100, {}, { supplierId: mill.id });
    await addStocked(owner, 10, { name: "Salt" }, { supplierId: mill.id });
    const page = await app.signIn(owner);
    await openDelivery(page, "$5.00");
    for (const name of ["Record payment", /^Save payment/, "Done"]) await tap(page, name);
    await see(page, "Paid");
    await expectBalance(5000);
});
