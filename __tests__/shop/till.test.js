import { saveBusiness } from "../../src/Api/business/business.js";
import { reverse } from "../../src/Api/contacts/payments.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { listSales } from "../../src/Api/receipts/sales.js";
import { cartWriter, listParkedCarts } from "../../src/Api/selling/carts.js";
import { removePriceLevel, savePriceLevel } from "../../src/Api/selling/priceLevels.js";
import { listTillProducts } from "../../src/Api/selling/till.js";
import { openCart } from "../../src/stores/cart.js";
import { createTill } from "../../src/stores/selling/till.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const CARTON = {
    id: "carton",
    name: "Carton",
    size: 24_000,
    price: 2000,
    barcode: "C-24",
    prices: {},
};

const openTill = async business => {
    const team = await context.open({ business });
    const shop = team.owner;
    const rice = await addProduct(shop, { name: "Rice", price: 1000, barcode: "5901234123457" });
    const oil = await addProduct(shop, { name: "Oil", price: 333, sku: "AB-1234" });
    const reopen = (locationId = here(shop)) => openCart(shop, locationId);
    const cart = await reopen();
    const pay = (own = cart) => own.checkOut({ tenders: { cash: 99_999 } });
    return { team, shop, rice, oil, cart, pay, reopen };
};
const stateOf = cart => cart.store.getState();
const totalOf = cart => stateOf(cart).figures.total;
const linesOf = cart => [...stateOf(cart).lines.values()];
const pricesOf = cart => linesOf(cart).map(line => line.unitPrice);
const parkedBeside = (shop, cart) =>
    listParkedCarts(shop, { locationId: cart.locationId, inHand: stateOf(cart).head.id });
const refusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe("the cart", () => {
    test("charges its running total, and comes back after a restart", async () => {
        const { rice, oil, cart, pay, reopen } = await openTill({ taxRate: 7250 });
        const first = await cart.add(rice);
        const second = await cart.add(oil);
        await cart.change(second.key, { qty: 1500, percent: 10_000 });
        await cart.step(second.key, 1);
        await cart.change(first.key, { qty: 3000, discount: 2500 });
        await cart.step(first.key, -1);
        await cart.addAmount({ name: "Vegetables", amount: 300 });
        await cart.setExtras({ percent: 10_000, note: " For Ama " });
        expect(linesOf(cart).map(line => line.discount)).toEqual([2000, 83, 0]);
        expect(stateOf(await reopen())).toEqual(stateOf(cart));

        await refusal(
            cart.change(second.key, { percent: null, discount: 834 }),
            "discountTooLarge",
        );
        await refusal(cart.change(second.key, { percent: null, discount: -3 }), "notNegative");
        await refusal(cart.change(second.key, { percent: -3000 }), "notNegative");
        await refusal(cart.change(second.key, { unitPrice: -1 }), "notNegative");
        await refusal(cart.setExtras({ discount: -3 }), "notNegative");
        await refusal(cart.setExtras({ discount: 1051 }), "saleDiscountTooLarge");
        expect(totalOf(cart)).toBe(1014);
        expect(await pay()).toMatchObject({
            ...{ total: 1014, saleDiscount: 105, note: "For Ama" },
            lines: [{ discount: 2000 }, { share: 75 }, { productId: null, share: 30 }],
        });
    });

    test("leaves no discount behind for the next customer when it is emptied", async () => {
        const { rice, cart } = await openTill();
        const { key } = await cart.add(rice);
        await cart.setExtras({ discount: 100 });
        await cart.remove(key);
        await cart.add(rice);
        expect(totalOf(cart)).toBe(1000);
    });

    test("charges what it showed when a price and the tax change, until it is repriced", async () => {
        const { shop, rice, oil, cart, pay } = await openTill({ taxRate: 10_000 });
        await cart.add(rice);
        await saveProduct(shop, { id: rice.id, price: 2000, taxable: false });
        await saveBusiness(shop, { taxRate: 20_000 });
        const sale = await pay();
        expect(sale.total).toBe(1100);
        expect(sale.lines[0].listPrice).toBeUndefined();

        await cart.add(rice);
        await cart.add(oil, { unitPrice: 300 });
        await cart.reprice();
        expect(await pay()).toMatchObject({
            total: 2360,
            lines: [{ unitPrice: 2000 }, { unitPrice: 300, listPrice: 333 }],
        });
    });

    test("follows the customer's price level, except where a price was typed", async () => {
        const { shop, oil, cart } = await openTill();
        const { id: levelId } = await savePriceLevel(shop, { name: "Wholesale" });
        await refusal(savePriceLevel(shop, { name: "wholesale" }), "priceLevelTaken");
        const pack = { ...CARTON, prices: { [levelId]: 1800 } };
        const cola = await addProduct(shop, {
            name: "Cola",
            prices: { [levelId]: 90 },
            packs: [pack],
        });
        const trader = await addCustomer(shop, { levelId });
        await cart.add(cola, { pack });
        await cart.add(cola, { unitPrice: 100 });
        await cart.add(oil);
        await Promise.all([cart.setCustomer(trader.id), cart.add(cola, { apart: true })]);
        expect(pricesOf(cart)).toEqual([1800, 100, 333, 90]);
        expect(await cart.add(cola)).toMatchObject({ unitPrice: 90, qty: 2000 });
        await cart.setCustomer(null);
        expect(pricesOf(cart)).toEqual([2000, 100, 333, 100]);

        await removePriceLevel(shop, levelId);
        await cart.setCustomer(trader.id);
        expect(pricesOf(cart)).toEqual([2000, 100, 333, 100]);
        expect((await savePriceLevel(shop, { name: "Wholesale" })).id).toBe(levelId);
    });

    test("takes the prices last paid, by pack, past voids, gifts and other customers", async () => {
        const { shop, oil, cart } = await openTill();
        const cola = await addProduct(shop, { name: "Cola", packs: [CARTON] });
        const customer = await addCustomer(shop);
        const soldAt = (unitPrice, pack, to = customer) =>
            sellUnits(shop, cola, 1, {
                customer: to,
                lines: [{ productId: cola.id, qty: 24_000, pack, unitPrice }],
            });
        await soldAt(95);
        await soldAt(90);
        await soldAt(1900, CARTON);
        await soldAt(0);
        await reverse(shop, { targetId: (await soldAt(80)).id, reason: "Slip" });
        await soldAt(70, null, await addCustomer(shop, { name: "Other" }));
        await cart.setCustomer(customer.id);
        await Promise.all([cart.add(cola), cart.add(cola, { pack: CARTON }), cart.add(oil)]);
        await cart.takeLastPrices();
        expect(pricesOf(cart)).toEqual([90, 1900, 333]);
    });

    test("sells by amount at exactly that amount, until a quantity is given", async () => {
        const { shop, cart } = await openTill();
        const { key } = await cart.add(await addProduct(shop, { name: "Saffron", price: 30_000 }));
        expect(await cart.change(key, { worth: 100 })).toMatchObject({ qty: 4, discount: 20 });
        expect(await cart.change(key, { unitPrice: 7000 })).toMatchObject({ qty: 15, discount: 5 });
        expect(totalOf(cart)).toBe(100);
        await saveBusiness(shop, { taxRate: 10_000 });
        await cart.reprice();
        expect(totalOf(cart)).toBe(100);
        await cart.change(key, { worth: 770 });
        expect(totalOf(cart)).toBe(770);
        await cart.change(key, { qty: 1000 });
        expect(totalOf(cart)).toBe(7700);
    });

    test("sells once when confirmed twice, and gives a scan made meanwhile to the next cart", async () => {
        const { shop, rice, oil, cart, pay, reopen } = await openTill();
        await cart.add(rice);
        const [first, second] = await Promise.all([pay(), pay(), cart.add(oil)]);
        expect(second.id).toBe(first.id);
        expect((await listSales(shop, {})).items.map(sale => sale.total)).toEqual([1000]);
        expect(totalOf(await reopen())).toBe(333);
    });

    test("stays whole when the sale is refused", async () => {
        const { rice, cart, reopen } = await openTill();
        await cart.add(rice);
        await refusal(cart.checkOut({ tenders: {} }), "creditNeedsCustomer");
        expect([totalOf(cart), totalOf(await reopen())]).toEqual([1000, 1000]);
    });

    test("does not let a draft that is already a sale swallow the next one", async () => {
        const { shop, rice, oil, cart, pay, reopen } = await openTill();
        const line = await cart.add(rice);
        const { head } = stateOf(cart);
        await pay();
        await cartWriter(shop).head(head.id, head);
        await cartWriter(shop).line(head.id, line.key, line);
        const restored = await reopen();
        await restored.add(oil);
        expect((await pay(restored)).total).toBe(333);
    });

    test("parks the cart in hand when another is resumed, and both stay at their location", async () => {
        const { team, shop, rice, oil, cart, reopen } = await openTill({
            locations: ["Main", "Quay"],
        });
        await cart.add(rice);
        await cart.park();
        await cart.add(oil);
        await cart.resume((await parkedBeside(shop, cart))[0].id);
        expect(await parkedBeside(shop, cart)).toMatchObject([{ names: ["Oil"], total: 333 }]);
        expect(stateOf(await reopen(team.locationId("Quay")))).toMatchObject({
            parked: 0,
            keys: [],
        });
        expect(stateOf(await reopen())).toMatchObject({ parked: 1, figures: { total: 1000 } });
    });

    test("sells again at today's prices, without what is archived", async () => {
        const { shop, rice, oil, cart, pay, reopen } = await openTill();
        await cart.add(rice, { qty: 2000 });
        await cart.add(oil);
        await cart.addAmount({ name: "Bag", amount: 5 });
        const sale = await pay();
        await saveProduct(shop, { id: rice.id, price: 1200 });
        await saveProduct(shop, { id: oil.id, archived: true });
        expect(await cart.sellAgain(sale.id)).toEqual(["Oil"]);
        expect(totalOf(await reopen())).toBe(2405);
    });
});

