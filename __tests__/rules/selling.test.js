import fc from "fast-check";
import { toFormat3 } from "../../src/Formats/3/index.js";
import { scale, sum } from "../../src/Rules/arithmetic.js";
import { cartFigures, changeLine, lineOf } from "../../src/Rules/selling/cart.js";
import { planPayment, quickCash } from "../../src/Rules/selling/paying.js";
import { checkSale, lineAmount, lineNet, sumsOf } from "../../src/Rules/selling/pricing.js";
import {
    asPaid,
    priceReturn,
    remainingQuantities,
    returnIsNear,
} from "../../src/Rules/selling/returns.js";
import { taxingOf, taxParts } from "../../src/Rules/selling/tax.js";
import { lineWarnings, overLimit } from "../../src/Rules/selling/warnings.js";
import { spread } from "../../src/Rules/spread.js";
import { watchSightings } from "../../src/Screens/selling/scanning/sightings.js";

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });
const maybe = (...values) => fc.constantFrom(undefined, ...values);

const anyLine = fc
    .record({
        productId: fc.constant("p"),
        qty: fc.integer({ min: 1, max: 60_000 }),
        pack: maybe({ size: 24_000 }, { size: 250 }),
        unitPrice: fc.nat(5000),
        taxable: fc.boolean(),
        taxRate: maybe(0, 250, 5000, 18_000),
        off: fc.nat(50),
    })
    .map(line => ({ ...line, discount: scale(lineAmount(line), line.off, 100) }));

const anyCart = fc.record({
    lines: fc.array(anyLine, { minLength: 1, maxLength: 4 }),
    head: fc.record({
        percent: maybe(3333, 10_000, 100_000),
        taxing: fc.record({
            taxRate: fc.nat(30_000),
            pricesIncludeTax: fc.boolean(),
            gst: maybe("halves", "whole"),
            roundTo: maybe(5, 100),
        }),
    }),
});

const figuresOf = ({ head, lines }) =>
    cartFigures({ head, lines, sums: sumsOf(lines, head.taxing) });

const saleOf = cart => {
    const { saleDiscount } = figuresOf(cart);
    const payload = {
        ...cart.head.taxing,
        lines: cart.lines,
        saleDiscount,
        tenders: {},
        contactId: "c",
    };
    return { ...payload, ...checkSale(payload) };
};

/** The rows that its receipt prints come to its total. */
const expectToAddUp = (doc, { pricesIncludeTax }) => {
    expect(sum(doc.lines, lineNet) + (pricesIncludeTax ? 0 : doc.tax) + doc.rounding).toBe(
        doc.total,
    );
    expect(sum(doc.taxes, one => one.tax)).toBe(doc.tax);
};

const anyPicks = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 6 });

/** Calls `giveBack` with a part of what is left of a line, for each of `picks`. */
const returnInParts = (sale, picks, giveBack) => {
    const returns = [];
    for (const [which, size] of picks) {
        const line = which % sale.lines.length;
        const left = remainingQuantities(sale, returns)[line];
        if (left > 0) returns.push(giveBack(returns, [{ line, qty: (size % left) + 1 }]));
    }
    return returns;
};

test("a spread follows the running total of its weights", () => {
    expect(spread(100, [1, 1, 1])).toEqual([33, 34, 33]);
    expect(spread(-100, [0, 0, 0])).toEqual([-33, -34, -33]);
});

test("a sale charges what its cart showed, in whole steps, with no line below zero", () =>
    holds(anyCart, cart => {
        const sale = saleOf(cart);
        expect(sale).toMatchObject(figuresOf(cart));
        expectToAddUp(sale, sale);
        expect(sale.total % (sale.roundTo ?? 1)).toBe(0);
        expect(Math.abs(sale.rounding) * 2).toBeLessThanOrEqual(sale.roundTo ?? 0);
        expect(Math.min(...sale.lines.map(lineNet))).toBeGreaterThanOrEqual(0);
        expect(sum(taxParts(sale), part => Math.floor(part.tax))).toBe(sale.tax);
    }));

