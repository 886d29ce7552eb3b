import { saveBusiness } from "../../src/Api/business/business.js";
import { getContact } from "../../src/Api/contacts/contacts.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { savePriceLevel } from "../../src/Api/selling/priceLevels.js";
import { addDays } from "../../src/Rules/dates.js";
import { button, fill, goTo, look, see, setUpApp, tap } from "../support/browser.js";
import { addCustomer, addProduct, sellUnits } from "../support/shop.js";
import {
    choose,
    confirmSale,
    countTaps,
    openTill,
    ringUp,
    salesOnServer,
    seedTill,
    sheet,
} from "../support/till.js";

const app = setUpApp();

/** Hill Kiosk buys at Wholesale, owes 11.70, and last paid 0.70 for Rice and 11.00 for Oil. */
const seedWholesaler = async () => {
    const { shop, rice, oil } = await seedTill(app);
    const { id: levelId } = await savePriceLevel(shop, { name: "Wholesale" });
    await saveBusiness(shop, {
        methods: [{ id: "m_pesa", name: "M-Pesa" }],
        hiddenMethods: ["transfer"],
    });
    const carton = { id: "c", name: "Carton", size: 24_000, price: 2000, barcode: null };
    await addProduct(shop, {
        name: "Cola",
        unit: "pcs",
        packs: [{ ...carton, prices: { [levelId]: 1800 } }],
    });
    const customer = await addCustomer(shop, { levelId });
    const lines = [
        { productId: rice.id, qty: 1000, unitPrice: 70 },
        { productId: oil.id, qty: 1000, unitPrice: 1100 },
    ];
    await sellUnits(shop, rice, 1, { customer, lines });
    return { shop, customer };
};

test("a three-line wholesale bill on credit takes ten taps from Home, and can be corrected", async () => {
    const { shop, customer } = await seedWholesaler();
    const page = await app.signIn(shop);
    const taps = await countTaps(page);
    await tap(page, "Sell");
    await tap(page, /^Customer/);
    await tap(sheet(page), /Hill Kiosk/);
    await ringUp(page, "Carton · Cola");
    await ringUp(page, "Rice");
    await ringUp(page, "Oil");
    await look(page, "wholesale");
    await tap(page, "Charge $31.30");
    await choose(page, "Credit");
    await look(page, "wholesale pay");
    await tap(page, "Use their last prices");
    await see(page, "$29.70");
    await confirmSale(page);
    expect(await taps()).toBe(10);

    await tap(page, "Correct this sale");
    await see(page, /^Correcting \w+-0001/);
    await tap(page, "One fewer Oil");
    await look(page, "correcting");
    await tap(page, "Charge $18.70");
    await choose(page, "M-Pesa");
    await fill(page, "M-Pesa reference", "QX81");
    await see(page, "Take (M-Pesa)");
    await look(page, "correcting pay");
    await tap(page, "Confirm");
    await button(page, "New sale").waitFor();
    const sales = await salesOnServer(page, shop);
    expect([sales.find(sale => sale.reversed), sales.find(sale => sale.corrects)]).toMatchObject([
        { total: 2970, reversed: true },
        {
            tenders: { m_pesa: 1870 },
            references: { m_pesa: "QX81" },
            lines: [{ qty: 24_000 }, { unitPrice: 70 }],
        },
    ]);
    expect((await getContact(shop, customer.id)).balance).toBe(1170);
});

test("a tablet shows the cart beside a grid, and a debtor's change goes toward their debt", async () => {
    const { shop, customer } = await seedWholesaler();
    const page = await openTill(app, shop, { viewport: { width: 1024, height: 700 } });
    const cart = page.getByRole("region", { name: "Cart" });
    await tap(cart, /^Customer/);
    await tap(sheet(page), /Hill Kiosk/);
    await ringUp(page, "Oil");
    await ringUp(page, "Carton · Cola");
    await tap(cart, /^One more Cola/);
    await see(cart, "Last paid $11.00");
    await look(page, "tablet");
    const [oil, rice] = await Promise.all(
        [/^Oil/, /^Rice/].map(name => button(page, name).boundingBox()),
    );
    expect(oil.y).toBe(rice.y);
    await tap(cart, "Charge $48.50");
    await fill(page, "Cash received", "70");
    await page.getByRole("checkbox", { name: "Put $11.70 toward their debt" }).click();
    await see(page, "$9.80");
    await look(page, "tablet pay");
    await confirmSale(page);
    await salesOnServer(page, shop);
    expect((await getContact(shop, customer.id)).balance).toBe(0);
});

test("yesterday's slip holds rice by amount, a repair, a bare amount, a discount and rounding", async () => {
    const { shop, rice } = await seedTill(app);
    await saveProduct(shop, { id: rice.id, unit: "kg", price: 333 });
    await addProduct(shop, { name: "Repair", price: 0, tracksStock: false });
    const page = await app.signIn(shop);
    await goTo(page, "Settings");
    await tap(page, /Prices and rounding/);
    await tap(page, "Add a price level");
    await fill(page, "Name", "Trade");
    await tap(page, "Save");
    await tap(page, /Totals are not rounded/);
    await choose(page, "$0.50");
    await look(page, "rounding");
    await tap(page, "Save");
    await see(page, "Totals go to the nearest $0.50");
    await look(page, "till settings");
    for (const _ of [1, 2]) await tap(page, "Back");

    await goTo(page, "Sell");
    await ringUp(page, "Repair");
    await fill(page, "Unit price", "4");
    await tap(page, "Add to cart");
    await ringUp(page, "Rice");
    await tap(page, "Cart (2)");
    await tap(sheet(page), "Quantity of Rice: 1");
    await fill(page, "Sell by amount", "10");
    await look(page, "by amount");
    await tap(page, "Done");
    await tap(sheet(page), "More");
    const date = addDays(shop.today(), -1);
    await page.getByLabel("Date of the sale").fill(date);
    await fill(page, "Note", "Van 2");
    await fill(page, "Discount on the whole sale", "10");
    await choose(page, "Percent");
    await look(page, "more");
    await tap(page, /Add an amount/);
    await fill(page, "Amount", "3");
    await fill(page, "What it is for", "Vegetables");
    await tap(page, "Add to cart");
    await tap(page, "Cart (3)");
    await look(page, "slip cart");
    await tap(sheet(page), "Charge $15.50");
    await confirmSale(page);
    expect(await salesOnServer(page, shop)).toMatchObject([
        {
            ...{ date, note: "Van 2", saleDiscount: 170, rounding: 20, total: 1550 },
            lines: [{ unitPrice: 400, untracked: true }, { qty: 3004 }, { name: "Vegetables" }],
        },
    ]);
    expect(shop.business.priceLevels).toMatchObject([{ name: "Trade" }]);
});