test("only a whole code adds a product, no scan is lost unseen, and none changes a payment", async () => {
    const { shop, oil, cart } = await openTill();
    await addProduct(shop, { name: "Cola", packs: [CARTON] });
    await addProduct(shop, { name: "Repair", sku: "FIX", price: 0 });
    await addProduct(shop, { name: "Old", sku: "OLD-1", archived: true });
    const told = [];
    const till = createTill(shop, cart, {
        added: line => told.push(`${line.name} ${line.qty}`),
        ignored: code => told.push(`not ${code}`),
        failed: error => told.push(error),
    });
    const send = code => {
        till.type(till.view.getState().text + code);
        return till.enter(till.view.getState().text);
    };
    const codes = [
        "5901234123457",
        "ZX-90817",
        "AB-12",
        "C-24",
        "48213",
        "OLD-1",
        "3*ab-1234",
        "FIX",
    ];
    for (const code of codes) await send(code);
    expect(till.view.getState()).toMatchObject({
        missed: [{ code: "ZX-90817" }, { code: "AB-12" }, { code: "48213" }, { name: "Old" }],
        unpriced: [{ product: { name: "Repair" } }],
    });
    till.type("2*oi");
    await till.tap(oil);
    await send("AB-1234");
    till.open("pay");
    await send("AB-1234");
    await till.scan("C-24");
    expect(told).toEqual([
        "Rice 1000",
        "Cola 24000",
        "Oil 3000",
        "Oil 6000",
        "not AB-1234",
        "not C-24",
    ]);
});

test("best sellers lead the till's products, for a cashier too, and voids do not count", async () => {
    const { team, shop, rice, oil } = await openTill();
    await sellUnits(shop, rice, 1);
    for (const _ of [1, 2])
        await reverse(shop, { targetId: (await sellUnits(shop, oil, 1)).id, reason: "Slip" });
    await sellUnits(shop, await addProduct(shop, { name: "Tea", tracksStock: false }), 1);
    await team.syncAll();
    const namesOn = async device =>
        (await listTillProducts(device, { locationId: here(shop) })).items.map(({ name }) => name);
    for (const device of [shop, await team.addMember("cashier")])
        expect(await namesOn(device)).toEqual(["Rice", "Tea", "Oil"]);
});
