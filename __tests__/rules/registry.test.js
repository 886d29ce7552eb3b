import { readdirSync, readFileSync } from "node:fs";
import { sheetsOf } from "../../server/export/sheets.js";
import { ACTIVITY_GROUPS } from "../../src/Api/reports/activity.js";
import { KINDS } from "../../src/Database/areas.js";
import { DOCUMENTS, OPERATIONS, ROWS } from "../../src/Rules/records/registry.js";
import { documentFor, rowFor } from "../../src/Rules/records/visibility.js";
import { DESCRIBERS } from "../../src/Screens/activity/describe.js";

// With no type checker, these hold every kind to what it needs. shop/permissions has the role table.

const sheets = Object.values(sheetsOf({}, {}));
const sorted = names => [...names].sort();

test("every kind of document has its words and its group in Activity", () => {
    const kinds = sorted(Object.keys(DOCUMENTS));
    expect(sorted(Object.keys(DESCRIBERS))).toEqual(kinds);
    expect(sorted(Object.values(ACTIVITY_GROUPS).flat())).toEqual(kinds);
});

test.each(Object.values(DOCUMENTS))("a $kind is in the export", ({ kind, sheet }) => {
    const { source, kinds = [kind] } = sheetsOf({}, {})[sheet] ?? {};
    expect([source, kinds.includes(kind)]).toEqual(["documents", true]);
});

test("every kind of row has a table on the device and a sheet in the export", () => {
    expect(sorted(Object.keys(KINDS))).toEqual(sorted(Object.keys(ROWS)));
    expect(sheets.map(sheet => sheet.source)).toEqual(expect.arrayContaining(Object.keys(ROWS)));
});

test("every operation names the permission that it needs", () => {
    expect(Object.keys(OPERATIONS).filter(op => !OPERATIONS[op].needs)).toEqual([]);
});

test("no schema of a record drops fields that it does not know", () => {
    const loose = readdirSync("src/Rules", { recursive: true }).filter(
        name =>
            name.endsWith(".js") &&
            /v\.(object|looseObject)\(/.test(readFileSync(`src/Rules/${name}`, "utf8")),
    );
    expect(loose).toEqual([]);
});

test("a field that nobody listed does not reach a cashier", () => {
    const cashier = { userId: "k", role: "cashier", locationIds: ["here"] };
    const secret = { margin: 123_456 };
    const line = { productId: "p", qty: 1000, unitPrice: 5, discount: 0, ...secret };
    const sale = {
        id: "s",
        kind: "sale",
        userId: "k",
        locationId: "here",
        lines: [line],
        ...secret,
    };
    const row = { id: "r", kind: "customer", userId: "k", locationId: "here", ...secret };
    const sent = [
        documentFor(cashier, sale),
        ...Object.keys(ROWS).map(kind => rowFor(cashier, kind, row)),
    ];
    expect(sent[0].lines).toMatchObject([{ unitPrice: 5 }]);
    expect(JSON.stringify(sent)).not.toContain("123456");
});
