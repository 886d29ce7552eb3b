import fc from "fast-check";
import { saveBusiness } from "../../src/Api/business/business.js";
import { getAccount, saveContact } from "../../src/Api/contacts/contacts.js";
import { reverse } from "../../src/Api/contacts/payments.js";
import { closeBooks, reopenBooks } from "../../src/Api/money/closingBooks.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/purchasing/deliveries.js";
import { saveOrder } from "../../src/Api/purchasing/orders.js";
import { getDelivery, listDeliveries } from "../../src/Api/purchasing/purchases.js";
import { draftRestockOrder, getRestock } from "../../src/Api/purchasing/restock.js";
import { quoteSendingBack } from "../../src/Api/purchasing/sendingBack.js";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { sum } from "../../src/Rules/arithmetic.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import * as bills from "../../src/Rules/purchasing/bill.js";
import { addProduct, here, sellUnits, withServer } from "../support/shop.js";

const site = withServer();
const CARTON = {
    id: "carton",
    name: "Carton",
    size: 24_000,
    price: 2000,
    barcode: null,
    prices: {},
};

const openShop = async (business, fields) => {
    const time = { now: Date.parse("2025-03-10T09:00:00Z") };
    const team = await site.open({ business, clock: () => time.now });
    const shop = team.owner;
    const mill = await saveContact(shop, { kind: "supplier", name: "Mill" });
    const rice = await addProduct(shop, fields);
    const bill = (lines, more) => ({
        ...{ locationId: here(shop), supplierId: mill.id, ...more },
        lines: lines.map(line => ({ productId: rice.id, ...line })),
    });
    const figures = async () => ({
        ...(await getProduct(shop, rice.id, here(shop))),
        balance: (await getAccount(shop, mill.id)).balance,
        taxPaid: (await getProfitAndLoss(shop, { to: "2025-03-10" })).taxPaid,
    });
    return { time, team, shop, mill, rice, bill, figures };
};

test("a bill's total is exactly its goods' cost and the tax claimed, and no line costs less than nothing", () => {
    const amount = fc.nat(10 ** 9);
    const line = fc.oneof(
        fc.record({ qty: fc.integer({ min: 1, max: 10 ** 6 }), unitCost: fc.nat(10 ** 6) }),
        fc.record({ qty: fc.constant(1000), amount: fc.oneof(fc.nat(3), amount) }),
    );
    const bill = fc.record({
        ...{ lines: fc.array(line, { minLength: 1 }), taxClaimed: fc.boolean() },
        ...{ discount: amount, charges: amount, tax: amount },
    });
    const holds = given => {
        const most = bills.linesTotal(given.lines) + given.charges;
        const one = { ...given, discount: Math.min(given.discount, most) };
        const values = bills.lineValues(one);
        expect(sum(values) + bills.claimedTax(one)).toBe(bills.checkBill(one));
        expect(Math.min(...values)).toBeGreaterThanOrEqual(0);
    };
    fc.assert(fc.property(bill, holds), { seed: 13 });
});

test.each([
    ["a tax rate", { taxRate: 10_000 }, { value: 1100, taxPaid: 110 }],
    ["a tax number", { taxNumber: "P051" }, { value: 1100, taxPaid: 110 }],
    ["neither", {}, { value: 1210, taxPaid: 0 }],
])("a bill's tax in a business with %s, which the bill keeps", async (_, details, expected) => {
    const { time, team, shop, bill, figures } = await openShop();
    await saveBusiness(shop, details);
    const extras = { discount: 50, charges: 150, tax: 110 };
    const came = await receiveGoods(
        shop,
        bill([{ qty: 10_000, free: 2000, unitCost: 100 }], extras),
    );
    expect(await figures()).toMatchObject({ ...expected, qty: 12_000, balance: 1210 });

    await saveBusiness(shop, { taxRate: expected.taxPaid ? 0 : 5000, taxNumber: null });
    const back = await returnToSupplier(shop, bill([{ qty: 3000 }], { deliveryId: came.id }));
    await team.syncAll();
    expect(await figures()).toMatchObject({
        balance: 880,
        ...(expected.taxPaid ? { value: 800, taxPaid: 80 } : { value: 880, taxPaid: 0 }),
    });

    time.now += 40 * DAY_MS;
    for (const { id } of [back, came]) await reverse(shop, { targetId: id, reason: "Twice" });
    expect(await figures()).toMatchObject({ qty: 0, value: 0, balance: 0, taxPaid: 0 });
});

test("a bill that cannot be right is refused at its field", async () => {
    const { shop, bill } = await openShop();
    const line = { qty: 1000, unitCost: 100 };
    await closeBooks(shop, { date: "2025-03-05" });
    for (const [given, code, field] of [
        [bill([line], { discount: 101 }), "billDiscountTooLarge", "discount"],
        [bill([line], { charges: -1 }), "notNegative", "charges"],
        [bill([line, { ...line, qty: 0 }]), "aboveZero", "lines.1.qty"],
        [bill([{ ...line, unitCost: null }]), "required", "lines.0.unitCost"],
        [bill([line], { date: "2025-03-11" }), "futureDate", "date"],
        [bill([line], { date: "1925-03-09" }), "impossibleYear", "date"],
        [bill([line], { date: "2025-03-05" }), "booksClosed", "date"],
    ]) {
        await expect(receiveGoods(shop, given)).rejects.toMatchObject({ code, field });
    }
    await expect(closeBooks(shop, { date: "2025-03-10" })).rejects.toMatchObject({
        code: "closeTooLate",
    });
    await reopenBooks(shop);
    expect(await receiveGoods(shop, bill([line], { date: "2025-03-05" }))).toMatchObject({
        date: "2025-03-05",
        due: "2025-04-04",
    });
});

