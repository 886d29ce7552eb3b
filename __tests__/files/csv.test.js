import { outcomesOf, previewOf, refusalOf } from "../support/importing.js";

const BOOK = `Name,Phone,Address,Balance
Adé & Sons,0803 555 0101,"12 Market Road, Ikeja",1250.50
Kiosk,,,-40
`;
const CONTACTS = [
    {
        name: "Adé & Sons",
        phone: "+2348035550101",
        address: "12 Market Road, Ikeja",
        opening: 125050,
    },
    { name: "Kiosk", opening: -4000 },
];
const separatedBy = mark => BOOK.replace(/,(?! )/g, mark);

test.each([
    ["as it is", BOOK],
    ["with Windows line ends and a byte-order mark", `\ufeff${BOOK.replace(/\n/g, "\r\n")}`],
    ["with mixed line ends", BOOK.replace("\n", "\r")],
    ["in UTF-16", Buffer.from(`\ufeff${separatedBy("\t")}`, "utf16le")],
    ["with semicolons and a decimal comma", separatedBy(";").replace("1250.50", "1.250,50")],
    ["with a sep= line", `sep=|\n${separatedBy("|")}`],
    ["with a space after each comma", separatedBy(", ")],
    ["under a letterhead", `Customers\nCompany,Corner Store,Phone,0805\n\n${BOOK}`],
    ["with empty rows", `${BOOK.replace("Kiosk", ",,,\n \nKiosk")},,,\n`],
    ["with a comma after each row", BOOK.replace(/0\n/g, "0,\n")],
    ["with other headings", BOOK.replace(/.*/, "CUSTOMER_NAME,Contact, address ,Amount Owed (₦)")],
    ["with separate accents", BOOK.normalize("NFD")],
    ["with a guarded phone and a NULL", BOOK.replace("0803", "'+234803").replace(",,,", ",NULL,,")],
])("reads a debt book %s", (_, content) => {
    expect(outcomesOf(content)).toEqual(CONTACTS);
});

test("numbers rows as a spreadsheet does", () => {
    const { headerLine, rows } = previewOf('Debts\n\nName,Notes\nAda,"two\nlines"\n\nBen,\n');
    expect([headerLine, ...rows.map(row => row.line)]).toEqual([3, 4, 6]);
});

test("reports a row that a stray comma shifted", () => {
    expect(outcomesOf("Name,Balance,Notes\nAda,1,250,\nBen,5,\nChi,6,\nDan,1,250,late")).toEqual([
        "importExtraCells",
        { name: "Ben", opening: 500 },
        { name: "Chi", opening: 600 },
        "importExtraCells",
    ]);
});

test("reports letters that are not UTF-8", () => {
    const bytes = Buffer.from("Name\nZoé\nBen\n", "latin1");
    expect(outcomesOf(bytes)).toEqual(["importEncoding", { name: "Ben" }]);
});

test("keeps quoted cells whole throughout a long file", () => {
    const notes = Array.from({ length: 9000 }, (_, at) => `a, "b${at}"\n${"c".repeat(at % 37)}d`);
    const rows = notes.map((note, at) => `Shop ${at}, "${note.replace(/"/g, '""')}"\n`);
    expect(outcomesOf(`Name,Notes\n${rows.join("")}`).map(row => row.notes)).toEqual(notes);
});

test.each([
    ["importBrokenQuote", 'Name,Balance\n"Ada,5\nBen,6\n'],
    ["importRowTooLong", `Name\n"${"Ada\n".repeat(100_000)}`],
    ["importEmpty", "\n,,\n"],
    ["importTooManyRows", `Name\n${"Ada\n".repeat(100_001)}`],
    ["importTooManyColumns", "a,".repeat(501)],
    ["importFileTooLarge", new Uint8Array(30 * 1024 * 1024 + 1)],
    ["importOldWorkbook", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
    ["importUnknownFormat", "%PDF-1.7\n"],
    ["importUnknownFormat", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 0, 1, 1, 0)],
])("refuses a file with %s", (code, content) => {
    expect(refusalOf(() => previewOf(content))).toBe(code);
});

test("counts Windows line ends once each throughout a long file", () => {
    const { rows } = previewOf(
        `Name\r\n${"\r\n".repeat(200_000)} \r\n${"\r\n".repeat(200_000)}Ada`,
    );
    expect(rows.map(row => row.line)).toEqual([400_003]);
});
