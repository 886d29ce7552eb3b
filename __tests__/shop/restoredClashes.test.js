import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import {
    getAccount,
    mergeContacts,
    saveContact,
    searchContacts,
} from "../../src/Api/contacts/contacts.js";
import { getOwed } from "../../src/Api/contacts/ledger.js";
import { reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { getTillPeriod } from "../../src/Api/counter/closing.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { getReceipt } from "../../src/Api/receipts/sales.js";
import { getCashPosition, getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { signIn } from "../../src/Api/signIn/users.js";
import { bookAsPayment, listOutbox } from "../../src/Api/sync/outbox.js";
import { cashIn } from "../../src/Rules/counter/close.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { seededChance } from "../../tools/chance.js";
import { syncOrThrow } from "../../tools/nodeDevice.js";
import { checkCaches } from "../../tools/simulation/checks.js";
import { startHost } from "../../tools/simulation/host.js";
import { openBusiness } from "../../tools/team.js";
import { atMidday } from "../support/midday.js";
import { cleanUpAfterEach } from "../support/people.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";

const keep = cleanUpAfterEach();
let host, team, owner, early, late, rice;

beforeEach(async () => {
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
    await keep({ remove: () => rmSync(folder, { recursive: true }) });
    host = await keep(startHost({ folder, chance: seededChance(1), clock: Date.now }));
    team = await keep(openBusiness(host.server.url, atMidday()));
    owner = team.owner;
    rice = await addProduct(owner);
    const lines = [{ productId: rice.id, qty: 10_000, unitCost: 50 }];
    await receiveGoods(owner, { locationId: here(owner), lines });
    [early, late] = [await team.addMember("manager"), await team.addMember("manager")];
});

/** The server loses what `lost` did, and takes what `meanwhile` does on a device that never heard of it. */
const clash = async (maker, lost, meanwhile) => {
    await team.syncAll();
    await host.backUp();
    await lost(maker);
    await team.syncAll([maker, owner, early]);
    await host.restore();
    for (const account of team.accounts) await signIn(account.client, account);
    await meanwhile(late);
    await syncOrThrow(late);
};

const expectEverywhere = async (read, expected) => {
    await team.syncAll();
    await team.addDevice(owner.account);
    for (const shop of team.devices) {
        expect(await read(shop)).toEqual(expected);
        expect((await listOutbox(shop)).items).toEqual([]);
        await checkCaches(shop);
    }
};

const figures = async shop => {
    const { sales, cost } = await getProfitAndLoss(shop, {});
    const { qty } = await getProduct(shop, rice.id, here(shop));
    return { sales, cost, qty, cash: (await getCashPosition(shop)).position };
};

const voiding = sale => shop => reverse(shop, { targetId: sale.id, reason: "Wrong" });

const returning = (sale, units) => shop =>
    returnGoods(shop, {
        ...{ saleId: sale.id, locationId: here(shop), restock: true },
        lines: [{ line: 0, qty: units * 1000 }],
    });

const VOIDED_AND_PAID_TWICE = { sales: 0, cost: 0, qty: 10_000, cash: -200 };

describe.each([
    ["the owner", () => owner],
    ["a manager", () => early],
])("when a restore loses work by %s", (_, maker) => {
    test("its void and a later return bring the goods back once, and all the money is booked", async () => {
        const sale = await sellUnits(owner, rice, 5);
        await clash(maker(), voiding(sale), returning(sale, 2));
        await expectEverywhere(figures, VOIDED_AND_PAID_TWICE);
        expect(await getReceipt(late, sale.id)).toMatchObject({ reversed: true, returns: [] });
        expect(cashIn((await getTillPeriod(late)).flows)).toBe(-200);
    });

    test("so do its return and a later void", async () => {
        const sale = await sellUnits(owner, rice, 5);
        await clash(maker(), returning(sale, 2), voiding(sale));
        await expectEverywhere(figures, VOIDED_AND_PAID_TWICE);
    });
});

test("two returns bring back no more than was sold, and the rest can still be returned", async () => {
    const sale = await sellUnits(owner, rice, 5);
    await clash(early, returning(sale, 3), returning(sale, 4));
    await expectEverywhere(figures, { sales: 200, cost: 100, qty: 8000, cash: -200 });
    await returning(sale, 2)(late);
    await expectEverywhere(figures, { sales: 0, cost: 0, qty: 10_000, cash: -400 });
});

test.each(["before", "after"])(
    "a void that was refused and booked as a payment %s it is given back is paid once",
    async when => {
        const sale = await sellUnits(owner, rice, 5);
        await clash(early, voiding(sale), returning(sale, 2));
        await syncOrThrow(early);
        await bookAsPayment(early, (await listOutbox(early)).items[0].seq);
        await team.syncAll(when === "before" ? [early, owner] : [owner, early]);
        await expectEverywhere(figures, VOIDED_AND_PAID_TWICE);
        expect(cashIn((await getTillPeriod(early)).flows)).toBe(-500);
    },
);

test.each([
    ["voided", voiding, 0],
    ["written off again", null, 500],
])("a debt that was written off, and then %s, is cleared once", async (_, undoing, writeOffs) => {
    const customer = await addCustomer(owner);
    const sale = await sellUnits(owner, rice, 5, { customer });
    const forgiving = shop =>
        writeOff(shop, { locationId: here(shop), contactId: customer.id, amount: 500 });
    await clash(early, forgiving, undoing?.(sale) ?? forgiving);
    const read = async shop => [
        (await getAccount(shop, customer.id)).balance,
        (await getProfitAndLoss(shop, {})).writeOffs,
    ];
    await expectEverywhere(read, [0, writeOffs]);
});

test("a write-off goes with its opening balance, when a later one had been entered", async () => {
    const { id } = await addCustomer(owner, { opening: 500 });
    await clash(
        early,
        shop => saveContact(shop, { id, opening: 300 }),
        shop => writeOff(shop, { locationId: here(shop), contactId: id, amount: 500 }),
    );
    await expectEverywhere(async shop => (await getAccount(shop, id)).balance, 300);
});

test("two contacts that were each merged into the other stay one account", async () => {
    const a = await addCustomer(owner, { opening: 500 });
    const b = await addCustomer(owner, { opening: 20 });
    const merging = (from, into) => shop =>
        mergeContacts(shop, { fromId: from.id, intoId: into.id });
    await clash(early, merging(a, b), merging(b, a));
    const read = async shop => [
        (await getOwed(shop, "customer")).owed,
        (await searchContacts(shop, { kind: "customer" })).items.length,
    ];
    await expectEverywhere(read, [520, 1]);
});

test("no SKU is left shared when the owner's phone is lost before it has given its documents back", async () => {
    const adding = name => shop => addProduct(shop, { name, sku: "T-1" });
    await clash(owner, adding("Tea"), adding("Coffee"));
    const { channel } = owner.sync;
    const { post } = channel;
    channel.post = (url, ...rest) =>
        url === "/sync/compare" ? Promise.reject(new Refusal("offline")) : post(url, ...rest);
    await owner.sync.run();
    await syncOrThrow(late);
    const skus = await late.db.all("SELECT DISTINCT body ->> 'sku' FROM products");
    expect(skus).toHaveLength(3);
});

test("a SKU or barcode stays with the product that had it first", async () => {
    const made = [];
    const adding = fields => async shop => made.push(await addProduct(shop, fields));
    await clash(
        owner,
        adding({ name: "Tea", sku: "T-1", barcode: "5901234123457" }),
        adding({ name: "Coffee", sku: "t-1", barcode: "5901234123457" }),
    );
    const codes = async shop => {
        const products = await Promise.all(made.map(({ id }) => getProduct(shop, id)));
        return products.flatMap(({ sku, barcode }) => [sku, barcode]);
    };
    await expectEverywhere(codes, ["T-1", "5901234123457", `t-1-${made[1].id.slice(-6)}`, null]);

    await saveProduct(owner, { id: made[0].id, sku: "T-2" });
    await saveProduct(owner, { id: rice.id, sku: "T-1" });
    await expectEverywhere(async shop => (await getProduct(shop, rice.id)).sku, "T-1");
});
