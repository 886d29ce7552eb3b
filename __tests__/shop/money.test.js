import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import Papa from "papaparse";
import { saveBusiness } from "../../src/Api/business/business.js";
import { saveContact } from "../../src/Api/contacts/contacts.js";
import { recordPayment, reverse } from "../../src/Api/contacts/payments.js";
import { getPaymentTotals, listPayments } from "../../src/Api/money/cashBook.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { nameMethod, offerMethod } from "../../src/Api/money/methods.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/purchasing/deliveries.js";
import { registerCsv } from "../../src/Api/reports/registers.js";
import { getProfitAndLoss, getTaxReport } from "../../src/Api/reports/reports.js";
import { totalsIn } from "../../src/Api/reports/totals.js";
import { savePriceLevel } from "../../src/Api/selling/priceLevels.js";
import { returnGoods } from "../../src/Api/selling/selling.js";
import { formatFor } from "../../src/Config/format.js";
import i18next from "../../src/Config/i18n.js";
import { addToDays } from "../../src/Database/money/days.js";
import { sum } from "../../src/Rules/arithmetic.js";
import { addDays } from "../../src/Rules/dates.js";
import { offeredMethods } from "../../src/Rules/money/methods.js";
import { mergeRows } from "../../src/Rules/records/edits.js";
import { registerColumns } from "../../src/Screens/reports/registerColumns.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const site = withServer();

const register = async (shop, name) => {
    const view = {
        shop,
        t: i18next.getFixedT(null, "reports"),
        format: formatFor(shop.business, "en-US"),
    };
    const text = await registerCsv(shop, name, {}, registerColumns(view)[name]);
    return Papa.parse(text, { header: true, skipEmptyLines: true, dynamicTyping: true }).data;
};

test("any period's totals are the sum of its days, in whatever order the days were written", async () => {
    const { owner } = await site.open();
    const day = fc.nat(500).map(days => addDays("2023-12-20", days));
    const row = fc.record({
        ...{ date: day, amount: fc.integer({ min: -9, max: 99 }) },
        ...{ locationId: fc.constantFrom("a", "b"), measure: fc.constant("sales") },
    });
    const edges = ["2024-01-01", "2024-01-31", "2024-02-29", "2024-03-01", "2024-12-31", undefined];
    const end = fc.oneof(day, fc.constantFrom(...edges));
    const filter = fc.record({ from: end, to: end, locationId: fc.constantFrom("a", undefined) });
    const written = [];
    for (let round = 1; round <= 20; round++) {
        const rows = fc
            .sample(row, { seed: round, numRuns: 30 })
            .filter(({ date }) => date < addDays("2023-12-20", round * 25));
        await owner.books.change(change => addToDays(change, rows));
        written.push(...rows);
        for (const asked of fc.sample(filter, { seed: round, numRuns: 20 })) {
            const { from = "0", to = "9", locationId } = asked;
            const counts = one =>
                one.date >= from &&
                one.date <= to &&
                one.locationId === (locationId ?? one.locationId);
            expect((await totalsIn(owner, asked)).sales).toBe(
                sum(written.filter(counts), one => one.amount),
            );
        }
    }
    expect(await owner.db.all("SELECT DISTINCT date FROM months")).toHaveLength(17);
});

test("an expense keeps to one spelling, a possible year, and stays removed", async () => {
    const team = await site.open();
    const { owner } = team;
    const second = await team.addDevice(owner.account);
    const spend = (shop, category, more) =>
        saveExpense(shop, { locationId: here(shop), category, amount: 10, ...more });
    for (const letter of "ABCDEFGHIABCDEFGHI") await spend(owner, letter, { amount: 1 });
    const { id } = await spend(owner, "Water");
    expect(await spend(owner, " water")).toMatchObject({ category: "Water" });
    await spend(second, "WATER");
    await team.syncAll();
    expect((await getProfitAndLoss(owner, {})).byCategory[0]).toEqual({
        name: "Water",
        amount: 30,
    });

    const long = { date: "1026-03-02" };
    const refusal = { code: "impossibleYear", field: "date" };
    await expect(spend(owner, "Rent", long)).rejects.toMatchObject(refusal);
    await expect(
        recordPayment(owner, { ...long, locationId: here(owner), direction: "in", amount: 5 }),
    ).rejects.toMatchObject(refusal);
    await saveExpense(owner, { id, archived: true });
    await expect(saveExpense(owner, { id, amount: 7 })).rejects.toMatchObject({
        code: "expenseRemoved",
    });
});

