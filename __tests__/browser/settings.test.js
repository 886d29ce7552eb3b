import { readFileSync } from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import { findBySku, searchProducts } from "../../src/Api/products/products.js";
import { getCashPosition } from "../../src/Api/reports/reports.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import {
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
import { logIn } from "../support/people.js";
import { addCustomer, addProduct, sellUnits } from "../support/shop.js";
import { confirmSale, ringUp, sheet } from "../support/till.js";

const app = setUpApp();

const storedBytes = page =>
    page.evaluate(async () => {
        const sizeOf = async entry => {
            if (entry.kind === "file") return (await entry.getFile()).size;
            let total = 0;
            for await (const child of entry.values()) total += await sizeOf(child);
            return total;
        };
        return sizeOf(await navigator.storage.getDirectory());
    });

test("business details, the cashiers' switch and the password are saved", async () => {
    const team = await app.seed();
    const page = await app.signIn(team.owner);
    await goTo(page, "Settings");
    await tap(page, /^What cashiers may do/);
    await page.getByRole("switch", { name: /^Add customers/ }).click();
    await tap(page, "Save");
    await look(page, "settings");
    await tap(page, /Business details/);
    await fill(page, "Tax rate", "120");
    await tap(page, "Save");
    await see(page, "A tax rate is from 0 to 100.");
    await fill(page, "Tax rate", "7.25");
    await page.getByRole("switch", { name: "Prices include tax" }).click();
    await fill(page, "Receipt footer", "Thank you!");
    await look(page, "settings-details");
    await tap(page, "Save");

    await see(page, "Saved");
    await synced(page);
    await tap(page, /Change password/);
    const { email, password } = team.owner.account;
    await fill(page, "Current password", "not the one");
    await fill(page, "New password", "a new password");
    await tap(page, "Save");
    await see(page, "That is not your current password.");
    await look(page, "settings-password");
    await team.syncAll();
    expect(team.owner.business).toMatchObject({
        taxRate: 7250,
        pricesIncludeTax: true,
        cashiersKeepBook: true,
        receiptFooter: "Thank you!",
    });
    await fill(page, "Current password", password);
    await tap(page, "Save");
    await see(page, "Password changed");
    expect((await logIn(app.server, email, "a new password")).status).toBe(200);
});

test("a product refused for its SKU is fixed and sent, and another is discarded", async () => {
    const team = await app.seed();
    const page = await app.signIn(team.owner);
    await goOffline(page);
    await goTo(page, "Products");
    for (const [name, sku] of [
        ["Black tea, loose leaf, family size carton", "TEA"],
        ["Oat milk", "MILK"],
    ]) {
        await addProduct(team.owner, { name: `Other ${sku}`, sku });
        await tap(page, "Add product");
        await fill(page, "Name", name);
        await fill(page, "Selling price", "3");
        await fill(page, "SKU", sku);
        await tap(page, "Save");
        await tap(page, "Done");
    }
    await team.syncAll();
    await tap(page, "Sync status");
    await see(page, "2 items to send");
    await tap(page, "Sync now");
    await see(page, "Last try: No connection");
    await look(page, "sync-pending");

    await goOnline(page);
    await see(page, "The SKU TEA already belongs to Other TEA.");
    await look(page, "sync-refused");
    await button(page, "Fix").first().click();
    await fill(page, "SKU", "TEA-2");
    await tap(page, "Save");
    await see(page, "1 item was refused");
    await page.getByText(/Added product Black tea/).waitFor({ state: "detached" });
    const [tries] = (await page.getByText(/^Tried \d+ times$/).textContent()).match(/\d+/);
    await tap(page, "Try again");
    await see(page, `Tried ${Number(tries) + 1} times`);
    await tap(page, "Discard");
    await look(page, "sync-discard");
    await tap(sheet(page), "Discard");
    await see(page, "Everything is synced");
    await see(page, "Nothing waiting");
    await look(page, "sync-empty");
    await team.syncAll();
    expect((await findBySku(team.owner, "TEA-2")).name).toMatch(/^Black tea/);
    expect((await findBySku(team.owner, "MILK")).name).toBe("Other MILK");
});

