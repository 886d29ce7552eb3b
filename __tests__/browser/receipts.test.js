import { saveBusiness } from "../../src/Api/business/business.js";
import { saveStaff } from "../../src/Api/counter/staff.js";
import { getDailySummary } from "../../src/Api/reports/reports.js";
import { addDays } from "../../src/Rules/dates.js";
import { button, fill, goTo, look, see, setUpApp, tap } from "../support/browser.js";
import { addCustomer, addProduct, sellUnits } from "../support/shop.js";
import { choose, confirmSale, ringUp, salesOnServer, seedTill } from "../support/till.js";

const app = setUpApp();
const CARTON = { id: "carton", name: "Carton", size: 24_000 };
const PIXELS_PER_MM = 96 / 25.4;

const dialog = page => page.getByRole("alertdialog").or(page.getByRole("dialog")).last();
const wordsOn = async page => (await page.locator("body").innerText()).replace(/\s+/g, " ");

/** What Print hands to the dialog: its `text`, its PDF's `pages`, and the `blankMm` at a roll's end. */
const printOut = async (page, name) => {
    await page.evaluate(() => document.querySelector("iframe")?.remove());
    await tap(page, "Print");
    const html = await page.locator("iframe").getAttribute("srcdoc");
    const sheet = await page.context().newPage();
    await sheet.setContent(html);
    const path = process.env.SHOTS && `${process.env.SHOTS}/${name}.pdf`;
    const pdf = await sheet.pdf({ path, preferCSSPageSize: true });
    const { height } = await sheet.locator("body").boundingBox();
    const printed = {
        text: await wordsOn(sheet),
        pages: Number(/\/Count (\d+)/.exec(pdf)[1]),
        blankMm: Number(/size: \d+mm (\d+)mm/.exec(html)[1]) - height / PIXELS_PER_MM,
    };
    await sheet.close();
    return printed;
};

