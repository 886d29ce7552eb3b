import { saveBusiness } from "../../src/Api/business/business.js";
import { atHome, button, goOffline, goTo, look, see, setUpApp, tap } from "../support/browser.js";
import { attachPrinter, setPrinter, tearOff } from "../support/browserPrinter.js";
import { addCustomer, addProduct, sellUnits } from "../support/shop.js";
import { choose, confirmSale, ringUp, seedTill } from "../support/till.js";

const app = setUpApp();

const openPrinterSettings = async shop => {
    const page = await app.signIn(shop);
    await attachPrinter(page);
    await goTo(page, "Settings");
    await tap(page, /^Receipt printer/);
    return page;
};

const backTo = async (page, entry) => {
    await tap(page, "Back");
    await tap(page, "Back");
    await goTo(page, entry);
};

const sellRice = async page => {
    await ringUp(page, "Rice");
    await tap(page, /^Charge/);
    await confirmSale(page);
};

const inkShare = dots => dots.join("").replaceAll(" ", "").length / dots.join("").length;

test("a Bluetooth printer prints after every sale, and its faults stop no sale", async () => {
    const { shop } = await seedTill(app);
    const page = await openPrinterSettings(shop);
    await setPrinter(page, { allowed: false });
    await tap(page, "Find by Bluetooth");
    await see(page, /^Shop POS may not use Bluetooth/);
    await look(page, "printer refused");
    await setPrinter(page, { allowed: true });
    await tap(page, "Find by Bluetooth");
    await page.getByRole("switch", { name: "Print after every sale" }).click();
    await page.getByRole("switch", { name: /^Cash drawer/ }).click();
    await goOffline(page);
    await tap(page, "Print a test page");
    const testPage = await tearOff(page, "58 test page");
    expect(testPage.text).toContain(`\n${"-".repeat(32)}\n`);
    expect(inkShare(testPage.dots)).toBeGreaterThan(0.02);
    await look(page, "printer");

    await backTo(page, "Sell");
    await sellRice(page);
    const first = await tearOff(page, "58 latin");
    expect(first.text).toMatch(/Receipt\nNumber +\w+-0001\n[^]*\nTotal +\$0.80\nCash +\$0.80\n/);
    expect(first.commands[0]).toBe("cashdraw");
    await tap(page, "Print");
    const copy = await tearOff(page, "58 copy");
    expect(copy.text).toContain("COPY");
    expect(copy.commands).not.toContain("cashdraw");

    await setPrinter(page, { dropsAt: 150 });
    await tap(page, "New sale");
    await sellRice(page);
    await see(page, /^Receipt \w+-0002 did not print/);
    await look(page, "printer dropped");
    expect(await button(page, "Share as PDF").isEnabled()).toBe(true);
    await setPrinter(page, { dropsAt: null, received: [] });
    await tap(page, "Try again");
    expect((await tearOff(page, "58 again")).text).toMatch(/Receipt\nNumber +\w+-0002\n/);

    // A reload makes the browser forget the printer. Its chooser opens at a tap, never over a sale.
    await page.reload();
    await atHome(page);
    await goTo(page, "Sell");
    await sellRice(page);
    await see(page, "The browser needs you to pick the printer again.");
    expect(await page.evaluate(() => window.printer.choosers)).toBe(0);
    await tap(page, "Try again");
    expect((await tearOff(page, "58 reloaded")).text).toContain("-0003");

    await setPrinter(page, { switchedOn: false });
    await tap(page, "Print");
    await tap(page, "New sale");
    await ringUp(page, "Rice");
    await page.evaluate(() => window.printer.giveUp());
    await see(page, /^Receipt \w+-0003 did not print. The printer is off/);
});

test("on a serial printer, a receipt in other scripts goes as a picture of the paper's width", async () => {
    const { shop, rice } = await seedTill(app, { taxRate: 5000 });
    await saveBusiness(shop, { address: "12 Market Road\nMadurai", receiptFooter: "Thank you!" });
    const samba = await addProduct(shop, { name: "சம்பா அரிசி, ஐந்து கிலோ மூட்டை", unit: "kg" });
    const dates = await addProduct(shop, { name: "تمر المدينة (₦ ₹)", unit: "علبة" });
    await sellUnits(shop, rice, 2, { tenders: { cash: 500 } });
    await sellUnits(shop, samba, 1, {
        customer: await addCustomer(shop, { name: "محمد عبد الله" }),
        lines: [samba, dates].map(({ id }) => ({ productId: id, qty: 2000 })),
    });
    const page = await openPrinterSettings(shop);
    await tap(page, "Use a paired or cabled printer");

    for (const [width, columns] of [
        ["58", 32],
        ["80", 48],
    ]) {
        await choose(page, `${width} mm`);
        await backTo(page, "Sales");
        await tap(page, /A-0001/);
        await tap(page, "Print");
        const latin = await tearOff(page, `${width} serial latin`);
        expect(latin.text).toContain(`\n${"Total".padEnd(columns - 5)}$1.68\n`);
        expect(latin.dots).toEqual([]);
        await tap(page, "Back");
        await tap(page, /A-0002/);
        await tap(page, "Print");
        const { text, dots } = await tearOff(page, `${width} scripts`);
        expect([text.trim(), dots[0].length]).toEqual(["", columns * 12]);
        expect(dots.length).toBeGreaterThan(700);
        expect(inkShare(dots)).toBeGreaterThan(0.03);
        expect(inkShare(dots)).toBeLessThan(0.25);
        if (width === "80") break;
        await backTo(page, "Settings");
        await tap(page, /^Receipt printer/);
    }
});
