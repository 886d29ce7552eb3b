import fc from "fast-check";
import { formatPhone, normalisePhone, phoneSearchForms } from "../../src/Rules/contacts/phones.js";

test.each([
    ["0803 555 0101", "NG", "+2348035550101"],
    ["8035550101", "NG", "+2348035550101"],
    ["\u202a+234 803 555 0101\u202c", null, "+2348035550101"],
    ["٠١٠٠١٢٣٤٥٦٧", "EG", "+201001234567"],
    [" 0803 555 0101 after six ", "NG", "0803 555 0101 after six"],
    ["202-555-0101 ext. 4", "US", "202-555-0101 ext. 4"],
    ["12", "ZZ", "12"],
])("stores %s in %s as %s", (text, country, stored) => {
    expect(normalisePhone(text, country)).toBe(stored);
});

test("shows a phone in national form only at home", () => {
    expect(formatPhone("+2348035550101", "NG")).toBe("0803 555 0101");
    expect(formatPhone("+2348035550101", "GH")).toBe("+234 803 555 0101");
    expect(formatPhone("ask Ada", "NG")).toBe("ask Ada");
});

test.each([
    ["0803 5", "NG", ["08035", "+2348035"]],
    ["0044 20", "FR", ["004420", "+4420"]],
    ["555", "NG", ["555"]],
    ["021", "IT", ["021"]],
    ["Shop 4", "NG", []],
])("searches for %s in %s", (query, country, forms) => {
    expect(phoneSearchForms(query, country)).toEqual(forms);
});

test("a stored phone stays the same when it is saved again, whatever was typed", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."00123456789+ -x(", "0803", "+234") });
    const property = fc.property(
        texts,
        fc.constantFrom("NG", "US", "AR", null),
        (text, country) => {
            const stored = normalisePhone(text, country);
            expect(normalisePhone(stored, country)).toBe(stored);
            expect(typeof formatPhone(stored, country)).toBe("string");
            expect(phoneSearchForms(text, country).join("")).toMatch(/^[\d+]*$/);
        },
    );
    fc.assert(property, { seed: 4, numRuns: 3000 });
});
