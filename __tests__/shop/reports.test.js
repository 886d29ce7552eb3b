import Papa from "papaparse";
import { listPayments } from "../../src/Api/money/cashBook.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { listExpenses, saveExpense } from "../../src/Api/money/expenses.js";
import { getFirstSteps, getOwnDay, getShopDay } from "../../src/Api/home/home.js";
import { recordPayment, reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { getSlowMovers, getTopProducts } from "../../src/Api/reports/productReports.js";
import { reportCsv } from "../../src/Api/reports/reportCsv.js";
import * as reports from "../../src/Api/reports/reports.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { adjustStock, submitCount, transferStock } from "../../src/Api/stock/stock.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { salesBars } from "../../src/Screens/reports/salesBars.js";
import { expectReportsToAgree, readBooks } from "../support/recompute.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const site = withServer();
const START = Date.parse("2025-01-30T09:00:00Z");

const stock = (shop, product, units) =>
    receiveGoods(shop, {
        locationId: here(shop),
        lines: [{ productId: product.id, qty: units * 1000 }],
    });

test.each([false, true])(
    "reports equal a recomputation (prices include tax: %s)",
    async pricesIncludeTax => {
        let now = START;
        const business = { taxRate: 7250, pricesIncludeTax, locations: ["Main", "Kiosk"] };
        const team = await site.open({ business, clock: () => now });
        const { owner } = team;
        const [locationId, kiosk] = ["Main", "Kiosk"].map(team.locationId);
        const cashier = await team.addMember("cashier", ["Kiosk"]);
        const rice = await addProduct(owner, { price: 333, cost: 199 });
        const milk = await addProduct(owner, { name: "Milk", taxable: false });
        const lamp = await addProduct(owner, { name: "Lamp" });
        const customer = await addCustomer(owner);
        for (const product of [rice, milk, lamp]) await stock(owner, product, 50);
        await transferStock(owner, {
            locationId,
            toLocationId: kiosk,
            productId: rice.id,
            qty: 9000,
        });
        const lines = [
            { productId: rice.id, qty: 3500, discount: 100 },
            { productId: milk.id, qty: 2000 },
        ];
        const mixed = await sellUnits(owner, rice, 1, {
            lines,
            tenders: { cash: 2000, card: 300 },
        });
        const mistake = await sellUnits(owner, lamp, 1, { tenders: { cash: 500 } });
        await sellUnits(owner, milk, 5, { customer });
        await team.syncAll();
        await sellUnits(cashier, rice, 2, { tenders: { cash: 1000 } });
        const paid = await recordPayment(owner, {
            locationId,
            contactId: customer.id,
            amount: 120,
        });

        now += 3 * DAY_MS;
        await reverse(owner, { targetId: mistake.id, reason: "Twice" });
        await reverse(owner, { targetId: paid.id, reason: "Bounced" });
        for (const [line, restock] of [
            [0, true],
            [1, false],
        ]) {
            await returnGoods(owner, {
                saleId: mixed.id,
                locationId,
                restock,
                lines: [{ line, qty: 1000 }],
            });
        }
        await writeOff(owner, { locationId, contactId: customer.id, amount: 70 });
        await adjustStock(owner, { locationId, productId: milk.id, qty: -2000, reason: "damage" });
        await submitCount(owner, { locationId, lines: [{ productId: lamp.id, counted: 47_000 }] });
        const rent = await saveExpense(owner, { locationId, category: "Rent", amount: 900 });
        await saveExpense(owner, { id: rent.id, amount: 400, locationId: kiosk });
        const wrong = await saveExpense(owner, { locationId, category: "Fuel", amount: 55 });
        await saveExpense(owner, { id: wrong.id, archived: true });
        now += 70 * DAY_MS;
        await sellUnits(owner, milk, 1);
        await team.syncAll();

        const books = await readBooks(owner);
        for (const [from, to] of [
            ["2025-01-01", "2025-12-31"],
            ["2025-01-30", "2025-01-30"],
            ["2025-02-01", "2025-04-30"],
        ]) {
            for (const place of [undefined, locationId, kiosk]) {
                await expectReportsToAgree(owner, books, { from, to, locationId: place });
            }
        }
        expect((await listExpenses(owner, {})).items).toMatchObject([
            { category: "Rent", amount: 400 },
        ]);
        expect((await listPayments(owner, {})).items).toMatchObject([
            { reverses: paid.id },
            { amount: 120, reversed: true },
        ]);
        expect((await listPayments(owner, { locationId: kiosk })).items).toEqual([]);

        const manager = await team.addMember("manager", ["Kiosk"]);
        expect((await reports.getBranchComparison(manager, {})).rows).toMatchObject([
            { name: "Kiosk", saleCount: 1 },
        ]);
        expect((await getSlowMovers(manager, {})).rows).toMatchObject([
            { name: "Rice", qty: 7000 },
        ]);
    },
);

test("a product turns slow on the sixtieth day after its last sale", async () => {
    let now = START;
    const { owner } = await site.open({ clock: () => now });
    const rice = await addProduct(owner);
    await stock(owner, rice, 5);
    await sellUnits(owner, rice, 1);
    now += 59 * DAY_MS;
    expect((await getSlowMovers(owner, {})).rows).toEqual([]);
    now += DAY_MS;
    expect(await getSlowMovers(owner, {})).toMatchObject({ value: 200, rows: [{ qty: 4000 }] });
});

test("the free plan has the three basic reports and no CSV, and a cashier has none", async () => {
    const team = await site.open({ business: { plan: "free" } });
    const cashier = await team.addMember("cashier");
    const basic = [reports.getDailySummary, reports.getProfitAndLoss, getTopProducts];
    const csv = async shop => reportCsv(shop, { columns: [], rows: [] });
    const advanced = [getSlowMovers, reports.getTaxReport, reports.getBranchComparison, csv];
    for (const read of basic) await expect(read(team.owner, {})).resolves.toBeDefined();
    for (const read of advanced)
        await expect(read(team.owner, {})).rejects.toMatchObject({ code: "needsPro" });
    for (const read of [...basic, ...advanced])
        await expect(read(cashier, {})).rejects.toMatchObject({ code: "forbidden" });
});

test("a CSV keeps names as text and amounts as numbers", async () => {
    const { owner } = await site.open();
    const columns = [
        { key: "name", heading: "Name", type: "text" },
        { key: "amount", heading: "Amount", type: "money" },
        { key: "qty", heading: "Qty", type: "quantity" },
    ];
    const names = ["=1+1", 'Café "A", b;=2', "00123"];
    const text = reportCsv(owner, {
        columns,
        rows: names.map(name => ({ name, amount: -505, qty: 1500 })),
    });
    expect(text.startsWith("\ufeff")).toBe(true);
    expect(text).toContain(`"'=1+1",-5.05,1.5\r\n`);
    expect(Papa.parse(text, { skipEmptyLines: true }).data.map(([name]) => name)).toEqual([
        "Name",
        "'=1+1",
        names[1],
        "'00123",
    ]);
});

test("Home has the shop's day for the owner, and a cashier's own without voids", async () => {
    const team = await site.open();
    const { owner } = team;
    const cashier = await team.addMember("cashier");
    expect(await getFirstSteps(owner)).toEqual({
        product: false,
        stock: false,
        customer: false,
        sale: false,
    });
    const rice = await addProduct(owner);
    await sellUnits(owner, rice, 4, { customer: await addCustomer(owner) });
    await team.syncAll();
    await sellUnits(cashier, rice, 2);
    const mistake = await sellUnits(cashier, rice, 9);
    await team.syncAll();
    await reverse(owner, { targetId: mistake.id, reason: "Twice" });
    await team.syncAll();
    expect(await getOwnDay(cashier, here(cashier))).toMatchObject({
        saleCount: 1,
        sales: 200,
        latest: [{ total: 200 }],
    });
    expect(await getShopDay(owner, here(owner))).toMatchObject({
        ...{
            sales: 600,
            saleCount: 2,
            grossProfit: 300,
            cashPosition: 200,
            customers: { owed: 400 },
        },
    });
});

test.each([
    ["2025-01-30", "2025-02-02", "day", [5, 0, 0, 7]],
    ["2024-12-15", "2025-03-01", "month", [0, 5, 7, 0]],
    ["1990-01-01", "2026-01-01", "year", [12, 0]],
])("the chart from %s to %s has a bar for each %s", (from, to, unit, amounts) => {
    const days = [
        { period: "2025-02-02", sales: 7 },
        { period: "2025-01-30", sales: 5 },
    ];
    expect(salesBars(days, { from, to })).toMatchObject({
        unit,
        bars: amounts.map(amount => ({ amount })),
    });
});

test("the chart leaves out days that are not in its period", () => {
    const days = ["2027-02-01", "2027-01-02", "2026-12-31"].map(period => ({ period, sales: 5 }));
    const { bars } = salesBars(days, { from: "2027-01-01", to: "2027-01-02" });
    expect(bars.map(bar => bar.amount)).toEqual([0, 5]);
    expect(salesBars(days, { from: "2010-01-01", to: "2020-01-01" }).bars).toHaveLength(11);
});