test("past sales are voided, corrected and returned by the carton and the piece", async () => {
    const { shop, rice } = await seedTill(app);
    await saveBusiness(shop, { methods: [{ id: "m_mpesa", name: "M-Pesa" }] });
    const soda = await addProduct(shop, {
        ...{ name: "Soda", unit: "pcs", cost: 0 },
        packs: [{ ...CARTON, price: 1200 }],
    });
    await sellUnits(shop, rice, 2, { tenders: { cash: 60, card: 100 } });
    await sellUnits(shop, soda, 0, {
        lines: [{ productId: soda.id, qty: 48_000, pack: CARTON }],
        tenders: { m_mpesa: 2400 },
    });
    await sellUnits(shop, rice, 3);
    await sellUnits(shop, rice, 1, { date: addDays(shop.today(), -2) });
    const page = await app.signIn(shop);
    await goTo(page, "Sales");

    await tap(page, /A-0001/);
    await look(page, "past sale");
    await tap(page, "Void sale");
    await see(page, /Hand back \$0.60 \(Cash\) and \$1.00 \(Card\)/);
    await fill(page, "Reason", "Rung up twice");
    await tap(dialog(page), "Void sale");
    await see(page, "VOID · COPY");
    await tap(page, "Back");

    await tap(page, /A-0002/);
    await tap(page, "Return goods");
    await fill(page, "Carton of Soda returned", "2");
    await fill(page, "Quantity of Soda returned", "5");
    await tap(page, "Next");
    await see(page, "That is more Soda than is left to return on this sale.");
    await look(page, "return");
    await fill(page, "Carton of Soda returned", "1");
    await tap(page, "Next");
    await fill(page, "Reference", "QX12");
    await look(page, "refund");
    await tap(page, "Confirm return");
    await see(page, "Paid back (M-Pesa)");
    expect(await wordsOn(page)).toMatch(
        /1 Carton, 5 pcs × \$12.00\/Carton \$14.50 .* M-Pesa ref. QX12/,
    );
    await look(page, "return receipt");
    await tap(page, "Back");
    await tap(page, "Back");
    await see(page, "Part returned");
    await see(page, "Return of A-0002");
    await look(page, "sales");

    await page.getByRole("searchbox").fill("4");
    await tap(page, /A-0004/);
    await tap(page, "Void sale");
    await see(page, /changes that day's figures/);
    await tap(page, "Return instead");
    await button(page, "Return everything").waitFor();
    await tap(page, "Back");
    await tap(page, "Back");

    await page.getByRole("searchbox").fill("3");
    await tap(page, /A-0003/);
    await tap(page, "Correct this sale");
    await ringUp(page, "Rice");
    await tap(page, /^Charge/);
    await tap(page, "Confirm");
    await see(page, "Corrects");
    expect(await wordsOn(page)).toMatch(/\$0.80 Take \(Cash\) .* Corrects A-0003/);
    await look(page, "correction");
    await salesOnServer(page, shop);
    expect((await getDailySummary(shop, {})).totals.sales).toBe(950 + 320 + 80);
});

test("a bill prints as text on a roll of its own length, as an invoice, and goes to WhatsApp", async () => {
    const markup = "<img src=x onerror=alert(1)>";
    const { shop, rice } = await seedTill(app, { taxRate: 7500 });
    await saveBusiness(shop, {
        ...{ address: "12 Market Road", taxNumber: "99-1234", receiptFooter: "Thank you!" },
        howToPay: "First Bank 0123456789\nor at the counter",
    });
    const names = [
        markup,
        "Golden Harvest extra long grain parboiled rice, 50 kg sack",
        "துவரம் பருப்பு",
    ];
    const lines = [];
    for (const name of names) {
        const { id } = await addProduct(shop, {
            name,
            unit: "bag",
            price: 1_234_567,
            taxCode: "1006",
        });
        for (let qty = 1000; qty <= 9000; qty += 1000) lines.push({ productId: id, qty });
    }
    const details = { phone: "+12025550143", address: "4 Hill Road", taxNumber: "77-5678" };
    await sellUnits(shop, rice, 0, { lines, customer: await addCustomer(shop, details) });
    const page = await app.signIn(shop);
    await goTo(page, "Sales");
    await tap(page, /A-0001/);

    for (const size of ["58 mm", "80 mm"]) {
        await choose(page, size);
        const { text, pages, blankMm } = await printOut(page, size);
        expect([text.includes(markup), pages]).toEqual([true, 1]);
        expect(blankMm).toBeLessThan(25);
    }
    await choose(page, "A4");
    expect((await printOut(page, "A4")).text).toMatch(
        /Tax no. 99-1234 Tax invoice .*4 Hill Road .*77-5678 .*<img .*1006 7.5% 1 bag .*Due .*Tax by rate .*How to pay/,
    );

    await page.evaluate(() => (window.open = url => void (window.opened = url)));
    await tap(page, "Send by WhatsApp");
    const chat = new URL(await page.evaluate(() => window.opened));
    expect(chat.pathname).toBe("/12025550143");
    expect(chat.searchParams.get("text")).toContain(`${markup}\n1 bag × $12,345.67: $12,345.67`);
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        tap(page, "Share as image"),
    ]);
    expect(download.suggestedFilename()).toMatch(/A-0001\.png$/);

    // A browser does not say whether its dialog printed, so the next try is still the original.
    await choose(page, "80 mm");
    await tap(page, "New sale");
    await ringUp(page, "Rice");
    await tap(page, /^Charge/);
    await confirmSale(page);
    await look(page, "fresh receipt");
    await printOut(page, "cancelled");
    expect((await printOut(page, "short")).text).not.toContain("COPY");
});

test("staff void and return a sale that they have just made, with the member's PIN", async () => {
    const { shop } = await seedTill(app);
    await saveStaff(shop, { name: "Ada", pin: "1111" });
    const page = await app.signIn(shop);
    const tapEach = async (...names) => {
        for (const name of names) await tap(page, name);
    };
    const sellRice = async () => {
        await ringUp(page, "Rice");
        await tap(page, /^Charge/);
        await confirmSale(page);
    };
    await tapEach("Lock", ..."9090");
    await see(page, "Type it again");
    await tapEach(..."9090", "Ada", ..."1111", "Sell");

    await sellRice();
    expect(await wordsOn(page)).toContain("Served by Ada");
    await tap(page, "Void sale");
    await fill(page, "Reason", "Rung up twice");
    await tap(dialog(page), "Void sale");
    await tapEach(..."9090");
    await see(page, "VOID");

    await tap(page, "New sale");
    await sellRice();
    await tapEach("Return goods", "Return everything", "Next", "Confirm return", ..."9090");
    await see(page, "Paid back (Cash)");
});
