import {
    outcomesOf,
    previewOf,
    refusalOf,
    workbookOf,
    workbookParts,
    zipOf,
} from "../support/importing.js";

const sheetOf = (...rows) => [{ rows }];
const styled = (style, value) => ({ xml: `<c s="${style}"><v>${value}</v></c>` });
const styles = `<numFmts><numFmt numFmtId="164" formatCode="0.00&quot; Cr&quot;"/></numFmts>
    <cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs>`;

test("takes numbers as numbers, without a spreadsheet's floating-point dust", () => {
    const book = workbookOf(
        sheetOf(["Name", "Phone", "Balance"], ["Ada", 8035550101, 0.1 + 0.2], ["Ben", null, 1.25]),
    );
    expect(outcomesOf(book, { currency: "KWD" })).toEqual([
        { name: "Ada", phone: "+2348035550101", opening: 300 },
        { name: "Ben", opening: 1250 },
    ]);
});

test("reads shared and rich text, and cells by their address", () => {
    const strings = "<si><r><t>A &amp;</t></r><r><t> B_x000D_</t></r><rPh><t>x</t></rPh></si>";
    const cells = [{ xml: '<c r="A2" t="s"><v>0</v></c>' }, { xml: '<c r="C2"><v>5</v></c>' }];
    const book = workbookOf(sheetOf(["Name", "Phone", "Balance"], cells), { strings });
    expect(outcomesOf(book)).toEqual([{ name: "A & B", opening: 500 }]);
});

test.each([
    ["", 46053],
    ['<workbookPr date1904="1"/>', 46053 - 1462],
])("reads dates with the settings %s", (settings, serial) => {
    const rows = sheetOf(["Name", "Balance", "Date"], ["Ada", 5, styled(1, serial)]);
    expect(outcomesOf(workbookOf(rows, { styles, settings }))[0].openingDate).toBe("2026-01-31");
});

test.each([
    ["a credit shown by its format", styled(2, 40.5), { name: "Ada", opening: -4050 }],
    ["a date", styled(1, 46053), "importNotAnAmount"],
    ["an error", { xml: '<c t="e"><v>#REF!</v></c>' }, "importNotAnAmount"],
    ["a formula", { xml: "<c><f>2+3</f><v>5</v></c>" }, { name: "Ada", opening: 500 }],
    ["a formula never worked out", { xml: "<c><f>2+3</f><v/></c>" }, "importNotAnAmount"],
])("a balance that is %s", (_, cell, outcome) => {
    const book = workbookOf(sheetOf(["Name", "Balance"], ["Ada", cell]), { styles });
    expect(outcomesOf(book)).toEqual([outcome]);
});

test("offers the visible sheet named for the kind", () => {
    const book = workbookOf([
        { name: "Old customers", state: "hidden", rows: [["Name"], ["Gone"]] },
        { name: "Read me", rows: [["Kept by Ada"]] },
        { name: "Suppliers", rows: [["Name"], ["Mill"]] },
        { name: "Customers", rows: [["Name"], ["Ben"]] },
    ]);
    expect(previewOf(book).sheets).toEqual(["Read me", "Suppliers", "Customers"]);
    expect(outcomesOf(book)).toEqual([{ name: "Ben" }]);
    expect(outcomesOf(book, { kind: "supplier" })).toEqual([{ name: "Mill" }]);
    expect(outcomesOf(book, { sheet: 1 })).toEqual([{ name: "Mill" }]);
});

const withSheet = xml => zipOf({ ...workbookParts(sheetOf()), "xl/s0.xml": xml });

test.each([
    ["importUnknownFormat", () => zipOf({ "word/document.xml": "<document/>" })],
    ["importDamaged", () => workbookOf(sheetOf(["Name"], ["Ada"])).subarray(0, 90)],
    ["importDamaged", () => withSheet("<worksheet><sheetData><row><c><v>1</v></c></row>")],
    ["importDamaged", () => withSheet("<a>".repeat(100))],
    ["importDamaged", () => withSheet(`<a>${"x".repeat(20_000_000)}</a>`)],
    ["importTooManyColumns", () => withSheet('<row><c r="XFD1"><v>1</v></c></row>')],
])("refuses a workbook with %s", (code, make) => {
    expect(refusalOf(() => previewOf(make()))).toBe(code);
});

test("refuses a sheet that declares more than the unpacked limit", () => {
    const bytes = workbookOf(sheetOf(["Name"], ["Ada"]));
    const UNPACKED_SIZE_AT = 22;
    new DataView(bytes.buffer).setUint32(UNPACKED_SIZE_AT, 2 ** 30, true);
    expect(refusalOf(() => previewOf(bytes))).toBe("importUnpackedTooLarge");
});
