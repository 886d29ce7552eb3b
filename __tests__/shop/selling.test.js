import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { saveBusiness } from "../../src/Api/business/business.js";
import { getContact } from "../../src/Api/contacts/contacts.js";
import { saveStaff } from "../../src/Api/counter/staff.js";
import { getDocument } from "../../src/Api/documents.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { getCashPosition, getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { listParkedCarts } from "../../src/Api/selling/carts.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { getCartProducts } from "../../src/Api/selling/till.js";
import { addDays } from "../../src/Rules/dates.js";
import { takingsDifference } from "../../src/Rules/selling/pricing.js";
import { cartAt } from "../../src/stores/cart.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();
const refusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });

/** Ten of a product that cost 50 and sell at 100: two that expire in `days`, and eight that keep. */
const openShop = async (business, days = 5) => {
    const team = await context.open({ business });
    const shop = team.owner;
    const milk = await addProduct(shop, { name: "Milk", tracksExpiry: true });
    const [soon, late] = [days, 90].map(ahead => addDays(shop.today(), ahead));
    await receiveGoods(shop, {
        locationId: here(shop),
        date: addDays(shop.today(), -3),
        lines: [
            { productId: milk.id, qty: 2000, unitCost: 50, expiry: soon },
            { productId: milk.id, qty: 8000, unitCost: 50, expiry: late },
        ],
    });
    return { team, shop, milk, soon, late, cart: await cartAt(shop, here(shop)) };
};

describe("a correction", () => {
    test("refills the cart as it was, and replaces the sale at its own moment", async () => {
        const { team, shop, milk, soon, late, cart } = await openShop({ taxRate: 10_000 });
        const [wrong, right] = [await addCustomer(shop), await addCustomer(shop, { name: "Quay" })];
        const yesterday = addDays(shop.today(), -1);
        await cart.add(milk, { qty: 3000, unitPrice: 110, discount: 10 });
        await cart.setCustomer(wrong.id);
        await cart.setExtras({ discount: 20, note: "Van 2", date: yesterday });
        const first = await cart.checkOut({ tenders: { cash: 100 } });
        await saveProduct(shop, { id: milk.id, name: "Whole milk", price: 150, taxRate: 0 });
        await saveBusiness(shop, { taxRate: 20_000, roundTo: 100 });

        await cart.correct(first.id);
        expect(cart.store.getState()).toMatchObject({
            figures: { total: 330, taxes: first.taxes },
            head: { payment: { way: "credit", amounts: { cash: 100 } } },
        });
        expect((await getDocument(shop, first.id)).reversed).toBe(false);
        await cart.step(cart.store.getState().keys[0], -2);
        await cart.setCustomer(right.id);
        const second = await cart.checkOut({ tenders: { card: 30 } });
        expect(second).toMatchObject({
            ...{
                at: first.at,
                date: yesterday,
                total: 88,
                note: "Van 2",
                correctsNumber: first.number,
            },
            lines: [{ name: "Milk", unitPrice: 110, batches: [{ expiry: soon, qty: 1000 }] }],
        });
        expect(takingsDifference(second, first)).toEqual({ cash: -100, card: 30 });

        await team.syncAll();
        for (const device of [shop, await team.addMember("manager")]) {
            expect((await getDocument(device, first.id)).reversal.correctedBy).toBe(second.id);
            expect((await getContact(device, wrong.id)).balance).toBe(0);
            expect((await getContact(device, right.id)).balance).toBe(58);
            expect((await getProduct(device, milk.id, here(shop))).batches).toEqual([
                { expiry: soon, qty: 1000 },
                { expiry: late, qty: 8000 },
            ]);
            expect(
                await getProfitAndLoss(device, { from: yesterday, to: yesterday }),
            ).toMatchObject({ sales: 88, tax: 8, grossProfit: 30 });
        }
    });

    test("is made once, by a manager, of an open day's sale with no return", async () => {
        const { team, shop, milk, cart } = await openShop();
        const sale = await sellUnits(shop, milk, 2);
        const returned = await sellUnits(shop, milk, 2);
        const closed = await sellUnits(shop, milk, 1, { date: addDays(shop.today(), -2) });
        await returnGoods(shop, {
            saleId: returned.id,
            locationId: here(shop),
            lines: [{ line: 0, qty: 1000 }],
        });
        await saveBusiness(shop, { closedThrough: closed.date });
        await team.syncAll();
        const [manager, cashier] = [
            await team.addMember("manager"),
            await team.addMember("cashier"),
        ];
        const correct = (device, { id }, units = 1) =>
            sellUnits(device, milk, units, { corrects: id });
        await refusal(correct(cashier, await sellUnits(cashier, milk, 1)), "forbidden");
        for (const attempt of [doc => correct(shop, doc), doc => cart.correct(doc.id)]) {
            await refusal(attempt(returned), "saleHasReturn");
            await refusal(attempt(closed), "booksClosed");
        }

        await correct(shop, sale);
        await correct(manager, sale, 3);
        await team.syncAll();
        expect([shop, manager].map(device => device.sync.status.refused)).toEqual([0, 1]);
        expect((await getProfitAndLoss(shop, {})).sales).toBe(400);
    });
});