test("goods go back at what that supplier last charged, and more than that is asked about", async () => {
    const { shop, bill, figures } = await openShop({ taxRate: 10_000 });
    const market = await saveContact(shop, { kind: "supplier", name: "Market" });
    await receiveGoods(shop, bill([{ qty: 7000, amount: 2000 }], { tax: 200 }));
    await receiveGoods(shop, bill([{ qty: 10_000, unitCost: 900 }], { supplierId: market.id }));
    const quote = line => quoteSendingBack(shop, bill([line]));
    expect(await quote({ qty: 7000, unitCost: 286 })).toMatchObject({ beyond: [], dearer: [] });
    expect(await quote({ qty: 8000, unitCost: 287 })).toMatchObject({
        beyond: [{ left: 7000 }],
        dearer: [{ charged: 286 }],
    });
    expect(await returnToSupplier(shop, bill([{ qty: 7000 }]))).toMatchObject({ total: 2200 });
    expect(await figures()).toMatchObject({ value: 9000, balance: 0, taxPaid: 0 });
});

test("goods from a delivery leave its own batches, and others the batch that is chosen", async () => {
    const { team, shop, bill, figures } = await openShop({}, { tracksExpiry: true });
    const batch = (expiry, units, unitCost) => ({ expiry, qty: units * 1000, unitCost });
    await receiveGoods(shop, bill([batch("2025-04-01", 4, 50)]));
    const { id: deliveryId } = await receiveGoods(
        shop,
        bill([batch("2026-01-01", 5, 50), batch("2027-01-01", 5, 90)]),
    );
    const sendBack = (line, more) => returnToSupplier(shop, bill([line], more));
    expect(await sendBack(batch("2027-01-01", 2), { deliveryId })).toMatchObject({ total: 180 });
    await sendBack({ qty: 1000 }, { deliveryId });
    await sendBack(batch("2026-01-01", 1));
    expect((await figures()).batches.map(one => one.qty)).toEqual([4000, 3000, 3000]);
    expect((await getDelivery(shop, deliveryId)).left).toMatchObject([
        { qty: 4000 },
        { qty: 3000 },
    ]);
    await sendBack({ qty: 8000 }, { deliveryId, moreThanCame: true });
    await team.syncAll();
    expect(shop.sync.status).toMatchObject({ pending: 0, refused: 0 });
});

test("Restock orders whole packs at the last price, from a supplier who is not archived", async () => {
    const { shop, mill, rice, bill } = await openShop({}, { packs: [CARTON], reorderLevel: 5000 });
    const gone = await saveContact(shop, { kind: "supplier", name: "Closed down" });
    await receiveGoods(shop, bill([{ qty: 24_000, pack: CARTON, unitCost: 1450 }]));
    await receiveGoods(shop, bill([{ qty: 2000, unitCost: 90 }], { supplierId: gone.id }));
    await saveContact(shop, { id: gone.id, archived: true });
    await sellUnits(shop, rice, 25);
    const [{ supplier, products }] = (await getRestock(shop, here(shop))).groups;
    expect(supplier.id).toBe(mill.id);
    const order = await draftRestockOrder(shop, { ...bill([]), products });
    expect(order.lines).toMatchObject([{ qty: 48_000, pack: { name: "Carton" }, unitCost: 1450 }]);

    await receiveGoods(shop, bill([{ qty: 5000 }], { orderId: order.id }));
    await expect(saveOrder(shop, { id: order.id, supplierId: gone.id })).rejects.toMatchObject({
        code: "orderSupplierFixed",
    });
});

test("deliveries are found by period, supplier, invoice, reference and product", async () => {
    const { shop, mill, rice, bill } = await openShop();
    const lines = [{ qty: 1000 }];
    await receiveGoods(shop, bill(lines, { date: "2025-02-01", invoiceNumber: "INV_7" }));
    await saveProduct(shop, { id: rice.id, name: "Café" });
    await receiveGoods(
        shop,
        bill(lines, { supplierId: null, tenders: { card: 5 }, reference: "QX9" }),
    );
    await saveContact(shop, { id: mill.id, name: "Valley Flour" });
    const found = async options =>
        (await listDeliveries(shop, { kind: "delivery", locationId: here(shop), ...options })).items
            .map(doc => doc.number.at(-1))
            .join("");
    for (const [options, numbers] of [
        [{}, "21"],
        [{ to: "2025-02-28" }, "1"],
        [{ query: "inv_7 valley rice" }, "1"],
        [{ query: "cafe qx9" }, "2"],
        [{ query: "%" }, ""],
    ]) {
        expect(await found(options)).toBe(numbers);
    }
});
