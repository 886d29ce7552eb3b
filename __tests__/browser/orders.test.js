import { saveLocation } from "../../src/Api/business/business.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { saveOrder } from "../../src/Api/purchasing/orders.js";
import { listOrders } from "../../src/Api/purchasing/purchases.js";
import {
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
import { addLine, chooseMill, question, seedWithMill } from "../support/buying.js";
import { addProduct, here, sellUnits } from "../support/shop.js";
import {
    addStocked,
    expectOnServer,
    expectProduct,
    group,
    pickFromSheet,
} from "../support/stockroom.js";

const app = setUpApp();

test("an order goes from draft to sent to part received, and the rest is cancelled", async () => {
    const { owner, expectBalance } = await seedWithMill(app);
    const rice = await addProduct(owner);
    const page = await app.signIn(owner);
    await goTo(page, "Purchase orders");
    await see(page, "No orders here");
    await look(page, "orders-empty");
    await tap(page, "New order");
    await addLine(page, "Rice", "10");
    await tap(page, "Save order");
    await see(page, "Fill this in.");
    await chooseMill(page);
    await look(page, "order-form");
    await tap(page, "Save order");
    await button(page, "Send PDF").waitFor();
    await see(page, "Draft");
    await tap(page, "Edit order");
    await fill(page, "Quantity", "12");
    await tap(page, "Save order");
    await tap(page, "Send PDF");
    await see(page, "Sent");
    const paper = await page.locator("iframe").getAttribute("srcdoc");
    for (const text of ["Corner Store", "Valley Mill", "Rice", "$6.00"])
        expect(paper).toContain(text);
    await expectBalance(0);

    await tap(page, "Receive");
    await see(page, "12 on order");
    await fill(page, "Quantity", "4");
    await tap(page, "Receive stock");
    await see(page, "Part received");
    await expectBalance(200);
    await expectProduct(owner, rice, { qty: 4000 });
    await tap(page, "Receive");
    await see(page, "8 on order");
    await tap(page, "Back");
    await tap(page, "Cancel order");
    await tap(question(page), "Cancel order");
    await expectOnServer(owner, () => listOrders(owner, { status: "cancelled" }), {
        items: [{ total: 600 }],
    });
});

test("Receive keeps its product when linked, and asks about an archived scan and a received order", async () => {
    const { owner, mill } = await seedWithMill(app);
    const rice = await addProduct(owner);
    await addProduct(owner, { name: "Salt" });
    await addProduct(owner, { name: "Jam", barcode: "55501", archived: true });
    const goods = {
        locationId: here(owner),
        supplierId: mill.id,
        lines: [{ productId: rice.id, qty: 10_000 }],
    };
    const { id: orderId, number } = await saveOrder(owner, goods);
    const page = await app.signIn(owner);
    await goTo(page, "Inventory");
    await tap(page, /^Receive.*Salt/);
    await tap(page, "Purchase order");
    await pickFromSheet(page, number);
    await see(group(page, "Rice"), "10 on order");
    await group(page, "Salt").last().getByRole("textbox", { name: "Quantity" }).waitFor();

    await tap(page, "Scan");
    await page.getByRole("dialog").getByRole("textbox").fill("55501");
    await page.keyboard.press("Enter");
    await see(page, "Jam is archived");
    await tap(page, "Restore and add");
    await fill(group(page, "Jam").last(), "Quantity", "1");

    await goOffline(page);
    await receiveGoods(owner, { ...goods, orderId });
    await owner.sync.run();
    await goOnline(page);
    await see(page, "You owe $5.00");
    await tap(page, "Receive stock");
    await see(page, `${number} has just been received`);
    await look(page, "receive-twice");
});

test("a low product becomes a draft order for its last supplier", async () => {
    const { owner, mill } = await seedWithMill(app);
    await sellUnits(
        owner,
        await addStocked(owner, 15, { reorderLevel: 5000 }, { supplierId: mill.id }),
        12,
    );
    await addProduct(owner, { name: "Salt" });
    const page = await app.signIn(owner);
    await goTo(page, "Inventory");
    await tap(page, "Restock");
    await see(group(page, "Valley Mill"), "3 left · 12 sold in 30 days");
    await look(page, "restock");
    await tap(page, "Make draft order");
    await see(page, "14 × $0.50");
    await look(page, "order");
    await tap(page, "Print");
    expect(await page.locator("iframe").getAttribute("srcdoc")).toContain("Valley Mill");
    await tap(page, "Mark as sent");
    await see(page, "Sent");
    await tap(page, "Back");
    await tap(page, "Choose supplier and order");
    await pickFromSheet(page, "Valley Mill");
    await see(page, "1 × $0.50");
    await tap(page, "Back");
    await see(page, "2 low products are already on order.");
});

test("an archived location's order arrives, and its delivery goes back, at an open one", async () => {
    const { team, owner, mill } = await seedWithMill(app, { locations: ["Main", "Annex"] });
    const bought = { supplierId: mill.id, locationId: team.locationId("Annex") };
    const rice = await addStocked(owner, 2, {}, bought);
    await saveOrder(owner, { ...bought, lines: [{ productId: rice.id, qty: 10_000 }] });
    await saveLocation(owner, { id: bought.locationId, archived: true });
    const page = await app.signIn(owner);
    await goTo(page, "Purchase orders");
    for (const name of [/Valley Mill/, "Receive", "Receive stock"]) await tap(page, name);
    await expectProduct(owner, rice, { qty: 10_000 });

    await page.reload();
    await goTo(page, "Suppliers");
    for (const name of [/^Valley Mill/, /^Delivery A-/, "Send goods back"]) await tap(page, name);
    await fill(page, "Quantity", "2");
    await tap(page, "Send goods back");
    await expectProduct(owner, rice, { qty: 8000 });
});
