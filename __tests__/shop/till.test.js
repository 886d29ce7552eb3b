import { listParkedCarts, saveCartHead, saveCartLine } from "../../src/Api/selling/carts.js";
import { reverse } from "../../src/Api/contacts/payments.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { getLastPrice, listSales, listShelf } from "../../src/Api/selling/till.js";
import { lineOf, lineWarnings, overLimit, quickCash } from "../../src/Rules/selling/cart.js";
import { priceLines } from "../../src/Rules/selling/pricing.js";
import { watchSightings } from "../../src/Screens/selling/scanning/sightings.js";
import { figuresOf, openCart } from "../../src/stores/cart.js";
import { saveBusiness } from "../../src/Api/business/business.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const openTill = async business => {
    const team = await context.open({ business });
    const shop = team.owner;
    const rice = await addProduct(shop, { name: "Rice", price: 1000 });
    const oil = await addProduct(shop, { name: "Oil", price: 333 });
    const cart = await openCart(shop);
    const pay = (own = cart) => own.checkOut({ locationId: here(shop), tenders: { cash: 99_999 } });
    return { team, shop, rice, oil, cart, pay };
};
const totalOf = cart => figuresOf(cart.store.getState()).total;
const namesOf = page => page.items.map(item => item.name ?? item.number);

describe("the cart", () => {
    test("keeps its running total equal to its lines, and comes back after a restart", async () => {
        const { shop, rice, oil, cart } = await openTill({ taxRate: 7250 });
        await cart.add(rice);
        await cart.add(oil);
        await cart.change(oil.id, { qty: 1500, percent: 10_000 });
        await cart.step(oil.id, 1000);
        await cart.change(rice.id, { qty: 3000, discount: 2500 });
        await cart.step(rice.id, -1000);
        const { lines, ids } = cart.store.getState();
        expect([...lines.values()].map(line => line.discount)).toEqual([2000, 83]);
        expect(figuresOf(cart.store.getState())).toEqual(
            priceLines([...lines.values()], shop.business),
        );
        expect((await openCart(shop)).store.getState()).toEqual(cart.store.getState());
        expect(ids).toEqual([oil.id, rice.id]);
        await expect(cart.change(oil.id, { percent: null, discount: 834 })).rejects.toMatchObject({
            code: "discountTooLarge",
        });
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
        await cart.add(oil);
        await cart.change(oil.id, { unitPrice: 300 });
        await cart.reprice({ [rice.id]: await getProduct(shop, rice.id), [oil.id]: oil });
        expect(await pay()).toMatchObject({
            total: 2360,
            lines: [{ unitPrice: 2000 }, { unitPrice: 300, listPrice: 333 }],
        });
    });

    test("sells once when confirmed twice, and gives a scan made meanwhile to the next cart", async () => {
        const { shop, rice, oil, cart, pay } = await openTill();
        await cart.add(rice);
        const [first, second] = await Promise.all([pay(), pay(), cart.add(oil)]);
        expect(second.id).toBe(first.id);
        expect((await listSales(shop, {})).items.map(sale => sale.total)).toEqual([1000]);
        expect(totalOf(await openCart(shop))).toBe(333);
    });

    test("stays whole when the sale is refused", async () => {
        const { shop, rice, cart } = await openTill();
        await cart.add(rice);
        await expect(cart.checkOut({ locationId: here(shop), tenders: {} })).rejects.toMatchObject({
            code: "creditNeedsCustomer",
        });
        expect([totalOf(cart), totalOf(await openCart(shop))]).toEqual([1000, 1000]);
    });

    test("does not let a draft that is already a sale swallow the next one", async () => {
        const { shop, rice, oil, cart, pay } = await openTill();
        await cart.add(rice);
        const { head, lines } = cart.store.getState();
        await pay();
        await saveCartHead(shop, head);
        await saveCartLine(shop, head.id, lines.get(rice.id));
        const restored = await openCart(shop);
        await restored.add(oil);
        expect((await pay(restored)).total).toBe(333);
    });

    test("parks the cart in hand when another is resumed", async () => {
        const { shop, rice, oil, cart } = await openTill();
        await cart.add(rice);
        await cart.park();
        await cart.add(oil);
        await cart.resume((await listParkedCarts(shop))[0].id);
        expect(await listParkedCarts(shop)).toMatchObject([{ names: ["Oil"], total: 333 }]);
        expect((await openCart(shop)).store.getState()).toMatchObject({
            parked: 1,
            ids: [rice.id],
        });
    });

    test("sells again at today's prices, without what is archived", async () => {
        const { shop, rice, oil, cart, pay } = await openTill();
        await cart.add(rice, 2000);
        await cart.add(oil);
        const sale = await pay();
        await saveProduct(shop, { id: rice.id, price: 1200 });
        await saveProduct(shop, { id: oil.id, archived: true });
        expect(await cart.sellAgain(sale.id, here(shop))).toEqual(["Oil"]);
        expect(totalOf(await openCart(shop))).toBe(2400);
    });
});

