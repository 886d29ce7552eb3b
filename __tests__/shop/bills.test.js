import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { getBalances } from "../../src/Api/contacts/balances.js";
import { getAccount, saveContact } from "../../src/Api/contacts/contacts.js";
import { writeDebt } from "../../src/Api/contacts/debts.js";
import { listAccountPayments } from "../../src/Api/contacts/history.js";
import { getStatement, listOpenBills, listSettledBills } from "../../src/Api/contacts/ledger.js";
import { addNote, recordPayment, reverse, writeOff } from "../../src/Api/contacts/payments.js";
import { getDocument } from "../../src/Api/documents.js";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { toFormat3 } from "../../src/Formats/3/index.js";
import { replay } from "../../src/Rules/contacts/bills.js";
import { entriesOf } from "../../src/Rules/records/effects.js";
import { checkCaches } from "../../tools/simulation/checks.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();
const march = day => `2026-03-${String(day).padStart(2, "0")}`;

/** One customer's account on a clock that the test moves, from the 1st of March. */
const openAccount = async fields => {
    let now = Date.parse("2026-03-01T09:00:00Z");
    const team = await context.open({ clock: () => (now += 1000), business: { timeZone: "UTC" } });
    const shop = team.owner;
    const contact = await addCustomer(shop, fields);
    const on = { contactId: contact.id, locationId: here(shop) };
    return {
        ...{ team, shop, contact, on },
        toDay: day => (now = Date.parse(`${march(day)}T09:00:00Z`)),
        bill: (amount, more) => writeDebt(shop, { ...on, amount, note: "Goods", ...more }),
        pay: (amount, more, device = shop) => recordPayment(device, { ...on, amount, ...more }),
        giveUp: (amount, more) => writeOff(shop, { ...on, amount, ...more }),
        undo: ({ id }, mistake) => reverse(shop, { targetId: id, reason: "Test", mistake }),
        balance: async () => (await getAccount(shop, contact.id)).balance,
        open: async () => (await listOpenBills(shop, contact.id)).map(bill => bill.open),
        status: async ({ id }) => (await getDocument(shop, id)).status,
        lines: async period =>
            (await getStatement(shop, contact.id, period)).lines
                .filter(line => !line.mistaken)
                .map(({ kind, amount, balance }) => `${kind} ${amount} = ${balance}`),
        gain: async day =>
            (await getProfitAndLoss(shop, { from: march(day), to: march(day) })).afterLosses,
    };
};

test("a payment after a write-off recovers it, until it bounces; an advance does not", async () => {
    const a = await openAccount();
    const sale = await a.bill(500);
    await a.giveUp(500);
    expect(await a.status(sale)).toBe("writtenOff");
    a.toDay(2);
    const cheque = await a.pay(600);
    expect([await a.balance(), await a.status(sale)]).toEqual([-100, "paid"]);
    a.toDay(3);
    await a.undo(cheque);
    await a.pay(50, { advance: true });

    expect(await a.lines({ from: march(2) })).toEqual([
        ...["recovery 500 = 500", "payment -600 = -100"],
        ...["reversal 600 = 500", "recovery -500 = 0", "payment -50 = -50"],
    ]);
    expect([await a.gain(2), await a.gain(3), await a.status(sale)]).toEqual([
        500,
        -500,
        "writtenOff",
    ]);
    await checkCaches(a.shop);
});

test.each([true, false])(
    "a payment and a write-off made at once net out (paid first: %s)",
    async paidFirst => {
        const a = await openAccount();
        await a.pay(100);
        await a.bill(500);
        await a.bill(300);
        const other = await a.team.addMember("manager");
        await a.team.syncAll();
        if (paidFirst) await a.pay(400, {}, other);
        await a.giveUp(400);
        if (!paidFirst) await a.pay(400, {}, other);
        await a.team.syncAll();
        const cashier = await a.team.addMember("cashier");
        expect([await a.open(), await a.gain(1)]).toEqual([[300], 800]);
        expect((await getAccount(cashier, a.contact.id)).balance).toBe(300);

        const asked = { method: "post", url: "/export", data: {}, responseType: "arraybuffer" };
        const files = unzipSync(await a.shop.request(asked));
        const sheet = name =>
            Papa.parse(strFromU8(files[`${name}.csv`]), { header: true, skipEmptyLines: true })
                .data;
        expect([sheet("customers"), sheet("recoveries")]).toMatchObject([
            [{ Balance: "3" }],
            [{ Amount: "4" }],
        ]);
    },
);

test.each([true, false])(
    "money for a voided sale is credit, not a recovery (written off first: %s)",
    async first => {
        const a = await openAccount();
        const [lost, wrong] = [await a.bill(300), await a.bill(500)];
        await a.pay(100);
        if (first) await a.giveUp(200);
        await a.pay(500, { billIds: [wrong.id] });
        if (!first) await a.giveUp(200);
        await a.undo(wrong);
        expect([await a.balance(), await a.status(lost), await a.gain(1)]).toEqual([
            -500,
            "writtenOff",
            100,
        ]);
    },
);

