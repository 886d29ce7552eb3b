import { mergeContacts, saveContact, unmergeContact } from "../../src/Api/contacts.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/deliveries.js";
import { saveExpense } from "../../src/Api/expenses.js";
import { listOpenBills } from "../../src/Api/ledger.js";
import { saveOrder } from "../../src/Api/orders.js";
import { recordPayment, reverse, writeOff } from "../../src/Api/payments.js";
import { saveProduct } from "../../src/Api/products.js";
import { returnGoods, sell } from "../../src/Api/selling.js";
import { adjustStock, convertStock, submitCount, transferStock } from "../../src/Api/stock.js";
import { addDays } from "../../src/Rules/dates.js";

/** What people do, as `[weight, action]`. Each picks among what its own device knows. */
export const tradeOn = (shop, { between, oneIn, pick }) => {
    const any = async (table, where = "1") =>
        pick(await shop.db.all(`SELECT id FROM ${table} WHERE ${where} ORDER BY key`))?.id;
    const product = () => any("products");
    const contact = (kind = pick(["customer", "customer", "supplier"])) =>
        any("contacts", `kind = '${kind}'`);
    const recent = async kinds =>
        pick(
            await shop.db.all(
                `SELECT id FROM documents WHERE kind IN (${kinds}) ORDER BY key DESC LIMIT 4`,
            ),
        )?.id;
    const qty = () => pick([1000, 1000, 2000, 5000, 375]);
    const goods = async () => ({ productId: await product(), qty: qty() });
    const expiry = () => addDays(shop.today(), pick([-5, 10, 90]));
    const method = () => pick(["cash", "card", "transfer"]);
    const locationId = pick(shop.locations)?.id;

    const sale = async () => {
        const customerId = oneIn(3) ? null : await contact("customer");
        const lines = [await goods(), { ...(await goods()), discount: between(0, 9) }];
        const tenders = customerId
            ? { cash: between(0, 300), card: between(0, 20) }
            : { cash: 99_000 };
        return sell(shop, {
            locationId,
            customerId,
            lines: lines.slice(0, between(1, 2)),
            tenders,
        });
    };

    const payment = async () => {
        const contactId = await contact();
        const bills = contactId ? await listOpenBills(shop, contactId) : [];
        return recordPayment(shop, {
            ...{ locationId, contactId, amount: between(1, 900), method: method() },
            direction: oneIn(5) ? pick(["in", "out"]) : undefined,
            billIds: bills.filter(() => oneIn(2)).map(bill => bill.id),
        });
    };

    const delivery = async () =>
        receiveGoods(shop, {
            locationId,
            supplierId: oneIn(4) ? null : await contact("supplier"),
            orderId: oneIn(4) ? await any("orders") : null,
            lines: [{ ...(await goods()), unitCost: between(30, 90), expiry: expiry() }],
            tenders: { cash: pick([0, 10]) },
        });

    const productFields = () => ({ sku: `SKU-${between(1, 12)}`, price: between(100, 400) });

    return [
        [12, sale],
        [6, payment],
        [4, delivery],
        [3, async () => reverse(shop, { targetId: await recent("'sale'"), reason: "Mistake" })],
        [
            2,
            async () => {
                const targetId = await recent(
                    "'payment', 'writeOff', 'delivery', 'supplierReturn'",
                );
                return reverse(shop, { targetId, reason: "Mistake" });
            },
        ],
        [
            4,
            async () =>
                returnGoods(shop, {
                    ...{ locationId, saleId: await recent("'sale'"), restock: !oneIn(3) },
                    lines: [{ line: 0, qty: pick([375, 1000]) }],
                    method: pick(["cash", "card", "account"]),
                }),
        ],
        [
            2,
            async () =>
                writeOff(shop, { locationId, contactId: await contact(), amount: between(1, 200) }),
        ],
        [
            1,
            async () =>
                returnToSupplier(shop, {
                    locationId,
                    supplierId: await contact("supplier"),
                    lines: [await goods()],
                }),
        ],
        [
            2,
            async () =>
                adjustStock(shop, {
                    ...{
                        locationId,
                        productId: await product(),
                        reason: "other",
                        expiry: expiry(),
                    },
                    qty: qty() * pick([1, -1]),
                }),
        ],
        [
            1,
            async () =>
                transferStock(shop, {
                    ...(await goods()),
                    locationId,
                    toLocationId: pick(shop.allLocations).id,
                }),
        ],
        [
            1,
            async () =>
                convertStock(shop, {
                    ...(await goods()),
                    locationId,
                    targetId: await product(),
                    targetQty: qty(),
                }),
        ],
        [
            3,
            async () => {
                const at = shop.now() - between(0, 3) * 60_000;
                return submitCount(shop, {
                    locationId,
                    lines: [{ productId: await product(), counted: qty(), at }],
                });
            },
        ],
        [
            2,
            () =>
                saveProduct(shop, {
                    ...productFields(),
                    name: "Goods",
                    cost: 40,
                    tracksExpiry: oneIn(2),
                }),
        ],
        [
            2,
            async () =>
                saveProduct(shop, {
                    id: await product(),
                    ...pick([productFields(), { cost: between(20, 70) }]),
                }),
        ],
        [
            1,
            () =>
                saveContact(shop, {
                    kind: pick(["customer", "supplier"]),
                    name: `Shop ${between(1, 99)}`,
                }),
        ],
        [
            2,
            async () =>
                saveContact(shop, {
                    id: await contact(),
                    ...pick([{ opening: between(-500, 500) }, { termsDays: between(0, 40) }]),
                }),
        ],
        [
            2,
            async () =>
                mergeContacts(shop, {
                    fromId: await contact("customer"),
                    intoId: await contact("customer"),
                }),
        ],
        [1, async () => unmergeContact(shop, await contact("customer"))],
        [
            1,
            async () =>
                saveExpense(shop, {
                    ...{ locationId, category: "Rent", amount: between(1, 500) },
                    id: oneIn(2) ? await any("expenses") : undefined,
                }),
        ],
        [
            1,
            async () =>
                saveOrder(shop, {
                    locationId,
                    supplierId: await contact("supplier"),
                    lines: [await goods()],
                }),
        ],
    ];
};
