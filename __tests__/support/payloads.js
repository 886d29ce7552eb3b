import { receiveGoods, returnToSupplier } from "../../src/Api/deliveries.js";
import { recordPayment, writeOff } from "../../src/Api/payments.js";
import { utcDayOf } from "../../src/Rules/dates.js";
import { newId, reversalId } from "../../src/Rules/ids.js";
import { addCustomer, addProduct, sellUnits } from "./shop.js";

export const pushItems = async (shop, items) =>
    (await shop.request({ method: "post", url: "/sync/push", data: { items } })).results;

const stampNow = () => ({ at: Date.now(), date: utcDayOf(Date.now()), deviceId: "T" });

/** An outbox item for one unit at 100, on credit if it has a `contactId`. */
export const saleItem = (productId, fields) => ({
    id: newId(Date.now()),
    op: "sale",
    payload: {
        ...stampNow(),
        number: "T-1",
        lines: [{ productId, name: "Rice", qty: 1000, unitPrice: 100, discount: 0, taxable: true }],
        ...{ taxRate: 0, pricesIncludeTax: false, total: 100 },
        tenders: { cash: fields.contactId ? 0 : 100 },
        ...fields,
    },
});

/** A valid outbox item for every operation, named "op" or "op case". */
const payloadsFor = known => {
    const { locationId, product, customer, supplier, bills, targets } = known;
    const stamp = stampNow();
    const here = { locationId, number: "T-1" };
    const goods = { productId: product.id, name: product.name, qty: 1000 };
    const lines = [{ ...goods, unitCost: 50, expiry: "2030-01-01" }];
    const money = { ...here, amount: 10, method: "cash", settles: [] };
    const withCustomer = { contactId: customer.id, party: "customer" };
    const withSupplier = { contactId: supplier.id, party: "supplier", contactName: supplier.name };
    const create = (patch, extra) => ({ rowId: newId(), isNew: true, patch, ...extra });
    const opening = { amount: 5, date: stamp.date };
    const newCustomer = { kind: "customer", name: "New" };

    const payloads = {
        sale: saleItem(product.id, { locationId, contactId: customer.id }).payload,
        saleReturn: {
            ...{ ...here, saleId: bills[0].id, lines: [{ line: 0, qty: 1000 }], restock: true },
            ...{ method: "account", total: 100, tax: 0, refund: 0 },
        },
        ...Object.fromEntries(
            Object.entries(targets).map(([kind, doc]) => [
                `reverse ${kind}`,
                { targetId: doc.id, reason: "Typo" },
            ]),
        ),
        "payment fromCustomer": { ...money, ...withCustomer, direction: "in" },
        "payment toCustomer": { ...money, ...withCustomer, direction: "out" },
        "payment toSupplier": { ...money, ...withSupplier, direction: "out" },
        "payment float": { ...money, direction: "in" },
        writeOff: {
            ...money,
            ...withCustomer,
            settles: [{ id: bills[1].id, contactId: customer.id, amount: 10 }],
        },
        delivery: { ...here, ...withSupplier, lines, tenders: { cash: 5 } },
        supplierReturn: { ...here, ...withSupplier, lines },
        adjust: {
            ...here,
            ...goods,
            reason: "loss",
            batches: [{ expiry: "2030-01-01", qty: 500 }],
        },
        transfer: { ...here, ...goods, toLocationId: known.otherLocationId },
        convert: {
            ...here,
            ...goods,
            targetId: known.otherProduct.id,
            targetName: "Bag",
            targetQty: 2000,
        },
        count: { ...here, lines: [{ ...goods, at: stamp.at, counted: 3000, expected: 1000 }] },
        "saveContact newCustomer": create(newCustomer),
        "saveContact withLimit": create({ ...newCustomer, creditLimit: 5 }),
        "saveContact withOpening": create(newCustomer, { opening }),
        "saveContact newSupplier": create({ kind: "supplier", name: "New" }),
        "saveContact edit": { rowId: customer.id, isNew: false, patch: { name: "Other" } },
        importContacts: {
            party: "customer",
            contacts: [{ id: newId(), patch: { name: "New" }, opening }],
        },
        mergeContact: { contactId: known.otherCustomer.id, intoId: customer.id },
        remindContact: { contactId: customer.id },
        saveProduct: create({ name: "New", sku: newId(), barcode: newId(), price: 5, cost: 1 }),
        saveCategory: create({ name: "New" }),
        saveOrder: create({ ...here, supplierId: supplier.id, lines }),
        saveExpense: create({ locationId, category: "Rent", amount: 5, date: stamp.date }),
        saveLocation: create({ name: "New" }),
        saveBusiness: { rowId: known.businessId, isNew: false, patch: { receiptFooter: "Thanks" } },
    };
    return Object.fromEntries(
        Object.entries(payloads).map(([name, payload]) => {
            const [op] = name.split(" ");
            const id = op === "reverse" ? reversalId(payload.targetId) : newId(stamp.at);
            return [name, { id, op, payload: { ...stamp, ...payload } }];
        }),
    );
};

/** Fresh records at a location, and a valid payload for every case that refers to them. */
export const itemsAt = async (team, name) => {
    const shop = team.owner;
    const locationId = team.locationId(name);
    const product = await addProduct(shop);
    const customer = await addCustomer(shop);
    const supplier = await addCustomer(shop, { kind: "supplier" });
    const goods = {
        locationId,
        supplierId: supplier.id,
        lines: [{ productId: product.id, qty: 1000 }],
    };
    const onCredit = () => sellUnits(shop, product, 2, { customer, locationId });
    const money = { locationId, contactId: customer.id, amount: 10 };
    await onCredit();
    const known = {
        ...{ locationId, product, customer, supplier, businessId: team.businessId },
        otherLocationId: team.locationId(name === "Main" ? "Branch" : "Main"),
        otherProduct: await addProduct(shop),
        otherCustomer: await addCustomer(shop),
        bills: [await onCredit(), await onCredit()],
        targets: {
            sale: await onCredit(),
            payment: await recordPayment(shop, money),
            writeOff: await writeOff(shop, money),
            delivery: await receiveGoods(shop, goods),
            supplierReturn: await returnToSupplier(shop, goods),
        },
    };
    await team.syncAll([shop]);
    return payloadsFor(known);
};
