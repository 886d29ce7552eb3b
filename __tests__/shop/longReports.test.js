import { getBalances, listBalances } from "../../src/Api/contacts/balances.js";
import { getOwed } from "../../src/Api/contacts/ledger.js";
import { recordPayment } from "../../src/Api/contacts/payments.js";
import { searchProducts } from "../../src/Api/products/products.js";
import {
    getSlowMovers,
    getStockValue,
    getTopProducts,
} from "../../src/Api/reports/productReports.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { importText } from "../support/importing.js";
import { here, sellUnits, withServer } from "../support/shop.js";

// These shops are just too large for their reports to be read in one turn at the database.

const site = withServer();
const linesOf = (count, line) => Array.from({ length: count }, (_, n) => line(n + 1)).join("\n");

const openShop = async () => {
    let now = Date.parse("2025-01-30T09:00:00Z");
    const { owner } = await site.open({ clock: () => now });
    return { shop: owner, wait: days => (now += days * DAY_MS) };
};

test("an earlier day's balances hold every account, and follow a payment that is dated back", async () => {
    const { shop, wait } = await openShop();
    await importText(shop, "customer", `Name,Balance\n${linesOf(1100, n => `Shop ${n},${n}`)}`);
    const date = shop.today();
    wait(2);
    const asked = { kind: "customer", date, sort: "balance" };
    const owed = 100 * ((1100 * 1101) / 2);
    for (const day of [date, shop.today()]) {
        const all = await getBalances(shop, { ...asked, date: day });
        expect([all.rows.length, all.owed]).toEqual([1100, owed]);
    }

    const [largest] = (await listBalances(shop, asked)).items;
    const payment = { locationId: here(shop), contactId: largest.id, amount: 1000 };
    await recordPayment(shop, { ...payment, date: addDays(date, 1) });
    expect((await listBalances(shop, asked)).items[0].name).toBe("Shop 1100");
    await recordPayment(shop, { ...payment, date });
    expect((await listBalances(shop, asked)).items[0].name).toBe("Shop 1099");
    expect((await getOwed(shop, "customer", { date })).owed).toBe(owed - 1000);
});

test("the product reports hold every product, and one that was sold and brought back is not slow", async () => {
    const { shop, wait } = await openShop();
    const rows = linesOf(2600, n => `Item ${n},${2 * n},${n},5`);
    await importText(shop, "product", `Name,Price,Cost,Stock\n${rows}`);
    wait(90);
    const { items } = await searchProducts(shop, { query: "item 25", limit: 12 });
    const [back, ...sold] = items;
    for (const product of sold) await sellUnits(shop, product, 1);
    const { id: saleId } = await sellUnits(shop, back, 1);
    await returnGoods(shop, { saleId, locationId: here(shop), lines: [{ line: 0, qty: 1000 }] });

    const value = await getStockValue(shop, {});
    expect(value.rows).toHaveLength(2600);
    expect(value.rows.reduce((total, row) => total + row.value, 0)).toBe(value.closing);
    expect((await getStockValue(shop, { limit: 50 })).rows).toEqual(value.rows.slice(0, 50));
    expect((await getTopProducts(shop, { limit: 5 })).rows.map(row => row.id)).toEqual(
        sold
            .sort((a, b) => b.price - a.price)
            .slice(0, 5)
            .map(product => product.id),
    );
    expect((await getSlowMovers(shop, {})).rows).toHaveLength(2600 - items.length);
});
