import { TextDecoder, normalizeEncoding } from "@exodus/bytes/encoding-lite.js";
import { strToU8 } from "fflate";
import { Refusal } from "../../Rules/Refusal.js";
import { createRowCollector } from "./table.js";

// Android exports version 2.1, with bare parameters and quoted-printable text, which the maintained
// parser (ical.js) does not cover. Only the properties that a contact keeps are read.

const HEADER = [
    ...["Name", "Company", "First name", "Last name", "Phone", "Phone 2", "Email"],
    ...["Address", "City", "Region", "Postcode", "Country", "Notes"],
];
const WANTED = /^(?:[\w-]+\.)?(BEGIN|END|FN|N|ORG|TEL|EMAIL|ADR|NOTE)(?=[;:])/i;
const LINES_PER_STEP = 2000;
const LONGEST_PROPERTY = 64 * 1024;
const MOST_VALUES = 20;
const UNREADABLE = "\ufffd";

// Joins folded lines, and version 2.1's quoted-printable lines, which end in = to go on.
function* logicalLines(text) {
    let current = null;
    // Version 2.1 folds at a space of the text, and later versions add a space of their own.
    let foldWidth = 1;
    for (let start = 0, line = 1; start < text.length; line += 1) {
        const found = text.indexOf("\n", start);
        const end = found < 0 ? text.length : found;
        const physical = text.slice(start, end);
        start = end + 1;
        const softBreak = current?.open && !/^END:VCARD/i.test(physical);
        if (softBreak || (current && /^[ \t](?!\s*(BEGIN|END):VCARD)/i.test(physical))) {
            // Photos run to megabytes, and are never joined.
            if (current.wanted) current.text += softBreak ? physical : physical.slice(foldWidth);
        } else {
            if (current?.wanted) yield current;
            const opening = physical.trimStart();
            if (/^VERSION:/i.test(opening)) foldWidth = opening.includes("2.1") ? 0 : 1;
            const printable = /^[^:]*QUOTED-PRINTABLE/i.test(opening);
            current = { line, text: opening, wanted: WANTED.test(opening), printable };
        }
        if (current.text.length > LONGEST_PROPERTY && current.wanted) {
            throw new Refusal("importRowTooLong", { line: current.line });
        }
        current.open = current.printable && physical.endsWith("=");
        if (current.open && current.wanted) current.text += "\n";
        if (line % LINES_PER_STEP === 0) yield null;
    }
    if (current?.wanted) yield current;
}

/** Decodes a value's quoted-printable bytes or, if it `isBytes`, every one of its letters. */
const decodeValue = (value, { parameters, printable, isBytes }) => {
    const charset = normalizeEncoding(/CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? "utf-8");
    const decode = bytes => {
        try {
            return new TextDecoder(charset).decode(strToU8(bytes, true));
        } catch {
            // The card names a character set that the decoder lacks. Its row gets reported.
            return UNREADABLE;
        }
    };
    const unquote = run => {
        const bytes = run.replace(/=(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
        return isBytes ? bytes : decode(bytes);
    };
    const text = printable
        ? value.replace(/=\n/g, "").replace(/(?:=[0-9a-f]{2})+/gi, unquote)
        : value;
    return isBytes && /[\x80-\xff]/.test(text) ? decode(text) : text;
};

const unescape = value =>
    value.replace(/\\([nN,;:\\])/g, (_, letter) => (/n/i.test(letter) ? "\n" : letter)).trim();

const readProperty = ({ text, printable }, isBytes) => {
    // A colon inside a quoted parameter does not start the value.
    const colon = text.replace(/"[^"]*"/g, quoted => " ".repeat(quoted.length)).indexOf(":");
    const parameters = text.slice(0, colon).toUpperCase();
    const raw = colon < 0 ? "" : text.slice(colon + 1);
    const decode = value => unescape(decodeValue(value, { parameters, printable, isBytes }));
    const parts = () => raw.replace(/\\[\\;]|;/g, mark => (mark === ";" ? "\0" : mark)).split("\0");
    return {
        name: WANTED.exec(text)[1].toUpperCase(),
        parameters,
        value: decode(raw),
        parts: () => parts().map(decode),
    };
};

const rank = ({ parameters }) =>
    (/PREF(?!=)|PREF=1\b/.test(parameters) ? 0 : 2) + (/CELL/.test(parameters) ? 0 : 1);

const cardCells = card => {
    const all = name => (card[name] ?? []).sort((a, b) => rank(a) - rank(b));
    const parts = name => all(name)[0]?.parts() ?? [];
    const distinct = properties => [...new Set(properties.map(({ value }) => value))];
    const [last, first] = parts("N");
    const [box, extended, street, city, region, postcode, country] = parts("ADR");
    const phones = distinct(all("TEL").filter(phone => !/FAX|PAGER/.test(phone.parameters))).map(
        phone => phone.replace(/^tel:/i, ""),
    );
    return [
        ...[all("FN")[0]?.value, parts("ORG")[0], first, last, phones[0], phones[1]],
        all("EMAIL")[0]?.value.replace(/^mailto:/i, ""),
        [box, extended, street].filter(Boolean).join("\n"),
        ...[city, region, postcode, country],
        distinct(all("NOTE")).join("\n"),
    ];
};

/**
 * Reads vCard 2.1, 3.0 and 4.0 in steps, as a sheet with a row for each card. With `isBytes`, each
 * letter of `text` stands for one byte of the file.
 */
export function* readVcards(text, isBytes) {
    const sheet = { name: "", rows: [] };
    const collect = createRowCollector();
    collect(sheet, 0, HEADER);
    let card = null;
    // Version 2.1 lets a card hold an assistant's card.
    let depth = 0;
    let line = 0;

    for (const logical of logicalLines(text)) {
        if (!logical) {
            yield;
            continue;
        }
        const property = readProperty(logical, isBytes);
        const ofCard = property.value.toUpperCase() === "VCARD";
        if (property.name === "BEGIN" && ofCard) {
            depth += 1;
            if (depth === 1) [card, line] = [{}, logical.line];
        } else if (property.name === "END" && ofCard && depth > 0) {
            depth -= 1;
            if (depth === 0) collect(sheet, line, cardCells(card));
        } else if (depth === 1 && property.value) {
            card[property.name] ??= [];
            if (card[property.name].length < MOST_VALUES) card[property.name].push(property);
        }
    }
    if (depth > 0) throw new Refusal("importCardUnfinished", { line });
    return [sheet];
}
