import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { changeMember } from "../../src/Api/business/team.js";
import { recordPayment, reverse } from "../../src/Api/contacts/payments.js";
import * as closing from "../../src/Api/counter/closing.js";
import { saveStaff } from "../../src/Api/counter/staff.js";
import { getDocument } from "../../src/Api/documents.js";
import { closeBooks, reopenBooks } from "../../src/Api/money/closingBooks.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { getCashPosition, getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { bookAsPayment, discardItem, listOutbox } from "../../src/Api/sync/outbox.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { openNodeDevice } from "../../tools/nodeDevice.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const site = withServer();

const close = (shop, fields) =>
    closing.closeTill(shop, { locationId: here(shop), counted: 0, ...fields });

/** A shop at noon ten days ago, whose clock `nextDay` moves. */
const openShop = async () => {
    let now = (Math.floor(Date.now() / DAY_MS) - 9.5) * DAY_MS;
    const team = await site.open({ clock: () => now });
    const { owner } = team;
    const rice = await addProduct(owner);
    return { team, owner, rice, locationId: here(owner), nextDay: () => (now += DAY_MS) };
};

test("a close expects all cash recorded here since the last one, whatever its date", async () => {
    const { team, owner, rice, locationId, nextDay } = await openShop();
    const customer = await addCustomer(owner);
    const yesterdays = await sellUnits(owner, rice, 1);
    nextDay();
    const date = addDays(owner.today(), -3);
    const sale = await sellUnits(owner, rice, 20, { tenders: { cash: 5000 } });
    await sellUnits(owner, rice, 9, { customer, tenders: { cash: 200, card: 300 } });
    await sellUnits(owner, rice, 4, { date });
    await recordPayment(owner, { locationId, contactId: customer.id, amount: 50 });
    await returnGoods(owner, { saleId: sale.id, locationId, lines: [{ line: 0, qty: 3000 }] });
    await reverse(owner, { targetId: yesterdays.id, reason: "Wrong" });
    const rent = await saveExpense(owner, { locationId, category: "Rent", amount: 900, date });
    await saveExpense(owner, { id: rent.id, amount: 90 });
    await saveExpense(owner, { locationId, category: "Power", amount: 70, method: "card" });
    const atHome = await recordPayment(owner, { locationId, direction: "out", amount: 600 });
    await team.syncAll();
    await sellUnits(await team.addMember("cashier"), rice, 7);
    await team.syncAll();

    const first = await close(owner, {
        ...{ counted: 2100, float: 500, untickedIds: [atHome.id] },
        elsewhere: [{ name: "Refund", amount: -30 }],
        payOuts: [{ name: "Tea", amount: 8 }],
    });
    const expected = 2000 + 200 + 400 + 50 - 300 - 100 - 90 - 30 - 8;
    expect(first).toMatchObject({ expected, difference: 2100 - expected });
    expect(first.flows.filter(flow => flow.method !== "cash")).toMatchObject([
        { type: "sales", method: "credit", amount: 400 },
        { type: "sales", method: "card", amount: 300 },
        { type: "expenses", method: "card", amount: -70 },
    ]);

    await team.syncAll();
    nextDay();
    const wrong = await sellUnits(owner, rice, 2);
    await saveExpense(owner, { id: rent.id, archived: true });
    nextDay();
    await sellUnits(owner, rice, 3, { corrects: wrong.id });
    expect(await close(owner)).toMatchObject({ start: 500, expected: 500 + 300 + 90 });
});

test.each([
    ["typed as the start", { before: [2000], start: 2000 }, 2100],
    ["left as a payment", { before: [2000] }, 2100],
    ["recorded late", { after: [2000, 300], start: 2000 }, 2400],
    ["recorded in part", { before: [500], start: 2000 }, 2100],
    ["topped up later in the day", { after: [500], start: 2000 }, 2600],
    ["added to what was left", { left: 500, before: [1500], start: 2000 }, 2100],
])("a float that is %s is expected once", async (_, story, expected) => {
    const { left, before = [], after = [], start } = story;
    const { owner, rice, locationId } = await openShop();
    if (left) await close(owner, { counted: left, float: left });
    for (const amount of before)
        await recordPayment(owner, { locationId, direction: "in", amount });
    await sellUnits(owner, rice, 1);
    for (const amount of after) await recordPayment(owner, { locationId, direction: "in", amount });
    expect((await close(owner, { start })).expected).toBe(expected);
});