test("an old slip reaches no later bill, prints its own day's balance, and recovers a later write-off", async () => {
    const a = await openAccount();
    const old = await a.bill(500);
    a.toDay(8);
    await a.giveUp(400);
    const newer = await a.bill(300);
    a.toDay(9);
    const slip = { date: march(5) };
    await expect(a.pay(200, { ...slip, billIds: [newer.id] })).rejects.toMatchObject({
        code: "beforeBill",
    });
    const payment = await a.pay(200, slip);
    expect(payment).toMatchObject({ date: march(5), balanceBefore: 500 });
    expect(await listSettledBills(a.shop, payment.id)).toMatchObject([{ id: old.id, amount: 200 }]);
    expect([await a.balance(), await a.open()]).toEqual([300, [300]]);

    const year = { code: "impossibleYear" };
    await expect(a.pay(1, { date: "1926-03-05" })).rejects.toMatchObject(year);
    await expect(
        a.pay(1, { date: "1926-03-05", contactId: null, direction: "in" }),
    ).rejects.toMatchObject(year);
    await expect(
        saveContact(a.shop, { id: a.contact.id, opening: 5, openingDate: "1026-03-01" }),
    ).rejects.toMatchObject({ ...year, field: "openingDate" });
});

test("figures of a past day ignore a later bounce, and lose a mistake and a corrected opening", async () => {
    const a = await openAccount({ termsDays: 0, opening: 9000 });
    await a.bill(500);
    const [cheque, typo] = [await a.pay(60), await a.pay(7)];
    a.toDay(20);
    await a.undo(cheque);
    await a.undo(typo, true);
    await saveContact(a.shop, { id: a.contact.id, opening: 90 });
    await addNote(a.shop, { ...a.on, amount: 25, reason: "Fee" });
    await addNote(a.shop, { ...a.on, amount: -10, reason: "Rebate", date: march(2) });

    const period = { to: march(10) };
    expect(await a.lines(period)).toEqual([
        "opening 90 = 90",
        "sale 500 = 590",
        "payment -60 = 530",
        "note -10 = 520",
    ]);
    const statement = await getStatement(a.shop, a.contact.id, period);
    expect(statement).toMatchObject({ agedOn: march(10), ageing: [0, 520, 0, 0, 0] });
    expect(statement.lines.find(line => line.id === cheque.id).reversedOn).toBe(march(20));
    const balancesOn = async date => (await getBalances(a.shop, { kind: "customer", date })).ageing;
    expect(await balancesOn(march(1))).toEqual([530, 0, 0, 0, 0]);
    expect(await balancesOn(march(20))).toEqual([25, 580, 0, 0, 0]);
    expect([await a.gain(2), await a.gain(20)]).toEqual([-10, 25]);
});

test("a sale that was partly paid down shows its whole total, and that payment", async () => {
    const a = await openAccount();
    await sellUnits(a.shop, await addProduct(a.shop), 40, {
        customer: a.contact,
        tenders: { cash: 1500 },
    });
    expect(await a.lines()).toEqual(["sale 4000 = 4000", "paidDown -1500 = 2500"]);
    expect((await listAccountPayments(a.shop, a.on)).items).toMatchObject([
        { amount: -1500, methods: ["cash"] },
    ]);
});

test("a usual sale or payment does not depend on the account's old entries", async () => {
    const a = await openAccount();
    await a.bill(200);
    await a.giveUp(200);
    const [, second] = [await a.bill(500), await a.bill(300)];
    await a.shop.db.run("DELETE FROM entries");
    await a.pay(400, { billIds: [second.id] });
    await a.bill(50);
    expect([await a.balance(), await a.open()]).toEqual([450, [400, 50]]);
});

test("records from before recoveries keep their balance, whole or as partial copies", () => {
    const of = (at, fields) => ({
        id: `d${at}`,
        at,
        date: march(1),
        contactId: "c",
        party: "customer",
        ...fields,
    });
    const settles = [{ id: "d1", contactId: "c", amount: 500 }];
    const whole = [
        of(1, { kind: "opening", amount: 500 }),
        of(2, { kind: "payment", direction: "in", amount: 500, settles }),
        of(3, { kind: "writeOff", amount: 500, settles }),
        of(4, { kind: "payment", direction: "in", amount: 70, settles: [] }),
    ];
    const partial = whole.map(({ settles: named, amount, ...doc }) => ({
        partial: true,
        movements: [],
        counts: [],
        entries: [
            { ...doc, amount: named ? -amount : amount, bills: named?.length ? ["d1"] : null },
        ],
    }));
    for (const docs of [whole, partial]) {
        expect(replay(docs.map(toFormat3.document).flatMap(entriesOf))).toMatchObject({
            balance: -570,
            bills: [],
            recoveries: [],
        });
    }
});