test("however a sale comes back, its returns add up to what it charged at each rate", () =>
    holds(anyCart.map(saleOf), anyPicks, (sale, picks) => {
        const returns = returnInParts(sale, picks, (earlier, picked) =>
            priceReturn(sale, earlier, picked),
        );
        const rest = remainingQuantities(sale, returns).map((qty, line) => ({ line, qty }));
        returns.push(priceReturn(sale, returns, rest));
        for (const one of returns) expectToAddUp(one, sale);
        expect(sum(returns, one => one.total)).toBe(sale.total);
        const taxes = returns.flatMap(one => one.taxes);
        const atRate = (rate, key) => sum(taxes, one => (one.rate === rate ? one[key] : 0));
        for (const { rate, base, tax } of sale.taxes)
            expect([atRate(rate, "base"), atRate(rate, "tax")]).toEqual([base, tax]);
    }));

test("returns priced without sight of each other stand as they were paid", () =>
    holds(anyCart.map(saleOf), anyPicks, (sale, picks) => {
        returnInParts(sale, picks, (earlier, picked) => {
            const paid = priceReturn(sale, [], picked);
            const priced = priceReturn(sale, earlier, picked);
            expect(returnIsNear(sale, earlier, priced, paid)).toBe(true);
            const recorded = asPaid(sale, priced, paid);
            expect(recorded).toMatchObject({ total: paid.total, tax: paid.tax });
            expectToAddUp(recorded, sale);
            return recorded;
        });
    }));

test("half of a kilo at 3.33 comes back with no discount", () => {
    const lines = [{ qty: 1000, unitPrice: 333, discount: 0, taxable: false }];
    const sale = saleOf({ lines, head: { taxing: { taxRate: 0 } } });
    expect(priceReturn(sale, [], [{ line: 0, qty: 500 }])).toMatchObject({
        ...{ subtotal: 166, discount: 0, rounding: 0, total: 166 },
    });
});

test("an older format's return keeps its total, and its cart keeps a typed price", () => {
    const old = (line, figures) =>
        toFormat3.document({
            ...{ kind: "return", locationId: "a", saleLocationId: "a", cost: 50, ...figures },
            lines: [{ line: 0, productId: "p", unitCost: 100, cost: 50, ...line }],
            saleTaxing: { taxRate: 10_000, pricesIncludeTax: false },
        });
    const halfKilo = old(
        { qty: 500, unitPrice: 333, revenue: 166 },
        { total: 166, tax: 0, taxBase: 0 },
    );
    expect(halfKilo).toMatchObject({ subtotal: 166, discount: 0, rounding: 0, taxes: [] });
    const third = old(
        { qty: 1000, unitPrice: 1000, revenue: 967 },
        { total: 1064, tax: 97, taxBase: 967 },
    );
    expect(third).toMatchObject({ discount: 33, taxes: [{ rate: 10_000, base: 967, tax: 97 }] });
    expectToAddUp(third, third);
    expect(JSON.stringify(third)).not.toMatch(/cost/i);

    const line = { productId: "p", unit: null, unitPrice: 90, listPrice: 100 };
    expect(toFormat3.draft("cartLine/c/p", line)).toEqual({
        ...line,
        unit: undefined,
        key: "p",
        typed: true,
    });
});

test("a line sold by amount comes to that amount, with the least quantity that does", () =>
    holds(
        anyLine,
        fc.integer({ min: 1, max: 1e6 }),
        fc.integer({ min: 1, max: 1e5 }),
        (before, unitPrice, worth) => {
            const line = changeLine(before, { unitPrice, worth });
            expect(lineNet(line)).toBe(worth);
            expect(line.discount).toBeGreaterThanOrEqual(0);
            expect((line.qty - 1) * unitPrice).toBeLessThan(worth * (line.pack?.size ?? 1000));
        },
    ));

