import { setTimeout as sleep } from "node:timers/promises";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { getProduct } from "../../src/Api/products/products.js";
import { addProduct, here } from "./shop.js";

/** An inventory row, a line of a form or a restocking group. */
export const group = (page, name) => page.getByRole("group", { name, exact: true });

export const pickFromSheet = (page, name) =>
    page.getByRole("dialog").getByRole("button", { name }).first().click();

export const addStocked = async (shop, units, fields, delivery) => {
    const product = await addProduct(shop, fields);
    const lines = [{ productId: product.id, qty: units * 1000 }];
    await receiveGoods(shop, { locationId: here(shop), lines, ...delivery });
    return product;
};

/** Syncs a Node device until `read()` gives what is `expected`, which a browser has yet to push. */
export const expectOnServer = async (shop, read, expected) => {
    for (let tries = 100; ; tries--) {
        await shop.sync.run();
        try {
            return expect(await read()).toMatchObject(expected);
        } catch (error) {
            if (tries === 0) throw error;
            await sleep(200);
        }
    }
};

export const expectProduct = (shop, { id }, expected, locationId = here(shop)) =>
    expectOnServer(shop, () => getProduct(shop, id, locationId), expected);
