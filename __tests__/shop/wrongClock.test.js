import { getProduct } from "../../src/Api/products/products.js";
import { submitCount } from "../../src/Api/stock/stock.js";
import { recordPayment } from "../../src/Api/contacts/payments.js";
import { getDocument } from "../../src/Api/documents.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { openNodeDevice } from "../../tools/nodeDevice.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const HOUR_MS = DAY_MS / 24;

describe.each([
    ["three minutes behind", -180_000],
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

describe("a clock that is changed while offline", () => {
    const openWithClock = async () => {
        const team = await context.open();
        const { client, userId, businessId } = team.owner;
        const error = { ms: 0 };
        const shop = await openNodeDevice({
            client,
            userId,
            businessId,
            clock: () => Date.now() + error.ms,
        });
        team.devices.push(shop);
        const [product, customer] = [await addProduct(team.owner), await addCustomer(team.owner)];
        await team.syncAll();
        return { team, shop, error, sell: () => sellUnits(shop, product, 1, { customer }) };
    };

    test("ten years ahead, gives its sales the day of their arrival, in their order", async () => {
        const { team, shop, error, sell } = await openWithClock();
        const { owner } = team;
        error.ms = 3650 * DAY_MS;
        const made = [await sell(), await sell()];
        error.ms = 0;
        made.push(await sell());
        await team.syncAll();
        made.push(await sell());
        await team.syncAll();

        const sales = await Promise.all(made.map(({ id }) => getDocument(owner, id)));
        const payment = await recordPayment(owner, {
            locationId: here(owner),
            contactId: sales[0].contactId,
            amount: 100,
        });
        const moments = [...sales, payment].map(doc => doc.at);
        expect(moments).toEqual([...new Set(moments)].sort());
        expect(payment.date).toBe(owner.today());
        for (const { date, due } of sales)
            expect([date <= payment.date, due]).toEqual([true, addDays(date, 30)]);
        expect(shop.sync.status.wrongClock).toBe(false);
    });

    test("back to 1970, warns at once and dates nothing before the last sync", async () => {
        const { team, shop, error, sell } = await openWithClock();
        error.ms = -Date.now();
        expect(shop.sync.status.wrongClock).toBe(true);
        expect((await sell()).at).toBeGreaterThan(team.owner.business.createdAt);
    });
});
