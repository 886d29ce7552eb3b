import { reverse } from "../../src/Api/contacts/payments.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import {
    getSlowMovers,
    getStockValue,
    getUncostedSales,
} from "../../src/Api/reports/productReports.js";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { returnGoods, sell } from "../../src/Api/selling/selling.js";
import { getStockAlerts } from "../../src/Api/stock/inventory.js";
import { getProductStock, listMovements } from "../../src/Api/stock/productHistory.js";
import {
    adjustStock,
    convertStock,
    submitCount,
    transferStock,
} from "../../src/Api/stock/stock.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const BRANCHES = { business: { locations: ["Main", "Quay"] } };

const receive = (shop, { id }, units, unitCost, { expiry, ...more } = {}) =>
    receiveGoods(shop, {
        locationId: here(shop),
        lines: [{ productId: id, qty: units * 1000, unitCost, expiry }],
        ...more,
    });

const count = (shop, { id }, units, expiry) =>
    submitCount(shop, {
        locationId: here(shop),
        lines: [{ productId: id, counted: units * 1000, expiry }],
    });

const goods = (shop, { id }, units) => ({
    locationId: here(shop),
    productId: id,
    qty: units * 1000,
});

const stockOf = (shop, { id }, locationId = here(shop)) => getProduct(shop, id, locationId);

const batchesOf = async (...place) =>
    (await stockOf(...place)).batches.map(({ expiry, qty }) => [expiry, qty / 1000]);

test("a manager's typed cost revalues their own stock, and a branch that never had any follows the last price", async () => {
    const team = await context.open(BRANCHES);
    const { owner } = team;
    const [rice, salt] = [await addProduct(owner), await addProduct(owner, { name: "Salt" })];
    for (const { id: locationId } of owner.locations)
        await receive(owner, rice, 10, 40, { locationId });
    await receive(owner, salt, 1, 70);
    const typo = await receive(owner, salt, 1, 7000);
    await team.syncAll();
    const manager = await team.addMember("manager", ["Quay"]);
    await saveProduct(manager, { id: rice.id, cost: 65 });
    await reverse(owner, { targetId: typo.id, reason: "Typo" });
    await team.syncAll();

    expect(await stockOf(owner, rice)).toMatchObject({ cost: 40, value: 400 });
    expect(await stockOf(owner, rice, here(manager))).toMatchObject({ cost: 65, value: 650 });
    expect(await getStockValue(manager, {})).toMatchObject({
        goodsIn: 400,
        revalued: 250,
        closing: 650,
    });
    await sellUnits(manager, salt, 1);
    expect(await getProfitAndLoss(manager, {})).toMatchObject({ cost: 70, afterLosses: 30 });
});

test("a return at another branch is restated by the sale's own manager, when a late delivery changes its cost", async () => {
    const team = await context.open(BRANCHES);
    const { owner } = team;
    const rice = await addProduct(owner);
    await receive(owner, rice, 10, 40);
    await team.syncAll();
    const [main, quay] = [
        await team.addMember("manager", ["Main"]),
        await team.addMember("manager", ["Quay"]),
    ];
    await receive(main, rice, 10, 80);
    const { id: saleId } = await sellUnits(owner, rice, 3);
    await returnGoods(owner, { saleId, locationId: here(quay), lines: [{ line: 0, qty: 2000 }] });
    await team.syncAll([owner, quay]);
    expect(await stockOf(quay, rice)).toMatchObject({ qty: 2000, value: 80 });

    await team.syncAll([main, quay]);
    expect(await stockOf(quay, rice)).toMatchObject({ qty: 2000, value: 120 });
    await team.syncAll();
    expect(await getProfitAndLoss(owner, {})).toMatchObject({ sales: 100, cost: 60 });
    expect(await owner.db.all("SELECT 1 FROM documents WHERE kind = 'restatement'")).toHaveLength(
        1,
    );
});

test("a product that tracks no stock costs its price at the time, and has no level, value or alert", async () => {
    const { owner } = await context.open();
    const bread = await addProduct(owner, { name: "Bread", cost: 30 });
    await receive(owner, bread, 5, 30);
    await saveProduct(owner, { id: bread.id, tracksStock: false });
    const first = await sellUnits(owner, bread, 2);
    await saveProduct(owner, { id: bread.id, cost: 40 });
    await sellUnits(owner, bread, 1);
    await receive(owner, bread, 20, 45);
    await sellUnits(owner, bread, 1);
    await returnGoods(owner, {
        saleId: first.id,
        locationId: here(owner),
        lines: [{ line: 0, qty: 1000 }],
    });

    expect(await getProfitAndLoss(owner, {})).toMatchObject({ cost: 30 + 40 + 45, stockLosses: 0 });
    expect(await getStockValue(owner, {})).toMatchObject({ goodsOut: 0, closing: 0, rows: [] });
    expect(await getStockAlerts(owner, here(owner))).toMatchObject({ low: 0 });
    await expect(count(owner, bread, 3)).rejects.toMatchObject({ code: "keepsNoStock" });
});