test("a refused product that has been sold is saved as archived, and its sale stands", async () => {
    const team = await app.seed();
    const page = await app.signIn(team.owner);
    await goOffline(page);
    await addProduct(team.owner, { name: "Green tea", sku: "TEA" });
    await team.syncAll();
    await tap(page, "Add product");
    await fill(page, "Name", "Black tea");
    await fill(page, "Selling price", "3");
    await fill(page, "SKU", "TEA");
    await tap(page, "Save");
    await tap(page, "Done");
    await goTo(page, "Sell");
    await ringUp(page, "Black tea");
    await tap(page, "Charge $3.00");
    await confirmSale(page);

    await goOnline(page);
    await tap(page, /^Sync status: .*refused/);
    await tap(page, "Discard");
    await tap(sheet(page), "Discard");
    await see(page, /^Other records use Black tea/);
    await tap(page, "Save as archived");
    await tap(sheet(page), "Save as archived");
    await see(page, "Everything is synced");
    await team.syncAll();
    const { items } = await searchProducts(team.owner, { archived: true });
    expect(items).toMatchObject([{ name: "Black tea" }]);
    expect((await findBySku(team.owner, "TEA")).name).toBe("Green tea");
    expect((await getCashPosition(team.owner, {})).cashSales).toBe(300);
});

test("a void that lost to a return is booked as a payment out", async () => {
    const team = await app.seed();
    const sale = await sellUnits(team.owner, await addProduct(team.owner), 3);
    const page = await app.signIn(team.owner);
    await goOffline(page);
    await returnGoods(team.owner, {
        saleId: sale.id,
        locationId: sale.locationId,
        lines: [{ line: 0, qty: 1000 }],
    });
    await team.syncAll();
    await goTo(page, "Sales");
    await tap(page, new RegExp(sale.number));
    await tap(page, /^Void/);
    await fill(page, "Reason", "Rung up twice");
    await tap(sheet(page), /^Void/);

    await goOnline(page);
    await tap(page, /^Sync status: .*refused/);
    await look(page, "sync-clash");
    await tap(page, "Book as a payment out");
    await see(page, "Book $3.00 as a payment out?");
    await tap(sheet(page), "Book as a payment out");
    await see(page, "Everything is synced");
    await team.syncAll();
    expect(await getCashPosition(team.owner, {})).toMatchObject({
        cashSales: 200,
        paymentsOut: 300,
    });
});

test("the export holds what was entered just before it", async () => {
    const team = await app.seed({ plan: "free" });
    await addCustomer(team.owner);
    const page = await app.signIn(team.owner);
    await goTo(page, "Settings");
    await goOffline(page);
    await tap(page, /Business details/);
    await fill(page, "Address", "4 Harbour Road");
    await tap(page, "Save");
    await tap(page, /Export all data/);
    await see(page, "No connection");
    await see(page, "Needs a connection");

    await goOnline(page);
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        tap(page, /Export all data/),
    ]);
    expect(download.suggestedFilename()).toMatch(/^Corner.Store.*\.zip$/);
    const files = unzipSync(readFileSync(await download.path()));
    const text = Object.values(files)
        .map(bytes => strFromU8(bytes))
        .join("");
    expect(text).toContain("Hill Kiosk");
    expect(text).toContain("4 Harbour Road");
});

test("deleting the business signs everyone out and wipes their devices", async () => {
    const team = await app.seed();
    await addCustomer(team.owner);
    const till = await app.signIn(await team.addMember("cashier"));
    const held = await storedBytes(till);
    const page = await app.signIn(team.owner);
    await goTo(page, "Settings");
    await tap(page, /Delete business/);
    await button(page, "Export all data").waitFor();
    expect(await button(page, "Delete business").isDisabled()).toBe(true);
    await fill(page, "Type the business name", "corner store");
    await look(page, "delete");
    await tap(page, "Delete business");
    await tap(page, "Delete for good");
    const wiped = "The business was deleted, and its data has been removed from this device.";
    await see(page, wiped);

    await till.reload();
    await see(till, wiped);
    await till.waitForFunction(
        () => JSON.stringify(JSON.parse(localStorage.session).files) === "{}",
    );
    expect(await storedBytes(till)).toBeLessThan(held / 4);
});
