import { outcomesOf, previewOf, refusalOf } from "../support/importing.js";

const card = (version, ...lines) =>
    ["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD", ""].join("\r\n");

test("reads version 2.1, with quoted-printable text, a photo and a nested card", () => {
    const text = card(
        "2.1",
        "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ob=C3=",
        "=AD;Zo=C3=A9;;;",
        "NOTE;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Caf=E9=0D=0Aowner",
        "PHOTO;ENCODING=BASE64;JPEG:AAAA",
        " AAA=",
        "",
        "AGENT:",
        card("2.1", "FN:Assistant", "TEL;PREF:999").trim(),
        "TEL;FAX:111",
        "TEL;HOME:222",
        "TEL;CELL:08035550101",
    );
    expect(outcomesOf(text)).toEqual([
        { name: "Zoé Obí", phone: "+2348035550101", phone2: "222", notes: "Café\r\nowner" },
    ]);
});

test("version 2.1 keeps the space at a fold, and is read in the character set that it names", () => {
    const text = card(
        "2.1",
        "FN;CHARSET=ISO-8859-1:Zoé",
        " Obi",
        "NOTE;CHARSET=WINDOWS-1251:\xc4\xe0",
    );
    const inUtf8 = Buffer.from(card("2.1", "FN:Adé"));
    expect(outcomesOf(Buffer.concat([Buffer.from(text, "latin1"), inUtf8]))).toEqual([
        { name: "Zoé Obi", notes: "Да" },
        { name: "Adé" },
    ]);
});

test("reads version 3.0, with folds, groups and escapes", () => {
    const text = card(
        "3.0",
        "ORG:Ade\\, Sons\\; Co;Sal",
        " es",
        "item1.EMAIL;type=INTERNET:a@example.com",
        "ADR;TYPE=WORK:;;Stall 4\\nRow B;Ikeja;;;",
    );
    expect(outcomesOf(text)).toEqual([
        {
            name: "Ade, Sons; Co",
            email: "a@example.com",
            address: "Stall 4, Row B, Ikeja",
            area: "Ikeja",
        },
    ]);
});

test("reads version 4.0, with tel: values and quoted parameters", () => {
    const text = card(
        "4.0",
        "fn:முருகன்",
        "TEL;VALUE=uri;PREF=2:tel:+234-805-555-0102",
        'TEL;VALUE=uri;PREF=1;TYPE="voice,work":tel:+234-803-555-0101',
        'ADR;GEO="geo:6.5,3.3":;;1 Quay;;;;',
    );
    expect(outcomesOf(text)).toEqual([
        { name: "முருகன்", phone: "+2348035550101", phone2: "+2348055550102", address: "1 Quay" },
    ]);
});

test("reports a card by the line on which it begins", () => {
    const { rows } = previewOf(card("3.0", "FN:Ada") + card("3.0", "TEL:222"));
    expect(rows[1]).toMatchObject({ line: 5, notes: [{ code: "importNoName" }] });
});

test("refuses a file that was cut short", () => {
    expect(refusalOf(() => previewOf("BEGIN:VCARD\nFN:Ada\nTEL:08"))).toBe("importCardUnfinished");
});
