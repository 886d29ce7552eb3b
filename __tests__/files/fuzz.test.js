import fc from "fast-check";
import { decimalText } from "../../src/Rules/numbers.js";
import { csvLines } from "../../src/Files/spreadsheet.js";
import { parse } from "../../src/Rules/fields.js";
import { OPERATIONS } from "../../src/Rules/records/registry.js";
import { messages } from "../../src/Messages/index.js";
import {
    outcomesOf,
    previewOf,
    refusalOf,
    workbookOf,
    workbookParts,
    zipOf,
} from "../support/importing.js";

const RUNS = Number(process.env.FUZZ_RUNS ?? 400);
const HEADER = ["Name", "Phone", "Email", "Balance", "Limit", "Terms", "Date"];
const ROW = ["Adé", "0803 555 0101", "a@example.com", 1250.5, 9000, 30, "31/01/2026"];
const SHEETS = [{ rows: [HEADER, ROW, [{ xml: '<c r="A3" s="0" t="s"><v>0</v></c>' }]] }];
const EXTRAS = {
    strings: "<si><t>Ben</t></si>",
    styles: '<numFmts><numFmt numFmtId="1" formatCode="d"/></numFmts><cellXfs><xf numFmtId="1"/></cellXfs>',
};
const CSV = `${HEADER}\n${ROW}\n"Ben, Jr",,,"(1,250.00)",,Net 7,1 Feb 26\n`;
const VCARD = `BEGIN:VCARD\nVERSION:2.1\nN;CHARSET=UTF-8;QUOTED-PRINTABLE:=C3=\n=A9;B\nTEL;PREF:1
ADR;X="a:b":;;c\\;d;e\n f\nEMAIL:a@b\nEND:VCARD\n`;

const noise = fc.string({
    maxLength: 4,
    unit: fc.constantFrom(
        ..."\"',;:|\t\n\r\0\\=<>/&.-+()e019 ₦٣",
        ...["&#x110000;", "__proto__", "constructor", "BEGIN:VCARD\n", "9".repeat(30), "<c>", "Cr"],
    ),
});
const editsOf = piece =>
    fc.array(fc.tuple(fc.nat(9999), fc.nat(6), piece), { minLength: 1, maxLength: 4 });
const edited = (text, edits) =>
    edits.reduce((result, [place, cut, piece]) => {
        const at = place % (result.length + 1);
        return result.slice(0, at) + piece + result.slice(at + cut);
    }, text);

const parts = workbookParts(SHEETS, EXTRAS);
const zipped = Buffer.from(workbookOf(SHEETS, EXTRAS)).toString("latin1");
const cellNoise = fc.array(noise, { minLength: 6, maxLength: 6 });

test.each([
    ["CSV", editsOf(noise).map(edits => edited(CSV, edits))],
    ["vCard", editsOf(noise).map(edits => edited(VCARD, edits))],
    ["cells", cellNoise.map(cells => workbookOf([{ rows: [HEADER, ["Ada", ...cells]] }]))],
    [
        "workbook XML",
        fc
            .tuple(fc.constantFrom(...Object.keys(parts)), editsOf(noise))
            .map(([path, edits]) => zipOf({ ...parts, [path]: edited(parts[path], edits) })),
    ],
    [
        "zip",
        editsOf(fc.string({ unit: "binary-ascii", maxLength: 4 })).map(edits =>
            Buffer.from(edited(zipped, edits), "latin1"),
        ),
    ],
    ["bytes", fc.uint8Array({ maxLength: 200 })],
])("damaged %s gives judged rows or a refusal", (_, files) => {
    const property = fc.property(files, content => {
        let rows = [];
        const refused = refusalOf(() => ({ rows } = previewOf(content)));
        const codes = [refused, ...rows.map(row => row.notes[0]?.code)].filter(Boolean);
        expect(codes.filter(code => !messages[code])).toEqual([]);
        for (const { contact } of rows.filter(row => row.status === "new")) {
            expect(contact.name).toMatch(/\S/);
            expect(Number.isSafeInteger(contact.opening ?? 0)).toBe(true);
        }
    });
    fc.assert(property, { seed: 5, numRuns: RUNS });
});

const ITEMS = `Name,Option 1 value,SKU,Barcode,Unit,Price [A],Cost,Stock [A],Expiry,VAT,Secondary unit,Conversion,Pack size,Pack price,Active
Top,Small,T1,96385074,box,9.5,4.125,12,03/28,16%,pcs,24,2,18,Y
,Large,T2,,,1,,-1,2028-01-31,,,0.5,,,`;
const [ITEM_HEADER, ITEM] = ITEMS.split("\n").map(line => line.split(","));

test.each([
    ["a product list", editsOf(noise).map(edits => edited(ITEMS, edits))],
    [
        "a product's cell",
        fc
            .tuple(fc.nat(ITEM.length - 1), noise)
            .map(([at, cell]) => csvLines([ITEM_HEADER, ITEM.with(at, cell)])),
    ],
])("damage to %s gives rows that can be written, or reasons", (_, files) => {
    const existing = { products: [], categories: [], room: Infinity };
    const stamp = {
        at: Date.parse("2026-06-30"),
        date: "2026-06-30",
        deviceId: "A",
        categories: [],
    };
    const property = fc.property(files, content => {
        let rows = [];
        const refused = refusalOf(
            () => ({ rows } = previewOf(content, { kind: "product", existing })),
        );
        const codes = [refused, ...rows.flatMap(row => row.notes.map(note => note.code))];
        expect(codes.filter(code => code && !messages[code])).toEqual([]);
        const products = rows
            .filter(row => row.write)
            .map(
                ({
                    write: {
                        patch: { cost, ...patch },
                        ...line
                    },
                }) => ({ ...line, patch, cost }),
            );
        expect(
            refusalOf(() => parse(OPERATIONS.importProducts.schema, { ...stamp, products })),
        ).toBeNull();
    });
    fc.assert(property, { seed: 7, numRuns: RUNS });
});

test("balances come back exactly, however a locale or a workbook writes them", () => {
    const amounts = fc.array(fc.integer({ min: -(10 ** 13), max: 10 ** 13 }), { minLength: 1 });
    const locales = fc.constantFrom("en-NG", "en-IN", "de-DE", "de-CH", "fr-FR", "ar-EG", "sv-SE");
    const property = fc.property(amounts, locales, (minors, locale) => {
        const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
        const rows = minors.map((minor, at) => [`Shop ${at}`, Number(decimalText(minor, 2))]);
        const text = `Name;Balance\n${rows.map(([name, n]) => `${name};${format(n)}`).join("\n")}`;
        for (const content of [text, workbookOf([{ rows: [["Name", "Balance"], ...rows] }])]) {
            expect(outcomesOf(content).map(contact => contact.opening ?? 0)).toEqual(minors);
        }
    });
    fc.assert(property, { seed: 6, numRuns: RUNS / 2 });
});
