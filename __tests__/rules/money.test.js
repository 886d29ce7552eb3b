import { scale } from "../../src/Rules/arithmetic.js";
import { dayOf, isDate } from "../../src/Rules/dates.js";
import { ageing } from "../../src/Rules/contacts/ledger.js";

test.each([
    [200, 7250, 100_000, 15],
    [-200, 7250, 100_000, -15],
    [1, 499, 1000, 0],
    [-1, 499, 1000, 0],
    [9_999_999_999_999, 50_000, 100_000, 5_000_000_000_000],
])("round(%d × %d ÷ %d) is %d", (a, b, divisor, rounded) => {
    expect(scale(a, b, divisor)).toBe(rounded);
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