test("methods are named once each, and an archived name comes back with its id", async () => {
    const { owner } = await site.open();
    const [{ id }] = (await nameMethod(owner, { name: "M-Pesa" })).methods;
    for (const name of [" m-pesa", "Cash"])
        await expect(nameMethod(owner, { name })).rejects.toMatchObject({ code: "methodTaken" });
    await Promise.all([id, "card", "transfer"].map(one => offerMethod(owner, one, false)));
    expect(offeredMethods(owner.business)).toEqual(["cash"]);
    await nameMethod(owner, { name: "M-PESA" });
    expect(offeredMethods(owner.business)).toEqual(["cash", id]);
});

test("two offline phones each name a method and a price level, and all of them stay", async () => {
    const team = await site.open();
    const phones = [team.owner, await team.addDevice(team.owner.account)];
    for (const [n, shop] of phones.entries()) {
        await nameMethod(shop, { name: `Name ${n}` });
        await savePriceLevel(shop, { name: `Name ${n}` });
    }
    const apart = phones.map(shop => shop.business);
    await team.syncAll([...phones].reverse());
    const givenBack = [mergeRows(...apart), mergeRows(...apart.reverse())];
    for (const { methods, priceLevels } of [...phones.map(shop => shop.business), ...givenBack]) {
        for (const options of [methods, priceLevels])
            expect(options.map(one => one.name).sort()).toEqual(["Name 0", "Name 1"]);
    }
});

test("a phone that has not heard of a method's new name does not undo it", async () => {
    const team = await site.open();
    const { owner } = team;
    const [{ id }] = (await nameMethod(owner, { name: "M-Pesa" })).methods;
    await team.syncAll();
    const stale = await team.addDevice(owner.account);
    await nameMethod(owner, { id, name: "Airtel" });
    await sleep(5);
    await nameMethod(stale, { name: "Cheque" });
    await offerMethod(stale, id, false);
    const apart = [owner.business, stale.business];
    await team.syncAll();
    const givenBack = [mergeRows(...apart), mergeRows(...apart.reverse())];
    for (const { methods } of [owner.business, stale.business, ...givenBack]) {
        expect(methods).toMatchObject([{ id, name: "Airtel", archived: true }, { name: "Cheque" }]);
    }
});

test("the sales register shows GST in halves or whole, less returns", async () => {
    const { owner } = await site.open({ business: { country: "IN", taxRate: 18_000 } });
    await saveBusiness(owner, { taxNumber: "33B" });
    const soap = await addProduct(owner, { price: 4550 });
    const { id: saleId } = await sellUnits(owner, soap, 2, { tenders: { cash: 20_000 } });
    await returnGoods(owner, { saleId, locationId: here(owner), lines: [{ line: 0, qty: 1000 }] });
    await sellUnits(owner, soap, 1, { customer: await addCustomer(owner, { taxNumber: "29A" }) });
    expect(await register(owner, "sales")).toMatchObject([
        { CGST: 8.19, SGST: 8.19, IGST: 0, Tax: 16.38 },
        { CGST: -4.09, SGST: -4.09, IGST: 0, Tax: -8.18 },
        { CGST: 0, SGST: 0, IGST: 8.19, Tax: 8.19 },
    ]);
});

