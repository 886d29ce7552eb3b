import { saveLocation } from "../../src/Api/business/business.js";
import { getContact } from "../../src/Api/contacts/contacts.js";
import { insistFixed } from "../../src/Api/sync/fixing.js";
import * as outbox from "../../src/Api/sync/outbox.js";
import { reverse } from "../../src/Api/contacts/payments.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { setPlan } from "../../src/Api/business/team.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const itemsOf = async shop => (await outbox.listOutbox(shop)).items;
const moneyOf = shop =>
    shop.db
        .get(`SELECT total(amount) FILTER (WHERE measure = 'takings' AND key = 'cash') AS cashSales,
        total(amount) FILTER (WHERE measure = 'paidOut' AND key = 'cash') AS cashOut,
        total(amount) FILTER (WHERE measure = 'paidOut' AND key = 'card') AS cardOut FROM days`);

/** Two devices of one owner. `first` syncs first, so a clash is refused on `second`. */
const twoDevices = async options => {
    const team = await context.open(options);
    const second = await team.addDevice(team.accounts[0]);
    const sync = () => team.syncAll([team.owner, second]);
    return { team, first: team.owner, second, sync };
};

const withClashingProduct = async (fields = { sku: "TEA" }) => {
    const devices = await twoDevices();
    await addProduct(devices.first, { name: "Green tea", ...fields });
    const product = await addProduct(devices.second, { name: "Black tea", ...fields });
    return { ...devices, product };
};

describe("the list", () => {
    test("counts failed tries, and lets nobody discard what may have arrived", async () => {
        const { owner } = await context.open();
        await addProduct(owner);
        context.server.switches.offline = true;
        await owner.sync.run();
        await expect(outbox.syncNow(owner)).rejects.toMatchObject({ code: "offline" });
        context.server.switches.offline = false;
        const [item] = await itemsOf(owner);
        expect(item).toMatchObject({ state: "pending", attempts: 2, error: { code: "offline" } });
        for (const action of [outbox.discardItem, outbox.retryItem, outbox.saveAsArchived]) {
            await expect(action(owner, item.seq)).rejects.toMatchObject({ code: "notFlagged" });
        }
    });

    test("gives a refusal's reason and its remedies", async () => {
        const { second, sync } = await withClashingProduct();
        await sync();
        expect(await itemsOf(second)).toMatchObject([
            {
                state: "refused",
                error: { message: "The SKU TEA already belongs to Green tea." },
                remedies: { edit: "product", archive: true, payOut: 0 },
            },
        ]);
    });
});

describe("fixing by editing", () => {
    test("keeps an edit that waited behind the refused product", async () => {
        const { first, second, sync, product } = await withClashingProduct();
        await saveProduct(second, { id: product.id, price: 175 });
        await sync();
        expect((await itemsOf(second)).map(item => item.state)).toEqual(["refused", "waiting"]);
        const fixWith = async fields => {
            await saveProduct(second, { id: product.id, ...fields });
            await insistFixed(second, "product", product.id);
        };
        for (const fields of [{}, { name: "Red tea" }]) {
            await expect(fixWith(fields)).rejects.toMatchObject({ code: "skuTaken", field: "sku" });
        }
        await fixWith({ sku: "TEA-2" });
        await sync();
        expect(await itemsOf(second)).toEqual([]);
        expect(await getProduct(first, product.id)).toMatchObject({ sku: "TEA-2", price: 175 });
    });

    test("does not undo a later edit with the refused one's other fields", async () => {
        const { first, second, sync } = await twoDevices();
        const { id } = await addProduct(first);
        await sync();
        await addProduct(first, { name: "Tea", sku: "TEA" });
        await saveProduct(second, { id, sku: "TEA", price: 500, unit: "kg" });
        await saveProduct(second, { id, price: 700 });
        await sync();
        await saveProduct(second, { id, sku: "RICE" });
        await sync();
        expect(await itemsOf(second)).toEqual([]);
        for (const shop of [first, second]) {
            expect(await getProduct(shop, id)).toMatchObject({
                sku: "RICE",
                price: 700,
                unit: "kg",
            });
        }
    });
});

describe("retrying", () => {
    test("is refused again until the cause has gone", async () => {
        const { first, second, sync, product } = await withClashingProduct();
        await sync();
        const [{ seq }] = await itemsOf(second);
        await outbox.retryItem(second, seq);
        await sync();
        expect(await itemsOf(second)).toMatchObject([{ state: "refused", attempts: 2 }]);
        const rival = await first.db.get("SELECT id FROM products");
        await saveProduct(first, { id: rival.id, sku: "GREEN" });
        await outbox.retryRefused(second);
        await sync();
        expect(await getProduct(first, product.id)).toMatchObject({ sku: "TEA" });
    });
});

describe("discarding", () => {
    test("takes a new product away with its edits", async () => {
        const { second, sync, product } = await withClashingProduct();
        await saveProduct(second, { id: product.id, price: 175 });
        await sync();
        await outbox.discardItem(second, (await itemsOf(second))[0].seq);
        expect(await getProduct(second, product.id)).toBeNull();
        expect(second.sync.status).toMatchObject({ pending: 0, refused: 0 });
    });
});

