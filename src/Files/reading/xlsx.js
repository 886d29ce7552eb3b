import { Refusal } from "../../Rules/Refusal.js";
import { dayOfSerial } from "./days.js";
import { IMPORT_LIMITS } from "./limits.js";
import { createRowCollector, tooManyColumns } from "./table.js";
import { damaged, openParts } from "./xlsxParts.js";

// Workbooks are streamed here because the ready-made readers unpack whole sheets at once, with no
// limit, in a worker that Hermes lacks.

const WORKBOOK = "xl/workbook.xml";
const DAYS_FROM_1900_TO_1904 = 1462;
const MOST_ENTRIES = 100_000;
const LONGEST_FORMAT = 255;
const BUILT_IN_FORMATS = { 9: "0%", 10: "0%", 14: "d", 15: "d", 16: "d", 17: "d", 22: "d" };

const unescape = text =>
    text.replace(/_x([0-9A-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

// The attributes of each element named in `names`, with `within` set to the last of `sections` seen.
function* listElements(parts, path, names, sections = []) {
    const found = [];
    let within = null;
    yield* parts.walk(path, {
        open: (tag, getAttributes, decode) => {
            if (sections.includes(tag)) within = tag;
            if (!names.includes(tag)) return;
            const pairs = Object.entries(getAttributes()).map(([key, value]) => [
                key.split(":").pop(),
                decode(value),
            ]);
            found.push({ ...Object.fromEntries(pairs), tag, within });
            if (found.length > MOST_ENTRIES) throw new Refusal("importTooMuchData");
        },
    });
    return found;
}

// Gathers a string's runs, without the phonetic guides that Japanese Excel stores beside them.
const createTextGatherer = tags => {
    const state = { text: "", inside: false, phonetic: false };
    const mark = (tag, on) => {
        if (tag === "rPh") state.phonetic = on;
        if (tags.includes(tag)) state.inside = on;
    };
    return {
        open: tag => mark(tag, true),
        close: tag => mark(tag, false),
        text: text => {
            if (state.inside && !state.phonetic) state.text += text;
        },
        take: () => {
            const { text } = state;
            state.text = "";
            return unescape(text);
        },
    };
};

function* readSharedStrings(parts, path) {
    const strings = [];
    const gatherer = createTextGatherer(["t"]);
    const close = tag => {
        gatherer.close(tag);
        if (tag === "si") strings.push(gatherer.take());
        if (strings.length > IMPORT_LIMITS.cells) throw new Refusal("importTooMuchData");
    };
    if (path) yield* parts.walk(path, { ...gatherer, close });
    return strings;
}

// What a number format adds to a number's meaning. Tally, for one, shows a credit as a positive
// number whose format says "Cr".
const meaningOf = (code, serialOffset) => {
    const bare = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, "");
    if (/[dy]/i.test(bare)) return number => dayOfSerial(number + serialOffset) ?? "#DATE!";
    if (bare.includes("%")) return number => `${number * 100}%`;
    const sides = code.split(";").map(part => /\b(Dr|Cr)\b/i.exec(part.replace(/\\/g, ""))?.[1]);
    if (!sides.some(Boolean)) return null;
    return number => {
        const ownSection = number < 0 && sides.length > 1;
        const side = sides[ownSection ? 1 : 0];
        // In exponent form, the amount cannot be taken for one with grouped thousands.
        return side ? `${(ownSection ? -number : number).toExponential(14)} ${side}` : number;
    };
};

function* readStyles(parts, path, serialOffset) {
    if (!path) return [];
    const sections = ["numFmts", "cellStyleXfs", "cellXfs", "dxfs"];
    const found = yield* listElements(parts, path, ["numFmt", "xf"], sections);
    const codes = new Map(Object.entries(BUILT_IN_FORMATS));
    for (const { within, numFmtId, formatCode = "" } of found) {
        if (within === "numFmts") codes.set(numFmtId, formatCode.slice(0, LONGEST_FORMAT));
    }
    return found
        .filter(({ within }) => within === "cellXfs")
        .map(({ numFmtId }) => meaningOf(codes.get(numFmtId) ?? "", serialOffset));
}

const columnOf = address => {
    const letters = /^[A-Z]{1,3}(?![A-Z])/.exec(address)?.[0];
    if (!letters) throw damaged();
    return [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
};

const cellValue = ({ t: type = "n", s: style, formula }, text, { strings, styles }) => {
    // A formula that no spreadsheet has worked out yet must not pass for a blank.
    if (text === "") return formula && type === "n" ? "#FORMULA!" : "";
    if (type === "s") {
        if (typeof strings[Number(text)] !== "string") throw damaged();
        return strings[Number(text)];
    }
    if (type === "b") return text === "1" ? "TRUE" : "FALSE";
    const number = Number(text);
    if (type !== "n" || !Number.isFinite(number)) return text;
    return styles[Number(style)]?.(number) ?? number;
};

function* readSheet(parts, path, name, book) {
    const sheet = { name, rows: [] };
    const gatherer = createTextGatherer(["v", "t"]);
    let [line, column, cells, cell] = [0, -1, [], {}];
    yield* parts.walk(path, {
        text: gatherer.text,
        open: (tag, getAttributes) => {
            gatherer.open(tag);
            if (tag === "row")
                [line, column, cells] = [Number(getAttributes().r) || line + 1, -1, []];
            if (tag === "f") cell.formula = true;
            if (tag !== "c") return;
            cell = getAttributes();
            column = cell.r ? columnOf(cell.r) : column + 1;
        },
        close: tag => {
            gatherer.close(tag);
            if (tag === "row") book.collect(sheet, line, cells);
            if (tag !== "c") return;
            const value = cellValue(cell, gatherer.take().trim(), book);
            if (value === "") return;
            if (column >= IMPORT_LIMITS.columns) throw tooManyColumns();
            cells[column] = value;
        },
    });
    return sheet;
}

/** Reads a workbook's visible sheets in steps. */
export function* readXlsx(bytes) {
    const parts = yield* openParts(bytes);
    if (!parts.has(WORKBOOK)) throw new Refusal("importUnknownFormat");
    const links = yield* listElements(parts, "xl/_rels/workbook.xml.rels", ["Relationship"]);
    const pathOf = ({ Target = "" }) => (Target[0] === "/" ? Target.slice(1) : `xl/${Target}`);
    const ofType = type => links.filter(link => link.Type?.endsWith(`/${type}`));
    const optional = type => ofType(type).map(pathOf).find(parts.has);
    const worksheets = new Map(ofType("worksheet").map(link => [link.Id, pathOf(link)]));

    const entries = yield* listElements(parts, WORKBOOK, ["sheet", "workbookPr"]);
    const from1904 = entries.some(({ date1904 }) => date1904 === "1" || date1904 === "true");
    const book = {
        strings: yield* readSharedStrings(parts, optional("sharedStrings")),
        styles: yield* readStyles(parts, optional("styles"), from1904 ? DAYS_FROM_1900_TO_1904 : 0),
        collect: createRowCollector(),
    };
    const sheets = [];
    for (const { id, name = "", state = "visible" } of entries) {
        if (state !== "visible" || !worksheets.has(id)) continue;
        sheets.push(yield* readSheet(parts, worksheets.get(id), name, book));
        worksheets.delete(id);
    }
    return sheets;
}