test("with its tax, a line sold by amount comes to that amount, or as near below as tax allows", () =>
    holds(anyCart, fc.integer({ min: 5, max: 1e5 }), ({ lines, head }, worth) => {
        const taxing = { ...head.taxing, roundTo: undefined };
        const line = changeLine(lines[0], { unitPrice: 777, worth }, taxing);
        const short = worth - figuresOf({ head: { taxing }, lines: [line] }).total;
        expect(taxing.gst === "halves" ? [0, 1, 2] : [0, 1]).toContain(short);
    }));

test("GST is whole only for a customer of another state", () => {
    const gstFor = (business, taxNumber) => taxingOf(business, { taxNumber }).gst;
    const india = { country: "IN", taxNumber: "33BBBBB1111B1Z5" };
    expect([null, "33A", " 29A", "ABCDE1234F"].map(number => gstFor(india, number))).toEqual([
        ...["halves", "halves", "whole", "halves"],
    ]);
    expect([{ country: "IN" }, { ...india, country: "KE" }].map(one => gstFor(one, "29A"))).toEqual(
        [undefined, undefined],
    );
});

test("a surplus goes toward a debt only as far as the debt goes, and only cash is change", () => {
    const plan = (way, amount, payDebt) =>
        planPayment({ way, amounts: { [way]: amount }, payDebt }, 600, 300);
    expect(plan("cash", 1000)).toMatchObject({ tenders: { cash: 1000 }, spare: 300, change: 400 });
    expect(plan("cash", 1000, true)).toMatchObject({
        tenders: { cash: 700 },
        toDebt: { method: "cash", amount: 300 },
        change: 100,
    });
    expect(plan("card", 800)).toMatchObject({ spare: 200, change: 0 });
    expect(plan("card", 800, true)).toMatchObject({
        tenders: { card: 600 },
        toDebt: { method: "card", amount: 200 },
    });
    expect(plan("cash", 500, true)).toMatchObject({ credit: 100, toDebt: undefined });
});

test("a line warns of an archived product, short or expired stock, and a price below cost", () => {
    const batches = [
        { expiry: "2026-01-01", qty: 1000 },
        { expiry: "2026-12-01", qty: 1000 },
    ];
    const costs = { costBasis: { value: 90, per: 1000 } };
    const product = { id: "p", price: 100, costs, qty: 2000, batches };
    const warn = (changes, { inCart, ...now } = {}) =>
        lineWarnings(
            { ...lineOf(product), ...changes },
            { ...product, ...now },
            { date: "2026-06-01", taxing: {}, inCart },
        );
    expect(warn({ qty: 1000 })).toEqual([]);
    expect(warn({ qty: 1000 }, { inCart: 2000, archived: true })).toEqual(["archived", "expired"]);
    expect(warn({ qty: 3000, discount: 31 })).toEqual(["short", "expired", "belowCost"]);
    expect(
        warn({ qty: 3000, discount: 31, untracked: true }, { batches: [], costs: null }),
    ).toEqual([]);
});

test("a limit of zero is a limit, and none is none", () => {
    expect([0, 150, null].map(creditLimit => overLimit({ balance: 100, creditLimit }, 50))).toEqual(
        [150, 0, 0],
    );
});

test("quick cash amounts are round sums above the total", () => {
    expect(quickCash(1234, "USD")).toEqual([1300, 1500, 2000]);
    expect(quickCash(2000, "USD")).toEqual([5000, 10_000, 50_000]);
    expect(quickCash(18_400, "JPY")).toEqual([18_500, 19_000, 20_000]);
});

test("a code counts again only after it has left the camera's view", () => {
    const see = watchSightings();
    expect([0, 1000, 2000, 4000].map(at => see(["a"], at))).toEqual([["a"], [], [], ["a"]]);
    expect(see(["a", "b", "b"], 4100)).toEqual(["b"]);
});
