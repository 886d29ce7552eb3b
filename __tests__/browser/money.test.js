import { saveLocation } from "../../src/Api/business/business.js";
import { listPayments } from "../../src/Api/money/cashBook.js";
import { listExpenses, saveExpense } from "../../src/Api/money/expenses.js";
import { addDays } from "../../src/Rules/dates.js";
import {
    expectAccessible,
    fill,
    goTo,
    look,
    see,
    setUpApp,
    synced,
    tap,
} from "../support/browser.js";
import { addCustomer, addProduct, sellUnits } from "../support/shop.js";
import { expectOnServer } from "../support/stockroom.js";
import { choose } from "../support/till.js";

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
    await fill(page, "Note", "Typed, and not worth keeping");
    await tap(page, "Remove expense");
    await tap(page, "Remove");
    await see(page, "No expenses in this period");
    await openTab(page, "Cash position");
    await see(page, "$100.00");
});

test("an accountant records drawings, and a customer's payment at a second location", async () => {
    const team = await app.seed({ locations: ["Main", "Annex"] });
    await addCustomer(team.owner, { opening: 5000 });
    await team.syncAll();
    const page = await app.signIn(await team.addMember("accountant"));
    await goTo(page, "Money");
    await openTab(page, "Payments");
    await tap(page, "Record payment");
    await page.getByRole("radio", { name: "Money out" }).click();
    await fill(page, "Amount", "25");
    await fill(page, "What it is for, or its reference", "Drawings");
    await expectAccessible(page);
    await tap(page, "Save payment");
    await card(page, /^Drawings.*By Accountant.*−\$25\.00/).waitFor();
    await tap(page, "Search");
    await page.getByRole("searchbox").fill("float");
    await see(page, "Nothing found");
    await page.getByRole("searchbox").fill("draw");
    await card(page, /^Drawings/).waitFor();
    await look(page, "payments");

    await tap(page, "Choose location");
    await page.getByRole("dialog").getByText("Annex").click();
    await tap(page, "Record payment");
    await fill(page, "Amount", "7");
    await card(page, "From a customer").click();
    await page.getByRole("dialog").getByText("Hill Kiosk").click();
    await card(page, /^Save.*\$7\.00/).click();
    await expectOnServer(
        team.owner,
        () => listPayments(team.owner, { locationId: team.locationId("Annex") }),
        {
            items: [{ amount: 700, contactName: "Hill Kiosk" }],
        },
    );
});

test("the owner names a method, hides card, and closes the books", async () => {
    const { owner } = await app.seed();
    const yesterday = addDays(owner.today(), -1);
    const page = await app.signIn(owner);
    await goTo(page, "Settings");
    await tap(page, /^Payment methods/);
    await page.getByRole("switch", { name: "Card" }).click();
    await tap(page, "Add a method");
    await fill(page, "Name", "M-Pesa");
    await tap(page, "Save");
    await card(page, "M-Pesa").waitFor();
    await look(page, "methods");
    await tap(page, "Back");
    await tap(page, /^Close the books/);
    await page.getByLabel("Close up to").fill(owner.today());
    await tap(page, "Close the books");
    await see(page, "The books can be closed up to yesterday at most.");
    await look(page, "close-books");
    await page.getByLabel("Close up to").fill(yesterday);
    await tap(page, "Close the books");
    await card(page, /^Payment methods/).waitFor();
    await tap(page, "Back");

    await goTo(page, "Money");
    await tap(page, "Add expense");
    await choose(page, "Rent");
    await fill(page, "Amount", "12");
    await choose(page, "M-Pesa");
    expect(await page.getByRole("radio", { name: "Card" }).count()).toBe(0);
    await fill(page, "Reference", "QX9");
    await page.getByLabel("Date", { exact: true }).fill(yesterday);
    await tap(page, "Save expense");
    await see(page, /^The books are closed up to .* in Settings\.$/);
    await look(page, "expense");
    await page.getByLabel("Date", { exact: true }).fill(owner.today());
    await tap(page, "Save expense");
    await see(page, "M-Pesa · QX9");
    await openTab(page, "Cash position");
    const { y, height } = await page.getByText("M-Pesa", { exact: true }).boundingBox();
    expect(y + height).toBeLessThan(page.viewportSize().height);
    await look(page, "cash");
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