test("reports say what was sold with no cost, until it gets one", async () => {
    const { owner } = await context.open();
    const [tea, salt] = [
        await addProduct(owner, { name: "Tea", cost: 0 }),
        await addProduct(owner, { name: "Salt", cost: 0 }),
    ];
    await sellUnits(owner, tea, 6);
    await sellUnits(owner, salt, 2);
    await sellUnits(owner, await addProduct(owner), 1);
    await reverse(owner, { targetId: (await sellUnits(owner, salt, 5)).id, reason: "Typo" });
    await sell(owner, {
        locationId: here(owner),
        lines: [{ name: "Greens", amount: 30 }],
        tenders: { cash: 30 },
    });
    const uncosted = async () => {
        const { revenue, rows } = await getUncostedSales(owner, {});
        return [revenue, rows.map(row => [row.name, row.uncosted])];
    };
    expect(await uncosted()).toEqual([
        830,
        [
            ["Tea", 600],
            ["Salt", 200],
        ],
    ]);
    await receive(owner, tea, 2, 70);
    await saveProduct(owner, { id: salt.id, cost: 10 });
    expect(await uncosted()).toEqual([430, [["Tea", 400]]]);
    expect(await getProfitAndLoss(owner, {})).toMatchObject({ cost: 50 + 140 + 20 });
});

test("batches follow the goods, and stock that is found is never expired", async () => {
    const team = await context.open(BRANCHES);
    const { owner } = team;
    const [past, soon, late] = [-3, 20, 300].map(days => addDays(owner.today(), days));
    const box = await addProduct(owner, { name: "Box", tracksExpiry: true });
    const early = await sellUnits(owner, box, 3);
    await receive(owner, box, 10, 50, { expiry: late });
    await receive(owner, box, 2, 50, { expiry: past });
    await reverse(owner, { targetId: early.id, reason: "Typo" });
    await count(owner, box, 13);
    expect(await batchesOf(owner, box)).toEqual([
        [past, 2],
        [late, 11],
    ]);
    await expect(count(owner, box, 17, past)).rejects.toMatchObject({ code: "foundExpired" });
    await count(owner, box, 17, soon);
    await count(owner, box, 16);

    const toLocationId = team.locationId("Quay");
    await transferStock(owner, { ...goods(owner, box, 12), toLocationId, expiry: late });
    expect(await batchesOf(owner, box, toLocationId)).toEqual([
        [soon, 1],
        [late, 11],
    ]);
    const strip = await addProduct(owner, { name: "Strip", tracksExpiry: true });
    await convertStock(owner, {
        ...goods(owner, box, 5),
        targetId: strip.id,
        targetQty: 50_000,
        targetExpiry: late,
    });
    expect(await batchesOf(owner, strip)).toEqual([
        [past, 10],
        [soon, 30],
        [late, 10],
    ]);
});

test("slow movers leave out what has just arrived, and cartons whose bottles sell", async () => {
    let behind = 70 * DAY_MS;
    const { owner } = await context.open({ clock: () => Date.now() - behind });
    const products = {};
    for (const name of ["Dusty", "Carton", "Bottle", "New"])
        products[name] = await addProduct(owner, { name });
    for (const name of ["Dusty", "Carton"]) await receive(owner, products[name], 3, 50);
    await convertStock(owner, {
        ...goods(owner, products.Carton, 1),
        targetId: products.Bottle.id,
        targetQty: 24_000,
    });
    behind = 0;
    await receive(owner, products.New, 3, 50);
    await sellUnits(owner, products.Bottle, 1);
    expect(await getSlowMovers(owner, {})).toMatchObject({ value: 150, rows: [{ name: "Dusty" }] });
});

test("a product's movements come in pages with the running level, and a cashier's name nobody", async () => {
    const team = await context.open();
    const { owner } = team;
    const rice = await addProduct(owner);
    await receive(owner, rice, 50, 40);
    for (let n = 0; n < 30; n++)
        await adjustStock(owner, { ...goods(owner, rice, -1), reason: "loss" });
    const sale = await sellUnits(owner, rice, 13, { customer: await addCustomer(owner) });
    const place = { productId: rice.id, locationId: here(owner) };

    const first = await listMovements(owner, place);
    expect(first.items[0]).toMatchObject({
        qty: -13_000,
        level: 7000,
        recordId: sale.id,
        contactName: "Hill Kiosk",
    });
    expect(await listMovements(owner, { ...place, offset: first.next })).toMatchObject({
        items: [
            { type: "adjust", level: 49_000 },
            { type: "receive", level: 50_000 },
        ],
        next: null,
    });

    await team.syncAll();
    const cashier = await team.addMember("cashier");
    const seen = [await listMovements(cashier, place), await getProductStock(cashier, rice.id)];
    expect(seen[0].items[0]).toMatchObject({ type: "sale", level: 7000 });
    expect(JSON.stringify(seen)).not.toMatch(/cost|value|Hill/i);
});