test("a debtor's surplus is paid with the sale, once, or neither is written", async () => {
    const { team, shop, milk } = await openShop();
    const customer = await addCustomer(shop);
    await sellUnits(shop, milk, 3, { customer });
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    const paying = {
        id: "visit",
        customer,
        tenders: { cash: 150 },
        toDebt: { method: "cash", amount: 250 },
    };
    await refusal(sellUnits(cashier, milk, 1, paying), "forbidden");
    expect([await getDocument(cashier, "visit"), cashier.sync.status.pending]).toEqual([null, 0]);

    await sellUnits(shop, milk, 1, paying);
    expect(await sellUnits(shop, milk, 1, paying)).toMatchObject({
        toDebt: 250,
        change: 50,
        balanceBefore: 300,
    });
    await team.syncAll();
    expect((await getContact(cashier, customer.id)).balance).toBe(50);
    expect((await getCashPosition(shop)).position).toBe(350);
});

test("staff keep to the owner's limits, see no cost, and find their own cart waiting", async () => {
    const { shop, milk, cart } = await openShop({}, -1);
    const customer = await addCustomer(shop, { creditLimit: 150 });
    const cashierLimits = {
        fixedPrices: true,
        mostDiscount: 10_000,
        keepCreditLimits: true,
        noExpiredStock: true,
    };
    await saveBusiness(shop, { cashierLimits });
    await shop.counter.setPin("9999");
    const { id: staffId } = await saveStaff(shop, { name: "Ama", pin: "1111" });
    const handOver = async person => {
        await shop.counter.lock();
        await shop.counter.unlock(person);
        return cartAt(shop, here(shop));
    };
    await cart.add(milk, { qty: 4000 });

    const hers = await handOver({ staffId, pin: "1111" });
    expect(hers.store.getState()).toMatchObject({ keys: [], parked: 1 });
    const cheap = [{ productId: milk.id, qty: 1000, unitPrice: 95 }];
    await refusal(sellUnits(shop, milk, 1, { lines: cheap }), "priceLimit");
    await refusal(sellUnits(shop, milk, 2, { discount: 30 }), "discountLimit");
    await refusal(sellUnits(shop, milk, 2, { customer }), "creditLimitKept");
    await refusal(sellUnits(shop, milk, 9), "expiredLimit");
    expect(await sellUnits(shop, milk, 1, { customer, discount: 10 })).toMatchObject({
        total: 90,
        staffId,
    });
    const { [milk.id]: shown } = await getCartProducts(shop, [milk.id], here(shop));
    expect([shown.qty, shown.cost, shown.costs]).toEqual([9000, undefined, null]);
    await hers.add(milk);

    const { head, figures } = (await handOver({ pin: "9999" })).store.getState();
    expect(figures.total).toBe(400);
    expect(await listParkedCarts(shop, { locationId: here(shop), inHand: head.id })).toMatchObject([
        { total: 100, leftBy: "Ama" },
    ]);
});

test("the export gives tax by rate, less returns, and each method by its name", async () => {
    const { team, shop, milk, cart } = await openShop({ country: "IN", taxRate: 18_000 });
    await saveBusiness(shop, { taxNumber: "33B", methods: [{ id: "m_upi", name: "UPI" }] });
    await cart.add(milk, { qty: 2000 });
    await cart.add(await addProduct(shop, { price: 4550, taxRate: 5000, taxCode: "1006" }));
    const sale = await cart.checkOut({ tenders: { m_upi: 5014 }, references: { m_upi: "Q7" } });
    await returnGoods(shop, {
        saleId: sale.id,
        locationId: here(shop),
        lines: [{ line: 0, qty: 1000 }],
    });
    await team.syncAll();
    const request = { method: "post", url: "/export", data: {}, responseType: "arraybuffer" };
    const files = unzipSync(await shop.request(request));
    const cells = (name, ...headings) =>
        Papa.parse(strFromU8(files[`${name}.csv`]).trim(), { header: true }).data.map(row =>
            headings.map(heading => row[heading]).join(" "),
        );
    expect(
        cells("sale-taxes", "Rate (%)", "Taxable amount", "Tax", "CGST").map(row =>
            row.split(" ").map(Number),
        ),
    ).toEqual([
        [5, 45.5, 2.28, 1.14],
        [18, 2, 0.36, 0.18],
        [18, -1, -0.18, -0.09],
    ]);
    expect(cells("sale-payments", "Method", "Amount", "Reference")).toEqual(["UPI 50.14 Q7"]);
});
