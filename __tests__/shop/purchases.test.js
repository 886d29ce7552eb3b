import { getAccount, mergeContacts, saveContact } from "../../src/Api/contacts/contacts.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/purchasing/deliveries.js";
import { saveOrder } from "../../src/Api/purchasing/orders.js";
import { listOutbox } from "../../src/Api/sync/outbox.js";
import { reverse } from "../../src/Api/contacts/payments.js";
import {
    findInvoice,
    getDelivery,
    getOrder,
    listDeliveries,
    listOrders,
} from "../../src/Api/purchasing/purchases.js";
import { draftRestockOrder, getRestock } from "../../src/Api/purchasing/restock.js";
import { submitCount } from "../../src/Api/stock/stock.js";
import { addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const addSupplier = (shop, name) => saveContact(shop, { kind: "supplier", name });

const openShop = async () => {
    const team = await context.open();
    const shop = team.owner;
    const mill = await addSupplier(shop, "Mill");
    const rice = await addProduct(shop, { reorderLevel: 5000 });
    const goods = (units, more) => ({
        ...{ locationId: here(shop), supplierId: mill.id },
        lines: [{ productId: rice.id, qty: units * 1000, unitCost: 50 }],
        ...more,
    });
    const balance = async (device = shop) => (await getAccount(device, mill.id)).balance;
    return { team, shop, mill, rice, goods, balance };
};

test("no more of a delivery can go back than came in it", async () => {
    const { shop, goods, balance } = await openShop();
    const { id: deliveryId } = await receiveGoods(shop, goods(10));
    await returnToSupplier(shop, goods(4, { deliveryId }));
    expect(await getDelivery(shop, deliveryId)).toMatchObject({ open: 300, left: [{ qty: 6000 }] });
    await expect(returnToSupplier(shop, goods(7, { deliveryId }))).rejects.toMatchObject({
        code: "sendBackTooMuch",
        field: "lines.0.qty",
    });
    expect(await balance()).toBe(300);
});

test("a delivery is reversed only after its returns, and its payment stays as credit", async () => {
    const { team, shop, rice, goods, balance } = await openShop();
    const { id } = await receiveGoods(shop, goods(10, { tenders: { cash: 120 } }));
    const back = await returnToSupplier(shop, goods(4, { deliveryId: id }));
    const undo = targetId => reverse(shop, { targetId, reason: "Mistyped" });
    await expect(undo(id)).rejects.toMatchObject({ code: "deliveryHasReturn" });
    await undo(back.id);
    expect((await getDelivery(shop, id)).countedSince).toBe(false);
    await submitCount(shop, {
        locationId: here(shop),
        lines: [{ productId: rice.id, counted: 0 }],
    });
    expect((await getDelivery(shop, id)).countedSince).toBe(true);
    await undo(id);
    await expect(returnToSupplier(shop, goods(1, { deliveryId: id }))).rejects.toMatchObject({
        code: "alreadyReversed",
    });
    await team.syncAll();
    expect(await balance(await team.addMember("manager"))).toBe(-120);
    const { items } = await listDeliveries(shop, { kind: "delivery", locationId: here(shop) });
    expect(items).toMatchObject([{ id, reversed: true }]);
});

test.each([
    ["sendBackTooMuch", (shop, back) => returnToSupplier(shop, back)],
    [
        "alreadyReversed",
        (shop, back) => reverse(shop, { targetId: back.deliveryId, reason: "Typo" }),
    ],
])(
    "goods that another device has taken off a delivery are credited once: %s",
    async (code, act) => {
        const { team, shop, goods, balance } = await openShop();
        const { id: deliveryId } = await receiveGoods(shop, goods(10));
        await team.syncAll();
        const second = await team.addDevice(shop.account);
        await act(shop, goods(10, { deliveryId }));
        await returnToSupplier(second, goods(10, { deliveryId }));
        await team.syncAll();
        expect(await balance()).toBe(0);
        expect((await listOutbox(second)).items).toMatchObject([{ error: { code } }]);
    },
);

test("an invoice that was already entered is found until it is reversed", async () => {
    const { shop, mill, goods } = await openShop();
    const { id } = await receiveGoods(shop, goods(1, { invoiceNumber: "INV-7" }));
    expect(await findInvoice(shop, mill.id, " inv-7 ")).toMatchObject({ id });
    expect(await findInvoice(shop, mill.id, "INV-8")).toBeNull();
    await reverse(shop, { targetId: id, reason: "Twice" });
    expect(await findInvoice(shop, mill.id, "INV-7")).toBeNull();
});

test("an order is listed by what has been delivered of it", async () => {
    const { shop, goods, balance } = await openShop();
    const { id: orderId } = await saveOrder(shop, goods(10));
    const listed = async status => (await listOrders(shop, { status })).items;
    expect(await listed("draft")).toMatchObject([{ supplierName: "Mill", total: 500 }]);
    expect(await balance()).toBe(0);
    await receiveGoods(shop, goods(4, { orderId }));
    expect(await listed()).toMatchObject([{ status: "partial" }]);
    await receiveGoods(shop, goods(6, { orderId }));
    expect(await listed()).toEqual([]);
    expect(await getOrder(shop, orderId)).toMatchObject({
        status: "received",
        supplier: { balance: 500 },
    });
});

test("restocking goes to the last supplier that stands, and is not suggested twice", async () => {
    const { shop, mill, rice, goods } = await openShop();
    const locationId = here(shop);
    const [market, wrong, twin] = [
        await addSupplier(shop, "Market"),
        await addSupplier(shop, "Wrong"),
        await addSupplier(shop, "Mill 2"),
    ];
    await addProduct(shop, { name: "Salt" });
    await receiveGoods(shop, goods(5, { supplierId: market.id }));
    await receiveGoods(shop, goods(5, { supplierId: twin.id }));
    await mergeContacts(shop, { fromId: twin.id, intoId: mill.id });
    await receiveGoods(shop, goods(5, { supplierId: null }));
    const mistake = await receiveGoods(shop, goods(5, { supplierId: wrong.id }));
    await reverse(shop, { targetId: mistake.id, reason: "Mistyped" });
    await sellUnits(shop, rice, 12);

    const { groups } = await getRestock(shop, locationId);
    expect(groups).toMatchObject([
        {
            supplier: { id: mill.id },
            products: [{ name: "Rice", qty: 3000, sold: 12_000, suggested: 14_000 }],
        },
        { supplier: null, products: [{ name: "Salt", suggested: 1000 }] },
    ]);
    const order = await draftRestockOrder(shop, {
        locationId,
        supplierId: mill.id,
        products: groups[0].products,
    });
    expect(order).toMatchObject({ status: "draft", lines: [{ qty: 14_000, unitCost: 50 }] });
    expect(await getRestock(shop, locationId)).toMatchObject({
        covered: 1,
        groups: [{ supplier: null }],
    });
});