test("a manager reverses only a till's latest close, and its next covers the same records", async () => {
    const { team, owner, rice, nextDay } = await openShop();
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    await sellUnits(cashier, rice, 5);
    const first = await close(cashier, { counted: 40, payOuts: [{ name: "Tea", amount: 60 }] });
    const second = await close(cashier);
    await team.syncAll();
    const books = async () => {
        const { expenses, tillDifference } = await getProfitAndLoss(owner, {});
        const { position } = await getCashPosition(owner);
        return [position, expenses, tillDifference, (await closing.listShortages(owner)).length];
    };
    expect(await books()).toEqual([40, 60, -400, 1]);

    const reversing = (shop, { id }) => closing.reverseClose(shop, { id, reason: "Miscounted" });
    await expect(reversing(cashier, second)).rejects.toMatchObject({ code: "forbidden" });
    await expect(reversing(owner, first)).rejects.toMatchObject({ code: "notLatestClose" });
    await expect(reversing(owner, { id: `${first.id}.difference` })).rejects.toMatchObject({
        code: "notReversible",
    });
    nextDay();
    await closeBooks(owner, { date: second.date });
    await expect(reversing(owner, second)).rejects.toThrow(/closed up to \d+ \w{3} \d{4}\./);
    await reopenBooks(owner);
    await reversing(owner, second);
    await reversing(owner, first);
    await team.syncAll();
    expect(await books()).toEqual([500, 0, 0, 0]);
    expect([(await close(cashier)).expected, (await close(owner)).expected]).toEqual([500, 0]);
});

test.each(["the reversal", "the close"])(
    "a close that is reversed while its till closes again stands, when %s arrives first",
    async first => {
        const { team, owner, rice } = await openShop();
        await team.syncAll();
        const cashier = await team.addMember("cashier");
        await sellUnits(cashier, rice, 5);
        const { id } = await close(cashier, {
            counted: 430,
            payOuts: [{ name: "Tea", amount: 60 }],
        });
        await team.syncAll();
        await closing.reverseClose(owner, { id, reason: "Miscounted" });
        await sellUnits(cashier, rice, 2);
        const second = await close(cashier, { counted: 200 });
        await team.syncAll(first === "the close" ? [cashier, owner] : [owner, cashier]);
        for (const { seq } of (await listOutbox(owner)).items) await discardItem(owner, seq);

        const { expenses, tillDifference } = await getProfitAndLoss(owner, {});
        const { position } = await getCashPosition(owner);
        expect([position, expenses, tillDifference]).toEqual([630, 60, -10]);

        await closing.reverseClose(owner, { id: second.id, reason: "Miscounted" });
        await team.syncAll();
        expect((await close(cashier)).expected).toBe(200);
    },
);

test("a record from a fast clock is in one close, though it had to wait and was dated after that close", async () => {
    const team = await site.open();
    const { client, userId, businessId } = team.owner;
    let errorMs = 0;
    const clock = () => Date.now() + errorMs;
    const till = await openNodeDevice({ client, userId, businessId, clock });
    team.devices.push(till);
    const rice = await addProduct(team.owner);
    await team.syncAll();
    errorMs = 3 * DAY_MS;
    const sale = await sellUnits(till, rice, 5);
    await sellUnits(till, rice, 2);
    await reverse(till, { targetId: sale.id, reason: "Wrong" });
    const first = await close(till, { counted: 200 });
    expect(first.expected).toBe(200);

    // A large item that has failed is sent after all the others, and its void waits for it.
    till.sync.channel.bulky.add(1);
    await team.syncAll([till, till]);
    const [voided, closed] = await Promise.all(
        [sale, first].map(({ id }) => getDocument(till, id)),
    );
    expect(voided.reversal.at).toBeGreaterThan(closed.at);
    await sellUnits(till, rice, 1);
    expect(await close(till)).toMatchObject({ expected: 100, cashRecords: 1 });

    await closing.reverseClose(till, {
        id: (await closing.getTillPeriod(till)).previousId,
        reason: "No",
    });
    await closing.reverseClose(till, { id: first.id, reason: "No" });
    expect((await close(till)).expected).toBe(300);
});

