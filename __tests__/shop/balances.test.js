import fc from "fast-check";
import { getBalances, listBalances } from "../../src/Api/contacts/balances.js";
import {
    mergeContacts,
    saveContact,
    searchContacts,
    unmergeContact,
} from "../../src/Api/contacts/contacts.js";
import {
    getOwed,
    getStanding,
    getStatement,
    getStatementSummary,
    listOpenBills,
    listStatementLines,
} from "../../src/Api/contacts/ledger.js";
import { addNote, recordPayment, reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { putLocalDocuments, removeDocuments } from "../../src/Database/documents.js";
import { sum } from "../../src/Rules/arithmetic.js";
import { addDays } from "../../src/Rules/dates.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { syncOrThrow } from "../../tools/nodeDevice.js";
import { everyPage } from "../../tools/scenario/parts.js";
import { checkCaches } from "../../tools/simulation/checks.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();

const ACTIONS = {
    sell: ({ shop, product, customer, size, money }) =>
        sellUnits(shop, product, size, {
            customer,
            date: money.date,
            tenders: { cash: (size % 2) * 30 },
        }),
    pay: ({ shop, money }) => recordPayment(shop, money),
    payNewest: async ({ shop, money, customer }) => {
        const billIds = (await listOpenBills(shop, customer.id)).slice(-2).map(bill => bill.id);
        return recordPayment(shop, { ...money, billIds });
    },
    advance: ({ shop, money }) => recordPayment(shop, { ...money, advance: true }),
    note: ({ shop, money, size }) =>
        addNote(shop, { ...money, amount: (size - 5) * 40, reason: "Agreed" }),
    refund: ({ shop, money }) => recordPayment(shop, { ...money, direction: "out" }),
    writeOff: async ({ shop, money, size }) =>
        writeOff(
            shop,
            size % 2
                ? money
                : { ...money, amount: (await getStanding(shop, money.contactId)).balance },
        ),
    opening: ({ shop, customer, size }) =>
        saveContact(shop, { id: customer.id, opening: (size - 4) * 90 }),
    reverse: ({ shop, earlier, size }) =>
        reverse(shop, { targetId: earlier?.id ?? "none", reason: "Typo", mistake: size > 5 }),
    giveBack: ({ shop, earlier }) =>
        returnGoods(shop, {
            saleId: earlier?.kind === "sale" ? earlier.id : "none",
            ...{ locationId: here(shop), method: "account", lines: [{ line: 0, qty: 1000 }] },
        }),
    merge: ({ shop, customer, other }) =>
        mergeContacts(shop, { fromId: customer.id, intoId: other.id }),
    unmerge: ({ shop, customer }) => unmergeContact(shop, customer.id),
    sync: ({ shop }) => syncOrThrow(shop),
};

const step = fc.record({
    action: fc.constantFrom(
        ...Object.keys(ACTIONS),
        "sell",
        "sell",
        "pay",
        "writeOff",
        "sync",
        "sync",
    ),
    daysAgo: fc.constantFrom(0, 0, 0, 1, 3),
    device: fc.nat(1),
    who: fc.nat(1),
    size: fc.integer({ min: 1, max: 9 }),
});

/** Checks that list, page, statement and bills give one balance, and returns what the device shows. */
const booksOn = async shop => {
    const { items } = await searchContacts(shop, { kind: "customer" });
    const shown = [];
    const yesterday = addDays(shop.today(), -1);
    const { rows } = await getBalances(shop, { kind: "customer", date: yesterday });
    for (const date of [yesterday, shop.today()]) {
        const asked = { kind: "customer", date, sort: "balance" };
        expect((await getOwed(shop, "customer", { date })).ageing).toEqual(
            (await getBalances(shop, asked)).ageing,
        );
        const figures = ({ id, balance, oldestDue }) => [id, balance, oldestDue];
        expect(
            (await everyPage(listBalances, shop, { ...asked, limit: 1 })).map(figures).sort(),
        ).toEqual((await getBalances(shop, asked)).rows.map(figures).sort());
    }
    for (const { id, balance } of items) {
        for (const period of [{}, { from: yesterday, to: yesterday }]) {
            const { lines: whole, ...summary } = await getStatement(shop, id, period);
            const paged = await everyPage(listStatementLines, shop, {
                contactId: id,
                ...period,
                limit: 4,
            });
            expect(paged.reverse()).toEqual(whole);
            expect(await getStatementSummary(shop, id, period)).toEqual(summary);
        }
        const bills = await listOpenBills(shop, id);
        const standing = await getStanding(shop, id);
        const { opening, lines, closing } = await getStatement(shop, id);
        expect([opening, closing, standing.balance]).toEqual([0, balance, balance]);
        const then = rows.find(row => row.id === id) ?? { balance: 0, owed: 0 };
        expect([(await getStatement(shop, id, { from: shop.today() })).opening, then.owed]).toEqual(
            [then.balance, Math.max(0, then.balance)],
        );
        expect([sum(bills, bill => bill.open), sum(standing.ageing)]).toEqual(
            Array(2).fill(Math.max(0, balance)),
        );
        shown.push({ id, balance, bills, lines });
    }
    expect((await getOwed(shop, "customer")).owed).toBe(
        sum(items, one => Math.max(0, one.balance)),
    );
    return shown;
};

/** Takes every document off a device, and gives them back one at a time in a shuffled order. */
const receiveShuffled = async ({ db, books }, seed) => {
    const stored = await db.all("SELECT * FROM documents WHERE contactId IS NOT NULL");
    await books.change(change => removeDocuments(change, stored));
    const shuffles = fc.shuffledSubarray(stored, { minLength: stored.length });
    for (const { body } of fc.sample(shuffles, { seed, numRuns: 1 })[0]) {
        await books.change(change => putLocalDocuments(change, [JSON.parse(body)], null));
    }
};

test("any order of entries and syncs gives one balance everywhere", async () => {
    const property = fc.asyncProperty(
        fc.array(step, { minLength: 30, maxLength: 50 }),
        async steps => {
            const team = await context.open();
            await team.addDevice(team.owner.account);
            const product = await addProduct(team.owner);
            const customers = [
                await addCustomer(team.owner, { name: "A" }),
                await addCustomer(team.owner, { name: "B" }),
            ];
            await team.syncAll();
            const made = [];

            for (const { action, device, who, size, daysAgo } of steps) {
                const shop = team.devices[device];
                const [customer, other] = who ? customers : customers.toReversed();
                const money = {
                    contactId: customer.id,
                    locationId: here(shop),
                    amount: size * 70,
                    date: addDays(shop.today(), -daysAgo),
                };
                const earlier = made.at(-1 - (size % 3));
                try {
                    const doc = await ACTIONS[action]({
                        shop,
                        product,
                        customer,
                        other,
                        size,
                        money,
                        earlier,
                    });
                    if (doc?.number) made.push(doc);
                } catch (error) {
                    if (!(error instanceof Refusal)) throw error;
                }
                await booksOn(shop);
                await checkCaches(shop);
            }

            await team.syncAll();
            // A refused item keeps its effects on its own device until someone deals with it.
            const fresh = await booksOn(await team.addDevice(team.owner.account));
            for (const shop of team.devices) {
                const shown = await booksOn(shop);
                if (shop.sync.status.refused + shop.sync.status.pending === 0)
                    expect(shown).toEqual(fresh);
            }
            const last = team.devices.at(-1);
            await receiveShuffled(last, steps.length);
            expect(await booksOn(last)).toEqual(fresh);
            await checkCaches(last);
        },
    );
    await fc.assert(property, { seed: 20_260_302, numRuns: 8 });
});

test("a payment settles the oldest bills, however many it reaches", async () => {
    const { owner: shop } = await context.open();
    const product = await addProduct(shop);
    const customer = await addCustomer(shop);
    for (let n = 0; n < 205; n++) await sellUnits(shop, product, 1, { customer });
    for (const [amount, count, firstOpen] of [
        [9850, 107, 50],
        [10_100, 6, 50],
        [900, 0, undefined],
    ]) {
        await recordPayment(shop, { contactId: customer.id, locationId: here(shop), amount });
        const bills = await listOpenBills(shop, customer.id);
        expect([bills.length, bills[0]?.open]).toEqual([count, firstOpen]);
        await checkCaches(shop);
    }
    expect((await getStanding(shop, customer.id)).balance).toBe(-350);
});

test("after an unmerge, a payment stays with the bills that it names", async () => {
    const { owner: shop } = await context.open();
    const product = await addProduct(shop);
    const [x, y] = [await addCustomer(shop), await addCustomer(shop)];
    await sellUnits(shop, product, 5, { customer: x });
    const bill = await sellUnits(shop, product, 3, { customer: y });
    await mergeContacts(shop, { fromId: y.id, intoId: x.id });
    await recordPayment(shop, {
        contactId: x.id,
        locationId: here(shop),
        amount: 400,
        billIds: [bill.id],
    });
    expect((await getStatement(shop, x.id)).lines.map(line => line.amount)).toEqual([
        500, 300, -400,
    ]);
    await unmergeContact(shop, y.id);
    expect([
        (await getStanding(shop, x.id)).balance,
        (await getStanding(shop, y.id)).balance,
    ]).toEqual([400, 0]);
});