test("best sellers lead the shelf, for a cashier too, and voids do not count", async () => {
    const { team, shop, rice, oil } = await openTill();
    await sellUnits(shop, rice, 1);
    for (const _ of [1, 2])
        await reverse(shop, { targetId: (await sellUnits(shop, oil, 1)).id, reason: "Slip" });
    await team.syncAll();
    for (const device of [shop, await team.addMember("cashier")]) {
        expect(namesOf(await listShelf(device, { locationId: here(shop) }))).toEqual([
            "Rice",
            "Oil",
        ]);
    }
});

test("the last price paid skips voided sales and other customers", async () => {
    const { shop, rice, oil } = await openTill();
    const customer = await addCustomer(shop);
    const at = (unitPrice, to) =>
        sellUnits(shop, rice, 1, {
            customer: to,
            lines: [{ productId: rice.id, qty: 1000, unitPrice }],
        });
    await at(900, customer);
    await reverse(shop, { targetId: (await at(800, customer)).id, reason: "Slip" });
    await at(700, await addCustomer(shop, { name: "Other" }));
    const lastOf = ({ id }) => getLastPrice(shop, { customerId: customer.id, productId: id });
    expect(await lastOf(rice)).toEqual({ unitPrice: 900, date: shop.today() });
    expect(await lastOf(oil)).toBeNull();
});

test("sales are found by number or customer, and a cashier gets only their own", async () => {
    const { team, shop, rice } = await openTill();
    await sellUnits(shop, rice, 1);
    await sellUnits(shop, rice, 1, { customer: await addCustomer(shop) });
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    await sellUnits(cashier, rice, 1);
    await team.syncAll();
    const find = async query => namesOf(await listSales(shop, { query })).sort();
    expect(await find("1")).toEqual(["A-0001", "B-0001"]);
    expect(await find("b-0001")).toEqual(["B-0001"]);
    expect(await find("kiosk")).toEqual(["A-0002"]);
    expect(await find("%")).toEqual([]);
    expect(namesOf(await listSales(cashier, {}))).toEqual(["B-0001"]);
});

test("a line warns of short stock, expired stock and a price below cost", () => {
    const batches = [
        { expiry: "2026-01-01", qty: 1000 },
        { expiry: "2026-12-01", qty: 1000 },
    ];
    const product = { id: "p", price: 100, cost: 90, qty: 2000, batches };
    const warn = changes =>
        lineWarnings({ ...lineOf(product), ...changes }, product, {
            today: "2026-06-01",
            taxing: {},
        });
    expect(warn({ qty: 1000 })).toEqual([]);
    expect(warn({ qty: 2000 })).toEqual(["expired"]);
    expect(warn({ qty: 3000, discount: 31 })).toEqual(["short", "expired", "belowCost"]);
});

test("a limit of zero is a limit, and none is none", () => {
    expect([0, 150, null].map(creditLimit => overLimit({ balance: 100, creditLimit }, 50))).toEqual(
        [150, 0, 0],
    );
});

test("quick cash amounts are round sums above the total", () => {
    expect(quickCash(1234, "USD")).toEqual([1300, 1500, 2000]);
    expect(quickCash(2000, "USD")).toEqual([5000, 10_000, 50_000]);
    expect(quickCash(18_400, "JPY")).toEqual([18_500, 19_000, 20_000]);
});

test("a code counts again only after it has left the camera's view", () => {
    const see = watchSightings();
    expect([0, 1000, 2000, 4000].map(at => see(["a"], at))).toEqual([["a"], [], [], ["a"]]);
    expect(see(["a", "b", "b"], 4100)).toEqual(["b"]);
});