test("the registers list every record, and add up to the tax report and the payments", async () => {
    const team = await site.open({ business: { currency: "UGX", taxRate: 18_000 } });
    const { owner } = team;
    const locationId = here(owner);
    const [{ id: mobile }] = (await nameMethod(owner, { name: "MoMo" })).methods;
    const soap = await addProduct(owner, { name: "Soap" });
    const tea = await addProduct(owner, { name: "Tea", taxRate: 5000 });
    const customer = await addCustomer(owner, { name: "=Kiosk", taxNumber: "T-1" });
    const mill = await saveContact(owner, { kind: "supplier", name: "Mill" });
    const bought = { locationId, supplierId: mill.id };
    await receiveGoods(owner, {
        ...bought,
        invoiceNumber: "INV-7",
        lines: [{ productId: soap.id, qty: 20_000 }],
        tax: 180,
    });
    await returnToSupplier(owner, { ...bought, lines: [{ productId: soap.id, qty: 2000 }] });
    const lines = [soap, tea].map(({ id }) => ({ productId: id, qty: 2000 }));
    const sale = await sellUnits(owner, soap, 1, {
        customer,
        lines,
        tenders: { [mobile]: 400 },
        references: { [mobile]: "QX9" },
    });
    await returnGoods(owner, {
        saleId: sale.id,
        locationId,
        restock: true,
        lines: [{ line: 1, qty: 1000 }],
    });
    const undo = async (made, more) =>
        reverse(owner, { targetId: (await made).id, reason: "No", ...more });
    await undo(sellUnits(owner, soap, 1, { customer }));
    const pay = (shop, amount) =>
        recordPayment(shop, {
            locationId,
            contactId: customer.id,
            amount,
            reference: `CHQ-${amount}`,
        });
    await undo(pay(owner, 7), { mistake: true });
    await undo(pay(owner, 8));
    await team.syncAll();
    const accountant = await team.addMember("accountant");
    await pay(accountant, 9);
    await team.syncAll();

    expect((await getTaxReport(owner, {})).totals).toMatchObject({
        byRate: [
            { rate: 5000, base: 100, tax: 5 },
            { rate: 18_000, base: 200, tax: 36 },
        ],
        ...{ untaxed: 0, taxPaid: 162, taxDue: -121 },
    });
    expect(await register(owner, "sales")).toMatchObject([
        {
            Customer: "'=Kiosk",
            "Tax number": "T-1",
            "Tax at 18%": 36,
            Total: 446,
            MoMo: 400,
            "On credit": 46,
            Reference: "QX9",
        },
        { Kind: "Return", "Sales at 5%": -100, "Tax at 5%": -5, Total: -105 },
        { Kind: "Voided sale", Total: null },
    ]);
    expect(await register(owner, "purchases")).toMatchObject([
        { Supplier: "Mill", "Supplier's invoice": "INV-7", Total: 1180, "Tax claimed back": 180 },
        { Kind: "Goods sent back", Goods: -100, Total: -118, "Tax claimed back": -18 },
    ]);
    expect((await register(owner, "payments")).map(line => line["Money in"])).toEqual([
        null,
        8,
        -8,
        9,
    ]);

    expect((await listPayments(owner, { query: "chq-8 " })).items).toMatchObject([
        { kind: "reversal" },
        { amount: 8 },
    ]);
    const theirs = { personId: accountant.userId };
    expect((await listPayments(owner, theirs)).items).toMatchObject([{ amount: 9 }]);
    for (const filter of [{}, theirs])
        expect(await getPaymentTotals(owner, filter)).toEqual({ paidIn: 9, paidOut: 0 });
});

test("a sale goes ahead of a long register, which misses no line between its pages", async () => {
    const { owner } = await site.open();
    const rice = await addProduct(owner);
    const date = addDays(owner.today(), -1);
    for (let n = 0; n < 410; n++) await sellUnits(owner, rice, 1, { date });
    const listing = register(owner, "sales");
    await new Promise(resolve => setTimeout(resolve));
    await sellUnits(owner, rice, 1);
    expect(new Set((await listing).map(line => line.Number)).size).toBe(411);
});
