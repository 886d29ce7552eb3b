import fc from "fast-check";
import { scale, sum } from "../../src/Rules/arithmetic.js";
import { dayOf, isDate } from "../../src/Rules/dates.js";
import { ageing } from "../../src/Rules/contacts/ledger.js";
import { priceReturn, remainingQuantities } from "../../src/Rules/selling/returns.js";
import { lineAmount, lineCost, priceLines } from "../../src/Rules/selling/pricing.js";
import { batchesOf, costAfterUndoing } from "../../src/Rules/stock/stock.js";

const SEEDED = { seed: 7, numRuns: 500 };

test.each([
    [200, 7250, 100_000, 15],
    [-200, 7250, 100_000, -15],
    [1, 499, 1000, 0],
    [-1, 499, 1000, 0],
    [9_999_999_999_999, 50_000, 100_000, 5_000_000_000_000],
])("round(%d × %d ÷ %d) is %d", (a, b, divisor, rounded) => {
    expect(scale(a, b, divisor)).toBe(rounded);
});

test("however a sale comes back, its returns add up to what it charged and cost", () => {
    const line = fc
        .record({
            qty: fc.integer({ min: 1, max: 9000 }),
            unitPrice: fc.integer({ min: 0, max: 5000 }),
            unitCost: fc.nat(3000),
            taxable: fc.boolean(),
            off: fc.nat(50),
        })
        .map(one => ({ ...one, discount: scale(lineAmount(one), one.off, 100) }));
    const sale = fc.record({
        lines: fc.array(line, { minLength: 1, maxLength: 4 }),
        taxRate: fc.nat(30_000),
        pricesIncludeTax: fc.boolean(),
    });
    const property = fc.property(sale, fc.array(fc.tuple(fc.nat(), fc.nat())), (sold, picks) => {
        const returns = [];
        const giveBack = picked => returns.push(priceReturn(sold, returns, picked));
        for (const [which, size] of picks) {
            const index = which % sold.lines.length;
            const left = remainingQuantities(sold, returns)[index];
            if (left > 0) giveBack([{ line: index, qty: (size % left) + 1 }]);
        }
        giveBack(remainingQuantities(sold, returns).map((qty, index) => ({ line: index, qty })));
        const { total, tax } = priceLines(sold.lines, sold);
        const all = key => sum(returns, one => one[key]);
        expect([all("total"), all("tax"), all("cost")]).toEqual([
            total,
            tax,
            sum(sold.lines, lineCost),
        ]);
    });
    fc.assert(property, SEEDED);
});

test("batches always add up to the level", () => {
    const sums = fc.array(fc.integer({ min: -9, max: 9 }), { maxLength: 6 });
    const property = fc.property(fc.integer({ min: -20, max: 40 }), sums, (level, quantities) => {
        const batches = batchesOf(
            level,
            quantities.map((qty, n) => ({ expiry: `2030-01-0${n + 1}`, qty })),
        );
        expect(sum(batches, batch => batch.qty)).toBe(Math.max(0, level));
    });
    fc.assert(property, SEEDED);
});

test("reversing a delivery takes its cost back out of the average", () => {
    const line = { qty: 10_000, unitCost: 70, costBefore: 50, costAfter: 60, stockAfter: 20_000 };
    expect(costAfterUndoing({ stock: 15_000, cost: 60 }, line)).toBe(50);
    expect(costAfterUndoing({ stock: 30_000, cost: 60 }, line)).toBe(55);
});

test("a bill is not late on its due day, and changes group after 30, 60 and 90 days", () => {
    const dues = ["06-30", "06-29", "05-31", "05-30", "05-01", "04-30", "04-01", "03-31"];
    const bills = dues.map((day, n) => ({ due: `2026-${day}`, open: 2 ** n }));
    expect(ageing(bills, "2026-06-30")).toEqual([1, 2 + 4, 8 + 16, 32 + 64, 128]);
});

test("business dates follow the time zone and the calendar", () => {
    expect(dayOf(Date.parse("2026-06-30T23:30:00Z"), "Europe/London")).toBe("2026-07-01");
    expect(["2024-02-29", "2026-02-29", "2026-04-31", "26-01-01"].map(isDate)).toEqual([
        true,
        false,
        false,
        false,
    ]);
});
