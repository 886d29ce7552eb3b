import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { listSales } from "../../src/Api/receipts/sales.js";
import { goTo, see, tap } from "./browser.js";
import { addProduct, here } from "./shop.js";

export const RICE_CODE = "5901234123457";

/** Rice at 0.80 with ten in stock, and Oil at 12.50 with none. */
export const seedTill = async (app, business) => {
    const team = await app.seed(business);
    const shop = team.owner;
    const rice = await addProduct(shop, { name: "Rice", cost: 50, price: 80, barcode: RICE_CODE });
    const oil = await addProduct(shop, { name: "Oil", cost: 900, price: 1250, sku: "OIL-1" });
    await receiveGoods(shop, {
        locationId: here(shop),
        lines: [{ productId: rice.id, qty: 10_000, unitCost: 50 }],
    });
    return { team, shop, rice, oil };
};

export const openTill = async (app, device, options) => {
    const page = await app.signIn(device, options);
    await goTo(page, "Sell");
    return page;
};

export const ringUp = (page, name) =>
    page
        .getByRole("button")
        .filter({ has: page.getByText(name, { exact: true }) })
        .click();

export const sheet = page => page.getByRole("dialog").last();

export const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

export const confirmSale = async page => {
    await tap(page, "Confirm");
    await see(page, /^(Sale complete|Change to give)$/i);
};

/** The sales that have reached the server, once the page has sent what it holds. */
export const salesOnServer = async (page, shop) => {
    await page.getByRole("button", { name: "Sync status: Synced" }).waitFor();
    await shop.sync.run();
    return (await listSales(shop, {})).items;
};

/** Resolves to a function that gives the number of taps since now. */
export const countTaps = async page => {
    await page.evaluate(() => {
        window.taps = 0;
        addEventListener("pointerdown", () => (window.taps += 1), true);
    });
    return () => page.evaluate(() => window.taps);
};