describe("saving as archived", () => {
    test("keeps a product that was sold, without the codes that are taken", async () => {
        const codes = { sku: "TEA", barcode: "4006381333931" };
        const { first, second, sync, product } = await withClashingProduct(codes);
        await sellUnits(second, product, 3);
        await sync();
        const [{ seq }] = await itemsOf(second);
        await expect(outbox.discardItem(second, seq)).rejects.toMatchObject({ code: "inUse" });
        await outbox.saveAsArchived(second, seq);
        await sync();
        expect(await itemsOf(second)).toEqual([]);
        const saved = await getProduct(first, product.id, here(first));
        expect(saved).toMatchObject({
            name: "Black tea",
            archived: true,
            barcode: null,
            qty: -3000,
        });
        expect(saved.sku).not.toBe("TEA");
    });

    test("gets the 101st product through, with its own SKU", async () => {
        const { first, second, sync } = await twoDevices({ business: { plan: "free" } });
        for (let n = 0; n < 100; n++) await addProduct(first, { name: `Item ${n}` });
        const { id } = await addProduct(second, { sku: "LAST" });
        await sync();
        const [item] = await itemsOf(second);
        expect(item.error.code).toBe("productLimit");
        await outbox.saveAsArchived(second, item.seq);
        await sync();
        expect(await getProduct(first, id)).toMatchObject({ sku: "LAST", archived: true });
    });

    test("gets a location through that a downgrade overtook", async () => {
        const { first, second, sync } = await twoDevices();
        await saveLocation(second, { name: "Market" });
        await setPlan(first, "free");
        await sync();
        await outbox.saveAsArchived(second, (await itemsOf(second))[0].seq);
        await sync();
        expect(first.allLocations[1]).toMatchObject({ name: "Market", archived: true });
    });
});

describe("booking as a payment out", () => {
    const voidIt = (shop, sale) => reverse(shop, { targetId: sale.id, reason: "Mistake" });
    const returnOne = (shop, sale) =>
        returnGoods(shop, {
            saleId: sale.id,
            locationId: here(shop),
            lines: [{ line: 0, qty: 1000 }],
        });

    const clash = async ({ winner, loser, tenders, named }) => {
        const devices = await twoDevices();
        const { first, second, sync } = devices;
        const customer = named ? await addCustomer(first, { termsDays: 7 }) : undefined;
        const sale = await sellUnits(first, await addProduct(first), 3, { customer, tenders });
        await sync();
        await winner(first, sale);
        await loser(second, sale);
        await sync();
        const [item] = await itemsOf(second);
        await outbox.bookAsPayment(second, item.seq);
        await expect(outbox.bookAsPayment(second, item.seq)).rejects.toMatchObject({
            code: "notFlagged",
        });
        await sync();
        expect(await itemsOf(second)).toEqual([]);
        return { ...devices, item, customer };
    };

    test("a return that lost to a void leaves its refund in the cash book", async () => {
        const { first, second, item } = await clash({
            winner: voidIt,
            loser: returnOne,
            tenders: { cash: 300 },
        });
        expect(item).toMatchObject({ error: { code: "saleVoided" }, remedies: { payOut: 100 } });
        for (const shop of [first, second]) {
            expect(await moneyOf(shop)).toEqual({ cashSales: 0, cashOut: 100, cardOut: 0 });
        }
    });

    test("the second till to void a sale is told, and can book what it handed back too", async () => {
        const { first, second, sync, item } = await clash({
            winner: voidIt,
            loser: voidIt,
            tenders: { cash: 300 },
        });
        expect(item).toMatchObject({ state: "doubled", remedies: { payOut: 300 } });
        for (const shop of [first, second]) {
            expect(await moneyOf(shop)).toEqual({ cashSales: 0, cashOut: 300, cardOut: 0 });
        }

        const sale = await sellUnits(first, await addProduct(first), 1);
        await sync();
        for (const shop of [first, second]) await voidIt(shop, sale);
        await sync();
        expect([first, second].map(shop => shop.sync.status.doubled)).toEqual([0, 1]);
        await outbox.discardItem(second, (await itemsOf(second))[0].seq);
        expect(second.sync.status).toMatchObject({ pending: 0, refused: 0, doubled: 0 });
        expect(await moneyOf(second)).toMatchObject({ cashSales: 0, cashOut: 300 });
    });

    test("a correction that lost to a return books only the difference that changed hands", async () => {
        const correct = (shop, { id, lines: [{ productId }] }) =>
            sellUnits(shop, { id: productId }, 2, { corrects: id, tenders: { cash: 200 } });
        const { first } = await clash({
            winner: returnOne,
            loser: correct,
            tenders: { cash: 300 },
        });
        expect(await moneyOf(first)).toEqual({ cashSales: 200, cashOut: 100, cardOut: 0 });
    });

    test("a void that lost to a return is paid out by method, and the customer owes it", async () => {
        const { first, second, customer } = await clash({
            winner: returnOne,
            loser: voidIt,
            tenders: { cash: 500, card: 120 },
            named: true,
        });
        for (const shop of [first, second]) {
            expect(await moneyOf(shop)).toEqual({ cashSales: 80, cashOut: 180, cardOut: 120 });
            const { balance, oldestDue } = await getContact(shop, customer.id);
            expect(balance).toBe(300);
            expect(oldestDue > shop.today()).toBe(true);
        }
    });
});
