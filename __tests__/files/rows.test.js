import { outcomesOf, previewOf } from "../support/importing.js";

const column = (heading, cells, rest = "") =>
    [`Name;${heading}`, ...cells.map((cell, at) => `Shop ${at};${rest}${cell}`)].join("\n");
const valuesOf = (field, text, options) =>
    outcomesOf(text, options).map(row => (typeof row === "string" ? row : (row[field] ?? null)));
const balances = (cells, options) => valuesOf("opening", column("Balance", cells), options);
const dates = (cells, options) =>
    valuesOf("openingDate", column("Balance;Date", cells, "5;"), options);

describe("amounts", () => {
    test.each([
        ["₦1,250.50", 125050],
        ["NGN 1 250,5", 125050],
        ["N1,25,000.00", 12500000],
        ["(₦40.00)", -4000],
        ["₦ -40", -4000],
        ["40.00-", -4000],
        ["−４０", -4000],
        ["₦.50", 50],
        ["500/-", 50000],
        ["40 Cr", -4000],
        ["40 Dr.", 4000],
        ["1.2505e+03", 125050],
        ["₦ -", 0],
        ["$40", "importOtherCurrency"],
        ["40 USD", "importOtherCurrency"],
        ["0.125", "importTooPrecise"],
        ["999999999999.00", "tooLarge"],
        ...["5k", "about 40", "n/a", "#REF!", "(40", "-40 Cr", "10-20", "5%", "1.23457E+11"].map(
            cell => [cell, "importNotAnAmount"],
        ),
    ])("%s gives %s", (cell, expected) => {
        expect(balances([cell])).toEqual([expected]);
    });

    test("the point of an abbreviation is not a decimal point", () => {
        expect(balances(["Rs.50"], { currency: "INR" })).toEqual([5000]);
    });

    test("a supplier's credit side is what the shop owes", () => {
        expect(balances(["40 Cr", "40 Dr"], { kind: "supplier" })).toEqual([4000, -4000]);
    });

    test("a heading in another currency is not ignored", () => {
        expect(outcomesOf("Name,Balance (USD)\nAda,5")).toEqual(["importOtherCurrency"]);
    });

    test("the whole column decides its decimal mark", () => {
        expect(balances(["1,250", "3.5"])).toEqual([125000, 350]);
        expect(balances(["1,250", "3,5"])).toEqual([125, 350]);
    });

    test("a column that cannot decide holds the import until it is told", () => {
        const text = column("Balance", ["1,250", "7"]);
        expect(previewOf(text).blocker.code).toBe("importAskDecimalMark");
        expect(balances(["1,250", "7"])).toEqual(["importNeedsAnswer", 700]);
        const answered = previewOf(text, { decimalMark: "." });
        expect(answered).toMatchObject({ blocker: null, balances: { owed: 125700, inCredit: 0 } });
        expect(answered.questions[0]).toMatchObject({ key: "decimalMark", answer: "." });
    });

    test("a column that contradicts itself asks, and reports the odd rows", () => {
        const cells = ["1,250.00", "1,25"];
        expect(previewOf(column("Balance", cells)).blocker.code).toBe("importAskDecimalMark");
        expect(balances(cells, { decimalMark: "." })).toEqual([125000, "importNotAnAmount"]);
    });
});

describe("dates and terms", () => {
    test.each([
        ...["2026-01-31", "2026/1/31 09:30", "31.01.26", "1/31/2026", "31-Jan-26", "46053"],
        ...["Saturday, January 31st, 2026", "20260131"],
    ])("reads %s", cell => {
        expect(dates([cell])).toEqual(["2026-01-31"]);
    });

    test("reports impossible and future dates", () => {
        expect(dates(["2026-02-30", "soon", "2026-07-01"])).toEqual([
            "importNotADate",
            "importNotADate",
            "importFutureDate",
        ]);
    });

    test("the column decides the order, or asks", () => {
        expect(dates(["01/02/2026", "13/02/2026"])).toEqual(["2026-02-01", "2026-02-13"]);
        expect(dates(["01/02/2026"])).toEqual(["importNeedsAnswer"]);
        expect(dates(["01/02/2026"], { dateOrder: "monthFirst" })).toEqual(["2026-01-02"]);
    });

    test("reads terms in days", () => {
        const text = column("Terms", ["Net 30", "14 days", "7.0", "COD", "2 weeks", "9999"]);
        expect(valuesOf("termsDays", text)).toEqual([30, 14, 7, 0, "importNotTerms", "badTerms"]);
    });
});

describe("details", () => {
    test("the name is the display or company name, else the person's", () => {
        const text = "Name,Company,First name,Last name\nAda,Acme,,\n,Bolt,Ben,Eze\n,,Chi,Obi";
        expect(outcomesOf(text)).toEqual([
            { name: "Ada", notes: "Acme" },
            { name: "Bolt", person: "Ben Eze" },
            { name: "Chi Obi" },
        ]);
    });

    test("phones are split, kept as typed, or reported when a spreadsheet cut them", () => {
        const cells = ["0803 555 0101 / 0805 555 0102", "ask Musa", "2.34804E+12"];
        expect(outcomesOf(column("Mobile", cells))).toEqual([
            { name: "Shop 0", phone: "+2348035550101", phone2: "+2348055550102" },
            { name: "Shop 1", phone: "ask Musa" },
            "importPhoneShortened",
        ]);
    });

    test("a bad email goes into the notes, with a warning", () => {
        expect(previewOf("Name,Email\nAda,ada.example.com").rows).toMatchObject([
            { status: "new", contact: { notes: "ada.example.com" }, notes: [{ field: "email" }] },
        ]);
    });

    test("rows that are no contact of this kind are reported", () => {
        const rows = [",,5", "Total,,5", "Name,Type,Balance", "Mill,Supplier,5", "A".repeat(121)];
        expect(outcomesOf(`Name,Type,Balance\n${rows.join("\n")}`)).toEqual([
            "importNoName",
            "importTotalRow",
            "importHeaderRow",
            "importOtherKind",
            "tooLong",
        ]);
    });
});

