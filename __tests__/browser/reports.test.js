import { readFile } from "node:fs/promises";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { adjustStock } from "../../src/Api/stock/stock.js";
import { addDays } from "../../src/Rules/dates.js";
import { expectAccessible, goTo, look, see, setUpApp, tap } from "../support/browser.js";
import { addProduct, here, sellUnits } from "../support/shop.js";

const app = setUpApp();

const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

const exported = async (page, name = "Export CSV") => {
    const [download] = await Promise.all([page.waitForEvent("download"), tap(page, name)]);
    const text = await readFile(await download.path(), "utf8");
    expect(text[0]).toBe("\ufeff");
    return { name: download.suggestedFilename(), lines: text.slice(1).split("\r\n") };
};

test("on Pro, every report shows and exports, for all locations or for one", async () => {
    const team = await app.seed({ taxRate: 10_000, locations: ["Main", "Annex"] });
    const { owner } = team;
    const today = owner.today();
    const tea = await addProduct(owner, { name: "=Thé", sku: "007", price: 1000, cost: 400 });
    const lamp = await addProduct(owner, { name: "Lamp", sku: "L" });
    await receiveGoods(owner, {
        locationId: here(owner),
        date: addDays(today, -70),
        lines: [{ productId: lamp.id, qty: 4000 }],
    });
    const salt = { productId: (await addProduct(owner, { name: "Salt" })).id, qty: 2000 };
    await receiveGoods(owner, { locationId: here(owner), lines: [salt], tax: 10 });
    await adjustStock(owner, { locationId: here(owner), ...salt, reason: "correction" });
    await sellUnits(owner, tea, 2, { tenders: { cash: 2200 } });
    await sellUnits(owner, tea, 1, {
        tenders: { card: 1100 },
        locationId: team.locationId("Annex"),
    });
    await saveExpense(owner, { locationId: here(owner), category: "Rent", amount: 500 });
    const page = await app.signIn(owner);
    await goTo(page, "Reports");
    await page.getByRole("button", { name: /^Period: This month/ }).click();
    await choose(page, "Last 7 days");
    await page.getByRole("img", { name: "Sales by day" }).waitFor();

    for (const [report, shown, line] of [
        ["Daily summary", "$33.00", `"${today}",2,33,0,0,3,18,22,11,0,0`],
        ["Profit and loss", "Stock found", '"Profit with gains",14'],
        ["Top products", "1. =Thé", `"'=Thé","'007",3,,30,18,0`],
        ["Slow movers", "Lamp", '"Lamp","L",4,,2'],
        ["Tax", "$3.00", `"${today.slice(0, 7)}",30,0,3,33,0.1,2.9,30,3`],
        ["Branch comparison", "Annex", '"Main",1,22,12,5,7'],
    ]) {
        await choose(page, report);
        await see(page, shown);
        await look(page, report);
        const { name, lines } = await exported(page);
        expect(name).toBe(`${report.replaceAll(" ", "-")}-${addDays(today, -6)}-${today}.csv`);
        expect(lines).toContain(line);
    }

    await choose(page, "Registers");
    await look(page, "Registers");
    expect(await exported(page, /^Sales register/)).toMatchObject({
        name: `Sales-register-${addDays(today, -6)}-${today}.csv`,
        lines: expect.arrayContaining([expect.stringContaining('"Sale","Annex"')]),
    });

    await choose(page, "Profit and loss");
    await tap(page, "Choose location");
    await page.getByRole("dialog").getByText("Annex").click();
    await see(page, "$6.00");
    expect((await exported(page)).lines).toContain('"Profit",6');
});

test("the free plan offers Pro for the other reports and for CSV", async () => {
    const { owner } = await app.seed({ plan: "free" });
    await sellUnits(owner, await addProduct(owner), 3);
    const page = await app.signIn(owner);
    await goTo(page, "Reports");
    await see(page, "$3.00");
    await tap(page, "Export CSV");
    await see(page, "This is part of the Pro plan.");
    await tap(page, "Not now");
    await page.getByRole("radio", { name: "Registers" }).waitFor();
    expect(await page.getByRole("radio", { name: "Branch comparison" }).count()).toBe(0);
    for (const report of ["Slow movers", "Tax", "Registers"]) {
        await choose(page, report);
        await see(page, `${report}: part of Pro`);
    }
    await expectAccessible(page);
    await tap(page, "Upgrade to Pro");
    await see(page, /takes no payment/);
});

test("Activity shows a cashier's price override, and the free plan's limit", async () => {
    const team = await app.seed({ plan: "free" });
    const rice = await addProduct(team.owner);
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    await sellUnits(cashier, rice, 1, {
        lines: [{ productId: rice.id, qty: 1000, unitPrice: 70 }],
    });
    await team.syncAll();
    const page = await app.signIn(team.owner);
    await goTo(page, "Activity");
    await see(page, "Rice sold at $0.70 instead of $1.00");
    await expectAccessible(page);
    await choose(page, "Sales");
    await see(page, /^The free plan shows the last 30 days/);
    await page
        .getByRole("button", { name: "By Cashier" })
        .filter({ hasText: "Price changed" })
        .click();
    await page.getByRole("button", { name: /^Print/ }).waitFor();
});
