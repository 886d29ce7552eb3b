import { getProduct } from "../../src/Api/products/products.js";
import { submitCount } from "../../src/Api/stock/stock.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { openNodeDevice } from "../../tools/nodeDevice.js";
import { addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const HOUR_MS = DAY_MS / 24;

describe.each([
    ["an hour behind", -HOUR_MS],
    ["an hour ahead", HOUR_MS],
    ["a year ahead", 365 * DAY_MS],
])("with one clock %s", (_, error) => {
    let team;
    let wrong;
    let product;

    beforeEach(async () => {
        team = await context.open();
        const { client, userId, businessId } = team.owner;
        const clock = () => Date.now() + error;
        wrong = await openNodeDevice({ client, userId, businessId, clock });
        team.devices.push(wrong);
        product = await addProduct(team.owner);
        await team.syncAll();
    });

    const sell = async (shop, units) => {
        await sellUnits(shop, product, units);
        await team.syncAll();
    };
    const count = async (shop, units) => {
        const lines = [{ productId: product.id, counted: units * 1000, at: shop.now() }];
        await submitCount(shop, { locationId: here(shop), lines });
        await team.syncAll();
    };
    const levels = () =>
        Promise.all(
            team.devices.map(async shop => (await getProduct(shop, product.id, here(shop))).qty),
        );

    test("its sales come off the stock once, before a count and after it", async () => {
        await sell(wrong, 3);
        await count(team.owner, 10);
        await sell(wrong, 1);
        expect(await levels()).toEqual([9000, 9000]);
    });

    test("its count takes in the sales before it, and none after it", async () => {
        await sell(team.owner, 3);
        await count(wrong, 10);
        await sell(team.owner, 1);
        expect(await levels()).toEqual([9000, 9000]);
    });
});