describe("columns", () => {
    test("the current balance wins over the opening one, and equals raise a question", () => {
        expect(outcomesOf("Name,Opening Balance,Balance\nAda,1,2")[0].opening).toBe(200);
        const text = "Name,Balance 2025,Balance 2026\nAda,1,2";
        expect(previewOf(text).blocker.code).toBe("importAskBalanceColumn");
        expect(outcomesOf(text, { column: 1 })[0].opening).toBe(200);
    });

    test.each([
        ["Debit,Credit", "9,2", 700],
        ["Debit,Credit", ",-2", -200],
        ["Receivable Balance,Payable Balance", "0,2", -200],
        ["Opening balance,Debit,Credit", "1,9,2", 800],
        ["Debit,Credit,Closing balance", "9,2,8", 800],
        ["Amount,Paid", "9,2", 700],
        ["Amount,Paid", "9,yes", 0],
        ["Credit,Paid", "9,2", 700],
        ["Total,Paid,Owing", "9,2,7", 700],
        ["Paid,Balance", "2,7", 700],
        ["Balance,Dr/Cr", "7,Cr", -700],
    ])("%s of %s is a balance of %i", (headings, cells, opening) => {
        expect(outcomesOf(`Name,${headings}\nAda,${cells}`)).toEqual([{ name: "Ada", opening }]);
    });

    test("a supplier's balance is their credit less their debit, under a heading of two rows", () => {
        const text = "Particulars,Closing Balance,\n,Debit,Credit\nMill,2,9";
        expect(outcomesOf(text, { kind: "supplier" })).toEqual([{ name: "Mill", opening: 700 }]);
    });

    test("a question about the balance outlasts a choice of other columns", () => {
        const text = "Name,Debt,Paid,Where\nAda,9,2,Ikeja";
        const columns = ["name", null, null, "area"];
        expect(previewOf(text, { columns }).blocker.code).toBe("importAskBalanceColumn");
        expect(outcomesOf(text, { columns, column: 1 })).toEqual([
            { name: "Ada", area: "Ikeja", opening: 700 },
        ]);
        expect(previewOf(text, { columns, column: "none" }).blocker).toBeNull();
    });

    test("a file without a header is read once its columns are named", () => {
        expect(previewOf("Ada,5\nBen,6").blocker.code).toBe("importNameColumn");
        expect(outcomesOf("Ada,5\nBen,6", { columns: ["name", "opening"] })).toEqual([
            { name: "Ada", opening: 500 },
            { name: "Ben", opening: 600 },
        ]);
    });

    test("a heading that spans two header rows is found", () => {
        expect(outcomesOf("Name,Reach,,\n,Phone,Email,Balance\nAda,,,5")).toEqual([
            { name: "Ada", opening: 500 },
        ]);
    });
});

describe("already there", () => {
    const existing = [
        {
            id: "o",
            name: "Mr. Okóro",
            phone: "+2348035550101",
            phone2: "+2348055550102",
            openings: [500],
        },
        { id: "b", name: "Ben", openings: [] },
    ];
    const rowOf = (cells, options) =>
        previewOf(`Name,Phone,Balance\n${cells}`, { existing, ...options }).rows.at(-1);

    test.each([
        ["MR OKORO,,5", "existing", undefined],
        ["Mr Okoro,08055550102,", "existing", undefined],
        ["Mr Okoro,08035550101,0", "check", "importOtherBalance"],
        ["Mr Okoro,08035550199,5", "check", "importSameName"],
        ["Okoro Stores,08055550102,5", "check", "importSamePhone"],
        ["Ada,,2\nChi,,3\nCarried forward,,5", "check", "importLikelyTotal"],
    ])("%j is %s, and changes nothing", (cells, status, code) => {
        const row = rowOf(cells);
        expect([row.status, row.notes[0]?.code, row.write ?? null]).toEqual([status, code, null]);
    });

    test("a sum is no total with a phone, or after a single row", () => {
        expect(rowOf("Ada,,2\nChi,,3\nDan,08075550103,5").status).toBe("new");
        expect(rowOf("Ada,,2\nChi,,2").status).toBe("new");
    });

    test("a row fills blanks, and an undated debt is as old as the user says", () => {
        expect(rowOf("ben,08075550103,7", { debtAge: 92 }).write).toEqual({
            ...{ id: "b", isKnown: true, patch: { phone: "+2348075550103" } },
            opening: { amount: 700, date: "2026-03-30" },
        });
    });

    test("a row to be checked can update its contact, or add another", () => {
        const picking = pick => rowOf("Mr. Okóro,08035550199,5", { picks: { 2: pick } }).write;
        expect(picking("update")).toEqual({
            id: "o",
            isKnown: true,
            patch: { phone: "+2348035550199" },
        });
        expect(picking("add")).toMatchObject({
            patch: { name: "Mr. Okóro" },
            opening: { amount: 500 },
        });
    });

    test("a repeat within the file is faulty if a balance would be lost", () => {
        const { rows, counts } = previewOf("Name,Balance\nAda,5\nAda,\nAda,7");
        expect(counts).toMatchObject({ new: 1, existing: 1, faulty: 1 });
        expect(rows[2].notes[0]).toMatchObject({
            code: "importRepeatedBalance",
            params: { line: 2 },
        });
    });
});
