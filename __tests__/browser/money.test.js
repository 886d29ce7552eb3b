import { saveLocation } from "../../src/Api/business/business.js";
import { listExpenses, saveExpense } from "../../src/Api/money/expenses.js";
import { expectAccessible, fill, goTo, see, setUpApp, synced, tap } from "../support/browser.js";
import { addCustomer, addProduct, sellUnits } from "../support/shop.js";

const app = setUpApp();

const card = (page, name) => page.getByRole("button", { name });
const openTab = (page, name) => page.getByRole("tab", { name }).click();

test("an expense is added, corrected and removed, and the cash position follows", async () => {
    const { owner } = await app.seed();
    await sellUnits(owner, await addProduct(owner), 100);
    const page = await app.signIn(owner);
    await goTo(page, "Money");
    await tap(page, "Add expense");
    await fill(page, "Category", "rent");
    await tap(page, "Save expense");
    await page.locator("[aria-label='Amount'][aria-invalid=true]").waitFor();
    await expectAccessible(page);
    await fill(page, "Amount", "90");
    await fill(page, "Note", "January");
    const buffer = await page.screenshot();
    const chooser = page.waitForEvent("filechooser");
    await tap(page, "Choose photo");
    await (await chooser).setFiles({ name: "receipt.png", mimeType: "image/png", buffer });
    await card(page, "Remove photo").waitFor();
    await tap(page, "Save expense");

    await card(page, /^Rent.*\$90\.00/).click();
    await fill(page, "Amount", "19");
    await fill(page, "Category", "transport");
    await tap(page, "Save expense");
    await card(page, /^Transport.*January.*\$19\.00/).waitFor();
    await expectAccessible(page);
    await synced(page);
    await owner.sync.run();
    expect((await listExpenses(owner, {})).items).toMatchObject([
        { category: "Transport", amount: 1900, photoId: expect.any(String) },
    ]);

    await openTab(page, "Cash position");
    await see(page, "$81.00");
    await expectAccessible(page);
    await openTab(page, "Expenses");
    await card(page, /^Transport/).click();
    await tap(page, "Remove expense");
    await tap(page, "Remove");
    await see(page, "No expenses in this period");
    await openTab(page, "Cash position");
    await see(page, "$100.00");
});

test("an accountant records drawings, and reaches a customer's own payment screen", async () => {
    const team = await app.seed();
    await addCustomer(team.owner);
    await team.syncAll();
    const page = await app.signIn(await team.addMember("accountant"));
    await goTo(page, "Money");
    await openTab(page, "Payments");
    await tap(page, "Record payment");
    await page.getByRole("radio", { name: "Money out" }).click();
    await fill(page, "Amount", "25");
    await fill(page, "What it is for", "Drawings");
    await expectAccessible(page);
    await tap(page, "Save payment");
    await card(page, /^Drawings.*\$25\.00 Money out/).waitFor();
    await expectAccessible(page);

    await tap(page, "Record payment");
    await card(page, "From a customer").click();
    await page.getByRole("dialog").getByText("Hill Kiosk").click();
    await card(page, "From a customer").waitFor({ state: "detached" });
    await see(page, "Hill Kiosk");
});

test("an expense at an archived location still names it", async () => {
    const team = await app.seed({ locations: ["Main", "Annex", "Depot"] });
    const locationId = team.locationId("Annex");
    await saveExpense(team.owner, { locationId, category: "Rent", amount: 500 });
    await saveLocation(team.owner, { id: locationId, archived: true });
    const page = await app.signIn(team.owner);
    await goTo(page, "Money");
    await card(page, /^Rent/).click();
    await card(page, "Location: Annex").waitFor();
});
