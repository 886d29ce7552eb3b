import {
    countDifferences,
    finishCount,
    keepFigure,
    readCount,
} from "../../src/Api/stock/counting.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { getStockAlerts, searchInventory } from "../../src/Api/stock/inventory.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { submitCount } from "../../src/Api/stock/stock.js";
import { takeNewlyExpiring, watchStock } from "../../src/Api/stock/stockAlerts.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const receive = (shop, product, units, days) =>
    receiveGoods(shop, {
        locationId: here(shop),
        lines: [
            {
                productId: product.id,
                qty: units * 1000,
                expiry: days === undefined ? null : addDays(shop.today(), days),
            },
        ],
    });

const stocked = async (shop, fields, units, days) => {
    const product = await addProduct(shop, fields);
    await receive(shop, product, units, days);
    return product;
};

const names = async (shop, options) =>
    (await searchInventory(shop, { locationId: here(shop), ...options })).items.map(p => p.name);

test("the filters and their counts agree, at the edges of low and expiring", async () => {
    const { owner } = await context.open();
    await stocked(owner, { name: "At level", reorderLevel: 5000 }, 5);
    await stocked(owner, { name: "Above level", reorderLevel: 5000 }, 6);
    await addProduct(owner, { name: "Never stocked" });
    await stocked(owner, { name: "Day 30" }, 1, 30);
    await stocked(owner, { name: "Day 31" }, 1, 31);
    await stocked(owner, { name: "Expired" }, 1, -1);
    const retired = await stocked(owner, { name: "Archived", reorderLevel: 9000 }, 1, 2);
    await saveProduct(owner, { id: retired.id, archived: true });

    expect(await names(owner, { filter: "low" })).toEqual(["At level", "Never stocked"]);
    expect(await names(owner, { filter: "low", query: "level" })).toEqual(["At level"]);
    expect(await names(owner, { filter: "expiring" })).toEqual(["Day 30", "Expired"]);
    expect(await getStockAlerts(owner, here(owner))).toEqual({ products: 6, low: 2, expiring: 2 });
});

test("a batch that was oversold before it came is not expiring", async () => {
    const { owner } = await context.open();
    const milk = await addProduct(owner, { name: "Milk" });
    await sellUnits(owner, milk, 3);
    await receive(owner, milk, 3, 5);
    expect(await names(owner, { filter: "expiring" })).toEqual([]);
});

test("each batch is announced once, when it comes within 30 days", async () => {
    let ahead = 0;
    const { owner } = await context.open({ clock: () => Date.now() + ahead });
    const milk = await stocked(owner, { name: "Milk" }, 2, 10);
    await receive(owner, milk, 7, 31);
    const taken = async () => (await takeNewlyExpiring(owner)).map(b => [b.product.name, b.qty]);
    expect(await taken()).toEqual([["Milk", 2000]]);
    expect(await taken()).toEqual([]);
    ahead = DAY_MS;
    expect(await taken()).toEqual([["Milk", 7000]]);
    expect(await taken()).toEqual([]);
});

test("products that fall low together make one alert", async () => {
    const { owner } = await context.open();
    const lines = [];
    for (const name of ["A", "B", "C", "D"]) {
        const { id } = await stocked(owner, { name, reorderLevel: 5000 }, 9);
        lines.push({ productId: id, counted: 1000 });
    }
    let stop;
    const alert = new Promise((raise, onError) => {
        stop = watchStock(owner, { raise, onError, gatherMs: 1 });
    });
    await submitCount(owner, { locationId: here(owner), lines });
    expect((await alert).low.map(({ product }) => product.name).sort()).toEqual([
        "A",
        "B",
        "C",
        "D",
    ]);
    stop();
});

test("a kept count takes a later sale off once, and a blank is not zero", async () => {
    const { owner } = await context.open();
    const at = here(owner);
    const rice = await stocked(owner, { name: "Rice" }, 8);
    const salt = await stocked(owner, { name: "Salt" }, 4);
    await keepFigure(owner, at, { productId: rice.id, text: "6", at: owner.now() });
    await keepFigure(owner, at, { productId: salt.id, text: "1", at: owner.now() });
    await keepFigure(owner, at, { productId: salt.id, text: " ", at: owner.now() });
    await sellUnits(owner, rice, 1);

    const lines = Object.values(await readCount(owner, at)).map(figure => ({
        ...figure,
        counted: 6000,
    }));
    expect(await countDifferences(owner, at, lines)).toMatchObject([
        { productId: rice.id, expected: 8000 },
    ]);
    await finishCount(owner, at, lines);
    await finishCount(owner, at, lines);
    expect((await getProduct(owner, rice.id, at)).qty).toBe(5000);
    expect((await getProduct(owner, salt.id, at)).qty).toBe(4000);
    expect(await readCount(owner, at)).toEqual({});
});