test("cash handed back for a void that came second is expected once, in the close of its day", async () => {
    const { team, owner, rice } = await openShop();
    const sale = await sellUnits(owner, rice, 5);
    await team.syncAll();
    const manager = await team.addMember("manager");
    for (const shop of [owner, manager])
        await reverse(shop, { targetId: sale.id, reason: "Wrong" });
    expect((await close(manager, { start: 500 })).expected).toBe(0);
    await team.syncAll();
    await bookAsPayment(manager, (await listOutbox(manager)).items[0].seq);
    expect((await close(manager)).expected).toBe(0);
    expect((await getCashPosition(manager)).position).toBe(-500);
});

test("cash stays in a till's close when its cashier is moved, and no longer holds those sales", async () => {
    const team = await site.open({ business: { locations: ["Main", "Kiosk"] } });
    const { owner } = team;
    const rice = await addProduct(owner);
    const cashier = await team.addMember("cashier", ["Main"]);
    await sellUnits(cashier, rice, 40);
    await close(cashier, { counted: 4000, float: 7 });
    await sellUnits(cashier, rice, 1);
    await team.syncAll();
    await sellUnits(cashier, rice, 2, { tenders: { cash: 1000 } });
    const { rowId } = owner.people.find(({ id }) => id === cashier.userId);
    await changeMember(owner, { id: rowId, locationIds: [team.locationId("Kiosk")] });
    await team.syncAll();
    await sellUnits(cashier, rice, 4);
    expect([(await close(cashier)).expected, (await close(cashier)).expected]).toEqual([707, 0]);
});

test("staff count first, close in their own name, and see none of the owner's spending", async () => {
    const { team, owner, rice, locationId } = await openShop();
    const { id: staffId } = await saveStaff(owner, { name: "Ada", pin: "1234" });
    await saveExpense(owner, { locationId, category: "Rent", amount: 900, method: "transfer" });
    await saveExpense(owner, { locationId, category: "Wages", amount: 30 });
    await owner.counter.setPin("9090");
    await owner.counter.lock();
    await owner.counter.unlock({ staffId, pin: "1234" });
    await sellUnits(owner, rice, 1);

    expect(await closing.getTillPeriod(owner)).toMatchObject({
        flows: null,
        cashRecords: [{ type: "sales" }],
    });
    const { id } = await close(owner, { counted: 70 });
    expect(await closing.getClose(owner, id)).toMatchObject({
        ...{ staffId, expected: 70, difference: 0 },
        flows: [
            { type: "other", method: "cash", amount: -30 },
            { type: "sales", method: "cash", amount: 100, personId: staffId },
        ],
    });
    await expect(closing.listCloses(owner)).rejects.toMatchObject({ code: "forbidden" });

    await team.syncAll();
    const exporting = { method: "post", url: "/export", data: {}, responseType: "arraybuffer" };
    const files = unzipSync(await owner.request(exporting));
    const table = name =>
        Papa.parse(strFromU8(files[`${name}.csv`]), { header: true, skipEmptyLines: true }).data;
    expect(table("closes")).toMatchObject([{ By: "Ada", Expected: "0.7" }]);
    expect(table("team")).toMatchObject([{ Role: "owner", Locations: "all" }]);
    expect(table("staff")).toEqual([{ Id: staffId, Name: "Ada", Archived: "no" }]);
});
